import { thresholdOf } from '@savings-rate/domain/alerts/rules';
import { lastSettingsOf } from '@savings-rate/domain/alerts/settings';
import type { AlertKind } from '@savings-rate/domain/records/alerts';
import { useState, type ReactNode } from 'react';
import { Card, Divider } from '../../../components/Card';
import { useProGate } from '../../../components/useProGate';
import { FigureRow, SwitchRow } from '../../../components/Row';
import { useTexts } from '../../../i18n/texts';
import { useFormatter } from '../../../i18n/useFormatter';
import { submit } from '../../../sync/actions';
import { useLedger } from '../../../sync/hooks';
import { alertTexts } from '../texts';
import { ChannelPills } from './ChannelPills';
import { ThresholdSheet } from './ThresholdSheet';

export function RuleCard({ kind }: { kind: AlertKind }): ReactNode {
  const t = useTexts(alertTexts);
  const format = useFormatter();
  const { locked, gate } = useProGate();
  const ledger = useLedger();
  const rule = ledger.get('alertRule', kind);
  const threshold = thresholdOf(ledger, rule);
  const [isAskingAmount, setIsAskingAmount] = useState(false);

  function turn(isOn: boolean): void {
    if (isOn && kind === 'amount_over' && !lastSettingsOf(ledger, kind)) setIsAskingAmount(true);
    else submit(isOn ? 'setAlertRule' : 'removeAlertRule', { id: kind });
  }

  return (
    <Card tight>
      <SwitchRow
        label={t(kind)}
        detail={t(`${kind}Note`)}
        value={rule !== undefined}
        locked={locked}
        onChange={gate(turn)}
      />
      {rule && <Divider className="my-1" />}
      {threshold && (
        <FigureRow
          label={t('over')}
          value={format.money(threshold.cents, { currency: threshold.currency })}
          onPress={gate(() => setIsAskingAmount(true))}
        />
      )}
      {rule && <ChannelPills rule={rule} />}
      {isAskingAmount && <ThresholdSheet onClose={() => setIsAskingAmount(false)} />}
    </Card>
  );
}
