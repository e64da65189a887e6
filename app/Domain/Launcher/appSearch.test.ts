import fc from 'fast-check';

import { createAppSearch } from './appSearch';

function searchLabels(labels, query) {
  const searchApps = createAppSearch(labels.map((label) => ({ label, displayLabel: label })));
  return searchApps(query).map((app) => app.label);
}

describe('createAppSearch', () => {
  it.each([
    ['cafe', 'Café'],
    ['CAFÉ', 'Cafe'],
    ['fdroid', 'F-Droid'],
    [' f droid ', 'F-Droid'],
    ['gm', 'Google Maps'],
    ['yt', 'YouTube'],
    ['lodz', 'Łódź'],
    ['strasse', 'Straße'],
    ['istanbul', 'İstanbulkart'],
    ['карты', 'Яндекс Карты'],
    ['地图', '高德地图'],
    ['카카', '카카오톡'],
    ['قران', 'قُرآن'],
    ['🎵', '🎵 Tunes'],
    ['+', 'Stream+'],
  ])('finds the query "%s" in the label "%s"', (query, label) => {
    expect(searchLabels(['Weather', label], query)).toEqual([label]);
  });

  it.each([
    ['wrong', 'calemdar'],
    ['extra', 'callendar'],
    ['missing', 'calndar'],
    ['transposed', 'claendar'],
    ['wrong first', 'kalendar'],
  ])('allows one %s character', (_, query) => {
    expect(searchLabels(['Camera', 'Work Calendar'], query)).toEqual(['Work Calendar']);
  });

  it('does not allow two typos', () => {
    expect(searchLabels(['Calendar'], 'kalemdar')).toEqual([]);
  });

  it('does not allow a typo in a query of three characters', () => {
    expect(searchLabels(['Mail', 'Maps'], 'map')).toEqual(['Maps']);
  });

  it('ranks exact, prefix, word prefix, initials, substring, then typo', () => {
    const labels = ['Mops', 'Roadmaps', 'My Auto Parts Shop', 'City Maps', 'Maps Go', 'Maps'];

    expect(searchLabels(labels, 'maps')).toEqual([
      'Maps',
      'Maps Go',
      'City Maps',
      'My Auto Parts Shop',
      'Roadmaps',
      'Mops',
    ]);
  });

  it.each(['video', 'telly'])('finds a renamed app by the query "%s"', (query) => {
    const searchApps = createAppSearch([{ label: 'Video', displayLabel: 'Telly' }]);

    expect(searchApps(query)).toHaveLength(1);
  });

  it('returns every app for a blank query', () => {
    expect(searchLabels(['Bank', 'Mail'], '  ')).toEqual(['Bank', 'Mail']);
  });

  it('finds any label by its own text, exactly once', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme', minLength: 1 }), (label) => {
        expect(searchLabels([label], label)).toEqual([label]);
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});
