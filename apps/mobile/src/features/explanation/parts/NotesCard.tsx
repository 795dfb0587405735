import { accountLabel } from '@savings-rate/domain/records/accountLabel';
import { firstDayOf, lastDayOf, monthOf } from '@savings-rate/domain/common/calendar';
import type { Note } from '@savings-rate/domain/rate/schema';
import type { DayRange } from '@savings-rate/domain/records/banking';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touch } from '../../../components/Touch';
import { useTexts } from '../../../i18n/texts';
import { useFormatter } from '../../../i18n/useFormatter';
import { useSynced } from '../../../sync/hooks';
import type { IconName } from '../../../theme/icons';
import { noteTexts } from './noteTexts';
import type { PartProps } from './part';

const ICONS: Readonly<Record<Note['kind'], IconName>> = {
  missing_data: 'warning',
  running: 'time',
  pay_expected: 'briefcase',
  paydays: 'calendar',
  unlinked_card: 'card',
  card_not_covered: 'card',
  converted: 'globe',
};

function Sentence({ note }: { note: Note }): ReactNode {
  const t = useTexts(noteTexts);
  const format = useFormatter();
  const accounts = useSynced(({ ledger }) => ledger.all('account'));

  const listOf = (items: string[]): string =>
    items.length > 1
      ? t('and', { first: items.slice(0, -1).join(', '), last: items.at(-1) ?? '' })
      : items.join('');

  function daysOf({ from, to }: DayRange): string {
    if (from === firstDayOf(monthOf(from)) && to === lastDayOf(monthOf(from))) return t('wholeMonth');
    if (from === to) return t('onDay', { day: format.day(from) });
    return t('fromTo', { from: format.day(from), to: format.day(to) });
  }

  function accountName(id: string): string {
    return accountLabel(accounts.find((account) => account.id === id) ?? { name: '' });
  }

  switch (note.kind) {
    case 'missing_data':
      return t.rich('missing', {
        count: note.accountIds.length,
        accounts: listOf(note.accountIds.map(accountName)),
        days: listOf(note.gaps.map(daysOf)),
      });
    case 'running': {
      if (!note.lastMonth) return t('running');
      const { rate } = note.lastMonth;
      const day = format.day(note.lastMonth.day);
      return rate === null
        ? t('runningBesideNothing', { day })
        : t.rich('runningBeside', { day, rate: format.percent(rate) });
    }
    case 'pay_expected':
      return t.rich('expected', {
        count: note.dates.length,
        payee: note.payee,
        amount: format.money(note.eachCents, { whole: true }),
        day: format.day(note.dates[0] ?? ''),
      });
    case 'paydays': {
      const { payee, count, usualCount: usual } = note;
      if (count === 0) return t('noPayday', { payee });
      return t(count > usual ? 'extraPayday' : 'fewerPaydays', { payee, count, usual });
    }
    case 'unlinked_card':
    case 'card_not_covered':
      return t.rich(note.kind, { amount: format.money(note.cents) });
    case 'converted':
      return t('converted', {
        count: note.count,
        currency: note.currency,
        rate: format.number(note.cadPerUsd, 4),
        day: format.day(note.rateDay),
        age: note.ageDays > 0 ? t('age', { count: note.ageDays }) : '',
      });
  }
}

export function NotesCard({ explanation: { notes }, onOpen }: PartProps): ReactNode {
  const t = useTexts(noteTexts);
  if (notes.length === 0) return null;
  return (
    <Card title={t('title')} className="pb-2.5">
      {notes.map((note, index) => {
        const content = (
          <>
            <View className="pt-0.5">
              <Icon name={ICONS[note.kind]} size={16} tone="accent" />
            </View>
            <Text className="flex-1">
              <Sentence note={note} />
            </Text>
          </>
        );
        return 'figure' in note ? (
          <Touch key={index} className="min-h-11 flex-row gap-2.5 py-1.5" onPress={() => onOpen(note.figure)}>
            {content}
            <View className="self-center">
              <Icon name="chevron-forward" size={16} />
            </View>
          </Touch>
        ) : (
          <View key={index} className="flex-row gap-2.5 py-1.5">
            {content}
          </View>
        );
      })}
    </Card>
  );
}
