import { dayNumber } from '@savings-rate/domain/common/calendar';
import type { CategoryId } from '@savings-rate/domain/transactions/categories';
import type { Account } from '@savings-rate/domain/records/banking';
import type { BankRow, Reason, Verdict } from '@savings-rate/domain/records/transaction';
import { cueOfBankType } from './text/bankFields';
import type { Cue } from './text/lexicon';
import { readDescription, type Text } from './text/read';
import { STRENGTH } from './text/trade';

export interface AccountRow extends BankRow {
  id: string;
  accountId: string;
}

/** A row while it is being worked out. Each step may improve its guess. */
export interface Entry {
  row: AccountRow;
  account: Account;
  text: Text;
  /** What the bank's own word for the kind of row adds to the text. */
  typeCue: Cue | undefined;
  /** The text's cues and the type's. */
  cues: readonly Cue[];
  day: number;
  isOut: boolean;
  guess: Verdict;
  payeeKey: string | undefined;
  twin: Entry | undefined;
  counterAccount: Account | undefined;
}

const TYPE_PREFIX = /^\[([A-Z]{2})\]\s*(?=\S)/;
/** Some banks give these types to every card purchase or bill, so a known trade outranks them. */
const LOOSE_TYPES = new Set<Cue | undefined>(['cash', 'cheque', 'transfer', 'interest', 'fee']);

export function verdict(categoryId: CategoryId, reason: Reason, doubt?: Verdict['doubt']): Verdict {
  return doubt ? { categoryId, reason, doubt } : { categoryId, reason };
}

const UNREAD = verdict('other', 'default');

export function entryOf(row: AccountRow, account: Account): Entry {
  const prefix = TYPE_PREFIX.exec(row.description);
  const text = readDescription(row.description.slice(prefix?.[0].length));
  const bankType = prefix?.[1] ?? row.bankType;
  const givenCue = bankType === undefined ? undefined : cueOfBankType(bankType);
  const isOutranked = LOOSE_TYPES.has(givenCue) && (namesTrade(text) || text.cues.includes('purchase'));
  const typeCue = isOutranked ? undefined : givenCue;
  return {
    row,
    account,
    text,
    typeCue,
    cues: typeCue ? [...text.cues, typeCue] : text.cues,
    day: dayNumber(row.date),
    isOut: row.amountCents > 0,
    guess: UNREAD,
    payeeKey: undefined,
    twin: undefined,
    counterAccount: undefined,
  };
}

/** Whether the row gives any of these cues. */
export function says(entry: Entry, ...cues: Cue[]): boolean {
  // A row has only a few cues, and comparing them one by one is faster than a set's look-up.
  for (const own of entry.cues) for (const cue of cues) if (cue === own) return true;
  return false;
}

/** Whether the text names a merchant or a trade beyond doubt. */
export function namesTrade({ trade }: Text): boolean {
  return trade !== undefined && trade.strength >= STRENGTH.laterTrade;
}

/** Whether nothing tells what a payment is, beyond a hint at its category. */
export function isUnrecognised({ guess, text }: Pick<Entry, 'guess' | 'text'>): boolean {
  const isHinted = guess.reason === 'wording' && text.trade !== undefined && !namesTrade(text);
  return (
    guess.reason === 'default' || (isHinted && !text.cues.includes('insurance') && !text.cues.includes('tax'))
  );
}

/** Whether the row went over a card network or a shop's till. */
export function isAtShop(entry: Entry): boolean {
  // A row that names the account's holder came through the clearing house.
  return (
    (says(entry, 'purchase') && !says(entry, 'holder')) ||
    (entry.text.looksLikeShop && !entry.text.leadsWithTransfer)
  );
}

/** Money out of a bank account that did not go over a till. */
export function isDirectDebit(entry: Entry): boolean {
  return entry.isOut && entry.account.type !== 'credit' && !isAtShop(entry);
}

/** Any four digits in the row, since a bank may print an account's last ones with no word around them. */
export function anyDigitsOf({ row }: Entry): string[] {
  return row.description.match(/(?<!\d)\d{4}(?!\d)/g) ?? [];
}

export function sizeOf({ row }: Entry): number {
  return Math.abs(row.amountCents);
}

const compareText = (a = '', b = ''): number => Number(a > b) - Number(a < b);

/** Oldest first, in an order that only the rows' contents decide; ids part identical rows. */
export function inFixedOrder(a: Entry, b: Entry): number {
  return (
    a.day - b.day ||
    a.row.amountCents - b.row.amountCents ||
    compareText(a.row.description, b.row.description) ||
    compareText(a.account.type, b.account.type) ||
    compareText(a.account.mask, b.account.mask) ||
    compareText(a.account.name, b.account.name) ||
    compareText(a.row.id, b.row.id)
  );
}
