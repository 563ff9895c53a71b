import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../components/controls/IconButton';
import { AppText } from '../../components/theme/AppText';
import { createThemedStyles } from '../../components/theme/theme';
import { spacing } from '../../components/theme/tokens';
import {
  canResetChart,
  canZoomChart,
  createChartState,
  zoomChart,
  type ChartState,
} from './chartState';

const MIN_HINT_WIDTH = 120;

interface ChartToolbarProps {
  state: ChartState;
  isDisabled: boolean;
  updateState: (update: (state: ChartState) => ChartState) => void;
}

export function ChartToolbar({ state, isDisabled, updateState }: ChartToolbarProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.toolbar}>
      <View style={styles.hints}>
        <AppText variant="caption" color="onSurfaceVariant">
          Pinch to zoom, tap to trace
        </AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          Angles in radians
        </AppText>
      </View>
      <View style={styles.buttons}>
        <IconButton
          icon="minus"
          label="Zoom out"
          isDisabled={isDisabled || !canZoomChart(state, 'out')}
          onPress={() => updateState(current => zoomChart(current, 'out'))}
        />
        <IconButton
          icon="plus"
          label="Zoom in"
          isDisabled={isDisabled || !canZoomChart(state, 'in')}
          onPress={() => updateState(current => zoomChart(current, 'in'))}
        />
        <IconButton
          icon="fit-to-screen-outline"
          label="Reset view"
          isDisabled={isDisabled || !canResetChart(state)}
          onPress={() => updateState(current => createChartState(current.curve))}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, fontScale }) => ({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  hints: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: MIN_HINT_WIDTH * fontScale,
    paddingVertical: spacing.sm,
  },
  buttons: { flexDirection: 'row' },
}));
