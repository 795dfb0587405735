import { addToGroup } from '../common/grouping';
import { roundedRatio, sumOf, type Cents } from '../common/money';
import type { Draft } from '../ledger/draft';
import type { RecurringCharge } from '../records/alerts';
import type { Transaction } from '../records/transaction';
import { areSteady, isCharge } from './charges';
import type { Series } from './detect';
import { FEWEST_CHARGES, lastOf, nextDateOf } from './runs';

type Findings = Omit<RecurringCharge, 'id' | 'status'>;

/** Only a run at one exact price can be told among this many charges. */
const MOST_CHARGES_FOR_ANY_RUN = 600;

/** A quick test that spares the search of a shop's every charge for each new visit. */
function mayStartRun(stored: readonly Transaction[], added: readonly Transaction[]): boolean {
  if (stored.length <= MOST_CHARGES_FOR_ANY_RUN) return stored.length + added.length >= FEWEST_CHARGES;
  const byPrice = new Map<Cents, Transaction[]>();
  for (const row of added) addToGroup(byPrice, row.amountCents, row);
  for (const row of stored) byPrice.get(row.amountCents)?.push(row);
  return [...byPrice.values()].some(({ length }) => length >= FEWEST_CHARGES);
}

/** The charges of each payee that has a record, or that the draft may give one, a currency at a time. */
export function* chargesToSearch(draft: Draft): Generator<Transaction[]> {
  const { ledger } = draft;
  const changes = draft.changesOf('transaction');
  const replaced = new Set(changes.flatMap(({ id }) => ledger.get('transaction', id) ?? []));
  const unsettled = new Set([...replaced, ...draft.all('recurringCharge')].map(({ payeeKey }) => payeeKey));
  const drafted = new Map([...unsettled].map((payeeKey) => [payeeKey, [] as Transaction[]]));
  for (const { record } of changes) if (record) addToGroup(drafted, record.payeeKey, record);
  for (const [payeeKey, rows] of drafted) {
    const stored = ledger.ofCounterparty(payeeKey ?? '');
    if (!unsettled.has(payeeKey) && !mayStartRun(stored, rows)) continue;
    const charges = [...stored.filter((row) => !replaced.has(row)), ...rows].filter(isCharge);
    const byCurrency = new Map<string, Transaction[]>();
    for (const row of charges) addToGroup(byCurrency, row.currency, row);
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
