import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../theme/theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** The accessible name. It must contain the visible label, so that voice control finds it. */
  label: string;
  /** `highlight` suits a control without a background of its own. */
  feedback?: 'fade' | 'highlight';
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a Pressable with a required name and a pressed state. */
export function Touchable({
  label,
  feedback = 'fade',
  role = 'button',
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role={role}
      aria-label={label}
      style={({ pressed }) => [style, pressed && styles[feedback]]}
      {...pressableProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fade: { opacity: 0.6 },
  highlight: { backgroundColor: colors.pressed },
}));
