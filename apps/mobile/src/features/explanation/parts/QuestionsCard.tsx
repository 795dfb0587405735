import type { Answer, Question } from '@savings-rate/domain/questions/schema';
import { Fragment, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card, Divider } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { commonTexts } from '../../../i18n/common';
import { useTexts } from '../../../i18n/texts';
import { useFormatter } from '../../../i18n/useFormatter';
import { submit } from '../../../sync/actions';
import { CardQuestion, useLikelyCards } from '../../accounts/CardQuestion';
import { questionTexts } from './questionTexts';
import type { PartProps } from './part';
import { directionOf, QuestionRow } from './QuestionRow';

interface Answered {
  question: Question;
  answer: Answer;
}

/** An answer stays in view, with its Undo, for as long as the screen is open. */
export function QuestionsCard({ explanation: { checks: questions, rate }, onOpen }: PartProps): ReactNode {
  const t = useTexts(questionTexts);
  const common = useTexts(commonTexts);
  const format = useFormatter();
  const [given, setGiven] = useState<readonly Answered[]>([]);
  const answered = given.filter(
    ({ question }) => !questions.some(({ transactionId }) => transactionId === question.transactionId),
  );
  const likelyCards = useLikelyCards();
  const count = likelyCards.length + questions.length;
  if (count === 0 && answered.length === 0) return null;

  function reply(question: Question, answer?: Answer): void {
    const id = question.transactionId;
    if (!submit('editTransaction', { id, categoryId: answer?.categoryId ?? null })) return;
    const others = answered.filter((other) => other.question.transactionId !== id);
    setGiven(answer ? [...others, { question, answer }] : others);
  }

  return (
    <Card
      highlighted={count > 0}
      title={count > 0 ? t('title', { count }) : t('allAnswered')}
      className="pb-3"
    >
      <View aria-live="polite">
        {answered.length > 0 && rate !== null && (
          <Text>{t.rich('rateNow', { rate: format.percent(rate) })}</Text>
        )}
      </View>
      {answered.map(({ question, answer }) => (
        <ListRow
          key={question.transactionId}
          bare
          leading={<Icon name="checkmark-circle" tone="good" />}
          title={question.payee}
          detail={t(`answer_${directionOf(question)}_${answer.place}`)}
          trailing={
            <Button
              kind="quiet"
              label={common('undo')}
              aria-label={t('undoAnswer', { payee: question.payee })}
              onPress={() => reply(question)}
            />
          }
        />
      ))}
      {likelyCards.map((account) => (
        <CardQuestion key={account.id} account={account} />
      ))}
      {questions.map((question, index) => (
        <Fragment key={question.transactionId}>
          {index + answered.length + likelyCards.length > 0 && <Divider className="my-2" />}
          <QuestionRow question={question} onOpen={onOpen} onAnswer={(answer) => reply(question, answer)} />
        </Fragment>
      ))}
    </Card>
  );
}
