import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { formatterFor } from './format';
import { LOCALES } from './locale';
import { MAX_CENTS } from './money';
import { amountAsTyped, parseAmount } from './typedAmount';

describe.each(LOCALES)('in %s', (locale) => {
  test.each([
    ['1 234,56', 123456],
    ['1\u202f234,56\u00a0$', 123456],
    ['1,234.56', 123456],
    ['1.234,56', 123456],
    ['1 234.5', 123450],
    ['$12', 1200],
    ['12$', 1200],
    [' $ 12 ', 1200],
    ['12,5', 1250],
    ['12.', 1200],
    [',5', 50],
    ['0.07', 7],
    ['19.99', 1999],
    ['1 234', 123400],
    ['1,234,567', 123456700],
    ['007', 700],
    ['-5', -500],
    ['−$5.25', -525],
    ['$-5', -500],
    ['-0', 0],
  ])('%s is %i cents', (text, cents) => {
    expect(parseAmount(text, locale)).toBe(cents);
  });

  test.each([
    'abc',
    '$',
    '.',
    '-',
    '1e3',
    '12 34',
    '1,23,456',
    '1,234,56',
    '1.234.56',
    '1234,567',
    '0,125',
    '1.2345',
    '1 234,567',
    '1,234 567',
    '12 €',
    'US$12',
    '5-',
    '--5',
    '0x10',
    '1'.repeat(100_000),
    `${'0'.repeat(40)}5`,
  ])('text %# is refused with an example', (text) => {
    expect(parseAmount(text, locale)).toMatchObject({ code: 'amount_unreadable' });
  });

  test('nothing, and too much, each have their message', () => {
    expect(parseAmount('  ', locale)).toMatchObject({ code: 'amount_missing' });
    expect(parseAmount('1000000000.01', locale)).toMatchObject({ code: 'amount_too_large' });
  });

  test('whatever either language shows or prefills is read back as the same amount', () => {
    const amounts = fc.integer({ min: -MAX_CENTS, max: MAX_CENTS });
    const property = fc.property(amounts, fc.constantFrom(...LOCALES), (cents, shownIn) => {
      expect(parseAmount(formatterFor(shownIn, 'CAD').money(cents), locale)).toBe(cents);
      expect(parseAmount(amountAsTyped(cents, shownIn), locale)).toBe(cents);
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});

test('three digits after one mark are a thousand only as English writes it', () => {
  expect(parseAmount('1,234', 'en')).toBe(123400);
  expect(parseAmount('1,234', 'fr-CA')).toMatchObject({
    text: { 'fr-CA': 'Ce montant se lit de deux façons. Écrivez 1234 ou 1,23.' },
  });
  expect(parseAmount('$12.500', 'en')).toMatchObject({
    text: { en: 'This can be read two ways. Type 12500 or 12.50.' },
  });
});
