import type { Explanation } from '@savings-rate/domain/rate/schema';
import { useState, type ReactNode } from 'react';
import { Strong, Text } from '../../../components/Text';
import { Touch } from '../../../components/Touch';
import { useTexts } from '../../../i18n/texts';
import { useFormatter } from '../../../i18n/useFormatter';
import { SavedAtWorkSheet } from './SavedAtWorkSheet';
import { workTexts } from './workTexts';

interface TakeHomeLineProps {
  saved: Explanation['savedAtWork'];
  /** Whether the rate with it is worth quoting. */
  hasRate: boolean;
}

/** Says what is measured, and opens what is saved at work. */
export function TakeHomeLine({ saved, hasRate }: TakeHomeLineProps): ReactNode {
  const t = useTexts(workTexts);
  const format = useFormatter();
  const [editing, setEditing] = useState(false);
  return (
    <>
      <Touch className="min-h-11 justify-center py-2" onPress={() => setEditing(true)}>
        <Text variant="caption">
          {saved
            ? t.rich(hasRate ? 'withWork' : 'alsoSaved', {
                amount: format.dollars(saved.cents),
                rate: format.percent(saved.rate),
              })
            : t('takeHome')}{' '}
          <Text variant="caption" tone="link">
            <Strong>{t(saved ? 'change' : 'add')}</Strong>
          </Text>
        </Text>
      </Touch>
      {editing && <SavedAtWorkSheet onClose={() => setEditing(false)} />}
    </>
  );
}
