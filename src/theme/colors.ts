import type { LeadStatus } from '@/domain/lead';

export type ColorScheme = 'light' | 'dark';

const LIGHT_COLORS = {
  background: '#F4F7F5',
  surface: '#FFFFFF',
  /** The background of a segmented control or of a bar. */
  track: '#EBF0ED',
  /** The selected segment of a segmented control. */
  raised: '#FFFFFF',
  border: '#E0E8E4',
  chipBorder: '#D5DFDA',
  inputBorder: '#83918B',
  text: '#0D0F0E',
  textSecondary: '#5B6662',
  primary: '#346556',
  onPrimary: '#FFFFFF',
  primaryContainer: '#EAF4EE',
  /** Chart bars other than the current one. */
  primaryMuted: '#AEC1BB',
  heroSurface: '#346556',
  onHero: '#FFFFFF',
  onHeroSecondary: '#DCEBE5',
  heroRing: '#FFFFFF17',
  heroDivider: '#FFFFFF33',
  tabBarSurface: '#1C1C1E',
  tabBarSelection: '#3A3A3D',
  onTabBar: '#FFFFFF',
  onTabBarSecondary: '#B9BFBC',
  toastBorder: '#1C1C1E',
  toastAction: '#9FE0C8',
  toastError: '#FCA5A5',
  badge: '#DC2626',
  mediumPriority: '#D98206',
  error: '#B91C1C',
  onError: '#FFFFFF',
  errorContainer: '#FEE9E9',
  warning: '#92500A',
  warningContainer: '#FEF3D7',
  scrim: '#000000',
  shadow: '#00000038',
  switchThumb: '#FFFFFF',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorName, string>;

const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  background: '#0F1311',
  surface: '#191F1C',
  track: '#232B27',
  raised: '#36423D',
  border: '#2A332F',
  chipBorder: '#404B46',
  inputBorder: '#6B7872',
  text: '#F1F5F3',
  textSecondary: '#A0ADA7',
  primary: '#7FC7AE',
  onPrimary: '#0C1F19',
  primaryContainer: '#1E322B',
  primaryMuted: '#41655A',
  heroSurface: '#27503F',
  tabBarSurface: '#2A302D',
  tabBarSelection: '#454C48',
  toastBorder: '#6B7872',
  error: '#FCA5A5',
  onError: '#3B1D1D',
  errorContainer: '#3B1D1D',
  warning: '#F5C56B',
  warningContainer: '#3A2D12',
};

export const COLORS: Record<ColorScheme, Colors> = { light: LIGHT_COLORS, dark: DARK_COLORS };

export type StatusColors = Record<LeadStatus, { text: string; container: string; bar: string }>;

export const STATUS_COLORS: Record<ColorScheme, StatusColors> = {
  light: {
    new: { text: '#1D4ED8', container: '#E3EDFE', bar: '#3B82F6' },
    contacted: { text: '#92500A', container: '#FEF3D7', bar: '#D98206' },
    interested: { text: '#6D28D9', container: '#EFE9FE', bar: '#8B5CF6' },
    converted: { text: '#13702F', container: '#DCF7E5', bar: '#12A06A' },
    lost: { text: '#55605C', container: '#E9EDEB', bar: '#83918B' },
  },
  dark: {
    new: { text: '#9DBFFF', container: '#1B2A47', bar: '#9DBFFF' },
    contacted: { text: '#F5C56B', container: '#3A2D12', bar: '#F5C56B' },
    interested: { text: '#C9B5FD', container: '#2E2349', bar: '#C9B5FD' },
    converted: { text: '#86E0A5', container: '#15331F', bar: '#86E0A5' },
    lost: { text: '#B4BEB9', container: '#2A312E', bar: '#B4BEB9' },
  },
};
