import { minutes } from '@test/factories/usage';

import { getColumnIndex, layOutChart } from './chartGeometry';

const FRAME = { left: 0, top: 0, width: 40, height: 100 };

it('layOutChart breaks the line at a gap, and not at a zero', () => {
  const { runs } = layOutChart([minutes(10), 0, null, minutes(5)], FRAME);

  expect(runs).toEqual([
    [
      { index: 0, x: 5, y: 0 },
      { index: 1, x: 15, y: 100 },
    ],
    [{ index: 3, x: 35, y: 50 }],
  ]);
});

it.each([
  [0, 10],
  [47, 60],
  [230, 240],
  [1500, 1500],
])('layOutChart gives a peak of %i minutes an axis of %i', (peakMinutes, axisMinutes) => {
  expect(layOutChart([minutes(peakMinutes)], FRAME).axisMaxMs).toBe(minutes(axisMinutes));
});

it('getColumnIndex clamps a touch outside the frame', () => {
  expect([-20, 19, 90].map((x) => getColumnIndex(FRAME, 4, x))).toEqual([0, 1, 3]);
});
