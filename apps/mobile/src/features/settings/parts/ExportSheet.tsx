import {
  EXPORT_NAMES,
  EXPORT_PATHS,
  exportFileName,
  type ExportName,
} from '@savings-rate/domain/transactions/exports';
import type { ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { ErrorText } from '../../../components/Field';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { api } from '../../../core/api';
import { useRequest } from '../../../core/useRequest';
import { useTexts } from '../../../i18n/texts';
import { syncNow } from '../../../sync/actions';
import { useWaitingCount } from '../../../sync/hooks';
import { settingsTexts } from '../texts';
import { saveCsv } from './saveCsv';

const EXPORT_TIMEOUT_MS = 120_000;

async function exportCsv(name: ExportName): Promise<void> {
  // The server writes the file, so waiting edits must reach it first.
  await syncNow();
  const options = { responseType: 'arraybuffer', timeout: EXPORT_TIMEOUT_MS } as const;
  const { data } = await api.get<ArrayBuffer>(EXPORT_PATHS[name], options);
  await saveCsv(exportFileName(name), data);
}

function ExportButton({ name }: { name: ExportName }): ReactNode {
  const t = useTexts(settingsTexts);
  const { busy, problem, run } = useRequest();
  return (
    <>
      <Button
        small
        kind="secondary"
        icon="download"
        label={t(name)}
        busy={busy}
        onPress={() => run(() => exportCsv(name))}
      />
      <ErrorText>{problem?.message}</ErrorText>
    </>
  );
}

export function ExportSheet({ visible, onClose }: { visible: boolean; onClose: () => void }): ReactNode {
  const t = useTexts(settingsTexts);
  const count = useWaitingCount();
  return (
    <Sheet title={t('export')} visible={visible} onClose={onClose}>
      <Text tone="muted">{t('exportNote')}</Text>
      {count > 0 && <Text role="status">{t('exportLacks', { count })}</Text>}
      {EXPORT_NAMES.map((name) => (
        <ExportButton key={name} name={name} />
      ))}
    </Sheet>
  );
}
