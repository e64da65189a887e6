import { buildBlockPolicy, getPolicyDateRange } from '@Domain/Blocker/buildBlockPolicy';
import { createTestRuntime, flushPromises } from '@test/createTestRuntime';
import {
  buildProfile,
  buildProtectedTask,
  buildRule,
  buildSessionOptions,
} from '@test/factories/blocker';
import fc from 'fast-check';

const ACTIONS = {
  saveRule: ({ stores }) => stores.blockRules.upsert(buildRule()),
  deleteRule: ({ stores }) => stores.blockRules.remove('video-rule'),
  saveProfile: ({ stores }) => stores.blockProfiles.upsert(buildProfile()),
  addTask: ({ stores }) => stores.tasks.add(buildProtectedTask({ date: '2027-01-14' })),
  startSession: ({ stores }) =>
    stores.focus.startSession(buildSessionOptions({ blockProfileId: 'deep-work' })),
  pauseSession: ({ stores }) => stores.focus.pauseSession(),
  resumeSession: ({ stores }) => stores.focus.resumeSession(),
  stopSession: ({ stores }) => stores.focus.stopSession(),
  startBreak: ({ stores }) => stores.focus.startBreak(),
  pauseBlocking: ({ stores }) => stores.blocker.pauseBlocking(15),
  enableStrictMode: ({ stores }) => stores.blocker.setStrictMode(true),
  advanceMinutes: (app) => app.advanceTime({ minutes: 13 }),
  advanceHours: (app) => app.advanceTime({ hours: 14 }),
  moveClock: ({ device: { clock } }) => clock.setWallClock(clock.getEpochMs() + 18_000_000),
  changeTimeZone: ({ device }) => device.clock.setTimeZone('America/Los_Angeles'),
  reboot: (app) => {
    app.kill();
    app.device.clock.reboot(60_000);
    return app.restart();
  },
};

function buildExpectedPolicy({ blockRules, blockProfiles, blocker, focus, tasks }) {
  return buildBlockPolicy({
    rules: blockRules.getState(),
    profiles: blockProfiles.getState(),
    blockerState: blocker.getState(),
    focusPhase: focus.getState(),
    tasks: tasks.getTasksInRange(getPolicyDateRange(blocker.getTrustedLocalTime().date)),
  });
}

it('keeps the enforced policy equal to the stored state after any sequence of actions', async () => {
  const actionNames = fc.array(fc.constantFrom(...Object.keys(ACTIONS)), { minLength: 8 });

  await fc.assert(
    fc.asyncProperty(actionNames, async (names) => {
      const app = await createTestRuntime();
      for (const name of names) {
        await ACTIONS[name](app);
        await flushPromises();
        expect(app.device.blockEnforcer.policy).toEqual(buildExpectedPolicy(app.stores));
      }
      app.kill();
    }),
    { numRuns: 30 },
  );
});
