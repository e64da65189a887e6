import { addMs } from '@Domain/Time/instant';
import { buildSessionOptions } from '@test/factories/blocker';
import fc from 'fast-check';

import { createSession, endSession, pauseSession, resumeSession } from './activeSession';
import { sumIntervalsMs } from './focusSession';
import { snapSessionMinutes } from './sessionLength';
import { checkpointTimer, getTimerRemainingMs } from './timer';

const START = { epochMs: 1_800_000_000_000, elapsedMs: 5000, bootCount: 1 };
const PLANNED_MS = 25 * 60_000;

const TRANSITIONS = {
  wait: ({ session, now }, ms) => ({ session, now: addMs(now, Math.abs(ms)) }),
  pause: ({ session, now }) => ({ session: pauseSession(session, now), now }),
  resume: ({ session, now }) => ({ session: resumeSession(session, now), now }),
  setClock: ({ session, now }, ms) => ({ session, now: { ...now, epochMs: now.epochMs + ms } }),
  reboot: ({ session, now }, ms) => ({
    session,
    now: { epochMs: now.epochMs + ms, elapsedMs: 0, bootCount: now.bootCount + 1 },
  }),
};

const stepsArbitrary = fc.array(
  fc.tuple(fc.constantFrom(...Object.keys(TRANSITIONS)), fc.integer({ min: -6e5, max: 6e5 })),
  { maxLength: 20 },
);

/** Returns the state after each step, with the checkpoint that the store makes. */
function simulateSteps(steps) {
  const states = [
    { session: createSession('id', buildSessionOptions(), START, '2027-01-15'), now: START },
  ];
  for (const [name, ms] of steps) {
    const { session, now } = TRANSITIONS[name](states.at(-1), ms);
    states.push({ session: { ...session, timer: checkpointTimer(session.timer, now) }, now });
  }
  return states;
}

const getRemainingMs = ({ session, now }) => getTimerRemainingMs(session.timer, now);

it('never gains remaining time under pauses, clock changes and reboots', () => {
  fc.assert(
    fc.property(stepsArbitrary, (steps) => {
      const remainingTimes = simulateSteps(steps).map(getRemainingMs);
      expect(remainingTimes).toEqual([...remainingTimes].sort((first, second) => second - first));
    }),
    { seed: 5, numRuns: 500 },
  );
});

it('records intervals that sum to the time counted down', () => {
  fc.assert(
    fc.property(stepsArbitrary, (steps) => {
      const state = simulateSteps(steps).at(-1);
      const { intervals } = endSession(state.session, state.now);
      expect(sumIntervalsMs(intervals)).toBe(PLANNED_MS - getRemainingMs(state));
    }),
    { seed: 5, numRuns: 500 },
  );
});

it.each([
  [-10, 5],
  [2, 5],
  [27, 25],
  [28, 30],
  [500, 120],
])('snaps a length of %i minutes to %i', (minutes, expectedMinutes) => {
  expect(snapSessionMinutes(minutes)).toBe(expectedMinutes);
});
