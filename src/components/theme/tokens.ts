export const LIGHT_COLORS = {
  background: '#F6F4EF',
  surface: '#FFFFFF',
  surfaceVariant: '#ECE9E1',
  outline: '#83858E',
  outlineVariant: '#E3DFD5',
  onSurface: '#161A26',
  onSurfaceVariant: '#585D6B',
  primary: '#2643C9',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E4E9FD',
  onPrimaryContainer: '#16298A',
  result: '#141C44',
  onResult: '#FFFFFF',
  onResultVariant: '#B7C2F5',
  error: '#B3261E',
  errorContainer: '#FCE9E6',
  favourite: '#B86E00',
  operatorKey: '#F6F4EF',
  backdrop: '#0E111A99',
  resultControl: '#FFFFFF26',
  pressed: '#161A2614',
  gridLine: '#2643C912',
  inversePrimary: '#9DB0FF',
};

export type ColorRole = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorRole, string>;

export const DARK_COLORS: Colors = {
  background: '#0E111A',
  surface: '#181C28',
  surfaceVariant: '#242A3A',
  outline: '#757D93',
  outlineVariant: '#2A3042',
  onSurface: '#EEF0F6',
  onSurfaceVariant: '#A3AABD',
  primary: '#9DB0FF',
  onPrimary: '#0F1B5C',
  primaryContainer: '#222D5E',
  onPrimaryContainer: '#DCE3FF',
  result: '#2336A0',
  onResult: '#FFFFFF',
  onResultVariant: '#C9D2FA',
  error: '#FFB4AB',
  errorContainer: '#431C1A',
  favourite: '#FFC34D',
  operatorKey: '#1E2331',
  backdrop: '#000000B3',
  resultControl: '#FFFFFF26',
  pressed: '#EEF0F61F',
  gridLine: '#9DB0FF14',
  inversePrimary: '#2643C9',
};

export interface Accent {
  foreground: string;
  tint: string;
}

export const LIGHT_ACCENTS = {
  blue: { foreground: '#2643C9', tint: '#E4E9FD' },
  amber: { foreground: '#835400', tint: '#FBEFCF' },
  red: { foreground: '#AE2E24', tint: '#FCE6E2' },
  teal: { foreground: '#06695F', tint: '#D7F2EC' },
  green: { foreground: '#3A6A12', tint: '#E4F2D3' },
  violet: { foreground: '#6936BF', tint: '#EEE5FC' },
  pink: { foreground: '#A52468', tint: '#FBE3EF' },
  orange: { foreground: '#9C4509', tint: '#FDE7D3' },
  cyan: { foreground: '#0B6189', tint: '#DBEFF9' },
  slate: { foreground: '#4A5468', tint: '#E6E9EE' },
};

export type AccentName = keyof typeof LIGHT_ACCENTS;

export const DARK_ACCENTS: Record<AccentName, Accent> = {
  blue: { foreground: '#A9BAFF', tint: '#222D5E' },
  amber: { foreground: '#F6CC6B', tint: '#3B3014' },
  red: { foreground: '#FFB0A6', tint: '#47211F' },
  teal: { foreground: '#74DCCB', tint: '#113A38' },
  green: { foreground: '#AEDB7E', tint: '#253719' },
  violet: { foreground: '#CDB2FF', tint: '#342659' },
  pink: { foreground: '#FFA9D2', tint: '#461F36' },
  orange: { foreground: '#FFBB85', tint: '#452914' },
  cyan: { foreground: '#8AD2F5', tint: '#143548' },
  slate: { foreground: '#BCC5D6', tint: '#2B3242' },
};

export interface TypeStyle {
  fontFamily: string;
  fontStyle?: 'italic';
  fontSize: number;
  lineHeight: number;
}

export const TYPOGRAPHY = {
  display: { fontFamily: 'STIXTwoText-SemiBold', fontSize: 32, lineHeight: 38 },
  title: { fontFamily: 'STIXTwoText-SemiBold', fontSize: 22, lineHeight: 28 },
  symbol: { fontFamily: 'STIXTwoText-Italic', fontSize: 22, lineHeight: 28 },
  result: { fontFamily: 'Inter-SemiBold', fontSize: 30, lineHeight: 36 },
  value: { fontFamily: 'Inter-Regular', fontSize: 19, lineHeight: 24 },
  label: { fontFamily: 'Inter-SemiBold', fontSize: 15, lineHeight: 20 },
  body: { fontFamily: 'Inter-Regular', fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: 'Inter-Regular', fontSize: 13, lineHeight: 18 },
  key: { fontFamily: 'Inter-Regular', fontSize: 22, lineHeight: 28 },
  captionStrong: { fontFamily: 'Inter-SemiBold', fontSize: 13, lineHeight: 18 },
};

export type TextVariant = keyof typeof TYPOGRAPHY;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const radius = { control: 12, card: 18, sheet: 24, pill: 999 } as const;

export const MIN_TOUCH_TARGET = 48;
/** Keeps lines readable on tablets and in landscape. */
export const MAX_CONTENT_WIDTH = 680;
