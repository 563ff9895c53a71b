import type { ReactElement, ReactNode, RefObject } from 'react';
import { Pressable, View, type TextInput } from 'react-native';
import { SymbolText } from '../math/SymbolText';
import { AppText } from '../theme/AppText';
import { createThemedStyles } from '../theme/theme';
import { radius, spacing } from '../theme/tokens';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { FieldError } from './FieldError';

export interface FieldProps extends Omit<AppTextInputProps, 'ref' | 'style' | 'children'> {
  label: string;
  inputRef: RefObject<TextInput | null>;
  isActive: boolean;
  /** Symbol markup at the leading edge. */
  symbol?: string;
  /** Controls at the trailing edge. */
  accessory?: ReactNode;
  error?: string;
  /** Marks the field when its error message is shown elsewhere. */
  isInvalid?: boolean;
}

/** An outlined, labelled text input with its error message beneath. */
export function Field({
  label,
  inputRef,
  isActive,
  symbol,
  accessory,
  error,
  isInvalid = error !== undefined,
  ...inputProps
}: FieldProps): ReactElement {
  const styles = useStyles();
  return (
    <View>
      <View style={styles.frame}>
        <View
          style={[
            styles.border,
            isActive && styles.activeBorder,
            isInvalid && styles.invalidBorder,
          ]}
        />
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={() => inputRef.current?.focus()}
          style={styles.body}
        >
          {symbol !== undefined && (
            <View aria-hidden style={styles.symbol}>
              <SymbolText markup={symbol} />
            </View>
          )}
          <View style={styles.texts}>
            <AppText aria-hidden variant="caption" color="onSurfaceVariant">
              {label}
            </AppText>
            <AppTextInput
              ref={inputRef}
              aria-label={label}
              accessibilityHint={error}
              {...inputProps}
            />
          </View>
        </Pressable>
        {accessory !== undefined && <View style={styles.accessory}>{accessory}</View>}
      </View>
      {error !== undefined && <FieldError message={error} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, fontScale, isLargeText }) => ({
  frame: {
    flexDirection: isLargeText ? 'column' : 'row',
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  // The border is a separate layer, so that changing its width does not move the content.
  border: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: colors.outline,
  },
  activeBorder: { borderWidth: 2, borderColor: colors.primary },
  invalidBorder: { borderWidth: 2, borderColor: colors.error },
  body: {
    ...(!isLargeText && { flex: 1 }),
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  symbol: { minWidth: 20 * fontScale + 10, alignItems: 'center' },
  texts: { flex: 1 },
  accessory: {
    flexDirection: 'row',
    flexWrap: isLargeText ? 'wrap' : 'nowrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginLeft: isLargeText ? spacing.sm : -spacing.sm,
    paddingRight: spacing.sm,
    paddingBottom: isLargeText ? spacing.xs : 0,
  },
}));
