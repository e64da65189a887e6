import { MINUTES_PER_DAY } from '@Domain/Time/units';
import * as v from 'valibot';

import type { ActiveWindow, BlockTarget } from './blockPolicy';
import { blockTargetSchema } from './blockTarget';

const MAX_DAILY_LIMIT_MINUTES = 720;

export const LIMIT_MESSAGE = `Enter a whole number of minutes from 1 to ${MAX_DAILY_LIMIT_MINUTES}`;

export const dailyLimitSchema = v.pipe(
  v.number(),
  v.integer(),
  v.minValue(1),
  v.maxValue(MAX_DAILY_LIMIT_MINUTES),
);

export const activeDuringSchema = v.picklist(['always', 'focusOnly', 'schedule']);

const scheduleMinuteSchema = v.nullable(
  v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(MINUTES_PER_DAY - 1)),
);

export const blockRuleSchema = v.pipe(
  v.object({
    id: v.string(),
    target: blockTargetSchema,
    /** With null, the rule blocks throughout its window. */
    dailyLimitMinutes: v.nullable(dailyLimitSchema),
    activeDuring: activeDuringSchema,
    scheduleStart: scheduleMinuteSchema,
    scheduleEnd: scheduleMinuteSchema,
    enabled: v.boolean(),
  }),
  v.check(
    ({ activeDuring, scheduleStart, scheduleEnd }) =>
      activeDuring !== 'schedule' || (scheduleStart !== null && scheduleEnd !== null),
    'activeDuring "schedule" requires scheduleStart and scheduleEnd',
  ),
);

export type BlockRule = v.InferOutput<typeof blockRuleSchema>;

export type RuleWindow = Extract<ActiveWindow, { type: 'always' | 'daily' }>;

/** Returns an enabled rule without a limit or a schedule. */
export function createOutrightRule(
  id: string,
  target: BlockTarget,
  activeDuring: 'always' | 'focusOnly',
): BlockRule {
  return {
    id,
    target,
    activeDuring,
    dailyLimitMinutes: null,
    scheduleStart: null,
    scheduleEnd: null,
    enabled: true,
  };
}

/** Returns null for a rule that does not apply outside a profile. */
export function getRuleWindow(rule: BlockRule): RuleWindow | null {
  const { enabled, activeDuring, scheduleStart, scheduleEnd } = rule;
  if (!enabled || activeDuring === 'focusOnly') {
    return null;
  }
  return activeDuring === 'schedule' && scheduleStart !== null && scheduleEnd !== null
    ? { type: 'daily', startMinute: scheduleStart, endMinute: scheduleEnd }
    : { type: 'always' };
}

/** Lists, sorted, the packages that an enabled rule blocks or limits at any time. */
export function listRestrictedPackageNames(rules: readonly BlockRule[]): string[] {
  const packageNames = rules.flatMap(({ enabled, target }) =>
    enabled && target.type === 'app' ? [target.packageName] : [],
  );
  return [...new Set(packageNames)].sort();
}

function listAppRules(rules: readonly BlockRule[], packageName: string): BlockRule[] {
  return rules.filter(({ target }) => target.type === 'app' && target.packageName === packageName);
}

/** Finds the app's rule that has neither a limit nor a schedule. */
export function findOutrightRule(
  rules: readonly BlockRule[],
  packageName: string,
): BlockRule | undefined {
  return listAppRules(rules, packageName).find(
    (rule) => rule.dailyLimitMinutes === null && rule.activeDuring !== 'schedule',
  );
}

export function findLimitRule(
  rules: readonly BlockRule[],
  packageName: string,
): BlockRule | undefined {
  return listAppRules(rules, packageName).find((rule) => rule.dailyLimitMinutes !== null);
}
