import { defineTexts } from '../i18n/texts';

export const navigationTexts = defineTexts('navigation', {
  Home: ['Home', 'Accueil'],
  Transactions: ['Transactions', 'Transactions'],
  Goals: ['Goals', 'Objectifs'],
  Budget: ['Budget', 'Budget'],
  Accounts: ['Accounts', 'Comptes'],
  needsReconnecting: ['Accounts: a bank needs reconnecting', 'Comptes\u00a0: une banque est à reconnecter'],
  goHome: ['Go to Home', 'Aller à l’accueil'],
});
