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

export const listTexts = defineTexts('transactionList', {
  title: ['Transactions', 'Transactions'],
  search: ['Search', 'Rechercher'],
  clearSearch: ['Clear the search', 'Effacer la recherche'],
  account: ['Account', 'Compte'],
  category: ['Category', 'Catégorie'],
  filterIs: ['{{filter}}: {{value}}', '{{filter}}\u00a0: {{value}}'],
  allMonths: ['All months', 'Tous les mois'],
  allAccounts: ['All accounts', 'Tous les comptes'],
  allCategories: ['All categories', 'Toutes les catégories'],
  allContexts: ['All contexts', 'Tous les contextes'],
  more: ['More', 'Plus'],
  select: ['Select several', 'Sélectionner'],
  selectDetail: ['Or press and hold a transaction', 'Ou appuyez longuement sur une transaction'],
  subscriptions: ['Subscriptions', 'Abonnements'],
  subscriptionsDetail: ['Charges that come back', 'Les prélèvements qui reviennent'],
  noneTitle: ['No transactions yet', 'Aucune transaction'],
  noneMessage: ['Link an account and they will appear here.', 'Liez un compte et elles s’afficheront ici.'],
  link: ['Link an account', 'Lier un compte'],
  noMatchTitle: ['Nothing matches', 'Aucun résultat'],
  noMatchMessage: [
    'Try a payee, a category, an amount or a word from your notes.',
    'Essayez un nom, une catégorie, un montant ou un mot de vos notes.',
  ],
  showAll: ['Show all transactions', 'Afficher toutes les transactions'],
  olderComing: ['Older months are still loading…', 'Chargement des mois plus anciens…'],
});

export const selectionTexts = defineTexts('transactionSelection', {
  selected_one: ['{{count}} selected', '{{count}} sélectionnée'],
  selected_other: ['{{count}} selected', '{{count}} sélectionnées'],
  selectAll: ['Select all', 'Toutes'],
  stop: ['Stop selecting', 'Quitter la sélection'],
  tooMany: [
    'Up to {{limit}} transactions can be selected at once. Narrow the search.',
    'Vous pouvez sélectionner jusqu’à {{limit}} transactions à la fois. Précisez la recherche.',
  ],
  exclude: ['Exclude', 'Exclure'],
  include: ['Include', 'Inclure'],
  goal: ['Goal', 'Objectif'],
  toGoal: ['Allocate to a goal', 'Affecter à un objectif'],
  toGoalHint: [
    'The goal gets what no goal has yet. Money taken out of savings lowers it.',
    'L’objectif reçoit ce qu’aucun autre n’a déjà. Un retrait de l’épargne le réduit.',
  ],
  unchanged: ['Nothing needed changing.', 'Il n’y avait rien à modifier.'],
  keepsPart_one: [
    '{{count}} transaction keeps its allocation to another context.',
    '{{count}} transaction garde son affectation à un autre contexte.',
  ],
  keepsPart_other: [
    '{{count}} transactions keep their allocations to another context.',
    '{{count}} transactions gardent leur affectation à un autre contexte.',
  ],
  noGoals: ['You have no goals yet.', 'Vous n’avez pas encore d’objectif.'],
  newGoal: ['Create a goal', 'Créer un objectif'],
  replaceTitle_one: ['Replace {{count}} split?', 'Remplacer {{count}} fractionnement?'],
  replaceTitle_other: ['Replace {{count}} splits?', 'Remplacer {{count}} fractionnements?'],
  replaceMessage: [
    'The lines will be erased, and each whole amount will be {{name}}.',
    'Les lignes seront effacées et chaque montant ira en entier dans {{name}}.',
  ],
  replace: ['Replace', 'Remplacer'],
  moved_one: ['{{count}} transaction moved to {{name}}.', '{{count}} transaction classée dans {{name}}.'],
  moved_other: [
    '{{count}} transactions moved to {{name}}.',
    '{{count}} transactions classées dans {{name}}.',
  ],
  allocated_one: [
    '{{count}} transaction allocated to {{name}}.',
    '{{count}} transaction affectée à {{name}}.',
  ],
  allocated_other: [
    '{{count}} transactions allocated to {{name}}.',
    '{{count}} transactions affectées à {{name}}.',
  ],
  excluded_one: [
    '{{count}} transaction excluded from your rate.',
    '{{count}} transaction exclue de votre taux.',
  ],
  excluded_other: [
    '{{count}} transactions excluded from your rate.',
    '{{count}} transactions exclues de votre taux.',
  ],
  included_one: ['{{count}} transaction is no longer excluded.', '{{count}} transaction n’est plus exclue.'],
  included_other: [
    '{{count}} transactions are no longer excluded.',
    '{{count}} transactions ne sont plus exclues.',
  ],
});

