const CHANNEL_OFFSETS = [1, 3, 5];

/** Returns the opaque `#RRGGBB` colour that is `ratio` of `color` and the rest `background`. */
export function mixColors(color: string, background: string, ratio: number): string {
  const channels = CHANNEL_OFFSETS.map((offset) => {
    const readChannel = (hex: string): number => parseInt(hex.slice(offset, offset + 2), 16);
    const value = Math.round(readChannel(color) * ratio + readChannel(background) * (1 - ratio));
    return value.toString(16).padStart(2, '0');
  });
  return `#${channels.join('').toUpperCase()}`;
}
