import { once } from 'node:events';
import { connect } from 'node:net';
import { expect, onTestFinished, test, vi } from 'vitest';
import { startTestServer } from '../../testing/testServer';
import { call } from '../../testing/testUser';
import { MAX_BODY_BYTES, SLOWEST_BODY_MS } from './limits';

test('bad bodies get a coded error', async () => {
  const { url } = await startTestServer();
  const send = async (body: string, type = 'application/json') => {
    const reply = await fetch(`${url}/auth/sign-in`, {
      method: 'POST',
      body,
      headers: { 'content-type': type },
    });
    return [reply.status, (await reply.json()).code];
  };
  expect(await send('{"email":')).toEqual([400, 'bad_request']);
  expect(await send('[]')).toEqual([400, 'invalid_input']);
  expect(await send('<a/>', 'application/xml')).toEqual([415, 'unsupported_type']);
  expect(await send(JSON.stringify({ email: 'x'.repeat(MAX_BODY_BYTES) }))).toEqual([413, 'too_large']);
  expect(await call(`${url}/nowhere`, 'GET')).toMatchObject({ status: 404, body: { code: 'no_such_route' } });
});

test('an unreadable address gets a coded error, and an empty JSON body is no error', async () => {
  const user = await (await startTestServer()).signUp();
  for (const id of ['%zz', 'x'.repeat(200)]) {
    expect((await user.call('DELETE', `/goals/${id}`)).body).toEqual({
      code: 'bad_request',
      message: 'This request is malformed.',
    });
  }
  const headers = { 'content-type': 'application/json' };
  expect((await user.call('POST', '/auth/sign-out', undefined, headers)).status).toBe(200);
});

test('a body that never finishes is dropped', async () => {
  const { app, url } = await startTestServer();
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => void vi.useRealTimers());
  const socket = connect(Number(new URL(url).port), '127.0.0.1').resume();
  socket.write(
    'POST /auth/sign-in HTTP/1.1\r\nhost: a\r\ncontent-type: application/json\r\ncontent-length: 99\r\n\r\n{',
  );
  await once(app.server, 'request');
  await vi.advanceTimersByTimeAsync(SLOWEST_BODY_MS);
  await once(socket, 'close');
  expect(socket.bytesRead).toBe(0);
});

test('replies carry a content policy that works on plain HTTP, and are not cached or shared', async () => {
  const user = await (await startTestServer()).signUp();
  const { headers } = await user.call('GET', '/sync', undefined, { origin: 'https://elsewhere.example' });
  expect(headers.get('content-security-policy')).toMatch(/^default-src 'self';.*frame-ancestors 'self'$/);
  expect(headers.get('content-security-policy')).not.toContain('upgrade-insecure-requests');
  expect(Object.fromEntries(headers)).toMatchObject({
    'cache-control': 'no-store',
    'referrer-policy': 'no-referrer',
    'x-content-type-options': 'nosniff',
  });
  expect(headers.has('access-control-allow-origin')).toBe(false);
});

test('a named origin may send every kind of edit', async () => {
  const origin = 'http://localhost:8081';
  const { url } = await startTestServer({ env: { CORS_ORIGINS: origin } });
  const { headers } = await call(`${url}/profile`, 'OPTIONS', undefined, {
    origin,
    'access-control-request-method': 'PATCH',
  });
  expect(headers.get('access-control-allow-origin')).toBe(origin);
  expect(headers.get('access-control-allow-methods')).toMatch(/PUT, PATCH, DELETE/);
});

test('the OpenAPI document describes routes by the domain’s schemas', async () => {
  const { url } = await startTestServer();
  const { paths } = (await call(`${url}/openapi.json`, 'GET')).body;
  const edit = paths['/transactions/{id}'].patch;
  expect(edit.security).toEqual([{ bearer: [] }]);
  expect(JSON.stringify(edit.requestBody)).toContain('"groceries"');
  expect(JSON.stringify(paths['/sync'].get.responses[200])).toContain('"categorySource"');
  expect(paths['/auth/sign-up'].post.security).toEqual([]);
});
