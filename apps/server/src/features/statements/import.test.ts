import { describe, expect, test } from 'vitest';
import { fixture, ofxOf } from '../../import/formats/testing';
import { succeeded } from '../../testing/testUser';
import { confirming, csv, NAMED, start, UNCLEAR } from './testing';

describe('a preview', () => {
  test('says what it understood and stores nothing, and confirming it gives the rate', async () => {
    const { add, accounts, user } = await start();
    const files = [fixture('chase-checking.csv'), fixture('chase-card.csv')];
    const preview = await add(files, { preview: true });
    expect(preview).toMatchObject([
      {
        account: { id: 'new', name: 'Chase checking', type: 'checking', currency: 'USD' },
        dates: { from: '2026-11-02', to: '2026-11-30' },
        rowCount: 12,
        newCount: 12,
        moneyInCents: 486_713,
        moneyOutCents: 327_875,
      },
      { account: { id: 'new', name: 'Chase credit card', type: 'credit' } },
    ]);
    expect(await accounts()).toEqual([]);

    await add(files, confirming(preview));
    await add(files, confirming(preview));
    expect(await accounts()).toHaveLength(2);
    const { body } = await user.call('GET', '/rate?month=2026-11');
    expect(body).toMatchObject({ incomeCents: 483_566 });
  });

  test('offers next month’s file to the account, also within one upload', async () => {
    const { add, accounts } = await start();
    const months = ['09', '10', '11'].map((month) => csv(`2026-${month}-15,POS KROGER,-${month}.00`));
    await add(months.slice(0, 2), confirming(await add(months.slice(0, 2), { preview: true })));
    const [account, ...others] = await accounts();
    expect(others).toEqual([]);
    expect((await add(months[2], { preview: true }))[0].choice.accountId).toBe(account.id);
  });

  test('does not offer an account whose rows on those days are others', async () => {
    const { add } = await start();
    await add(csv('2026-11-02,KROGER,-5.00', '2026-11-28,SHELL,-6.00'), NAMED);
    const other = csv('2026-11-15,ATM FEE,-1.00', '2026-11-16,ATM FEE,-2.00');
    const [{ account, candidates }] = await add(other, { preview: true });
    expect([account.id, candidates.length]).toEqual(['new', 1]);
  });
});

describe('after a card’s file whose payment showed the sign', () => {
  const card = { accountName: 'Visa', accountType: 'credit' };
  async function afterFirstFile() {
    const importer = await start();
    const purchases = ['13', '14', '15'].map((day) => `2026-10-${day},ALDI,${day}.00`);
    await importer.add(csv(...purchases, '2026-10-20,PAYMENT - THANK YOU,-30.00'), card);
    return importer;
  }

  test('a month of refunds alone is asked about, not taken for purchases', async () => {
    const { send, add } = await afterFirstFile();
    const refunds = csv('2026-11-16,ALDI,-13.00', '2026-11-17,ALDI,-14.00');
    expect((await send(refunds, card)).body.question?.field).toBe('purchaseSign');
    expect(await add(refunds, { ...card, purchaseSign: 'positive' })).toMatchObject([{ moneyInCents: 2700 }]);
  });

  test('a month of one row needs no question', async () => {
    const { add } = await afterFirstFile();
    expect(await add(csv('2026-11-16,ALDI,-13.00'), card)).toMatchObject([{ moneyInCents: 1300 }]);
    expect(await add(csv('2026-12-16,LIDL,7.00'), card)).toMatchObject([{ moneyOutCents: 700 }]);
  });
});

test('a question is asked once for an account, until its import is undone', async () => {
  const { send, add, rows, undo } = await start();
  const [{ account }] = await add(csv('2026-01-15,ALDI,-1.00'), NAMED);
  const { status, body } = await send(UNCLEAR, NAMED);
  expect([status, body.code, body.question.field]).toEqual([422, 'date_order', 'dateOrder']);

  await add(UNCLEAR, { ...NAMED, dateOrder: 'dmy' });
  const next = csv('01/06/2026,LIDL,-7.00');
  expect((await add(next, { ...NAMED, preview: true }))[0].dates.from).toBe('2026-06-01');
  expect((await send(next, { accountName: 'Another' })).status).toBe(422);

  await undo(account.id);
  expect((await send(next, NAMED)).status).toBe(422);
  expect(await rows()).toHaveLength(1);
});

