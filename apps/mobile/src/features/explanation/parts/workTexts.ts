import { defineTexts } from '../../../i18n/texts';

export const workTexts = defineTexts('savedAtWork', {
  takeHome: [
    'This is take-home money. What you save at work, as in a 401(k) or group RRSP, is not seen.',
    'Calculé sur le revenu net, sans ce que vous épargnez au travail, comme un REER collectif.',
  ],
  withWork: [
    'This is take-home money. With the {{amount}} you saved at work, your rate is <b>{{rate}}</b>.',
    'Calculé sur le revenu net. Avec les {{amount}} épargnés au travail, votre taux est de <b>{{rate}}</b>.',
  ],
  alsoSaved: [
    'This is take-home money. You also saved <b>{{amount}}</b> at work.',
    'Calculé sur le revenu net. Vous avez aussi épargné <b>{{amount}}</b> au travail.',
  ],
  add: ['Add\u00a0it', 'L’ajouter'],
  change: ['Change', 'Modifier'],

  title: ['Saved at work', 'Épargne au travail'],
  about: [
    'From your pay stub, add up what is saved before the pay reaches you: a 401(k), group RRSP or HSA, and your employer’s match.',
    'Sur votre talon de paie, additionnez ce qui est épargné à la source\u00a0: REER collectif, régime de retraite et part de l’employeur.',
  ],
  noEmployer: [
    'We see no pay yet. Add the account where it arrives, or give a deposit the category Pay.',
    'Nous ne voyons encore aucune paie. Ajoutez le compte où elle arrive, ou classez un dépôt sous Paie.',
  ],
  eachPay: ['{{name}}: saved from each pay', '{{name}}\u00a0: épargné sur chaque paie'],
  since: ['Since', 'Depuis le'],
  before: ['Before that day: {{amount}} from each pay.', 'Avant ce jour\u00a0: {{amount}} par paie.'],
  notNegative: ['Enter an amount of zero or more.', 'Entrez un montant de zéro ou plus.'],
});
