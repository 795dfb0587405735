import { DAY_MS } from '@savings-rate/domain/common/calendar';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { aRow, CARD, CHECKING, ScriptedBank, transactionsOf } from '../../testing/scriptedBank';
import { startTestServer } from '../../testing/testServer';
import { succeeded } from '../../testing/testUser';
import { linksFeature } from './feature';

async function linked(...pages: ScriptedBank['pages']) {
  const server = await startTestServer();
  const user = await server.signUp();
  const bank = new ScriptedBank(server);
  bank.pages = pages;
  const linkId = await bank.link(user);
  const news = async (...more: ScriptedBank['pages']) => {
    bank.pages.push(...more);
    await bank.announce();
    return transactionsOf(user);
  };
  return { server, user, bank, linkId, news };
}

const hold = aRow('hold', { pending: true, amountCents: 10_000, description: 'BISTRO NORD' });
const posted = aRow('meal', {
  pendingId: 'hold',
  amountCents: 12_000,
  description: 'BISTRO NORD',
  postedDate: '2026-11-22',
});

describe('a sync', () => {
  test('reads every page, and covers each account from its first row to the day of the sync', async () => {
    const { user, server, news } = await linked(
      { added: [aRow('a')] },
      { added: [aRow('b', { date: '2026-09-03' })] },
    );
    const coverage = async () => (await user.sync()).all('account').map((account) => account.coverage);
    expect(await transactionsOf(user)).toHaveLength(2);
    expect(await coverage()).toEqual([[{ from: '2026-09-03', to: '2026-11-27' }], []]);
    server.clock.now += 20 * DAY_MS;
    await news();
    expect(await coverage()).toEqual([[{ from: '2026-09-03', to: '2026-12-17' }], []]);
  });

  test('changes a modified row in place and deletes a removed one', async () => {
    const { user, news } = await linked({ added: [aRow('a'), aRow('b')] });
    const { id } = (await transactionsOf(user))[0]!;
    await user.edit('editTransaction', { id, categoryId: 'health', notes: 'mine' });
    const rows = await news({
      modified: [aRow('a', { amountCents: 1250 })],
      removedIds: ['b', 'never-seen'],
    });
    expect(rows).toMatchObject([{ id, amountCents: 1250, categoryId: 'health', notes: 'mine' }]);
  });

  test('keeps two identical purchases, and a row sent twice once', async () => {
    const twin = (id: string) => aRow(id, { description: 'BUS FARE' });
    const { news } = await linked({ added: [twin('a')] });
    expect(await news({ added: [twin('a'), twin('b')] }, { added: [twin('b')] })).toHaveLength(2);
  });

  test('keeps only the last four digits of account numbers', async () => {
    const { user, bank, news } = await linked();
    bank.listed = [{ ...CHECKING, name: 'Account 000123456789', mask: '000123456789' }];
    const [row] = await news({ added: [aRow('a', { description: 'TRANSFER TO SAVINGS 9876543210' })] });
    expect(row!.description).toBe('TRANSFER TO SAVINGS XXXX3210');
    expect((await user.sync()).require('account', row!.accountId)).toMatchObject({
      name: 'Account XXXX6789',
      mask: '6789',
    });
  });

  test('calls rows news only when they are not history', async () => {
    const heard = vi.spyOn(linksFeature, 'onBankData');
    onTestFinished(() => heard.mockRestore());
    const { user, bank, linkId, news } = await linked({ added: [aRow('first')] });
    await news({ added: [aRow('fresh', { date: '2026-11-27' }), aRow('late', { date: '2025-03-01' })] });
    bank.renumber([
      { added: [aRow('relinked', { accountId: 'chk+', date: '2026-11-26', amountCents: 77 })] },
    ]);
    await bank.link(user, linkId);
    const told = heard.mock.calls.flatMap(([, , { added, isNews }]) =>
      added.map((row) => [row.description, isNews]),
    );
    expect(Object.fromEntries(told)).toEqual({
      'SHOP first': false,
      'SHOP late': false,
      'SHOP fresh': true,
      'SHOP relinked': false,
    });
  });
});

