import { defineTexts } from '../../i18n/texts';

export const accountTexts = defineTexts('accounts', {
  title: ['Accounts', 'Comptes'],
  emptyTitle: ['No accounts yet', 'Aucun compte pour l’instant'],
  empty: [
    'Add a statement from your bank, or try a sample bank. This app can never move your money.',
    'Ajoutez un relevé de votre banque ou essayez une banque fictive. L’application ne peut jamais déplacer votre argent.',
  ],
  link: ['Link an account', 'Lier un compte'],
  statements: ['Statement files', 'Relevés importés'],

  checking: ['Checking', 'Compte chèques'],
  savings: ['Savings', 'Compte d’épargne'],
  credit: ['Credit card', 'Carte de crédit'],
  other: ['Loan or investment', 'Prêt ou placement'],
  leftOut: ['Not counted', 'Non compté'],
  isClosed: ['Closed', 'Fermé'],
  lastSync: ['Last sync: {{when}}', 'Synchro\u00a0: {{when}}'],
  neverSynced: ['Not synced yet', 'Pas encore synchronisé'],
  dataUntil: ['Data up to {{day}}', 'Jusqu’au {{day}}'],

  needsReauth: [
    'This bank has stopped syncing. Your data is still here.',
    'Cette banque ne se synchronise plus. Vos données restent.',
  ],
  reconnect: ['Reconnect', 'Reconnecter'],
  simulate: ['Simulate', 'Simuler'],
  addFile: ['Add a file', 'Ajouter un fichier'],
  addFileTo: ['Add a file to {{name}}', 'Ajouter un fichier à {{name}}'],

  include: ['Include in savings rate', 'Inclure dans le taux d’épargne'],
  includeDetail: ['Its income and spending count.', 'Ses revenus et ses dépenses comptent.'],
  closed: ['This account is closed', 'Ce compte est fermé'],
  closedDetail: [
    'Its past still counts, and we stop expecting new data.',
    'Son historique compte toujours, sans attendre de nouvelles données.',
  ],

  unlink: ['Unlink', 'Dissocier'],
  unlinkNamed: ['Unlink {{name}}', 'Dissocier {{name}}'],
  unlinkAccount: ['Unlink this account', 'Dissocier ce compte'],
  unlinkTitle: ['Unlink {{name}}?', 'Dissocier {{name}}?'],
  unlinkBankMessage: [
    'Its accounts and their transactions will be deleted, with your edits to them. Your rate will be worked out again.',
    'Ses comptes et leurs transactions seront supprimés, ainsi que vos modifications. Votre taux sera recalculé.',
  ],
  unlinkAccountMessage: [
    'Its transactions will be deleted, with your edits to them. Your rate will be worked out again.',
    'Ses transactions seront supprimées, ainsi que vos modifications. Votre taux sera recalculé.',
  ],
  unlinked: ['Unlinked {{name}}.', 'Vous avez dissocié {{name}}.'],

  edit: ['Edit this account', 'Modifier ce compte'],
  name: ['Account name', 'Nom du compte'],
  nameMissing: ['Give this account a name.', 'Donnez un nom à ce compte.'],
  type: ['Type', 'Type'],
  currency: ['Currency', 'Devise'],
  isItACard: ['Is {{name}} a credit card?', '{{name}} est-il une carte de crédit?'],
  readsLikeACard: [
    'Its transactions read like a card’s. If it is one, paying it off is now counted on top of its purchases.',
    'Ses transactions ressemblent à celles d’une carte. Si c’en est une, ses paiements sont comptés en plus de ses achats.',
  ],

  files: ['Files', 'Fichiers'],
  earlierFiles: ['Added earlier', 'Ajout antérieur'],
  days: ['{{from}} to {{to}}', 'du {{from}} au {{to}}'],
  rows_one: ['{{count}} row', '{{count}} ligne'],
  rows_other: ['{{count}} rows', '{{count}} lignes'],
  missing: ['Missing: {{days}}.', 'Jours manquants\u00a0: {{days}}.'],
  balanceFell: [
    'The balance fell by {{amount}} on those days.',
    'Le solde a baissé de {{amount}} ces jours-là.',
  ],
  balanceRose: [
    'The balance rose by {{amount}} on those days.',
    'Le solde a augmenté de {{amount}} ces jours-là.',
  ],
  remove: ['Remove', 'Retirer'],
  removeNamed: ['Remove {{name}}', 'Retirer {{name}}'],
  removeTitle: ['Remove {{name}}?', 'Retirer {{name}}?'],
  removeMessage: [
    'Its transactions will be deleted, with your edits to them. Those that another file also holds will stay.',
    'Ses transactions seront supprimées, ainsi que vos modifications. Celles qui figurent aussi dans un autre fichier resteront.',
  ],
  removeOnlyMessage: [
    'It is this account’s only file, so the account will go too, with its transactions and your edits to them.',
    'C’est le seul fichier de ce compte. Le compte sera donc supprimé, avec ses transactions et vos modifications.',
  ],
  removed_one: ['Removed {{count}} transaction.', '{{count}} transaction supprimée.'],
  removed_other: ['Removed {{count}} transactions.', '{{count}} transactions supprimées.'],
});
