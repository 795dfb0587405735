import { defineTexts } from '../../../i18n/texts';

export const noteTexts = defineTexts('notes', {
  title: ['What to know about this month', 'À savoir sur ce mois'],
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
  runningBeside: [
    'The month is not over. On {{day}}, your rate stood at <b>{{rate}}</b>.',
    'Le mois n’est pas fini. Le {{day}}, votre taux était de <b>{{rate}}</b>.',
  ],
  runningBesideNothing: [
    'The month is not over. Last month, no income had come in by {{day}}.',
    'Le mois n’est pas fini. Le mois dernier, aucun revenu n’était encore entré le {{day}}.',
  ],
  expected_one: [
    'About <b>{{amount}}</b> from {{payee}} is still expected, around {{day}}.',
    'Un dépôt d’environ <b>{{amount}}</b> ({{payee}}) est encore attendu, vers le {{day}}.',
  ],
  expected_other: [
    '{{count}} deposits of about <b>{{amount}}</b> from {{payee}} are still expected, the first around {{day}}.',
    '{{count}} dépôts d’environ <b>{{amount}}</b> ({{payee}}) sont encore attendus, le premier vers le {{day}}.',
  ],
  extraPayday: [
    'An extra payday lifts this month: {{count}} from {{payee}}, instead of the usual {{usual}}.',
    'Une paie de plus gonfle ce mois\u00a0: {{count}} dépôts ({{payee}}) au lieu de {{usual}}.',
  ],
  fewerPaydays: [
    'This month is short of a payday: {{count}} from {{payee}}, instead of the usual {{usual}}.',
    'Il manque une paie ce mois-ci ({{payee}})\u00a0: {{count}} au lieu de {{usual}}.',
  ],
  noPayday: [
    'The usual deposit from {{payee}} did not come this month.',
    'Le dépôt habituel ({{payee}}) n’est pas arrivé ce mois-ci.',
  ],
  unlinked_card: [
    '<b>{{amount}}</b> paid to cards that are not linked counts as spending, in place of their purchases. Add the cards for an exact rate.',
    'Les <b>{{amount}}</b> versés à des cartes non liées comptent comme dépenses, à la place de leurs achats. Ajoutez ces cartes pour un taux exact.',
  ],
  card_not_covered: [
    '<b>{{amount}}</b> in card payments counts as spending, because the card’s data does not cover those dates.',
    'Des paiements de carte de <b>{{amount}}</b> comptent comme dépenses, car les données de la carte ne couvrent pas ces dates.',
  ],
  converted_one: [
    'One amount in {{currency}} was converted at {{rate}} CAD per USD, the rate of {{day}}{{age}}.',
    'Un montant en {{currency}} a été converti à {{rate}} CAD par USD, le taux du {{day}}{{age}}.',
  ],
  converted_other: [
    '{{count}} amounts in {{currency}} were converted, the latest at {{rate}} CAD per USD, the rate of {{day}}{{age}}.',
    '{{count}} montants en {{currency}} ont été convertis, le dernier à {{rate}} CAD par USD, le taux du {{day}}{{age}}.',
  ],
  age_one: [' ({{count}} day earlier)', ' ({{count}} jour plus tôt)'],
  age_other: [' ({{count}} days earlier)', ' ({{count}} jours plus tôt)'],
});
