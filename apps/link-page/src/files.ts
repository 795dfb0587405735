import { sumOf } from '@savings-rate/domain/common/money';
import { format, t } from './texts';

export interface Picked {
  files: File[];
  /** Why each of the others cannot be added. */
  refusals: string[];
}

/**
 * Reads the picked files into memory. They are sent once for each answer, and a browser will not read a file
 * again once its modified time has changed, which cloud drives on Android cause.
 */
export async function readPicked(picked: readonly File[], maxBytes: number): Promise<Picked> {
  const megabytes = format.number(maxBytes / 2 ** 20);
  const small = picked.filter(({ size }) => size <= maxBytes);
  if (sumOf(small, ({ size }) => size) > maxBytes) return { files: [], refusals: [t('tooMuch', megabytes)] };
  const read: Picked = { files: [], refusals: [] };
  for (const file of picked) {
    const isSmall = small.includes(file);
    const bytes = isSmall && (await file.arrayBuffer().catch(() => undefined));
    if (bytes) read.files.push(new File([bytes], file.name));
    else read.refusals.push(t(isSmall ? 'unreadable' : 'tooLarge', file.name, megabytes));
  }
  return read;
}
