/** The best way in which this device can tell its owner. */
export type Protection = 'biometrics' | 'passcode' | 'none';

/** `unusable`: only the passcode can help. `interrupted`: the system took the prompt away. */
export type PromptResult = 'passed' | 'failed' | 'unusable' | 'interrupted';

export interface Biometrics {
  /** False where there is never a lock, so that nothing need wait to find out. */
  mayLock: boolean;
  protection(): Promise<Protection>;
  prompt(options: { allowPasscode: boolean }): Promise<PromptResult>;
  /** Keeps the screen out of the app switcher, until the returned function is called. */
  hideFromSwitcher(): () => void;
}

/** A browser has no lock: it keeps no session, so each visit asks for the password. */
export const biometrics: Biometrics = {
  mayLock: false,
  protection: () => Promise.resolve('none'),
  prompt: () => Promise.resolve('unusable'),
  hideFromSwitcher: () => () => undefined,
};
