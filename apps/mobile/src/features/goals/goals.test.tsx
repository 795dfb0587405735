import { put } from '@savings-rate/domain/ledger/change';
import { changesOfEdit } from '@savings-rate/domain/edits/edits';
import type { Goal } from '@savings-rate/domain/records/planning';
import { aTransaction, TEST_NOW } from '@savings-rate/domain/testing/builders';
import { act, render, screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { submit } from '../../sync/actions';
import { press, type } from '../../testing/acts';
import { renderApp, settle } from '../../testing/render';
import { Confetti } from './parts/Confetti';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(() => Promise.resolve()),
}));
beforeEach(() => jest.mocked(notificationAsync).mockClear());

const goal = (fields: Partial<Goal> = {}) =>
  put('goal', {
    id: 'trip',
    name: 'Trip',
    currency: 'USD',
    targetCents: 100_000,
    startingCents: 90_000,
    priority: 2,
    archived: false,
    congratulated: false,
    createdAt: TEST_NOW,
    ...fields,
  });

async function contribute(amount: string) {
  await press('Add a contribution');
  await type('Amount', amount);
  await press('Add');
  await settle();
}

test('reaching a goal gives one haptic and no confetti under reduced motion', async () => {
  await renderApp({ path: 'goals/trip', more: [goal()] });
  await contribute('99.60');
  expect(screen.getByText('$999.60')).toBeTruthy();
  expect(notificationAsync).not.toHaveBeenCalled();

  await contribute('0,40');
  expect(screen.getByText('Congratulations!')).toBeTruthy();
  expect(screen.queryByTestId('confetti', { includeHiddenElements: true })).toBeNull();
  await contribute('5');
  expect(jest.mocked(notificationAsync).mock.calls).toEqual([['success']]);
});

test('confetti draws on a phone, hidden from screen readers', () => {
  render(<Confetti />);
  expect(screen.getByTestId('confetti', { includeHiddenElements: true }).children).toHaveLength(48);
  expect(screen.queryByTestId('confetti')).toBeNull();
});

test('an allocation that reaches a goal is celebrated too', async () => {
  await renderApp({ transactions: [aTransaction({ id: 't', amountCents: 20_000 })], more: [goal()] });
  await act(async () =>
    submit('setAllocations', { id: 't', allocations: [{ goalId: 'trip', amountCents: 10_000 }] }),
  );
  expect(await screen.findByText('You reached “Trip”.')).toBeTruthy();
});

test('a goal reached on another device is not celebrated here', async () => {
  const server = await renderApp({ path: 'goals/trip', more: [goal()] });
  server.change([goal({ startingCents: 100_000, congratulated: true })]);
  await settle();
  await contribute('5');
  expect(screen.getByText('Reached')).toBeTruthy();
  expect(notificationAsync).not.toHaveBeenCalled();
});

test.each([
  ['congratulates when the parts of two devices reach the goal', 6000, '60', 1],
  ['does not congratulate when another device has just done so', 10_000, '100', 0],
])('a device %s', async (_, amountCents, own, count) => {
  const server = await renderApp({ path: 'goals/trip', more: [goal()] });
  for (const edit of [
    { name: 'addContribution', input: { id: 'theirs', goalId: 'trip', amountCents } },
    { name: 'claimCongratulation', input: { id: 'trip', claim: 'theirs' } },
  ]) {
    server.change(changesOfEdit(server.ledger, edit, TEST_NOW));
  }
  await contribute(own);
  await settle();
  await settle();
  expect(screen.getByText('Reached')).toBeTruthy();
  expect(notificationAsync).toHaveBeenCalledTimes(count);
});

test('a goal whose date has passed can be renamed', async () => {
  const server = await renderApp({ path: 'goals/trip', more: [goal({ targetDate: '2026-01-01' })] });
  await press('Edit goal');
  await type('Name', 'Lisbon');
  await press('Save');
  await settle();
  expect(server.ledger.get('goal', 'trip')).toMatchObject({ name: 'Lisbon', targetDate: '2026-01-01' });
});

test('a contribution is removed after a question, and an archived goal takes no more', async () => {
  const server = await renderApp({ path: 'goals/trip', more: [goal()] });
  await contribute('20');
  await press('Remove $20.00 of Nov 27, 2026');
  await press('Remove');
  await press('Archive');
  await settle();
  expect(server.ledger.count('contribution')).toBe(0);
  expect(server.ledger.get('goal', 'trip')?.archived).toBe(true);
  expect(screen.queryByText('Add a contribution')).toBeNull();
});

test('the dashboard shows the top three open goals, and leads to all of them', async () => {
  const more = [
    goal({ id: 'a', name: 'Goal low', priority: 3 }),
    goal({ id: 'b', name: 'Goal old', priority: 1, archived: true }),
    goal({ id: 'f', name: 'Goal reached', priority: 1, startingCents: 100_000, congratulated: true }),
    goal({ id: 'c', name: 'Goal medium' }),
    goal({ id: 'd', name: 'Goal soon', targetDate: '2027-01-01' }),
    goal({ id: 'e', name: 'Goal high', priority: 1, currency: 'CAD' }),
  ];
  await renderApp({ transactions: [aTransaction()], more });
  const names = () => screen.getAllByText(/^Goal /).map(({ props }) => props.children);
  expect(await screen.findByText('CA$900 of CA$1,000')).toBeTruthy();
  expect(names()).toEqual(['Goal high', 'Goal soon', 'Goal medium']);
  await press(/See all/);
  await screen.findByText('Goal old');
  expect(names()).toEqual(['Goal high', 'Goal reached', 'Goal soon', 'Goal medium', 'Goal low', 'Goal old']);
});
