import { defineTexts } from '../i18n/texts';

export const syncTexts = defineTexts('sync', {
  lastUpdated: ['Offline · Last updated {{when}}', 'Hors ligne · Mis à jour\u00a0: {{when}}'],
  waiting_one: ['{{count}} edit waiting', '{{count}}\u00a0modification en attente'],
  waiting_other: ['{{count}} edits waiting', '{{count}}\u00a0modifications en attente'],
  refused: ['A change was not saved. {{reason}}', 'Une modification n’a pas été enregistrée. {{reason}}'],
  unsaved: [
    'This device could not store your change. Keep the app open until it has synced.',
    'Cet appareil n’a pas pu stocker votre modification. Gardez l’application ouverte jusqu’à sa synchronisation.',
  ],
  unreachableTitle: ['We can’t reach the server', 'Le serveur est injoignable'],
  unreachable: [
    'Your numbers will appear as soon as the connection is back.',
    'Vos chiffres s’afficheront dès le retour de la connexion.',
  ],
  signOut: ['Sign out', 'Se déconnecter'],
});
