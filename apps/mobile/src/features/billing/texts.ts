import { defineTexts } from '../../i18n/texts';

export const billingTexts = defineTexts('billing', {
  trialing: ['Pro trial', 'Essai de Pro'],
  active: ['Pro', 'Pro'],
  past_due: ['Pro, payment due', 'Pro, paiement en retard'],
  canceled: ['Pro, cancelled', 'Pro, annulé'],
  none: ['Standard plan', 'Forfait Standard'],
  trialingNote: [
    'Ends on {{day}}. You then move to Standard, with nothing to cancel.',
    'Prend fin le {{day}}. Vous passerez alors à Standard, sans rien à annuler.',
  ],
  activeNote: ['Renews on {{day}}.', 'Renouvellement le {{day}}.'],
  past_dueNote: [
    'The last payment was declined. Pro stays on until {{day}}.',
    'Le dernier paiement a été refusé. Pro reste actif jusqu’au {{day}}.',
  ],
  canceledNote: ['Pro stays on until {{day}}.', 'Pro reste actif jusqu’au {{day}}.'],
  noneNote: [
    'Your Pro access has ended. What you set up with it is kept.',
    'Votre accès à Pro a pris fin. Ce que vous y avez créé est conservé.',
  ],

  plans: ['Standard and Pro', 'Standard et Pro'],
  standardPlan: ['Standard', 'Standard'],
  rate: ['Your savings rate, explained', 'Votre taux d’épargne, expliqué'],
  advice: ['Automatic categories and daily advice', 'Catégorisation et conseil du jour'],
  planning: ['Unlimited goals and a monthly budget', 'Objectifs illimités et budget mensuel'],
  proPlan: ['Pro adds', 'En plus avec Pro'],
  splits: ['Splits across categories', 'Fractionnement par catégorie'],
  allocations: ['Allocations to goals and contexts', 'Affectations aux objectifs et contextes'],
  contexts: ['Personal, joint and business filters', 'Filtres personnel, commun, affaires'],
  batches: ['Editing many transactions at once', 'Modifications par lots'],
  detection: ['Subscription detection', 'Détection des abonnements'],
  alerts: ['Alerts by push, text or e-mail', 'Alertes par appli, texto ou courriel'],
  layout: ['Your own dashboard layout', 'Tableau de bord à votre goût'],
  getPro: ['Get Pro', 'Passer à Pro'],
  keepPro: ['Keep Pro', 'Garder Pro'],

  checkout: ['Checkout', 'Commande'],
  checkoutNote: [
    'Pro renews each month. Cancel at any time and keep it to the end of the period.',
    'Pro se renouvelle chaque mois. Annulez en tout temps et gardez-le jusqu’à la fin de la période.',
  ],
  noPayment: ['No payment is taken', 'Aucun paiement n’est prélevé'],
  noPaymentNote: [
    'This server has no payment service, and asks for no card.',
    'Ce serveur n’a pas de service de paiement et ne demande aucune carte.',
  ],
  confirm: ['Confirm', 'Confirmer'],
  subscribed: ['You have Pro.', 'Vous avez Pro.'],

  subscription: ['Your subscription', 'Votre abonnement'],
  manage: ['Manage subscription', 'Gérer l’abonnement'],
  compare: ['Compare Standard and Pro', 'Comparer Standard et Pro'],
  cancel: ['Cancel subscription', 'Annuler l’abonnement'],
  cancelTitle: ['Cancel Pro?', 'Annuler Pro?'],
  cancelNote: [
    'You keep Pro until {{day}}. After that, what you set up with it stays but cannot be changed, and alerts pause.',
    'Vous gardez Pro jusqu’au {{day}}. Ensuite, ce que vous y avez créé reste en lecture seule et les alertes sont suspendues.',
  ],
  cancelNowNote: [
    'Pro ends now. What you set up with it stays but cannot be changed, and alerts pause.',
    'Pro prend fin maintenant. Ce que vous y avez créé reste en lecture seule et les alertes sont suspendues.',
  ],
  restore: ['Restore a purchase', 'Restaurer un achat'],
  nothingToRestore: ['We found no purchase for this account.', 'Aucun achat n’a été trouvé pour ce compte.'],
});
