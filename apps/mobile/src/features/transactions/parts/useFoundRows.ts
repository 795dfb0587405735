import type { Transaction } from '@savings-rate/domain/records/transaction';
import { findTransactions, type Filters } from '@savings-rate/domain/transactions/search';
import { useMemo, useState } from 'react';
import { useLedger, useTier, useWholeFrom } from '../../../sync/hooks';

const FIRST_ROWS = 100;

export interface FoundRows {
  filters: Filters;
  /** Changes the given filters; with none given, clears them all. */
  setFilters: (changed?: Filters) => void;
  rows: readonly Transaction[];
  showMore: () => void;
  /** Also those below the rows shown. */
  findAll: () => readonly Transaction[];
}

/**
 * The rows that fit the filters, as far down as the user has scrolled. A keystroke or an edit then costs
 * about the same in a ledger of any size.
 */
export function useFoundRows(): FoundRows {
  const ledger = useLedger();
  const wholeFrom = useWholeFrom();
  const isPro = useTier() === 'pro';
  const [{ wanted, limit }, setView] = useState<{ wanted: Filters; limit: number }>({
    wanted: {},
    limit: FIRST_ROWS,
  });

  // A filter must not go on hiding rows once its account is unlinked or the trial has ended.
  const hasAccount = ledger.get('account', wanted.accountId ?? '') !== undefined;
  const filters = useMemo(
    () => ({
      ...wanted,
      accountId: hasAccount ? wanted.accountId : undefined,
      contextId: isPro ? wanted.contextId : undefined,
    }),
    [wanted, hasAccount, isPro],
  );
  const rows = useMemo(
    () => findTransactions(ledger, filters, { limit, wholeFrom }),
    [ledger, filters, limit, wholeFrom],
  );
  return {
    filters,
    rows,
    setFilters: (changed) => setView({ wanted: changed ? { ...wanted, ...changed } : {}, limit: FIRST_ROWS }),
    showMore: () => rows.length === limit && setView({ wanted, limit: limit * 2 }),
    findAll: () => findTransactions(ledger, filters, { wholeFrom }),
  };
}
