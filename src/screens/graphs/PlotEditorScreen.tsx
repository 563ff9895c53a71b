import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSingleSubmit } from '../../components/controls/useSingleSubmit';
import { ExpressionField } from '../../components/inputs/ExpressionField';
import { EXPRESSION_KEYS } from '../../components/inputs/ExpressionKeyRow';
import { FormField } from '../../components/inputs/FormField';
import { FormScreen } from '../../components/inputs/FormScreen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { useStore, useUserData } from '../../components/providers/StoreProvider';
import { useWriteActions } from '../../components/providers/useWriteActions';
import { spacing } from '../../components/theme/tokens';
import type { RootScreenProps } from '../routes';
import { ColourPicker } from './ColourPicker';
import { describeMissingCurve } from './descriptions';
import { PlotChart } from './PlotChart';
import { EXAMPLE_FIELDS, FIELD_IDS, getDefaultTitle, NUMBER_FIELD_IDS } from './plotForm';
import { RangeFields } from './RangeFields';
import { SaveButton } from './SaveButton';
import { UnsavedChangesGuard } from './UnsavedChangesGuard';
import { usePlotForm } from './usePlotForm';

export function PlotEditorScreen({
  route,
  navigation,
}: RootScreenProps<'PlotEditor'>): ReactElement {
  const store = useStore();
  const { reportWrite } = useWriteActions();
  const storedPlot = useUserData(({ plots }) =>
    plots.find(({ id }) => id === route.params?.plotId),
  );
  const { form, curve, draft, errors, visibleErrors, hasChanges, changeForm, markFieldsTouched } =
    usePlotForm(storedPlot);
  const [isSaved, setIsSaved] = useState(false);
  const isExpressionEmpty = errors.expression?.reason === 'empty';

  const savePlot = useSingleSubmit(async () => {
    markFieldsTouched(FIELD_IDS);
    if (!draft) return false;
    const write = storedPlot ? store.updatePlot(storedPlot.id, draft) : store.addPlot(draft);
    const wasWritten = await reportWrite(write);
    setIsSaved(wasWritten);
    return wasWritten;
  });

  // Leaves after the render that disables UnsavedChangesGuard.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  const header = (
    <ScreenHeader title={storedPlot?.title ?? 'New plot'}>
      <SaveButton errors={errors} onSubmit={savePlot} />
    </ScreenHeader>
  );

  return (
    <FormScreen header={header} fieldIds={FIELD_IDS} expressionKeys={EXPRESSION_KEYS}>
      <View style={styles.form}>
        <ExpressionField
          fieldId="expression"
          label="Expression in x"
          symbol="y"
          text={form.expression}
          parseError={visibleErrors.expression}
          onChangeText={expression => changeForm({ expression })}
          onDeactivate={() => {
            if (!isExpressionEmpty) markFieldsTouched(['expression']);
          }}
        />
        <RangeFields
          form={form}
          errors={visibleErrors}
          onChange={changeForm}
          onDeactivate={() => markFieldsTouched(NUMBER_FIELD_IDS)}
        />
        <ColourPicker value={form.colour} onChange={colour => changeForm({ colour })} />
        <PlotChart
          curve={curve}
          colour={form.colour}
          missingCurveMessage={describeMissingCurve(errors, visibleErrors)}
          isExpressionEmpty={isExpressionEmpty}
          onFillExample={() => changeForm(EXAMPLE_FIELDS)}
        />
        <FormField
          fieldId="title"
          kind="text"
          label="Title"
          placeholder={getDefaultTitle(form.expression) || 'Optional'}
          enterKeyHint="done"
          text={form.title}
          error={errors.title}
          onChangeText={title => changeForm({ title })}
        />
      </View>
      <UnsavedChangesGuard isEnabled={hasChanges && !isSaved} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({ form: { gap: spacing.md } });
