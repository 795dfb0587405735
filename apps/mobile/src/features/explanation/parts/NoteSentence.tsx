import { firstDayOf, lastDayOf, monthOf, type Day } from '@savings-rate/domain/common/calendar';
import { yearOf } from '@savings-rate/domain/rate/periods';
import type { Explanation, Note } from '@savings-rate/domain/rate/schema';
import { isAbsurd } from '@savings-rate/domain/rate/totals';
import { accountLabel } from '@savings-rate/domain/records/accountLabel';
import type { DayRange } from '@savings-rate/domain/records/banking';
import type { ReactNode } from 'react';
import { useTexts } from '../../../i18n/texts';
import { useFormatter } from '../../../i18n/useFormatter';
import { useSynced } from '../../../sync/hooks';
import { noteTexts } from './noteTexts';

export function NoteSentence({ note, explanation }: { note: Note; explanation: Explanation }): ReactNode {
  const t = useTexts(noteTexts);
  const format = useFormatter();
  const accounts = useSynced(({ ledger }) => ledger.all('account'));
  const isMonth = explanation.from === explanation.to;
  const dayOf = (day: Day): string =>
    format.day(day, yearOf(explanation.from) === yearOf(explanation.to) ? 'day' : 'dayYear');

  const listOf = (items: string[]): string =>
    items.length > 1
      ? t('and', { first: items.slice(0, -1).join(', '), last: items.at(-1) ?? '' })
      : items.join('');

  function daysOf({ from, to }: DayRange): string {
    if (isMonth && from === firstDayOf(monthOf(from)) && to === lastDayOf(monthOf(from)))
      return t('wholeMonth');
    return from === to ? t('onDay', { day: dayOf(from) }) : t('fromTo', { from: dayOf(from), to: dayOf(to) });
  }

  function accountName(id: string): string {
    return accountLabel(accounts.find((account) => account.id === id) ?? { name: '' });
  }

  /** A rate, or the dollars where a rate would be absurd. */
  function outcomeOf(
    rate: number | null,
    keptCents: number,
  ): { kind: 'Rate' | 'Kept' | 'Over'; figure: string } {
    if (!isAbsurd(rate)) return { kind: 'Rate', figure: format.percent(rate) };
    return { kind: keptCents < 0 ? 'Over' : 'Kept', figure: format.dollars(Math.abs(keptCents)) };
  }

  switch (note.kind) {
    case 'only_cards':
      return t('onlyCards');
    case 'missing_data':
      return t.rich('missing', {
        count: note.accountIds.length,
        accounts: listOf(note.accountIds.map(accountName)),
        days: listOf(note.gaps.map(daysOf)),
      });
    case 'running': {
      if (!note.lastMonth) return t(isMonth ? 'running' : 'lastRunning');
      const { kind, figure } = outcomeOf(note.lastMonth.rate, note.lastMonth.keptCents);
      return t.rich(`runningBeside${kind}`, { day: format.day(note.lastMonth.day), figure });
    }
    case 'pay_expected':
    case 'deposit_expected':
    case 'bill_expected':
      return t.rich(note.kind === 'bill_expected' ? 'billExpected' : 'expected', {
        count: note.dates.length,
        payee: note.payee,
        amount: format.dollars(note.eachCents),
        day: format.day(note.dates[0] ?? ''),
      });
    case 'paydays':
    case 'deposits':
    case 'bills': {
      const { payee, count, usualCount: usual } = note;
      const how = count === 0 ? 'no' : count > usual ? 'more' : 'fewer';
      return t.rich(`${how}_${note.kind}`, { payee, count, usual, amount: format.dollars(note.eachCents) });
    }
    case 'unusual': {
      const { payee, yearBefore } = note;
      const { kind, figure } = outcomeOf(note.rateWithout, note.keptWithoutCents);
      return (
        <>
          {t.rich('unusual', { payee, amount: format.dollars(note.cents), day: dayOf(note.date) })}{' '}
          {yearBefore && `${t('yearBefore', { amount: format.dollars(yearBefore.cents) })} `}
          {t.rich(`without${kind}`, { figure })}
        </>
      );
    }
    case 'unlinked_card':
    case 'card_not_covered':
      return t.rich(note.kind, { amount: format.money(note.cents) });
    case 'converted':
      return t.rich(`converted_${note.place}`, {
        amount: format.money(note.cents),
        currency: note.currency,
        at: t('convertedAt', {
          count: note.count,
          rate: format.number(note.cadPerUsd, 4),
          day: dayOf(note.rateDay),
          age: note.ageDays > 0 ? t('age', { count: note.ageDays }) : '',
        }),
      });
  }
}
