import type { NotCountedTotal } from '@savings-rate/domain/rate/schema';
import type { ReactNode } from 'react';
import { Card } from '../../../components/Card';
import { FigureRow } from '../../../components/Row';
import { useTexts, type TextKey } from '../../../i18n/texts';
import { useFormatter } from '../../../i18n/useFormatter';
import { explanationTexts } from '../texts';
import type { PartProps } from './part';

type Reason = NotCountedTotal['reason'];
type NoteKey = Extract<TextKey<typeof explanationTexts.translations>, `${string}Note` | 'moneyIn'>;

export function notCountedKey({
  reason,
  direction,
}: Pick<NotCountedTotal, 'reason' | 'direction'>): Exclude<Reason, 'transfer'> | `transfer_${'in' | 'out'}` {
  return reason === 'transfer' ? `transfer_${direction}` : reason;
}

function noteKey({ reason, direction, hasCardPayment }: NotCountedTotal): NoteKey | undefined {
  if (reason !== 'transfer') return direction === 'in' ? 'moneyIn' : undefined;
  if (hasCardPayment) return 'cardPaymentNote';
  return direction === 'in' ? 'movedInNote' : 'movedOutNote';
}

export function NotCountedCard({ explanation: { notCounted }, onOpen }: PartProps): ReactNode {
  const t = useTexts(explanationTexts);
  const format = useFormatter();
  if (notCounted.length === 0) return null;
  return (
    <Card tight title={t('notCounted')}>
      {notCounted.map((total) => {
        const note = noteKey(total);
        return (
          <FigureRow
            key={total.figure}
            label={t(notCountedKey(total))}
            note={note && t(note)}
            value={format.money(total.cents, { currency: total.currency, signed: total.direction === 'in' })}
            onPress={() => onOpen(total.figure)}
          />
        );
      })}
    </Card>
  );
}
