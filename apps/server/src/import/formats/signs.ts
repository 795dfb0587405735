import type { Cents } from '@savings-rate/domain/common/money';
import type { AccountType } from '@savings-rate/domain/records/banking';
import type { Answers, PurchaseSign, SignClues, SignExample } from './statement';
import type { Direction } from './wording';

/** What is known besides the file. */
interface Outside extends Answers {
  type?: AccountType;
  /** A person is there to be asked. */
  isPreview?: boolean;
}

/** `ask` ends the search: what is left to go by disagrees. */
type Evidence = (clues: SignClues, outside: Outside) => PurchaseSign | 'ask' | false | undefined;

const SIGN_EXAMPLE_COUNT = 4;
const LEAST_AGREEMENT = 0.8;
const CLEAR_LEAD = 2;
/** Fewer rows of one sign than this may be a card's month of refunds. */
const LEAD_PAST_REFUNDS = 5;

function opposite(sign: PurchaseSign): PurchaseSign {
  return sign === 'positive' ? 'negative' : 'positive';
}

/** The sign of a purchase, where the amounts whose direction is known nearly all agree on it. */
export function vote(
  amounts: readonly Cents[],
  directions: readonly (Direction | undefined)[],
): PurchaseSign | undefined {
  const votes = directions.map((direction, at) => (direction ?? 0) * Math.sign(amounts[at] ?? 0));
  const asWritten = votes.filter((one) => one > 0).length;
  const all = asWritten + votes.filter((one) => one < 0).length;
  if (all === 0) return undefined;
  if (asWritten >= all * LEAST_AGREEMENT) return 'negative';
  return all - asWritten >= all * LEAST_AGREEMENT ? 'positive' : undefined;
}

/** A few rows to ask with, of both signs where there are both. */
export function examplesOf(rows: readonly SignExample[]): SignExample[] {
  const positive = rows.filter(({ writtenCents }) => writtenCents > 0);
  const negative = rows.filter(({ writtenCents }) => writtenCents < 0);
  const half = Math.max(SIGN_EXAMPLE_COUNT / 2, SIGN_EXAMPLE_COUNT - negative.length);
  return [...positive.slice(0, half), ...negative].slice(0, SIGN_EXAMPLE_COUNT);
}

/** The sign that clearly most rows have. Most rows of a card or a checking account are purchases. */
function usualSign({ positiveCount, negativeCount }: SignClues, lead = CLEAR_LEAD): PurchaseSign | undefined {
  const [fewer, more] = [Math.min(positiveCount, negativeCount), Math.max(positiveCount, negativeCount)];
  if (more < 2 * fewer || more < fewer + lead) return undefined;
  return positiveCount > negativeCount ? 'positive' : 'negative';
}

/** A checking account's payment to a card may be thanked too, but it goes the way that most rows go. */
export function readsAsCard(clues: SignClues): boolean {
  const usual = usualSign(clues);
  return usual !== undefined && clues.byCardPayment === usual && clues.byWording !== opposite(usual);
}

/** In a month of refunds most rows are no purchases. In a savings account they need not be. */
function isUsualSignContradicted(clues: SignClues, { type, byEarlierPayment }: Outside): boolean {
  const usual = usualSign(clues);
  if (!usual || (type === 'savings' && usual === 'positive')) return false;
  return (byEarlierPayment ?? clues.byWording) === opposite(usual);
}

/** Banks write withdrawals negative, so only a file that looks otherwise is asked about. */
function looksLikeWithdrawals(clues: SignClues, { type }: Outside): boolean {
  if (type === 'credit' || clues.negativeCount === 0) return false;
  const usual = usualSign(clues);
  return type === 'savings' || usual === 'negative' || (!usual && type !== undefined);
}

const IN_THE_FILE: readonly Evidence[] = [
  ({ byIndicator }) => byIndicator,
  ({ byLayout }) => byLayout,
  ({ byType }) => byType,
  (clues) => readsAsCard(clues) && clues.byCardPayment,
];

/** Strongest first. */
const EVIDENCE: readonly Evidence[] = [
  ...IN_THE_FILE,
  ({ byCardPayment }, { type }) => type === 'credit' && byCardPayment,
  ({ byBalance }, { type }) => (type === 'checking' || type === 'savings') && byBalance,
  (_, { purchaseSign }) => purchaseSign,
  ({ byBarePayment }, { type }) => type === 'credit' && byBarePayment,
  ({ byWording }, { type }) => type !== 'credit' && byWording === 'negative' && byWording,
  (clues, outside) => isUsualSignContradicted(clues, outside) && 'ask',
  (_, { byEarlierPayment }) => byEarlierPayment,
  (clues, { type, isPreview }) =>
    type === 'credit' && usualSign(clues, isPreview ? LEAD_PAST_REFUNDS : CLEAR_LEAD),
  ({ byBalance }, { type }) => type === 'credit' && byBalance && opposite(byBalance),
  ({ byWording }) => byWording,
  (clues, outside) => looksLikeWithdrawals(clues, outside) && 'negative',
];

/** The sign of a purchase, by the first evidence that speaks. Without `outside`, only the file's word counts. */
export function purchaseSignOf(clues: SignClues, outside?: Outside): PurchaseSign | undefined {
  for (const evidence of outside ? EVIDENCE : IN_THE_FILE) {
    const sign = evidence(clues, outside ?? {});
    if (sign) return sign === 'ask' ? undefined : sign;
  }
  return undefined;
}
