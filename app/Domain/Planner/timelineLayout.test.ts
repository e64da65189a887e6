import { tasksArbitrary } from '@test/factories/plan';
import { buildTask } from '@test/factories/task';
import fc from 'fast-check';

import { compareByStart } from './task';
import { getMinuteAtOffset, getOffsetAtMinute, layOutTimeline } from './timelineLayout';

const METRICS = { hourHeight: 72, rowHeight: 36, rowSpacing: 50 };

const layOutBlocks = (...overrides) => layOutTimeline(overrides.map(buildTask), METRICS).blocks;

describe('layOutTimeline', () => {
  it('draws 09:00-10:30 at 72 dp an hour', () => {
    expect(layOutBlocks({ startMinute: 540, durationMinutes: 90 })).toMatchObject([
      { top: 648, height: 108, insetFraction: 0 },
    ]);
  });

  it('finds no overlap when one task ends as the next starts', () => {
    const [, second] = layOutBlocks({ startMinute: 540 }, { startMinute: 600 });

    expect(second).toMatchObject({ isOverlapping: false, insetFraction: 0 });
  });

  it('insets and flags the later of two overlapping tasks', () => {
    expect(layOutBlocks({ startMinute: 540 }, { startMinute: 570 })).toMatchObject([
      { isOverlapping: false, insetFraction: 0 },
      { isOverlapping: true, insetFraction: 0.39 },
    ]);
  });

  it('does not flag an overlap with a skipped task', () => {
    const [, second] = layOutBlocks({ startMinute: 540, status: 'skipped' }, { startMinute: 570 });

    expect(second.isOverlapping).toBe(false);
  });

  it('gives a 5-minute task a whole row', () => {
    expect(layOutBlocks({ durationMinutes: 5 })).toMatchObject([{ height: 36 }]);
  });

  it('gives each of four simultaneous tasks a row', () => {
    expect(layOutBlocks({}, {}, {}, {}).map((block) => block.top)).toEqual([792, 842, 892, 942]);
  });

  it('stretches a half-hour task that the next one follows at once', () => {
    const [first] = layOutBlocks({ startMinute: 540, durationMinutes: 30 }, { startMinute: 570 });

    expect(first.height).toBe(50);
  });

  it('starts each block at least the row spacing below the previous one', () => {
    fc.assert(
      fc.property(tasksArbitrary, (tasks) => {
        const { blocks } = layOutTimeline([...tasks].sort(compareByStart), METRICS);

        const gaps = blocks.slice(1).map((block, index) => block.top - blocks[index].top);
        expect(gaps.filter((gap) => gap < 49.99)).toEqual([]);
      }),
    );
  });

  it('leaves the first row of every block uncovered', () => {
    fc.assert(
      fc.property(tasksArbitrary, (tasks) => {
        const { blocks } = layOutTimeline([...tasks].sort(compareByStart), METRICS);

        expect(blocks.filter((block) => block.uncoveredHeight < 35.99)).toEqual([]);
      }),
    );
  });

  it('has a time scale that can be inverted', () => {
    fc.assert(
      fc.property(tasksArbitrary, fc.nat(1440), (tasks, minute) => {
        const { scale } = layOutTimeline([...tasks].sort(compareByStart), METRICS);

        expect(getMinuteAtOffset(scale, getOffsetAtMinute(scale, minute))).toBeCloseTo(minute);
      }),
    );
  });
});
