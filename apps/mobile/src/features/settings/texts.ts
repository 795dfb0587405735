import { defineTexts } from '../../i18n/texts';

export const settingsTexts = defineTexts('settings', {
  language: ['Language', 'Langue'],
  homeCurrency: ['Home currency', 'Devise principale'],
  homeCurrencyNote: [
    'Other amounts are converted at each day’s reference rate.',
    'Les autres montants sont convertis au taux de référence du jour.',
  ],
  USD: ['US dollar', 'Dollar américain'],
  CAD: ['Canadian dollar', 'Dollar canadien'],
  theme: ['Theme', 'Thème'],
  system: ['System', 'Système'],
  light: ['Light', 'Clair'],
  dark: ['Dark', 'Sombre'],
  lock: ['Biometric lock', 'Verrouillage biométrique'],
  lockNote: ['On opening, and after 2 minutes away', 'À l’ouverture et après 2 minutes d’absence'],

  export: ['Export your data', 'Exporter vos données'],
  exportLacks_one: [
    'One edit has not reached the server yet, so an export leaves it out.',
    'Une modification n’a pas encore atteint le serveur\u00a0: l’exportation n’en tient pas compte.',
  ],
  exportLacks_other: [
    '{{count}} edits have not reached the server yet, so an export leaves them out.',
    '{{count}}\u00a0modifications n’ont pas encore atteint le serveur\u00a0: l’exportation n’en tient pas compte.',
  ],
  exportNote: [
    'Each is a CSV file that opens in a spreadsheet.',
    'Chaque fichier CSV s’ouvre dans un tableur.',
  ],
  transactions: ['Transactions', 'Transactions'],
  goals: ['Goals', 'Objectifs'],
  contributions: ['Contributions', 'Versements'],
  budget: ['Budget plans', 'Budgets'],

  changePassword: ['Change password', 'Changer le mot de passe'],
  currentPassword: ['Current password', 'Mot de passe actuel'],
  changeNote: ['Your other devices will be signed out.', 'Vos autres appareils seront déconnectés.'],
  passwordChanged: ['Your password is changed.', 'Votre mot de passe a été changé.'],

  signOut: ['Sign out', 'Se déconnecter'],
  signOutTitle: ['Sign out now?', 'Se déconnecter maintenant?'],
  unsent_one: [
    '{{count}} change has not reached the server yet. Signing out loses it.',
    '{{count}} modification n’a pas encore été envoyée. Elle sera perdue.',
  ],
  unsent_other: [
    '{{count}} changes have not reached the server yet. Signing out loses them.',
    '{{count}} modifications n’ont pas encore été envoyées. Elles seront perdues.',
  ],

  deleteAccount: ['Delete account', 'Supprimer le compte'],
  deleteTitle: ['This cannot be undone', 'Cette action est irréversible'],
  deleteNote: [
    'Your transactions, goals, budget and settings are deleted, your bank links are revoked and any subscription ends.',
    'Vos transactions, vos objectifs, votre budget et vos réglages seront supprimés, vos liens bancaires seront révoqués et tout abonnement prendra fin.',
  ],
  exportFirst: ['Export your data first', 'Exporter d’abord vos données'],
  yourPassword: ['Your password', 'Votre mot de passe'],
  deleteForGood: ['Delete my account', 'Supprimer mon compte'],
  deleted: ['Your account and its data are deleted.', 'Votre compte et ses données ont été supprimés.'],
});
