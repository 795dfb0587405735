import type { Answer, Question } from '@savings-rate/domain/questions/schema';
import { isAbsurd } from '@savings-rate/domain/rate/totals';
import { CATEGORIES, EXPENSE_CATEGORY_IDS } from '@savings-rate/domain/transactions/categories';
import { Fragment, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Pill } from '../../../components/Pill';
import { FigureRow } from '../../../components/Row';
import { ChoiceSheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useLocale, useTexts } from '../../../i18n/texts';
import { useFormatter } from '../../../i18n/useFormatter';
import { CATEGORY_ICONS } from '../../../theme/icons';
import { questionTexts } from './questionTexts';

export const directionOf = ({ amountCents }: Question): 'in' | 'out' => (amountCents < 0 ? 'in' : 'out');

interface QuestionRowProps {
  question: Question;
  onOpen: (figure: string) => void;
  onAnswer: (answer: Answer) => void;
}

export function QuestionRow({ question, onOpen, onAnswer }: QuestionRowProps): ReactNode {
  const [t, format, locale] = [useTexts(questionTexts), useFormatter(), useLocale()];
  const [paidBack, setPaidBack] = useState<Answer>();
  const { payee, count, date, totalCents, covers, answers } = question;
  const direction = directionOf(question);

  function sentenceOf({ place, rate, keptCents }: Answer, index: number): ReactNode {
    if (index === 0) return t(place === 'not_counted' ? 'assumed_transfer' : `assumed_${direction}_${place}`);
    const condition = t(`if_${direction}_${place}`);
    if (rate !== null && !isAbsurd(rate)) return t.rich('wouldBe', { condition, rate: format.percent(rate) });
    const amount = format.dollars(Math.abs(keptCents));
    return t.rich(keptCents < 0 ? 'wouldOverspend' : 'wouldKeep', { condition, amount });
  }

  function press(answer: Answer): void {
    // Money paid back lowers a category, and only the user knows which.
    if (direction === 'in' && answer.categoryId === 'other') setPaidBack(answer);
    else onAnswer(answer);
  }

  return (
    <View role="group" aria-label={t('question', { payee })}>
      <FigureRow
        strong
        label={payee}
        note={count > 1 ? t(`rows_${direction}`, { count }) : format.day(date)}
        value={format.money(totalCents, { signed: direction === 'in' })}
        onPress={() => onOpen(question.figure)}
      />
      <Text>
        {answers.map((answer, index) => (
          <Fragment key={answer.place}>{sentenceOf(answer, index)} </Fragment>
        ))}
      </Text>
      {covers.count > count && (
        <Text variant="caption" className="pt-1">
          {t('covers', {
            rows: t(`rows_${direction}`, { count: covers.count }),
            amount: format.dollars(covers.totalCents),
          })}
        </Text>
      )}
      <View className="flex-row flex-wrap gap-x-2 pt-1.5">
        {answers.map((answer, index) => (
          <Pill
            key={answer.place}
            selected={index === 0}
            label={t(`answer_${direction}_${answer.place}`)}
            onPress={() => press(answer)}
          />
        ))}
      </View>
      {paidBack && (
        <ChoiceSheet
          title={t('forWhat')}
          choices={EXPENSE_CATEGORY_IDS.map((value) => ({
            value,
            label: CATEGORIES[value].name[locale],
            icon: CATEGORY_ICONS[value],
          }))}
          onChoose={(categoryId) => onAnswer({ ...paidBack, categoryId })}
          onClose={() => setPaidBack(undefined)}
        />
      )}
    </View>
  );
}
