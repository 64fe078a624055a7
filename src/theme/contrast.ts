const MIN_TEXT_CONTRAST = 4.5;
export const WHITE = '#ffffff';
export const BLACK = '#000000';

/** WCAG's ratio between two `#rrggbb` colours. */
export function contrast(a: string, b: string): number {
  const ratio = (luminance(a) + 0.05) / (luminance(b) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

/** The preferred colour if text in it can be read on a background, or else white or black. */
export function readableOn(background: string, preferred = WHITE): string {
  return (
    [preferred, WHITE].find(color => contrast(color, background) >= MIN_TEXT_CONTRAST) ?? BLACK
  );
}

function luminance(color: string): number {
  const channel = (start: number): number => {
    const value = parseInt(color.slice(start, start + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * channel(1) + 0.7152 * channel(3) + 0.0722 * channel(5);
}
