import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SymbolText } from '../math/SymbolText';
import { AppText } from '../theme/AppText';
import { Icon } from '../theme/Icon';
import { createThemedStyles } from '../theme/theme';
import { MIN_TOUCH_TARGET, radius, spacing } from '../theme/tokens';
import { Touchable } from './Touchable';

export interface SegmentOption<Value> {
  value: Value;
  label: string;
  /** Symbol markup to show instead of `label`, which then is only the accessible name. */
  symbol?: string;
}

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Segments per row. By default, segments wrap when their labels do not fit. */
  columnCount?: number;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  columnCount,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  // Rounded down, so that the widths of a row never exceed 100% and wrap.
  const widthStyle = columnCount
    ? ({ width: `${Math.floor(1000 / columnCount) / 10}%` } as const)
    : styles.flexibleWidth;
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? 'onPrimary' : 'onSurface';
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            label={option.label}
            onPress={() => onChange(option.value)}
            style={[styles.target, widthStyle]}
          >
            {/* Android drops the radius of a flattened view that later gains a background. */}
            <View collapsable={false} style={[styles.segment, isSelected && styles.selected]}>
              {option.symbol ? (
                <SymbolText markup={option.symbol} color={color} />
              ) : (
                <>
                  {isSelected && <Icon name="check" size={18} color={color} />}
                  <AppText variant="label" color={color}>
                    {option.label}
                  </AppText>
                </>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, fontScale }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.control + 3,
    backgroundColor: colors.surfaceVariant,
  },
  target: { minHeight: MIN_TOUCH_TARGET, padding: 3 },
  flexibleWidth: { flexGrow: 1, flexBasis: 92 * fontScale },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  selected: { backgroundColor: colors.primary },
}));
