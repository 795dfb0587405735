import { defineTexts } from '../../i18n/texts';

export const budgetTexts = defineTexts('budget', {
  budget: ['Budget', 'Budget'],
  spent: ['Spent', 'Dépensé'],
  ofPlanned: ['of {{planned}} planned', 'sur {{planned}} prévus'],
  inPlanned: [
    '{{spent}} of {{planned}} in planned categories',
    '{{spent}} sur {{planned}} dans les catégories prévues',
  ],
  nothingSpent: ['No spending this month.', 'Aucune dépense ce mois-ci.'],
  chart: ['Spending by category: {{slices}}', 'Dépenses par catégorie\u00a0: {{slices}}'],
  rest: ['Everything else', 'Tout le reste'],
  refundedNote: [
    'Not in the chart, as refunds exceed spending: {{categories}}.',
    'Hors du graphique, car les remboursements dépassent les dépenses\u00a0: {{categories}}.',
  ],
  plan: ['Planned and spent', 'Prévu et dépensé'],
  howToPlan: [
    'Choose a category to plan what you will spend on it.',
    'Choisissez une catégorie pour prévoir ce que vous y dépenserez.',
  ],
  planned: ['{{amount}} planned', 'Prévu\u00a0: {{amount}}'],
  left: ['{{amount}} left', 'Reste {{amount}}'],
  over: ['{{amount}} over', '{{amount}} de trop'],
  plannedFor: ['Planned for {{month}}', 'Montant prévu pour {{month}}'],
  plannedHint: ['Leave it empty for no plan.', 'Laissez le champ vide pour ne rien prévoir.'],
  copy: ['Copy last month’s plan', 'Copier le budget du mois dernier'],
  copied: ['Plan copied.', 'Budget copié.'],
  replaceTitle: ['Replace planned amounts?', 'Remplacer les montants prévus?'],
  replaceMessage: [
    'Each category that was planned for {{month}} gets that amount again.',
    'Chaque catégorie prévue pour {{month}} reprend le même montant.',
  ],
  replace: ['Replace', 'Remplacer'],
});
