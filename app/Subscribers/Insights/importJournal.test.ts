import { countStoppedOpens } from '@Domain/Insights/stoppedOpen';
import { createTestRuntime, flushPromises } from '@test/createTestRuntime';
import { buildRule } from '@test/factories/blocker';
import { arrangeVisits } from '@test/factories/usage';
import {
  getDistractionMinutes,
  getScreenMinutes,
  openApp,
  returnHome,
  visitApp,
} from '@test/interactions/usage';

const VIDEO_LIMIT = buildRule({ dailyLimitMinutes: 120 });
const CHAT_BLOCK = buildRule({
  id: 'chat-rule',
  target: { type: 'app', packageName: 'com.example.chat' },
});

const startWithRules = (rules, options = {}) =>
  createTestRuntime({
    arrangeDevice: arrangeVisits([]),
    arrange: ({ stores }) => stores.blockRules.save(rules),
    ...options,
  });

const getBlockedCount = ({ stores }) =>
  countStoppedOpens(stores.usage.stoppedOpens.read('2027-01-12')).blockedCount;

/** Ten minutes in Video, of which the last four are on its short-form surface. */
async function watchShortForm(runtime) {
  openApp(runtime, 'Video');
  await runtime.advanceTime({ minutes: 6 });
  runtime.device.foreground.openShortForm();
  await runtime.advanceTime({ minutes: 4 });
}

async function saveRules(runtime, rules) {
  runtime.stores.blockRules.save(rules);
  await flushPromises();
}

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));
afterEach(() => jest.restoreAllMocks());

describe('distraction', () => {
  it('counts a limited app and no other', async () => {
    const runtime = await startWithRules([VIDEO_LIMIT]);

    await visitApp(runtime, 'Video', 10);
    await visitApp(runtime, 'Maps', 7);

    expect(getDistractionMinutes(runtime)).toBe(10);
  });

  it('counts only the short-form time of an app without a rule', async () => {
    const runtime = await startWithRules([]);
    await watchShortForm(runtime);

    await returnHome(runtime);

    expect(getDistractionMinutes(runtime)).toBe(4);
  });

  it('counts short-form time inside a limited app once', async () => {
    const runtime = await startWithRules([VIDEO_LIMIT]);
    await watchShortForm(runtime);

    await returnHome(runtime);

    expect(getDistractionMinutes(runtime)).toBe(10);
  });

  it('does not count time from before a rule was added', async () => {
    const runtime = await startWithRules([], { permissions: { usage: false } });
    await visitApp(runtime, 'Video', 10);
    await saveRules(runtime, [VIDEO_LIMIT]);
    await visitApp(runtime, 'Video', 3);

    runtime.device.permissions.setGranted('usage', true);
    await flushPromises();

    expect(getDistractionMinutes(runtime)).toBe(3);
  });

  it('keeps a past day after its rule is deleted', async () => {
    const runtime = await startWithRules([VIDEO_LIMIT]);
    await visitApp(runtime, 'Video', 10);
    await runtime.advanceTo('2027-01-13T09:00');

    await saveRules(runtime, []);
    await visitApp(runtime, 'Video', 5);

    expect(getDistractionMinutes(runtime, '2027-01-12')).toBe(10);
    expect(getDistractionMinutes(runtime, '2027-01-13')).toBe(0);
  });

  it('applies a rule that is older than the longest import range', async () => {
    const runtime = await startWithRules([VIDEO_LIMIT]);
    await runtime.advanceTo('2027-02-12T09:00');

    await visitApp(runtime, 'Video', 5);

    expect(getDistractionMinutes(runtime, '2027-02-12')).toBe(5);
  });

  it('applies a rule that was added while the clock was ahead', async () => {
    const runtime = await startWithRules([]);
    runtime.device.clock.setWallClock('2028-01-12T10:12');
    await saveRules(runtime, [VIDEO_LIMIT]);
    runtime.device.clock.setWallClock('2027-01-12T10:12');
    await returnHome(runtime);

    await visitApp(runtime, 'Video', 5);

    expect(getDistractionMinutes(runtime)).toBe(5);
  });
});

describe('blocked opens', () => {
  it('are counted without usage access', async () => {
    const runtime = await startWithRules([CHAT_BLOCK], { permissions: { usage: false } });

    await visitApp(runtime, 'Chat', 0);
    await visitApp(runtime, 'Chat', 0);

    expect(getBlockedCount(runtime)).toBe(2);
  });

  it('leave the journal once they are stored', async () => {
    const runtime = await startWithRules([CHAT_BLOCK]);

    await visitApp(runtime, 'Chat', 0);

    expect(await runtime.device.blockEnforcer.readJournal()).toEqual([]);
  });

  it('are counted after the journal restarts its sequence numbers', async () => {
    const runtime = await startWithRules([CHAT_BLOCK]);
    const { blockEnforcer } = runtime.device;
    const initialState = blockEnforcer.getSnapshot();
    await visitApp(runtime, 'Chat', 1);
    blockEnforcer.restoreSnapshot(initialState);

    await visitApp(runtime, 'Chat', 1);

    expect(getBlockedCount(runtime)).toBe(2);
  });
});

describe('an interrupted import', () => {
  const EXPECTED_TOTALS = { screenMinutes: 10, distractionMinutes: 10, blockedCount: 1 };
  /** Restrictions, short-form time, blocked opens, distraction, checkpoint, day, checkpoint. */
  const WRITE_NUMBERS = [1, 2, 3, 4, 5, 6, 7];

  const getTotals = (runtime) => ({
    screenMinutes: getScreenMinutes(runtime),
    distractionMinutes: getDistractionMinutes(runtime),
    blockedCount: getBlockedCount(runtime),
  });

  async function startWithUnimportedActivity() {
    const runtime = await startWithRules([]);
    await saveRules(runtime, [VIDEO_LIMIT, CHAT_BLOCK]);
    await watchShortForm(runtime);
    openApp(runtime, 'Chat');
    return runtime;
  }

  it('has a failure case for each of its writes', async () => {
    const runtime = await startWithUnimportedActivity();
    runtime.device.storage.resetCounters();

    await returnHome(runtime);

    expect(runtime.device.storage.writeCount).toBe(WRITE_NUMBERS.length);
  });

  it.each(WRITE_NUMBERS)('is completed by a restart after write %i fails', async (writeNumber) => {
    const runtime = await startWithUnimportedActivity();
    runtime.device.storage.failFromWrite(writeNumber);
    await returnHome(runtime);

    await runtime.restart();

    expect(getTotals(runtime)).toEqual(EXPECTED_TOTALS);
  });

  it.each(WRITE_NUMBERS)('is completed by a resume after write %i fails', async (writeNumber) => {
    const runtime = await startWithUnimportedActivity();
    runtime.device.storage.failFromWrite(writeNumber);
    await returnHome(runtime);
    runtime.device.storage.stopFailing();

    await returnHome(runtime);

    expect(getTotals(runtime)).toEqual(EXPECTED_TOTALS);
  });

  it('counts nothing twice after a failed acknowledgement', async () => {
    const runtime = await startWithUnimportedActivity();
    jest
      .spyOn(runtime.device.blockEnforcer, 'acknowledgeJournal')
      .mockRejectedValueOnce(new Error('Journal file is not writable'));
    await returnHome(runtime);

    await returnHome(runtime);

    expect(getTotals(runtime)).toEqual(EXPECTED_TOTALS);
  });
});