describe('a pending row', () => {
  test.each([
    ['on one page', [{ added: [posted], removedIds: ['hold'] }]],
    ['a page after its removal', [{ removedIds: ['hold'] }, {}, { added: [posted] }]],
    ['a page before its removal', [{ added: [posted] }, { removedIds: ['hold'] }]],
    ['with no removal', [{ added: [posted] }]],
    [
      'and is then modified',
      [{ added: [posted], removedIds: ['hold'] }, { modified: [{ ...posted, pendingId: null }] }],
    ],
    ['under the same id', [{ modified: [{ ...posted, id: 'hold' }] }]],
  ])('keeps our id and the user’s edits when it posts %s', async (_, pages) => {
    const { user, news } = await linked({ added: [hold] });
    const { id } = (await transactionsOf(user))[0]!;
    const lines = (dining: number) => [
      { categoryId: 'dining', amountCents: dining },
      { categoryId: 'leisure', amountCents: 3000 },
    ];
    succeeded(await user.edit('editTransaction', { id, notes: 'birthday' }));
    succeeded(await user.call('PUT', `/transactions/${id}/split`, { lines: lines(7000) }));
    const rows = await news(...pages);
    expect(rows).toMatchObject([{ id, amountCents: 12_000, notes: 'birthday', splits: lines(9000) }]);
    expect(rows[0]!.pending).toBeUndefined();
  });

  test('is never stored when it posts within the same sync', async () => {
    const { user } = await linked({ added: [posted] }, { added: [hold] });
    expect(await transactionsOf(user)).toMatchObject([{ amountCents: 12_000 }]);
  });

  test('goes when the bank drops the hold', async () => {
    const { news } = await linked({ added: [hold] });
    expect(await news({ removedIds: ['hold'] })).toEqual([]);
  });
});

describe('relinking', () => {
  const again = (row: ReturnType<typeof aRow>, id: string) => ({
    ...row,
    id,
    accountId: `${row.accountId}+`,
    pendingId: null,
  });

  test.each(['Reconnect', 'a new link'])('by %s adds nothing twice, though every id changed', async (way) => {
    const fare = aRow('fare-1', { description: 'BUS FARE', amountCents: 275 });
    const old = aRow('old', { date: '2025-01-05' });
    const dropped = aRow('dropped', { pending: true, amountCents: 100, description: 'HOTEL HOLD' });
    const { server, user, bank, linkId } = await linked({
      added: [fare, { ...fare, id: 'fare-2' }, hold, old, dropped],
    });
    const before = await transactionsOf(user);
    await user.edit('editTransaction', { id: before[0]!.id, notes: 'birthday' });

    // One new id is an old row's, as ids need only be unique within an item.
    const history = [again(fare, 'x'), again(fare, 'old'), again(posted, 'z')];
    bank.renumber([{ added: [...history, again(aRow('new', { date: '2026-11-26' }), 'w')] }]);
    expect(await bank.link(user, way === 'Reconnect' ? linkId : undefined)).toBe(linkId);

    const after = await transactionsOf(user);
    expect(after.map((row) => row.description)).toEqual([
      'BISTRO NORD',
      'BUS FARE',
      'BUS FARE',
      'SHOP new',
      'SHOP old',
    ]);
    expect(after[0]).toMatchObject({ id: before[0]!.id, amountCents: 12_000, notes: 'birthday' });
    expect((await user.sync()).count('account')).toBe(2);
    await server.services.runner.runDue();
    expect(bank.revokedItemIds).toEqual(['item-1']);
  });

  test('adds nothing twice when the history comes in a later sync', async () => {
    const { user, bank, linkId, news } = await linked({ added: [aRow('a')] });
    bank.renumber([]);
    await bank.link(user, linkId);
    expect(await news({ added: [again(aRow('a'), 'x')] })).toHaveLength(1);
    expect(await news({ added: [again(aRow('a'), 'a second purchase')] })).toHaveLength(2);
  });

  test('a partner’s login at the same bank does not bring the joint account again', async () => {
    const { user, bank, linkId } = await linked({ added: [aRow('joint')] });
    bank.listed = [CHECKING, { ...CARD, mask: '3333' }];
    bank.renumber([{ added: [again(aRow('joint'), 'x'), again(aRow('own', { accountId: CARD.id }), 'y')] }]);
    expect(await bank.link(user)).not.toBe(linkId);
    expect((await transactionsOf(user)).map((row) => row.description)).toEqual(['SHOP joint', 'SHOP own']);
    expect(
      (await user.sync())
        .all('account')
        .map(({ mask }) => mask)
        .sort(),
    ).toEqual(['1111', '2222', '3333']);
  });
});
