import { expect, test } from 'vitest';
import {
  addDays,
  addMonths,
  dayAt,
  dayInMonth,
  daysBetween,
  isDay,
  isMonth,
  isTimeZone,
  lastDayOf,
  monthsEndingWith,
} from './calendar';

test('months cross the year in both directions', () => {
  expect([addMonths('2026-12', 1), addMonths('2026-01', -1), addMonths('2026-03', -27)]).toEqual([
    '2027-01',
    '2025-12',
    '2023-12',
  ]);
  expect(monthsEndingWith('2026-02', 3)).toEqual(['2025-12', '2026-01', '2026-02']);
});

test('a short month ends on its own last day, in leap years too', () => {
  expect(['2026-02', '2028-02', '2100-02', '2026-04'].map(lastDayOf)).toEqual([
    '2026-02-28',
    '2028-02-29',
    '2100-02-28',
    '2026-04-30',
  ]);
  expect([dayInMonth('2026-02', 30), dayInMonth('2026-02', 3)]).toEqual(['2026-02-28', '2026-02-03']);
});

test('days are whole across a change of clocks', () => {
  expect([addDays('2026-03-07', 2), addDays('2027-01-01', -1)]).toEqual(['2026-03-09', '2026-12-31']);
  expect([daysBetween('2026-10-31', '2026-11-02'), daysBetween('2026-03-09', '2026-03-07')]).toEqual([2, -2]);
});

test('only days and months of the calendar pass', () => {
  const days = [
    '2028-02-29',
    '2026-02-29',
    '2026-13-01',
    '2026-04-31',
    '2026-04-00',
    '2026-4-1',
    '0026-04-01',
  ];
  expect(days.filter(isDay)).toEqual(['2028-02-29']);
  expect(['2026-12', '2026-00', '2026-1', '2026-12-01'].filter(isMonth)).toEqual(['2026-12']);
});

test('an instant falls on the day of the given time zone', () => {
  const instant = Date.UTC(2027, 0, 1, 4);
  expect([dayAt(instant, 'America/Toronto'), dayAt(instant, 'America/St_Johns')]).toEqual([
    '2026-12-31',
    '2027-01-01',
  ]);
  expect(['America/Toronto', 'Toronto', ''].filter(isTimeZone)).toEqual(['America/Toronto']);
});
