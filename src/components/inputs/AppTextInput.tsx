import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { getTypeStyle, useTheme } from '../theme/theme';
import type { TextVariant } from '../theme/tokens';

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  variant?: TextVariant;
}

/** The app's only text input. System scaling is off because the theme applies the scale. */
export function AppTextInput({
  variant = 'value',
  style,
  ...inputProps
}: AppTextInputProps): ReactElement {
  const { colors, fontScale, isDark } = useTheme();
  // A `lineHeight` shifts the text of a single-line input on iOS, so it becomes the minimum height.
  const { lineHeight, ...fontStyle } = getTypeStyle(variant, fontScale);
  return (
    <TextInput
      allowFontScaling={false}
      autoComplete="off"
      disableFullscreenUI
      keyboardAppearance={isDark ? 'dark' : 'light'}
      cursorColor={colors.primary}
      placeholderTextColor={colors.onSurfaceVariant}
      style={[styles.input, fontStyle, { minHeight: lineHeight, color: colors.onSurface }, style]}
      {...inputProps}
    />
  );
}

/** Turns off the keyboard's corrections, for input that is not prose. */
export const VERBATIM_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoCorrect: false,
  spellCheck: false,
  smartInsertDelete: false,
} as const satisfies TextInputProps;

const styles = StyleSheet.create({
  // The enclosing field draws the focus indicator.
  input: { minWidth: 0, padding: 0, outlineWidth: 0, outlineStyle: 'solid' },
});
