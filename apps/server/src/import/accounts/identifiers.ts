import { fold } from '@savings-rate/domain/common/locale';
import type { Account } from '@savings-rate/domain/records/banking';
import { lastFourOf } from '../formats/accountNumbers';
import type { Statement } from '../formats/statement';
import type { AccountImport } from './accountImport';
import type { AccountIdentifier } from './importHistory';

const MOST_FORMER_MASKS = 20;
const MOST_NAMES = 5;

/** How a statement identifies its account, if it does. */
export function marksOf(statement: Statement, hash: (text: string) => string): AccountIdentifier[] {
  const { number, cardMasks = [], label, type } = statement;
  if (number) {
    const { digits, code } = number;
    // Spreadsheets drop leading zeros.
    const bare = digits.replace(/^0+/, '');
    const mask = lastFourOf(digits).padStart(4, '0');
    return [{ hash: hash(`${bare} ${code ?? ''}`), mask, digitCount: bare.length, code, type }];
  }
  if (label) return [{ hash: hash(`label ${fold(label)}`), type }];
  return cardMasks.map((mask) => ({ hash: hash(`card ${mask}`), mask }));
}

function agree<Value>(a: Value | undefined, b: Value | undefined): boolean {
  return a === undefined || b === undefined || a === b;
}

export function isSameMark(a: AccountIdentifier, b: AccountIdentifier): boolean {
  return a.hash === b.hash && agree(a.type, b.type);
}

/** A bank may write one number whole in its OFX and only its end in its CSV. */
export function mayBeSameNumber(known: readonly AccountIdentifier[], mark: AccountIdentifier): boolean {
  const sameEnd = known.filter(({ mask }) => mask !== undefined && mask === mark.mask);
  return (
    sameEnd.length > 0 &&
    sameEnd.every(
      ({ digitCount, code, type }) =>
        (digitCount === undefined || digitCount !== mark.digitCount || !code !== !mark.code) &&
        agree(code, mark.code) &&
        agree(type, mark.type),
    )
  );
}

/** A number that is new to the account is that of a card that replaced the last one. */
export function noteMarks(
  book: AccountImport,
  marks: readonly AccountIdentifier[],
  isReplacement: boolean,
): void {
  const { account, memory } = book;
  const unknown = marks.filter((mark) => !memory.marks.some((own) => isSameMark(own, mark)));
  if (unknown.length === 0) return;
  const known = [account.mask, ...(account.formerMasks ?? [])];
  const added = unknown.map(({ mask }) => mask);
  const inOrder = isReplacement ? [...added, ...known] : [...known, ...added];
  const [mask, ...others] = new Set(inOrder.filter((own) => own !== undefined));
  const masks: Pick<Account, 'mask' | 'formerMasks'> = {
    mask,
    formerMasks: others.length > 0 ? others.slice(0, MOST_FORMER_MASKS) : undefined,
  };
  book.account = { ...account, ...masks };
  book.memory = { ...memory, marks: [...memory.marks, ...unknown] };
}

/** A name that led to this account once leads to it again. */
export function noteName(book: AccountImport, name: string): void {
  const names = new Set([fold(name), ...book.memory.names]);
  book.memory = { ...book.memory, names: [...names].slice(0, MOST_NAMES) };
}
