import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { getTypeStyle, useTheme } from './theme';
import type { AccentName, ColorRole, TextVariant } from './tokens';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorRole;
  /** Takes precedence over `color`. */
  accent?: AccentName;
  /** Replaces the variant's font size. The font scale still applies. */
  size?: number;
  /** Only for keypad keys, tab labels, header titles and decorative text. */
  maxFontScale?: number;
}

/** The app's only text component. System scaling is off because the theme applies the scale. */
export function AppText({
  variant = 'body',
  color = 'onSurface',
  accent,
  size,
  maxFontScale = Infinity,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const theme = useTheme();
  const typeStyle = getTypeStyle(variant, Math.min(theme.fontScale, maxFontScale), size);
  const textColor = accent ? theme.accents[accent].foreground : theme.colors[color];
  return (
    <Text
      allowFontScaling={false}
      style={[typeStyle, { color: textColor }, style]}
      {...textProps}
    />
  );
}
