import { CATEGORY_IDS } from '@savings-rate/domain/transactions/categories';
import { changesOfEdit, type Edit } from '@savings-rate/domain/edits/edits';
import { explain } from '@savings-rate/domain/rate/explain';
import fc from 'fast-check';
import { expect, it, onTestFinished } from 'vitest';
import { startTestServer, type TestServer } from '../../testing/testServer';
import { succeeded, type TestUser } from '../../testing/testUser';

const RUNS = { seed: 20261127, numRuns: 8 };
const MONTHS = ['2026-09', '2026-10'];

/** What happened, as the rows that it leaves in checking and on the card: a sign and the bank's text. */
const EVENTS = [
  { checking: [1, 'NORTHWIND LLC PAYROLL PPD ID: 9000000001'] },
  { checking: [-1, 'MAPLE COURT APTS RENT'] },
  { checking: [1, 'ZELLE PAYMENT FROM PAT LEE 22841937751'] },
  { checking: [-1, 'ZELLE PAYMENT TO SAM ORTEGA 22841937752'] },
  { checking: [1, 'MOBILE CHECK DEPOSIT'] },
  { checking: [-1, 'ONLINE TRANSFER TO SAV ...6120'] },
  { checking: [-1, 'DISCOVER E-PAYMENT 2222'], card: [1, 'INTERNET PAYMENT - THANK YOU'] },
  { card: [-1, 'KROGER #0519 COLUMBUS OH'] },
  { card: [1, 'TARGET 00012345 RETURN'] },
] as const;

const events = fc.array(
  fc.record({
    event: fc.constantFrom<Partial<Record<'checking' | 'card', readonly [number, string]>>>(...EVENTS),
    date: fc.constantFrom('09-01', '09-14', '09-30', '10-01', '10-16', '10-31'),
    dollars: fc.constantFrom(40, 250, 250, 1900),
  }),
  { minLength: 15, maxLength: 30 },
);
type Events = typeof events extends fc.Arbitrary<infer Value> ? Value : never;

async function userWith(
  server: TestServer,
  happened: Events,
  files: ('checking' | 'card')[],
  timeZone?: string,
) {
  const user = await server.signUp(timeZone ? { timeZone } : {});
  for (const account of files) {
    const rows = happened.flatMap(({ event, date, dollars }) => {
      const [sign, text] = event[account] ?? [];
      return sign ? [`2026-${date},${text},${sign < 0 ? `${dollars}.00,` : `,${dollars}.00`}`] : [];
    });
    const csv = ['Date,Description,Withdrawals,Deposits', '2026-09-01,ANNUAL FEE,5.00,', ...rows].join('\n');
    const accountType = account === 'card' ? 'credit' : 'checking';
    succeeded(await user.upload(`${account}.csv`, csv, { accountName: account, accountType }));
  }
  return user;
}

const explanationsOf = (user: TestUser) =>
  Promise.all(MONTHS.map(async (month) => (await user.call('GET', `/rate?month=${month}`)).body));

const numbersOf = async (user: TestUser) =>
  (await explanationsOf(user)).map(({ rate, incomeCents, spendingCents, spending }) => ({
    rate,
    incomeCents,
    spendingCents,
    spending,
  }));

it('the rate does not move with a repeated file, the order of imports, or any time zone', async () => {
  const server = await startTestServer();
  const { TZ } = process.env;
  onTestFinished(() => void (TZ ? (process.env.TZ = TZ) : delete process.env.TZ));
  await fc.assert(
    fc.asyncProperty(events, async (happened) => {
      process.env.TZ = 'Pacific/Pago_Pago';
      const first = await numbersOf(await userWith(server, happened, ['checking', 'card']));
      process.env.TZ = 'Pacific/Kiritimati';
      const other = await userWith(server, happened, ['card', 'checking', 'card', 'checking'], 'Asia/Tokyo');
      expect(await numbersOf(other)).toEqual(first);
    }),
    RUNS,
  );
});

it('a device with its queued edits applied shows what the server shows once they are replayed', async () => {
  const server = await startTestServer();
  const change = fc.oneof(
    fc.record({ categoryId: fc.constantFrom(null, ...CATEGORY_IDS), wholePayee: fc.boolean() }),
    fc.record({ excludedFromRate: fc.boolean() }),
    fc.record({ monthShift: fc.constantFrom(-1 as const, 0 as const, 1 as const) }),
  );
  await fc.assert(
    fc.asyncProperty(
      events,
      fc.array(fc.tuple(fc.nat(), change), { minLength: 8 }),
      async (happened, changes) => {
        const user = await userWith(server, happened, ['checking', 'card']);
        const copy = await user.sync();
        const rows = copy.all('transaction');
        const queue = changes.map(([index, fields]) => ({ id: rows[index % rows.length]!.id, ...fields }));
        for (const input of queue) {
          const edit: Edit = { name: 'editTransaction', input };
          copy.apply(changesOfEdit(copy, edit, server.clock.now));
        }
        const onDevice = MONTHS.map((month) => explain(copy, month, { today: '2026-11-27' }));
        for (const input of queue) succeeded(await user.edit('editTransaction', input));
        expect((await explanationsOf(user)).map(({ kept: _, ...rest }) => rest)).toEqual(onDevice);
      },
    ),
    RUNS,
  );
});
