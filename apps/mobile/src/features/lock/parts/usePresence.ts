import { useEffect, useRef, useState } from 'react';
import { AppState, type AppStateStatus } from 'react-native';
import { useSession } from '../../../core/session';

const LOCK_AFTER_MS = 2 * 60_000;

export interface Presence {
  /** The owner has not shown who they are since a cold start or a long absence. */
  isUnknown: boolean;
  appState: AppStateStatus;
  recognize(): void;
}

/** A password that was just typed counts as unlocking; a session restored at a cold start does not. */
let signedInAt = -Infinity;
useSession.subscribe(({ user }, before) => {
  if (user && !before.user) signedInAt = Date.now();
});

/** Setting the device's clock back does not help. */
function isLongAgo(instant: number): boolean {
  const elapsed = Date.now() - instant;
  return elapsed < 0 || elapsed >= LOCK_AFTER_MS;
}

export function usePresence(isLockOn: boolean): Presence {
  const [isUnknown, setIsUnknown] = useState(() => isLockOn && isLongAgo(signedInAt));
  const [appState, setAppState] = useState<AppStateStatus>('active');
  const leftAt = useRef<number>(undefined);

  useEffect(() => {
    if (!isLockOn) return;
    const listener = AppState.addEventListener('change', (state) => {
      // "Inactive" is no absence: iOS says it during its own Face ID prompt.
      if (state === 'background') leftAt.current ??= Date.now();
      if (state === 'active') {
        if (leftAt.current !== undefined && isLongAgo(leftAt.current)) setIsUnknown(true);
        leftAt.current = undefined;
      }
      setAppState(state);
    });
    return () => {
      listener.remove();
      leftAt.current = undefined;
      setAppState('active');
      setIsUnknown(false);
    };
  }, [isLockOn]);

  function recognize(): void {
    // Android's passcode page sends the app to the background for as long as it is open.
    leftAt.current &&= Date.now();
    setIsUnknown(false);
  }

  return { isUnknown, appState, recognize };
}
