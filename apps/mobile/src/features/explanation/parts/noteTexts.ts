import { defineTexts } from '../../../i18n/texts';

export const noteTexts = defineTexts('notes', {
  title: ['What to know about this month', 'À savoir sur ce mois'],
  periodTitle: ['What to know', 'À savoir'],
  onlyCards: [
    'A card shows what you spend, not what you earn. There is no true rate without the account where your pay arrives.',
    'Une carte montre vos dépenses, pas vos revenus. Pas de vrai taux sans le compte où arrive votre paie.',
  ],
  and: ['{{first}} and {{last}}', '{{first}} et {{last}}'],
  wholeMonth: ['for this month', 'pour ce mois'],
  onDay: ['for {{day}}', 'pour le {{day}}'],
  fromTo: ['from {{from}} to {{to}}', 'du {{from}} au {{to}}'],
  missing_one: [
    '<b>{{accounts}}</b> has no data {{days}}, so the rate may be off.',
    '<b>{{accounts}}</b>\u00a0: aucune donnée {{days}}. Le taux peut donc être inexact.',
  ],
  missing_other: [
    '<b>{{accounts}}</b> have no data {{days}}, so the rate may be off.',
    '<b>{{accounts}}</b>\u00a0: aucune donnée {{days}}. Le taux peut donc être inexact.',
  ],
  running: [
    'The month is not over, so the rate will still move.',
    'Le mois n’est pas fini, le taux bougera encore.',
  ],
  lastRunning: [
    'The last of these months is not over, so the rate will still move.',
    'Le dernier de ces mois n’est pas fini, le taux bougera encore.',
  ],
  runningBesideRate: [
    'The month is not over. Last month stood at <b>{{figure}}</b> on {{day}}.',
    'Le mois n’est pas fini. Au {{day}}, le taux du mois dernier était de <b>{{figure}}</b>.',
  ],
  runningBesideKept: [
    'The month is not over. Last month, you had kept <b>{{figure}}</b> by {{day}}.',
    'Le mois n’est pas fini. Le mois dernier, vous aviez gardé <b>{{figure}}</b> au {{day}}.',
  ],
  runningBesideOver: [
    'The month is not over. Last month, by {{day}}, <b>{{figure}}</b> more had gone out than come in.',
    'Le mois n’est pas fini. Le mois dernier, au {{day}}, les sorties dépassaient les entrées de <b>{{figure}}</b>.',
  ],
  expected_one: [
    'About <b>{{amount}}</b> from {{payee}} is still expected, around {{day}}.',
    'Un dépôt d’environ <b>{{amount}}</b> ({{payee}}) est encore attendu, vers le {{day}}.',
  ],
  expected_other: [
    '{{count}} deposits of about <b>{{amount}}</b> from {{payee}} are still expected, the first around {{day}}.',
    '{{count}} dépôts d’environ <b>{{amount}}</b> ({{payee}}) sont encore attendus, le premier vers le {{day}}.',
  ],
  billExpected_one: [
    'About <b>{{amount}}</b> to {{payee}} is still to go out, around {{day}}.',
    'Un paiement d’environ <b>{{amount}}</b> ({{payee}}) reste à faire, vers le {{day}}.',
  ],
  billExpected_other: [
    '{{count}} payments of about <b>{{amount}}</b> to {{payee}} are still to go out, the first around {{day}}.',
    '{{count}} paiements d’environ <b>{{amount}}</b> ({{payee}}) restent à faire, le premier vers le {{day}}.',
  ],
  more_paydays: [
    'An extra payday lifts this month: {{count}} from {{payee}}, instead of the usual {{usual}}.',
    'Une paie de plus gonfle ce mois\u00a0: {{count}} dépôts ({{payee}}) au lieu de {{usual}}.',
  ],
  fewer_paydays: [
    'This month is short of a payday: {{count}} from {{payee}}, instead of the usual {{usual}}.',
    'Il manque une paie ce mois-ci ({{payee}})\u00a0: {{count}} au lieu de {{usual}}.',
  ],
  no_paydays: [
    'The usual deposit from {{payee}} did not come this month.',
    'Le dépôt habituel ({{payee}}) n’est pas arrivé ce mois-ci.',
  ],
  more_deposits: [
    'The <b>{{amount}}</b> from {{payee}} came once more than usual, which lifts this month.',
    'Le dépôt de <b>{{amount}}</b> ({{payee}}) est arrivé une fois de plus que d’habitude, ce qui gonfle ce mois.',
  ],
  fewer_deposits: [
    'The <b>{{amount}}</b> from {{payee}} came less often than usual, which lowers this month.',
    'Le dépôt de <b>{{amount}}</b> ({{payee}}) est arrivé moins souvent que d’habitude, ce qui pèse sur ce mois.',
  ],
  no_deposits: [
    'The usual <b>{{amount}}</b> from {{payee}} is not in this month, which lowers it.',
    'Le dépôt habituel de <b>{{amount}}</b> ({{payee}}) n’est pas dans ce mois, ce qui pèse sur le taux.',
  ],
  more_bills: [
    'The <b>{{amount}}</b> to {{payee}} went out once more than usual, which lowers this month.',
    'Le paiement de <b>{{amount}}</b> ({{payee}}) est passé une fois de plus que d’habitude, ce qui pèse sur ce mois.',
  ],
  fewer_bills: [
    'The <b>{{amount}}</b> to {{payee}} went out less often than usual, which lifts this month.',
    'Le paiement de <b>{{amount}}</b> ({{payee}}) est passé moins souvent que d’habitude, ce qui gonfle ce mois.',
  ],
  no_bills: [
    'The usual <b>{{amount}}</b> to {{payee}} is not in this month, which lifts it.',
    'Le paiement habituel de <b>{{amount}}</b> ({{payee}}) n’est pas dans ce mois, ce qui gonfle le taux.',
  ],
  move: ['Count the one of {{day}} in {{month}}', 'Compter celui du {{day}} en {{month}}'],
  moved: ['The one of {{day}} now counts in {{month}}.', 'Celui du {{day}} compte maintenant en {{month}}.'],
  unusual: [
    'An unusual payment: <b>{{amount}}</b> on {{day}} ({{payee}}).',
    'Un paiement inhabituel\u00a0: <b>{{amount}}</b> le {{day}} ({{payee}}).',
  ],
  yearBefore: [
    'It also came a year before, at {{amount}}.',
    'Il y en avait aussi un l’année d’avant, de {{amount}}.',
  ],
  withoutRate: [
    'Without it, your rate would be <b>{{figure}}</b>.',
    'Sans lui, votre taux serait de <b>{{figure}}</b>.',
  ],
  withoutKept: [
    'Without it, you would have kept <b>{{figure}}</b>.',
    'Sans lui, vous auriez gardé <b>{{figure}}</b>.',
  ],
  withoutOver: [
    'Without it, you would still have spent <b>{{figure}}</b> more than came in.',
    'Sans lui, vos dépenses dépasseraient encore vos revenus de <b>{{figure}}</b>.',
  ],
  unlinked_card: [
    '<b>{{amount}}</b> paid to cards that are not linked counts as spending, in place of their purchases. Add the cards for an exact rate.',
    'Les <b>{{amount}}</b> versés à des cartes non liées comptent comme dépenses, à la place de leurs achats. Ajoutez ces cartes pour un taux exact.',
  ],
  card_not_covered: [
    '<b>{{amount}}</b> in card payments counts as spending, because the card’s data does not cover those dates.',
    'Des paiements de carte de <b>{{amount}}</b> comptent comme dépenses, car les données de la carte ne couvrent pas ces dates.',
  ],
  converted_income: [
    '<b>{{amount}}</b> of income was converted from {{currency}}{{at}}.',
    'Des revenus de <b>{{amount}}</b> ont été convertis ({{currency}}){{at}}.',
  ],
  converted_spending: [
    '<b>{{amount}}</b> of spending was converted from {{currency}}{{at}}.',
    'Des dépenses de <b>{{amount}}</b> ont été converties ({{currency}}){{at}}.',
  ],
  convertedAt_one: [
    ' at {{rate}} CAD per USD, the rate of {{day}}{{age}}',
    ' à {{rate}} CAD par USD, le taux du {{day}}{{age}}',
  ],
  convertedAt_other: [
    ', the latest of {{count}} amounts at {{rate}} CAD per USD, the rate of {{day}}{{age}}',
    ', le dernier des {{count}} montants à {{rate}} CAD par USD, le taux du {{day}}{{age}}',
  ],
  age_one: [' ({{count}} day earlier)', ' ({{count}} jour plus tôt)'],
  age_other: [' ({{count}} days earlier)', ' ({{count}} jours plus tôt)'],
});
