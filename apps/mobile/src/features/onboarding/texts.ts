import { defineTexts } from '../../i18n/texts';

export const onboardingTexts = defineTexts('onboarding', {
  step: ['Step {{step}} of {{total}}', 'Étape {{step}} sur {{total}}'],
  skip: ['Skip', 'Passer'],
  next: ['Continue', 'Continuer'],
  notNow: ['Not now', 'Plus tard'],

  rateTitle: ['One number: how much you keep', 'Un seul chiffre\u00a0: ce que vous gardez'],
  rateMessage: [
    'Your savings rate is the share of your income that you did not spend.',
    'Votre taux d’épargne est la part de vos revenus que vous n’avez pas dépensée.',
  ],
  example: ['For example', 'Par exemple'],
  transfers: [
    'Moving money between your own accounts is not spending.',
    'Un virement entre vos comptes n’est pas une dépense.',
  ],

  lockTitle: ['Keep it to yourself', 'Gardez vos chiffres pour vous'],
  lockMessage: [
    'Open the app with your fingerprint or your face.',
    'Ouvrez l’application avec votre empreinte ou votre visage.',
  ],
  turnOn: ['Turn on biometric unlock', 'Activer la biométrie'],

  linkTitle: ['See your own rate', 'Découvrez votre taux'],
  linkMessage: [
    'Link the accounts where your pay arrives and where you spend. Access is read-only: this app can never move your money.',
    'Liez les comptes où votre paie arrive et ceux où vous dépensez. L’accès est en lecture seule\u00a0: l’application ne peut jamais déplacer votre argent.',
  ],
  link: ['Link an account', 'Lier un compte'],
  linked_one: ['{{count}} account linked', '{{count}} compte lié'],
  linked_other: ['{{count}} accounts linked', '{{count}} comptes liés'],
  linkedMessage: [
    'Your rate is most accurate with all the accounts and cards that you use.',
    'Votre taux est plus juste avec tous les comptes et toutes les cartes que vous utilisez.',
  ],
  linkAnother: ['Link another', 'En lier un autre'],

  createGoal: ['Create a goal', 'Créer un objectif'],
});
