import { NavigationContext } from '@react-navigation/native';
import type { Day, Month } from '@savings-rate/domain/common/calendar';
import type { Ledger } from '@savings-rate/domain/ledger/ledger';
import type { Profile, Tier } from '@savings-rate/domain/records/user';
import { tierAt } from '@savings-rate/domain/account/tiers';
import { createContext, use, useCallback, useSyncExternalStore } from 'react';
import type { SyncEngine, Trouble } from './engine';

export const EngineContext = createContext<SyncEngine | null>(null);

export function useEngine(): SyncEngine {
  const engine = use(EngineContext);
  if (!engine) throw new Error('The ledger is only there while someone is signed in.');
  return engine;
}

/**
 * A value read from the engine, which must keep its identity while nothing changes. A screen out of sight
 * catches up when it comes back, so an edit only costs the screen in view.
 */
export function useSynced<Value>(read: (engine: SyncEngine) => Value): Value {
  const engine = useEngine();
  const screen = use(NavigationContext);
  const subscribe = useCallback(
    (onChange: () => void) => {
      const stops = [
        engine.subscribe(() => (screen?.isFocused() === false ? undefined : onChange())),
        screen?.addListener('focus', onChange),
      ];
      return () => stops.forEach((stop) => stop?.());
    },
    [engine, screen],
  );
  return useSyncExternalStore(subscribe, () => read(engine));
}

/** The user's records, waiting edits included. It is a new object after each change, so it suits `useMemo`. */
export function useLedger(): Ledger {
  return useSynced((engine) => engine.ledger);
}

export function useProfile(): Profile {
  return useSynced((engine) => engine.ledger.profile);
}

export function useToday(): Day {
  return useSynced((engine) => engine.ledger.today(engine.now()));
}

export function useTier(): Tier {
  return useSynced((engine) => tierAt(engine.ledger, engine.now()));
}

/** While a first sync has pages left, months before this one are not whole and must not be shown. */
export function useWholeFrom(): Month | null {
  return useSynced((engine) => engine.wholeFrom);
}

export function useTrouble(): Trouble | undefined {
  return useSynced((engine) => engine.trouble);
}

/** How many edits the server has yet to receive. */
export function useWaitingCount(): number {
  return useSynced((engine) => engine.waitingCount);
}
