import { setImmediate as nextTurn } from 'node:timers/promises';
import { describe, expect, test, vi } from 'vitest';
import { LoginExpired } from '../../import/providers/provider';
import { MINUTE_MS } from '../../platform/http/limits';
import { aRow, CARD, ScriptedBank, transactionsOf } from '../../testing/scriptedBank';
import { startTestServer } from '../../testing/testServer';
import { call } from '../../testing/testUser';
import { deleteUser } from '../auth/users';
import { revokeLinks } from './revoke';

async function linked() {
  const server = await startTestServer();
  const user = await server.signUp();
  const bank = new ScriptedBank(server);
  bank.pages = [{ added: [aRow('a'), aRow('b', { accountId: CARD.id })] }];
  const linkId = await bank.link(user);
  const wait = async (minutes: number) => {
    for (let minute = 0; minute < minutes; minute += 1) {
      server.clock.now += MINUTE_MS;
      await server.services.runner.runDue();
    }
  };
  await wait(1);
  bank.askedCursors.length = 0;
  const refresh = (body = {}) => user.call('POST', '/links/refresh', body);
  const status = async () => (await user.sync()).require('link', linkId).status;
  return { server, user, bank, linkId, wait, refresh, status };
}

const failWith = (error: Error) => () => Promise.reject(error);

/** Makes the bank hang until the returned function is called. */
function stall(bank: ScriptedBank) {
  let release!: () => void;
  const released = new Promise<void>((resolve) => (release = resolve));
  bank.beforePage = () => released;
  return release;
}

describe('refreshing', () => {
  test('on opening the app asks the bank only after 15 minutes, and by hand always', async () => {
    const { server, bank, refresh } = await linked();
    server.clock.now += 14 * MINUTE_MS;
    await refresh({ onlyIfStale: true });
    expect(bank.askedCursors).toEqual([]);
    server.clock.now += 2 * MINUTE_MS;
    expect((await refresh({ onlyIfStale: true })).body).toEqual({ syncing: false });
    await refresh();
    expect(bank.askedCursors).toEqual(['1', '1']);
  });

  test('leaves statement files alone', async () => {
    const server = await startTestServer();
    const user = await server.signUp();
    await server.addRows(user, [['2026-11-02', -5, 'CORNER SHOP']]);
    await user.sync();
    expect((await user.call('POST', '/links/refresh')).status).toBe(200);
    expect((await user.syncPage()).changes.filter(({ kind }) => kind === 'link')).toEqual([]);
  });

  test('a slow bank holds up neither the reply nor an edit, and its rows come later', async () => {
    const { server, user, bank, refresh } = await linked();
    bank.pages.push({ added: [aRow('c')] });
    const release = stall(bank);
    expect((await refresh()).body).toEqual({ syncing: true });
    const { id } = (await transactionsOf(user))[0]!;
    expect((await user.edit('editTransaction', { id, notes: 'meanwhile' })).status).toBe(200);
    release();
    await server.services.runner.runDue();
    expect(await transactionsOf(user)).toMatchObject([{ notes: 'meanwhile' }, {}, {}]);
  });

  test('many at once take turns and add a row once', async () => {
    const { server, user, bank, refresh } = await linked();
    // SQLite serves one server.
    const other = server.env.DATABASE_URL ? await startTestServer({ env: server.env }) : server;
    bank.joinServer(other);
    bank.pages.push({ added: [aRow('c')] });
    let [running, mostRunning] = [0, 0];
    bank.beforePage = async () => {
      mostRunning = Math.max(mostRunning, (running += 1));
      for (let turn = 0; turn < 200; turn += 1) await nextTurn();
      running -= 1;
    };
    const elsewhere = () => user.call('POST', `${other.url}/links/refresh`, {});
    await Promise.all([refresh(), elsewhere(), refresh(), elsewhere(), refresh(), elsewhere()]);
    await Promise.all([server, other].map(({ services }) => services.runner.runDue()));
    expect(mostRunning).toBe(1);
    expect(await transactionsOf(user)).toHaveLength(3);
  });
});

describe('a webhook', () => {
  test('may repeat', async () => {
    const { user, bank } = await linked();
    bank.pages.push({ added: [aRow('c')] });
    const replies = await Promise.all([bank.announce(), bank.announce(), bank.announce()]);
    expect(replies.map(({ status }) => status)).toEqual([200, 200, 200]);
    expect(await transactionsOf(user)).toHaveLength(3);
  });

  test('starts nothing with a wrong signature, an unknown item or an unknown provider', async () => {
    const { server, bank } = await linked();
    expect((await bank.announce('wrong')).body.code).toBe('bad_signature');
    bank.itemId = 'unknown';
    expect((await bank.announce()).status).toBe(200);
    expect((await call(`${server.url}/webhooks/other`, 'POST', {})).status).toBe(404);
    expect(bank.askedCursors).toEqual([]);
  });

  test('that comes during a sync gets a sync of its own', async () => {
    const { server, user, bank } = await linked();
    const release = stall(bank);
    const send = () => call(`${server.url}/webhooks/scripted`, 'POST', bank.itemId, { signature: 'good' });
    await send();
    await expect.poll(() => bank.askedCursors).toHaveLength(1);
    bank.pages.push({ added: [aRow('c')] });
    await send();
    release();
    await server.services.runner.runDue();
    expect(await transactionsOf(user)).toHaveLength(3);
  });
});

