import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from '../theme/AppText';
import { Icon, type IconName } from '../theme/Icon';
import { useTheme } from '../theme/theme';
import { MIN_TOUCH_TARGET, radius, spacing, type ColorRole } from '../theme/tokens';
import { Touchable } from './Touchable';

type ButtonVariant = 'filled' | 'tonal' | 'danger' | 'text';

const VARIANT_COLORS: Record<ButtonVariant, { foreground: ColorRole; background?: ColorRole }> = {
  filled: { foreground: 'onPrimary', background: 'primary' },
  tonal: { foreground: 'onPrimaryContainer', background: 'primaryContainer' },
  danger: { foreground: 'error', background: 'errorContainer' },
  text: { foreground: 'primary' },
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  maxFontScale?: number;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  isDisabled = false,
  accessibilityLabel = label,
  maxFontScale,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = VARIANT_COLORS[variant];
  const color = isDisabled ? 'outline' : foreground;
  const backgroundStyle = background && {
    backgroundColor: colors[isDisabled ? 'surfaceVariant' : background],
    paddingHorizontal: spacing.xl,
  };
  return (
    <Touchable
      label={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, backgroundStyle, style]}
    >
      {icon && <Icon name={icon} size={20} color={color} />}
      <AppText variant="label" color={color} maxFontScale={maxFontScale} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    maxWidth: '100%',
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.sheet,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
