import * as LocalAuthentication from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';
import { commonTexts } from '../../i18n/common';
import { translator } from '../../i18n/texts';
import type { Biometrics, PromptResult } from './biometrics';
import { lockTexts } from './texts';

const RESULTS: Partial<Record<LocalAuthentication.LocalAuthenticationError, PromptResult>> = {
  authentication_failed: 'failed',
  // Android reports no mismatch: its prompt stays until the person gives up.
  user_cancel: 'failed',
  timeout: 'failed',
  unable_to_process: 'failed',
  app_cancel: 'interrupted',
  system_cancel: 'interrupted',
};

const FULL_BLUR = 1;

export const biometrics: Biometrics = {
  mayLock: true,

  async protection() {
    const level = await LocalAuthentication.getEnrolledLevelAsync();
    if (level > LocalAuthentication.SecurityLevel.SECRET) return 'biometrics';
    return level === LocalAuthentication.SecurityLevel.SECRET ? 'passcode' : 'none';
  },

  async prompt({ allowPasscode }) {
    const t = translator(lockTexts);
    const result = await LocalAuthentication.authenticateAsync({
      promptMessage: t('prompt'),
      cancelLabel: translator(commonTexts)('cancel'),
      fallbackLabel: t('usePasscode'),
      disableDeviceFallback: !allowPasscode,
    }).catch(() => undefined);
    if (result?.success) return 'passed';
    return (result && RESULTS[result.error]) ?? 'unusable';
  },

  hideFromSwitcher() {
    if (Platform.OS === 'ios') {
      void ScreenCapture.enableAppSwitcherProtectionAsync(FULL_BLUR);
      return () => void ScreenCapture.disableAppSwitcherProtectionAsync();
    }
    // Android has one flag for the switcher and for screenshots.
    void ScreenCapture.preventScreenCaptureAsync();
    return () => void ScreenCapture.allowScreenCaptureAsync();
  },
};
