import * as v from 'valibot';

import { type BlockTarget, SHORT_FORM_SURFACES } from './blockPolicy';

export const blockTargetSchema = v.variant('type', [
  v.object({ type: v.literal('app'), packageName: v.pipe(v.string(), v.nonEmpty()) }),
  v.object({ type: v.literal('shortForm'), surface: v.picklist(SHORT_FORM_SURFACES) }),
]);

export const ALL_SHORT_FORM_TARGET: BlockTarget = { type: 'shortForm', surface: 'any' };

export function getTargetKey(target: BlockTarget): string {
  return target.type === 'app' ? `app:${target.packageName}` : `shortForm:${target.surface}`;
}

export function isSameTarget(first: BlockTarget, second: BlockTarget): boolean {
  return getTargetKey(first) === getTargetKey(second);
}

/** Returns whether blocking `targets` blocks everything that `requiredTargets` names. */
export function coversTargets(
  targets: readonly BlockTarget[],
  requiredTargets: readonly BlockTarget[],
): boolean {
  const keys = new Set(targets.map(getTargetKey));
  const coversAllShortForm = keys.has(getTargetKey(ALL_SHORT_FORM_TARGET));
  return requiredTargets.every(
    (target) =>
      keys.has(getTargetKey(target)) || (target.type === 'shortForm' && coversAllShortForm),
  );
}

export function dedupeTargets(targets: readonly BlockTarget[]): BlockTarget[] {
  return [...new Map(targets.map((target) => [getTargetKey(target), target])).values()];
}
