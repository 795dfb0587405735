import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { readDescription } from './read';

const savingCuesOf = (text: string) =>
  readDescription(text).cues.filter((cue) => cue === 'broker' || cue === 'likelySavings');

describe('a broker’s word', () => {
  it.each([
    'THE VANGUARD TAPROOM',
    'ACORNS KIDS CONSIGNMENT',
    'VANGUARD QUUX DAYTON OH',
    'ZORBEX #529',
    'DOE HARDWARE 529',
    'KROGER 529',
    'POS PURCHASE ZORBEX 529',
    'ZORBEX INV-20391',
  ])('gives no cue in %s', (text) => expect(savingCuesOf(text)).toEqual([]));

  it.each(['VANGUARD BUY INVESTMENT', 'ACORNS TRANSFER', 'ROBINHOOD CREDITS', 'ZORBEX 529'])(
    'stands by itself in %s',
    (text) => {
      expect(savingCuesOf(text)).toHaveLength(1);
      expect(readDescription(text).isNamesake).toBe(false);
    },
  );

  it('is marked in a longer name that says nothing else', () => {
    expect(readDescription('VANGUARD QUUX')).toMatchObject({ cues: ['broker'], isNamesake: true });
  });
});

describe('the account’s holder', () => {
  it.each([
    'ZORBEX DES:PAYROLL ID:0042 INDN:JO DOE CO ID:XXXXX56669 PPD',
    'Deposit ACH ZORBEX TYPE: PAYROLL CO: ZORBEX NAME: JO DOE',
    'PAYPAL TRANSFER 260314 1022793063259 JO DOE',
    'ZORBEX PAYROLL 260314 0042 JO DOE',
  ])('is found in %s', (text) => expect(readDescription(text).otherKeys).toEqual(['JO', 'DOE']));
});

it('gives any text something to show', () => {
  const word = fc.oneof(
    fc.constantFrom('TO', 'AND', 'CA', 'ON', 'FEE', 'SQ *', '#', '0412', 'PAYMENT', 'DAYTON', 'DES:', "d'"),
    fc.string({ unit: 'grapheme', maxLength: 6 }),
  );
  fc.assert(
    fc.property(fc.array(word, { maxLength: 8 }), (words) => {
      const description = words.join(' ');
      const { name, label } = readDescription(description);
      expect(Boolean(name || label)).toBe(description.trim() !== '');
    }),
    { seed: 13, numRuns: 500 },
  );
});
