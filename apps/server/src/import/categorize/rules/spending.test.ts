import { describe, expect, it } from 'vitest';
import { briefly, readAlone } from '../testing/readings';

function rule(name: string, cases: Record<string, string[]>) {
  it(name, () => {
    for (const [guess, texts] of Object.entries(cases))
      for (const text of texts) expect.soft(briefly(readAlone(text, 'credit')), text).toBe(guess);
  });
}

describe('the category of spending', () => {
  rule('comes from a brand, however the bank spells it', {
    'groceries merchant': ['-WHOLEFDS MKT 10245', '-TRADERJOES #55', '-HARRIS TEET', '-COUCHE TARD 12'],
    'dining merchant': ['-MCDONALD S F169', '-UBER *EATS', '-CHICKFILA APP', '-Quiznos 4410'],
    'transport merchant': ['-UBER *TRIP', '-KROGER FUEL #12', '-SHELL FOOD MART 12 DAYTON OH'],
  });
  rule('comes from a trade word: whole, cut off, glued on or in French', {
    'dining wording': [
      '-DOE PIZZERIA',
      '-DOE RESTAURA',
      '-DOE HARDWARE RESTAURA',
      '-DOESPIZZANYC',
      '-Resto de la Gare',
      '-DOE THAI CAFE',
      '-TST* DOE GARAGE',
    ],
    'groceries wording': ['-DÉPANNEUR DOE', '-DOE GROCE'],
    'housing wording': ['-DOE COURT APARTMENTS'],
    'health wording': ['-APPLE VALLEY DENTAL', '-DELTA CHIROPRACTIC'],
  });
  rule('ignores the town', { 'other default': ['-ZORBEX PARK CITY UT', '-ZORBEX COLLEGE STATION TX'] });

  it('falls back on the merchant code, then on the provider’s category', async () => {
    const read = async (text: string, fields: object) => briefly(await readAlone(text, 'credit', fields));
    expect(await read('-ZORBEX', { merchantCode: '5812', providerCategory: 'Shopping' })).toBe(
      'dining merchant_code',
    );
    expect(await read('-ZORBEX', { providerCategory: 'Merchandise & Supplies-Groceries' })).toBe(
      'groceries provider',
    );
    expect(await read('-ZORBEX SUPPLY', { providerCategory: 'Food & Drink' })).toBe('dining provider');
    expect(await read('-STARBUCKS', { merchantCode: '5812', providerCategory: 'Shopping' })).toBe(
      'coffee merchant',
    );
    expect(await read('-ZORBEX', { providerCategory: 'Transfer' })).toBe('other default??');
  });

  it('uses the bank’s type of row where the words say too little', async () => {
    const read = async (text: string, bankType: string) =>
      briefly(await readAlone(text, 'checking', { bankType }));
    expect(await read('-ZORBEX', 'XFER')).toBe('transfer bank_transfer?');
    expect(await read('-DOE PLUMBING', 'XFER')).toBe('housing wording');
    expect(await read('-ZORBEX SAVINGS', 'POS')).toBe('other default');
    expect(await read('+ZORBEX', 'INT')).toBe('other_income interest');
  });
});
