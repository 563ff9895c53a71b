import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatNumber, parseNumber, type ParsedNumber } from '../../api/numbers';
import { Button } from '../controls/Button';
import { useNumberFormat } from '../providers/useNumberFormat';
import { AppText } from '../theme/AppText';
import { spacing } from '../theme/tokens';
import { VERBATIM_INPUT_PROPS } from './AppTextInput';
import { useForm } from './formContext';
import { FormField, type FormFieldProps } from './FormField';

type InvalidReason = Extract<ParsedNumber, { status: 'invalid' }>['reason'];

const INVALID_NUMBER_MESSAGES: Record<InvalidReason, string> = {
  incomplete: 'This number isn’t finished',
  'not-a-number': 'This isn’t a number',
  overflow: 'This number is too large',
  underflow: 'This number is too close to zero',
  undefined: 'This calculation has no value',
  'too-long': 'This entry is too long',
};

function describeNumberError(parsed: ParsedNumber, isActive: boolean): string | undefined {
  if (parsed.status === 'ambiguous')
    return 'The separator could mark decimals or thousands. Which do you mean?';
  if (parsed.status !== 'invalid') return undefined;
  return parsed.reason === 'incomplete' && isActive
    ? undefined
    : INVALID_NUMBER_MESSAGES[parsed.reason];
}

/**
 * A field for a number or arithmetic, edited with the in-app keypad. It reports text that does not
 * parse; `error` is for the caller's own rules about the value.
 */
export function NumberField({
  error,
  ...fieldProps
}: Omit<FormFieldProps, 'kind' | 'children'>): ReactElement {
  const { fieldId, text, onChangeText } = fieldProps;
  const format = useNumberFormat();
  const isActive = useForm().activeFieldId === fieldId;
  const parsed = parseNumber(text, format.decimalSeparator);
  return (
    <FormField
      {...VERBATIM_INPUT_PROPS}
      {...fieldProps}
      kind="number"
      inputMode="none"
      error={describeNumberError(parsed, isActive) ?? error}
    >
      {parsed.status === 'ok' && parsed.isArithmetic && (
        <AppText variant="caption" color="onSurfaceVariant" style={styles.arithmeticValue}>
          {`= ${formatNumber(parsed.value, format)}`}
        </AppText>
      )}
      {parsed.status === 'ambiguous' && (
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
      )}
    </FormField>
  );
}

const styles = StyleSheet.create({
  arithmeticValue: { paddingHorizontal: spacing.md, paddingTop: spacing.xs },
  replacements: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, paddingTop: spacing.sm },
});
