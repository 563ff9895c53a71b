import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import {
  formatNumber,
  parseNumber,
  type AmbiguityReason,
  type InvalidNumberReason,
  type ParsedNumber,
} from '../../api/numbers';
import { Button } from '../controls/Button';
import { useNumberFormat } from '../providers/useNumberFormat';
import { AppText } from '../theme/AppText';
import { useTheme } from '../theme/theme';
import { spacing } from '../theme/tokens';
import { VERBATIM_INPUT_PROPS } from './AppTextInput';
import { FieldError } from './FieldError';
import { useForm } from './formContext';
import { FormField, type FormFieldProps } from './FormField';
import { useLatchedValue } from './useLatchedValue';

/** The characters that fit in an active field on the narrowest phone. */
const MAX_VISIBLE_LENGTH = 10;

/** The screen width that each column of a NumberFieldRow needs at the default text size. */
const MIN_COLUMN_WIDTH = 93;

const INVALID_NUMBER_MESSAGES: Record<InvalidNumberReason, string> = {
  incomplete: 'This number isn’t finished',
  'not-a-number': 'This isn’t a number',
  overflow: 'This number is too large',
  underflow: 'This number is too close to zero',
  undefined: 'This calculation has no value',
  'too-long': 'This entry is too long',
};

const AMBIGUITY_MESSAGES: Record<AmbiguityReason, string> = {
  separator: 'The separator could mark decimals or thousands.',
  exponent: 'This could be a power of ten or a subtraction.',
};

function describeNumberError(parsed: ParsedNumber, isActive: boolean): string | undefined {
  if (parsed.status === 'ambiguous')
    return `${AMBIGUITY_MESSAGES[parsed.reason]} Which do you mean?`;
  if (parsed.status !== 'invalid') return undefined;
  return parsed.reason === 'incomplete' && isActive
    ? undefined
    : INVALID_NUMBER_MESSAGES[parsed.reason];
}

export type NumberFieldProps = Omit<FormFieldProps, 'kind' | 'children'>;

function useNumberValidation({ fieldId, text, error }: NumberFieldProps): {
  parsed: ParsedNumber;
  message: string | undefined;
} {
  const { decimalSeparator } = useNumberFormat();
  const isActive = useForm().activeFieldId === fieldId;
  const parsed = parseNumber(text, decimalSeparator);
  return { parsed, message: describeNumberError(parsed, isActive) ?? error };
}

function KeypadField(fieldProps: Omit<FormFieldProps, 'kind'>): ReactElement {
  return <FormField {...VERBATIM_INPUT_PROPS} {...fieldProps} kind="number" inputMode="none" />;
}

/** Shows the value of arithmetic, and of a number so long that its exponent may be out of view. */
function ValueCaption({
  parsed,
  text,
}: {
  parsed: ParsedNumber;
  text: string;
}): ReactElement | null {
  const format = useNumberFormat();
  const hasValue =
    parsed.status === 'ok' && (parsed.isArithmetic || text.length > MAX_VISIBLE_LENGTH);
  // The line stays while the next operand is typed, so that the form does not jump.
  const isVisible = useLatchedValue(
    hasValue,
    parsed.status === 'invalid' && parsed.reason === 'incomplete',
  );
  if (!isVisible) return null;
  return (
    <AppText variant="caption" color="onSurfaceVariant" style={styles.valueCaption}>
      {`= ${hasValue ? formatNumber(parsed.value, format) : '…'}`}
    </AppText>
  );
}

function ReplacementButtons({
  parsed,
  onChangeText,
}: { parsed: ParsedNumber } & Pick<NumberFieldProps, 'onChangeText'>): ReactElement | null {
  if (parsed.status !== 'ambiguous') return null;
  return (
    <View style={styles.replacements}>
      {parsed.replacements.map(replacement => (
        <Button
          key={replacement}
          variant="tonal"
          label={replacement}
          accessibilityLabel={`Use ${replacement}`}
          onPress={() => onChangeText(replacement)}
        />
      ))}
    </View>
  );
}

/**
 * A field for a number or arithmetic, edited with the in-app keypad. It reports text that does not
 * parse; `error` is for the caller's own rules about the value.
 */
export function NumberField(fieldProps: NumberFieldProps): ReactElement {
  const { parsed, message } = useNumberValidation(fieldProps);
  return (
    <KeypadField {...fieldProps} error={message}>
      <ValueCaption parsed={parsed} text={fieldProps.text} />
      <ReplacementButtons parsed={parsed} onChangeText={fieldProps.onChangeText} />
    </KeypadField>
  );
}

function ColumnField(fieldProps: NumberFieldProps): ReactElement {
  const { parsed, message } = useNumberValidation(fieldProps);
  return (
    <KeypadField
      {...fieldProps}
      error={undefined}
      isInvalid={message !== undefined}
      accessibilityHint={message}
      style={styles.column}
    >
      <ValueCaption parsed={parsed} text={fieldProps.text} />
    </KeypadField>
  );
}

function ColumnMessage(fieldProps: NumberFieldProps): ReactElement {
  const { parsed, message } = useNumberValidation(fieldProps);
  return (
    <>
      {message !== undefined && <FieldError message={`${fieldProps.label}: ${message}`} />}
      <ReplacementButtons parsed={parsed} onChangeText={fieldProps.onChangeText} />
    </>
  );
}

/**
 * Number fields side by side, or stacked if the text is large or the screen narrow. In a row, each
 * message names its field and takes the full width.
 */
export function NumberFieldRow({ fields }: { fields: readonly NumberFieldProps[] }): ReactElement {
  const { fontScale, isLargeText } = useTheme();
  const { width } = useSafeAreaFrame();
  const groupRef = useRef<View>(null);

  if (isLargeText || width < fields.length * MIN_COLUMN_WIDTH * fontScale) {
    return (
      <>
        {fields.map(field => (
          <NumberField key={field.fieldId} {...field} />
        ))}
      </>
    );
  }
  return (
    <View ref={groupRef} collapsable={false}>
      <View style={styles.row}>
        {fields.map(field => (
          <ColumnField key={field.fieldId} {...field} groupRef={groupRef} />
        ))}
      </View>
      {fields.map(field => (
        <ColumnMessage key={field.fieldId} {...field} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  valueCaption: { paddingHorizontal: spacing.md, paddingTop: spacing.xs },
  replacements: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, paddingTop: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  column: { flex: 1 },
});
