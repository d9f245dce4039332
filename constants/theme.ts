import type { TextStyle } from 'react-native';

/** `onFill` has a contrast of at least 4.5:1 on `fill`, and `text` has it on `tint` and the page. */
export const tones = {
  primary: {
    fill: '#1747B5',
    onFill: '#FFFFFF',
    text: '#1747B5',
    tint: '#E4ECFC',
    border: '#BCCEF5',
  },
  neutral: {
    fill: '#4D5B73',
    onFill: '#FFFFFF',
    text: '#44526A',
    tint: '#E7EBF2',
    border: '#D3DAE6',
  },
  success: {
    fill: '#0F7B4F',
    onFill: '#FFFFFF',
    text: '#0B6841',
    tint: '#E1F4EA',
    border: '#AEDFC5',
  },
  // Rust, because amber is reserved for `clockedIn`.
  warning: {
    fill: '#B4470F',
    onFill: '#FFFFFF',
    text: '#9A3A0A',
    tint: '#FDECE2',
    border: '#F4C7AD',
  },
  danger: {
    fill: '#C4233A',
    onFill: '#FFFFFF',
    text: '#B01C32',
    tint: '#FDE9EC',
    border: '#F4BFC7',
  },
  accent: {
    fill: '#6438C2',
    onFill: '#FFFFFF',
    text: '#5A2FB5',
    tint: '#EFE9FC',
    border: '#D3C4F4',
  },
  clockedIn: {
    fill: '#FFB81C',
    onFill: '#0E1B33',
    text: '#714B00',
    tint: '#FFF4D6',
    border: '#F5D27A',
  },
} as const;
export type Tone = keyof typeof tones;

export const colors = {
  ...tones,
  page: '#F2F5F9',
  surface: '#FFFFFF',
  text: '#0E1B33',
  textSecondary: '#4D5B73',
  textPlaceholder: '#66738A',
  textInverse: '#FFFFFF',
  textInverseSecondary: '#D3DFFA',
  hairline: '#DFE5EE',
  hairlineInverse: 'rgba(255, 255, 255, 0.22)',
  controlBorder: '#808DA3',
  scrim: 'rgba(14, 27, 51, 0.55)',
  brandGradient: ['#1A4FC4', '#0F2B70'],
} as const;

/** Legend colours that distinguish projects. Each one takes white text. */
export const projectColors = [
  '#1747B5',
  '#0F7B4F',
  '#B8266E',
  '#6438C2',
  '#0A7385',
  '#B4470F',
  '#5B6E12',
  '#4D5B73',
] as const;

export const fontFamilies = { regular: 'Pretendard-Regular', bold: 'Pretendard-Bold' } as const;

// The family selects the weight: with `fontWeight`, Android falls back to the system font.
export const typography = {
  display: { fontFamily: fontFamilies.bold, fontSize: 34, lineHeight: 42, letterSpacing: -0.6 },
  title: { fontFamily: fontFamilies.bold, fontSize: 26, lineHeight: 34, letterSpacing: -0.4 },
  heading: { fontFamily: fontFamilies.bold, fontSize: 20, lineHeight: 28, letterSpacing: -0.2 },
  bodyBold: { fontFamily: fontFamilies.bold, fontSize: 17, lineHeight: 24 },
  body: { fontFamily: fontFamilies.regular, fontSize: 17, lineHeight: 24 },
  label: { fontFamily: fontFamilies.bold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 21 },
  small: { fontFamily: fontFamilies.bold, fontSize: 13, lineHeight: 18 },
} as const satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof typography;

/** The largest font scale that the layouts support. iOS offers scales of more than 3. */
export const MAX_FONT_SCALE = 2;
/** The font scale limit for large type and for text in a container of fixed size. */
export const COMPACT_MAX_FONT_SCALE = 1.3;

export const spacing = { none: 0, xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type Spacing = keyof typeof spacing;

export const radii = { sm: 8, md: 14, lg: 20, xl: 28, pill: 999 } as const;

export const shadows = {
  card: { boxShadow: '0 1px 3px rgba(14, 27, 51, 0.07)' },
  floating: { boxShadow: '0 6px 20px rgba(14, 27, 51, 0.16)' },
} as const;

export const sizes = {
  touchTarget: 48,
  control: 56,
  clockButton: 96,
  tabBar: 68,
  /** How far the centre button extends above the tab bar. */
  tabBarOverhang: 18,
  maxContentWidth: 640,
} as const;

export const iconSizes = { sm: 16, md: 22, lg: 26, xl: 34 } as const;

export const opacities = { pressed: 0.7, disabled: 0.45 } as const;

export const mapColors = {
  sea: '#CFE0F5',
  land: '#FBFAF5',
  boundary: '#AEB8C8',
  geofence: 'rgba(23, 71, 181, 0.14)',
  overlay: 'rgba(255, 255, 255, 0.85)',
} as const;
