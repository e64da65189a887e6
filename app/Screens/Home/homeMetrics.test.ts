import fc from 'fast-check';

import { fitHomeMetrics, getContentHeight, LINE_HEIGHT_RATIO } from './homeMetrics';

/** 640 dp without the system bars and the links. */
const SMALL_PHONE_HEIGHT = 536;

const createContent = (overrides) => ({
  availableHeight: 740,
  isLandscape: false,
  textScale: 1,
  statusLineCount: 2,
  pinCount: 6,
  ...overrides,
});

const contentArbitrary = fc.oneof(
  ...[
    { isLandscape: false, minHeight: 420 },
    { isLandscape: true, minHeight: 200 },
  ].map(({ isLandscape, minHeight }) =>
    fc.record({
      availableHeight: fc.integer({ min: minHeight, max: 1200 }),
      isLandscape: fc.constant(isLandscape),
      textScale: fc.double({ min: 0.68, max: 3.2, noNaN: true }),
      statusLineCount: fc.nat(3),
      pinCount: fc.nat(8),
    }),
  ),
);

describe('fitHomeMetrics', () => {
  it('uses the full sizes when they fit', () => {
    expect(fitHomeMetrics(createContent({}))).toMatchObject({ clockFontSize: 88, pinFontSize: 29 });
  });

  it('keeps eight pins at 48 dp or more on a small phone at the largest text size', () => {
    const metrics = fitHomeMetrics(
      createContent({
        availableHeight: SMALL_PHONE_HEIGHT,
        textScale: 1.6,
        statusLineCount: 1,
        pinCount: 8,
      }),
    );

    expect(metrics.pinRowHeight).toBeGreaterThanOrEqual(48);
  });

  it('never exceeds the available height', () => {
    fc.assert(
      fc.property(contentArbitrary, (content) => {
        const height = getContentHeight(fitHomeMetrics(content), content);

        expect(Math.round(height)).toBeLessThanOrEqual(content.availableHeight);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });

  it('keeps each label within its row', () => {
    fc.assert(
      fc.property(contentArbitrary, (content) => {
        const { pinFontSize, pinRowHeight } = fitHomeMetrics(content);

        expect(pinFontSize * LINE_HEIGHT_RATIO).toBeLessThanOrEqual(pinRowHeight + 0.001);
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});
