import { expect, it } from 'vitest';
import { startTestServer, type BriefRow } from '../../testing/testServer';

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

it('keeps a lesson when a third deposit makes its payee look like an employer', async () => {
  const { server, user } = await start();
  const deposit = (month: string): BriefRow => [`2026-${month}-20`, 1487.32, 'HALVORSEN LLC ACH CREDIT'];
  const [first] = await server.addRows(user, [deposit('08'), deposit('09')]);
  await user.edit('editTransaction', { id: first!.id, categoryId: 'transfer' });
  const [third] = await server.addRows(user, [deposit('10')]);
  expect(third).toMatchObject({ categoryId: 'transfer', guess: { reason: 'regular_deposit' } });
});

it('does not let an answer about $50 settle $2,000 under the same bare wording', async () => {
  const { server, user } = await start();
  const bare = (day: string, dollars: number): BriefRow => [
    `2026-${day}`,
    -dollars,
    'USAA FUNDS TRANSFER DB',
  ];
  const [small] = await server.addRows(user, [bare('10-16', 50)]);
  await user.edit('editTransaction', { id: small!.id, categoryId: 'transfer' });
  const later = await server.addRows(user, [bare('11-16', 50), bare('11-04', 2000)]);
  expect(later.map(({ doubt }) => doubt)).toEqual([undefined, 'always']);
});

it('settles both sides of a cheque to oneself with one answer, and the next one with none', async () => {
  const { server, user } = await start();
  const savings = { id: 'savings', type: 'savings', mask: '4444' } as const;
  const [cheque] = await server.addRows(user, [['2026-10-10', -800, 'CHECK 104']]);
  await server.addRows(user, [['2026-10-11', 800, 'MOBILE DEPOSIT']], savings);
  await user.edit('editTransaction', { id: cheque!.id, categoryId: 'transfer' });
  await server.addRows(user, [['2026-11-11', 800, 'MOBILE DEPOSIT']], savings);
  await server.addRows(user, [['2026-11-10', -800, 'CHECK 105']]);
  const rows = (await user.sync()).all('transaction');
  expect(rows.map(({ categoryId, doubt }) => [categoryId, doubt])).toEqual(
    Array(4).fill(['transfer', undefined]),
  );
});

it('doubts an old debit more once its payee sends money', async () => {
  const { server, user } = await start();
  const [debit] = await server.addRows(user, [['2026-09-10', -31.5, 'ZORBEX']]);
  await server.addRows(user, [['2026-11-10', 300, 'ZORBEX']]);
  expect([debit!.doubt, (await user.sync()).require('transaction', debit!.id).doubt]).toEqual([
    'if_large',
    'always',
  ]);
});

it('counts a purchase once when its wallet is added later, whatever is imported after that', async () => {
  const { server, user } = await start();
  const [charge] = await server.addRows(user, [['2026-11-11', -350, 'PAYPAL *IKEA']]);
  const reason = async () => (await user.sync()).require('transaction', charge!.id).reason;
  await server.addRows(user, [['2026-11-10', -350, 'IKEA']], {
    id: 'wallet',
    name: 'PayPal',
    mask: undefined,
  });
  await server.addRows(user, [['2026-11-20', -9, 'SAFEWAY']]);
  expect(await reason()).toBe('wallet');
  await user.call('DELETE', '/accounts/wallet');
  expect(await reason()).toBe('merchant');
});

it('teaches rent paid through a wallet to like sums, and not to the wallet’s other payments', async () => {
  const { server, user } = await start();
  const [rent] = await server.addRows(user, [['2026-10-10', -1400, 'VENMO PAYMENT']]);
  await user.edit('editTransaction', { id: rent!.id, categoryId: 'housing' });
  const later = await server.addRows(user, [
    ['2026-11-10', -1400, 'VENMO PAYMENT'],
    ['2026-11-11', -30, 'VENMO PAYMENT'],
  ]);
  expect(later.map(({ categoryId }) => categoryId)).toEqual(['housing', 'other']);
});
