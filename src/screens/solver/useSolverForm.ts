import { useCallback, useMemo, useRef, useState } from 'react';
import { useStore } from '../../components/providers/StoreProvider';
import { useNumberFormat } from '../../components/providers/useNumberFormat';
import { useWriteActions } from '../../components/providers/useWriteActions';
import { evaluateSolverForm, summarizeOutcome, type Evaluation } from './evaluateSolverForm';
import { EMPTY_FORM, listEnteredTexts, type SolverForm } from './solverForm';

export type UpdateForm = (update: (form: SolverForm) => SolverForm) => void;

interface SolverFormState {
  form: SolverForm;
  evaluation: Evaluation;
  /** Its identity is stable, as is that of `updateFormAndMarkDirty`. */
  updateForm: UpdateForm;
  /** `updateForm` for a change that `saveEntry` should store. */
  updateFormAndMarkDirty: UpdateForm;
  /** Stores the equations if they were edited since the last save and have an answer. */
  saveEntry: () => Promise<void>;
}

export function useSolverForm(): SolverFormState {
  const store = useStore();
  const format = useNumberFormat();
  const { reportWrite } = useWriteActions();
  const [form, updateForm] = useState(EMPTY_FORM);
  const hasUnsavedEditRef = useRef(false);
  const evaluation = useMemo(() => evaluateSolverForm(form, format), [form, format]);

  const updateFormAndMarkDirty = useCallback<UpdateForm>(update => {
    hasUnsavedEditRef.current = true;
    updateForm(update);
  }, []);

  async function saveEntry(): Promise<void> {
    const { outcome, searchRange } = evaluation;
    const resultText = summarizeOutcome(outcome);
    if (!hasUnsavedEditRef.current || resultText === undefined) return;
    hasUnsavedEditRef.current = false;
    const isSaved = await reportWrite(
      store.addSolverEntry({
        mode: form.mode,
        input: listEnteredTexts(form).join('\n'),
        decimalSeparator: form.drafts[form.mode].decimalSeparator ?? format.decimalSeparator,
        searchRange,
        resultText,
      }),
    );
    if (!isSaved) hasUnsavedEditRef.current = true;
  }

  return { form, evaluation, updateForm, updateFormAndMarkDirty, saveEntry };
}
