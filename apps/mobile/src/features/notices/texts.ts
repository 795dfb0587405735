import { defineTexts } from '../../i18n/texts';

export const noticeTexts = defineTexts('notices', {
  notice: ['Notice', 'Avis'],
  dismiss: ['Dismiss notice', 'Fermer l’avis'],
  dismissAll: ['Dismiss {{count}} notices', 'Fermer les {{count}} avis'],
  link: ['Reconnect', 'Reconnecter'],
  transaction: ['View', 'Voir'],
  recurringCharge: ['View', 'Voir'],
});
