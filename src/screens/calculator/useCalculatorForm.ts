import { useEffect, useMemo, useState, type Dispatch, type SetStateAction } from 'react';
import { findFormula, getFormula, getVariable } from '../../api/catalog';
import type { SavedCalculation } from '../../api/storage';
import { useRecentResults } from '../../components/providers/RecentResultsProvider';
import { useStore } from '../../components/providers/StoreProvider';
import { useNumberFormat } from '../../components/providers/useNumberFormat';
import { createForm, restoreCalculation, type CalculatorForm } from './calculatorForm';
import { evaluateCalculatorForm, type Evaluation } from './evaluateCalculatorForm';

const DEFAULT_FORMULA_ID = 'newtons-second-law';

interface CalculatorState {
  form: CalculatorForm;
  updateForm: Dispatch<SetStateAction<CalculatorForm>>;
  evaluation: Evaluation;
}

/** Starts from `calculation`, else from `formulaId`, else from the most recently opened formula. */
export function useCalculatorForm(
  formulaId: string | undefined,
  calculation: SavedCalculation | undefined,
): CalculatorState {
  const store = useStore();
  const { decimalSeparator } = useNumberFormat();
  const { addResult } = useRecentResults();
  const [form, updateForm] = useState(() => {
    const initialId =
      calculation?.formulaId ?? formulaId ?? store.getState().settings.lastFormulaId;
    const formula = findFormula(initialId ?? DEFAULT_FORMULA_ID) ?? getFormula(DEFAULT_FORMULA_ID);
    const emptyForm = createForm(formula, decimalSeparator);
    return calculation ? restoreCalculation(emptyForm, calculation) : emptyForm;
  });
  const evaluation = useMemo(() => evaluateCalculatorForm(form), [form]);

  useEffect(() => {
    const { roots, request } = evaluation;
    if (roots.length === 0) return;
    const title = `${getVariable(form.formula, request.solveFor).meaning} · ${form.formula.name}`;
    addResult({
      title,
      inputsKey: JSON.stringify(request.inputs),
      roots,
      unitId: request.resultUnitId,
    });
  }, [addResult, evaluation, form.formula]);

  return { form, updateForm, evaluation };
}
