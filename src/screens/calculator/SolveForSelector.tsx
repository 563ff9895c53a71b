import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { formatInlineName } from '../../api/calculator';
import type { Formula } from '../../api/catalog';
import { formatSymbol, splitSymbolMarkup } from '../../api/expression';
import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { AppText } from '../../components/theme/AppText';
import { useTheme } from '../../components/theme/theme';
import { MAX_CONTENT_WIDTH, MIN_TOUCH_TARGET, spacing } from '../../components/theme/tokens';

/** Estimates in points, at font scale 1. */
const CHARACTER_WIDTHS = { base: 15, subscript: 8, superscript: 8 };
const LABEL_WIDTH = 72;

function estimateSymbolWidth(markup: string): number {
  return splitSymbolMarkup(markup).reduce(
    (width, part) => width + part.text.length * CHARACTER_WIDTHS[part.position],
    0,
  );
}

interface SolveForSelectorProps {
  formula: Formula;
  solveFor: string;
  onChange: (symbol: string) => void;
}

/** The label sits beside the options when they fit one row, and otherwise above even rows. */
export const SolveForSelector = memo(function SolveForSelector({
  formula,
  solveFor,
  onChange,
}: SolveForSelectorProps): ReactElement {
  const { fontScale } = useTheme();
  const availableWidth = Math.min(useSafeAreaFrame().width, MAX_CONTENT_WIDTH) - 2 * spacing.lg;
  const options = formula.variables.map(variable => ({
    value: variable.symbol,
    symbol: formatSymbol(variable.symbol),
    label: `Solve for ${formatInlineName(variable.meaning)}`,
  }));

  const symbolWidth = Math.max(...options.map(option => estimateSymbolWidth(option.symbol)));
  const optionWidth = Math.max(MIN_TOUCH_TARGET, symbolWidth * fontScale + spacing.lg);
  const isLabelInline = LABEL_WIDTH * fontScale + options.length * optionWidth <= availableWidth;
  const rowCount = Math.ceil(
    options.length / Math.max(1, Math.floor(availableWidth / optionWidth)),
  );

  return (
    <View style={isLabelInline ? styles.row : styles.column}>
      <AppText aria-hidden variant="captionStrong" color="onSurfaceVariant" style={styles.label}>
        Solve for
      </AppText>
      <View style={isLabelInline && styles.inlineOptions}>
        <SegmentedControl
          label="Solve for"
          options={options}
          value={solveFor}
          onChange={onChange}
          columnCount={Math.ceil(options.length / rowCount)}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  column: { gap: 6 },
  label: { paddingHorizontal: spacing.xs },
  inlineOptions: { flex: 1 },
});
