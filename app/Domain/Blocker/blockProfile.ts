import * as v from 'valibot';

import type { BlockTarget } from './blockPolicy';
import type { BlockRule } from './blockRule';
import { ALL_SHORT_FORM_TARGET, dedupeTargets } from './blockTarget';

export const DEFAULT_PROFILE_ID = 'default';

const MAX_PROFILE_NAME_LENGTH = 40;

export const blockProfileSchema = v.object({
  id: v.string(),
  name: v.pipe(
    v.string(),
    v.trim(),
    v.nonEmpty('Enter a name'),
    v.maxCodePoints(MAX_PROFILE_NAME_LENGTH, `Use at most ${MAX_PROFILE_NAME_LENGTH} characters`),
  ),
  /** The id of a deleted rule is ignored. The default profile ignores this list. */
  ruleIds: v.array(v.string()),
  silenceNotifications: v.boolean(),
});

export type BlockProfile = v.InferOutput<typeof blockProfileSchema>;

/** Applies until the user saves a profile with this id. */
const DEFAULT_PROFILE: BlockProfile = {
  id: DEFAULT_PROFILE_ID,
  name: 'All distractions',
  ruleIds: [],
  silenceNotifications: true,
};

/** A deleted profile resolves to the default one, so a task that names it stays protected. */
export function resolveProfile(storedProfiles: readonly BlockProfile[], id: string): BlockProfile {
  return (
    storedProfiles.find((profile) => profile.id === id) ??
    storedProfiles.find((profile) => profile.id === DEFAULT_PROFILE_ID) ??
    DEFAULT_PROFILE
  );
}

/** Lists the default profile, then the user's own. */
export function listProfiles(storedProfiles: readonly BlockProfile[]): BlockProfile[] {
  return [
    resolveProfile(storedProfiles, DEFAULT_PROFILE_ID),
    ...storedProfiles.filter(({ id }) => id !== DEFAULT_PROFILE_ID),
  ];
}

/**
 * The default profile has every enabled rule and all short-form surfaces. Any other profile has the
 * rules that it names, whether or not they are enabled.
 */
export function listProfileTargets(
  profile: BlockProfile,
  rules: readonly BlockRule[],
): BlockTarget[] {
  if (profile.id === DEFAULT_PROFILE_ID) {
    const appRules = rules.filter(({ enabled, target }) => enabled && target.type === 'app');
    return dedupeTargets([...appRules.map(({ target }) => target), ALL_SHORT_FORM_TARGET]);
  }
  const ruleIds = new Set(profile.ruleIds);
  return dedupeTargets(rules.filter(({ id }) => ruleIds.has(id)).map(({ target }) => target));
}
