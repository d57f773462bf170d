import type { TextStyle } from 'react-native';

import type { ScoreParts } from '../domain/sleep/night';
import type { RecordedStage } from '../domain/sleep/stages';

/** Adds an opacity of 0 to 1 to a `#RRGGBB` color. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return hexColor + alpha.toString(16).padStart(2, '0');
}

export const colors = {
  background: '#070A14',
  card: '#111627',
  sheet: '#0F1424',
  cardOnSheet: '#181E33',
  buttonSecondary: '#1B2238',
  tabBar: '#161B2E',
  tabSelected: '#2A314B',
  highlight: applyOpacity('#FFFFFF', 0.05),
  scrim: applyOpacity('#02030A', 0.64),

  fill: applyOpacity('#9DB0FF', 0.11),
  separator: applyOpacity('#B8C6FF', 0.1),
  track: '#262D45',
  thumb: '#FFFFFF',
  segmentSelected: '#323A58',
  switchOn: '#7482B4',
  selected: '#E4E7F2',
  onSelected: '#0B0F1E',

  primary: '#F3F0EA',
  secondary: '#A9B1C7',
  tertiary: '#8D96B0',
  onImage: '#C6CBE0',
  bodySerif: '#D5D9E5',

  /** For lights and the primary action only. */
  accent: '#FFB85C',
  onAccent: '#241503',
  /** For thermostats, fans and readiness. */
  climate: '#A9D3CB',
  /** For destructive labels, and for errors and warnings, which always have an icon. */
  alert: '#FF94B0',

  unfocused: '#3C4568',
  scoreTrack: applyOpacity('#FFFFFF', 0.12),
  trendLine: '#DDE2F4',
  trendFill: '#98A6E8',
  chartBar: '#6E79A6',
  gridLine: applyOpacity('#B8C6FF', 0.07),
  baseline: applyOpacity('#A9B1C7', 0.55),
};

export const stageColors: Record<RecordedStage, string> = {
  awake: '#FF7F6B',
  rem: '#5FD3F5',
  core: '#3D8BFF',
  deep: '#6A5CF0',
  asleepUnspecified: '#98A2C8',
};

/** The deep stage's bar color has too little contrast for text. */
export const stageTextColors: Record<RecordedStage, string> = { ...stageColors, deep: '#A79EFF' };

export const scorePartColors: Record<keyof ScoreParts, string> = {
  duration: '#F6F1E6',
  balance: '#C9CFE6',
  efficiency: '#98A2C8',
  biometrics: '#6E79A6',
};

export const bedsideColors = {
  background: '#000000',
  clock: '#B87A35',
  text: '#A06E36',
  button: '#1A1106',
  buttonText: '#C4853C',
  outline: '#33220E',
};

/** Color stops from top to bottom. */
export const gradients = {
  header: ['#161A40', '#0C1026', colors.background],
  accent: ['#FFC878', '#FFAE4A'],
  ringing: ['#090D26', '#121A42'],
} as const;

/** Continues each sky upward when its screen is pulled down. */
export const skyTopColors = {
  'sky-dusk': '#090D24',
  'sky-night': '#04060F',
  'sky-dawn': '#121A42',
};

export const shadows = {
  accent: `0 6px 28px ${applyOpacity(colors.accent, 0.17)}`,
  topHighlight: `inset 0 1px 0 ${colors.highlight}`,
};

export const fontFamilies = {
  serifLight: 'Newsreader_300Light',
  serif: 'Newsreader_400Regular',
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
} as const;

/** Newsreader sits high in its line box, by this fraction of the font size. */
const SERIF_BASELINE_OFFSET = 0.11;

function createSerifStyle(
  font: 'serif' | 'serifLight',
  fontSize: number,
  lineHeight: number,
  letterSpacing = 0,
): TextStyle & { fontSize: number } {
  const transform = [{ translateY: fontSize * SERIF_BASELINE_OFFSET }];
  const fontFamily = fontFamilies[font];
  return { fontFamily, fontSize, lineHeight, letterSpacing, transform, color: colors.primary };
}

function createSansStyle(
  font: 'regular' | 'medium' | 'semibold',
  fontSize: number,
  lineHeight: number,
  letterSpacing = 0,
): TextStyle & { fontSize: number } {
  const color = font === 'regular' ? colors.secondary : colors.primary;
  return { fontFamily: fontFamilies[font], fontSize, lineHeight, letterSpacing, color };
}

export const typography = {
  clock: createSerifStyle('serifLight', 148, 166, -4),
  ringingClock: createSerifStyle('serifLight', 132, 140, 4),
  displayLarge: createSerifStyle('serifLight', 64, 68, -1.5),
  displayMedium: createSerifStyle('serifLight', 48, 50, -1),
  displaySmall: createSerifStyle('serifLight', 32, 36, -0.4),
  headline: createSerifStyle('serifLight', 36, 40, -0.6),
  title: createSerifStyle('serif', 34, 40, -0.5),
  sheetTitle: createSerifStyle('serif', 30, 36, -0.5),
  summaryTitle: createSerifStyle('serif', 24, 30, -0.2),
  sectionTitle: createSerifStyle('serif', 22, 28, -0.2),
  bodySerif: { ...createSerifStyle('serif', 19, 24), color: colors.bodySerif },
  button: createSansStyle('semibold', 17, 22, -0.2),
  rowTitle: createSansStyle('medium', 16, 22, -0.2),
  label: createSansStyle('medium', 14, 20, -0.1),
  body: createSansStyle('regular', 16, 24),
  secondary: createSansStyle('regular', 15, 20),
  note: createSansStyle('regular', 13, 18),
  caption: createSansStyle('regular', 12, 16),
};

export type TextVariant = keyof typeof typography;

/** Body text follows the phone's text size up to 200%. Large type grows less, as in iOS. */
export function getMaxFontScale(variant: TextVariant): number {
  const { fontSize } = typography[variant];
  if (fontSize >= 48) return 1;
  if (fontSize >= 30) return 1.3;
  return fontSize >= 22 ? 1.6 : 2;
}

export const spacing = { xxs: 4, xs: 8, sm: 12, md: 16, lg: 20, xl: 24, xxl: 32 };

export const layout = { screenMargin: 20, cardPadding: 16, gridGap: 12, sectionGap: 28 };

export const sizes = {
  touchTarget: 44,
  button: 56,
  largeButton: 68,
  row: 56,
  tabBar: 62,
  icon: 20,
  smallIcon: 16,
  iconStroke: 1.7,
};

/** `button` is a capsule for one line of text, and a rounded rectangle when large text wraps. */
export const radii = { capsule: 999, button: 34, sheet: 36, card: 24, tile: 20, field: 14 };

export const motion = {
  easingCurve: [0.2, 0, 0, 1],
  pressScale: 0.98,
  pressMs: 120,
  selectionMs: 200,
  crossFadeMs: 200,
  sheetMs: 350,
  revealMs: 350,
  startNightMs: 1200,
  holdMs: 1200,
  ringingMs: 2000,
} as const;
