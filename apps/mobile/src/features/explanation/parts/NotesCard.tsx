import type { Move, Note } from '@savings-rate/domain/rate/schema';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { showToast } from '../../../components/toast';
import { Touch } from '../../../components/Touch';
import { commonTexts } from '../../../i18n/common';
import { useTexts } from '../../../i18n/texts';
import { useFormatter } from '../../../i18n/useFormatter';
import { submit } from '../../../sync/actions';
import type { IconName } from '../../../theme/icons';
import { NoteSentence } from './NoteSentence';
import { noteTexts } from './noteTexts';
import type { PartProps } from './part';

const ICONS: Readonly<Record<Note['kind'], IconName>> = {
  only_cards: 'warning',
  missing_data: 'warning',
  running: 'time',
  pay_expected: 'briefcase',
  deposit_expected: 'cash',
  bill_expected: 'receipt',
  paydays: 'calendar',
  deposits: 'calendar',
  bills: 'calendar',
  unusual: 'flash',
  unlinked_card: 'card',
  card_not_covered: 'card',
  converted: 'globe',
};

function MoveButton({ move: { transactionId: id, monthShift, ...move } }: { move: Move }): ReactNode {
  const t = useTexts(noteTexts);
  const common = useTexts(commonTexts);
  const format = useFormatter();
  const words = { day: format.day(move.date), month: format.month(move.month) };
  function count(): void {
    if (!submit('editTransaction', { id, monthShift })) return;
    const undo = (): void => void submit('editTransaction', { id, monthShift: 0 });
    showToast(t('moved', words), { action: { label: common('undo'), onPress: undo } });
  }
  return <Button kind="quiet" label={t('move', words)} className="-mb-2 -mt-1 self-start" onPress={count} />;
}

export function NotesCard({ explanation, onOpen }: PartProps): ReactNode {
  const t = useTexts(noteTexts);
  const { notes, from, to } = explanation;
  if (notes.length === 0) return null;
  return (
    <Card title={t(from === to ? 'title' : 'periodTitle')} className="pb-2.5">
      {notes.map((note, index) => {
        const content = (
          <>
            <View className="pt-0.5">
              <Icon name={ICONS[note.kind]} size={16} tone="accent" />
            </View>
            <View className="flex-1">
              <Text>
                <NoteSentence note={note} explanation={explanation} />
              </Text>
              {'move' in note && note.move && <MoveButton move={note.move} />}
            </View>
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
