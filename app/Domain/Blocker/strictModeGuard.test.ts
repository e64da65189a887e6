import {
  buildProfile,
  buildProtectedTask,
  buildRule,
  buildScheduleRule,
  CHAT_APP,
} from '@test/factories/blocker';
import fc from 'fast-check';

import { decideChange } from './strictModeGuard';

function buildContext(overrides = {}) {
  return {
    strictMode: true,
    hasActiveSession: false,
    pausesToday: 0,
    rules: [buildRule()],
    profiles: [],
    now: { date: '2027-01-12', minute: 612 },
    ...overrides,
  };
}

function decideRuleChange(previous, next, overrides = {}) {
  const context = buildContext({ rules: [previous], ...overrides });
  return decideChange({ type: 'rule', previous, next }, context).type;
}

const buildLimitRule = (dailyLimitMinutes) => buildRule({ dailyLimitMinutes });
const buildSurfaceRule = (surface) => buildRule({ target: { type: 'shortForm', surface } });
const FOCUS_ONLY_RULE = buildRule({ activeDuring: 'focusOnly' });
const DISABLED_RULE = buildRule({ enabled: false });

describe('a rule change', () => {
  it.each([
    ['deleting it', buildRule(), null],
    ['disabling it', buildRule(), DISABLED_RULE],
    ['disabling a focus-only rule', FOCUS_ONLY_RULE, { ...FOCUS_ONLY_RULE, enabled: false }],
    ['changing its app', buildRule(), buildRule({ target: CHAT_APP })],
    ['adding a limit', buildRule(), buildLimitRule(30)],
    ['raising its limit', buildLimitRule(30), buildLimitRule(31)],
    ['restricting it to focus', buildRule(), FOCUS_ONLY_RULE],
    ['restricting it to a schedule', buildRule(), buildScheduleRule(1260, 120)],
    ['shifting its schedule', buildScheduleRule(1260, 120), buildScheduleRule(1320, 180)],
    ['narrowing its surface', buildSurfaceRule('any'), buildSurfaceRule('reels')],
  ])('needs the phrase for %s', (_name, previous, next) => {
    expect(decideRuleChange(previous, next)).toBe('needsPhrase');
  });

  it.each([
    ['enabling it', DISABLED_RULE, buildRule()],
    ['deleting a disabled rule', DISABLED_RULE, null],
    ['lowering its limit', buildLimitRule(30), buildLimitRule(20)],
    ['replacing its limit by a block', buildLimitRule(30), buildRule()],
    ['extending its schedule', buildScheduleRule(1260, 120), buildScheduleRule(1200, 420)],
    ['extending a focus-only rule', FOCUS_ONLY_RULE, buildLimitRule(30)],
    ['widening its surface', buildSurfaceRule('reels'), buildSurfaceRule('any')],
  ])('is allowed for %s', (_name, previous, next) => {
    expect(decideRuleChange(previous, next)).toBe('allowed');
  });

  it('needs the phrase for deleting a disabled rule that a profile names', () => {
    expect(decideRuleChange(DISABLED_RULE, null, { profiles: [buildProfile()] })).toBe(
      'needsPhrase',
    );
  });

  it('is refused during a session even if it strengthens the rule', () => {
    expect(decideRuleChange(DISABLED_RULE, buildRule(), { hasActiveSession: true })).toBe(
      'refused',
    );
  });

  it('is allowed during a session when it adds a rule', () => {
    const change = { type: 'rule', previous: null, next: buildRule() };

    expect(decideChange(change, buildContext({ hasActiveSession: true })).type).toBe('allowed');
  });

  it('is allowed for a schedule exactly when no blocked minute is lost', () => {
    const minute = fc.integer({ min: 0, max: 47 }).map((index) => index * 30);
    const isBlocked = ([start, end], value) =>
      start < end ? start <= value && value < end : value >= start || value < end;
    const minutes = Array.from({ length: 48 }, (_, index) => index * 30);

    fc.assert(
      fc.property(fc.tuple(minute, minute), fc.tuple(minute, minute), (previous, next) => {
        const decision = decideRuleChange(
          buildScheduleRule(...previous),
          buildScheduleRule(...next),
        );
        expect(decision === 'allowed').toBe(
          minutes.every((value) => !isBlocked(previous, value) || isBlocked(next, value)),
        );
      }),
      { seed: 5, numRuns: 1000 },
    );
  });
});

