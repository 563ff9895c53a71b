import type { ReactElement } from 'react';
import type { ParseError } from '../../api/expression';
import { AppText } from '../theme/AppText';
import { createThemedStyles } from '../theme/theme';
import { spacing } from '../theme/tokens';
import { VERBATIM_INPUT_PROPS } from './AppTextInput';
import { describeParseError } from './describeParseError';
import { useForm } from './formContext';
import { FormField, type FormFieldProps } from './FormField';

const EXCERPT_CONTEXT_LENGTH = 14;
/** No-break spaces, highlighted where something is missing at the end of the text. */
const END_MARKER = '\u00A0\u00A0\u00A0';

/** Repeats the text around a parse error, with the offending characters highlighted. */
function ErrorExcerpt({
  text,
  parseError,
}: {
  text: string;
  parseError: ParseError;
}): ReactElement {
  const styles = useStyles();
  const startIndex = parseError.position - 1;
  const prefix = [...text.slice(0, startIndex)];
  const suffix = [...text.slice(startIndex + parseError.text.length)];
  return (
    <AppText aria-hidden color="onSurfaceVariant" style={styles.excerpt}>
      {prefix.length > EXCERPT_CONTEXT_LENGTH && '…'}
      {prefix.slice(-EXCERPT_CONTEXT_LENGTH).join('')}
      <AppText color="error" style={styles.highlight}>
        {parseError.text || END_MARKER}
      </AppText>
      {suffix.slice(0, EXCERPT_CONTEXT_LENGTH).join('')}
      {suffix.length > EXCERPT_CONTEXT_LENGTH && '…'}
    </AppText>
  );
}

function hasUsefulPosition({ reason }: ParseError): boolean {
  return reason !== 'empty' && reason !== 'too-long';
}

function formatParseError(parseError: ParseError): string {
  const description = describeParseError(parseError);
  return hasUsefulPosition(parseError)
    ? `Position ${parseError.position}: ${description}`
    : description;
}

interface ExpressionFieldProps extends Omit<FormFieldProps, 'kind' | 'children'> {
  /** Shown with its position. It takes precedence over `error`. */
  parseError?: ParseError;
}

/** A field for typed mathematics, edited with the system keyboard and the FormScreen's key row. */
export function ExpressionField({
  parseError,
  error,
  ...fieldProps
}: ExpressionFieldProps): ReactElement {
  const { actions } = useForm();
  return (
    <FormField
      {...VERBATIM_INPUT_PROPS}
      enterKeyHint="done"
      onSubmitEditing={actions.deactivateField}
      {...fieldProps}
      kind="expression"
      error={parseError ? formatParseError(parseError) : error}
    >
      {parseError && hasUsefulPosition(parseError) && (
        <ErrorExcerpt text={fieldProps.text} parseError={parseError} />
      )}
    </FormField>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  excerpt: { paddingLeft: spacing.xl + spacing.xs, paddingTop: 2 },
  highlight: { backgroundColor: colors.errorContainer, textDecorationLine: 'underline' },
}));
