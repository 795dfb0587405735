import { addDays, DAY_MS, monthsEndingWith } from '@savings-rate/domain/common/calendar';
import { sumOf } from '@savings-rate/domain/common/money';
import { explain } from '@savings-rate/domain/rate/explain';
import { monthTotals } from '@savings-rate/domain/rate/totals';
import type { Transaction } from '@savings-rate/domain/records/transaction';
import { describe, expect, test } from 'vitest';
import { linkSample } from '../../../testing/sampleBank';
import { startTestServer } from '../../../testing/testServer';
import { SAMPLE_BANK_IDS, SAMPLE_BANKS } from './banks';
import { balanceOf, rowsAt, type SampleItem } from './history';

describe.each(SAMPLE_BANK_IDS)('the sample bank %s', (bankId) => {
  async function linked(now?: number) {
    const server = await startTestServer({ now });
    const user = await server.signUp({ homeCurrency: SAMPLE_BANKS[bankId].currency });
    await linkSample(server, user, bankId);
    return { server, user, ledger: await user.sync() };
  }

  test.each([2026, 2027, 2028])('has thirteen believable months up to November %i', async (year) => {
    const { ledger } = await linked(Date.UTC(year, 10, 27, 17));
    const months = monthsEndingWith(`${year}-11`, 13);
    expect(ledger.months().sort()).toEqual(months);
    expect(
      ledger
        .all('account')
        .map(({ type }) => type)
        .sort(),
    ).toEqual(['checking', 'credit', 'savings']);
    expect(ledger.all('account').map(({ coverage }) => coverage[0].from)).toEqual(
      Array(3).fill(`${months[0]}-01`),
    );
    const rates = months.slice(0, -1).map((month) => monthTotals(ledger, month).rate!);
    expect(Math.min(...rates)).toBeGreaterThanOrEqual(10);
    expect(Math.max(...rates)).toBeLessThanOrEqual(26);
    expect(Math.max(...rates) - Math.min(...rates)).toBeGreaterThan(5);

    const current = ledger.month(`${year}-11`);
    expect(current.filter((row) => row.categoryId === 'transfer' && row.twinId)).toHaveLength(4);
    expect(current.filter((row) => row.reason === 'refund')).toHaveLength(1);
    expect(current.some((row) => row.pending)).toBe(true);
    expect(explain(ledger, `${year}-11`, { today: `${year}-11-27` }).checks).toHaveLength(1);
    expect(ledger.all('recurringCharge').map(({ payee }) => payee)).toContain('Netflix');
  });

  test('brings the next days’ rows, as a fresh link would, and changes no posted row', async () => {
    const { server, user, ledger } = await linked();
    const bankView = (rows: readonly Transaction[]) =>
      rows.map((row) => [row.date, row.amountCents, row.description, row.pending].join()).sort();
    const before = ledger.all('transaction');
    server.clock.now += 3 * DAY_MS;
    await user.call('POST', '/links/refresh');
    await server.services.runner.runDue();
    await user.sync();
    expect(ledger.count('transaction')).toBeGreaterThan(before.length);
    const settled = before.filter((row) => !row.pending);
    expect(bankView(settled.map(({ id }) => ledger.require('transaction', id)))).toEqual(bankView(settled));
    expect(before.filter(({ id }) => ledger.require('transaction', id).pending)).toEqual([]);
    expect(bankView(ledger.all('transaction'))).toEqual(
      bankView((await linked(server.clock.now)).ledger.all('transaction')),
    );
  });

  test('always has something pending, is never overdrawn, and pays off its card', () => {
    const item: SampleItem = { itemId: 'i', bankId, firstMonth: '2026-01', isExpired: false, simulated: [] };
    for (let day = '2026-01-01'; day < '2028-01-01'; day = addDays(day, 11)) {
      const rows = rowsAt(item, { day, simulations: 0 });
      expect(sumOf(rows, (row) => Number(row.pending ?? 0))).toBeGreaterThan(0);
      expect(balanceOf(item, 'checking', rows)).toBeGreaterThan(0);
      expect(balanceOf(item, 'credit', rows)).toBeLessThan(0);
      expect(balanceOf(item, 'credit', rows)).toBeGreaterThan(-600_000);
    }
  });
});
