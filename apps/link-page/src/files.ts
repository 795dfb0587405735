import { sumOf } from '@savings-rate/domain/common/money';
import type { OpenPage } from '@savings-rate/domain/linking/page';
import { format, t } from './texts';

export interface Picked {
  files: File[];
  /** Why each of the others cannot be added. */
  refusals: string[];
}

const megabytes = (bytes: number): string => format.number(bytes / 2 ** 20);

/**
 * Reads the picked files into memory. They are sent once for each answer, and a browser will not read a file
 * again once its modified time has changed, which cloud drives on Android cause.
 */
export async function readPicked(picked: readonly File[], limits: OpenPage['limits']): Promise<Picked> {
  const { fileBytes, uploadBytes } = limits;
  const small = picked.filter(({ size }) => size <= fileBytes);
  if (sumOf(small, ({ size }) => size) > uploadBytes)
    return { files: [], refusals: [t('tooMuch', megabytes(uploadBytes))] };
  const read: Picked = { files: [], refusals: [] };
  for (const file of picked) {
    const isSmall = small.includes(file);
    const bytes = isSmall && (await file.arrayBuffer().catch(() => undefined));
    if (bytes) read.files.push(new File([bytes], file.name));
    else
      read.refusals.push(
        isSmall ? t('unreadable', file.name) : t('tooLarge', file.name, megabytes(fileBytes)),
      );
  }
  return read;
}
