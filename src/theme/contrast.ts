const MIN_TEXT_CONTRAST = 4.5;
const MIN_SHAPE_CONTRAST = 3;
const NEARLY_READABLE = 3.5;
const SHADE_STEP = 0.04;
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

/** A colour, darkened or lightened just enough for a line in it to stand out from a background. */
export function visibleOn(background: string, color: string): string {
  return shadedFor(background, color, MIN_SHAPE_CONTRAST);
}

/** Darkens a mid green or red until it takes white text. Black would pass the ratio but read badly. */
export function badgeFill(color: string): string {
  return contrast(color, WHITE) >= NEARLY_READABLE
    ? shadedFor(WHITE, color, MIN_TEXT_CONTRAST)
    : color;
}

function shadedFor(background: string, color: string, minContrast: number): string {
  const extreme = readableOn(background);
  let shade = color;
  for (let share = SHADE_STEP; contrast(shade, background) < minContrast; share += SHADE_STEP) {
    shade = mix(color, extreme, share);
  }
  return shade;
}

/** Where each channel starts in `#rrggbb`. */
const [RED, GREEN, BLUE] = [1, 3, 5];

function channel(color: string, start: number): number {
  return parseInt(color.slice(start, start + 2), 16);
}

function mix(from: string, to: string, share: number): string {
  const digits = [RED, GREEN, BLUE]
    .map(start => Math.round(channel(from, start) * (1 - share) + channel(to, start) * share))
    .map(value => value.toString(16).padStart(2, '0'));
  return `#${digits.join('')}`;
}

function luminance(color: string): number {
  const linear = (start: number): number => {
    const value = channel(color, start) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * linear(RED) + 0.7152 * linear(GREEN) + 0.0722 * linear(BLUE);
}
