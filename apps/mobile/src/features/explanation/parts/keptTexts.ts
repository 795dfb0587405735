import { defineTexts } from '../../../i18n/texts';

export const keptTexts = defineTexts('kept', {
  title: ['Where it is now', 'Où est cet argent'],
  titleOverspent: ['Where it came from', 'D’où est venu cet argent'],
  kept: ['You kept {{amount}}', 'Vous avez gardé {{amount}}'],
  overspent: [
    'You spent {{amount}} more than came in',
    'Vous avez dépensé {{amount}} de plus que vos revenus',
  ],
  addsUp: [
    'These parts add up to it. Check them against your bank.',
    'C’est le total des montants ci-dessous. Comparez-les à vos relevés.',
  ],
  nothing: ['No money moved.', 'Aucun mouvement d’argent.'],

  savings: ['Moved to savings', 'Mis de côté'],
  takenOut: ['Taken out', 'Retiré'],
  accounts: ['Change in your accounts', 'Variation de vos comptes'],
  account: ['Account', 'Compte'],
  owesLess: ['You owe less', 'Vous devez moins'],
  owesMore: ['You owe more', 'Vous devez plus'],
  between: ['On its way between them', 'En route entre vos comptes'],
  betweenNote: [
    'The other side is in another month or currency',
    'L’autre côté est dans un autre mois ou une autre devise',
  ],
  borrowing: ['Borrowed and repaid', 'Emprunts et remboursements'],
  borrowed: ['Borrowed', 'Emprunté'],
  repaid: ['Repaid', 'Remboursé'],
  choices: ['Your own adjustments', 'Vos propres ajustements'],
  excluded: ['Excluded from the rate', 'Exclu du taux'],
  counted_elsewhere: ['Counted in another month', 'Compté dans un autre mois'],
  counted_here: ['Counted here, from another month', 'Compté ici, venu d’un autre mois'],
  unseen: ['Moved somewhere we can’t see', 'Viré hors de notre vue'],
  maybeSpending: ['If this was spending, tell us', 'Si c’était une dépense, dites-le-nous'],
  maybeIncome: ['It came in. If it was income, tell us', 'Argent reçu. Si c’était un revenu, dites-le-nous'],
});
