import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { useSession } from '../../../core/session';
import type { SaveCsv } from './saveCsv';

const exportsFolder = (): Directory => new Directory(Paths.cache, 'exports');

// The receiving app may read a file well after the share sheet has closed, so files stay until sign-out.
useSession.subscribe(({ user }) => {
  if (!user && exportsFolder().exists) exportsFolder().delete();
});

export const saveCsv: SaveCsv = async (name, bytes) => {
  exportsFolder().create({ idempotent: true });
  const file = new File(exportsFolder(), name);
  file.create({ overwrite: true });
  file.write(new Uint8Array(bytes));
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
};