export const detailTexts = defineTexts('transactionDetail', {
  title: ['Transaction', 'Transaction'],
  converted: ['{{amount}} at the rate of {{day}}', '{{amount}} au taux du {{day}}'],
  convertedByBank: ['{{amount}} at your bank’s rate', '{{amount}} au taux de votre banque'],
  date: ['Date', 'Date'],
  bankText: ['Bank’s text', 'Libellé'],
  exclude: ['Exclude from savings rate', 'Exclure du taux d’épargne'],
  countsIn: ['Counts in', 'Mois compté'],
  countsInHint: [
    'For pay that came early, or rent that slipped to the 1st.',
    'Pour une paie arrivée d’avance ou un loyer passé au 1er du mois.',
  ],
  ownMonth: ['The month of its date', 'Le mois de sa date'],
  transferDetail: ['Your own money moving: not counted', 'Votre propre argent qui circule\u00a0: non compté'],
  incomeDetail: ['Counts as income', 'Compte comme revenu'],
  lowersPayDetail: ['Lowers income', 'Réduit les revenus'],
  lowersIncomeDetail: [
    'Lowers income: a tax or a work cost',
    'Réduit les revenus\u00a0: impôt ou frais de travail',
  ],
  notes: ['Notes', 'Notes'],
  changed: ['Filed under <b>{{category}}</b>.', 'Classée dans <b>{{category}}</b>.'],
  taught: [
    'New ones from {{payee}} will be too.',
    'Les prochaines transactions de {{payee}} le seront aussi.',
  ],
  keepContext: ['{{context}} for new ones from {{payee}}', '{{context}} pour les prochaines de {{payee}}'],
  changeOthers_one: ['Change the other one', 'Modifier aussi l’autre'],
  changeOthers_other: ['Change the {{count}} others', 'Modifier les {{count}} autres'],
  othersChanged_one: ['The other one was changed too.', 'L’autre a aussi été modifiée.'],
  othersChanged_other: [
    'The {{count}} others were changed too.',
    'Les {{count}} autres ont aussi été modifiées.',
  ],
});

export const partTexts = defineTexts('transactionParts', {
  split: ['Split', 'Fractionnement'],
  splitDetail: ['Across several categories', 'Entre plusieurs catégories'],
  splitHint: [
    'Put a minus before money that goes the other way, such as a return on the same receipt.',
    'Mettez un signe moins devant un montant en sens inverse, comme un retour sur la même facture.',
  ],
  removeSplit: ['Remove the split', 'Retirer le fractionnement'],
  removeSplitTitle: ['Remove the split?', 'Retirer le fractionnement?'],
  removeSplitMessage: [
    'The lines will be erased, and the whole amount will be {{category}} again.',
    'Les lignes seront effacées et tout le montant retournera dans {{category}}.',
  ],
  remove: ['Remove', 'Retirer'],
  allocations: ['Allocations', 'Affectations'],
  allocationsDetail: ['To goals and contexts', 'À des objectifs et des contextes'],
  goalGains: [
    'A goal’s part is added to what it has saved.',
    'La part d’un objectif s’ajoute à son épargne.',
  ],
  goalLoses: [
    'This money left your savings, so a goal’s part is taken off what it has saved.',
    'Cet argent est sorti de votre épargne\u00a0: la part d’un objectif en est donc déduite.',
  ],
  contextPart: [
    'A context’s part counts in that context; the rest stays {{context}}.',
    'La part d’un contexte compte dans ce contexte; le reste demeure dans {{context}}.',
  ],
  target: ['Goal or context', 'Objectif ou contexte'],
  targetOf: ['{{label}}, line {{line}}: {{name}}', '{{label}}, ligne {{line}}\u00a0: {{name}}'],
  amountOf: ['Amount, line {{line}}', 'Montant, ligne {{line}}'],
  removeLine: ['Remove line {{line}}', 'Retirer la ligne {{line}}'],
  addLine: ['Add a line', 'Ajouter une ligne'],
  left: ['{{amount}} left', 'Il reste {{amount}}'],
  over: ['{{amount}} too much', '{{amount}} en trop'],
});
