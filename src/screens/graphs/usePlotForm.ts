import { useState } from 'react';
import type { Plot } from '../../api/storage';
import { useNumberFormat } from '../../components/providers/useNumberFormat';
import {
  createPlotForm,
  evaluatePlotForm,
  isSameForm,
  listInvalidFields,
  type FieldId,
  type PlotForm,
  type PlotFormErrors,
  type PlotFormEvaluation,
} from './plotForm';

interface PlotFormState extends PlotFormEvaluation {
  form: PlotForm;
  hasChanges: boolean;
  /** The errors of the touched fields. A field stops being touched once it is valid. */
  visibleErrors: PlotFormErrors;
  changeForm: (changes: Partial<PlotForm>) => void;
  markFieldsTouched: (fieldIds: readonly FieldId[]) => void;
}

/** A new error is hidden until `markFieldsTouched`, so that typing does not move the layout. */
export function usePlotForm(storedPlot: Plot | undefined): PlotFormState {
  const { decimalSeparator } = useNumberFormat();
  const [initialForm] = useState(() => createPlotForm(storedPlot, decimalSeparator));
  const [form, setForm] = useState(initialForm);
  const evaluation = evaluatePlotForm(form, storedPlot, decimalSeparator);
  const invalidFieldIds = listInvalidFields(evaluation.errors);
  const [touchedFieldIds, setTouchedFieldIds] = useState<FieldId[]>([]);
  const visibleFieldIds = invalidFieldIds.filter(fieldId => touchedFieldIds.includes(fieldId));

  return {
    ...evaluation,
    form,
    hasChanges: !isSameForm(form, initialForm),
    visibleErrors: Object.fromEntries(
      visibleFieldIds.map(fieldId => [fieldId, evaluation.errors[fieldId]]),
    ),
    changeForm: changes => {
      setForm(current => ({ ...current, ...changes }));
      setTouchedFieldIds(visibleFieldIds);
    },
    markFieldsTouched: fieldIds => setTouchedFieldIds([...visibleFieldIds, ...fieldIds]),
  };
}
