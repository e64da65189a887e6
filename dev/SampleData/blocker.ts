import { getPackageName } from '@dev/Fakes/placeholderApps';
import { type BlockRule, createOutrightRule } from '@Domain/Blocker/blockRule';
import { ALL_SHORT_FORM_TARGET } from '@Domain/Blocker/blockTarget';
import { MINUTES_PER_HOUR } from '@Domain/Time/units';

import type { SampleDataContext } from './sampleDataContext';

export const SAMPLE_PROFILE_ID = 'deep-work';

function createAppRule(label: string, overrides: Partial<BlockRule>): BlockRule {
  const target = { type: 'app', packageName: getPackageName(label) } as const;
  return { ...createOutrightRule(`${label.toLowerCase()}-rule`, target, 'always'), ...overrides };
}

export function loadBlockerSampleData({ stores }: SampleDataContext): void {
  const rules = [
    createOutrightRule('short-form-rule', ALL_SHORT_FORM_TARGET, 'always'),
    createAppRule('Feed', { dailyLimitMinutes: 30 }),
    createAppRule('Chat', { dailyLimitMinutes: 45 }),
    createAppRule('News', {
      activeDuring: 'schedule',
      scheduleStart: 22 * MINUTES_PER_HOUR,
      scheduleEnd: 7 * MINUTES_PER_HOUR,
    }),
    createAppRule('Clips', { activeDuring: 'focusOnly', enabled: false }),
  ];
  stores.blockRules.save(rules);
  stores.blockProfiles.upsert({
    id: SAMPLE_PROFILE_ID,
    name: 'Deep work',
    ruleIds: rules.map(({ id }) => id),
    silenceNotifications: true,
  });
}
