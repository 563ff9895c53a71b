import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_SYSTEM_SIZE } from '../../api/solver';
import { Button } from '../../components/controls/Button';
import { SegmentedControl, type SegmentOption } from '../../components/controls/SegmentedControl';
import { EQUATION_KEYS } from '../../components/inputs/ExpressionKeyRow';
import { FormScreen } from '../../components/inputs/FormScreen';
import { HeaderButton, ScreenHeader } from '../../components/layout/ScreenHeader';
import { useDecimalSeparator } from '../../components/providers/DecimalSeparatorProvider';
import { spacing } from '../../components/theme/tokens';
import { ActiveFieldObserver } from './ActiveFieldObserver';
import { EquationField } from './EquationField';
import { EquationPreview } from './EquationPreview';
import { Examples } from './Examples';
import { RecentEntries } from './RecentEntries';
import { RANGE_FIELD_IDS, SearchRangeFields } from './SearchRangeFields';
import {
  addRow,
  clearRows,
  getRows,
  listEnteredTexts,
  loadInput,
  MIN_SYSTEM_SIZE,
  type SolverInput,
  type SolverMode,
} from './solverForm';
import { SolverResult } from './SolverResult';
import { useLatchedValue } from '../../components/inputs/useLatchedValue';
import { useIsResultPinned } from './useIsResultPinned';
import { useSolverForm } from './useSolverForm';

const MODE_OPTIONS: SegmentOption<SolverMode>[] = [
  { value: 'algebraic', label: 'Algebraic' },
  { value: 'system', label: 'System' },
];

export function SolverScreen(): ReactElement {
  const { form, evaluation, updateForm, updateFormAndMarkDirty, saveEntry } = useSolverForm();
  const decimalSeparator = useDecimalSeparator();
  const [isEditing, setIsEditing] = useState(false);
  // As the key of the form, this closes the keyboard and scrolls to the top when an entry loads.
  const [loadCount, setLoadCount] = useState(0);
  const rows = getRows(form);
  const isSystem = form.mode === 'system';
  const isEmpty = listEnteredTexts(form).length === 0;
  const isResultPinned = useIsResultPinned(isEditing);
  const hasFieldError = evaluation.errors.length > 0;
  // The range fields stay while an edit leaves the equation unreadable, so the layout does not jump.
  const hasRange = useLatchedValue(evaluation.range !== 'unused', isEditing && hasFieldError);

  const selectInput = useCallback(
    (input: SolverInput) => {
      updateForm(current => loadInput(current, input, decimalSeparator));
      setLoadCount(count => count + 1);
    },
    [updateForm, decimalSeparator],
  );

  function selectMode(mode: SolverMode): void {
    void saveEntry();
    updateForm(current => ({ ...current, mode }));
  }

  function clearEquations(): void {
    void saveEntry();
    updateForm(clearRows);
  }

  const result = <SolverResult outcome={evaluation.outcome} isPinned={isResultPinned} />;
  return (
    <FormScreen
      key={loadCount}
      header={
        <ScreenHeader title="Solver">
          {!isEmpty && <HeaderButton label="Clear" onPress={clearEquations} />}
        </ScreenHeader>
      }
      fieldIds={[...rows.map(row => row.fieldId), ...(hasRange ? RANGE_FIELD_IDS : [])]}
      expressionKeys={EQUATION_KEYS}
      result={isResultPinned && result}
      details={
        <>
          {isEmpty && <Examples mode={form.mode} onSelect={selectInput} />}
          <RecentEntries onSelect={selectInput} />
        </>
      }
    >
      <ActiveFieldObserver onEditingChange={setIsEditing} onDeactivateField={saveEntry} />
      <View style={styles.form}>
        <SegmentedControl
          label="Mode"
          options={MODE_OPTIONS}
          value={form.mode}
          onChange={selectMode}
        />
        {rows.map((row, index) => (
          <EquationField
            key={row.fieldId}
            row={row}
            label={isSystem ? `Equation ${index + 1}` : 'Equation'}
            error={evaluation.errors[index]}
            nextFieldId={rows[index + 1]?.fieldId}
            isRemovable={rows.length > MIN_SYSTEM_SIZE}
            updateFormAndMarkDirty={updateFormAndMarkDirty}
          />
        ))}
        {isSystem && rows.length < MAX_SYSTEM_SIZE && (
          <Button
            variant="text"
            icon="plus"
            label="Add equation"
            onPress={() => updateForm(addRow)}
            style={styles.addButton}
          />
        )}
        <EquationPreview form={form} isEditing={isEditing} />
        {hasRange && (
          <SearchRangeFields
            texts={form.rangeTexts}
            isInvalid={evaluation.range === 'invalid'}
            updateFormAndMarkDirty={updateFormAndMarkDirty}
          />
        )}
        {!isResultPinned && !isEmpty && !hasFieldError && result}
      </View>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md },
  addButton: { alignSelf: 'flex-start', marginVertical: -spacing.xs },
});
