import { DAY_MS } from '@savings-rate/domain/common/calendar';
import { explain } from '@savings-rate/domain/rate/explain';
import { describe, expect, it } from 'vitest';
import { startTestServer, type BriefRow } from '../../testing/testServer';

const NOVEMBER: BriefRow[] = [
  ['2026-11-02', 5000, 'NORTHWIND LLC PAYROLL'],
  ['2026-11-03', -3500, 'MAPLE COURT APTS RENT'],
  ['2026-11-12', -500, 'BEST BUY 00123'],
];

describe('GET /rate', () => {
  it('explains the user’s current month, as their device does', async () => {
    const server = await startTestServer();
    const user = await server.signUp();
    await server.addRows(user, NOVEMBER);
    const { body } = await user.call('GET', '/rate');
    expect(body).toMatchObject({ month: '2026-11', rate: 20, incomeCents: 500_000, spendingCents: 400_000 });
    const { kept, ...explanation } = body;
    expect(explanation).toEqual(explain(await user.sync(), '2026-11', { today: '2026-11-27' }));
    expect(kept).toMatchObject([{ place: 'account', cents: 100_000 }]);
  });

  it('divides the sums of a period of up to 60 months', async () => {
    const server = await startTestServer();
    const user = await server.signUp();
    await server.addRows(user, [...NOVEMBER, ['2026-10-02', 15_000, 'NORTHWIND LLC PAYROLL']]);
    const { body } = await user.call('GET', '/rate?from=2021-12&to=2026-11');
    expect(body).toMatchObject({ from: '2021-12', to: '2026-11', rate: 80, incomeCents: 2_000_000 });
    expect(body.trend).toHaveLength(60);
    expect((await user.call('GET', '/rate?from=2026-11&to=2026-11')).body).toEqual(
      (await user.call('GET', '/rate')).body,
    );
  });

  it('takes “this month” from the user’s time zone, which moves no transaction', async () => {
    const server = await startTestServer({ now: Date.UTC(2026, 11, 1, 6) });
    const user = await server.signUp({ timeZone: 'America/Vancouver' });
    await server.addRows(user, [...NOVEMBER, ['2026-11-30', -500, 'TARGET 0042']]);
    expect((await user.call('GET', '/rate')).body).toMatchObject({ month: '2026-11', rate: 10 });
    await user.edit('editProfile', { timeZone: 'America/St_Johns' });
    expect((await user.call('GET', '/rate')).body).toMatchObject({ month: '2026-12', rate: null });
    expect((await user.call('GET', '/rate?month=2026-11')).body.rate).toBe(10);
  });

  it('filters by context for Pro only', async () => {
    const server = await startTestServer();
    const user = await server.signUp();
    const rows = await server.addRows(user, NOVEMBER);
    await user.edit('editTransaction', { id: rows[2]!.id, contextId: 'business' });
    expect((await user.call('GET', '/rate?context=personal')).body).toMatchObject({
      context: 'personal',
      rate: 30,
    });
    server.clock.now += 15 * DAY_MS;
    expect(await user.call('GET', '/rate?context=personal')).toMatchObject({
      status: 403,
      body: { code: 'pro_required' },
    });
  });

  it.each([
    'month=2026-13',
    'month=November',
    'context=family',
    'from=2026-01',
    'to=2026-01',
    'from=2026-02&to=2026-01',
    'from=2021-11&to=2026-11',
    'month=2026-01&from=2026-01&to=2026-02',
  ])('refuses %s', async (query) => {
    const user = await (await startTestServer()).signUp();
    const { status, body } = await user.call('GET', `/rate?${query}`);
    expect(status).toBe(400);
    expect(body.message).toContain(query.split('=')[0]);
  });

  it.each(['1000-01', '2999-12'])('has no number for %s', async (month) => {
    const server = await startTestServer();
    const user = await server.signUp();
    await server.addRows(user, NOVEMBER);
    expect((await user.call('GET', `/rate?month=${month}`)).status).toBe(200);
  });
});

describe('PUT /layout', () => {
  const widgets = (order: string, hidden = '') =>
    order.split(' ').map((key) => ({ key, visible: key !== hidden }));

  it('keeps the rate in view and every card listed, and is read-only after the trial', async () => {
    const server = await startTestServer();
    const user = await server.signUp();
    const put = async (list: unknown) => (await user.call('PUT', '/layout', { widgets: list })).body?.code;
    expect(await put(widgets('goals rate advice', 'advice'))).toBeUndefined();
    expect(await put(widgets('goals rate advice', 'rate'))).toBe('rate_hidden');
    expect(await put(widgets('goals rate rate'))).toBe('incomplete_layout');
    server.clock.now += 15 * DAY_MS;
    expect(await put(widgets('rate advice goals'))).toBe('pro_required');
    expect((await user.sync()).all('layout')[0]?.widgets).toEqual(widgets('goals rate advice', 'advice'));
  });
});
