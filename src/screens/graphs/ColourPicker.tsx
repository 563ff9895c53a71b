import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PLOT_COLOURS, type PlotColour } from '../../api/storage';
import { Touchable } from '../../components/controls/Touchable';
import { AppText } from '../../components/theme/AppText';
import { Icon } from '../../components/theme/Icon';
import { useTheme } from '../../components/theme/theme';
import { MIN_TOUCH_TARGET, radius, spacing } from '../../components/theme/tokens';

const COLOUR_NAMES: Record<PlotColour, string> = {
  blue: 'Blue',
  pink: 'Pink',
  teal: 'Teal',
  orange: 'Orange',
  violet: 'Violet',
  green: 'Green',
};
const SWATCH_SIZE = 36;
const SWATCH_PADDING = (MIN_TOUCH_TARGET - SWATCH_SIZE) / 2;
/** Fits the longest name, so that the swatches stay in place when the name changes. */
const LEGEND_WIDTH = 60;

interface ColourPickerProps {
  value: PlotColour;
  onChange: (colour: PlotColour) => void;
}

export function ColourPicker({ value, onChange }: ColourPickerProps): ReactElement {
  const { accents, fontScale } = useTheme();
  return (
    <View style={styles.picker}>
      <View aria-hidden style={[styles.legend, { minWidth: LEGEND_WIDTH * fontScale }]}>
        <AppText variant="caption" color="onSurfaceVariant">
          Colour
        </AppText>
        <AppText variant="label">{COLOUR_NAMES[value]}</AppText>
      </View>
      <View role="radiogroup" aria-label="Colour" style={styles.options}>
        {PLOT_COLOURS.map(colour => (
          <Touchable
            key={colour}
            role="radio"
            label={COLOUR_NAMES[colour]}
            aria-checked={colour === value}
            onPress={() => onChange(colour)}
            style={styles.option}
          >
            <View style={[styles.swatch, { backgroundColor: accents[colour].foreground }]}>
              {colour === value && <Icon name="check" size={22} color="surface" />}
            </View>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -spacing.xs,
    marginRight: -SWATCH_PADDING,
  },
  legend: { paddingLeft: spacing.xs },
  options: { flexDirection: 'row' },
  option: { padding: SWATCH_PADDING },
  swatch: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
