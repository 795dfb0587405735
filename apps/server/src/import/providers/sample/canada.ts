import { localized } from '@savings-rate/domain/common/locale';
import type { SampleHousehold } from './household';

const WORKSHOP_PAY = 'Dépôt de paie /ATELIERS BELLERIVE INC';
const LIBRARY_PAY = 'Dépôt de paie /BIBLIOTHEQUE DES TILLEULS';

export const CANADIAN_HOUSEHOLD: SampleHousehold = {
  bankName: localized('Sample Canadian Bank', 'Banque fictive canadienne'),
  currency: 'CAD',
  accounts: {
    checking: { name: localized('Sample chequing', 'Compte chèques fictif'), mask: '3074' },
    savings: { name: localized('Sample savings', 'Compte d’épargne fictif'), mask: '8652' },
    credit: { name: localized('Sample Mastercard', 'Mastercard fictive'), mask: '9148' },
  },
  openingDollars: { checking: 3600, savings: 5100 },
  pay: [
    { day: 1, text: WORKSHOP_PAY, dollars: 2438.75 },
    { day: 8, text: LIBRARY_PAY, dollars: [905, 950] },
    { day: 15, text: WORKSHOP_PAY, dollars: 2438.75 },
    { day: 22, text: LIBRARY_PAY, dollars: [905, 950] },
  ],
  bills: [
    { day: 1, text: 'Loyer /IMMEUBLES DU VIEUX-MOULIN', dollars: 1490 },
    { day: 12, text: 'Paiement facture /VIDEOTRON', dollars: 148.32 },
    { day: 16, text: 'Retrait préautorisé /GARDERIE LES LUCIOLES', dollars: 410 },
    { day: 18, text: 'Paiement prêt auto /HONDA FINANCE', dollars: 412.58 },
    { day: 19, text: 'Paiement facture /HYDRO-QUEBEC', dollars: [74, 188] },
    { day: 20, text: 'Assurance /INTACT ASSURANCE', dollars: 141.25 },
    { day: 28, text: 'Frais mensuels du forfait', dollars: 11.95 },
  ],
  subscriptions: [
    { day: 4, text: 'NETFLIX.COM 844-5052993 BC', dollars: 21.83 },
    { day: 11, text: 'SPOTIFY P% STOCKHOLM', dollars: 14.59 },
    { day: 17, text: 'ECONOFITNESS MONTREAL QC', dollars: 28.73 },
  ],
  cafe: 'TIM HORTONS #5307 MONTREAL QC',
  habits: [
    {
      merchants: ['IGA #8523 MONTREAL QC', 'MAXI #8661 MONTREAL QC', 'PROVIGO #8472 MONTREAL QC'],
      timesAMonth: [8, 9],
      dollars: [64, 156],
    },
    {
      merchants: [
        'ROTISSERIE ST-HUBERT #12 MONTREAL QC',
        'SQ *PIZZERIA DU FOUR MONTREAL QC',
        'RESTAURANT LA LANTERNE MONTREAL QC',
      ],
      timesAMonth: [5, 8],
      dollars: [26, 82],
      isTipped: true,
    },
    {
      merchants: ['PETRO-CANADA 10384 MONTREAL QC', 'ULTRAMAR #2210 LAVAL QC'],
      timesAMonth: [3, 4],
      dollars: [44, 72],
    },
    {
      merchants: [
        'AMZN Mktp CA*% WWW.AMAZON.CA ON',
        'CANADIAN TIRE #0400 MONTREAL QC',
        'DOLLARAMA #0312 MONTREAL QC',
      ],
      timesAMonth: [3, 5],
      dollars: [16, 88],
    },
    { merchants: ['PHARMACIE JEAN COUTU #076 MONTREAL QC'], timesAMonth: [1, 2], dollars: [14, 58] },
    { merchants: ['CINEPLEX #9406 MONTREAL QC'], timesAMonth: [1, 2], dollars: [28, 56] },
  ],
  treats: [
    'AIR CANADA WINNIPEG MB',
    'BEST BUY #0960 ANJOU QC',
    'AIRBNB * HM% AIRBNB.COM ON',
    'IKEA MONTREAL QC',
    'CLINIQUE DENTAIRE DES SAULES MONTREAL QC',
    'SPORTS EXPERTS #0521 LAVAL QC',
  ],
  refundingShop: 'WINNERS #0338 MONTREAL QC',
  fromFriends: [
    'Virement Interac de /MAELLE DUFRESNE',
    'Virement Interac de /ANTONIN LESSARD',
    'Virement Interac de /NOEMIE VAILLANCOURT',
    'Virement Interac de /ELOI PRUDHOMME',
  ],
  interestText: 'Intérêts créditeurs',
  cardPayment: { fromText: 'Paiement carte de crédit /MASTERCARD 9148', toText: 'PAIEMENT REÇU - MERCI' },
  saving: {
    fromText: 'Virement entre comptes /vers épargne 8652',
    toText: 'Virement entre comptes /de chèques 3074',
    dollars: 950,
  },
};
