import type { SignedIn } from '@savings-rate/domain/account/credentials';
import { refusal } from '@savings-rate/domain/common/refusal';
import { api, problemOf } from '../../core/api';

// A call that sets a password may have worked though its reply never came, so neither of these says that
// it failed before it knows.

/** No reply, or one that a proxy may have made up. */
function isUnanswered(error: unknown): boolean {
  const { status = 500 } = problemOf(error);
  return status >= 500;
}

function throwUnconfirmed(error: unknown): never {
  if (!isUnanswered(error)) throw error;
  throw refusal(
    'unconfirmed',
    'The server did not answer, so your password may already be the new one. Save again to make sure.',
    'Le serveur n’a pas répondu; votre mot de passe est peut-être déjà le nouveau. Enregistrez encore pour vous en assurer.',
  );
}

/** The server takes a repeat of a change that it has made as a success. */
export async function changePassword(input: object): Promise<void> {
  const send = (): Promise<unknown> => api.post('/auth/password', input);
  await send()
    .catch((error: unknown) => (isUnanswered(error) ? send() : Promise.reject(error)))
    .catch(throwUnconfirmed);
}

/** A code works once, so signing in is what shows whether an earlier, unanswered try used it. */
export async function resetPassword(
  input: { email: string; code: string; password: string },
  tries: { anyUnanswered: boolean },
): Promise<SignedIn> {
  try {
    return (await api.post<SignedIn>('/auth/reset', input)).data;
  } catch (error) {
    tries.anyUnanswered ||= isUnanswered(error);
    if (!tries.anyUnanswered) throw error;
    const signIn = api.post<SignedIn>('/auth/sign-in', { email: input.email, password: input.password });
    return (await signIn.catch((second: unknown) => throwUnconfirmed(isUnanswered(second) ? second : error)))
      .data;
  }
}
