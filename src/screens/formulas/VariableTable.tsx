import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getUnit, type FormulaVariable } from '../../api/catalog';
import { formatSymbol, printSymbolSpeech } from '../../api/expression';
import { RowCard } from '../../components/layout/Card';
import { ListRow } from '../../components/layout/ListRow';
import { SymbolText } from '../../components/math/SymbolText';

const SYMBOL_COLUMN_WIDTH = 34;

export function VariableTable({
  variables,
}: {
  variables: readonly FormulaVariable[];
}): ReactElement {
  return (
    <RowCard>
      {variables.map(({ symbol, meaning, siUnit }) => {
        const unit = getUnit(siUnit);
        return (
          <ListRow
            key={symbol}
            leading={
              <View style={{ minWidth: SYMBOL_COLUMN_WIDTH }}>
                <SymbolText markup={formatSymbol(symbol)} />
              </View>
            }
            title={meaning}
            titleVariant="body"
            value={unit.label || 'no unit'}
            valueColor="onSurfaceVariant"
            accessibilityLabel={`${printSymbolSpeech(symbol)}: ${meaning}, ${unit.name}`}
          />
        );
      })}
    </RowCard>
  );
}
