import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { parseNumber } from '../../api/numbers';
import { useForm } from '../../components/inputs/formContext';
import { NumberFieldRow, type NumberFieldProps } from '../../components/inputs/NumberField';
import { useNumberFormat } from '../../components/providers/useNumberFormat';
import { spacing } from '../../components/theme/tokens';
import { RANGE_ERROR } from './messages';
import type { SolverForm } from './solverForm';
import type { UpdateForm } from './useSolverForm';

export const RANGE_FIELD_IDS = ['min', 'max'] as const;
const LABELS = { min: 'Search from', max: 'Search to' };

interface SearchRangeFieldsProps {
  texts: SolverForm['rangeTexts'];
  isInvalid: boolean;
  updateFormAndMarkDirty: UpdateForm;
}

export function SearchRangeFields({
  texts,
  isInvalid,
  updateFormAndMarkDirty,
}: SearchRangeFieldsProps): ReactElement {
  const { activeFieldId } = useForm();
  const { decimalSeparator } = useNumberFormat();
  const hasBothBounds = Object.values(texts).every(
    text => parseNumber(text, decimalSeparator).status === 'ok',
  );

  function describeError(bound: keyof typeof texts): string | undefined {
    if (texts[bound].trim() === '' && activeFieldId !== bound) return 'Enter a number';
    return bound === 'max' && isInvalid && hasBothBounds ? RANGE_ERROR : undefined;
  }

  const fields = RANGE_FIELD_IDS.map((bound): NumberFieldProps => ({
    fieldId: bound,
    label: LABELS[bound],
    text: texts[bound],
    error: describeError(bound),
    onChangeText: text =>
      updateFormAndMarkDirty(form => ({
        ...form,
        rangeTexts: { ...form.rangeTexts, [bound]: text },
      })),
  }));
  return (
    <View style={styles.range}>
      <NumberFieldRow fields={fields} />
    </View>
  );
}

const styles = StyleSheet.create({ range: { gap: spacing.md } });
