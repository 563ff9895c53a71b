import { memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { printFormulaSpeech } from '../../api/calculator';
import type { Formula } from '../../api/catalog';
import { FormulaBrowser } from '../../components/catalog/FormulaBrowser';
import { Touchable } from '../../components/controls/Touchable';
import { GridCard } from '../../components/layout/GridCard';
import { Sheet } from '../../components/layout/Sheet';
import { FormulaImage } from '../../components/math/FormulaImage';
import { AppText } from '../../components/theme/AppText';
import { createThemedStyles } from '../../components/theme/theme';
import { MIN_TOUCH_TARGET, spacing } from '../../components/theme/tokens';

interface FormulaCardProps {
  formula: Formula;
  onChange: (formulaId: string) => void;
}

export const FormulaCard = memo(function FormulaCard({
  formula,
  onChange,
}: FormulaCardProps): ReactElement {
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectFormula(formulaId: string): void {
    setIsSheetOpen(false);
    if (formulaId !== formula.id) onChange(formulaId);
  }

  return (
    <GridCard>
      <View accessible role="img" aria-label={printFormulaSpeech(formula)} style={styles.formula}>
        <FormulaImage formulaId={formula.id} fontSize={24} maxHeight={56} />
      </View>
      <Touchable
        label="Change formula"
        onPress={() => setIsSheetOpen(true)}
        style={styles.changeButton}
      >
        <AppText variant="captionStrong" color="primary">
          Change
        </AppText>
      </Touchable>
      {isSheetOpen && (
        <Sheet title="Choose a formula" hasFixedHeight onDismiss={() => setIsSheetOpen(false)}>
          <FormulaBrowser onSelect={selectFormula} />
        </Sheet>
      )}
    </GridCard>
  );
});

const useStyles = createThemedStyles(({ fontScale }) => ({
  formula: {
    minHeight: 84,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingTop: 8 + 18 * fontScale,
    paddingBottom: 18,
  },
  changeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
}));
