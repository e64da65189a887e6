export interface Random {
  /** Returns a number in [0, 1). */
  nextFloat(): number;
  /** Returns an integer from `min` to `max`, both included. */
  nextInteger(min: number, max: number): number;
  pickItem<T>(items: readonly T[]): T;
}

const UINT32_RANGE = 2 ** 32;

/** A seeded linear congruential generator, for sample data and benchmark inputs. */
export function createRandom(seed: number): Random {
  let state = seed;

  const nextFloat = (): number => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return state / UINT32_RANGE;
  };
  const nextInteger = (min: number, max: number): number =>
    min + Math.floor(nextFloat() * (max - min + 1));

  return {
    nextFloat,
    nextInteger,
    pickItem: <T>(items: readonly T[]) => items[nextInteger(0, items.length - 1)] as T,
  };
}
