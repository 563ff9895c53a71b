// The group and period numbers. Each axis is outside the scroll views and follows one of them.
import { memo, type ReactElement } from 'react';
import { Animated, View } from 'react-native';
import { GROUP_COUNT } from '../../api/catalog';
import { AppText } from '../../components/theme/AppText';
import { createThemedStyles, useTheme } from '../../components/theme/theme';
import { spacing } from '../../components/theme/tokens';
import { getGridPitch, getRowY, GRID_GUTTER, ROW_PERIODS, TABLE_SIZE } from './tableGeometry';

const GROUPS = Array.from({ length: GROUP_COUNT }, (_, index) => index + 1);

export const GroupAxis = memo(function GroupAxis({
  scrollX,
}: {
  scrollX: Animated.Value;
}): ReactElement {
  const styles = useStyles();
  const transform = [{ translateX: Animated.multiply(scrollX, -1) }];
  return (
    <View aria-hidden testID="group-axis" style={styles.groupAxis}>
      <Animated.View style={[styles.groups, { transform }]}>
        {GROUPS.map(group => (
          <AppText key={group} variant="caption" color="onSurfaceVariant" style={styles.group}>
            {group}
          </AppText>
        ))}
      </Animated.View>
    </View>
  );
});

export const PeriodAxis = memo(function PeriodAxis({
  scrollY,
}: {
  scrollY: Animated.Value;
}): ReactElement {
  const styles = useStyles();
  const pitch = getGridPitch(useTheme().fontScale);
  const transform = [{ translateY: Animated.multiply(scrollY, -1) }];
  return (
    <View aria-hidden testID="period-axis" style={styles.periodAxis}>
      <Animated.View style={[styles.periods, { transform }]}>
        {ROW_PERIODS.map((period, rowIndex) => (
          <View key={rowIndex} style={[styles.period, { top: getRowY(rowIndex) * pitch }]}>
            <AppText variant="caption" color="onSurfaceVariant">
              {period}
            </AppText>
          </View>
        ))}
      </Animated.View>
    </View>
  );
});

const useStyles = createThemedStyles(({ fontScale }) => {
  const pitch = getGridPitch(fontScale);
  const periodAxisWidth = spacing.lg + 10 * fontScale;
  return {
    groupAxis: { marginLeft: periodAxisWidth, paddingVertical: spacing.xs, overflow: 'hidden' },
    groups: { width: TABLE_SIZE.width * pitch, flexDirection: 'row' },
    group: { width: pitch - GRID_GUTTER, marginRight: GRID_GUTTER, textAlign: 'center' },
    periodAxis: { width: periodAxisWidth, overflow: 'hidden' },
    periods: { position: 'absolute', width: '100%', height: TABLE_SIZE.height * pitch },
    period: {
      position: 'absolute',
      width: '100%',
      height: pitch - GRID_GUTTER,
      alignItems: 'center',
      justifyContent: 'center',
    },
  };
});
