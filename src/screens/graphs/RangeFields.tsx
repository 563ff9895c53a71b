import type { ReactElement } from 'react';
import { NumberFieldRow, type NumberFieldProps } from '../../components/inputs/NumberField';
import {
  NUMBER_FIELD_IDS,
  type NumberFieldId,
  type PlotForm,
  type PlotFormErrors,
} from './plotForm';

const LABELS: Record<NumberFieldId, string> = { xMin: 'From x', xMax: 'To x', samples: 'Samples' };

interface RangeFieldsProps {
  form: PlotForm;
  errors: PlotFormErrors;
  onChange: (changes: Partial<PlotForm>) => void;
  onDeactivate: () => void;
}

/** The x-range and the sample count. */
export function RangeFields({
  form,
  errors,
  onChange,
  onDeactivate,
}: RangeFieldsProps): ReactElement {
  const fields = NUMBER_FIELD_IDS.map((fieldId): NumberFieldProps => ({
    fieldId,
    label: LABELS[fieldId],
    text: form[fieldId],
    error: errors[fieldId],
    onChangeText: text => onChange({ [fieldId]: text }),
    onDeactivate,
  }));

  return <NumberFieldRow fields={fields} />;
}
