import { defineTexts } from '../../i18n/texts';

export const linkTexts = defineTexts('link', {
  link: ['Link an account', 'Lier un compte'],
  bank: ['Bank connection', 'Connexion bancaire'],
  addFile: ['Add a file', 'Ajouter un fichier'],
  offlineTitle: ['Linking needs a connection', 'Il faut une connexion pour lier un compte'],
  offline: ['Check yours, then try again.', 'Vérifiez la vôtre, puis réessayez.'],
  pageFailed: ['The page could not be opened', 'La page n’a pas pu s’ouvrir'],
  comingSoon: [
    'Saved. Your numbers will appear once you are back online.',
    'C’est enregistré. Vos chiffres s’afficheront dès le retour de la connexion.',
  ],
});
