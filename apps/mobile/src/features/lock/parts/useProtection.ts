import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { biometrics, type Protection } from '../biometrics';

/** Undefined until the device has answered. Asked again on each return, as it can change meanwhile. */
export function useProtection(): Protection | undefined {
  const [protection, setProtection] = useState<Protection | undefined>(
    biometrics.mayLock ? undefined : 'none',
  );
  useEffect(() => {
    // A device that cannot say stays locked.
    const ask = (): void => void biometrics.protection().then(setProtection, () => setProtection('passcode'));
    ask();
    const listener = AppState.addEventListener('change', (state) => state === 'active' && ask());
    return () => listener.remove();
  }, []);
  return protection;
}
