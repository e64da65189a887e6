import { TASK_CATEGORIES } from '@Domain/Planner/category';

import { THEMES } from './theme';

const MIN_TEXT_CONTRAST = 4.5;

function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(color.slice(offset, offset + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first, second) {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listTextPairs({ colors, categoryColors, categoryFills, getTint }) {
  const statusKeys = ['accentText', 'danger', 'success', 'warning'];
  return [
    ...['text', 'textSecondary', ...statusKeys].flatMap((textKey) =>
      ['background', 'surface', 'surfaceRaised'].map((fillKey) => [
        `${textKey} on ${fillKey}`,
        colors[textKey],
        colors[fillKey],
      ]),
    ),
    ...statusKeys.map((key) => [`${key} on its tint`, colors[key], getTint(colors[key])]),
    ...TASK_CATEGORIES.flatMap((category) => [
      [`${category} on its fill`, categoryColors[category], categoryFills[category]],
      [`textSecondary on the ${category} fill`, colors.textSecondary, categoryFills[category]],
      [`background on ${category}`, colors.background, categoryColors[category]],
    ]),
    ['onAccent on accent', colors.onAccent, colors.accent],
    ['onTabBarSecondary on tabBar', colors.onTabBarSecondary, colors.tabBar],
  ];
}

describe.each(Object.values(THEMES))('$scheme theme', (theme) => {
  it.each(listTextPairs(theme))('meets WCAG AA for %s', (_name, textColor, fillColor) => {
    expect(getContrast(textColor, fillColor)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});

it('mixes 17% of a category colour into the background', () => {
  expect(THEMES.dark.categoryFills.WORK).toBe('#30424E');
});
