import { submit } from '../../sync/actions';
import { useProfile } from '../../sync/hooks';
import { biometrics } from './biometrics';
import { useProtection } from './parts/useProtection';

export interface BiometricLock {
  /** False where the option must be hidden, and undefined until the device has answered. */
  available: boolean | undefined;
  enabled: boolean;
  /** Asks for the fingerprint or face first, and resolves to whether the setting changed. */
  setEnabled(enabled: boolean): Promise<boolean>;
}

export function useBiometricLock(): BiometricLock {
  const enabled = useProfile().biometricEnabled;
  const protection = useProtection();
  return {
    // A lock that now rests on the passcode alone can still be turned off.
    available: protection && (protection === 'biometrics' || (enabled && protection === 'passcode')),
    enabled,
    setEnabled: async (biometricEnabled) =>
      (await biometrics.prompt({ allowPasscode: !biometricEnabled })) === 'passed' &&
      submit('editProfile', { biometricEnabled }),
  };
}
