import { expect, it } from 'vitest';
import { startTestServer } from '../../testing/testServer';

async function start() {
  const server = await startTestServer();
  return { server, user: await server.signUp() };
}

it('gives a recategorised coffee payee’s next synced transaction the user’s category', async () => {
  const { server, user } = await start();
  const [first] = await server.addRows(user, [['2026-11-03', -5.25, 'SQ *BLUE BOTTLE #0412 OAKLAND CA']]);
  expect(first).toMatchObject({ payee: 'Blue Bottle', categoryId: 'coffee', categorySource: 'ai' });

  await user.edit('editTransaction', { id: first!.id, categoryId: 'dining' });
  const [next, other] = await server.addRows(user, [
    ['2026-11-20', -6.5, 'BLUE BOTTLE COFFEE 0977 SAN JOSE CA'],
    ['2026-11-20', -4.5, 'SQ *DOE COFFEE OAKLAND CA'],
  ]);
  const copy = await user.sync();
  expect(copy.require('transaction', next!.id)).toMatchObject({ categoryId: 'dining', reason: 'lesson' });
  expect(copy.require('transaction', other!.id).categoryId).toBe('coffee');
  expect(copy.require('transaction', first!.id)).toMatchObject({
    categoryId: 'dining',
    categorySource: 'user',
  });
});

it('keeps pay out of a lesson taught on the employer’s shop, and takes its refunds along', async () => {
  const { server, user } = await start();
  const [purchase] = await server.addRows(user, [['2026-11-03', -40, 'POS PURCHASE TARGET T-0042']]);
  await user.edit('editTransaction', { id: purchase!.id, categoryId: 'groceries' });
  const later = await server.addRows(user, [
    ['2026-11-06', 900, 'TARGET CORP DIR DEP'],
    ['2026-11-07', 15, 'PURCHASE RETURN TARGET T-0042'],
  ]);
  expect(later.map(({ categoryId }) => categoryId)).toEqual(['pay', 'groceries']);
});

it('turns a card payment into a transfer when the card arrives, and back when it is unlinked', async () => {
  const { server, user } = await start();
  const [payment] = await server.addRows(user, [['2026-11-10', -300, 'AMEX EPAYMENT']]);
  const category = async () => (await user.sync()).require('transaction', payment!.id).categoryId;
  expect(await category()).toBe('debt');

  const card = { id: 'card', linkId: 'other', type: 'credit', mask: '2222' } as const;
  await server.addRows(user, [['2026-11-11', 300, 'PAYMENT THANK YOU']], card);
  expect(await category()).toBe('transfer');

  await user.call('DELETE', '/accounts/card');
  expect(await category()).toBe('debt');
});
