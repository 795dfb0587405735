import { describe, expect, test } from 'vitest';
import { ofxOf } from '../../import/formats/testing';
import { succeeded } from '../../testing/testUser';
import { csv, NAMED, start } from './testing';

const PURCHASES = ['KROGER #44', 'SHELL OIL', 'TARGET', 'PETCO', 'ALDI', 'LIDL', 'COSTCO'].map(
  (shop, at) => `2026-11-1${at + 3},${shop},-20.00`,
);
const PAY = '2026-11-02,FERNHILL LABS PAYROLL,4000.00';
const withBalance = (...rows) => ['Date,Description,Debit,Credit,Balance', ...rows].join('\n');

describe('a preview takes the type from', () => {
  test.each([
    ['pay arriving', 'checking', csv(PAY, ...PURCHASES)],
    ['pay, over the file’s name', 'checking', new File([csv(PAY, ...PURCHASES)], 'visa.csv')],
    ['the file’s name', 'credit', new File([csv(...PURCHASES)], 'CreditCard1.csv')],
    [
      'a name in which a credit union is no card',
      'savings',
      new File([csv(...PURCHASES)], 'Credit Union Savings.csv'),
    ],
    ['a payment that is thanked for', 'credit', csv(...PURCHASES, '2026-11-20,PAYMENT - THANK YOU,150.00')],
    [
      'money in that is only payments and refunds',
      'credit',
      csv(...PURCHASES, '2026-11-18,TARGET,5.00', '2026-11-20,USAA CREDIT CARD PAYMENT,145.00'),
    ],
    [
      'a balance that rises with purchases',
      'credit',
      withBalance(
        '2026-11-13,KROGER,80.00,,180.00',
        '2026-11-14,SHELL,40.00,,220.00',
        '2026-11-15,ALDI,1.00,,221.00',
      ),
    ],
    [
      'interest and transfers alone',
      'savings',
      csv('2026-11-13,TRANSFER TO CHECKING,-80.00', '2026-11-30,INTEREST PAID,1.20'),
    ],
    [
      'what no card does',
      'checking',
      csv(
        ...PURCHASES,
        '2026-11-16,ATM WITHDRAWAL,-60.00',
        '2026-11-16,CHECK 104,-9.00',
        '2026-11-17,Zelle payment from DANA W,20.00',
      ),
    ],
  ])('%s', async (_, type, file) => {
    const { add } = await start();
    expect(await add(file, { preview: true })).toMatchObject([{ account: { type } }]);
  });

  test('a credit that mirrors a card payment in another file', async () => {
    const { add } = await start();
    const files = [
      csv(...PURCHASES, '2026-11-21,WEB 00412,150.00'),
      csv(PAY, '2026-11-20,VISA 4412,-150.00'),
    ];
    expect((await add(files, { preview: true })).map(({ account }) => account.type)).toEqual([
      'credit',
      'checking',
    ]);
  });
});

test('without evidence a preview asks, and an upload without one takes checking', async () => {
  const { send, add } = await start();
  const { status, body } = await send(csv(...PURCHASES), { preview: true });
  expect([status, body.code, body.question.field, body.question.rows.length]).toEqual([
    422,
    'account_type',
    'accountType',
    5,
  ]);
  expect(await add(csv(...PURCHASES), { accountName: 'Mine' })).toMatchObject([
    { account: { type: 'checking' } },
  ]);
});

test('a suggested name is in the user’s language', async () => {
  const { add } = await start({ locale: 'fr-CA' });
  const file = 'Date;Description;Categorie;Debit;Credit;Solde\n2026-11-13;IGA;Épicerie;80.00;0;100.00';
  expect(await add(file, { preview: true })).toMatchObject([
    { account: { name: 'Compte chèques Banque Nationale', currency: 'CAD' } },
  ]);
});

test('a card stored as checking is asked about, and the answer counts its spending once', async () => {
  const { add, user, accounts } = await start();
  await add(csv(PAY), NAMED);
  const card = csv(...PURCHASES, '2026-11-25,PAYMENT - THANK YOU,150.00', '2026-11-30,ALDI,-10.00');
  const [{ account }] = await add(card, { ...NAMED, accountName: 'Other' });
  const asked = async () =>
    (await accounts()).filter(({ cardQuestion }) => cardQuestion === 'open').map(({ id }) => id);
  expect(await asked()).toEqual([account.id]);

  succeeded(await user.edit('editAccount', { id: account.id, type: 'credit', name: 'Visa' }));
  expect((await user.call('GET', '/rate?month=2026-11')).body).toMatchObject({
    incomeCents: 400_000,
    spendingCents: 15_000,
  });
  expect(await asked()).toEqual([]);
});

test('a corrected currency holds for the rows, and for the account’s later files', async () => {
  const { add, user, rows } = await start();
  const first = ['2026-11-02', -5, 'IGA'];
  const [{ account }] = await add(ofxOf([first]));
  succeeded(await user.edit('editAccount', { id: account.id, currency: 'CAD' }));
  expect(await add(ofxOf([first, ['2026-11-03', -7, 'METRO']]))).toMatchObject([
    { newCount: 1, moneyOutCents: 1200 },
  ]);
  expect((await rows()).map(({ currency }) => currency)).toEqual(['CAD', 'CAD']);
});

test('a preview adds up each currency apart, and an account that has both keeps them', async () => {
  const { add, user } = await start();
  const file = 'Date,Description,Amount,Currency\n2026-11-13,ATM,-80.00,USD\n2026-11-14,IGA,-40.00,CAD';
  const [summary] = await add(file, NAMED);
  expect(summary).toMatchObject({
    moneyOutCents: 8000,
    otherCurrencies: [{ currency: 'CAD', moneyOutCents: 4000 }],
  });
  expect((await user.edit('editAccount', { id: summary.account.id, currency: 'CAD' })).body.code).toBe(
    'currency_stated',
  );
});
