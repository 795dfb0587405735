import { useState, type ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { TextField } from '../../../components/Field';
import { api } from '../../../core/api';
import { serverUrl, usePreferences } from '../../../core/preferences';
import { useRequest } from '../../../core/useRequest';
import { useTexts } from '../../../i18n/texts';
import { authTexts } from '../texts';

/** HTTPS unless the user types otherwise, since a password follows. */
function addressOf(typed: string): string {
  const bare = typed.trim().replace(/\/+$/, '');
  return /^https?:\/\//i.test(bare) ? bare : `https://${bare}`;
}

/** Keeps an address only once a server has answered there. */
export function ServerForm({ onDone }: { onDone: () => void }): ReactNode {
  const t = useTexts(authTexts);
  const [typed, setTyped] = useState(serverUrl);
  const { busy, problem, run, clearProblem } = useRequest();
  const address = addressOf(typed);

  async function connect(): Promise<void> {
    const { data } = await api.get<unknown>(`${address}/health`);
    if (typeof data !== 'object') throw new Error('Something other than our server answered.');
    usePreferences.setState({ serverUrl: address });
    onDone();
  }

  return (
    <Card role="form" className="gap-4">
      <TextField
        label={t('server')}
        hint={t('serverHint')}
        error={problem && t('noServerAt', { address })}
        value={typed}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onChangeText={(text) => {
          setTyped(text);
          clearProblem();
        }}
        onSubmitEditing={() => run(connect)}
      />
      <Button label={t('connect')} busy={busy} disabled={!typed.trim()} onPress={() => run(connect)} />
    </Card>
  );
}
