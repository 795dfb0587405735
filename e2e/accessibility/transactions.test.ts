import { DAY_MS } from '@savings-rate/domain/common/calendar';
import { describe, test } from 'vitest';
import { startTestServer } from '../../apps/server/src/testing/testServer';
import { checkOverlay, checkState } from '../support/axe';
import { openSignedIn } from '../support/browser';
import { halfYearRows, halfYearUser } from '../support/halfYear';
import { choose, press } from '../support/press';
import { openHousehold, rowOf } from '../support/transactions';

describe('axe finds nothing in either theme', () => {
  test('in the list, its filters and a selection', async () => {
    const { page } = await openHousehold();
    await checkState(page, 'Target');
    await checkOverlay(page, 'More', 'Select several');
    await checkOverlay(page, 'Account', 'All accounts');
    await checkOverlay(page, 'Category', 'All categories');
    await page.getByRole('textbox', { name: 'Search' }).fill('zebra');
    await checkState(page, 'Nothing matches');
    await press(page, 'Show all transactions');
    await rowOf(page, '$120.00').click({ modifiers: ['Control'] });
    await checkState(page, '1 selected');
    await checkOverlay(page, 'Goal', 'Allocate to a goal');
    await choose(page, 'Context', 'Joint');
    await checkState(page, '1 transaction moved to Joint.');
  });

  test('on a transaction, its split and its allocations', async () => {
    const { page } = await openHousehold();
    await rowOf(page, '$120.00').click();
    await checkState(page, 'Notes');
    await checkOverlay(page, /^Counts in/, 'The month of its date');
    await choose(page, /^Category/, 'Dining');
    await checkState(page, 'Undo');
    await press(page, /^Allocations/);
    await checkState(page, 'Add a line');
    await checkOverlay(page, /^Goal or context, line 1/, 'Business');
    await press(page, 'Back');
    await press(page, /^Split/);
    await page.getByLabel('Amount, line 1').fill('lots');
    await page.getByRole('alert').waitFor();
    await checkState(page, 'Add a line');
    await page.getByLabel('Amount, line 1').fill('80');
    await press(page, 'Save');
    await checkState(page, /Dining · \$80\.00/);
    await press(page, /^Split/);
    await checkOverlay(page, 'Remove the split', 'Remove the split?');
    await press(page, 'Back');
    await press(page, 'Back');
    await rowOf(page, '$120.00').click({ modifiers: ['Control'] });
    await choose(page, 'Category', 'Bills');
    await checkState(page, 'Replace 1 split?');
  });

  test('on a split that is read-only after the trial', async () => {
    const server = await startTestServer();
    const rows = halfYearRows();
    const user = await halfYearUser(server, {}, rows);
    server.clock.now += 15 * DAY_MS;
    const path = `/app/transactions/${rows.find(({ splits }) => splits)!.id}/split`;
    await checkState(await openSignedIn(server, user, { path }), 'Costco');
  });
});
