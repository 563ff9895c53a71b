import type { ReactElement } from 'react';
import { formatInlineName } from '../../api/calculator';
import { getUnit, type FormulaVariable, type Quantity } from '../../api/catalog';
import { printSymbolText } from '../../api/expression';
import type { NumberFormat } from '../../api/numbers';
import { formatQuantity } from '../../api/units';
import { FilterSheet } from '../../components/inputs/FilterSheet';
import { EmptyState } from '../../components/layout/EmptyState';
import { ListRow } from '../../components/layout/ListRow';
import { useCalculatorMemory } from '../../components/providers/CalculatorMemoryProvider';
import { useUserData } from '../../components/providers/StoreProvider';
import { useNumberFormat } from '../../components/providers/useNumberFormat';
import { listInsertableValues } from './insertableValues';

function formatInputs(inputs: Record<string, Quantity>, format: NumberFormat): string {
  return Object.entries(inputs)
    .map(([symbol, quantity]) => `${printSymbolText(symbol)} = ${formatQuantity(quantity, format)}`)
    .join(' · ');
}

interface InsertValueSheetProps {
  variable: FormulaVariable;
  onInsert: (quantity: Quantity) => void;
  onDismiss: () => void;
}

export function InsertValueSheet({
  variable,
  onInsert,
  onDismiss,
}: InsertValueSheetProps): ReactElement {
  const format = useNumberFormat();
  const { recentResults } = useCalculatorMemory();
  const calculations = useUserData(userData => userData.calculations);
  return (
    <FilterSheet
      title={`Insert the ${formatInlineName(variable.meaning)}`}
      sections={listInsertableValues(
        getUnit(variable.siUnit).category,
        recentResults.listResults(),
        calculations,
      )}
      getKey={item => item.key}
      getFilterText={item => item.title}
      renderItem={item => (
        <ListRow
          title={item.title}
          caption={item.inputs && formatInputs(item.inputs, format)}
          titleVariant="body"
          value={formatQuantity(item, format)}
          valueColor="onSurfaceVariant"
          onPress={() => {
            onDismiss();
            onInsert(item);
          }}
        />
      )}
      emptyState={
        <EmptyState
          picture="playlist-plus"
          title="Nothing to insert yet"
          message="Once you calculate or save a value of this kind, it appears here."
          action={{ label: 'Type it instead', variant: 'tonal', onPress: onDismiss }}
        />
      }
      onDismiss={onDismiss}
    />
  );
}
