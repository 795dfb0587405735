import { defineTexts } from '../../i18n/texts';

export const recurringTexts = defineTexts('recurring', {
  title: ['Subscriptions', 'Abonnements'],
  detected: ['To review', 'À vérifier'],
  confirmed: ['Confirmed', 'Confirmés'],
  ended: ['No recent charge', 'Aucun prélèvement récent'],
  ignored: ['Ignored', 'Ignorés'],
  weekly: ['Weekly', 'Chaque semaine'],
  monthly: ['Monthly', 'Chaque mois'],
  yearly: ['Yearly', 'Chaque année'],
  next: ['Next on {{date}}', 'Prochain le {{date}}'],
  late: ['Was expected {{date}}', 'Était attendu le {{date}}'],
  confirm: ['Confirm', 'Confirmer'],
  ignore: ['Ignore', 'Ignorer'],
  restore: ['Restore', 'Restaurer'],
  actionOn: ['{{action}} {{payee}}, {{amount}}', '{{action}} {{payee}}, {{amount}}'],
  emptyTitle: ['No subscriptions found', 'Aucun abonnement repéré'],
  emptyMessage: [
    'A charge shows here once it has come three times, for about the same amount, each week, month or year.',
    'Un prélèvement paraît ici lorsqu’il est revenu trois fois, à peu près au même montant, chaque semaine, mois ou année.',
  ],
  proTitle: ['Find your subscriptions with Pro', 'Repérez vos abonnements avec Pro'],
  seePlans: ['See plans', 'Voir les forfaits'],
});
