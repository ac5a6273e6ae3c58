import type { TextStyle } from 'react-native';
import { textSize } from './textSize';

const shared = {
  /** Buttons, own bubbles, badges and the thread's header, always under `onFill`. */
  fill: '#CC3E70',
  onFill: '#FFFFFF',
  /** Only for graphics with no text. */
  accent: '#FF4E8C',
  toast: '#24242B',
  onToast: '#F2F2F2',
  scrim: 'rgba(0, 0, 0, 0.45)',
  /** Over a photo, or a quote in an own bubble. */
  veil: 'rgba(0, 0, 0, 0.55)',
  washOnFill: 'rgba(0, 0, 0, 0.18)',
  black: '#000000',
  white: '#FFFFFF',
};

const light = {
  ...shared,
  page: '#FFFFFF',
  canvas: '#F8F8F8',
  raised: '#F8FAFC',
  bubble: '#EAEEF3',
  line: '#E5E5EA',
  chip: '#E2E5EA',
  blush: '#FDE8F3',
  wash: 'rgba(0, 0, 0, 0.07)',
  ink: '#10182B',
  quiet: '#4A5568',
  prompt: '#5A6D87',
  idleTab: '#3D3B3B',
  pink: '#D7004B',
  green: '#137036',
  red: '#D71212',
  notice: '#FEF3C7',
  onNotice: '#92400E',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  ...shared,
  page: '#0A0A0A',
  canvas: '#000000',
  raised: '#111111',
  bubble: '#1E1E1E',
  line: '#1E1E1E',
  chip: '#262628',
  blush: '#2E1820',
  wash: 'rgba(0, 0, 0, 0.35)',
  ink: '#FFFFFF',
  quiet: '#8E8E93',
  prompt: '#858588',
  idleTab: '#888888',
  pink: '#FF4E8C',
  green: '#22C55E',
  red: '#EF4848',
  notice: '#33260A',
  onNotice: '#FCD34D',
};

export interface Theme {
  dark: boolean;
  colors: Colors;
}

export const themes = {
  light: { dark: false, colors: light },
  dark: { dark: true, colors: dark },
} satisfies Record<string, Theme>;

export const typeScale = {
  hero: { fontSize: textSize(26), fontWeight: '800' },
  tabTitle: { fontSize: textSize(22), fontWeight: '700' },
  name: { fontSize: textSize(20), fontWeight: '700' },
  header: { fontSize: textSize(17), fontWeight: '700' },
  button: { fontSize: textSize(16), fontWeight: '700' },
  action: { fontSize: textSize(16), fontWeight: '500' },
  rowTitle: { fontSize: textSize(15), fontWeight: '600' },
  label: { fontSize: textSize(15), fontWeight: '500' },
  message: { fontSize: textSize(14.5), lineHeight: textSize(20) },
  body: { fontSize: textSize(14), lineHeight: textSize(20) },
  pill: { fontSize: textSize(13), fontWeight: '700' },
  section: { fontSize: textSize(13), fontWeight: '600' },
  preview: { fontSize: textSize(13) },
  tag: { fontSize: textSize(12), fontWeight: '600' },
  caption: { fontSize: textSize(12) },
  time: { fontSize: textSize(11) },
  badge: { fontSize: textSize(10), fontWeight: '700' },
} satisfies Record<string, TextStyle>;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;

export const radius = {
  quote: 8,
  toast: 12,
  field: 14,
  card: 16,
  bubble: 18,
  sheet: 20,
  composer: 24,
  round: 999,
} as const;

/** The least width and height of anything that can be tapped. */
export const TOUCH = 44;

/** From this width on, the chat list stands beside the other screens. */
export const WIDE = 900;
