import { expect, test } from 'vitest';
import { startTestServer } from '../../testing/testServer';
import { call, TestUser } from '../../testing/testUser';

test('an ordinary server has no demo', async () => {
  const { url } = await startTestServer();
  expect((await call(`${url}/auth/demo`, 'GET')).body).toEqual({ available: false });
  expect((await call(`${url}/auth/demo`, 'POST', { locale: 'en' })).status).toBe(404);
});

test('each visitor of a demo gets a household of their own, in their language', async () => {
  const { url } = await startTestServer({ demo: true });
  expect((await call(`${url}/auth/demo`, 'GET')).body).toEqual({ available: true });
  for (const [locale, homeCurrency, institutionName, goal] of [
    ['en', 'USD', 'Sample US Bank', 'Emergency fund'],
    ['fr-CA', 'CAD', 'Banque fictive canadienne', 'Fonds d’urgence'],
  ]) {
    const { body } = await call(`${url}/auth/demo`, 'POST', { locale, timeZone: 'America/Vancouver' });
    const ledger = await new TestUser(url, body.userId, body.token, { email: '', password: '' }).sync();
    expect(ledger.profile).toMatchObject({
      locale,
      homeCurrency,
      onboarded: true,
      timeZone: 'America/Vancouver',
    });
    expect(ledger.all('link')).toMatchObject([{ provider: 'sample', institutionName }]);
    expect(ledger.all('goal')).toMatchObject([{ name: goal }, {}, {}]);
    expect(ledger.months()).toHaveLength(13);
  }
});
