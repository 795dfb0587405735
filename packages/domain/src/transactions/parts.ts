import type { Draft } from '../ledger/draft';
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

/** What allocations leave of the transaction's size. Negative when they exceed it. */
function unallocatedCents(transaction: Transaction, allocations: Amounts): Cents {
  return Math.abs(transaction.amountCents) - totalOf(allocations);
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
export function allocate(draft: Draft, transaction: Transaction, allocations: Allocation[]): void {
  const { payee, currency } = transaction;
  const { profile, rates } = draft.ledger;
  if (unallocatedCents(transaction, allocations) < 0) {
    throw refusal(
      'over_allocated',
      `Allocations cannot exceed ${sizeIn('en', transaction, profile.homeCurrency)}.`,
      `Les affectations ne peuvent pas dépasser ${sizeIn('fr-CA', transaction, profile.homeCurrency)}.`,
    );
  }
  for (const { goalId, amountCents } of allocations) {
    if (goalId === undefined) continue;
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

/** Gives a goal all that is not allocated yet. Doing it again changes nothing. */
export function allocateRest(draft: Draft, transaction: Transaction, goalId: string): void {
  const { allocations = [], payee } = transaction;
  const others = allocations.filter((allocation) => allocation.goalId !== goalId);
  const amountCents = unallocatedCents(transaction, others);
  if (amountCents <= 0 || others.length >= MAX_ALLOCATIONS) {
    throw refusal(
      'nothing_to_allocate',
      `“${payee}” has nothing left to allocate.`,
      `Il ne reste rien à affecter dans «\u00a0${payee}\u00a0».`,
    );
  }
  allocate(draft, transaction, [...others, { goalId, amountCents }]);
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
