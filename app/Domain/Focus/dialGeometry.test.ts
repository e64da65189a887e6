import fc from 'fast-check';
import * as v from 'valibot';

import { getDialMinutes } from './dialGeometry';
import { sessionMinutesSchema } from './sessionLength';

it.each([
  [100, 0, 30],
  [0, 100, 60],
  [-100, 0, 90],
])('maps the point (%i, %i) to %i minutes', (x, y, expectedMinutes) => {
  expect(getDialMinutes(x, y, null)).toBe(expectedMinutes);
});

it('stops at 120 when a drag passes the top clockwise', () => {
  expect(getDialMinutes(50, -100, 120)).toBe(120);
});

it('stops at 5 when a drag passes the top anticlockwise', () => {
  expect(getDialMinutes(-50, -100, 5)).toBe(5);
});

it('returns a valid session length for any point', () => {
  const coordinate = fc.integer({ min: -500, max: 500 });

  fc.assert(
    fc.property(coordinate, coordinate, fc.constantFrom(null, 5, 60, 120), (x, y, previous) =>
      v.is(sessionMinutesSchema, getDialMinutes(x, y, previous)),
    ),
  );
});
