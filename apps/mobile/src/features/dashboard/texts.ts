import { defineTexts } from '../../i18n/texts';

export const dashboardTexts = defineTexts('dashboard', {
  title: ['Savings rate', 'Taux d’épargne'],
  emptyTitle: ['Link an account to see your rate', 'Liez un compte pour voir votre taux'],
  empty: [
    'Access is read-only. This app can never move your money.',
    'L’accès est en lecture seule. Cette application ne peut jamais déplacer votre argent.',
  ],
  link: ['Link', 'Lier un compte'],

  noRate: ['No rate', 'Aucun taux'],
  kept: [
    'You kept <b>{{kept}}</b> of the <b>{{income}}</b> that came in.',
    'Vous avez gardé <b>{{kept}}</b> sur <b>{{income}}</b> reçus.',
  ],
  keptWithRefunds: [
    'You kept all of the <b>{{income}}</b> that came in, plus <b>{{refunds}}</b> from refunds.',
    'Vous avez gardé les <b>{{income}}</b> reçus, plus <b>{{refunds}}</b> de remboursements.',
  ],
  overspent: [
    'You spent <b>{{over}}</b> more than the <b>{{income}}</b> that came in.',
    'Vous avez dépensé <b>{{over}}</b> de plus que vos revenus de <b>{{income}}</b>.',
  ],
  change: ['{{points}} from {{month}}', '{{points}} depuis {{month}}'],
  upDollars: ['{{amount}} ahead of {{month}}', '{{amount}} de mieux qu’en {{month}}'],
  downDollars: ['{{amount}} behind {{month}}', '{{amount}} de moins qu’en {{month}}'],
  up: ['Up', 'En hausse de'],
  down: ['Down', 'En baisse de'],
  unchanged: ['The same as {{month}}', 'Comme en {{month}}'],
  spent: ['You spent <b>{{spent}}</b>.', 'Vous avez dépensé <b>{{spent}}</b>.'],
  spentAmount: ['{{spent}} spent', '{{spent}} dépensés'],
  how: ['How we got this number', 'D’où vient ce chiffre'],
  questions: ['{{count}} to check', '{{count}} à vérifier'],

  trend: ['Savings rate by month: {{months}}.', 'Taux d’épargne par mois\u00a0: {{months}}.'],
  whole: ['{{month}}, {{rate}}', '{{month}}, {{rate}}'],
  running: ['{{month}}, {{rate}} so far', '{{month}}, {{rate}} à ce jour'],
  partial: ['{{month}}, {{rate}} with days missing', '{{month}}, {{rate}} avec des jours manquants'],
  early: ['{{month}}, too early to tell', '{{month}}, trop tôt pour le dire'],
  gap: ['{{month}}, no rate', '{{month}}, aucun taux'],

  all: ['All', 'Tout'],
  contextIs: ['Context: {{context}}', 'Contexte\u00a0: {{context}}'],
  pastAdvice: ['Past advice', 'Conseils passés'],

  editLayout: ['Edit layout', 'Modifier la disposition'],
  rate: ['Savings rate', 'Taux d’épargne'],
  advice: ['Today’s advice', 'Conseil du jour'],
  goals: ['Goals', 'Objectifs'],
  alwaysShown: ['Always shown', 'Toujours affiché'],
  moveUp: ['Move {{name}} up', 'Monter {{name}}'],
  moveDown: ['Move {{name}} down', 'Descendre {{name}}'],
});
