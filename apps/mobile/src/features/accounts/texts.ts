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

  undoImport: ['Undo the last import', 'Annuler la dernière importation'],
  undoTitle: ['Undo the last import?', 'Annuler la dernière importation?'],
  undoMessage: [
    'The transactions that it added to {{name}} will be deleted. If it created the account, that goes too.',
    'Les transactions qu’elle a ajoutées à {{name}} seront supprimées. Si elle a créé le compte, il le sera aussi.',
  ],
  undoConfirm: ['Undo import', 'Annuler l’importation'],
  undoCancel: ['Keep it', 'La garder'],
  undone_one: ['Removed {{count}} transaction.', '{{count}} transaction supprimée.'],
  undone_other: ['Removed {{count}} transactions.', '{{count}} transactions supprimées.'],
});