describe('a profile change', () => {
  const rules = [buildRule(), buildRule({ id: 'chat-rule', target: CHAT_APP })];

  it.each([
    ['needsPhrase', 'deleting it', null],
    ['needsPhrase', 'removing a rule', buildProfile({ ruleIds: [] })],
    ['needsPhrase', 'turning off its silence', buildProfile({ silenceNotifications: false })],
    ['allowed', 'renaming it', buildProfile({ name: 'Study' })],
    ['allowed', 'adding a rule', buildProfile({ ruleIds: ['video-rule', 'chat-rule'] })],
  ])('is decided as %s for %s', (expectedType, _name, next) => {
    const change = { type: 'profile', previous: buildProfile(), next };

    expect(decideChange(change, buildContext({ rules })).type).toBe(expectedType);
  });
});

describe('a change to a protected task', () => {
  function decideTaskChange(previous, next) {
    const context = buildContext({ profiles: [buildProfile()] });
    return decideChange({ type: 'tasks', previous, next }, context).type;
  }

  it.each([
    ['completing it', { status: 'done' }],
    ['skipping it', { status: 'skipped' }],
    ['changing its category', { category: 'WORK' }],
    ['removing its profile', { blockProfileId: null }],
    ['choosing a smaller profile', { blockProfileId: 'deep-work' }],
    ['shortening it', { durationMinutes: 55 }],
    ['moving it later', { startMinute: 615 }],
    ['moving it to another day', { date: '2027-01-13' }],
  ])('needs the phrase for %s while it is in progress', (_name, overrides) => {
    expect(decideTaskChange([buildProtectedTask()], [buildProtectedTask(overrides)])).toBe(
      'needsPhrase',
    );
  });

  it('needs the phrase for deleting it while it is in progress', () => {
    expect(decideTaskChange([buildProtectedTask()], [])).toBe('needsPhrase');
  });

  it.each([
    ['renaming it', { title: 'Edit chapter 4' }],
    ['extending it', { durationMinutes: 90 }],
  ])('is allowed for %s while it is in progress', (_name, overrides) => {
    expect(decideTaskChange([buildProtectedTask()], [buildProtectedTask(overrides)])).toBe(
      'allowed',
    );
  });

  it.each([
    ['has not started', { startMinute: 613 }],
    ['has ended', { durationMinutes: 12 }],
  ])('is allowed when the task %s', (_name, overrides) => {
    expect(decideTaskChange([buildProtectedTask(overrides)], [])).toBe('allowed');
  });
});

describe('pausing blocking', () => {
  it.each([
    [15, {}, { type: 'allowed' }],
    [30, {}, { type: 'refused', reason: 'pauseTooLong' }],
    [15, { pausesToday: 1 }, { type: 'refused', reason: 'pauseUsed' }],
    [15, { hasActiveSession: true }, { type: 'refused', reason: 'sessionActive' }],
  ])('for %i minutes with %j is decided as %j', (minutes, overrides, expectedDecision) => {
    expect(decideChange({ type: 'pauseBlocking', minutes }, buildContext(overrides))).toEqual(
      expectedDecision,
    );
  });
});

describe('other changes', () => {
  const WEAKENING_CHANGES = [
    { type: 'disableStrictMode' },
    { type: 'restoreBackup' },
    { type: 'launchDelay', previousSeconds: 10, nextSeconds: 0 },
    { type: 'launchDelay', previousSeconds: 10, nextSeconds: 5 },
    { type: 'profile', previous: buildProfile(), next: null },
    { type: 'tasks', previous: [buildProtectedTask()], next: [] },
  ];

  it.each(WEAKENING_CHANGES)('$type is allowed without Strict Mode', (change) => {
    const context = buildContext({ strictMode: false, hasActiveSession: true });

    expect(decideChange(change, context).type).toBe('allowed');
  });

  it.each(WEAKENING_CHANGES)('$type needs the phrase outside a session', (change) => {
    expect(decideChange(change, buildContext()).type).toBe('needsPhrase');
  });

  it.each([...WEAKENING_CHANGES, { type: 'pauseSession' }])(
    '$type is refused during a session',
    (change) => {
      expect(decideChange(change, buildContext({ hasActiveSession: true })).type).toBe('refused');
    },
  );

  it.each(['stopSession', 'withdrawConsent'])('%s needs the phrase during a session', (type) => {
    expect(decideChange({ type }, buildContext({ hasActiveSession: true })).type).toBe(
      'needsPhrase',
    );
  });

  it('allows a longer launch delay', () => {
    const change = { type: 'launchDelay', previousSeconds: 0, nextSeconds: 10 };

    expect(decideChange(change, buildContext()).type).toBe('allowed');
  });
});