describe('overlapping files', () => {
  const posted = [
    ['2026-11-03', -15.49, 'Netflix'],
    ['2026-11-15', -2.5, 'VENTRA'],
    ['2026-11-15', -2.5, 'VENTRA'],
    ['2026-12-01', -95, 'MARIANOS'],
  ];
  const made = [
    ['2026-11-02', '2026-11-03', 'Netflix.com', '-15.49'],
    ['2026-11-14', '2026-11-15', 'VENTRA ACCOUNT', '-2.50'],
    ['2026-11-14', '2026-11-15', 'VENTRA ACCOUNT', '-2.50'],
    ['2026-11-29', '2026-12-01', 'MARIANOS #0516', '-95.00'],
  ];
  const twoDates = ['Transaction Date,Post Date,Description,Amount', ...made].join('\n');
  const oneDate = csv(...made.map((row) => row.toSpliced(1, 1)));

  test.each([
    ['CSV with two dates, then OFX', [twoDates, ofxOf(posted)]],
    ['OFX, then CSV with two dates', [ofxOf(posted), twoDates]],
    ['CSV with one date, then OFX', [oneDate, ofxOf(posted)]],
    ['OFX, then CSV with one date', [ofxOf(posted), oneDate]],
  ])('%s give the same rows', async (_, files) => {
    const { add, rows } = await start();
    const upload = (file) => add(file, file.startsWith('<') ? {} : NAMED);
    await upload(files[0]);
    for (const file of [files[1], ...files]) expect((await upload(file))[0].newCount).toBe(0);
    expect((await rows()).map((row) => [row.date, row.postedDate, row.description])).toEqual(
      made.map((row) => row.slice(0, 3)),
    );
  });

  test('keep twins, and add a third', async () => {
    const { add, rows } = await start();
    const coffee = '2026-11-16,PEETS,-4.50';
    await add(csv(coffee, coffee), NAMED);
    expect(await add(csv(coffee, coffee, coffee), NAMED)).toMatchObject([{ newCount: 1, duplicateCount: 2 }]);
    expect(await rows()).toHaveLength(3);
  });
});

describe('a pending row', () => {
  const withStatus = (...rows) => ['Date,Description,Amount,Status', ...rows].join('\n');
  const hold = withStatus('2026-11-10,PURCHASE TST* COPPER LADLE DENVER,-34.50,Pending');

  test('hands its edits to the posted row, and undo takes that back', async () => {
    const { add, rows, user, undo } = await start();
    await add(hold, NAMED);
    const [{ id, accountId }] = await rows();
    succeeded(
      await user.call('PATCH', `/transactions/${id}`, { categoryId: 'leisure' }, { 'idempotency-key': id }),
    );
    await add(withStatus('2026-11-12,PURCHASE AUTHORIZED ON 11/10 TST* COPPER LADLE,-41.00,Posted'), NAMED);
    expect(await rows()).toMatchObject([{ id, categoryId: 'leisure', amountCents: 4100 }]);
    expect((await rows())[0].pending).toBeUndefined();
    await undo(accountId);
    expect(await rows()).toMatchObject([{ id, categoryId: 'leisure', amountCents: 3450, pending: true }]);
  });

  test('goes once the account has data 10 days past it', async () => {
    const { add, rows, undo } = await start();
    await add(hold, NAMED);
    await add(withStatus('2026-11-19,ALDI,-1.00,Posted'), NAMED);
    expect(await rows()).toHaveLength(2);
    const [{ account }] = await add(withStatus('2026-11-20,LIDL,-2.00,Posted'), NAMED);
    expect((await rows()).map(({ description }) => description)).toEqual(['ALDI', 'LIDL']);
    await undo(account.id);
    expect((await rows()).map(({ pending }) => pending)).toEqual([true, undefined]);
  });
});

test('coverage joins files of any format, and the newest balance stays', async () => {
  const { add, accounts, server } = await start();
  server.clock.now = Date.UTC(2026, 10, 27, 17);
  await add(csv('2026-11-05,ALDI,-1.00', '2026-11-25,LIDL,-2.00'), NAMED);
  await add(csv('2026-09-10,ALDI,-1.00', '2026-09-20,LIDL,-2.00'), NAMED);
  await add(ofxOf([], { from: '2026-11-20', to: '2026-11-26', balance: 700 }), NAMED);
  await add(ofxOf([], { from: '2026-08-01', to: '2026-09-02', balance: 100 }), NAMED);
  const coverage = [
    { from: '2026-08-01', to: '2026-09-30' },
    { from: '2026-11-01', to: '2026-11-26' },
  ];
  expect(await accounts()).toMatchObject([{ coverage, balanceCents: 70_000, mask: '1111' }]);
});

describe('undo', () => {
  test('removes the last import only, with its coverage and balance', async () => {
    const { add, accounts, rows, undo } = await start();
    await add(ofxOf([['2026-10-02', -5, 'ALDI']], { from: '2026-10-01', to: '2026-10-31', balance: 1 }));
    const before = await accounts();
    await add(ofxOf([['2026-11-02', -5, 'ALDI']], { balance: 2 }));
    expect((await undo(before[0].id)).body).toEqual({ removedCount: 1, accountRemoved: false });
    expect(await accounts()).toEqual(before);
    expect((await undo(before[0].id)).body.code).toBe('nothing_to_undo');
    expect(await rows()).toHaveLength(1);
  });

  test('of an import that added nothing removes nothing, and leaves the one before it undoable', async () => {
    const { add, user, undo } = await start();
    const file = ofxOf([['2026-11-02', -5, 'ALDI']]);
    await add(file);
    const [{ account }] = await add(file);
    expect((await undo(account.id)).body).toEqual({ removedCount: 0, accountRemoved: false });
    expect((await undo(account.id)).body).toEqual({ removedCount: 1, accountRemoved: true });
    const ledger = await user.sync();
    expect(['link', 'account', 'transaction'].map((kind) => ledger.count(kind))).toEqual([0, 0, 0]);
  });
});
