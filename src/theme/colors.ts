export const lightColors = {
  page: '#eef2f0',
  card: '#ffffff',
  well: '#e9eeeb',
  divider: '#e1e7e4',
  text: '#18211d',
  secondary: '#59635e',
  caption: '#636c67',
  /** For lines, icons and dimmed large figures. Too weak for ordinary text. */
  faint: '#7f8883',
  accent: '#0a7a54',
  onAccent: '#ffffff',
  accentText: '#0a6f4d',
  accentTint: '#e6f4ed',
  warning: '#8a5300',
  warningTint: '#fdf1dc',
  danger: '#b3261e',
  dangerTint: '#fce9e7',
  mapLand: '#e4e9e3',
  mapUnknown: '#d6dcda',
  mapWater: '#b4d5e5',
  mapPark: '#c6e1c2',
  mapStreet: '#f8faf7',
  mapRoad: '#ffffff',
  mapHighway: '#fff6dc',
  mapText: '#59635e',
  mapWaterText: '#2f5d75',
  mapParkText: '#356640',
  mapRider: '#1a6fe0',
  shadow: '#18211d12',
  backdrop: '#18211d66',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  page: '#14171a',
  card: '#1b2023',
  well: '#2b3236',
  divider: '#2c3338',
  text: '#eef1f0',
  secondary: '#a8b0ad',
  caption: '#97a09b',
  faint: '#78817d',
  accent: '#44c391',
  onAccent: '#14171a',
  accentText: '#44c391',
  accentTint: '#163528',
  warning: '#f2b84b',
  warningTint: '#3a2e14',
  danger: '#ff8a80',
  dangerTint: '#3f1f1d',
  mapLand: '#272f2e',
  mapUnknown: '#171c1e',
  mapWater: '#122838',
  mapPark: '#223e2f',
  mapStreet: '#3a4442',
  mapRoad: '#475250',
  mapHighway: '#54574b',
  mapText: '#a8b0ad',
  mapWaterText: '#7fa9c2',
  mapParkText: '#86b795',
  mapRider: '#4d9bff',
  shadow: '#00000040',
  backdrop: '#00000099',
};

/** Text on its tint, for tags, notices and buttons. */
export const TONES = {
  neutral: { text: 'secondary', fill: 'well' },
  accent: { text: 'accentText', fill: 'accentTint' },
  warning: { text: 'warning', fill: 'warningTint' },
  danger: { text: 'danger', fill: 'dangerTint' },
} as const satisfies Record<string, { text: ColorName; fill: ColorName }>;

export type Tone = keyof typeof TONES;
