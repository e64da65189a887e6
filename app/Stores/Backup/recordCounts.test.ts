import { buildSeries } from '@test/factories/plan';
import { buildTask } from '@test/factories/task';

import { countRecords } from './recordCounts';

describe('countRecords', () => {
  it('does not count a deleted instance as a task', () => {
    const tombstone = { id: 'gym@2027-01-12', seriesId: 'gym', isTombstone: true };

    expect(countRecords({ 'tasks/2027-01-12': [buildTask(), tombstone] }).tasks).toBe(1);
  });

  it('counts the records of an edited series once', () => {
    const taskSeries = [
      { ...buildSeries(), endDate: '2027-01-17' },
      buildSeries({ date: '2027-01-18' }),
    ];

    expect(countRecords({ taskSeries }).taskSeries).toBe(1);
  });
});
