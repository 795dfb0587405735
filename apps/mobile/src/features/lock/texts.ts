import { defineTexts } from '../../i18n/texts';

export const lockTexts = defineTexts('lock', {
  title: ['Savings Rate is locked', 'L’application est verrouillée'],
  byBiometrics: [
    'Unlock it with your fingerprint or face.',
    'Déverrouillez-la avec votre empreinte ou votre visage.',
  ],
  byPasscode: ['Unlock it with your device’s passcode.', 'Déverrouillez-la avec le code de votre appareil.'],
  prompt: ['Unlock Savings Rate', 'Déverrouiller Taux d’épargne'],
  unlock: ['Unlock', 'Déverrouiller'],
  usePasscode: ['Use passcode', 'Utiliser le code'],
  usePassword: ['Sign in with your password', 'Se connecter avec le mot de passe'],
});
