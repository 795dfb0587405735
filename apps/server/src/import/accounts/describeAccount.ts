import type { Account } from '@savings-rate/domain/records/banking';
import type { AccountImport } from './accountImport';
import { coverageOf } from './coverage';
import { wasAnythingDue } from './dueDays';
import { masksOf } from './identifiers';
import type { FileFacts } from './importHistory';

/** The newest balance, and none that later rows have outdated. */
function balanceOf(files: readonly FileFacts[]): Account['balanceCents'] {
  let newest: FileFacts['balance'];
  for (const { balance } of files) {
    if (!balance || balance.date < (newest?.date ?? '')) continue;
    if (balance.cents !== undefined || balance.date !== newest?.date) newest = balance;
  }
  return newest?.cents;
}

function cardQuestionFor(account: Account, files: readonly FileFacts[]): Account['cardQuestion'] {
  if (account.cardQuestion === 'answered') return 'answered';
  const shown = new Set(files.flatMap(({ shownType }) => shownType ?? []));
  const readsLikeCard = shown.size === 1 && shown.has('credit');
  return readsLikeCard && ['checking', 'savings'].includes(account.type) ? 'open' : undefined;
}

/** The account with all that follows from its files. */
export function describeAccount({ account, history: { files }, rows }: AccountImport): Account {
  const nextDays = files.flatMap(({ nextFrom }) => nextFrom ?? []);
  return {
    ...account,
    ...masksOf(files),
    ...coverageOf(files, (days) => wasAnythingDue(rows, days)),
    cardQuestion: cardQuestionFor(account, files),
    balanceCents: balanceOf(files),
    dataUpTo: nextDays.sort().at(-1),
    files: files.map(({ id, name, dates, rowCount }) => ({ id, name, dates, rowCount })),
  };
}
