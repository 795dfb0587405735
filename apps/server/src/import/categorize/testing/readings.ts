import type { Account, AccountType } from '@savings-rate/domain/records/banking';
import type { BankRow, Reading } from '@savings-rate/domain/records/transaction';
import { categorizer, type RuledReading } from '../categorize';
import { wordRow } from '../rules/wording';
import { readHousehold, type LabelledHousehold } from './householdFile';

/** A guess in brief: "transfer bank_transfer?" is doubtful, and "other to_person??" only when large. */
export function briefly({ guess: { categoryId, reason, doubt } }: Reading): string {
  return `${categoryId} ${reason}${{ always: '?', if_large: '??', never: '' }[doubt ?? 'never']}`;
}

export function categorizeAll({ accounts, rows, rates }: LabelledHousehold): RuledReading[] {
  const worded = rows.map((row) => wordRow(row, accounts.find(({ id }) => id === row.accountId) as Account));
  return worded.map(categorizer({ accounts, rows: worded, settled: [], rates }));
}

export function readingsOf(household: string): RuledReading[] {
  return categorizeAll(readHousehold(household));
}

/** Reads one row by itself. Its text starts with + for money in or - for money out. */
export function readAlone(
  text: string,
  type: AccountType = 'checking',
  fields: Partial<BankRow> = {},
): Reading {
  const household = readHousehold(
    `account ${type} USD 1111\n2026-11-10 ${text.charAt(0)}250.00 ${text.slice(1)}`,
  );
  const [reading] = categorizeAll({
    ...household,
    rows: household.rows.map((row) => ({ ...row, ...fields })),
  });
  if (!reading) throw new Error(`Not a row: ${text}`);
  return reading;
}
