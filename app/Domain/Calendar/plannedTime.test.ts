import { buildTask } from '@test/factories/task';

import { sumMinutesByCategory } from './plannedTime';

describe('sumMinutesByCategory', () => {
  it('sums planned and done tasks, in category order', () => {
    const tasks = [
      buildTask({ category: 'WORK', durationMinutes: 60 }),
      buildTask({ category: 'FOCUS', durationMinutes: 25 }),
      buildTask({ category: 'WORK', durationMinutes: 30, status: 'done' }),
    ];

    expect(sumMinutesByCategory(tasks)).toEqual([
      { category: 'FOCUS', minutes: 25 },
      { category: 'WORK', minutes: 90 },
    ]);
  });

  it('leaves out skipped tasks', () => {
    expect(sumMinutesByCategory([buildTask({ status: 'skipped' })])).toEqual([]);
  });
});
