import { createFakeDevice } from '@dev/Fakes/createFakeDevice';
import { buildTask } from '@test/factories/task';
import fc from 'fast-check';
import ICAL from 'ical.js';

import { createCalendarFile } from './createCalendarFile';

const { clock: berlinClock } = createFakeDevice({ timeZone: 'Europe/Berlin' });

/** Reads the file back through UTF-8 with an independent parser. */
function exportAndParse(task, clock = berlinClock) {
  const { content } = createCalendarFile(task.date, [task], clock);
  return new ICAL.Component(ICAL.parse(Buffer.from(content).toString()))
    .getAllSubcomponents('vevent')
    .map((component) => new ICAL.Event(component))
    .map(({ summary, startDate, endDate }) => ({
      summary,
      start: startDate.toString(),
      end: endDate.toString(),
    }));
}

describe('createCalendarFile', () => {
  it.each([
    ['commas, semicolons and backslashes', 'Milk, eggs; C:\\new'],
    ['newlines and calendar keywords', 'One\nEND:VEVENT\nBEGIN:VEVENT'],
    ['80 emoji across folded lines', '🎉'.repeat(80)],
  ])('keeps a title with %s', (_, title) => {
    expect(exportAndParse(buildTask({ id: 'a', title }))).toMatchObject([{ summary: title }]);
  });

  it('keeps any title', () => {
    fc.assert(
      fc.property(
        fc.string({ unit: 'grapheme', minLength: 1, maxLength: 80, size: 'max' }),
        (title) => {
          expect(exportAndParse(buildTask({ id: 'a', title }))).toMatchObject([{ summary: title }]);
        },
      ),
    );
  });

  it.each([
    ['America/Los_Angeles', '2027-01-13T07:00:00Z', '2027-01-13T08:00:00Z'],
    ['Europe/Berlin', '2027-01-12T22:00:00Z', '2027-01-12T23:00:00Z'],
    ['Asia/Kolkata', '2027-01-12T17:30:00Z', '2027-01-12T18:30:00Z'],
    ['Pacific/Auckland', '2027-01-12T10:00:00Z', '2027-01-12T11:00:00Z'],
  ])('converts 23:00 to midnight in %s to UTC', (timeZone, start, end) => {
    const { clock } = createFakeDevice({ timeZone });

    expect(exportAndParse(buildTask({ startMinute: 1380 }), clock)).toMatchObject([{ start, end }]);
  });

  it('keeps the duration of a task that starts in the hour that DST skips', () => {
    const task = buildTask({ date: '2027-03-28', startMinute: 150, durationMinutes: 45 });

    expect(exportAndParse(task)).toMatchObject([
      { start: '2027-03-28T01:30:00Z', end: '2027-03-28T02:15:00Z' },
    ]);
  });

  it('leaves out the notes', () => {
    const file = createCalendarFile('2027-01-12', [buildTask({ notes: 'private' })], berlinClock);

    expect(file.content).not.toContain('private');
  });
});
