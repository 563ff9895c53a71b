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
  /** The errors that `revealErrors` found and that the user has not corrected since. */
  visibleErrors: PlotFormErrors;
  changeForm: (changes: Partial<PlotForm>) => void;
  revealErrors: (fieldIds: readonly FieldId[]) => void;
}

/** A new error stays hidden until `revealErrors`, so that the layout does not move while typing. */
export function usePlotForm(storedPlot: Plot | undefined): PlotFormState {
  const { decimalSeparator } = useNumberFormat();
  const [initialForm] = useState(() => createPlotForm(storedPlot, decimalSeparator));
  const [form, setForm] = useState(initialForm);
  const evaluation = evaluatePlotForm(form, storedPlot, decimalSeparator);
  const invalidFieldIds = listInvalidFields(evaluation.errors);
  const [revealedFieldIds, setRevealedFieldIds] = useState<FieldId[]>([]);
  const visibleFieldIds = invalidFieldIds.filter(fieldId => revealedFieldIds.includes(fieldId));

  return {
    ...evaluation,
    form,
    hasChanges: !isSameForm(form, initialForm),
    visibleErrors: Object.fromEntries(
      visibleFieldIds.map(fieldId => [fieldId, evaluation.errors[fieldId]]),
    ),
    changeForm: changes => {
      setForm(current => ({ ...current, ...changes }));
      setRevealedFieldIds(visibleFieldIds);
    },
    revealErrors: fieldIds => setRevealedFieldIds([...visibleFieldIds, ...fieldIds]),
  };
}
