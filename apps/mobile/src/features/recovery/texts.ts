import { defineTexts } from '../../i18n/texts';

export const recoveryTexts = defineTexts('recovery', {
  title: ['Reset your password', 'Mot de passe oublié'],
  intro: [
    'Enter your account’s e-mail address to get a code.',
    'Entrez le courriel de votre compte pour obtenir un code.',
  ],
  getCode: ['Get a code', 'Obtenir un code'],
  email: [
    'If <b>{{email}}</b> has an account, a code is on its way there. It works for {{minutes}} minutes.',
    'Si un compte existe pour <b>{{email}}</b>, un code y a été envoyé. Il est valide {{minutes}} minutes.',
  ],
  log: [
    'This server sends no e-mail. Ask the person who runs it for a code for <b>{{email}}</b>. A code works for {{minutes}} minutes.',
    'Ce serveur n’envoie pas de courriels. Demandez un code pour <b>{{email}}</b> à la personne qui le gère. Un code est valide {{minutes}} minutes.',
  ],
  code: ['Code', 'Code'],
  newPassword: ['New password', 'Nouveau mot de passe'],
  reset: ['Save and sign in', 'Enregistrer et se connecter'],
  startOver: ['Get another code', 'Obtenir un autre code'],
});
