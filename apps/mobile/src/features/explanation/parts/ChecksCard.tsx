import type { Answer, Check } from '@savings-rate/domain/rate/schema';
import { Fragment, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card, Divider } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Pill } from '../../../components/Pill';
import { FigureRow, ListRow } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { commonTexts } from '../../../i18n/common';
import { useTexts } from '../../../i18n/texts';
import { useFormatter } from '../../../i18n/useFormatter';
import { submit } from '../../../sync/actions';
import { explanationTexts } from '../texts';
import { checkTexts } from './checkTexts';
import type { PartProps } from './part';

interface Answered {
  check: Check;
  answer: Answer;
}

const directionOf = ({ amountCents }: Check): 'in' | 'out' => (amountCents < 0 ? 'in' : 'out');

interface QuestionProps {
  check: Check;
  hasRate: boolean;
  onOpen: PartProps['onOpen'];
  onAnswer: (answer: Answer) => void;
}

function Question({ check, hasRate, onOpen, onAnswer }: QuestionProps): ReactNode {
  const t = useTexts(checkTexts);
  const shared = useTexts(explanationTexts);
  const format = useFormatter();
  const { payee, count, date, totalCents, answers } = check;
  const direction = directionOf(check);

  function sentenceOf({ place, rate }: Answer, index: number): ReactNode {
    if (index === 0) return t(place === 'not_counted' ? 'assumed_transfer' : `assumed_${direction}_${place}`);
    const condition = t(`if_${direction}_${place}`);
    if (rate !== null) return t.rich('wouldBe', { condition, rate: format.percent(rate) });
    return hasRate && t('wouldHaveNoIncome', { condition });
  }

  return (
    <View role="group" aria-label={t('question', { payee })}>
      <FigureRow
        strong
        label={payee}
        note={count > 1 ? shared('transactions', { count }) : format.day(date)}
        value={format.money(totalCents, { signed: direction === 'in' })}
        onPress={() => onOpen(check.figure)}
      />
      <Text>
        {answers.map((answer, index) => (
          <Fragment key={answer.place}>{sentenceOf(answer, index)} </Fragment>
        ))}
      </Text>
      <View className="flex-row flex-wrap gap-x-2 pt-1.5">
        {answers.map((answer, index) => (
          <Pill
            key={answer.place}
            selected={index === 0}
            label={t(`answer_${direction}_${answer.place}`)}
            onPress={() => onAnswer(answer)}
          />
        ))}
      </View>
    </View>
  );
}

/** An answer stays in view, with its Undo, for as long as the screen is open. */
export function ChecksCard({ explanation: { checks, rate }, onOpen }: PartProps): ReactNode {
  const t = useTexts(checkTexts);
  const common = useTexts(commonTexts);
  const format = useFormatter();
  const [given, setGiven] = useState<readonly Answered[]>([]);
  const answered = given.filter(
    ({ check }) => !checks.some(({ transactionId }) => transactionId === check.transactionId),
  );
  if (checks.length === 0 && answered.length === 0) return null;

  function reply(check: Check, answer?: Answer): void {
    const id = check.transactionId;
    if (!submit('editTransaction', { id, categoryId: answer?.categoryId ?? null })) return;
    const others = answered.filter((other) => other.check.transactionId !== id);
    setGiven(answer ? [...others, { check, answer }] : others);
  }

  return (
    <Card
      highlighted={checks.length > 0}
      title={checks.length > 0 ? t('title', { count: checks.length }) : t('allChecked')}
      className="pb-3"
    >
      <View aria-live="polite">
        {answered.length > 0 && rate !== null && (
          <Text>{t.rich('rateNow', { rate: format.percent(rate) })}</Text>
        )}
      </View>
      {answered.map(({ check, answer }) => (
        <ListRow
          key={check.transactionId}
          bare
          leading={<Icon name="checkmark-circle" tone="good" />}
          title={check.payee}
          detail={t(`answer_${directionOf(check)}_${answer.place}`)}
          trailing={
            <Button
              kind="quiet"
              label={common('undo')}
              aria-label={t('undoAnswer', { payee: check.payee })}
              onPress={() => reply(check)}
            />
          }
        />
      ))}
      {checks.map((check, index) => (
        <Fragment key={check.transactionId}>
          {index + answered.length > 0 && <Divider className="my-2" />}
          <Question
            check={check}
            hasRate={rate !== null}
            onOpen={onOpen}
            onAnswer={(answer) => reply(check, answer)}
          />
        </Fragment>
      ))}
    </Card>
  );
}
