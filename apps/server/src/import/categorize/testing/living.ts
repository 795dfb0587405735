import { readdirSync, readFileSync } from 'node:fs';
import { monthOf, type Month } from '@savings-rate/domain/common/calendar';
import { convert } from '@savings-rate/domain/common/exchange';
import { sumOf } from '@savings-rate/domain/common/money';
import { Draft } from '@savings-rate/domain/ledger/draft';
import type { Ledger } from '@savings-rate/domain/ledger/ledger';
import { questionsOf } from '@savings-rate/domain/questions/questions';
import { aLedger, applyEdit } from '@savings-rate/domain/testing/builders';
import type { AccountRow } from '../facts/row';
import { placeRows } from '../../placeRows';
import { readHousehold, type LabelledHousehold, type Place } from './householdFile';

export const CATEGORY_OF = { income: 'other_income', spending: 'other', neither: 'transfer' } as const;

export function householdsIn(folder: string): [name: string, household: LabelledHousehold][] {
  const url = new URL(`../fixtures/${folder}/`, import.meta.url);
  return readdirSync(url).map((name) => [name, readHousehold(readFileSync(new URL(name, url), 'utf8'))]);
}

export const monthsIn = ({ rows }: LabelledHousehold): Month[] =>
  [...new Set(rows.map(({ date }) => monthOf(date)))].sort();

export function truthOf(
  { rows, homeCurrency, rates }: LabelledHousehold,
  month: Month,
): { incomeCents: number; spendingCents: number } {
  const total = (place: Place): number =>
    sumOf(
      rows.filter((row) => row.place === place && monthOf(row.date) === month),
      (row) => convert(row.amountCents, row.currency, homeCurrency, row.date, rates) ?? 0,
    );
  return { incomeCents: 0 - total('income'), spendingCents: total('spending') };
}

export async function addRows(ledger: Ledger, rows: readonly AccountRow[]): Promise<void> {
  const draft = new Draft(ledger);
  await placeRows(draft, rows, rows);
  ledger.apply(draft.changes());
}

export async function ledgerOf({ accounts, homeCurrency, rows }: LabelledHousehold): Promise<Ledger> {
  const profile = { homeCurrency: homeCurrency as 'USD' | 'CAD' };
  const ledger = aLedger({ accounts: [...accounts], profile });
  await addRows(ledger, rows);
  return ledger;
}

/** Answers a month's questions truthfully, and returns how many there were. */
export function answer(ledger: Ledger, { rows }: LabelledHousehold, month: Month, most = Infinity): number {
  for (let given = 0; ; given += 1) {
    const [question] = questionsOf(ledger, [month]);
    const row = rows.find(({ id }) => id === question?.transactionId);
    if (!row || given === most) return given;
    applyEdit(ledger, 'editTransaction', { id: row.id, categoryId: CATEGORY_OF[row.place] });
  }
}
