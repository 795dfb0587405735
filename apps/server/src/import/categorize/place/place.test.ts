import { describe, expect, it } from 'vitest';
import { guessesOf, readAlone } from '../testing/readings';
import { rule } from '../testing/rule';

describe('money in', () => {
  rule('pay, whatever the employer’s name suggests', {
    'pay pay': [
      '+ACME PAYROLL PPD ID: 123',
      '+WALMART DIR DEP',
      '+Paie /METRO INC',
      '+ACME TOOLS PAY',
      '+ACME TOOLS BONUS',
      '+CITY OF TORONTO  PAY',
      '+Electronic Funds Transfer PAY 1046 ACME MONTREAL',
      '+FIDELITY PAYROLL',
      '+ACME CLAIMS SVC PAYROLL',
      '+DEPT OF CORRECTION PAYROLL',
      '+STATE FARM DIRECT DEP',
      '+ACME TRANSFER PAY',
      '+ACME SAVINGS BANK PAYROLL',
      '+ACME MORTGAGE PAYROLL',
      '+ACME PAYROL',
    ],
  });
  rule('payouts for one’s own work, and pensions, are pay', {
    'pay pay': [
      '+STRIPE TRANSFER ST-X4K2',
      '+Lyft Express Pay',
      '+UPWORK ESCROW INC EDI PYMNTS',
      '+SSA TREAS 310 XXSOC SEC',
      '+CPP CANADA',
      '+Rente /RETRAITE QUEBEC',
    ],
  });
  rule('benefits, support and tax refunds are other income', {
    'other_income benefit': [
      '+IRS TREAS 310 TAX REF',
      '+CANADA RIT',
      '+GST CANADA',
      '+OH CHILD SUPPORT',
      '+Allocation famille',
      '+CANADA CARBON REBATE',
      '+Remboursement d’impôt /REVENU QUEBEC',
    ],
    'other_income benefit?': ['+CANADA LIFE DISABILITY'],
    'other_income interest': ['+INTEREST PAID', '+Deposit Dividend', '+Intérêts', '+VANGUARD DIVIDEND'],
    'other_income reward': ['+Cash Redemption', '+BANK OF AMERICA DES:CASHREWARD'],
  });
  rule('refunds and reimbursements lower spending', {
    'shopping refund': [
      '+PURCHASE RETURN BEST BUY 0412',
      '+MACYS #44 DENVER CO',
      '+AFFIRM INC',
      '+PAYPAL *EBAY 4029357733 CA',
    ],
    'bills refund': [
      '+OVERDRAFT FEE REFUND',
      '+Wire Fee Waiver',
      '+SERVICE CHARGE REWARDS',
      '+Remboursement de frais',
    ],
    'other reimbursement': ['+ACME EXPENSE REIMB', '+EXPENSIFY'],
    'health reimbursement': ['+AETNA HCCLAIMPMT'],
    'bills reimbursement': ['+MANULIFE CLAIM'],
    'bills reimbursement??': ['+Direct deposit from MANULIFE'],
  });
  rule('people, cheques, cash and strangers are doubtful income', {
    'other_income from_person?': [
      '+Zelle payment from JO DOE',
      '+VENMO CASHOUT',
      '+E-TRANSFER ***x7k',
      '+INCOMING WIRE',
      '+Transfer from Maria Doe',
      '+Zelle from Dave Doe for loan',
    ],
    'other_income deposit?': ['+MOBILE DEPOSIT', '+ATM DEPOSIT US BANK MAIN ST', '+Dépôt au comptoir'],
    'other_income unknown_sender?': ['+ZORBEX HOLDINGS ACH', '+DEPOSIT'],
  });
  rule('borrowed money is not income', {
    'transfer borrowing': [
      '+UPSTART LOAN PROCEEDS',
      '+NSLSC',
      '+Transfer from Line of Credit',
      '+EARNIN',
      '+Avance /de MC1',
    ],
  });
  rule('taking savings back is not income, and a retirement plan’s money is doubtful', {
    'transfer own_savings': ['+FID BKG SVC LLC MONEYLINE', '+GIC REDEMPTION', '+Transfer from Savings'],
    'transfer retirement_withdrawal?': ['+VANGUARD IRA DIST', '+RRIF PAYMENT', '+Retrait REER'],
  });
});

