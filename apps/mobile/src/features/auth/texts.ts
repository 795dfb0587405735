import { defineTexts } from '../../i18n/texts';

export const authTexts = defineTexts('auth', {
  language: ['Language', 'Langue'],
  promise: [
    'See how much of your income you keep, and how to keep more.',
    'Voyez quelle part de vos revenus vous gardez, et comment en garder plus.',
  ],
  email: ['E-mail', 'Courriel'],
  password: ['Password', 'Mot de passe'],
  passwordHint: ['At least 8 characters.', 'Au moins 8 caractères.'],
  homeCurrency: ['Home currency', 'Devise principale'],
  signIn: ['Sign in', 'Se connecter'],
  signUp: ['Create account', 'Créer le compte'],
  toSignUp: ['New here? Sign up', 'Première visite? Inscrivez-vous'],
  toSignIn: ['I already have an account', 'J’ai déjà un compte'],
  demo: ['Try the sample household', 'Essayer le ménage fictif'],
  forgot: ['Forgot your password?', 'Mot de passe oublié?'],
  trial: ['14 days of Pro, free. No card needed.', '14 jours de Pro gratuits, sans carte.'],
  server: ['Server address', 'Adresse du serveur'],
  serverHint: [
    'Where you open the app in a browser, such as savings.example.org.',
    'Celle qui ouvre l’application dans un navigateur, comme epargne.example.org.',
  ],
  connect: ['Connect', 'Continuer'],
  noServerAt: [
    'No Savings Rate server answers at {{address}}.',
    'Aucun serveur Taux d’épargne ne répond à {{address}}.',
  ],
  changeServer: ['Server: {{address}}', 'Serveur\u00a0: {{address}}'],
  deleted: [
    'This account was deleted. Its data has been erased from this device.',
    'Ce compte a été supprimé. Ses données ont été effacées de cet appareil.',
  ],
  expired: [
    'Your session has ended. Sign in again: your changes are kept.',
    'Votre session a pris fin. Reconnectez-vous\u00a0: vos modifications sont conservées.',
  ],
});
