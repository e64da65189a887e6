import { createSession, pauseSession } from '@Domain/Focus/activeSession';
import { startTimer } from '@Domain/Focus/timer';
import {
  buildProfile,
  buildProtectedTask,
  buildRule,
  buildScheduleRule,
  buildSessionOptions,
  CHAT_APP,
  VIDEO_APP,
} from '@test/factories/blocker';

import { INITIAL_BLOCKER_STATE } from './blockerState';
import { buildBlockPolicy, getPolicyDateRange } from './buildBlockPolicy';

const NOW = { epochMs: 1_000_000, elapsedMs: 0, bootCount: 1 };
const DEADLINE = { epochMs: 2_500_000, elapsedMs: 1_500_000, bootCount: 1 };
const ALL_SHORT_FORM = { type: 'shortForm', surface: 'any' };

const buildSession = (overrides = {}) =>
  createSession('session', buildSessionOptions(overrides), NOW, '2027-01-12');

function buildPolicy(overrides = {}) {
  return buildBlockPolicy({
    rules: [],
    profiles: [],
    blockerState: INITIAL_BLOCKER_STATE,
    focusPhase: { type: 'idle' },
    tasks: [],
    ...overrides,
  });
}

const listTargets = (policy, reason) =>
  policy.entries.filter((entry) => entry.reason === reason).map((entry) => entry.target);

describe('rules', () => {
  it.each([
    ['always', buildRule(), { type: 'always' }, null],
    ['limit', buildRule({ dailyLimitMinutes: 30 }), { type: 'always' }, 30],
    [
      'schedule',
      buildScheduleRule(1260, 120),
      { type: 'daily', startMinute: 1260, endMinute: 120 },
      null,
    ],
  ])('gives an entry with the reason %s', (reason, rule, window, dailyLimitMinutes) => {
    expect(buildPolicy({ rules: [rule] }).entries).toEqual([
      { target: VIDEO_APP, window, dailyLimitMinutes, reason, taskTitle: null },
    ]);
  });

  it.each([{ enabled: false }, { activeDuring: 'focusOnly' }])(
    'gives no entry for a rule with %j',
    (overrides) => {
      expect(buildPolicy({ rules: [buildRule(overrides)] }).entries).toEqual([]);
    },
  );

  it('lists each package of an enabled rule once as restricted', () => {
    const rules = [
      buildRule(),
      buildRule({ dailyLimitMinutes: 30 }),
      buildRule({ target: CHAT_APP, enabled: false }),
    ];

    expect(buildPolicy({ rules }).restrictedPackageNames).toEqual(['com.example.video']);
  });
});

describe('a session', () => {
  const profileSession = buildSession({ blockProfileId: 'deep-work' });

  it('blocks a limited app outright until its deadline', () => {
    const rules = [buildRule({ dailyLimitMinutes: 30 })];

    expect(buildPolicy({ rules, focusPhase: buildSession() }).entries[0]).toEqual({
      target: VIDEO_APP,
      window: { type: 'until', deadline: DEADLINE },
      dailyLimitMinutes: null,
      reason: 'focusSession',
      taskTitle: null,
    });
  });

  it('blocks every enabled rule and all short-form surfaces with the default profile', () => {
    const rules = [
      buildRule({ activeDuring: 'focusOnly' }),
      buildRule({ target: CHAT_APP, enabled: false }),
    ];

    const policy = buildPolicy({ rules, focusPhase: buildSession() });

    expect(listTargets(policy, 'focusSession')).toEqual([VIDEO_APP, ALL_SHORT_FORM]);
  });

  it('blocks a disabled rule that its profile names', () => {
    const rules = [buildRule({ enabled: false })];

    const policy = buildPolicy({ rules, profiles: [buildProfile()], focusPhase: profileSession });

    expect(listTargets(policy, 'focusSession')).toEqual([VIDEO_APP]);
  });

  it('keeps the rules outside its profile', () => {
    const rules = [buildRule({ id: 'chat-rule', target: CHAT_APP })];

    const policy = buildPolicy({ rules, profiles: [buildProfile()], focusPhase: profileSession });

    expect(listTargets(policy, 'always')).toEqual([CHAT_APP]);
  });

  it('uses the default profile when its own was deleted', () => {
    const policy = buildPolicy({ focusPhase: profileSession });

    expect(listTargets(policy, 'focusSession')).toEqual([ALL_SHORT_FORM]);
  });

  it('sets the silence and the alarm to its deadline', () => {
    expect(buildPolicy({ focusPhase: buildSession() })).toMatchObject({
      silencedUntil: DEADLINE,
      timerAlarm: { deadline: DEADLINE, title: 'Session complete' },
    });
  });

  it('sets no silence when its profile has none', () => {
    const profiles = [buildProfile({ silenceNotifications: false })];

    expect(buildPolicy({ profiles, focusPhase: profileSession }).silencedUntil).toBeNull();
  });

  it('has no protections and no alarm while paused', () => {
    expect(buildPolicy({ focusPhase: pauseSession(buildSession(), NOW) })).toMatchObject({
      entries: [],
      silencedUntil: null,
      timerAlarm: null,
    });
  });
});

it('gives a break an alarm and no protections', () => {
  const focusPhase = { type: 'break', plannedMinutes: 5, timer: startTimer(300_000, NOW) };

  expect(buildPolicy({ focusPhase })).toMatchObject({
    entries: [],
    silencedUntil: null,
    timerAlarm: { title: 'Break is over' },
  });
});

describe('tasks', () => {
  it('blocks the targets of a protected task from its start to its end', () => {
    expect(buildPolicy({ tasks: [buildProtectedTask()] }).entries).toEqual([
      {
        target: ALL_SHORT_FORM,
        window: { type: 'dated', date: '2027-01-12', startMinute: 600, endMinute: 660 },
        dailyLimitMinutes: null,
        reason: 'protectedTask',
        taskTitle: 'Write chapter 4',
      },
    ]);
  });

  it.each([
    { status: 'done' },
    { status: 'skipped' },
    { category: 'WORK' },
    { blockProfileId: null },
  ])('gives no entry for a task with %j', (overrides) => {
    expect(buildPolicy({ tasks: [buildProtectedTask(overrides)] }).entries).toEqual([]);
  });

  it('lists only planned tasks as upcoming', () => {
    const tasks = [buildProtectedTask({ status: 'done' }), buildProtectedTask({ title: 'Review' })];

    expect(buildPolicy({ tasks }).upcomingTasks.map(({ title }) => title)).toEqual(['Review']);
  });

  it('covers today and the next 14 days', () => {
    expect(getPolicyDateRange('2027-01-12')).toEqual({
      startDate: '2027-01-12',
      endDate: '2027-01-26',
    });
  });
});
