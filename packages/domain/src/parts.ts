import type { Draft } from './draft';
import { convert } from './exchange';
import { formatterFor } from './format';
import type { Locale } from './locale';
import { sumOf, type Cents } from './money';
import type { Allocation, Transaction } from './records/transaction';
import { refusal, type Refusal } from './refusal';

export const MIN_SPLIT_LINES = 2;
export const MAX_SPLIT_LINES = 20;
export const MAX_ALLOCATIONS = 20;

type Amounts = readonly { amountCents: Cents }[];

const totalOf = (parts: Amounts): Cents => sumOf(parts, ({ amountCents }) => amountCents);

function sizeIn(locale: Locale, { amountCents, currency }: Transaction, homeCurrency: string): string {
  return formatterFor(locale, homeCurrency).money(Math.abs(amountCents), { currency });
}

/** What a split's lines leave of the amount, signed like it. They fit when this is zero. */
export function unsplitCents({ amountCents }: Transaction, lines: Amounts): Cents {
  return amountCents - totalOf(lines);
}

/** What allocations leave of the transaction's size. Negative when they exceed it. */
export function unallocatedCents(transaction: Transaction, allocations?: Amounts): Cents {
  return Math.abs(transaction.amountCents) - totalOf(allocations ?? transaction.allocations ?? []);
}

/** Why these lines do not split the transaction, if they don't. */
export function splitProblem(
  transaction: Transaction,
  lines: Amounts,
  homeCurrency: string,
): Refusal | undefined {
  if (unsplitCents(transaction, lines) === 0) return undefined;
  return refusal(
    'split_total',
    `The lines must total ${sizeIn('en', transaction, homeCurrency)}.`,
    `Les lignes doivent totaliser ${sizeIn('fr-CA', transaction, homeCurrency)}.`,
  );
}

/** Why these allocations do not fit the transaction, if they don't. */
export function allocationProblem(
  transaction: Transaction,
  allocations: Amounts,
  homeCurrency: string,
): Refusal | undefined {
  if (unallocatedCents(transaction, allocations) >= 0) return undefined;
  return refusal(
    'over_allocated',
    `Allocations cannot exceed ${sizeIn('en', transaction, homeCurrency)}.`,
    `Les affectations ne peuvent pas dépasser ${sizeIn('fr-CA', transaction, homeCurrency)}.`,
  );
}

/** Stores a transaction's allocations once they are seen to fit it and their goals. */
export function allocate(draft: Draft, transaction: Transaction, allocations: Allocation[]): void {
  const { payee, currency, date } = transaction;
  const { profile, rates } = draft.ledger;
  const problem = allocationProblem(transaction, allocations, profile.homeCurrency);
  if (problem) throw problem;
  for (const { goalId, amountCents } of allocations) {
    if (goalId === undefined) continue;
    if (convert(amountCents, currency, draft.require('goal', goalId).currency, date, rates) !== null)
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
