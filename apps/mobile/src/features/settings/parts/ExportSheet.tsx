import {
  EXPORT_NAMES,
  EXPORT_PATHS,
  exportFileName,
  type ExportName,
} from '@savings-rate/domain/transactions/exports';
import type { ReactNode } from 'react';
import { RequestButton } from '../../../components/RequestButton';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { api } from '../../../core/api';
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

export function ExportSheet({ onClose }: { onClose: () => void }): ReactNode {
  const t = useTexts(settingsTexts);
  const count = useWaitingCount();
  return (
    <Sheet title={t('export')} onClose={onClose}>
      <Text tone="muted">{t('exportNote')}</Text>
      {count > 0 && <Text role="status">{t('exportLacks', { count })}</Text>}
      {EXPORT_NAMES.map((name) => (
        <RequestButton
          key={name}
          small
          kind="secondary"
          icon="download"
          label={t(name)}
          work={() => exportCsv(name)}
        />
      ))}
    </Sheet>
  );
}
