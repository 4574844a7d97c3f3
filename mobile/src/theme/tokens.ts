const light = {
  primary: '#0B4F9C',
  'on-primary': '#FFFFFF',
  aqua: '#00B4D8',
  header: '#0B4F9C',
  'on-header': '#FFFFFF',
  'on-header-muted': '#DBE9F8',
  tint: '#E6F0F9',
  page: '#F1F5F9',
  card: '#FFFFFF',
  line: '#DCE3EC',
  outline: '#7C8AA0',
  ink: '#1E293B',
  muted: '#4B5A70',
  star: '#D97706',
  success: '#066A4B',
  'success-tint': '#D1FAE5',
  warning: '#8A3D0B',
  'warning-tint': '#FEF3C7',
  danger: '#B91C1C',
  'danger-tint': '#FEE7E7',
  emergency: '#DC2626',
  'emergency-deep': '#B91C1C',
};

export type ColorToken = keyof typeof light;
export type Palette = Record<ColorToken, string>;

const dark: Palette = {
  ...light,
  primary: '#00B4D8',
  'on-primary': '#04202E',
  header: '#12315B',
  tint: '#1B3A55',
  page: '#0F172A',
  card: '#1E293B',
  line: '#334155',
  outline: '#7587A1',
  ink: '#F1F5F9',
  muted: '#B0BDD0',
  star: '#FBBF24',
  success: '#6EE7B7',
  'success-tint': '#0B3F33',
  warning: '#FCD34D',
  'warning-tint': '#47300C',
  danger: '#FCA5A5',
  'danger-tint': '#4A1D22',
};

export const PALETTES = { light, dark };
export type Scheme = keyof typeof PALETTES;

/** Each accent has a shade for each scheme's cards, and `bright`, where its gradient starts. */
export const ACCENTS = {
  blue: { light: '#1D4ED8', dark: '#7DB1FB', bright: '#3B82F6' },
  green: { light: '#047857', dark: '#34D399', bright: '#10B981' },
  teal: { light: '#0E7490', dark: '#22D3EE', bright: '#06B6D4' },
  amber: { light: '#B45309', dark: '#FBBF24', bright: '#F59E0B' },
  pink: { light: '#BE185D', dark: '#F9A8D4', bright: '#EC4899' },
  violet: { light: '#6D28D9', dark: '#C4B5FD', bright: '#8B5CF6' },
  red: { light: '#B91C1C', dark: '#FCA5A5', bright: '#EF4444' },
  slate: { light: '#475569', dark: '#B0BDD0', bright: '#64748B' },
};
export type Accent = keyof typeof ACCENTS;

export const CHART_COLORS = {
  light: { land: '#E6EFDE', river: '#79B6E6', openWater: '#A9D3F0', label: '#0B4F9C' },
  dark: { land: '#17252B', river: '#2F6C9E', openWater: '#1D4668', label: '#9CD0F5' },
};

export const COLUMN_WIDTH = 720;
