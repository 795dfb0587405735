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
])('%s keeps four digits', (text, masked) => {
  expect(maskAccountNumbers(text)).toBe(masked);
});

test.each([
  'SHELL OIL 57442918805',
  'NORTHWIND LLC PAYROLL PPD ID: 9000000001',
  'Online Transfer to SAV ...6120 transaction#: 27104458813 11/09',
  'Interest from 2026-11-01 to 2026-11-30',
  'HULU 877-8244858 CA',
])('%s is left as it is', (text) => {
  expect(maskAccountNumbers(text)).toBe(text);
});

test('an account’s own number is found without any word before it', () => {
  expect(maskAccountNumbers('INTEREST 5038264', '074195038264')).toBe('INTEREST XXXX8264');
});
