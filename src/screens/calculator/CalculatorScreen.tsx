import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { FormScreen } from '../../components/inputs/FormScreen';
import { HeaderButton, ScreenHeader } from '../../components/layout/ScreenHeader';
import { useUserData } from '../../components/providers/StoreProvider';
import { useNumberFormat } from '../../components/providers/useNumberFormat';
import { useRecentItem } from '../../components/providers/useRecentItem';
import { spacing } from '../../components/theme/tokens';
import type { RootScreenProps } from '../routes';
import { clearForm, fillExample, isFormEmpty, listInputVariables } from './calculatorForm';
import { CalculatorResult } from './CalculatorResult';
import { changeUnit } from './formEdits';
import { FormulaCard } from './FormulaCard';
import { describeInputError } from './messages';
import { SaveDialog } from './SaveDialog';
import { SolveForSelector } from './SolveForSelector';
import { useCalculatorForm } from './useCalculatorForm';
import { VariableField } from './VariableField';
import { SolutionSteps } from './SolutionSteps';

export function CalculatorScreen({ route }: RootScreenProps<'Calculator'>): ReactElement {
  const format = useNumberFormat();
  const calculationId = route.params?.calculationId;
  // Reading `calculations` validates every stored record, so only a reopened calculation does it.
  const calculation = useUserData(userData =>
    calculationId === undefined
      ? undefined
      : userData.calculations.find(({ id }) => id === calculationId),
  );
  const { form, updateForm, evaluation, selectFormula, selectUnknown } = useCalculatorForm(
    route.params?.formulaId,
    calculation,
  );
  const [isSaving, setIsSaving] = useState(false);
  const { formula } = form;
  const variables = listInputVariables(form);
  const errors = evaluation.result.status === 'invalid-input' ? evaluation.result.errors : {};
  useRecentItem('formula', formula.id);

  const header = (
    <ScreenHeader title={formula.name}>
      <HeaderButton
        label="Save"
        isDisabled={evaluation.roots.length === 0}
        onPress={() => setIsSaving(true)}
      />
    </ScreenHeader>
  );
  const details = (
    <>
      <SolutionSteps formula={formula} evaluation={evaluation} />
      {isFormEmpty(form) ? (
        <Button
          variant="tonal"
          icon="lightbulb-outline"
          label="Try an example"
          onPress={() => updateForm(fillExample)}
          style={styles.formAction}
        />
      ) : (
        <Button
          variant="text"
          icon="eraser"
          label="Clear values"
          onPress={() => updateForm(clearForm)}
          style={styles.formAction}
        />
      )}
    </>
  );

  return (
    <FormScreen
      header={header}
      fieldIds={variables.map(variable => variable.symbol)}
      result={
        <CalculatorResult
          form={form}
          evaluation={evaluation}
          onChangeUnit={unitId => updateForm(changeUnit(form, form.solveFor, unitId))}
        />
      }
      details={details}
    >
      <View style={styles.form}>
        <FormulaCard formula={formula} onChange={selectFormula} />
        <SolveForSelector formula={formula} solveFor={form.solveFor} onChange={selectUnknown} />
        {variables.map(variable => (
          <VariableField
            key={variable.symbol}
            variable={variable}
            field={form.fields[variable.symbol]}
            error={describeInputError(variable, errors[variable.symbol], format)}
            updateForm={updateForm}
          />
        ))}
      </View>
      {isSaving && (
        <SaveDialog
          formula={formula}
          evaluation={evaluation}
          original={calculation?.formulaId === formula.id ? calculation : undefined}
          onDismiss={() => setIsSaving(false)}
        />
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md },
  formAction: { alignSelf: 'center', marginTop: spacing.md },
});
