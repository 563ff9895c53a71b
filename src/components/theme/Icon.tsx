import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ReactElement } from 'react';
import { useTheme } from './theme';
import type { AccentName, ColorRole } from './tokens';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
  /** Takes precedence over `color`. */
  accent?: AccentName;
}

/** A decorative glyph. The control that contains it provides the accessible name. */
export function Icon({ name, size = 24, color = 'onSurface', accent }: IconProps): ReactElement {
  const { colors, accents } = useTheme();
  const iconColor = accent ? accents[accent].foreground : colors[color];
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={iconColor} />;
}
