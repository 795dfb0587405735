import { Worker } from 'node:worker_threads';
import { expect, test, vi } from 'vitest';
import { readFiles } from '../../import/formats/readFiles';
import { MAX_FILE_BYTES } from '../../import/formats/statement';
import { ofxOf } from '../../import/formats/testing';
import { csv, NAMED, start, UNCLEAR } from './testing';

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

test('cancelling ends the thread that reads', async () => {
  const terminate = vi.spyOn(Worker.prototype, 'terminate');
  const hangUp = new AbortController();
  const reading = readFiles([{ name: 'long.csv', bytes: Buffer.alloc(100_000, 'x') }], hangUp.signal);
  hangUp.abort(new Error('hung up'));
  await expect(reading).rejects.toThrow('hung up');
  expect(terminate).toHaveBeenCalledOnce();
});

test('a bad upload is refused with its cause', async () => {
  const { send } = await start();
  const file = csv('2026-11-16,PEETS,-4.50');
  expect((await send([], NAMED)).body.code).toBe('no_file');
  expect((await send(file, { accountType: 'piggy bank' })).body.message).toContain('accountType');
  expect((await send(file, { choices: '{' })).body.message).toContain('choices');
});

test('the size limit holds for one file, and for several together', async () => {
  const { send } = await start();
  const messageFor = async (...shares) => {
    const files = shares.map((share) => Buffer.alloc(Math.ceil(share * MAX_FILE_BYTES), '%PDF'));
    return (await send(files, NAMED)).body.message;
  };
  expect(await messageFor(1.000001)).toContain('statement.csv: A file can be at most 25 MB.');
  expect(await messageFor(0.4, 0.4)).toContain('statement.csv: A PDF statement');
  expect(await messageFor(0.6, 0.6)).toContain('An upload can be at most 25 MB');
});

test('a file that changed after its preview is read again', async () => {
  const { add, rows } = await start();
  await add(csv('2026-11-16,PEETS,-4.50'), { ...NAMED, preview: true });
  await add(csv('2026-11-16,PEETS,-5.50'), NAMED);
  expect(await rows()).toMatchObject([{ amountCents: 550 }]);
});

test('with skipRefused, a file that cannot be read is named and the others go on', async () => {
  const { send, rows } = await start();
  const torn = new File([csv('2026-11-02,LIDL,lots')], 'torn.csv');
  const fields = { ...NAMED, skipRefused: true };
  expect((await send(torn, fields)).status).toBe(422);
  const { body } = await send([torn, csv('2026-11-16,PEETS,-4.50')], fields);
  expect(body).toMatchObject({
    statements: [{ key: '1.0' }],
    refused: [{ message: expect.stringMatching(/^torn\.csv: /) }],
  });
  expect(await rows()).toHaveLength(1);
});

test('flipped signs are remembered for the account’s next file', async () => {
  const { add } = await start();
  const [{ purchaseSign }] = await add(csv('2026-10-16,PEETS,-4.50'), { ...NAMED, preview: true });
  expect(purchaseSign).toBe('negative');
  expect(await add(csv('2026-10-16,PEETS,-4.50'), { ...NAMED, signOverride: 'positive' })).toMatchObject([
    { moneyInCents: 450 },
  ]);
  expect(await add(csv('2026-11-16,PEETS,-5.50'), NAMED)).toMatchObject([{ moneyInCents: 550 }]);
});

test('rows new to an account that had data are news, and those of a first file are not', async () => {
  const { server, add } = await start();
  await add(ofxOf([['2026-11-20', -5, 'ALDI']]));
  const heard = vi.spyOn(
    server.services.features.find(({ onBankData }) => onBankData),
    'onBankData',
  );
  await add([ofxOf([['2026-11-02', -6, 'LATE']]), ofxOf([['2026-11-03', -7, 'FIRST']], { number: '777' })]);
  const told = heard.mock.calls.flatMap(([, , { added, isNews }]) =>
    added.map((row) => [row.description, isNews]),
  );
  heard.mockRestore();
  expect(told).toEqual([
    ['FIRST', false],
    ['LATE', true],
  ]);
});

test('a file that is added again with its signs swapped corrects its rows', async () => {
  const { add, send, rows, undo } = await start();
  const file = csv('2026-11-13,ALDI,5.00', '2026-11-14,LIDL,6.00', '2026-11-15,ZORBEX,-9.00');
  const amounts = async () => (await rows()).map(({ amountCents }) => amountCents);
  await add(file, { ...NAMED, signOverride: 'negative' });
  const preview = await send(file, { preview: true, signOverride: 'positive' });
  expect(preview.body.question.field).toBe('accountId');
  const [{ account }] = await add(file, { ...NAMED, signOverride: 'positive' });
  expect(await amounts()).toEqual([500, 600, -900]);
  await undo(account.id);
  expect(await amounts()).toEqual([-500, -600, 900]);
});
