import * as v from 'valibot';

import { type BlockProfile, blockProfileSchema } from './blockProfile';
import { type BlockRule, createOutrightRule } from './blockRule';
import { blockTargetSchema, isSameTarget } from './blockTarget';

export const profileFormSchema = v.object({
  name: blockProfileSchema.entries.name,
  silenceNotifications: v.boolean(),
  targets: v.array(blockTargetSchema),
});

export type ProfileForm = v.InferOutput<typeof profileFormSchema>;

/** A profile names rules, so each target that has no rule yet gets a focus-only one. */
export function fromProfileForm(
  { targets, ...fields }: ProfileForm,
  id: string,
  rules: readonly BlockRule[],
  createId: () => string,
): { profile: BlockProfile; addedRules: BlockRule[] } {
  const addedRules = targets
    .filter((target) => !rules.some((rule) => isSameTarget(rule.target, target)))
    .map((target) => createOutrightRule(createId(), target, 'focusOnly'));
  const ruleIds = [...rules, ...addedRules]
    .filter((rule) => targets.some((target) => isSameTarget(rule.target, target)))
    .map((rule) => rule.id);
  return { profile: { ...fields, id, ruleIds }, addedRules };
}
