import { memo, useDeferredValue, type ReactNode } from 'react';
import { Card } from '../../../components/Card';
import { useTexts } from '../../../i18n/texts';
import { explanationTexts } from '../texts';
import { CategoryRows } from './CategoryRows';
import { CausesCard } from './CausesCard';
import { QuestionsCard } from './QuestionsCard';
import { ContextLine } from './ContextLine';
import { NotCountedCard } from './NotCountedCard';
import { NotesCard } from './NotesCard';
import type { PartProps } from './part';
import { SumCard } from './SumCard';

const Notes = memo(NotesCard);

const Breakdown = memo(function Breakdown(props: PartProps): ReactNode {
  const t = useTexts(explanationTexts);
  const { explanation, onOpen } = props;
  return (
    <>
      <CausesCard {...props} />
      {explanation.spending.length > 0 && (
        <Card tight title={t('whereItWent')}>
          <CategoryRows totals={explanation.spending} onOpen={onOpen} />
        </Card>
      )}
      <NotCountedCard {...props} />
    </>
  );
});

/** One period's cards. The number and the questions are drawn first, and the rest just after. */
export function PeriodCards({ explanation, onOpen }: PartProps): ReactNode {
  const justAfter = useDeferredValue(explanation);
  const isOpened = useDeferredValue(true, false);
  return (
    <>
      <ContextLine context={explanation.context} />
      <SumCard explanation={explanation} onOpen={onOpen} />
      <Notes explanation={justAfter} onOpen={onOpen} />
      <QuestionsCard explanation={explanation} onOpen={onOpen} />
      {isOpened && <Breakdown explanation={justAfter} onOpen={onOpen} />}
    </>
  );
}
