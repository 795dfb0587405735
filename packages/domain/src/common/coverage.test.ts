import { expect, test } from 'vitest';
import { covers, gapsIn, mergeCoverage } from './coverage';

const march = (from: string, to: string) => ({ from: `2026-03-${from}`, to: `2026-03-${to}` });

test('ranges that touch are joined, and no gap is closed', () => {
  expect(mergeCoverage([march('06', '20'), march('01', '05')])).toEqual([march('01', '20')]);
  expect(mergeCoverage([march('07', '20'), march('01', '05')])).toEqual([
    march('01', '05'),
    march('07', '20'),
  ]);
});

test('merging shortens nothing, and leaves the given ranges as they were', () => {
  const ranges = [march('01', '20'), march('05', '06'), march('19', '25')];
  expect(mergeCoverage(ranges)).toEqual([march('01', '25')]);
  expect(ranges[0]).toEqual(march('01', '20'));
});

test('both ends of a range are covered', () => {
  const days = ['04', '05', '09', '10'].filter((day) => covers([march('05', '09')], `2026-03-${day}`));
  expect(days).toEqual(['05', '09']);
});

test('gaps are found before, between and after the ranges', () => {
  const coverage = [march('03', '05'), march('20', '30')];
  expect(gapsIn(coverage, march('01', '31'))).toEqual([
    march('01', '02'),
    march('06', '19'),
    march('31', '31'),
  ]);
  expect(gapsIn(coverage, march('21', '30'))).toEqual([]);
  expect(gapsIn([], march('01', '31'))).toEqual([march('01', '31')]);
});
