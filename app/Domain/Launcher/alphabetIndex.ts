import { foldText } from './foldText';

const LETTER_PATTERN = /\p{L}/u;
const NON_LETTER_HEADING = '#';

export interface AlphabetEntry {
  heading: string;
  /** The index of the first label under `heading`. */
  rowIndex: number;
}

/** "É" is filed under "E", unless the locale treats it as its own letter, as Swedish does "Å". */
function getHeading(initial: string, collator: Intl.Collator): string {
  if (!LETTER_PATTERN.test(initial)) {
    return NON_LETTER_HEADING;
  }
  const baseLetter = foldText(initial);
  return (collator.compare(initial, baseLetter) === 0 ? baseLetter : initial).toUpperCase();
}

/** Returns one entry for each initial of `sortedLabels`, in any script. */
export function buildAlphabetIndex(
  sortedLabels: readonly string[],
  languageTag: string,
): AlphabetEntry[] {
  const collator = new Intl.Collator(languageTag, { sensitivity: 'base' });
  const entries = new Map<string, AlphabetEntry>();
  const seenInitials = new Set<string>();
  sortedLabels.forEach(([initial = ''], rowIndex) => {
    // Hermes normalises and collates in Java, so each initial is resolved only once.
    if (seenInitials.has(initial)) {
      return;
    }
    seenInitials.add(initial);
    const heading = getHeading(initial, collator);
    if (!entries.has(heading)) {
      entries.set(heading, { heading, rowIndex });
    }
  });
  return [...entries.values()];
}

/** Returns at most `maxCount` evenly spaced entries, with the first and the last among them. */
export function sampleAlphabetIndex(
  entries: readonly AlphabetEntry[],
  maxCount: number,
): AlphabetEntry[] {
  const count = Math.min(entries.length, maxCount);
  const step = (entries.length - 1) / Math.max(1, count - 1);
  return Array.from({ length: count }).flatMap(
    (_, index) => entries[Math.round(index * step)] ?? [],
  );
}
