import { defineTexts } from '../i18n/texts';

export const syncTexts = defineTexts('sync', {
  offline: ['Offline', 'Hors ligne'],
  server: ['Server problem', 'Problème de serveur'],
  lastUpdated: ['Last updated {{when}}', 'Mis à jour\u00a0: {{when}}'],
  waiting_one: ['{{count}} edit waiting', '{{count}}\u00a0modification en attente'],
  waiting_other: ['{{count}} edits waiting', '{{count}}\u00a0modifications en attente'],
  dropped: [
    'Your change to {{subject}} was not saved',
    'Votre modification {{subject}} n’a pas été enregistrée',
  ],
  toTransaction: ['“{{payee}}” of {{day}}', 'de «\u00a0{{payee}}\u00a0» du {{day}}'],
  toNamed: ['“{{name}}”', 'de «\u00a0{{name}}\u00a0»'],
  transactions: ['transactions', 'de transactions'],
  goals: ['a goal', 'd’un objectif'],
  budget: ['the budget', 'du budget'],
  settings: ['your settings', 'des réglages'],
  unsaved: [
    'This device could not store your change. Keep the app open until it has synced.',
    'Cet appareil n’a pas pu stocker votre modification. Gardez l’application ouverte jusqu’à sa synchronisation.',
  ],
  unreachableTitle: ['We can’t reach the server', 'Le serveur est injoignable'],
  signOut: ['Sign out', 'Se déconnecter'],
});
