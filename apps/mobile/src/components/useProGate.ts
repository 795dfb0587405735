import { useNavigation } from '@react-navigation/native';
import { useTier } from '../sync/hooks';

interface ProGate {
  /** Pass it to the control, which then wears the lock. */
  locked: boolean;
  /** Wraps an action so that a Standard user gets the paywall in its place. */
  gate<Args extends unknown[]>(action: (...args: Args) => void): (...args: Args) => void;
}

export function useProGate(): ProGate {
  const navigation = useNavigation();
  const locked = useTier() !== 'pro';
  return { locked, gate: (action) => (locked ? () => navigation.navigate('Paywall') : action) };
}
