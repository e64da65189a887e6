import { buildRule, buildScheduleRule } from '@test/factories/blocker';
import * as v from 'valibot';

import { fromRuleForm, ruleFormSchema, toRuleForm } from './ruleForm';

const buildForm = (overrides) => ({ ...toRuleForm(buildRule()), hasLimit: true, ...overrides });

it.each([
  buildRule(),
  buildRule({ dailyLimitMinutes: 45, enabled: false }),
  buildRule({ target: { type: 'shortForm', surface: 'reels' }, activeDuring: 'focusOnly' }),
  buildScheduleRule(0, 420),
])('converts rule %# to a form and back unchanged', (rule) => {
  expect(fromRuleForm(toRuleForm(rule), rule.id, rule.enabled)).toEqual(rule);
});

it.each(['', '0', '-5', '1.5', '721', '13h', '1:75', '1e2', '0x10', 'ten'])(
  'rejects the limit "%s"',
  (limitText) => {
    expect(v.is(ruleFormSchema, buildForm({ limitText }))).toBe(false);
  },
);

it.each(['1', ' 045 ', '720'])('accepts the limit "%s"', (limitText) => {
  expect(v.is(ruleFormSchema, buildForm({ limitText }))).toBe(true);
});

it.each([
  ['45m', 45],
  ['45 Minutes', 45],
  ['2 hours', 120],
  ['1h 30m', 90],
  ['1h30', 90],
  ['1:30', 90],
  ['1,5 h', 90],
  ['４５', 45],
  ['٤٥', 45],
  ['۴۵', 45],
])('reads the limit "%s" as %i minutes', (limitText, expectedMinutes) => {
  expect(fromRuleForm(buildForm({ limitText }), 'id', true).dailyLimitMinutes).toBe(
    expectedMinutes,
  );
});

it('rejects a schedule that ends when it starts', () => {
  const form = buildForm({ activeDuring: 'schedule', scheduleStart: 60, scheduleEnd: 60 });

  expect(v.is(ruleFormSchema, form)).toBe(false);
});

it('drops the limit of a focus-only rule', () => {
  const form = buildForm({ activeDuring: 'focusOnly' });

  expect(fromRuleForm(form, 'id', true).dailyLimitMinutes).toBeNull();
});
