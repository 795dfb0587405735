import type { Account } from '@savings-rate/domain/records/banking';
import { rowFactsOf, says, type AccountRow, type RowFacts } from '../facts/row';
import { isUndoing } from '../facts/signs';
import { findPayee, type Payee } from '../payees';
import { MONEY_IN } from './moneyIn';
import { MONEY_OUT } from './moneyOut';
import { CHARGES, CREDITS, IN_OTHER_ACCOUNT } from './onCredit';
import { WALLET } from './placings';
import { firstFitting, guessed, read, type Decision, type Placing, type Rules } from './rule';

/** A row with what its own words make of it, which is one more fact for the rules that see other rows. */
export interface WordedRow extends RowFacts, Payee {
  readonly wording: Decision;
}

function rulesFor({ account, isOut }: RowFacts): Rules<RowFacts> {
  if (account.type === 'other') return IN_OTHER_ACCOUNT;
  if (account.type === 'credit') return isOut ? CHARGES : CREDITS;
  return isOut ? MONEY_OUT : MONEY_IN;
}

/** Each of these lists ends in a rule that always fits. */
const byDirection = (row: RowFacts): Decision => firstFitting(rulesFor(row), row) as Decision;

/** A return has the place that its words would have the other way round. */
const reversed = (row: RowFacts): Decision =>
  byDirection({ ...row, isOut: !row.isOut, cues: row.cues.filter((cue) => cue !== 'undone') });
const returnOf = (row: RowFacts): Placing => [reversed(row).categoryId, 'returned_payment'];

export const ON_ANY_ACCOUNT: Rules<RowFacts> = {
  'wallet filled or emptied': read(WALLET, (row) => says(row, 'walletMove')),
  // In a name that we do not know, "Rev" or "Recall" may be just a word.
  'perhaps undone': guessed(returnOf, (row) => isUndoing(row) && reversed(row).strength === 'guessed'),
  undone: read(returnOf, isUndoing),
};

/** Reads a row by the table's second part: the rules that look at one row alone. */
export function wordRow(bank: AccountRow, account: Account): WordedRow {
  const row = rowFactsOf(bank, account);
  const wording = firstFitting(ON_ANY_ACCOUNT, row) ?? byDirection(row);
  return Object.assign(row, { wording }, findPayee(row));
}
