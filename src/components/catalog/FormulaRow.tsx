import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { printFormulaSpeech } from '../../api/calculator';
import type { Formula } from '../../api/catalog';
import { ListRow } from '../layout/ListRow';
import { FormulaImage } from '../math/FormulaImage';
import { FavouriteButton } from './FavouriteButton';

interface FormulaRowProps {
  formula: Formula;
  onSelect: (formulaId: string) => void;
}

export const FormulaRow = memo(function FormulaRow({
  formula,
  onSelect,
}: FormulaRowProps): ReactElement {
  return (
    <ListRow
      title={formula.name}
      accessibilityLabel={`${formula.name}: ${printFormulaSpeech(formula)}`}
      onPress={() => onSelect(formula.id)}
      accessory={<FavouriteButton kind="formula" refId={formula.id} name={formula.name} />}
    >
      <View style={styles.formula}>
        <FormulaImage formulaId={formula.id} />
      </View>
    </ListRow>
  );
});

const styles = StyleSheet.create({
  formula: { minHeight: 28, justifyContent: 'center', paddingTop: 3 },
});
