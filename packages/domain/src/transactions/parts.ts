import type { Draft } from '../ledger/draft';
import { goalIdsOf, twinOf } from '../goals/allocations';
import { convertRow } from '../common/exchange';
import { formatterFor } from '../common/format';
import type { Locale } from '../common/locale';
import { sumOf, type Cents } from '../common/money';
import type { Allocation, SplitLine, Transaction } from '../records/transaction';
import { refusal } from '../common/refusal';

export const MIN_SPLIT_LINES = 2;
export const MAX_SPLIT_LINES = 20;
export const MAX_ALLOCATIONS = 20;

type Amounts = readonly { amountCents: Cents }[];

const totalOf = (parts: Amounts): Cents => sumOf(parts, ({ amountCents }) => amountCents);

function sizeIn(locale: Locale, { amountCents, currency }: Transaction, homeCurrency: string): string {
  return formatterFor(locale, homeCurrency).money(Math.abs(amountCents), { currency });
}

export const targetOf = ({ goalId, contextId }: Allocation): string => `${goalId} ${contextId}`;

/** Goals say what money is for, and contexts whose it is, so each kind shares out the whole amount. */
export function allocationKindOf({ goalId }: Pick<Allocation, 'goalId'>): 'goal' | 'context' {
  return goalId === undefined ? 'context' : 'goal';
}

/** What one kind of allocation leaves of the transaction's size. Negative when they exceed it. */
function unallocatedCents(transaction: Transaction, all: Allocation[], kind: 'goal' | 'context'): Cents {
  return Math.abs(transaction.amountCents) - totalOf(all.filter((each) => allocationKindOf(each) === kind));
}

/** The two sides of a transfer are the same money. */
function isAllocatedOnOtherSide(draft: Draft, transaction: Transaction): boolean {
  return goalIdsOf(transaction).length === 0 && goalIdsOf(twinOf(draft, transaction)).length > 0;
}

/** Stores a transaction's split once its lines are seen to sum to it. */
export function split(draft: Draft, transaction: Transaction, lines: SplitLine[]): void {
  const { homeCurrency } = draft.ledger.profile;
  if (totalOf(lines) !== transaction.amountCents) {
    throw refusal(
      'split_total',
      `The lines must total ${sizeIn('en', transaction, homeCurrency)}.`,
      `Les lignes doivent totaliser ${sizeIn('fr-CA', transaction, homeCurrency)}.`,
    );
  }
  draft.put('transaction', { ...transaction, splits: lines });
}

/** Stores a transaction's allocations once they are seen to fit it and their goals. */
function storeAllocations(draft: Draft, transaction: Transaction, allocations: Allocation[]): void {
  const { payee, currency } = transaction;
  const { profile, rates } = draft.ledger;
  if (allocations.length > MAX_ALLOCATIONS) {
    throw refusal(
      'too_many_allocations',
      `A transaction can have up to ${MAX_ALLOCATIONS} allocations.`,
      `Une transaction peut compter jusqu’à ${MAX_ALLOCATIONS} affectations.`,
    );
  }
  if (allocations.some((each) => unallocatedCents(transaction, allocations, allocationKindOf(each)) < 0)) {
    throw refusal(
      'over_allocated',
      `Allocations cannot exceed ${sizeIn('en', transaction, profile.homeCurrency)}.`,
      `Les affectations ne peuvent pas dépasser ${sizeIn('fr-CA', transaction, profile.homeCurrency)}.`,
    );
  }
  for (const { goalId, amountCents } of allocations) {
    if (goalId === undefined) continue;
    if (isAllocatedOnOtherSide(draft, transaction)) {
      throw refusal(
        'other_side_allocated',
        'The other side of this transfer is already allocated to a goal.',
        'L’autre côté de ce virement est déjà affecté à un objectif.',
      );
    }
    if (convertRow(amountCents, transaction, draft.require('goal', goalId).currency, rates) !== null)
      continue;
    throw refusal(
      'no_exchange_rate',
      `There is no exchange rate for ${currency}, so “${payee}” cannot go to a goal.`,
      `Sans taux de change pour ${currency}, «\u00a0${payee}\u00a0» ne peut pas être affecté à un objectif.`,
    );
  }
  draft.put('transaction', { ...transaction, allocations: allocations.length > 0 ? allocations : undefined });
}

/** Sets the amounts of the goals and contexts that are named, where 0 removes one. The others stay. */
export function allocate(draft: Draft, transaction: Transaction, named: readonly Allocation[]): void {
  const byTarget = new Map(transaction.allocations?.map((each) => [targetOf(each), each]));
  for (const allocation of named) {
    const target = targetOf(allocation);
    if (!draft.claim(`/transactions/${transaction.id}/allocations/${target}`)) continue;
    if (allocation.amountCents > 0) byTarget.set(target, allocation);
    else byTarget.delete(target);
  }
  storeAllocations(draft, transaction, [...byTarget.values()]);
}

/** Gives a goal all that no goal has yet. Doing it again, or on a transfer's other side, changes nothing. */
export function allocateRest(draft: Draft, transaction: Transaction, goalId: string): void {
  if (isAllocatedOnOtherSide(draft, transaction)) return draft.put('transaction', transaction);
  const { allocations = [], payee } = transaction;
  const others = allocations.filter((allocation) => allocation.goalId !== goalId);
  const amountCents = unallocatedCents(transaction, others, 'goal');
  if (amountCents <= 0) {
    throw refusal(
      'nothing_to_allocate',
      `“${payee}” has nothing left to allocate.`,
      `Il ne reste rien à affecter dans «\u00a0${payee}\u00a0».`,
    );
  }
  allocate(draft, transaction, [{ goalId, amountCents }]);
}

/** What `allocate` needs to turn one list into another. */
export function changedAllocations(
  before: readonly Allocation[],
  after: readonly Allocation[],
): Allocation[] {
  const centsIn = (all: readonly Allocation[], wanted: Allocation): Cents | undefined =>
    all.find((each) => targetOf(each) === targetOf(wanted))?.amountCents;
  return [
    ...before
      .filter((each) => centsIn(after, each) === undefined)
      .map((each) => ({ ...each, amountCents: 0 })),
    ...after.filter((each) => centsIn(before, each) !== each.amountCents),
  ];
}

/** One category for a split row would erase its lines, which nobody should find out afterwards. */
export function refuseIfSplit({ splits, payee }: Transaction): void {
  if (!splits) return;
  throw refusal(
    'transaction_split',
    `“${payee}” is split. Remove the split to give it one category.`,
    `«\u00a0${payee}\u00a0» est fractionné. Retirez le fractionnement pour lui donner une seule catégorie.`,
    409,
  );
}
