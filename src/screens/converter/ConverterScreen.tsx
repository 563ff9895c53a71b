import { useCallback, useDeferredValue, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getUnit, listUnitsInCategory } from '../../api/catalog';
import { parseNumber } from '../../api/numbers';
import { convertUnit, type ConversionResult } from '../../api/units';
import { UnitButton } from '../../components/controls/UnitButton';
import { FormScreen } from '../../components/inputs/FormScreen';
import { NumberField } from '../../components/inputs/NumberField';
import { UnitSheet } from '../../components/inputs/UnitSheet';
import { ResultCard } from '../../components/math/ResultCard';
import { createResultValue } from '../../components/math/resultValues';
import { useStore } from '../../components/providers/StoreProvider';
import { useNumberFormat } from '../../components/providers/useNumberFormat';
import { useRecentItem } from '../../components/providers/useRecentItem';
import { spacing } from '../../components/theme/tokens';
import type { RootScreenProps } from '../routes';
import {
  getCategoryPair,
  getPairFromUnit,
  selectUnit,
  swapUnits,
  type UnitPair,
} from './categories';
import { ConverterHeader } from './ConverterHeader';
import { OtherUnits } from './OtherUnits';
import { SwapButton } from './SwapButton';

const FIELD_ID = 'value';
const SIDE_LABELS: Record<keyof UnitPair, string> = {
  fromUnitId: 'Convert from',
  toUnitId: 'Convert to',
};
const CONVERSION_ERRORS: Record<ConversionResult['status'], string | undefined> = {
  ok: undefined,
  'below-absolute-zero': 'A temperature can’t be below absolute zero (0 K)',
  overflow: 'The result is too large or too small to show',
};

export function ConverterScreen({ route }: RootScreenProps<'Converter'>): ReactElement {
  const store = useStore();
  const format = useNumberFormat();
  const initialUnitId = route.params?.unitId;
  const [pair, setPair] = useState(() =>
    initialUnitId === undefined
      ? getCategoryPair(store.getState().settings.lastConverterCategory)
      : getPairFromUnit(initialUnitId),
  );
  // Someone who searched for a unit expects to see what one of it equals.
  const [text, setText] = useState(initialUnitId === undefined ? '' : '1');
  const [sheetSide, setSheetSide] = useState<keyof UnitPair>();
  useRecentItem('unit', initialUnitId);

  const { fromUnitId, toUnitId } = pair;
  const { category } = getUnit(fromUnitId);
  const parsed = parseNumber(text, format.decimalSeparator);
  const value = parsed.status === 'ok' ? parsed.value : undefined;
  const conversion = value === undefined ? undefined : convertUnit(value, fromUnitId, toUnitId);
  const results = conversion?.status === 'ok' ? [conversion.value] : [];
  const hasTextBelowField =
    parsed.status === 'ok'
      ? parsed.isArithmetic || results.length === 0
      : parsed.status !== 'empty';
  // The long list of other units renders after the keystroke has been answered.
  const deferredValue = useDeferredValue(value);

  const changeCategory = useCallback(
    (nextCategory: string) => {
      setPair(getCategoryPair(nextCategory));
      void store.updateSettings({ lastConverterCategory: nextCategory });
    },
    [store],
  );

  return (
    <FormScreen
      header={<ConverterHeader category={category} onChangeCategory={changeCategory} />}
      fieldIds={[FIELD_ID]}
      details={deferredValue !== undefined && <OtherUnits value={deferredValue} {...pair} />}
    >
      <NumberField
        fieldId={FIELD_ID}
        label={`From ${getUnit(fromUnitId).name}`}
        variant="result"
        autoFocus={initialUnitId === undefined}
        text={text}
        onChangeText={setText}
        error={conversion && CONVERSION_ERRORS[conversion.status]}
        accessory={
          <UnitButton
            unitId={fromUnitId}
            label={SIDE_LABELS.fromUnitId}
            onPress={() => setSheetSide('fromUnitId')}
          />
        }
        style={styles.field}
      />
      <SwapButton overlapsField={!hasTextBelowField} onPress={() => setPair(swapUnits)} />
      <ResultCard
        label={`To ${getUnit(toUnitId).name}`}
        values={results.map(result =>
          createResultValue({ value: result, unitId: toUnitId }, format),
        )}
        message={text.trim() === '' ? 'Enter a value to convert' : 'Check the value'}
        unit={{
          unitId: toUnitId,
          label: SIDE_LABELS.toUnitId,
          onPress: () => setSheetSide('toUnitId'),
        }}
      />
      {sheetSide && (
        <UnitSheet
          title={SIDE_LABELS[sheetSide]}
          unitIds={listUnitsInCategory(category).map(unit => unit.id)}
          selectedUnitId={pair[sheetSide]}
          values={sheetSide === 'toUnitId' ? results : undefined}
          onSelect={unitId => setPair(selectUnit(pair, sheetSide, unitId))}
          onDismiss={() => setSheetSide(undefined)}
        />
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({ field: { marginTop: spacing.sm } });
