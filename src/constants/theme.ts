import type { Mode, TaskKey } from '../rules/modes';

export const palette = {
  page: '#000000',
  card: '#1C1C1E',
  raised: '#2C2C2E',
  hairline: '#3A3A3C',
  text: '#FFFFFF',
  secondary: '#8E8E93',
  /** Secondary text on raised or tinted grounds, where `secondary` falls under 4.5:1. */
  secondaryBright: '#AEAEB2',
  accent: '#9DEC2C',
  onAccent: '#000000',
  destructive: '#FF3B30',
  destructiveText: '#FF6961',
  glassFill: 'rgba(255,255,255,0.1)',
  glassRim: 'rgba(255,255,255,0.18)',
  /** Darkens what scrolls beneath a floating control. */
  glassShade: 'rgba(28,28,30,0.72)',
  glassSolid: 'rgba(36,36,38,0.97)',
  glassHighlight: 'rgba(255,255,255,0.14)',
  /** Keeps white type readable on any photo. */
  captionShade: 'rgba(0,0,0,0.62)',
  scrim: 'rgba(0,0,0,0.65)',
  clear: 'rgba(0,0,0,0)',
} as const;

/** A subject's colour: `vivid` for shapes and big numerals, `text` for small type, on its own `tint`. */
export interface Hue {
  vivid: string;
  text: string;
  tint: string;
}

export const hues = {
  lime: { vivid: '#A3E635', text: '#A3E635', tint: '#1A2E05' },
  yellow: { vivid: '#FEE522', text: '#FEE522', tint: '#2E2A06' },
  blue: { vivid: '#00B7FE', text: '#00B7FE', tint: '#011E29' },
  red: { vivid: '#F9104E', text: '#FA4D62', tint: '#370411' },
  purple: { vivid: '#A358DF', text: '#D1A3FF', tint: '#2A1B3D' },
  teal: { vivid: '#00C7BE', text: '#00C7BE', tint: '#022826' },
  orange: { vivid: '#FF9500', text: '#FF9500', tint: '#331E02' },
  grey: { vivid: '#AEAEB2', text: '#FFFFFF', tint: '#1C1C1E' },
} as const satisfies Record<string, Hue>;

export const modeHues: Record<Mode, Hue> = {
  hard: hues.red,
  medium: hues.yellow,
  soft: hues.lime,
  winter: hues.blue,
};

export const taskHues: Record<TaskKey, Hue> = {
  workout_1: hues.lime,
  workout: hues.lime,
  training: hues.lime,
  workout_2_outdoor: hues.teal,
  water_3785ml: hues.blue,
  water_3000ml: hues.blue,
  read_10_pages: hues.yellow,
  diet: hues.orange,
  early_wake: hues.yellow,
  no_scrolling: hues.blue,
  photo: hues.purple,
};

export const radii = {
  listCard: 24,
  wideCard: 20,
  tile: 16,
  chip: 12,
  menu: 28,
  sheet: 40,
  capsule: 999,
} as const;

export const spacing = {
  gutter: 16,
  betweenCards: 12,
  betweenSections: 24,
  grid: 10,
} as const;

export const sizes = {
  touch: 44,
  disc: 48,
  button: 52,
  tabBar: 62,
  floatingBar: 380,
  menu: 260,
  /** A phone's width: wider browser windows centre the app. */
  page: 520,
} as const;

/** Two taps this close in time and place are one double tap. */
export const taps = { guardMs: 500, fingerWidth: 44 } as const;

export const motion = {
  spring: { damping: 25, stiffness: 300 },
  quickMs: 200,
  calmMs: 300,
} as const;
