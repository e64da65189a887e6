import { foldText } from './foldText';

const SEPARATOR_PATTERN = /[\s\p{P}\p{Sm}\p{Cf}]+/u;
const CAMEL_CASE_PATTERN = /([a-z])([A-Z])/g;
/** Shorter queries are within one edit of almost every label. */
const MIN_TYPO_QUERY_LENGTH = 4;

/** Lower ranks come first. */
const RANK = { exact: 0, prefix: 1, wordPrefix: 2, initials: 3, substring: 4, typo: 5, none: 6 };

interface SearchableApp {
  label: string;
  displayLabel: string;
}

interface SearchTerm {
  /** The folded label without separators. */
  text: string;
  /** The suffixes of `text` that start at a word. */
  wordSuffixes: string[];
  initials: string;
}

function splitWords(text: string): string[] {
  return foldText(text)
    .split(SEPARATOR_PATTERN)
    .filter((word) => word !== '');
}

function createSearchTerm(label: string): SearchTerm {
  const words = splitWords(label.replace(CAMEL_CASE_PATTERN, '$1 $2'));
  return {
    text: words.join(''),
    wordSuffixes: words.map((_, index) => words.slice(index).join('')),
    initials: words.map((word) => word[0]).join(''),
  };
}

/** Allows one wrong, extra, missing or transposed character in `query`. */
function startsWithOneTypo(text: string, query: string): boolean {
  let index = 0;
  while (index < query.length && text[index] === query[index]) {
    index += 1;
  }
  const remainder = query.slice(index + 1);
  return (
    text.startsWith(remainder, index + 1) ||
    text.startsWith(remainder, index) ||
    text.startsWith(query.slice(index), index + 1) ||
    (text[index] === query[index + 1] &&
      text[index + 1] === query[index] &&
      text.startsWith(query.slice(index + 2), index + 2))
  );
}

function getRank({ text, wordSuffixes, initials }: SearchTerm, query: string): number {
  const matchIndex = text.indexOf(query);
  if (matchIndex === 0) {
    return text === query ? RANK.exact : RANK.prefix;
  }
  if (matchIndex > 0 && wordSuffixes.some((suffix) => suffix.startsWith(query))) {
    return RANK.wordPrefix;
  }
  if (initials.startsWith(query)) {
    return RANK.initials;
  }
  if (matchIndex > 0) {
    return RANK.substring;
  }
  const hasTypoMatch =
    query.length >= MIN_TYPO_QUERY_LENGTH &&
    wordSuffixes.some((suffix) => startsWithOneTypo(suffix, query));
  return hasTypoMatch ? RANK.typo : RANK.none;
}

/**
 * Returns a function that lists the apps matching a query by either label: best rank first, and in
 * the order of `apps` within a rank. A blank query returns `apps`. The first query builds the index.
 */
export function createAppSearch<App extends SearchableApp>(
  apps: readonly App[],
): (query: string) => readonly App[] {
  let entries: { app: App; terms: SearchTerm[] }[] | undefined;

  return (query) => {
    if (query.trim() === '') {
      return apps;
    }
    const foldedQuery = splitWords(query).join('');
    if (foldedQuery === '') {
      return apps.filter((app) => app.displayLabel.includes(query.trim()));
    }
    entries ??= apps.map((app) => ({
      app,
      terms: [...new Set([app.displayLabel, app.label])].map(createSearchTerm),
    }));

    const appsByRank = Array.from({ length: RANK.none }, (): App[] => []);
    for (const { app, terms } of entries) {
      let rank = RANK.none;
      for (const term of terms) {
        rank = Math.min(rank, getRank(term, foldedQuery));
      }
      appsByRank[rank]?.push(app);
    }
    return appsByRank.flat();
  };
}
