import { useNavigation } from '@react-navigation/native';
import { periodAfterImport } from '@savings-rate/domain/rate/offered';
import type { Period } from '@savings-rate/domain/rate/periods';
import { rateOf } from '@savings-rate/domain/rate/totals';
import { useEffect, type ReactNode } from 'react';
import { Card, Divider } from '../../../components/Card';
import { FigureRow } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { useTexts } from '../../../i18n/texts';
import { useFormatter } from '../../../i18n/useFormatter';
import { useLedger, useSynced } from '../../../sync/hooks';
import { explanationTexts } from '../../explanation/texts';
import { useExplanation, useViewpoint } from '../../explanation/useExplanation';
import { usePeriodTitle } from '../../explanation/usePeriodNames';
import { useVerdict } from '../../explanation/useVerdict';
import { goalTexts } from '../../goals/texts';
import { useBiometricLock } from '../../lock/useBiometricLock';
import { onboardingTexts } from '../texts';
import { Step, type StepProps } from './Step';

const EXAMPLE = { incomeCents: 500_000, spendingCents: 400_000 };

export function RateStep(props: StepProps): ReactNode {
  const t = useTexts(onboardingTexts);
  const terms = useTexts(explanationTexts);
  const format = useFormatter();
  const { incomeCents, spendingCents } = EXAMPLE;
  const dollars = (cents: number): string => format.money(cents, { whole: true });
  const [income, kept] = [dollars(incomeCents), dollars(incomeCents - spendingCents)];
  return (
    <Step {...props} icon="trending-up" title={t('rateTitle')} message={t('rateMessage')}>
      <Card tight title={t('example')}>
        <FigureRow flush label={terms('income')} value={income} />
        <FigureRow flush label={terms('spending')} value={dollars(-spendingCents)} />
        <Divider />
        <FigureRow flush strong label={terms('kept')} value={kept} />
        <Text variant="heading" tone="link" className="pb-2.5">
          {`${kept} ÷ ${income} = ${format.percent(rateOf(incomeCents, spendingCents), 0)}`}
        </Text>
      </Card>
      <Text variant="caption" className="text-center">
        {t('transfers')}
      </Text>
    </Step>
  );
}

export function LockStep(props: StepProps): ReactNode {
  const t = useTexts(onboardingTexts);
  const { setEnabled } = useBiometricLock();
  const turnOn = (): void => void setEnabled(true).then((isOn) => isOn && props.onNext());
  return (
    <Step
      {...props}
      icon="finger-print"
      title={t('lockTitle')}
      message={t('lockMessage')}
      offer={{ label: t('turnOn'), onPress: turnOn }}
    />
  );
}

/** An import ends on a number, here as anywhere. */
function FirstRate({ period }: { period: Period }): ReactNode {
  const explanation = useExplanation(period, useViewpoint(undefined));
  const title = usePeriodTitle(period);
  const verdict = useVerdict(explanation);
  if (explanation.rate === null) return null;
  return (
    <Card className="items-center gap-1">
      <Text variant="label" tone="muted">
        {title}
      </Text>
      <Text variant="heading" className="text-center">
        {verdict}
      </Text>
    </Card>
  );
}

export function LinkStep(props: StepProps): ReactNode {
  const t = useTexts(onboardingTexts);
  const navigation = useNavigation();
  const ledger = useLedger();
  const period = periodAfterImport(ledger, useViewpoint(undefined), true);
  const count = ledger.count('account');
  const done = count > 0;
  return (
    <Step
      {...props}
      done={done}
      icon={done ? 'checkmark' : 'link'}
      title={done ? t('linked', { count }) : t('linkTitle')}
      message={t(done ? 'linkedMessage' : 'linkMessage')}
      offer={{ label: t(done ? 'linkAnother' : 'link'), onPress: () => navigation.navigate('Link') }}
    >
      {period && <FirstRate period={period} />}
    </Step>
  );
}

export function GoalStep(props: StepProps): ReactNode {
  const t = useTexts(onboardingTexts);
  const aboutGoals = useTexts(goalTexts);
  const navigation = useNavigation();
  const hasGoal = useSynced(({ ledger }) => ledger.count('goal') > 0);
  const { onNext } = props;
  useEffect(() => {
    if (hasGoal) onNext();
  }, [hasGoal, onNext]);
  return (
    <Step
      {...props}
      icon="flag"
      title={aboutGoals('emptyTitle')}
      message={aboutGoals('emptyMessage')}
      offer={{ label: t('createGoal'), onPress: () => navigation.navigate('GoalForm') }}
    />
  );
}
