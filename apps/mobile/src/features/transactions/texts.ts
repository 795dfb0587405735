import { defineTexts } from '../../i18n/texts';

/** What a row of a list says after its category. */
export const rowTexts = defineTexts('transactionRow', {
  pending: ['Pending', 'En attente'],
  excluded: ['Excluded', 'Exclue'],
  notCounted: ['Not counted', 'Non comptée'],
  refund: ['Refund', 'Remboursement'],
  split: ['Split', 'Fractionnée'],
  partOf: ['Part of {{amount}}', 'Partie de {{amount}}'],
  countsIn: ['Counts in {{month}}', 'Compte en {{month}}'],
});
