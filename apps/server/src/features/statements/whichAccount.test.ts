import { describe, expect, test } from 'vitest';
import { fixture, ofxOf } from '../../import/formats/testing';
import { confirming, csv, NAMED, start } from './testing';

describe('which account', () => {
  test('is asked when a file names none, unless the page was opened from one', async () => {
    const { send, add, rows } = await start({ locale: 'fr-CA' });
    const file = csv('2026-11-15,KROGER,-5.00');
    const { status, body } = await send(file);
    expect([status, body.code]).toEqual([422, 'which_account']);
    expect(body.message).toContain('Choisissez un compte');
    const [{ account }] = await add(csv('2026-10-15,KROGER,-5.00'), NAMED);
    await add(file, {}, { accountId: account.id });
    expect((await rows()).map(({ accountId }) => accountId)).toEqual([account.id, account.id]);
  });

  test('is asked when a file in another layout starts with an account’s last row', async () => {
    const { add, accept, rows } = await start();
    const [{ account }] = await add(csv('2026-10-02,KROGER,-5.00', '2026-10-30,ACME PAYROLL,1000.00'), NAMED);
    const next = 'Posted,Payee,Debit,Credit\n2026-10-30,ACME PAYROLL,,1000.00\n2026-11-20,SHELL,6.00,';
    await accept(next, () => account.id);
    expect((await rows()).map(({ accountId }) => accountId)).toEqual(Array(3).fill(account.id));
  });

  test('is the file’s word over the user’s', async () => {
    const { add, accounts } = await start();
    await add(fixture('rbc-multi.csv'), { ...NAMED, currency: 'EUR' });
    await add(fixture('rbc-multi.csv'), { accountName: 'Another' });
    expect(
      (await accounts()).map(({ mask, type, currency }) => `${mask} ${type} ${currency}`).sort(),
    ).toEqual(['0921 savings USD', '4409 checking CAD', '6618 credit CAD']);
  });

  test('tells apart numbers that end alike, and types that share a number', async () => {
    const { add, rows } = await start();
    const row = [['2026-11-02', -5, 'FEE']];
    await add([ofxOf(row), ofxOf(row, { number: '7770001111' }), ofxOf(row, { type: 'SAVINGS' })], NAMED);
    expect(await rows()).toHaveLength(3);
  });

  test('knows a number of which another file gave only the end', async () => {
    const { add, accounts } = await start();
    await add(fixture('capitalone-360-checking.csv'));
    await add(ofxOf([['2026-11-30', 0.21, 'Interest']], { number: '36001230694' }));
    expect(await accounts()).toHaveLength(1);
  });

  test('lets a replaced card continue the old one', async () => {
    const { add, accounts } = await start();
    const card = (number, day) => ofxOf([[day, -5, 'ALDI']], { type: 'CARD', number, from: day, to: day });
    const [{ account }] = await add(card('4000000000002222', '2026-10-15'));
    const replacement = card('4000000000003333', '2026-11-15');
    expect(await add(replacement, { preview: true })).toMatchObject([
      { account: { id: 'new' }, fileMask: '3333', candidates: [{ id: account.id, mask: '2222' }] },
    ]);
    await add(replacement, { accountId: account.id });
    await add(card('4000000000002222', '2026-09-15'));
    expect(await accounts()).toMatchObject([{ mask: '3333', formerMasks: ['2222'] }]);
  });

  test('is never another user’s', async () => {
    const { server, add, rows } = await start();
    const [{ account }] = await add(csv('2026-11-15,KROGER,-5.00'), NAMED);
    const other = await server.signUp();
    const upload = await other.upload('a.csv', csv('2026-11-16,ALDI,-1.00'), { accountId: account.id });
    const undo = await other.call('DELETE', `/accounts/${account.id}/last-import`);
    expect([upload.status, undo.status, (await rows()).length]).toEqual([404, 404, 1]);
  });
});

describe('on a page opened from an account', () => {
  const card = (...rows) => ['Trans. Date,Post Date,Description,Amount,Category', ...rows].join('\n');
  const days = (month, name) =>
    [13, 14, 15].map((day) => `2026-${month}-${day},${name},-${day + name.length}.00`);

  test('a card’s file goes to the card, and an unknown card to a new account', async () => {
    const { add } = await start();
    const [{ account: checking }] = await add(csv(...days(10, 'ALDI')), NAMED);
    const files = [csv(...days(11, 'ALDI')), card('11/20/2026,11/21/2026,SHELL,5.00,Gasoline')];
    const idsOf = async () =>
      (await add(files, { preview: true }, { accountId: checking.id })).map(({ account }) => account.id);
    expect(await idsOf()).toEqual([checking.id, 'new']);
    const october = card('10/20/2026,10/21/2026,SHELL,6.00,Gasoline');
    const [{ account: credit }] = await add(october, confirming(await add(october, { preview: true })));
    expect(await idsOf()).toEqual([checking.id, credit.id]);
  });

  test('a file with another account’s rows goes to that one', async () => {
    const { add } = await start();
    const [{ account: opened }] = await add(csv(...days(10, 'ALDI')), NAMED);
    const joint = csv(...days(11, 'KROGER'));
    const [{ account }] = await add(joint, { accountName: 'Joint' });
    expect(await add(joint, {}, { accountId: opened.id })).toMatchObject([{ account, newCount: 0 }]);
  });

  test('two files with other rows on the same days are not both its own', async () => {
    const { add } = await start();
    const [{ account }] = await add(csv(...days(10, 'ALDI')), NAMED);
    const files = [csv(...days(11, 'ALDI')), csv(...days(11, 'ATM CHARGES'))];
    const preview = await add(files, { preview: true }, { accountId: account.id });
    expect(preview.map((own) => own.account.id)).toEqual([account.id, 'new']);
  });
});