describe('money out', () => {
  rule('saving is not spending', {
    'transfer own_savings': [
      '-Online Transfer to SAV ...9999',
      '-WEALTHSIMPLE',
      '-Cotisation REER',
      '-Purchase of GIC',
      '-ZORBEX FUNDS PURCHASE',
      '-Virement à l’épargne',
      '-ROTH IRA CONTRIB',
      '-MANULIFE RRSP',
      '-E-TRANSFER SENT QUESTRADE',
      '-Bill payment Questrade',
      '-WIRE TRANSFER TO CHARLES SCHWAB',
      '-Transfer to Vacation Fund',
      '-To Emergency Vault',
      '-OHIO COLLEGE SAVINGS',
    ],
  });
  rule('a bank transfer that names no one is doubtful', {
    'transfer bank_transfer?': [
      '-Transfer out',
      '-Online Transfer to CHK ...9999',
      '-WITHDRAWAL TO XXXX9999',
      '-Virement',
      '-Transfer to Vacation',
      '-EFT Withdrawal to TANGERINE',
    ],
  });
  rule('money to someone else is spending, though it says transfer', {
    'other to_person??': [
      '-INTERAC E-TRANSFER SENT JO DOE',
      '-VENMO PAYMENT',
      '-WIRE TRANSFER OUT',
      '-Transfer to Maria Doe',
      '-Zelle to Ira Doe',
      '-Zelle to Wendy Barber',
      '-Zelle to Oak Investments LLC',
      '-REMITLY',
    ],
    'housing wording': ['-Zelle to Jo Doe for rent', '-Virement Interac à /Toitures Doe'],
    'leisure merchant': ['-PAYPAL INST XFER SPOTIFY'],
  });
  rule('a loan payment is spending, and repaying a line of credit or an advance is not', {
    'housing loan_payment': ['-PENNYMAC CASH', '-ACME SAVINGS BANK MTG PYMT', '-Paiement hypothécaire'],
    'debt loan_payment': ['-NELNET', '-Transfer to Loan 0044', '-ALLY PAYMT', '-CAPITAL ONE AUTO CARPAY'],
    'transfer borrowing': ['-HELOC PAYMENT', '-Paiement marge de credit', '-BRIGIT'],
    'bills fee': ['-LOC INTEREST', '-BRIGIT MEMBERSHIP FEE'],
  });
  rule('a payment to a card that is not linked stands for its purchases', {
    'debt unlinked_card': [
      '-AMEX EPAYMENT',
      '-BARCLAYCARD US',
      '-KOHLS PAYMENT',
      '-Bill payment VISA',
      '-TFR-TO C/C',
      '-CHASE AUTOPAY',
      '-Bill payment AMAZON MASTERCARD',
      '-ROBINHOOD CARD PAYMENT',
    ],
  });
  rule('fees, cash, cheques, taxes and pay-later are spending', {
    'bills fee': [
      '-MONTHLY SERVICE FEE',
      '-INTERAC E-TRANSFER FEE',
      '-NSF RETURNED ITEM FEE',
      '-Frais mensuels',
      '-SAVINGS WITHDRAWAL FEE',
    ],
    'other cash': ['-ATM WITHDRAWAL 4TH & BANK', '-Retrait au GA'],
    'other cheque': ['-CHEQUE 104', '-Check # 2210'],
    'other merchant': ['-IRS USATAXPYMT', '-CRA TAX INSTALMENT'],
    'shopping merchant': ['-KLARNA', '-AFTERPAY'],
  });
});

describe('weak evidence', () => {
  rule('one word among unknown ones is doubtful, and a product or a second word is not', {
    'transfer own_savings?': ['-ZORBEX INVESTMENTS', '-VANGUARD QUUX', '+ZORBEX SECURITIES'],
    'transfer own_savings': [
      '-ZORBEX TFSA',
      '-ZORBEX MUTUAL FUNDS',
      '-VANGUARD QUUX ROTH',
      '+ZORBEX FUNDS REDEMPTION',
    ],
    'other to_person??': ['-e-Transfer to Zorbex Investments'],
    'transfer borrowing?': ['+ZORBEX LENDING', '+ZORBEX ADVANCE'],
  });

  it.each([
    ['-385.00 FIDELITY PLUMBING TYPE: SALE CO: FIDELITY PLUMBING', 'housing wording'],
    ['-640.00 SCHWAB FAMILY DENTIS', 'health wording?'],
    ['-133.18 VANGUARD QUUX', 'other default?'],
    ['-62.18 ZORBEX LOC 353', 'other default'],
    ['-220.19 ROBINHOOD PAYMENT', 'transfer own_savings?'],
    ['+1240.00 ZORBEX REFUND', 'other refund??'],
    ['+3500.00 TSP TREAS 310', 'transfer retirement_withdrawal?'],
    ['+1812.40 NELNET', 'transfer borrowing?'],
    ['+10412.50 INTEREST', 'other_income interest?'],
    ['+2500.00 ZORBEX REDEMPTION', 'other_income reward?'],
    ['-1210.66 Transfer to AMEX', 'debt unlinked_card'],
    ['-500.00 Transfer to AMEX', 'debt unlinked_card?'],
    ['-1988.30 WELLS FARGO ACH', 'debt unlinked_card?'],
    ['-610.00 TRANSFER TO XXXXXXXXXXXX9999', 'debt unlinked_card'],
    ['-250.00 Transfer To Share 0001', 'transfer own_savings'],
    ['-250.00 Transfer To DOE,JO Share 0001', 'transfer bank_transfer?'],
  ])('%s is %s', async (row, guess) => {
    expect(await guessesOf(`account checking USD 1111\n2026-11-10 ${row}`)).toEqual([guess]);
  });
});

