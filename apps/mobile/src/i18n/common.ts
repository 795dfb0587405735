import { defineTexts } from './texts';

/** Words that the building blocks and several features share. */
export const commonTexts = defineTexts('common', {
  appName: ['Savings Rate', 'Taux d’épargne'],
  back: ['Back', 'Retour'],
  cancel: ['Cancel', 'Annuler'],
  close: ['Close', 'Fermer'],
  delete: ['Delete', 'Supprimer'],
  save: ['Save', 'Enregistrer'],
  undo: ['Undo', 'Annuler'],
  retry: ['Try again', 'Réessayer'],
  refresh: ['Refresh', 'Actualiser'],
  settings: ['Settings', 'Réglages'],
  loading: ['Loading', 'Chargement'],
  month: ['Month', 'Mois'],
  monthIs: ['Month: {{month}}', 'Mois\u00a0: {{month}}'],
  period: ['Period', 'Période'],
  periodIs: ['Period: {{month}}', 'Période\u00a0: {{month}}'],
  context: ['Context', 'Contexte'],
  personal: ['Personal', 'Personnel'],
  joint: ['Joint', 'Commun'],
  business: ['Business', 'Affaires'],
  chooseDate: ['Choose a date', 'Choisir une date'],
  unfinishedDate: [
    'Enter a day, a month and a four-digit year.',
    'Entrez un jour, un mois et une année de quatre chiffres.',
  ],
  clearField: ['Clear {{label}}', 'Effacer {{label}}'],
  showTyping: ['Show what I type', 'Afficher ma saisie'],
  hideTyping: ['Hide what I type', 'Masquer ma saisie'],
  needsPro: ['Needs Pro', 'Nécessite Pro'],
  discardTitle: ['Discard your changes?', 'Abandonner vos modifications?'],
  discardMessage: ['What you typed has not been saved.', 'Ce que vous avez saisi n’a pas été enregistré.'],
  discard: ['Discard', 'Abandonner'],
  keepEditing: ['Keep editing', 'Continuer la saisie'],
  failed: ['Something went wrong. Please try again.', 'Un problème est survenu. Veuillez réessayer.'],
  cannotReach: [
    'This needs a connection to {{address}}, which does not answer. Check yours and try again.',
    'Une connexion à {{address}} est nécessaire, mais rien ne répond. Vérifiez la vôtre et réessayez.',
  ],
  needsConnection: [
    'This needs a connection. Check yours and try again.',
    'Une connexion est nécessaire. Vérifiez la vôtre et réessayez.',
  ],
});

/** Each language under its own name. */
export const LANGUAGE_CHOICES = [
  { value: 'en', label: 'English' },
  { value: 'fr-CA', label: 'Français' },
] as const;
