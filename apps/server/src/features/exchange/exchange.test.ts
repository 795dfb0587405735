import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { DAY_MS } from '@savings-rate/domain/common/calendar';
import { STARTING_RATES } from '@savings-rate/domain/common/exchange';
import { expect, onTestFinished, test } from 'vitest';
import { scratchFolder } from '../../testing/scratch';
import { startTestServer, type TestServer } from '../../testing/testServer';

const observations = (...rows: [string, string?][]) =>
  JSON.stringify({
    observations: rows.map(([d, v]) => ({ d, FXUSDCAD: v === undefined ? undefined : { v } })),
  });

async function ratesAfter({ clock, services }: TestServer, ms = 0) {
  clock.now += ms;
  await services.runner.runDue();
  return (await services.exchangeRates.current()).table;
}

async function withFile(content: string) {
  const file = join(scratchFolder(), 'rates.json');
  writeFileSync(file, content);
  return { file, server: await startTestServer({ env: { RATES_SOURCE: file } }) };
}

test('a file is merged into the table each day, and reaches devices', async () => {
  const first = observations(
    ['2026-11-27', '1.4301'],
    ['2026-11-26'],
    ['2026-11-25', '1.42'],
    ['2026-11-24', ''],
  );
  const { file, server } = await withFile(`\ufeff${first}`);
  const user = await server.signUp();
  await user.sync();
  const merged = [...STARTING_RATES.slice(0, -1), ['2026-11-25', 14_200], ['2026-11-27', 14_301]];
  expect(await ratesAfter(server)).toEqual(merged);
  writeFileSync(file, observations(['2026-11-28', '1.4350']));
  expect(await ratesAfter(server, DAY_MS)).toEqual([...merged, ['2026-11-28', 14_350]]);
  expect((await user.sync()).rates.at(-1)).toEqual(['2026-11-28', 14_350]);
});

test.each([
  ['not JSON', '<html>Maintenance</html>', 'is not valid JSON'],
  ['of another shape', '{"rates":{}}', 'is not a list'],
  ['of another series', observations(['2026-11-26', '0.70']).replace('USDCAD', 'CADUSD'), 'has no FXUSDCAD'],
  [
    'wrong in a rate',
    observations(['2026-11-26', '1.43'], ['2026-11-27', '143']),
    '1.FXUSDCAD.v” is not a number',
  ],
  ['not a number in a rate', observations(['2026-11-26', true]), 'is not a number'],
  ['wrong in a day', observations(['11/26/2026', '1.43']), 'is not a day'],
])('a source that is %s leaves the last known rates, and says why', async (_, content, cause) => {
  const { server } = await withFile(content);
  expect(await ratesAfter(server)).toEqual(STARTING_RATES);
  expect(server.logLines.find((line) => line.includes('RATES_SOURCE cannot be read'))).toContain(cause);
});

test('a URL that is down is tried again', async () => {
  const replies = [503, 200, 200];
  const bodies = ['', observations(['2026-11-27', '1.4301']), observations()];
  const source = createServer((_, reply) => reply.writeHead(replies.shift()!).end(bodies.shift()));
  await once(source.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void source.close().closeAllConnections());
  const RATES_SOURCE = `http://127.0.0.1:${(source.address() as AddressInfo).port}/rates`;
  const server = await startTestServer({ env: { RATES_SOURCE } });
  expect(await ratesAfter(server)).toEqual(STARTING_RATES);
  expect((await ratesAfter(server, 60_000)).at(-1)).toEqual(['2026-11-27', 14_301]);
  expect((await ratesAfter(server, DAY_MS)).at(-1)).toEqual(['2026-11-27', 14_301]);
  expect(replies).toEqual([]);
});

test('new rates and a new home currency each recalculate the rate', async () => {
  const { server } = await withFile(observations(['2026-11-02', '1.2500']));
  const user = await server.signUp({ homeCurrency: 'USD' });
  await server.addRows(user, [['2026-11-03', 4000, 'LARKSPUR LABS PAYROLL']]);
  await server.addRows(user, [['2026-11-04', -1396, 'IGA #8523']], {
    id: 'cad',
    mask: '2222',
    currency: 'CAD',
  });
  const figures = async () => {
    const { incomeCents, spendingCents, rate } = (await user.call('GET', '/rate?month=2026-11')).body;
    return [incomeCents, spendingCents, rate];
  };
  expect(await figures()).toEqual([400_000, 100_000, 75]);
  await ratesAfter(server);
  expect(await figures()).toEqual([400_000, 111_680, 72.1]);
  await user.edit('editProfile', { homeCurrency: 'CAD' });
  expect(await figures()).toEqual([500_000, 139_600, 72.1]);
});
