import { formatterFor } from '@savings-rate/domain/common/format';
import { state } from './state';

const TEXTS = {
  addStatement: ['Add a statement from your bank', 'Ajoutez un relevé de votre banque'],
  addTo: ['Add a statement to {0}', 'Ajoutez un relevé à {0}'],
  howToGet: [
    'On your bank’s website, download your transactions as CSV, Excel, OFX, QFX or QBO. You can add several files at once.',
    'Sur le site de votre banque, téléchargez vos transactions en CSV, Excel, OFX, QFX ou QBO. Vous pouvez ajouter plusieurs fichiers à la fois.',
  ],
  otherApps: [
    'Exports from Mint, Monarch and YNAB work too. Your bank’s files then continue the same accounts.',
    'Les exportations de Mint, Monarch et YNAB fonctionnent aussi. Les fichiers de votre banque prolongent ensuite les mêmes comptes.',
  ],
  chooseFiles: ['Choose files', 'Choisir des fichiers'],
  promise: [
    'We never ask for your bank password, and can never move your money.',
    'Nous ne demandons jamais votre mot de passe bancaire et ne pouvons jamais déplacer votre argent.',
  ],

  trySample: ['Or try a sample bank', 'Ou essayez une banque fictive'],
  madeUp: ['Made-up money, to see how the app works.', 'De l’argent inventé, pour découvrir l’application.'],
  noSamples: [
    'Sample banks are not offered beside your own accounts, so that made-up money stays out of your rate.',
    'Les banques fictives ne sont pas offertes à côté de vos comptes : l’argent inventé fausserait votre taux.',
  ],
  sampleContents: ['3 accounts, 13 months, in {0}', '3 comptes, 13 mois, en {0}'],
  isLinked: ['Linked', 'Déjà liée'],
  needsReconnecting: ['Needs reconnecting', 'À reconnecter'],
  linking: ['Linking…', 'Liaison en cours…'],
  loginExpired: [
    'The login has expired, so nothing new is coming in. Your data is still here. A sample bank needs no password.',
    'L’accès a expiré, alors rien de nouveau n’arrive. Vos données sont toujours là. Une banque fictive ne demande aucun mot de passe.',
  ],
  reconnect: ['Reconnect', 'Reconnecter'],
  notNow: ['Not now', 'Plus tard'],
  simulateIntro: [
    'Its money is made up. Make it act as a real bank would.',
    'Son argent est inventé. Faites-la agir comme une vraie banque.',
  ],
  activity: ['New activity', 'Nouvelle activité'],
  activityDetail: ['A coffee, and a pending purchase', 'Un café et un achat en attente'],
  activityDone: ['Two new transactions came in.', 'Deux nouvelles transactions sont arrivées.'],
  posting: ['Post pending purchases', 'Comptabiliser les achats en attente'],
  postingDetail: ['They start to count in your rate', 'Ils compteront dans votre taux'],
  postingDone: ['Nothing is pending any more.', 'Plus rien n’est en attente.'],
  expiry: ['Expire the login', 'Faire expirer l’accès'],
  expiryDetail: ['You will be asked to reconnect', 'Il faudra reconnecter la banque'],
  expiryDone: ['The bank is about to ask you to reconnect.', 'La banque demandera bientôt une reconnexion.'],
  askingBank: ['Asking the bank…', 'Échange avec la banque…'],

  tooLarge: [
    '{0}: A file can be at most {1} MB. Download a shorter period.',
    '{0} : Un fichier ne peut pas dépasser {1}\u00a0Mo. Téléchargez une période plus courte.',
  ],
  tooMuch: [
    'Files added together can be at most {0} MB. Add fewer at a time.',
    'Des fichiers ajoutés ensemble ne peuvent pas dépasser {0}\u00a0Mo. Ajoutez-en moins à la fois.',
  ],
  unreadable: [
    '{0} could not be opened. Save it to this device and choose it again.',
    '{0} n’a pas pu être ouvert. Enregistrez-le sur cet appareil et choisissez-le de nouveau.',
  ],
  sending: ['Sending… {0}', 'Envoi… {0}'],
  reading: ['Reading…', 'Lecture…'],
  adding: ['Adding and sorting your transactions…', 'Ajout et classement de vos transactions…'],

  dateQuestion: ['Which date is “{0}”?', 'À quelle date correspond « {0} »?'],
  monthFirst: ['The month comes first', 'Le mois vient en premier'],
  dayFirst: ['The day comes first', 'Le jour vient en premier'],
  signQuestion: ['Which amounts are purchases?', 'Quels montants sont des achats?'],
  positive: ['The positive ones', 'Les montants positifs'],
  positiveDetail: ['As on many credit cards', 'Comme sur bien des cartes de crédit'],
  negativeDetail: ['Positive amounts are money in', 'Les montants positifs sont des entrées'],
  negative: ['The negative ones', 'Les montants négatifs'],
  typeQuestion: ['What kind of account is this?', 'De quel type de compte s’agit-il?'],
  accountQuestion: ['Which account is this file from?', 'De quel compte ce fichier provient-il?'],
  doesNotSay: ['{0} does not say.', '{0} ne le précise pas.'],
  askedOnce: [
    '{0} does not say. We will remember your answer for this account.',
    '{0} ne le précise pas. Nous retiendrons votre réponse pour ce compte.',
  ],

  checkTitle: ['Does this look right?', 'Est-ce que tout est exact?'],
  dates: ['{0} to {1}', 'Du {0} au {1}'],
  transactions: ['Transactions', 'Transactions'],
  alreadyHere: ['Already here, so skipped: {0}', 'Déjà là, donc ignorées : {0}'],
  andMore: ['And {0} more', 'Et {0} de plus'],
  newestRows: ['Newest transactions', 'Dernières transactions'],
  flip: ['Swap money in and out', 'Inverser les entrées et les sorties'],
  leftOut: ['Not added', 'Non ajouté'],
  moneyIn: ['Money in', 'Entrées'],
  moneyOut: ['Money out', 'Sorties'],
  pending: ['Pending', 'En attente'],
  destination: ['Add to', 'Ajouter à'],
  newAccount: ['A new account', 'Un nouveau compte'],
  continues: ['Continues {0}', 'Fait suite à {0}'],
  name: ['Account name', 'Nom du compte'],
  nameMissing: ['Give this account a name.', 'Donnez un nom à ce compte.'],
  type: ['Type', 'Type'],
  currency: ['Currency', 'Devise'],
  checking: ['Checking', 'Compte chèques'],
  savings: ['Savings', 'Compte d’épargne'],
  credit: ['Credit card', 'Carte de crédit'],
  other: ['Loan or investment', 'Prêt ou placement'],
  removeSamples: ['Remove the sample bank', 'Retirer la banque fictive'],
  removeSamplesDetail: [
    'Otherwise its made-up money mixes with yours.',
    'Sinon, son argent inventé se mêlera au vôtre.',
  ],
  addOne: ['Add 1 transaction', 'Ajouter 1 transaction'],
  addMany: ['Add {0} transactions', 'Ajouter {0} transactions'],
  addNone: ['Nothing new: finish', 'Rien de nouveau : terminer'],

  cancel: ['Cancel', 'Annuler'],
  close: ['Close', 'Fermer'],
  done: ['Done', 'Terminé'],
  finished: ['All done', 'C’est fait'],
  goBack: ['You can go back to the app.', 'Vous pouvez retourner à l’application.'],
  expired: ['This page has expired', 'Cette page a expiré'],
  expiredDetail: [
    'For your safety it lasts only 30 minutes. Close it and start again.',
    'Par sécurité, elle ne dure que 30 minutes. Fermez-la et recommencez.',
  ],
  unreachable: [
    'The server could not be reached. Check your connection and try again.',
    'Le serveur est injoignable. Vérifiez votre connexion et réessayez.',
  ],
} as const satisfies Record<string, readonly [english: string, french: string]>;

export function t(key: keyof typeof TEXTS, ...blanks: string[]): string {
  const [english, french] = TEXTS[key];
  const text =
    state.locale === 'en' ? english : french.replace(/ (?=[:»])/g, '\u00a0').replace('« ', '«\u00a0');
  return text.replace(/\{(\d)\}/g, (_, index: string) => blanks[Number(index)] ?? '');
}

export const format = formatterFor(state.locale, 'homeCurrency' in state ? state.homeCurrency : '');
