import {
  useCallback,
  useEffect,
  useMemo,
  useState,
  type Dispatch,
  type SetStateAction,
} from 'react';
import { findFormula, getFormula, getVariable } from '../../api/catalog';
import type { SavedCalculation } from '../../api/storage';
import { useCalculatorMemory } from '../../components/providers/CalculatorMemoryProvider';
import { useStore } from '../../components/providers/StoreProvider';
import { useNumberFormat } from '../../components/providers/useNumberFormat';
import { createForm, restoreCalculation, type CalculatorForm } from './calculatorForm';
import { evaluateCalculatorForm, type Evaluation } from './evaluateCalculatorForm';
import { carryValues, changeUnknown } from './formEdits';

const DEFAULT_FORMULA_ID = 'newtons-second-law';

interface CalculatorState {
  form: CalculatorForm;
  updateForm: Dispatch<SetStateAction<CalculatorForm>>;
  evaluation: Evaluation;
  selectFormula: (formulaId: string) => void;
  selectUnknown: (symbol: string) => void;
}

/** Starts from `calculation`, else from `formulaId`, else from the most recently opened formula. */
export function useCalculatorForm(
  formulaId: string | undefined,
  calculation: SavedCalculation | undefined,
): CalculatorState {
  const store = useStore();
  const { decimalSeparator } = useNumberFormat();
  const { recentResults, draftsByFormulaId } = useCalculatorMemory();
  const [form, updateForm] = useState(() => {
    const initialId =
      calculation?.formulaId ?? formulaId ?? store.getState().settings.lastFormulaId;
    const formula = findFormula(initialId ?? DEFAULT_FORMULA_ID) ?? getFormula(DEFAULT_FORMULA_ID);
    const emptyForm = createForm(formula, decimalSeparator);
    return calculation
      ? restoreCalculation(emptyForm, calculation)
      : { ...emptyForm, ...draftsByFormulaId.get(formula.id) };
  });
  const evaluation = useMemo(() => evaluateCalculatorForm(form), [form]);

  const resultTitle = `${getVariable(form.formula, form.solveFor).meaning} · ${form.formula.name}`;

  useEffect(() => {
    const { roots, request } = evaluation;
    const result = {
      title: resultTitle,
      inputs: request.inputs,
      roots,
      unitId: request.resultUnitId,
    };
    recentResults.setPendingResult(roots.length > 0 ? result : undefined);
  }, [recentResults, evaluation, resultTitle]);

  // The cleanup commits the result when the unknown or the formula changes, and on leaving.
  useEffect(() => recentResults.commitPendingResult, [recentResults, resultTitle]);

  const isReopened = calculation?.formulaId === form.formula.id;
  useEffect(() => {
    const { formula, solveFor, fields } = form;
    if (!isReopened) draftsByFormulaId.set(formula.id, { solveFor, fields });
  }, [draftsByFormulaId, form, isReopened]);

  const selectFormula = useCallback(
    (nextFormulaId: string) => {
      const nextForm = {
        ...createForm(getFormula(nextFormulaId), decimalSeparator),
        ...draftsByFormulaId.get(nextFormulaId),
      };
      updateForm(current => carryValues(current, nextForm, evaluateCalculatorForm(current).roots));
    },
    [decimalSeparator, draftsByFormulaId],
  );
  const selectUnknown = useCallback((symbol: string) => {
    updateForm(current => changeUnknown(current, symbol, evaluateCalculatorForm(current).roots));
  }, []);

  return { form, updateForm, evaluation, selectFormula, selectUnknown };
}
