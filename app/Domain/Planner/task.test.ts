import { buildTaskInput } from '@test/factories/task';
import * as v from 'valibot';

import { createTask, taskInputSchema } from './task';

function listErrors(overrides) {
  const result = v.safeParse(taskInputSchema, buildTaskInput(overrides));
  return (result.issues ?? []).map((issue) => issue.message);
}

describe('taskInputSchema', () => {
  it('accepts a task that ends at midnight', () => {
    expect(listErrors({ startMinute: 1380, durationMinutes: 60 })).toEqual([]);
  });

  it('rejects a task whose end minute exceeds 1440', () => {
    expect(listErrors({ startMinute: 1410, durationMinutes: 60 })).toEqual(['Ends after midnight']);
  });

  it('reports the end time even when the title is invalid too', () => {
    expect(listErrors({ title: '', startMinute: 1410 })).toEqual([
      'Give the task a title',
      'Ends after midnight',
    ]);
  });

  it('rejects a title of spaces only', () => {
    expect(listErrors({ title: '   ' })).toEqual(['Give the task a title']);
  });

  it('accepts a title of 80 emoji', () => {
    expect(listErrors({ title: '😀'.repeat(80) })).toEqual([]);
  });

  it('rejects a title of 81 code points', () => {
    expect(listErrors({ title: 'a'.repeat(81) })).toEqual(['Use at most 80 characters']);
  });

  it('rejects notes of 10,001 code points', () => {
    expect(listErrors({ notes: 'a'.repeat(10_001) })).toEqual(['Use at most 10,000 characters']);
  });

  it('rejects a duration under 5 minutes', () => {
    expect(listErrors({ durationMinutes: 4 })).toHaveLength(1);
  });

  it('trims the title', () => {
    expect(v.parse(taskInputSchema, buildTaskInput({ title: ' Gym ' })).title).toBe('Gym');
  });

  it('joins the lines of a pasted title', () => {
    const input = buildTaskInput({ title: 'Call\r\n\tthe bank\n' });

    expect(v.parse(taskInputSchema, input).title).toBe('Call the bank');
  });
});

describe('createTask', () => {
  it('drops the block profile of a task that is not FOCUS', () => {
    const input = buildTaskInput({ category: 'WORK', blockProfileId: 'default' });

    expect(createTask(input, 'id', 0).blockProfileId).toBeNull();
  });
});
