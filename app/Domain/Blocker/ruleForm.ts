import { MINUTES_PER_HOUR } from '@Domain/Time/units';
import * as v from 'valibot';

import { SHORT_FORM_SURFACES } from './blockPolicy';
import { activeDuringSchema, type BlockRule, dailyLimitSchema, LIMIT_MESSAGE } from './blockRule';
import { parseMinutes } from './parseMinutes';

const fieldsSchema = v.object({
  targetType: v.picklist(['app', 'shortForm']),
  packageName: v.string(),
  surface: v.picklist(SHORT_FORM_SURFACES),
  hasLimit: v.boolean(),
  limitText: v.string(),
  activeDuring: activeDuringSchema,
  scheduleStart: v.number(),
  scheduleEnd: v.number(),
});

/** The form keeps the values of its hidden fields, so that switching a choice back loses nothing. */
export type RuleForm = v.InferOutput<typeof fieldsSchema>;

export const DEFAULT_RULE_FORM: RuleForm = {
  targetType: 'app',
  packageName: '',
  surface: 'any',
  hasLimit: true,
  limitText: '30',
  activeDuring: 'always',
  scheduleStart: 22 * MINUTES_PER_HOUR,
  scheduleEnd: 7 * MINUTES_PER_HOUR,
};

/** A profile blocks its targets outright, so a focus-only rule has no limit. */
function usesLimit({ hasLimit, activeDuring }: RuleForm): boolean {
  return hasLimit && activeDuring !== 'focusOnly';
}

export const ruleFormSchema = v.pipe(
  fieldsSchema,
  v.forward(
    v.check(
      (form) => form.targetType !== 'app' || form.packageName !== '',
      'Choose the app that this rule is for',
    ),
    ['packageName'],
  ),
  v.forward(
    v.check(
      (form) => !usesLimit(form) || v.is(dailyLimitSchema, parseMinutes(form.limitText)),
      LIMIT_MESSAGE,
    ),
    ['limitText'],
  ),
  v.forward(
    v.check(
      (form) => form.activeDuring !== 'schedule' || form.scheduleStart !== form.scheduleEnd,
      'Choose an end time that differs from the start',
    ),
    ['scheduleEnd'],
  ),
);

export function toRuleForm(rule: BlockRule): RuleForm {
  const { type: targetType, ...targetFields } = rule.target;
  return {
    ...DEFAULT_RULE_FORM,
    ...targetFields,
    targetType,
    hasLimit: rule.dailyLimitMinutes !== null,
    limitText: String(rule.dailyLimitMinutes ?? DEFAULT_RULE_FORM.limitText),
    activeDuring: rule.activeDuring,
    scheduleStart: rule.scheduleStart ?? DEFAULT_RULE_FORM.scheduleStart,
    scheduleEnd: rule.scheduleEnd ?? DEFAULT_RULE_FORM.scheduleEnd,
  };
}

/** `form` must satisfy `ruleFormSchema`. */
export function fromRuleForm(form: RuleForm, id: string, enabled: boolean): BlockRule {
  const { targetType, packageName, surface, activeDuring } = form;
  const hasSchedule = activeDuring === 'schedule';
  return {
    id,
    target: targetType === 'app' ? { type: 'app', packageName } : { type: 'shortForm', surface },
    dailyLimitMinutes: usesLimit(form) ? parseMinutes(form.limitText) : null,
    activeDuring,
    scheduleStart: hasSchedule ? form.scheduleStart : null,
    scheduleEnd: hasSchedule ? form.scheduleEnd : null,
    enabled,
  };
}
