import { localized } from '@savings-rate/domain/common/locale';
import type { SampleHousehold } from './household';

const LAB_PAY = 'LARKSPUR LABS PAYROLL PPD ID: 9004417';
const LIBRARY_PAY = 'CEDAR HILL LIBRARY DIR DEP PAYROLL PPD ID: 3310528';

export const US_HOUSEHOLD: SampleHousehold = {
  bankName: localized('Sample US Bank', 'Banque fictive américaine'),
  currency: 'USD',
  accounts: {
    checking: { name: localized('Sample checking', 'Compte chèques fictif'), mask: '4821' },
    savings: { name: localized('Sample savings', 'Compte d’épargne fictif'), mask: '7390' },
    credit: { name: localized('Sample Visa', 'Visa fictive'), mask: '5516' },
  },
  openingDollars: { checking: 3850, savings: 4200 },
  pay: [
    { day: 1, text: LAB_PAY, dollars: 2612.4 },
    { day: 8, text: LIBRARY_PAY, dollars: [870, 915] },
    { day: 15, text: LAB_PAY, dollars: 2612.4 },
    { day: 22, text: LIBRARY_PAY, dollars: [870, 915] },
  ],
  bills: [
    { day: 1, text: 'ALDER COURT APARTMENTS WEB PMTS WEB ID: 7720194', dollars: 1645 },
    { day: 12, text: 'COMCAST XFINITY INTERNET WEB ID: 0213249', dollars: 70 },
    { day: 16, text: 'LITTLE ACORNS DAYCARE ACH DEBIT', dollars: 640 },
    { day: 18, text: 'TOYOTA FINANCIAL AUTO LOAN PMT %', dollars: 348.17 },
    { day: 19, text: 'PORTLAND GENERAL ELECTRIC BILLPAY %', dollars: [68, 164] },
    { day: 20, text: 'GEICO AUTO INSURANCE PREM PPD ID: 3530075', dollars: 132.6 },
    { day: 23, text: 'T-MOBILE PCS SVC WEB ID: 0450304', dollars: 95 },
  ],
  subscriptions: [
    { day: 4, text: 'NETFLIX.COM 866-579-7172 CA', dollars: 17.99 },
    { day: 11, text: 'SPOTIFY USA 877-778-1161 NY', dollars: 11.99 },
    { day: 17, text: 'PLANET FITNESS CLUB FEES PORTLAND OR', dollars: 24.99 },
  ],
  cafe: 'STARBUCKS STORE 14022 PORTLAND OR',
  habits: [
    {
      merchants: [
        "TRADER JOE'S #146 PORTLAND OR",
        'SAFEWAY #1973 PORTLAND OR',
        'FRED MEYER #0635 PORTLAND OR',
      ],
      timesAMonth: [8, 9],
      dollars: [58, 142],
    },
    {
      merchants: [
        'TST* SILVER KETTLE THAI KITCHEN PORTLAND OR',
        'SQ *OVEN DOOR PIZZERIA PORTLAND OR',
        'CHIPOTLE 3958 PORTLAND OR',
      ],
      timesAMonth: [5, 8],
      dollars: [24, 78],
      isTipped: true,
    },
    {
      merchants: ['CHEVRON 0091 PORTLAND OR', 'SHELL OIL 5744 BEAVERTON OR'],
      timesAMonth: [3, 4],
      dollars: [36, 58],
    },
    {
      merchants: [
        'AMZN Mktp US*% Amzn.com/bill WA',
        'THE HOME DEPOT #4004 PORTLAND OR',
        'OLD NAVY US 5841 TIGARD OR',
      ],
      timesAMonth: [3, 5],
      dollars: [16, 88],
    },
    { merchants: ['WALGREENS #6027 PORTLAND OR'], timesAMonth: [1, 2], dollars: [12, 54] },
    { merchants: ['REGAL CINEMAS 0856 PORTLAND OR'], timesAMonth: [1, 2], dollars: [26, 52] },
  ],
  treats: [
    'ALASKA AIRLINES SEATTLE WA',
    'BEST BUY #0450 BEAVERTON OR',
    'AIRBNB * HM% 415-800-5959 CA',
    'IKEA PORTLAND OR',
    'WILLOW BEND DENTAL PORTLAND OR',
    'JIFFY LUBE #1024 PORTLAND OR',
  ],
  refundingShop: 'TARGET T-1419 PORTLAND OR',
  fromFriends: [
    'ZELLE PAYMENT FROM MIRA OKAFOR %',
    'ZELLE PAYMENT FROM CASPAR QUILL %',
    'ZELLE PAYMENT FROM INES CALLOWAY %',
    'ZELLE PAYMENT FROM HUGO BRANNOCK %',
  ],
  interestText: 'INTEREST PAYMENT',
  cardPayment: { fromText: 'ONLINE PAYMENT TO CREDIT CARD ENDING IN 5516', toText: 'PAYMENT - THANK YOU' },
  saving: {
    fromText: 'ONLINE TRANSFER TO SAVINGS ...7390',
    toText: 'ONLINE TRANSFER FROM CHECKING ...4821',
    dollars: 1000,
  },
};
