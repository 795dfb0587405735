import type { RateTable } from '@savings-rate/domain/common/exchange';
import { addToGroup } from '@savings-rate/domain/common/grouping';
import type { Account } from '@savings-rate/domain/records/banking';
import type { Reason } from '@savings-rate/domain/records/transaction';
import { PURCHASE_REASONS } from '../rules/spending';
import type { WordedRow } from '../rules/wording';
import { kindOfAccount, type AccountKind } from './accountKinds';
import { otherEndFinder, type Charge, type OtherEnd } from './otherEnd';
import { findPairs, namesHolder } from './pairs';
import { historyKeyOf, payeeHistories, type PayeeHistory, type Purchase } from './payeeHistory';
import { findFunded, findReturns } from './repeats';
import { accountOrderOf } from './row';

/** All of one user's bank data. Nothing that the user chose takes part. */
export interface Statements {
  accounts: readonly Account[];
  /** The rows to place. */
  rows: readonly WordedRow[];
  /** The other rows, which keep their reading. */
  settled: readonly Purchase[];
  rates: RateTable;
}

/** All that the rules know of a row. Nothing changes a fact once it is found. */
export interface Facts extends WordedRow {
  readonly kind: AccountKind | undefined;
  readonly history: PayeeHistory | undefined;
  readonly namesHolder: boolean;
  readonly twin: WordedRow | undefined;
  readonly twinKind: AccountKind | undefined;
  /** An unexplained equal sum in another account, whose wording does not let it pair. */
  readonly possibleTwin: WordedRow | undefined;
  /** The row in a linked wallet that this one only funds. */
  readonly funded: WordedRow | undefined;
  readonly undoes: WordedRow | undefined;
  readonly isUndone: boolean;
  readonly otherEnd: OtherEnd | undefined;
}

/** Whether this very sum went to its payee more than once. */
export const isRepeated = ({ history, size }: Facts): boolean => (history?.timesSent.get(size) ?? 0) > 1;

/** Rows that may be bound for a linked account. */
const ADDRESSED = new Set<Reason>([
  'unlinked_card',
  'bank_transfer',
  'default',
  'loan_payment',
  'to_person',
  'from_person',
]);

function purchaseOf({
  bank: { accountId, date, amountCents, description },
  payeeKey,
  wording,
}: WordedRow): Purchase {
  const doubt = wording.strength === 'guessed' ? 'always' : undefined;
  return { accountId, date, amountCents, description, payeeKey, guess: { doubt, ...wording } };
}

/** Finds the facts of the household once, and returns a way to look up each row's. */
export function factFinder({ accounts, rows, settled, rates }: Statements): (row: WordedRow) => Facts {
  const purchases = rows
    .filter(({ isOut, wording }) => isOut && PURCHASE_REASONS.has(wording.reason))
    .map(purchaseOf)
    .concat(settled);
  const byAccount = new Map<Account, WordedRow[]>();
  for (const row of rows) addToGroup(byAccount, row.account, row);
  const kindOf = (account: Account): AccountKind => {
    const hasMerchants =
      account.type === 'credit' &&
      purchases.some(({ accountId, guess }) => accountId === account.id && guess.reason === 'merchant');
    return kindOfAccount(account, byAccount.get(account) ?? [], hasMerchants);
  };
  const ordered = accounts.toSorted((a, b) => accountOrderOf(a).localeCompare(accountOrderOf(b)));
  const kinds = new Map(ordered.map((account) => [account, kindOf(account)]));
  const holders = new Set(
    rows.flatMap(({ wording, text }) => (wording.categoryId === 'pay' ? text.otherKeys : [])),
  );

  const { sure, possible } = findPairs(rows, { kinds, holders }, rates);
  const funded = findFunded(rows, sure, kinds);
  const returns = findReturns(rows, sure);
  const undone = new Set(returns.values());
  const histories = payeeHistories(
    rows.filter((row) => row.wording.strength !== 'proven' && !sure.has(row) && !returns.has(row)),
    purchases,
  );
  const charges = new Map<Account, Charge[]>();
  const chargesOf = (card: Account): Charge[] => {
    const isCharge = ({ wording }: WordedRow): boolean => wording.reason !== 'card_payment_received';
    const own = charges.get(card) ?? [
      ...settled.filter(({ accountId }) => accountId === card.id),
      ...(byAccount.get(card) ?? []).filter(isCharge).map(({ bank }) => bank),
    ];
    charges.set(card, own);
    return own;
  };
  const otherEndOf = otherEndFinder(rows, sure, kinds, chargesOf);

  return (row) => {
    const twin = sure.get(row);
    const isAddressed = !twin && row.wording.strength !== 'proven' && ADDRESSED.has(row.wording.reason);
    return {
      kind: kinds.get(row.account),
      history: histories.get(historyKeyOf(row)),
      namesHolder: namesHolder(row, holders),
      twin,
      twinKind: twin && kinds.get(twin.account),
      possibleTwin: possible.get(row),
      funded: funded.get(row),
      undoes: returns.get(row),
      isUndone: undone.has(row),
      otherEnd: isAddressed ? otherEndOf(row) : undefined,
      ...row,
    };
  };
}
