import { dayNumber, monthOf } from '@savings-rate/domain/common/calendar';
import { covers } from '@savings-rate/domain/common/coverage';
import type { Account } from '@savings-rate/domain/records/banking';
import type { WordedRow } from '../rules/wording';
import { hasDigits, type AccountKind, type AccountKinds } from './accountKinds';
import { MOST_DAYS_APART, type Twins } from './pairSearch';
import { isToAnotherCard } from './pairs';
import { isOddSum, says, type AccountRow } from './row';

/** A bill-pay service may mail a cheque, which reaches the card too late to pair. */
const MOST_DAYS_BY_MAIL = 12;
/** A payment is for a statement whose charges began no longer ago than this. */
const MOST_DAYS_BILLED = 62;

export type Charge = Pick<AccountRow, 'date' | 'amountCents'>;

/** The linked account that a row with no twin points to, and what shows it, from the surest. */
export interface OtherEnd {
  account: Account;
  kind: AccountKind | undefined;
  shownBy: 'its rows' | 'its digits' | 'earlier pairs' | 'nothing better';
}

export const isInTransit = ({ day }: WordedRow, { coverage }: Account): boolean =>
  coverage.slice(-1).some(({ to }) => Math.abs(day - dayNumber(to)) <= MOST_DAYS_APART);

export const coversSomeOfMonth = ({ coverage }: Account, { bank }: WordedRow): boolean =>
  coverage.some(({ from, to }) => monthOf(from) <= monthOf(bank.date) && monthOf(bank.date) <= monthOf(to));

/** Whether the charges of some run of recent days add up to a payment, to the cent. */
function isBilled(payment: WordedRow, charges: readonly Charge[]): boolean {
  const daily = new Array<number>(MOST_DAYS_BILLED + 1).fill(0);
  for (const { date, amountCents } of charges) {
    const age = payment.day - dayNumber(date);
    if (age >= 0 && age <= MOST_DAYS_BILLED) daily[age] = (daily[age] as number) + amountCents;
  }
  let total = 0;
  const totals = [0, ...daily.map((cents) => (total += cents))];
  return totals.some((start) => totals.includes(start + payment.size));
}

/** `chargesOf` gives a card's rows other than its payments. */
export function otherEndFinder(
  rows: readonly WordedRow[],
  twins: Twins,
  kinds: AccountKinds,
  chargesOf: (card: Account) => readonly Charge[],
): (row: WordedRow) => OtherEnd | undefined {
  const habitOf = ({ isOut, payeeKey, payee }: WordedRow, { id }: Account): string =>
    `${isOut} ${payeeKey ?? payee} ${id}`;
  const hasHabit = ({ payeeKey, wording }: WordedRow): boolean =>
    payeeKey !== undefined || wording.reason === 'unlinked_card';
  const habits = new Set(
    [...twins].flatMap(([row, twin]) => (hasHabit(row) ? habitOf(row, twin.account) : [])),
  );
  const paired = new Set([...twins.keys()].map(({ account }) => account));
  const strays = rows.filter((row) => row.wording.reason === 'card_payment_received' && !twins.has(row));
  const arrived = new Set(strays.map(({ account, day, size }) => `${account.id} ${day} ${size}`));
  const arrivedLate = ({ day, size }: WordedRow, { id }: Account): boolean =>
    Array.from({ length: MOST_DAYS_BY_MAIL }).some((_, late) =>
      arrived.has(`${id} ${day + late + 1} ${size}`),
    );

  return (row) => {
    // A bank may print an account's last digits with no word around them.
    const digits = [...row.text.accountDigits, ...(row.bank.description.match(/(?<!\d)\d{4}(?!\d)/g) ?? [])];
    const isCardPayment = row.wording.reason === 'unlinked_card' || says(row, 'issuer');
    const others = [...kinds.keys()].filter(
      (other) => other !== row.account && !(isCardPayment && kinds.get(other) === 'cash'),
    );
    const isUncovered = ({ coverage }: Account): boolean => !covers(coverage, row.bank.date);
    const usual = others.filter((other) => habits.has(habitOf(row, other)));
    const cards = others.filter(
      (other) =>
        kinds.get(other) === 'card' &&
        row.isOut &&
        (usual.includes(other) || (isCardPayment && !isToAnotherCard(row, other))),
    );
    const isShown = (card: Account): boolean =>
      ((usual.includes(card) || isOddSum(row)) && arrivedLate(row, card)) ||
      (isUncovered(card) && isBilled(row, chargesOf(card)));
    const candidates = {
      'its rows': cards.filter(isShown),
      'its digits':
        row.wording.reason === 'default' ? [] : others.filter((other) => hasDigits(other, digits)),
      'earlier pairs': usual,
      'nothing better': cards.filter(
        (card) => !paired.has(card) && isUncovered(card) && coversSomeOfMonth(card, row),
      ),
    };
    for (const [shownBy, accounts] of Object.entries(candidates) as [OtherEnd['shownBy'], Account[]][]) {
      const account =
        accounts.find((other) => isInTransit(row, other)) ?? accounts.find(isUncovered) ?? accounts[0];
      if (account) return { account, kind: kinds.get(account), shownBy };
    }
    return undefined;
  };
}
