import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { DAY_MS } from '@savings-rate/domain/common/calendar';
import { describe, expect, it, onTestFinished } from 'vitest';
import { startTestServer } from '../../testing/testServer';
import { reword } from './model';

const RULE_BODY =
  'You spent $700 more than your income in October. Start with a plan in Budget for your largest category.';

async function household(env: Record<string, string> = {}) {
  const server = await startTestServer({ env });
  const user = await server.signUp();
  const [, purchase] = await server.addRows(
    user,
    [
      ['2026-10-02', 5000, 'FERNHILL LLC PAYROLL'],
      ['2026-10-12', -5700, 'Best Buy'],
    ],
    { mask: '4821', coverage: [{ from: '2026-10-01', to: '2026-11-27' }] },
  );
  const cards = async () => {
    await user.sync();
    await server.services.runner.runDue();
    return (await user.sync()).all('advice');
  };
  return { server, user, cards, purchase };
}

/** A chat-completions server that answers as the test says. */
async function standIn(answer: (asked: string, reply: ServerResponse) => void) {
  const requests: { url?: string; body: string }[] = [];
  const server = createServer(async (request, reply) => {
    const body = await text(request);
    requests.push({ url: request.url, body });
    answer(JSON.parse(body).messages.at(-1).content, reply);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close());
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return { url, requests, hangUp: () => server.closeAllConnections() };
}

const saying = (write: (asked: string) => string) => (asked: string, reply: ServerResponse) =>
  void reply.end(JSON.stringify({ choices: [{ message: { role: 'assistant', content: write(asked) } }] }));

describe('the daily card', () => {
  it('is one a day, of another kind the next day', async () => {
    const { server, cards } = await household();
    expect(await cards()).toMatchObject([{ date: '2026-11-27', kind: 'kept', body: RULE_BODY }]);
    expect(await cards()).toHaveLength(1);
    server.clock.now += DAY_MS;
    expect((await cards()).map(({ kind }) => kind)).toEqual(['kept', 'add_data']);
  });

  it('follows the language, keeps its feedback, and gives way when it is no longer true', async () => {
    const { user, cards, purchase } = await household();
    await cards();
    await user.edit('rateAdvice', { id: '2026-11-27', feedback: 'helpful' });
    await user.edit('editProfile', { locale: 'fr-CA' });
    expect(await cards()).toMatchObject([
      { locale: 'fr-CA', title: 'Plus de sorties que d’entrées', feedback: 'helpful' },
    ]);
    await user.edit('editTransaction', { id: purchase.id, excludedFromRate: true });
    expect(await cards()).toMatchObject([{ title: 'Épargnez ce que vous avez gardé', feedback: 'none' }]);
  });

  it('stays dismissed through an edit that makes it untrue', async () => {
    const { user, cards, purchase } = await household();
    await cards();
    await user.edit('rateAdvice', { id: '2026-11-27', feedback: 'dismissed' });
    await user.edit('editTransaction', { id: purchase.id, excludedFromRate: true });
    expect(await cards()).toMatchObject([{ feedback: 'dismissed' }]);
  });
});

describe('a self-hosted model', () => {
  it('words the card once, from aggregates alone', async () => {
    const model = await standIn(saying((asked) => `Good to know: ${asked}`));
    const { cards } = await household({ ADVICE_MODEL_URL: model.url });
    await cards();
    expect(await cards()).toMatchObject([{ body: `Good to know: ${RULE_BODY}` }]);
    expect(model.requests).toMatchObject([{ url: '/v1/chat/completions' }]);
    expect(model.requests[0]?.body).not.toMatch(/best buy|fernhill|4821|checking|example\.com/i);
  });

  it.each([
    ['changes a figure', saying((asked) => asked.replace('$700', '$750'))],
    ['turns more into less', saying((asked) => asked.replace('more', 'less'))],
    ['adds a figure', saying((asked) => `${asked} Save 20%!`)],
    ['fails', (_: string, reply: ServerResponse) => void reply.writeHead(500).end()],
    ['answers something else', (_: string, reply: ServerResponse) => void reply.end('<html>')],
  ])('that %s leaves the rule-based card', async (_, answer) => {
    const model = await standIn(answer);
    const { cards } = await household({ ADVICE_MODEL_URL: `${model.url}/v1/chat/completions` });
    expect(await cards()).toMatchObject([{ body: RULE_BODY }]);
    expect(model.requests).toHaveLength(1);
  });

  it('that never answers holds up no sync, and is given up on', async () => {
    const model = await standIn(() => undefined);
    const { user } = await household({ ADVICE_MODEL_URL: model.url });
    await expect.poll(async () => (await user.sync()).all('advice')).toMatchObject([{ body: RULE_BODY }]);
    const finding = { title: 'Fees', body: '$5', effectCents: 1 };
    await expect(reword({ url: model.url, name: undefined, timeoutMs: 200 }, 'en', finding)).rejects.toThrow(
      /timeout/,
    );
    model.hangUp();
  });
});
