import type { ReactNode } from 'react';
import { useRequest } from '../core/useRequest';
import { Button, type ButtonProps } from './Button';
import { ErrorText } from './Field';

/** A button under the reason why its last press failed. */
export function SubmitButton({ error, ...button }: ButtonProps & { error: string | undefined }): ReactNode {
  return (
    <>
      <ErrorText>{error}</ErrorText>
      <Button {...button} />
    </>
  );
}

/** Does work that needs the server, and is busy meanwhile. */
export function RequestButton({ work, ...button }: ButtonProps & { work(): Promise<unknown> }): ReactNode {
  const { busy, problem, run } = useRequest();
  return <SubmitButton {...button} busy={busy} error={problem?.message} onPress={() => run(work)} />;
}
