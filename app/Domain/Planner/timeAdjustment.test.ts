import { adjustTimeSpan } from './timeAdjustment';

describe('adjustTimeSpan', () => {
  it.each([
    ['snaps a move to 5 minutes', 'move', 603, 605, 60],
    ['stops a move at the start of the day', 'move', -40, 0, 60],
    ['stops a move where the task ends at midnight', 'move', 1430, 1380, 60],
    ['snaps a resize to 5 minutes', 'resize', 632, 540, 90],
    ['stops a resize at 5 minutes', 'resize', 400, 540, 5],
    ['stops a resize at midnight', 'resize', 1500, 540, 900],
  ])('%s', (_, mode, edgeMinute, startMinute, durationMinutes) => {
    expect(adjustTimeSpan({ startMinute: 540, durationMinutes: 60 }, mode, edgeMinute)).toEqual({
      startMinute,
      durationMinutes,
    });
  });
});