describe('a bank that fails', () => {
  test('between pages stores nothing, and is asked again from the old cursor', async () => {
    const { user, bank, wait, refresh, status } = await linked();
    bank.pages.push({ added: [aRow('c')] }, { added: [aRow('d')] });
    bank.beforePage = (index) => index === 2 && Promise.reject(new Error('connection reset'));
    await refresh();
    expect([(await transactionsOf(user)).length, await status()]).toEqual([2, 'active']);
    bank.beforePage = () => undefined;
    await wait(1);
    expect(bank.askedCursors).toEqual(['1', '2', '1', '2']);
    expect(await transactionsOf(user)).toHaveLength(4);
  });

  test('for good needs reconnecting after the retries, until a good sync', async () => {
    const { user, bank, wait, refresh, status } = await linked();
    bank.beforePage = failWith(new Error('unreachable'));
    await refresh();
    await refresh();
    await wait(3);
    expect(await status()).toBe('active');
    await wait(13);
    expect(bank.askedCursors).toHaveLength(2 + 6);
    expect([(await transactionsOf(user)).length, await status()]).toEqual([2, 'needs_reauth']);
    bank.beforePage = () => undefined;
    await refresh({ onlyIfStale: true });
    expect(await status()).toBe('active');
  });

  test('by refusing needs reconnecting at once, with one notice, until Reconnect', async () => {
    const { user, bank, linkId, refresh, status } = await linked();
    bank.beforePage = failWith(new LoginExpired());
    await refresh();
    await refresh();
    expect([(await transactionsOf(user)).length, await status()]).toEqual([2, 'needs_reauth']);
    expect((await user.sync()).all('notice')).toMatchObject([
      { title: 'Reconnect Scripted Bank', about: { kind: 'link', id: linkId } },
    ]);
    bank.beforePage = () => undefined;
    await bank.link(user, linkId);
    expect([await status(), (await user.sync()).count('notice')]).toEqual(['active', 0]);
  });

  test('while being linked leaves no link and no access behind', async () => {
    const server = await startTestServer();
    const user = await server.signUp();
    const bank = new ScriptedBank(server);
    vi.spyOn(bank, 'accounts').mockRejectedValue(new Error('unreachable'));
    await expect(bank.link(user)).rejects.toMatchObject({ code: 'bank_unreachable' });
    await server.services.runner.runDue();
    expect([(await user.sync()).count('link'), bank.revokedItemIds]).toEqual([0, ['item-1']]);
  });
});

describe('unlinking', () => {
  test('a bank removes its records and revokes its access, even if the bank is down at first', async () => {
    const { user, bank, linkId, wait } = await linked();
    vi.spyOn(bank, 'revoke').mockRejectedValueOnce(new Error('unreachable'));
    expect((await user.call('DELETE', `/links/${linkId}`)).status).toBe(200);
    const ledger = await user.sync();
    expect([ledger.count('link'), ledger.count('account'), ledger.count('transaction')]).toEqual([0, 0, 0]);
    await wait(2);
    await bank.announce();
    expect([bank.revokedItemIds, bank.askedCursors]).toEqual([['item-1'], []]);
  });

  test('a bank during its sync leaves nothing of it', async () => {
    const { server, user, bank, linkId, refresh } = await linked();
    bank.pages.push({ added: [aRow('c')] });
    bank.beforePage = () => user.call('DELETE', `/links/${linkId}`);
    await refresh();
    await server.services.runner.runDue();
    const ledger = await user.sync();
    expect([ledger.count('link'), ledger.count('account'), ledger.count('transaction')]).toEqual([0, 0, 0]);
  });

  test('an account holds through syncs and Reconnect, until the bank is linked anew', async () => {
    const { user, bank, linkId, refresh } = await linked();
    const masks = async () =>
      (await user.sync())
        .all('account')
        .map(({ mask }) => mask)
        .sort();
    await user.call('DELETE', `/accounts/${(await transactionsOf(user))[1]!.accountId}`);
    bank.pages.push({ added: [aRow('c', { accountId: CARD.id })] });
    await refresh();
    bank.renumber([{ added: [aRow('b', { accountId: `${CARD.id}+` })] }]);
    await bank.link(user, linkId);
    expect([await masks(), (await transactionsOf(user)).length]).toEqual([['1111'], 1]);
    await bank.link(user);
    expect([await masks(), (await transactionsOf(user)).length]).toEqual([['1111', '2222'], 2]);
  });

  test('the last account revokes the link', async () => {
    const { user, bank, wait } = await linked();
    for (const { id } of (await user.sync()).all('account')) {
      expect(bank.revokedItemIds).toEqual([]);
      await user.call('DELETE', `/accounts/${id}`);
      await wait(1);
    }
    expect([(await user.sync()).count('link'), bank.revokedItemIds]).toEqual([0, ['item-1']]);
  });

  test('for a user who is then deleted still reaches the bank', async () => {
    const { server, user, bank, wait } = await linked();
    await revokeLinks(server.services, user.id);
    await deleteUser(server.services, user.id);
    await wait(1);
    expect(bank.revokedItemIds).toEqual(['item-1']);
    expect(server.logLines.join()).not.toContain('secret-token');
  });
});
