import { defineTexts } from '../../../i18n/texts';

/** Keys end in the money's direction and the place that it counts in. */
export const questionTexts = defineTexts('questions', {
  title_one: ['One thing to check', 'Une chose à vérifier'],
  title_other: ['{{count}} things to check', '{{count}} choses à vérifier'],
  allAnswered: ['Nothing left to check', 'Plus rien à vérifier'],
  rateNow: ['Your rate is <b>{{rate}}</b>.', 'Votre taux est de <b>{{rate}}</b>.'],
  question: ['{{payee}}: what was this?', '{{payee}}\u00a0: de quoi s’agit-il?'],
  undoAnswer: ['Undo your answer about {{payee}}', 'Annuler votre réponse pour {{payee}}'],

  assumed_in_income: ['We counted this as income.', 'Nous l’avons compté comme un revenu.'],
  assumed_in_spending: ['We counted this as money paid back.', 'Nous l’avons compté comme un remboursement.'],
  assumed_transfer: [
    'We took this for your own money moving, and did not count it.',
    'Nous y avons vu un virement de votre propre argent, sans le compter.',
  ],
  assumed_out_income: ['We took this off your income.', 'Nous l’avons retranché de vos revenus.'],
  assumed_out_spending: ['We counted this as spending.', 'Nous l’avons compté comme une dépense.'],

  if_in_income: ['If it was income', 'Si c’était un revenu'],
  if_in_spending: ['If you were paid back', 'Si c’était un remboursement'],
  if_in_not_counted: ['If it was your own money moving', 'Si c’était votre propre argent'],
  if_out_income: ['If it was a tax or a work cost', 'Si c’était un impôt ou des frais de travail'],
  if_out_spending: ['If it was spent', 'Si c’était une dépense'],
  if_out_not_counted: ['If the money is still yours', 'Si cet argent était encore à vous'],
  wouldBe: [
    '{{condition}}, your rate would be <b>{{rate}}</b>.',
    '{{condition}}, votre taux serait de <b>{{rate}}</b>.',
  ],
  wouldKeep: [
    '{{condition}}, you would have kept <b>{{amount}}</b>.',
    '{{condition}}, vous auriez gardé <b>{{amount}}</b>.',
  ],
  wouldOverspend: [
    '{{condition}}, <b>{{amount}}</b> more would have gone out than came in.',
    '{{condition}}, il serait sorti <b>{{amount}}</b> de plus qu’il n’en est entré.',
  ],

  rows_in: ['{{count}} deposits', '{{count}} dépôts'],
  rows_out: ['{{count}} payments', '{{count}} paiements'],
  covers: [
    'Your answer covers {{rows}}, {{amount}} in all.',
    'Votre réponse couvre {{rows}}, soit {{amount}}.',
  ],
  forWhat: ['For what?', 'Pour quoi?'],

  answer_in_income: ['Income', 'Revenu'],
  answer_in_spending: ['Paid back', 'Remboursé'],
  // Not "a transfer": the row asked about is often a Zelle or Interac transfer with someone else.
  answer_in_not_counted: ['From myself', 'De moi'],
  answer_out_income: ['Tax or work cost', 'Impôt ou frais de travail'],
  answer_out_spending: ['Spending', 'Dépense'],
  answer_out_not_counted: ['To myself', 'À moi-même'],
});
