import { describe, expect, test } from 'vitest';
import { MAX_FILE_BYTES } from '../../banks/statements/statement';
import { fixture, ofxOf } from '../../banks/statements/testing';
import { startTestServer } from '../../testing/testServer';
import { call, succeeded } from '../../testing/testUser';

const csv = (...rows) => ['Date,Description,Amount', ...rows].join('\n');
const NAMED = { accountName: 'Everyday', accountType: 'checking' };
const UNCLEAR = csv('03/04/2026,KROGER,-5.00', '03/05/2026,SHELL,-6.00');

async function start(profile = {}) {
  const server = await startTestServer({ now: Date.UTC(2027, 0, 6, 17) });
  const user = await server.signUp(profile);
  async function send(files, fields = {}, ticket = {}) {
    const { url } = succeeded(await user.call('POST', '/links/start', ticket)).body;
    const form = new FormData();
    for (const content of [files].flat()) form.append('file', new Blob([content]), 'statement.csv');
    for (const [name, value] of Object.entries(fields)) form.append(name, String(value));
    return call(`${url}/statements`, 'POST', form);
  }
  return {
    server,
    user,
    send,
    add: async (...args) => succeeded(await send(...args)).body.statements,
    accounts: async () => (await user.sync()).all('account'),
    rows: async () => (await user.sync()).all('transaction').toSorted((a, b) => a.date.localeCompare(b.date)),
    undo: (id) => user.call('DELETE', `/accounts/${id}/last-import`),
  };
}

const confirming = (statements) => ({
  choices: JSON.stringify(Object.fromEntries(statements.map(({ key, choice }) => [key, choice]))),
});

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
    const months = ['09', '10', '11'].map((month) => csv(`2026-${month}-15,KROGER,-${month}.00`));
    await add(months.slice(0, 2), confirming(await add(months.slice(0, 2), { preview: true })));
    const [account, ...others] = await accounts();
    expect(others).toEqual([]);
    expect((await add(months[2], { preview: true }))[0].choice.accountId).toBe(account.id);
  });

  test('does not offer an account whose rows on those days are others', async () => {
    const { add } = await start();
    await add(csv('2026-11-02,KROGER,-5.00', '2026-11-28,SHELL,-6.00'), NAMED);
    const [{ account, candidates }] = await add(csv('2026-11-15,FEE,-1.00'), { preview: true });
    expect([account.id, candidates.length]).toEqual(['new', 1]);
  });
});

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
    ['2026-11-29', '2026-12-01', 'MARIANOS #00516', '-95.00'],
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

test('coverage reaches a near month’s edge but not past today, and the newest balance stays', async () => {
  const { add, accounts, server } = await start();
  server.clock.now = Date.UTC(2026, 10, 27, 17);
  await add(csv('2026-11-05,ALDI,-1.00', '2026-11-25,LIDL,-2.00'), NAMED);
  await add(csv('2026-09-10,ALDI,-1.00', '2026-09-20,LIDL,-2.00'), NAMED);
  await add(ofxOf([], { from: '2026-11-20', to: '2026-11-26', balance: 700 }), NAMED);
  await add(ofxOf([], { from: '2026-08-01', to: '2026-09-02', balance: 100 }), NAMED);
  const coverage = [
    { from: '2026-08-01', to: '2026-09-20' },
    { from: '2026-11-01', to: '2026-11-27' },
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

test('an upload is stored whole or not at all, samples included', async () => {
  const { server, user, send, rows } = await start();
  await server.services.ledgers.write(user.id, ({ draft }) => {
    draft.put('link', { id: 'link', provider: 'sample', institutionName: 'Sample', status: 'active' });
  });
  await server.addRows(user, [['2026-11-02', -9, 'MADE UP']]);
  const good = ofxOf([['2026-11-02', -5, 'ALDI']]);
  const fields = { ...NAMED, removeSamples: true };
  for (const bad of [UNCLEAR, csv('2026-11-02,LIDL,lots')])
    expect((await send([good, bad], fields)).status).toBe(422);
  expect((await send(good, { ...fields, preview: true })).body.hasSamples).toBe(true);
  expect(await rows()).toMatchObject([{ description: 'MADE UP' }]);
  expect((await send(good, fields)).body.hasSamples).toBe(false);
  expect(await rows()).toMatchObject([{ description: 'ALDI' }]);
});

test('a long file is read on another thread, with the same results and refusals', async () => {
  const { send, add } = await start();
  const long = csv(...Array.from({ length: 3000 }, () => '2026-11-16,PEETS COFFEE,-4.50'));
  expect(await add(long, NAMED)).toMatchObject([{ newCount: 3000, moneyOutCents: 1_350_000 }]);
  expect((await send(`${long}\n2026-11-31,ALDI,-1.00`, NAMED)).body.message).toContain('Line 3002');
});

test('a bad upload is refused with its cause', async () => {
  const { send } = await start();
  const file = csv('2026-11-16,PEETS,-4.50');
  expect((await send([], NAMED)).body.code).toBe('no_file');
  expect((await send(file, { accountType: 'piggy bank' })).body.message).toContain('accountType');
  expect((await send(file, { choices: '{' })).body.message).toContain('choices');
  expect((await send(Buffer.alloc(MAX_FILE_BYTES + 1), NAMED)).body.code).toBe('file_too_large');
  expect((await send(Buffer.alloc(MAX_FILE_BYTES * 1.2), NAMED)).body.code).toBe('file_too_large');
});
