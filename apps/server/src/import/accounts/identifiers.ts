import { fold } from '@savings-rate/domain/common/locale';
import type { Account } from '@savings-rate/domain/records/banking';
import { lastFourOf } from '../formats/accountNumbers';
import type { Statement } from '../formats/statement';
import type { AccountIdentifier, FileFacts } from './importHistory';

const MOST_FORMER_MASKS = 20;

/** How a statement identifies its account, if it does. */
export function identifiersOf(statement: Statement, hash: (text: string) => string): AccountIdentifier[] {
  const { number, cardMasks = [], label, labelMask, type } = statement;
  if (number) {
    const { digits, code } = number;
    // Spreadsheets drop leading zeros.
    const bare = digits.replace(/^0+/, '');
    const mask = labelMask ?? lastFourOf(digits).padStart(4, '0');
    const digitCount = labelMask ? undefined : bare.length;
    return [{ hash: hash(`${bare} ${code ?? ''}`), mask, digitCount, code, type }];
  }
  if (label) return [{ hash: hash(`label ${fold(label)}`), mask: labelMask, type }];
  return cardMasks.map((mask) => ({ hash: hash(`card ${mask}`), mask }));
}

function agree<Value>(a: Value | undefined, b: Value | undefined): boolean {
  return a === undefined || b === undefined || a === b;
}

export function isKnown(known: readonly AccountIdentifier[], { hash, type }: AccountIdentifier): boolean {
  return known.some((own) => own.hash === hash && agree(own.type, type));
}

/** A bank may write one number whole in its OFX and only its end in its CSV. */
export function mayBeSameNumber(known: readonly AccountIdentifier[], other: AccountIdentifier): boolean {
  const sameEnd = known.filter(({ mask }) => mask !== undefined && mask === other.mask);
  return (
    sameEnd.length > 0 &&
    sameEnd.every(
      ({ digitCount, code, type }) =>
        (digitCount === undefined || digitCount !== other.digitCount || !code !== !other.code) &&
        agree(code, other.code) &&
        agree(type, other.type),
    )
  );
}

export function masksAmong(identifiers: readonly AccountIdentifier[]): string[] {
  return identifiers.flatMap(({ mask }) => mask ?? []);
}

/** A later file with none of the account's numbers is that of a card that replaced the last one. */
export function masksOf(files: readonly FileFacts[]): Pick<Account, 'mask' | 'formerMasks'> {
  let masks: string[] = [];
  let lastDay = '';
  for (const { identifiers, dates } of files) {
    const own = masksAmong(identifiers);
    const isLatest = (dates?.to ?? '') >= lastDay;
    masks = isLatest && !own.some((mask) => masks.includes(mask)) ? [...own, ...masks] : [...masks, ...own];
    if (isLatest) lastDay = dates?.to ?? '';
  }
  const [mask, ...others] = new Set(masks);
  return { mask, formerMasks: others.length > 0 ? others.slice(0, MOST_FORMER_MASKS) : undefined };
}

/** What may be an account's last digits in a name, such as `Chase7733_Activity.csv`. A year is not. */
export function masksInName(name: string | undefined): string[] {
  return name?.match(/(?<!\d)(?!20[1-3]\d)\d{4}(?!\d)/g) ?? [];
}
