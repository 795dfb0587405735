import { defineTexts } from '../../i18n/texts';

export const explanationTexts = defineTexts('explanation', {
  soFar: ['{{month}} so far', '{{month}} à\u00a0ce\u00a0jour'],
  points_one: ['{{points}}\u00a0point', '{{points}}\u00a0point'],
  points_other: ['{{points}}\u00a0points', '{{points}}\u00a0points'],
  noIncome: ['No income recorded this month', 'Aucun revenu enregistré ce mois-ci'],
  noDataTitle: ['No transactions for {{month}}', 'Aucune transaction en {{month}}'],
  noData: [
    'Add a statement that covers this month, or choose another month.',
    'Ajoutez un relevé qui couvre ce mois, ou choisissez un autre mois.',
  ],
  addStatements: ['Add statements', 'Ajouter des relevés'],
  contextOnly: ['Context: {{context}} only', 'Contexte\u00a0: {{context}} seulement'],

  keptShare: ['You kept {{rate}} of your income', 'Vous avez gardé {{rate}} de vos revenus'],
  overspentShare: [
    'You spent {{rate}} more than your income',
    'Vous avez dépensé {{rate}} de plus que vos revenus',
  ],
  income: ['Income', 'Revenus'],
  spending: ['Spending', 'Dépenses'],
  kept: ['Kept', 'Gardé'],
  overMonths: ['Over {{count}} months: {{rate}}', 'Sur {{count}} mois\u00a0: {{rate}}'],
  takeHome: [
    'This is take-home money. Payroll deductions, such as a 401(k) or group RRSP, are not seen.',
    'Calculé sur le revenu net. Les retenues sur la paie, comme un REER collectif, ne sont pas comptées.',
  ],

  rose: ['Why it rose {{points}}', 'Pourquoi cette hausse de {{points}}'],
  fell: ['Why it fell {{points}}', 'Pourquoi cette baisse de {{points}}'],
  steady: ['Why it held steady', 'Pourquoi le taux n’a pas bougé'],
  tooEarly: ['Too early to compare with {{before}}', 'Trop tôt pour comparer avec {{before}}'],
  tooEarlyWhy: [
    'Only part of this month’s income and spending is in. The comparison settles as the month goes on.',
    'Seule une partie des revenus et des dépenses du mois est connue. La comparaison se précisera au fil des jours.',
  ],
  compareAnyway: ['Compare anyway', 'Comparer quand même'],
  comparedWith: ['In points, compared with {{before}}.', 'En points, par rapport à {{before}}.'],
  unevenMonths: [
    'In points. {{before}} is a whole month, and {{month}} is not over yet.',
    'En points. {{before}} est un mois complet, alors que le mois en cours ne l’est pas encore.',
  ],
  partialBefore: [
    'In points, compared with {{before}}, for which some data is missing.',
    'En points, par rapport à {{before}}, dont certaines données manquent.',
  ],
  more: ['{{name}}, {{amount}} more', '{{name}}, {{amount}} de plus'],
  less: ['{{name}}, {{amount}} less', '{{name}}, {{amount}} de moins'],
  extraPaydayBefore: ['{{before}} had an extra payday', '{{before}} comptait une paie de plus'],
  untilNow: ['{{cause}} so far', '{{cause}} à\u00a0ce\u00a0jour'],
  rest: ['Everything else', 'Tout le reste'],

  whereItWent: ['Where it went', 'Où est allé l’argent'],
  moreCategories: ['{{count}} more', '{{count}} autres'],
  refunded_one: ['after a refund of {{amount}}', 'après un remboursement de {{amount}}'],
  refunded_other: ['after {{amount}} in refunds', 'après {{amount}} de remboursements'],
  reversed: ['after {{amount}} was taken back', 'après une reprise de {{amount}}'],

  notCounted: ['Not counted', 'Non compté'],
  transfer_out: ['Between your own accounts', 'Entre vos comptes'],
  transfer_in: ['Moved in, or borrowed', 'Virements reçus ou emprunts'],
  pending: ['Still pending', 'Encore en attente'],
  excluded: ['Excluded by you', 'Exclu par vous'],
  account_left_out: ['In accounts left out of the rate', 'Dans des comptes hors du taux'],
  no_exchange_rate: ['No exchange rate', 'Aucun taux de change'],
  cardPaymentNote: [
    'Includes card payments: the purchases are counted instead',
    'Dont les paiements de carte\u00a0: ce sont les achats qui comptent',
  ],
  movedOutNote: ['Moving money is not spending it', 'Déplacer de l’argent n’est pas le dépenser'],
  movedInNote: [
    'Your own money, or a loan, is not income',
    'Votre propre argent ou un prêt n’est pas un revenu',
  ],
  moneyIn: ['Money in', 'Entrées d’argent'],

  unlinked_card: ['Payments to unlinked cards', 'Paiements de cartes non liées'],
  card_not_covered: ['Payments to cards without data', 'Paiements de cartes sans données'],
  converted: ['Converted amounts', 'Montants convertis'],
  check: ['To check', 'À vérifier'],
  difference: ['Difference', 'Écart'],
  transactions_one: ['{{count}} transaction', '{{count}} transaction'],
  transactions_other: ['{{count}} transactions', '{{count}} transactions'],
  anyFigure: ['Transactions', 'Transactions'],
  nothingHere: ['No transactions here', 'Aucune transaction ici'],
  nothingHereHint: [
    'Go back to see the month’s other figures.',
    'Revenez en arrière pour voir les autres chiffres du mois.',
  ],
});