describe('a preview', () => {
  const card = (...rows) =>
    ['Transaction Date,Post Date,Description,Category,Type,Amount,Memo', ...rows].join('\n');
  const sale = (made, posted, name, dollars) => `${made}/2026,${posted}/2026,${name},,Sale,-${dollars}.00,`;
  const october = (name, dollars) =>
    card(...['05', '15', '20', '29'].map((day) => sale(`10/${day}`, `10/${day}`, name, `${dollars}${day}`)));

  test('continues the only card of a layout, though rows posted after the last download', async () => {
    const { accept } = await start();
    const [{ account }] = await accept(october('ALDI', 5));
    const late = card(
      sale('10/27', '10/30', 'SHELL', 7),
      sale('10/28', '10/31', 'LIDL', 8),
      sale('11/20', '11/21', 'ALDI', 9),
    );
    expect(await accept(late)).toMatchObject([{ account: { id: account.id }, newCount: 3 }]);
  });

  test('asks between two cards that fit, unless rows or digits in the file’s name tell', async () => {
    const { accept, send, add } = await start();
    const [one, other] = await accept([
      new File([october('ALDI', 5)], 'Chase7733_Oct.csv'),
      october('SHELL', 6),
    ]);
    const november = card(sale('11/20', '11/21', 'TARGET', 9));
    const { question } = (await send(november, { preview: true })).body;
    expect([question.field, question.candidates.length]).toEqual(['accountId', 2]);
    const overlapping = [
      november,
      sale('10/20', '10/20', 'SHELL', 620),
      sale('10/29', '10/29', 'SHELL', 629),
    ].join('\n');
    const [shared] = await add(overlapping, { preview: true });
    expect([shared.account.id, shared.skippedRows.map(({ date }) => date)]).toEqual([
      other.account.id,
      ['2026-10-29', '2026-10-20'],
    ]);
    expect(await add(new File([november], 'Chase7733_Nov.csv'), { preview: true })).toMatchObject([
      { account: one.account },
    ]);
  });

  test('does not give the only card to a second card’s file that comes first in the upload', async () => {
    const { accept, send } = await start();
    await accept(october('ALDI', 5));
    const november = (name, dollars) =>
      card(...['05', '15', '25'].map((day) => sale(`11/${day}`, `11/${day}`, name, dollars)));
    const { body } = await send([november('SHELL', 6), november('ALDI', 7)], { preview: true });
    expect(body.question).toMatchObject({ key: '0.0', field: 'accountId' });
  });

  test('continues an app’s account with the bank’s file, and asks when they share no day', async () => {
    const { accept, send, accounts } = await start();
    const header =
      'Date,Description,Original Description,Amount,Transaction Type,Category,Account Name,Labels,Notes';
    const rows = ['05', '15', '20', '29'].map(
      (day) => `10/${day}/2026,Groceries,Groceries,5${day}.00,debit,Food,Sapphire Card,,`,
    );
    await accept([header, ...rows].join('\n'));
    expect((await send(card(sale('11/20', '11/21', 'ALDI', 9)), { preview: true })).body.question.field).toBe(
      'accountId',
    );
    expect(await accept([october('ALDI', 5), sale('11/20', '11/21', 'ALDI', 9)].join('\n'))).toMatchObject([
      { newCount: 1 },
    ]);
    expect(await accounts()).toMatchObject([{ name: 'Sapphire Card', type: 'credit' }]);
  });
});

test('a card that was stored as checking is continued, not doubled', async () => {
  const { add, accept } = await start();
  const month = (at) => csv(`2026-${at}-13,ALDI,-5.00`, `2026-${at}-20,PAYMENT - THANK YOU,5.00`);
  const [{ account }] = await add(month(10), NAMED);
  expect(await accept(month(11))).toMatchObject([{ account: { id: account.id } }]);
});

test('other digits in the file’s name make the only account of a layout a question', async () => {
  const { send, accept } = await start();
  const file = (name, at) => new File([csv(`2026-${at}-13,ATM,-5.00`)], name);
  await accept(file('Chase7733_Activity.csv', 10));
  expect((await send(file('Chase1204_Activity.csv', 11), { preview: true })).body.question.field).toBe(
    'accountId',
  );
});
