import { createContext, useContext } from 'react';
import { Platform, StyleSheet } from 'react-native';
import {
  DARK_ACCENTS,
  DARK_COLORS,
  LIGHT_ACCENTS,
  LIGHT_COLORS,
  TYPOGRAPHY,
  type Accent,
  type AccentName,
  type Colors,
  type TextVariant,
  type TypeStyle,
} from './tokens';

const LARGE_TEXT_FONT_SCALE = 1.5;

interface ThemeOptions {
  isDark: boolean;
  fontScale: number;
  isReducedMotion: boolean;
}

export interface Theme extends ThemeOptions {
  colors: Colors;
  accents: Record<AccentName, Accent>;
  /** When true, side-by-side layouts stack vertically. */
  isLargeText: boolean;
}

export function createTheme(options: ThemeOptions): Theme {
  return {
    ...options,
    colors: options.isDark ? DARK_COLORS : LIGHT_COLORS,
    accents: options.isDark ? DARK_ACCENTS : LIGHT_ACCENTS,
    isLargeText: options.fontScale > LARGE_TEXT_FONT_SCALE,
  };
}

export const ThemeContext = createContext(
  createTheme({ isDark: false, fontScale: 1, isReducedMotion: false }),
);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** `size` replaces the variant's font size before `fontScale` applies. */
export function getTypeStyle(variant: TextVariant, fontScale: number, size?: number): TypeStyle {
  const { fontFamily, fontSize, lineHeight } = TYPOGRAPHY[variant];
  const scale = (fontScale * (size ?? fontSize)) / fontSize;
  // iOS selects a face by `fontStyle`, even when `fontFamily` names the italic one. On Android,
  // `fontStyle` would select a file that does not exist.
  const fontStyle = variant === 'symbol' && Platform.OS === 'ios' ? 'italic' : undefined;
  return {
    fontFamily,
    fontStyle,
    fontSize: fontSize * scale,
    lineHeight: Math.round(lineHeight * scale),
  };
}

/** Returns a hook that calls `createStyles` once per theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new WeakMap<Theme, Styles>();
  return function useStyles(): Styles {
    const theme = useTheme();
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(createStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  };
}
