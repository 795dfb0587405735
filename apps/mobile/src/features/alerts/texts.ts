import { defineTexts } from '../../i18n/texts';

export const alertTexts = defineTexts('alerts', {
  title: ['Alerts', 'Alertes'],
  paused: ['Paused', 'Suspendues'],
  pausedNote: [
    'Your alerts are paused. They start again with Pro.',
    'Vos alertes sont suspendues. Elles reprendront avec Pro.',
  ],
  amount_over: ['Large transactions', 'Transactions importantes'],
  amount_overNote: ['Money in or out, over an amount', 'Entrées ou sorties dépassant un montant'],
  new_subscription: ['Subscriptions', 'Abonnements'],
  new_subscriptionNote: [
    'When we find a new one, and 3 days before each charge',
    'À chaque nouvel abonnement détecté, et 3 jours avant un prélèvement',
  ],
  over: ['Over', 'Plus de'],
  threshold: ['Alert amount', 'Montant de l’alerte'],
  thresholdLabel: ['Tell me about transactions over', 'M’aviser des transactions de plus de'],
  channels: ['Tell me by', 'M’aviser par'],
  channelsOf: ['{{rule}}: tell me by', '{{rule}}\u00a0: m’aviser par'],
  push: ['Push', 'Appli'],
  sms: ['Text', 'Texto'],
  email: ['E-mail', 'Courriel'],
  inApp: [
    'What this server cannot send appears in the app instead.',
    'Ce que ce serveur ne peut pas envoyer s’affiche plutôt dans l’application.',
  ],

  phone: ['Phone number', 'Numéro de téléphone'],
  phoneEnding: ['Verified, ending in {{digits}}', 'Confirmé, se termine par {{digits}}'],
  removePhone: ['Remove phone number', 'Retirer le numéro de téléphone'],
  removeTitle: ['Remove this number?', 'Retirer ce numéro?'],
  removeNote: ['Alerts will no longer go out by text.', 'Les alertes ne seront plus envoyées par texto.'],
  remove: ['Remove', 'Retirer'],
  verifyTitle: ['Verify your phone', 'Confirmer votre numéro'],
  phoneHint: ['A US or Canadian mobile number.', 'Un numéro de cellulaire canadien ou américain.'],
  sendCode: ['Send a code', 'Envoyer un code'],
  codeSent: ['We sent a code to <b>{{phone}}</b>.', 'Nous avons envoyé un code au <b>{{phone}}</b>.'],
  codeNotSent: [
    'This server sends no text messages. Enter <b>{{code}}</b> to verify {{phone}}.',
    'Ce serveur n’envoie pas de textos. Entrez <b>{{code}}</b> pour confirmer le {{phone}}.',
  ],
  verify: ['Verify', 'Confirmer'],
  otherNumber: ['Start again', 'Recommencer'],
});
