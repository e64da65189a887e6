const CHANNELS = [
  { offset: 1, weight: 0.2126 },
  { offset: 3, weight: 0.7152 },
  { offset: 5, weight: 0.0722 },
];

function getRelativeLuminance(color: string): number {
  return CHANNELS.reduce((sum, { offset, weight }) => {
    const value = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return sum + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
  }, 0);
}

/** Returns the WCAG contrast ratio, from 1 to 21, of two `#RRGGBB` colours. */
export function getContrastRatio(first: string, second: string): number {
  const luminances = [getRelativeLuminance(first), getRelativeLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}
