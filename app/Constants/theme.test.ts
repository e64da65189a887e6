import { TASK_CATEGORIES } from '@Domain/Planner/category';
import { getContrastRatio } from '@Utils/getContrastRatio';

import { THEMES } from './theme';

const MIN_TEXT_CONTRAST = 4.5;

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
    expect(getContrastRatio(textColor, fillColor)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});

it('mixes 17% of a category colour into the background', () => {
  expect(THEMES.dark.categoryFills.WORK).toBe('#30424E');
});
