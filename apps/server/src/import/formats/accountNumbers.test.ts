import { expect, test } from 'vitest';
import { maskAccountNumbers } from './accountNumbers';

test.each([
  ['TF 0005191000000004826', 'TF XXXX4826'],
  ['PAYMENT 4510 1234 5678 6618', 'PAYMENT XXXX6618'],
  ['AMEX 3782-822463-10005', 'AMEX XXXX0005'],
  ['HQ417 TFR-TO 6402871', 'HQ417 TFR-TO XXXX2871'],
  ['Transfer from  118204417  to  118930652', 'Transfer from  XXXX4417  to  XXXX0652'],
  ['Withdrawal to Savings Account - 3041178826', 'Withdrawal to Savings Account - XXXX8826'],
  ['Virement 00518-7731046', 'Virement XXXX1046'],
  ['Compte no 4183059', 'Compte no XXXX3059'],
  ['TF 2391#8871-204', 'TF XXXX1204'],
  ['DEPOSIT DDA 483920175566', 'DEPOSIT DDA XXXX5566'],
  ['BILL PAY ACCOUNT 7302 9914 0068', 'BILL PAY ACCOUNT XXXX0068'],
  ['LOAN 73 02 99 14', 'LOAN XXXX9914'],
  ['ACCT 730.299.140', 'ACCT XXXX9140'],
  ['ACCOUNT 730 299 14 MONTHLY', 'ACCOUNT XXXX9914 MONTHLY'],
  ['MEMBER NO. 73029', 'MEMBER NO. XXXX3029'],
  ['PMT 451012******6618', 'PMT #6618'],
  ['AMEX XXXXXX-71005', 'AMEX XXXXXX-XXXX1005'],
  ['CITY WATER 73029', 'CITY WATER #3029'],
  ['CITY WATER 730 299', 'CITY WATER #0299'],
  ['CITY WATER 73 02 99', 'CITY WATER #0299'],
  ['CITY WATER 7302 9914 MONTHLY', 'CITY WATER #9914 MONTHLY'],
  ['CITY WATER W730299', 'CITY WATER W0299'],
  ['ACCT 260314', 'ACCT XXXX0314'],
  ['CHECKCARD 0314 7-ELEVEN 35012', 'CHECKCARD 0314 7-ELEVEN #5012'],
  ['PHILLIPS 66 73029 TULSA OK', 'PHILLIPS 66 #3029 TULSA OK'],
  ['CITY WATER 73029914', 'CITY WATER #9914'],
  ['CITY WATER 7302 9914 0068 11/09', 'CITY WATER #0068 11/09'],
  ['CITY WATER 730-299-1400', 'CITY WATER #1400'],
  ['CITY WATER #7302 9914 0068', 'CITY WATER #0068'],
  ['CITY WATER DES:BILL ID:730299140 CO ID:9000000001', 'CITY WATER DES:BILL ID:#9140 CO ID:9000000001'],
  ['Transfer to SAV ...6120 transaction#: 27104458813', 'Transfer to SAV ...6120 transaction#: #8813'],
])('%s keeps four digits', (text, masked) => {
  expect(maskAccountNumbers(text)).toBe(masked);
  expect(maskAccountNumbers(masked)).toBe(masked);
});

test.each([
  'STARBUCKS STORE 10452 11/09',
  'CHECKCARD 0314 365 MARKET',
  'CHECK 10452',
  'PAYPAL INST XFER 260314 ZORBEX',
  'CARD 4412 99 RANCH MARKET',
  'CARD 4412 03/14 12:05',
  'FOREVER 21 0412',
  'Activity20260101_20261130.CSV',
  'card-20260101-20261130.csv',
  'checking-2026-11.csv',
  'PESOS 12500.00 AT 0.05',
  'PAYMENT 4500********4412',
  'NORTHWIND LLC PAYROLL PPD ID: 9000000001',
  'Interest from 2026-11-01 to 2026-11-30',
  'HULU 877-8244858 CA',
])('%s is left as it is', (text) => {
  expect(maskAccountNumbers(text)).toBe(text);
});

test('an account’s own number is found without any word before it', () => {
  expect(maskAccountNumbers('INTEREST 5038264', '074195038264')).toBe('INTEREST XXXX8264');
});
