import { buildAlphabetIndex, sampleAlphabetIndex } from './alphabetIndex';

const getHeadings = (entries) => entries.map((entry) => entry.heading).join(' ');

describe('buildAlphabetIndex', () => {
  it('points each heading at its first row', () => {
    expect(buildAlphabetIndex(['Bank', 'books', 'Mail'], 'en-GB')).toEqual([
      { heading: 'B', rowIndex: 0 },
      { heading: 'M', rowIndex: 2 },
    ]);
  });

  it.each([
    ['en-GB', ['🎵', '1Key', 'Échecs', 'Email'], '# E'],
    ['de-DE', ['Äpfel', 'Auto'], 'A'],
    ['sv-SE', ['Auto', 'Åka', 'Äpple'], 'A Å Ä'],
    ['ru-RU', ['Банк', 'почта', 'Maps'], 'Б П M'],
    ['zh-CN', ['地图', '地铁', '微信'], '地 微'],
    ['ar-EG', ['بريد', 'خرائط'], 'ب خ'],
  ])('derives the headings for %s', (languageTag, labels, expectedHeadings) => {
    expect(getHeadings(buildAlphabetIndex(labels, languageTag))).toBe(expectedHeadings);
  });
});

describe('sampleAlphabetIndex', () => {
  const entries = buildAlphabetIndex([...'ABCDEFG'], 'en-GB');

  it('keeps every entry when all fit', () => {
    expect(getHeadings(sampleAlphabetIndex(entries, 20))).toBe('A B C D E F G');
  });

  it('keeps evenly spaced entries with both ends', () => {
    expect(getHeadings(sampleAlphabetIndex(entries, 3))).toBe('A D G');
  });
});
