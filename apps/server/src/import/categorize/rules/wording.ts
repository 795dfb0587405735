import type { Account } from '@savings-rate/domain/records/banking';
import { rowFactsOf, says, type AccountRow, type RowFacts } from '../facts/row';
import { isUndoing } from '../facts/signs';
import { findPayee } from '../payees';
import { MONEY_IN } from './moneyIn';
import { MONEY_OUT } from './moneyOut';
import { CHARGES, CREDITS, IN_OTHER_ACCOUNT } from './onCredit';
import { firstFitting, guessed, read, type Decision, type Placing, type Rules } from './rule';

/** A row with what its own words make of it, which is one more fact for the rules that see other rows. */
export interface WordedRow extends RowFacts {
  readonly wording: Decision;
  readonly payee: string;
  readonly payeeKey: string | undefined;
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
  byDirection({
    ...row,
    isOut: !row.isOut,
    cues: row.cues.filter((cue) => cue !== 'undone'),
  });
const returnOf = (row: RowFacts): Placing => [reversed(row).categoryId, 'returned_payment'];

export const ON_ANY_ACCOUNT: Rules<RowFacts> = {
  'wallet filled or emptied': read(['transfer', 'wallet'], (row) => says(row, 'walletMove')),
  // In a name that we do not know, "Rev" or "Recall" may be just a word.
  'unknown debit undone': guessed(
    ['other', 'returned_payment'],
    (row) => isUndoing(row) && reversed(row).reason === 'unknown_sender' && !says(row, 'deposit'),
  ),
  'perhaps undone': guessed(returnOf, (row) => isUndoing(row) && reversed(row).strength === 'guessed'),
  undone: read(returnOf, isUndoing),
};

/** Reads a row by the table's second part: the rules that look at one row alone. */
export function wordRow(bank: AccountRow, account: Account): WordedRow {
  const row = rowFactsOf(bank, account);
  const { text, isOut, cues } = row;
  const wording = firstFitting(ON_ANY_ACCOUNT, row) ?? byDirection(row);
  const { payee, payeeKey } = findPayee(text, { description: bank.description, isOut, cues });
  // In "USAA Funds Transfer" the name is only the bank that carried it, to anyone.
  const isBare =
    wording.reason === 'bank_transfer' &&
    !says(row, 'issuer') &&
    !text.hasOwnWords &&
    !text.hasDirection &&
    !text.accountDigits[0];
  return { wording, payee, payeeKey: isBare ? undefined : payeeKey, ...row };
}
