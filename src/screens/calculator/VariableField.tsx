import { memo, useState, type ReactElement } from 'react';
import { formatInlineName } from '../../api/calculator';
import type { FormulaVariable } from '../../api/catalog';
import { formatSymbol } from '../../api/expression';
import { IconButton } from '../../components/controls/IconButton';
import { UnitButton } from '../../components/controls/UnitButton';
import { useForm } from '../../components/inputs/formContext';
import { NumberField } from '../../components/inputs/NumberField';
import { UnitSheet } from '../../components/inputs/UnitSheet';
import {
  useCalculatorMemory,
  type FieldState,
} from '../../components/providers/CalculatorMemoryProvider';
import { hasUnitPicker, type CalculatorForm } from './calculatorForm';
import { changeText, changeUnit, insertQuantity } from './formEdits';
import { InsertValueSheet } from './InsertValueSheet';

interface VariableFieldProps {
  variable: FormulaVariable;
  field: FieldState;
  error: string | undefined;
  updateForm: (update: (form: CalculatorForm) => CalculatorForm) => void;
}

export const VariableField = memo(function VariableField({
  variable,
  field,
  error,
  updateForm,
}: VariableFieldProps): ReactElement {
  const { symbol } = variable;
  const isActive = useForm().activeFieldId === symbol;
  const [openSheet, setOpenSheet] = useState<'unit' | 'insert'>();
  const meaning = formatInlineName(variable.meaning);
  const unitLabel = `Unit for ${meaning}`;

  const { commitPendingResult } = useCalculatorMemory().recentResults;

  function handleTextChange(text: string): void {
    // Emptying the field in one step starts a new problem, so the result on screen was final.
    if (text === '' && field.text.length > 1) commitPendingResult();
    updateForm(form => changeText(form, symbol, text));
  }

  const accessory = (
    <>
      {isActive && (
        <IconButton
          icon="playlist-plus"
          color="primary"
          label={`Insert a value for ${meaning}`}
          onPress={() => {
            commitPendingResult();
            setOpenSheet('insert');
          }}
        />
      )}
      {hasUnitPicker(variable) && (
        <UnitButton unitId={field.unitId} label={unitLabel} onPress={() => setOpenSheet('unit')} />
      )}
    </>
  );

  return (
    <>
      <NumberField
        fieldId={symbol}
        label={variable.meaning}
        symbol={formatSymbol(symbol)}
        text={field.text}
        error={error}
        accessory={accessory}
        onChangeText={handleTextChange}
        onDeactivate={commitPendingResult}
      />
      {openSheet === 'unit' && (
        <UnitSheet
          title={unitLabel}
          unitIds={variable.allowedUnits}
          selectedUnitId={field.unitId}
          onSelect={unitId => updateForm(form => changeUnit(form, symbol, unitId))}
          onDismiss={() => setOpenSheet(undefined)}
        />
      )}
      {openSheet === 'insert' && (
        <InsertValueSheet
          variable={variable}
          onInsert={quantity => updateForm(form => insertQuantity(form, symbol, quantity))}
          onDismiss={() => setOpenSheet(undefined)}
        />
      )}
    </>
  );
});
