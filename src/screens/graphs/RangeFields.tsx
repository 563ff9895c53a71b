import type { ReactElement } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import {
  NumberField,
  NumberFieldRow,
  type NumberFieldProps,
} from '../../components/inputs/NumberField';
import { useTheme } from '../../components/theme/theme';
import {
  NUMBER_FIELD_IDS,
  type NumberFieldId,
  type PlotForm,
  type PlotFormErrors,
} from './plotForm';

const LABELS: Record<NumberFieldId, string> = { xMin: 'From x', xMax: 'To x', samples: 'Samples' };
/** The screen width that three columns need at the default text size. */
const MIN_ROW_WIDTH = 280;

interface RangeFieldsProps {
  form: PlotForm;
  errors: PlotFormErrors;
  onChange: (changes: Partial<PlotForm>) => void;
  onDeactivate: () => void;
}

/** The x-range and the sample count: in one row, or stacked when the text is large. */
export function RangeFields({
  form,
  errors,
  onChange,
  onDeactivate,
}: RangeFieldsProps): ReactElement {
  const { fontScale, isLargeText } = useTheme();
  const { width } = useSafeAreaFrame();
  const fields = NUMBER_FIELD_IDS.map((fieldId): NumberFieldProps => ({
    fieldId,
    label: LABELS[fieldId],
    text: form[fieldId],
    error: errors[fieldId],
    onChangeText: text => onChange({ [fieldId]: text }),
    onDeactivate,
  }));

  if (!isLargeText && width >= MIN_ROW_WIDTH * fontScale) return <NumberFieldRow fields={fields} />;
  return (
    <>
      {fields.map(field => (
        <NumberField key={field.fieldId} {...field} />
      ))}
    </>
  );
}
