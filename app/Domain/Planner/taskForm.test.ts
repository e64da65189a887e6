import { buildTask } from '@test/factories/task';

import { createInitialInput, getDurationUntil } from './taskForm';

describe('createInitialInput', () => {
  it.each([
    ['at the next quarter hour', {}, 482, 495, 60],
    ['after a task that is in the way', {}, 650, 720, 60],
    ['at 09:00 on another date', { date: '2027-01-13' }, 650, 540, 60],
    ['before midnight, and ends there', {}, 1439, 1425, 15],
    ['as prefilled', { startMinute: 1410, durationMinutes: 60 }, 0, 1410, 60],
  ])('starts %s', (_, prefill, minute, startMinute, durationMinutes) => {
    const input = createInitialInput(prefill, () => [buildTask()], { date: '2027-01-12', minute });

    expect(input).toMatchObject({ startMinute, durationMinutes });
  });
});

describe('getDurationUntil', () => {
  it.each([
    [540, 630, 90],
    [540, 542, 5],
    [1380, 0, 60],
    [1380, 30, 90],
  ])('from minute %i to minute %i is %i minutes', (startMinute, endMinute, expected) => {
    expect(getDurationUntil(startMinute, endMinute)).toBe(expected);
  });
});
