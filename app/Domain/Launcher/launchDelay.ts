import * as v from 'valibot';

export const MIN_DELAY_SECONDS = 3;
export const MAX_DELAY_SECONDS = 30;

/** A delay belongs to the package, as usage does, so every copy of the app has it. */
export const launchDelaySchema = v.object({
  packageName: v.string(),
  seconds: v.pipe(
    v.number(),
    v.integer(),
    v.minValue(MIN_DELAY_SECONDS),
    v.maxValue(MAX_DELAY_SECONDS),
  ),
});

export type LaunchDelay = v.InferOutput<typeof launchDelaySchema>;

export function findDelaySeconds(
  delays: readonly LaunchDelay[],
  packageName: string,
): number | null {
  return delays.find((delay) => delay.packageName === packageName)?.seconds ?? null;
}

/** Null `seconds` removes the delay. Throws if `seconds` is outside 3-30. */
export function setDelaySeconds(
  delays: readonly LaunchDelay[],
  packageName: string,
  seconds: number | null,
): LaunchDelay[] {
  const otherDelays = delays.filter((delay) => delay.packageName !== packageName);
  return seconds === null
    ? otherDelays
    : [...otherDelays, v.parse(launchDelaySchema, { packageName, seconds })];
}
