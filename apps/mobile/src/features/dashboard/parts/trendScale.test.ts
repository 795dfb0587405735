import { trendScale } from './trendScale';

test('keeps zero and ordinary months on the scale', () => {
  const scale = trendScale([15, 10, 18, 19, 20, -8]);
  expect([20, -8].map(scale.overflowOf)).toEqual([undefined, undefined]);
  expect([20, 6, -8].map(scale.depthOf)).toEqual([0, 0.5, 1]);
});

test('pins an extreme month to the edge, so that the others keep most of the height', () => {
  const scale = trendScale([15, -1400, 18, 10, 20, 195]);
  expect([-1400, 195].map(scale.overflowOf)).toEqual(['below', 'above']);
  expect([-1400, 195].map(scale.depthOf)).toEqual([1, 0]);
  expect(scale.depthOf(0) - scale.depthOf(20)).toBeGreaterThan(0.6);
});

test.each([[[]], [[0]], [[-300]], [[100, 100]]])('places zero for %j', (rates) => {
  const depth = trendScale(rates).depthOf(0);
  expect(depth >= 0 && depth <= 1).toBe(true);
});
