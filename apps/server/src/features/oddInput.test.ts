import { expect, test } from 'vitest';
import { startTestServer } from '../testing/testServer';

// Routes and fields come from the OpenAPI document, so a new one is tried without being listed here.

const ODD_TEXTS = ['', '🏠', 'a\0b', '1000-01', '2999-12', '1000-01-01', '2999-12-31', '9999-12-31'];
const ODD_VALUES = [...ODD_TEXTS, '\ud83d', null, 0, -1, 1, 0.5, 1e11, 1e308, true, [], [null], {}];
const ODD_BODIES = [undefined, '', 'null', '[]', '"text"', '{'];
/** They would end the test's own sign-in or link page. */
const SKIPPED = ['/auth/sign-out', '/auth/password', '/account'];

test('odd input to any route is taken or refused with its cause, and the data still reads', async () => {
  const server = await startTestServer();
  const user = await server.signUp();
  const [row] = await server.addRows(user, [['2026-11-03', -12, 'CORNER SHOP']]);
  await user.edit('createGoal', { id: 'goal', name: 'Trip', targetCents: 100 });
  const ticket = (await user.call('POST', '/links/start', {})).body.url.split('/').at(-1);
  const plain = {
    ...user.login,
    ticket,
    goalId: 'goal',
    ids: [row.id],
    month: '2026-11',
    categoryId: 'dining',
    name: 'Name',
    targetCents: 100,
    amountCents: 5,
    plannedCents: 5,
    locale: 'en',
    homeCurrency: 'USD',
    provider: 'sample',
    handoff: 'us',
  };
  const idIn = { transactions: row.id, goals: 'goal', 'alert-rules': 'amount_over' };

  let count = 0;
  async function send(method, url: string, payload?: string) {
    count += 1;
    const type = payload !== undefined && { 'content-type': 'application/json' };
    const headers = { authorization: `Bearer ${user.token}`, ...type };
    const reply = await fetch(server.url + url, { method: method.toUpperCase(), body: payload, headers });
    const body = await reply.text();
    const request = `${method} ${url} ${payload}`;
    expect(reply.status, request).toBeLessThan(500);
    if (reply.status >= 400) expect(body, request).toMatch(/^\{"code":"\w+","message":"|^<!doctype html>/);
  }

  for (const [path, operations] of Object.entries((await user.call('GET', '/openapi.json')).body.paths)) {
    if (SKIPPED.includes(path)) continue;
    for (const [method, { parameters = [], requestBody }] of Object.entries(operations)) {
      const { required = [], properties = {} } = requestBody?.content['application/json']?.schema ?? {};
      const id = method === 'delete' ? 'gone' : (idIn[path.split('/')[1]] ?? 'gone');
      const urlWith = (odd = {}) => path.replace(/\{(\w+)\}/g, (_, name) => ({ ...plain, id, ...odd })[name]);
      const bodyWith = (odd = {}) => {
        const fields = required.map((name) => [name, name === 'id' ? `new${count}` : plain[name]]);
        return method === 'get' ? undefined : JSON.stringify({ ...Object.fromEntries(fields), ...odd });
      };

      for (const { name, in: place } of parameters) {
        for (const text of ODD_TEXTS.map(encodeURIComponent)) {
          if (place === 'path') await send(method, urlWith({ [name]: text }), bodyWith());
          if (place === 'query') await send(method, `${urlWith()}?${name}=${text}`);
        }
      }
      for (const body of method === 'get' ? [] : ODD_BODIES) await send(method, urlWith(), body);
      for (const name of Object.keys(properties)) {
        for (const value of ODD_VALUES) await send(method, urlWith(), bodyWith({ [name]: value }));
      }
    }
  }

  expect(count).toBeGreaterThan(1000);
  for (const path of ['/sync', '/rate', '/export.csv', '/export/goals.csv', '/export/contributions.csv']) {
    expect((await user.call('GET', path)).status, path).toBe(200);
  }
}, 120_000);
