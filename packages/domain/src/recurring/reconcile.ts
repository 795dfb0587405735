import { addToGroup } from '../common/grouping';
import { roundedRatio, sumOf } from '../common/money';
import type { Draft } from '../ledger/draft';
import type { RecurringCharge } from '../records/alerts';
import type { Transaction } from '../records/transaction';
import { areSteady, isCharge } from './charges';
import type { Series } from './detect';
import { FEWEST_CHARGES, lastOf, nextDateOf } from './runs';

type Findings = Omit<RecurringCharge, 'id' | 'status'>;

/** The charges of each payee that the draft has changed or that has a record, one currency at a time. */
export function* chargesToSearch(draft: Draft): Generator<Transaction[]> {
  const { ledger } = draft;
  const changes = draft.changesOf('transaction');
  const replaced = new Set(changes.flatMap(({ id }) => ledger.get('transaction', id) ?? []));
  const drafted = new Map<string | undefined, Transaction[]>();
  for (const { payeeKey } of [...replaced, ...draft.all('recurringCharge')]) drafted.set(payeeKey, []);
  for (const { record } of changes) if (record) addToGroup(drafted, record.payeeKey, record);
  for (const [payeeKey = '', rows] of drafted) {
    const stored = ledger.ofCounterparty(payeeKey).filter((row) => !replaced.has(row));
    const byCurrency = new Map<string, Transaction[]>();
    for (const row of stored.concat(rows)) if (isCharge(row)) addToGroup(byCurrency, row.currency, row);
    yield* byCurrency.values();
  }
}

function findingsOf({ cadence, run }: Series): Findings {
  const { id, payee, payeeKey = '', currency, date } = lastOf(run).transaction;
  const recentCents = sumOf(run.slice(-FEWEST_CHARGES), ({ cents }) => cents);
  return {
    payeeKey,
    payee,
    cadence,
    averageCents: roundedRatio(recentCents, FEWEST_CHARGES),
    currency,
    lastDate: date,
    lastTransactionId: id,
    nextExpected: nextDateOf(run, cadence),
  };
}

function resembles(record: RecurringCharge, findings: Findings): boolean {
  return (
    record.payeeKey === findings.payeeKey &&
    record.cadence === findings.cadence &&
    record.currency === findings.currency &&
    areSteady([record.averageCents, findings.averageCents])
  );
}

/** A release may read a payee's name otherwise, so a record goes by its last charge's. */
function renamed(draft: Draft, record: RecurringCharge): RecurringCharge {
  const { payee, payeeKey = record.payeeKey } = draft.get('transaction', record.lastTransactionId) ?? record;
  return { ...record, payee, payeeKey };
}

const isAnswered = ({ status }: RecurringCharge): boolean => status !== 'detected';

/**
 * Makes the records match what was detected. A series keeps the record whose last charge it holds, or else
 * one that resembles it, and with the record the user's answer.
 */
export function reconcileRecurring(draft: Draft, found: readonly Series[], newId: () => string): void {
  const unmatched = new Map(
    draft.all('recurringCharge').map((record) => [record.lastTransactionId, renamed(draft, record)]),
  );
  const holders = found.map(({ run }) => {
    const held = run.flatMap(({ transaction }) => unmatched.get(transaction.id) ?? []).reverse();
    for (const { lastTransactionId } of held) unmatched.delete(lastTransactionId);
    return held.find(isAnswered) ?? held[0];
  });

  for (const { id } of draft.all('recurringCharge')) draft.remove('recurringCharge', id);
  found.forEach((series, index) => {
    const findings = findingsOf(series);
    const known = holders[index] ?? [...unmatched.values()].find((record) => resembles(record, findings));
    if (known) unmatched.delete(known.lastTransactionId);
    const record = { ...findings, id: known?.id ?? newId(), status: known?.status ?? 'detected' };
    // A loan's payments recur, but are nothing to review.
    if (!isAnswered(record) && lastOf(series.run).transaction.guess.reason === 'loan_payment') return;
    draft.put('recurringCharge', record);
  });

  // An answer outlives a spell in which the series is not detected, for as long as its last charge is there.
  for (const record of unmatched.values()) {
    if (isAnswered(record) && draft.get('transaction', record.lastTransactionId))
      draft.put('recurringCharge', record);
  }
}
