import { RECORD_SCHEMAS, type Kind } from '@savings-rate/domain/records/kinds';
import { expect, test } from 'vitest';
import { linkSample } from '../../testing/sampleBank';
import { startTestServer } from '../../testing/testServer';
import { call, succeeded, type TestUser } from '../../testing/testUser';

// Every route is found through the OpenAPI document, so a new one is tried without being listed here.

const SECRET = 'zanzibar';
const PUBLIC_ROUTES =
  /^\/(health|auth\/(sign-up|sign-in|demo|reset|reset-code)$|webhooks\/|link\/\{ticket\})/;

const recordsOf = async (user: TestUser) => {
  const copy = await user.sync();
  return (Object.keys(RECORD_SCHEMAS) as Kind[]).flatMap((kind) => copy.all(kind));
};

async function operationsOf(url: string) {
  const { paths } = (await call(`${url}/openapi.json`, 'GET')).body;
  return Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, { security, requestBody }]) => ({
      path,
      method: method.toUpperCase(),
      isOpen: security.length === 0,
      fields: Object.keys(requestBody?.content['application/json']?.schema.properties ?? {}),
    })),
  );
}

test('only the routes that are meant to be open answer without a token', async () => {
  const { url } = await startTestServer();
  const operations = await operationsOf(url);
  expect(operations.length).toBeGreaterThan(30);
  for (const { method, path, isOpen } of operations) {
    expect(isOpen, path).toBe(PUBLIC_ROUTES.test(path));
    const { status } = await call(url + path.replace(/\{\w+\}/g, 'x'), method);
    if (!isOpen) expect(status, `${method} ${path}`).toBe(401);
    else if (path.includes('{ticket}')) expect(status, `${method} ${path}`).toBe(410);
  }
});

test('one user can neither read nor change another’s records on any route', async () => {
  const server = await startTestServer();
  const owner = await server.signUp({ email: `${SECRET}@example.com` });
  const stranger = await server.signUp();
  const linkId = await linkSample(server, owner);
  const [row] = await server.addRows(owner, [['2026-11-03', -120, `${SECRET} HARDWARE`]], {
    id: 'owned',
    name: SECRET,
  });
  const goal = {
    name: SECRET,
    targetCents: 100_000,
    startingCents: 0,
    priority: 1,
    currency: 'USD',
  } as const;
  succeeded(await owner.call('POST', '/goals', { id: 'goal', ...goal }));
  const contribution = { id: 'contribution', amountCents: 100, date: '2026-11-03' };
  succeeded(await owner.call('POST', '/goals/goal/contributions', contribution));
  succeeded(await owner.call('PATCH', '/alert-rules/new_subscription', {}));
  await owner.sync();
  await server.services.runner.runDue();
  const copy = await owner.sync();
  const before = await recordsOf(owner);

  const idIn: Record<string, string> = {
    accounts: 'owned',
    'alert-rules': 'new_subscription',
    advice: copy.all('advice')[0].id,
    billing: succeeded(await owner.call('POST', '/billing/checkout', { plan: 'pro' })).body.id,
    contributions: 'contribution',
    goals: 'goal',
    links: linkId,
    notices: 'notice',
    'recurring-charges': copy.all('recurringCharge')[0].id,
    transactions: row.id,
  };
  const ownersFields = { ids: [row.id], goalId: 'goal', linkId, accountId: 'owned' };
  const values: Record<string, unknown> = {
    ...ownersFields,
    id: 'new',
    name: 'Taken',
    claim: 'taken',
    contextId: 'joint',
    notes: 'taken',
    categoryId: 'dining',
    feedback: 'helpful',
    status: 'ignored',
    outcome: 'approved',
    includeInRate: false,
    amountCents: 100,
    date: '2026-11-03',
    lines: [6000, 6000].map((amountCents) => ({ categoryId: 'dining', amountCents })),
    allocations: [{ goalId: 'goal', amountCents: 100 }],
  };

  const operations = (await operationsOf(server.url)).filter(
    ({ isOpen, path }) => !isOpen && path !== '/auth/sign-out',
  );
  for (const { method, path, fields } of operations) {
    // An alert rule's id is its kind, the same for every user.
    const namesOwnersRecord =
      /(?<!alert-rules\/)\{(id|goalId)\}/.test(path) || fields.some((field) => field in ownersFields);
    const id = idIn[path.split('/')[1]];
    const url = path.replace(
      /\{(\w+)\}/g,
      (_, name) => ({ month: '2026-11', categoryId: 'dining' })[name] ?? id,
    );
    const body = Object.fromEntries(fields.map((field) => [field, values[field]]));
    const reply = await stranger.call(method, url, method === 'GET' ? undefined : body);
    expect(reply.text.toLowerCase(), `${method} ${path}`).not.toContain(SECRET);
    expect(reply.status, `${method} ${path}`).toBeLessThan(500);
    // Deleting what is already gone may succeed, so that a repeat is harmless.
    if (namesOwnersRecord)
      expect(method === 'DELETE' ? [200, 404] : [404, 410], `${method} ${path}`).toContain(reply.status);
  }

  const file = 'Date,Description,Withdrawals,Deposits\n2026-11-16,SHOP,1.00,\n';
  expect((await stranger.upload('a.csv', file, { accountId: 'owned' })).status).toBe(404);
  expect(await recordsOf(owner)).toEqual(before);
  expect(JSON.stringify(await recordsOf(stranger)).toLowerCase()).not.toContain(SECRET);
});
