import fc from 'fast-check';

import { getCoveredMs, getOverlapMs, mergeRanges } from './timeRange';

const rangesArbitrary = fc.array(
  fc
    .tuple(fc.nat(50), fc.integer({ min: 1, max: 20 }))
    .map(([startMs, lengthMs]) => ({ startMs, endMs: startMs + lengthMs })),
);

const listCoveredMs = (ranges) =>
  [...Array(70).keys()].filter((ms) =>
    ranges.some((range) => range.startMs <= ms && ms < range.endMs),
  );

it('getCoveredMs counts each millisecond once', () => {
  fc.assert(
    fc.property(rangesArbitrary, (ranges) => {
      expect(getCoveredMs(ranges)).toBe(listCoveredMs(ranges).length);
    }),
  );
});

it('getOverlapMs counts the milliseconds that both lists cover', () => {
  fc.assert(
    fc.property(rangesArbitrary, rangesArbitrary, (first, second) => {
      const sharedMs = listCoveredMs(first).filter((ms) => listCoveredMs(second).includes(ms));

      expect(getOverlapMs(first, second)).toBe(sharedMs.length);
    }),
  );
});

it('mergeRanges gives the same result when the ranges are added again', () => {
  fc.assert(
    fc.property(rangesArbitrary, (ranges) => {
      expect(mergeRanges([...mergeRanges(ranges), ...ranges])).toEqual(mergeRanges(ranges));
    }),
  );
});