describe('what must not be taken for the user’s own money', () => {
  it.each([
    '-POS PURCHASE SUPER SAVINGS 0412',
    '-SAVINGS LIQUOR',
    '-DOE SAVINGS #12 DAYTON OH',
    '-SQ *TRANSFER COFFEE',
    '-DOE TRANSFER & STORAGE',
    '-COUNTY TRANSFER STATION',
    '-FIDELITY LIFE INS PREM',
    '-FIDELITY NATIONAL TITLE',
    '-PRUDENTIAL',
    '-VANGUARD CLEANING',
    '-DEBIT CARD PURCHASE GEMINI CHICAGO IL',
    '-DISCOVERY PLACE',
    '-REVOLUTION',
    '-ZORBEX ACCT 4471 PAYMENT',
    '-Paid To - Zorbex Chk 2100002',
    '-GRACIE MMA',
    '-POS PURCHASE ZORBEX INVESTMENTS DAYTON OH',
    '-TRANSFER PIZZERIA DAYTON OH',
    '-IRA WITHHOLDING',
    '-VOYA LIFE INSURANCE',
    '-SUNNYSIDE RETIREMENT RESIDENCE',
  ])('%s', async (text) => {
    expect((await readAlone(text)).guess.categoryId).not.toBe('transfer');
  });

  it.each([
    '-VISA DEBIT PURCHASE ZORBEX',
    '-VISA PHOTO STUDIO DAYTON OH',
    '-VFS VISA SERVICES',
    '-TARGET DEBIT CRD ACH TRAN',
    '-PRET A MANGER',
  ])('%s pays no card or loan', async (text) =>
    expect((await readAlone(text)).guess.categoryId).not.toBe('debt'),
  );
});

describe('on a card', () => {
  rule(
    'a payment that arrives is always a transfer',
    {
      'transfer card_payment_received': [
        '+PAYMENT - THANK YOU',
        '+AUTOPAY 9999',
        '+PAIEMENT REÇU',
        '+TRSF FROM ACCT 2391',
        '+PAYMENT THANK YOU CASH REWARDS VISA',
        '+ACH DEPOSIT INTERNET TRANSFER FROM ACCOUNT ENDING IN 9999',
        '+SCOTIABANK',
        '+KOHLS PAYMENT',
      ],
    },
    'credit',
  );
  rule(
    'other credits are refunds or rewards, and an unknown one is doubtful',
    {
      'shopping refund': ['+AMAZON MKTPLACE PMTS'],
      'bills refund': ['+LATE FEE REVERSAL', '+GEICO PAYMENT'],
      'dining refund': ['+FIVE POINTS PIZZA DAYTON OH'],
      'other_income reward': ['+CASHBACK BONUS REDEMPTION PYMT/STMT CRDT', '+ThankYou Points Redeemed'],
      'other default?': ['+ZORBEX'],
    },
    'credit',
  );
  rule(
    'charges are spending, except for moving a balance',
    {
      'bills fee': ['-PURCHASE INTEREST CHARGE', '-ANNUAL FEE'],
      'other cash': ['-CASH ADVANCE'],
      'other default': ['-ZORBEX SAVINGS', '-KRAKEN', '-ZORBEX TRANSFERS'],
      'transfer borrowing': ['-BALANCE TRANSFER'],
      'transfer returned_payment': ['-RETURNED PAYMENT'],
    },
    'credit',
  );
});
