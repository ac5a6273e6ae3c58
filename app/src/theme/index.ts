import type { TextStyle } from 'react-native';
import { textSize } from './textSize';

const shared = {
  /** Buttons, own bubbles and badges, always under `onFill`. */
  fill: '#D62A68',
  redFill: '#D1122B',
  onFill: '#FFFFFF',
  /** Only for graphics with no text. */
  accent: '#FF4E8C',
  /** Controls and placeholders on the black behind media. */
  slate: '#24242B',
  onSlate: '#F2F2F2',
  /** Behind a picture's clear parts, where both dark and light strokes show. */
  matte: '#B4B7C2',
  scrim: 'rgba(0, 0, 0, 0.45)',
  /** Over a photo, under white text. */
  veil: 'rgba(0, 0, 0, 0.55)',
  washOnFill: 'rgba(0, 0, 0, 0.18)',
  black: '#000000',
  white: '#FFFFFF',
};

const light = {
  ...shared,
  page: '#FFFFFF',
  canvas: '#F3F3F6',
  /** What floats over the page: the tab bar, a toast, a menu. */
  raised: '#FFFFFF',
  bubble: '#F3F3F6',
  chip: '#E9E9EE',
  line: 'rgba(14, 15, 20, 0.08)',
  blush: '#FFECF2',
  mint: '#E4F6EF',
  /** A switch that is off. */
  track: '#8F93A1',
  wash: 'rgba(14, 15, 20, 0.06)',
  ink: '#0E0F14',
  quiet: '#5D6170',
  prompt: '#656979',
  pink: '#D2004A',
  green: '#157852',
  amber: '#975C00',
  red: '#D1122B',
  notice: '#FFF3DF',
  onNotice: '#7A4A00',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  ...shared,
  page: '#0B0B0F',
  canvas: '#16161C',
  raised: '#202028',
  bubble: '#202028',
  chip: '#202028',
  line: 'rgba(255, 255, 255, 0.09)',
  blush: '#321623',
  mint: '#0E2620',
  track: '#6C7080',
  wash: 'rgba(255, 255, 255, 0.07)',
  ink: '#F4F4F6',
  quiet: '#A3A6B2',
  prompt: '#838796',
  pink: '#FF4E8C',
  green: '#1FB37A',
  amber: '#FF9F0A',
  red: '#FF3B4E',
  notice: '#32230E',
  onNotice: '#FFC266',
};

/** The grounds of icon tiles, under a white icon. */
export const tints = {
  pink: shared.accent,
  blue: '#0A84FF',
  green: '#1FB37A',
  amber: '#FF9F0A',
  violet: '#7C5CFF',
  grey: '#636366',
  red: shared.redFill,
};
export type Tint = keyof typeof tints;

export interface Theme {
  dark: boolean;
  colors: Colors;
}

export const themes = {
  light: { dark: false, colors: light },
  dark: { dark: true, colors: dark },
} satisfies Record<string, Theme>;

/** A tab's title is large already, and grows by no more than this. */
export const TITLE_GROWTH = 1.25;

export const typeScale = () =>
  ({
    tabTitle: {
      fontSize: textSize(32, TITLE_GROWTH),
      fontWeight: '900',
      letterSpacing: -1.2,
    },
    hero: { fontSize: textSize(30), fontWeight: '800', letterSpacing: -0.8 },
    name: { fontSize: textSize(22), fontWeight: '800', letterSpacing: -0.4 },
    sheetTitle: {
      fontSize: textSize(18),
      fontWeight: '800',
      letterSpacing: -0.2,
    },
    header: { fontSize: textSize(17), fontWeight: '700' },
    chatName: { fontSize: textSize(16.5), fontWeight: '700' },
    button: { fontSize: textSize(16), fontWeight: '700' },
    action: { fontSize: textSize(16), fontWeight: '500' },
    rowTitle: { fontSize: textSize(16), fontWeight: '600' },
    label: { fontSize: textSize(15.5), fontWeight: '500' },
    message: { fontSize: textSize(15.5), lineHeight: textSize(22) },
    body: { fontSize: textSize(15.5), lineHeight: textSize(22) },
    pill: { fontSize: textSize(14), fontWeight: '600' },
    preview: { fontSize: textSize(14), lineHeight: textSize(19) },
    section: { fontSize: textSize(13), fontWeight: '600' },
    note: { fontSize: textSize(13), lineHeight: textSize(17) },
    caption: { fontSize: textSize(12.5), lineHeight: textSize(16) },
    tag: { fontSize: textSize(12), fontWeight: '700' },
    time: { fontSize: textSize(11) },
    badge: { fontSize: textSize(12), fontWeight: '700' },
  }) satisfies Record<string, TextStyle>;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;

/** Between a card and the screen's edge. */
export const GUTTER = 14;

export const radius = {
  /** Where two bubbles of a run meet. */
  joint: 6,
  quote: 8,
  small: 12,
  media: 14,
  field: 18,
  bubble: 20,
  card: 22,
  sheet: 24,
  round: 999,
} as const;

/** The `boxShadow` of what floats. Nothing else has one. */
export const FLOATING = '0 6px 18px rgba(0, 0, 0, 0.18)';

/** The least width and height of anything that can be tapped. */
export const TOUCH = 44;

/** From this width on, the chat list stands beside the other screens. */
export const WIDE = 900;

/** Times are in milliseconds. */
export const motion = {
  press: 90,
  spring: { damping: 14, stiffness: 380 },
  /** How far each kind of control shrinks under a finger. */
  shrink: { button: 0.96, icon: 0.86, row: 0.985 },
  enter: 220,
  sheet: 280,
  /** Between tiles that pop in one after another. */
  stagger: 26,
} as const;
