import type { WordedRow } from '../rules/wording';
import { kindsOf, type AccountKind } from './accountKinds';
import { otherEndFinder, type OtherEnd } from './otherEnd';
import { findPairs, namesHolder } from './pairs';
import { historyKeyOf, payeeHistories, type PayeeHistory } from './payeeHistory';
import { findFunded, findReturns } from './repeats';
import { says } from './row';
import type { Statements } from './statements';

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

/** No other row can change a sure purchase, unless it went through a wallet that shows it too. */
export const isPlainPurchase = (row: WordedRow): boolean =>
  row.wording.strength === 'proven' && !says(row, 'wallet', 'remitter');

/** Finds the facts of the household once, and returns a way to look up each row's. */
export function factFinder(statements: Statements): (row: WordedRow) => Facts {
  const { rows, settled, rates } = statements;
  const open = rows.filter((row) => !isPlainPurchase(row));
  const kinds = kindsOf(statements);
  const toHolder = open.filter((row) => row.wording.categoryId === 'pay' || says(row, 'holder'));
  const holders = new Set(toHolder.flatMap(({ text }) => text.otherKeys));
  const { sure, possible } = findPairs(open, { kinds, holders }, rates);
  const funded = findFunded(rows, kinds);
  const returns = findReturns(rows, sure);
  const undone = new Set(returns.values());
  const histories = payeeHistories(rows, settled);
  const otherEndOf = otherEndFinder(statements, sure, kinds);

  return (row) => {
    const twin = sure.get(row);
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
      otherEnd: otherEndOf(row),
      ...row,
    };
  };
}
