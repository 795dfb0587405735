import { useNavigation } from '@react-navigation/native';
import { explain } from '@savings-rate/domain/rate/explain';
import { periodAfterImport } from '@savings-rate/domain/rate/offered';
import { useEffect, useRef } from 'react';
import { useEngine } from '../../sync/hooks';

/** Onboarding ends on Home. When its import left questions, their period opens over it. */
export function useFirstQuestions(onboarded: boolean): void {
  const engine = useEngine();
  const navigation = useNavigation();
  const isNew = useRef(!onboarded);
  useEffect(() => {
    if (!onboarded || !isNew.current) return;
    isNew.current = false;
    const { ledger, wholeFrom } = engine;
    const view = { today: ledger.today(engine.now()), wholeFrom };
    const month = periodAfterImport(ledger, view, true);
    if (month && explain(ledger, month, view).checks.length > 0)
      navigation.navigate('Explanation', { month });
  }, [onboarded, engine, navigation]);
}
