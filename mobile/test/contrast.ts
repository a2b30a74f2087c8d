/** WCAG's relative luminance of red, green and blue from 0 to 255. */
export function luminance(channels: readonly number[]): number {
  const [red, green, blue] = channels.map(channel => {
    const share = channel / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

export const channelsOf = (hex: string): number[] =>
  [1, 3, 5].map(at => parseInt(hex.slice(at, at + 2), 16));

export function contrast(one: string, other: string): number {
  const lights = [one, other].map(hex => luminance(channelsOf(hex)) + 0.05);
  return Math.max(...lights) / Math.min(...lights);
}
