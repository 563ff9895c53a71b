import { useState, type ReactElement } from 'react';
import { formatInlineName } from '../../api/calculator';
import { getVariable } from '../../api/catalog';
import { formatSymbol } from '../../api/expression';
import { UnitSheet } from '../../components/inputs/UnitSheet';
import { ResultCard } from '../../components/math/ResultCard';
import { createResultValue } from '../../components/math/resultValues';
import { useNumberFormat } from '../../components/providers/useNumberFormat';
import { hasUnitPicker, type CalculatorForm } from './calculatorForm';
import type { Evaluation } from './evaluateCalculatorForm';
import { describeMissingResult, describeResultNote } from './messages';

interface CalculatorResultProps {
  form: CalculatorForm;
  evaluation: Evaluation;
  onChangeUnit: (unitId: string) => void;
}

export function CalculatorResult({
  form,
  evaluation,
  onChangeUnit,
}: CalculatorResultProps): ReactElement {
  const format = useNumberFormat();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { roots, request } = evaluation;
  const unitId = request.resultUnitId;
  const unknown = getVariable(form.formula, form.solveFor);
  const hasSeveralRoots = roots.length > 1;
  const values = roots.map((value, index) => ({
    ...createResultValue({ value, unitId }, format),
    symbol: formatSymbol(hasSeveralRoots ? `${unknown.symbol}_${index + 1}` : unknown.symbol),
  }));

  return (
    <>
      <ResultCard
        isPinned
        label={hasSeveralRoots ? `${unknown.meaning} · ${roots.length} solutions` : unknown.meaning}
        values={values}
        message={describeMissingResult(form, evaluation)}
        note={describeResultNote(evaluation, format)}
        unit={
          hasUnitPicker(unknown) && values.length > 0
            ? { unitId, label: 'Result unit', onPress: () => setIsSheetOpen(true) }
            : undefined
        }
      />
      {isSheetOpen && (
        <UnitSheet
          title={`Show ${formatInlineName(unknown.meaning)} in`}
          unitIds={unknown.allowedUnits}
          selectedUnitId={unitId}
          values={roots}
          onSelect={onChangeUnit}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
