import { addDays, dayNumber, monthOf, type Day } from '@savings-rate/domain/common/calendar';
import { covers } from '@savings-rate/domain/common/coverage';
import type { Account } from '@savings-rate/domain/records/banking';
import type { Reason } from '@savings-rate/domain/records/transaction';
import type { WordedRow } from '../rules/wording';
import { lazily } from '../text/words';
import { hasDigits, type AccountKind, type AccountKinds } from './accountKinds';
import type { Statements } from './statements';
import { isToAnotherCard, MOST_DAYS_APART, paysCard, type Twins } from './pairs';
import { range } from './pool';
import { isOddSum } from './row';

/** A bill-pay service may mail a cheque, which reaches the card too late to pair. */
const DAYS_BY_MAIL = range(1, 12);
/** A payment is for charges of the two months before it. */
const DAYS_BILLED = range(-62, -1);

/** Rows that may be bound for a linked account. A bank prints its digits in the first three only. */
const WITH_DIGITS = new Set<Reason>(['unlinked_card', 'bank_transfer', 'loan_payment']);
const ADDRESSED = new Set<Reason>([...WITH_DIGITS, 'default', 'to_person', 'from_person']);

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

/** Tells whether the charges of some run of recent days add up to a payment, to the cent. */
function billsOf(card: Account, { rows, settled }: Statements): (payment: WordedRow) => boolean {
  const charges = [...settled, ...rows.filter((row) => !paysCard(row)).map(({ bank }) => bank)];
  const daily = new Map<Day, number>();
  for (const { accountId, date, amountCents } of charges)
    if (accountId === card.id) daily.set(date, (daily.get(date) ?? 0) + amountCents);
  return ({ bank, size }) => {
    let total = 0;
    const totals = DAYS_BILLED.map((days) => (total += daily.get(addDays(bank.date, days)) ?? 0));
    return [0, ...totals].some((start) => totals.includes(start + size));
  };
}

export function otherEndFinder(
  statements: Statements,
  twins: Twins,
  kinds: AccountKinds,
): (row: WordedRow) => OtherEnd | undefined {
  const habitOf = ({ isOut, payeeKey }: WordedRow, { id }: Account): string => `${isOut} ${payeeKey} ${id}`;
  const habits = new Set(
    [...twins].flatMap(([row, twin]) => (row.payeeKey ? habitOf(row, twin.account) : [])),
  );
  const paired = new Set([...twins.keys()].map(({ account }) => account));
  const unpaired = statements.rows.filter((row) => paysCard(row) && !twins.has(row));
  const arrivals = new Set(unpaired.map(({ account, day, size }) => `${account.id} ${day} ${size}`));
  const arrivedLate = ({ day, size }: WordedRow, { id }: Account): boolean =>
    DAYS_BY_MAIL.some((late) => arrivals.has(`${id} ${day + late} ${size}`));
  const bills = new Map(statements.accounts.map((card) => [card, lazily(() => billsOf(card, statements))]));

  return (row) => {
    const { reason, strength } = row.wording;
    if (twins.has(row) || strength === 'proven' || !ADDRESSED.has(reason)) return undefined;
    // A bank may print an account's last digits with no word around them.
    const digits = [...row.text.accountDigits, ...(row.bank.description.match(/(?<!\d)\d{4}(?!\d)/g) ?? [])];
    const others = [...kinds.keys()].filter((other) => other !== row.account);
    const usual = others.filter((other) => habits.has(habitOf(row, other)));
    const cards = others.filter(
      (other) => reason === 'unlinked_card' && kinds.get(other) === 'card' && !isToAnotherCard(row, other),
    );
    const isUncovered = ({ coverage }: Account): boolean => !covers(coverage, row.bank.date);
    // A card that has only been paid under other names is not this one.
    const unseen = cards.filter((card) => isUncovered(card) && (usual.includes(card) || !paired.has(card)));
    const candidates: [OtherEnd['shownBy'], Account[]][] = [
      ['its rows', (isOddSum(row) ? cards : usual).filter((card) => arrivedLate(row, card))],
      ['its rows', unseen.filter((card) => bills.get(card)?.()(row))],
      ['its digits', WITH_DIGITS.has(reason) ? others.filter((other) => hasDigits(other, digits)) : []],
      ['earlier pairs', usual],
      ['nothing better', unseen.filter((card) => coversSomeOfMonth(card, row))],
    ];
    const [shownBy = 'nothing better', accounts = []] =
      candidates.find(([, found]) => found.length > 0) ?? [];
    const account =
      accounts.find((other) => isInTransit(row, other)) ?? accounts.find(isUncovered) ?? accounts[0];
    return account && { account, kind: kinds.get(account), shownBy };
  };
}
