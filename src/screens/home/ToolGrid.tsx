import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { Touchable } from '../../components/controls/Touchable';
import { Badge } from '../../components/layout/Badge';
import { Card } from '../../components/layout/Card';
import { AppText } from '../../components/theme/AppText';
import { useTheme } from '../../components/theme/theme';
import { MAX_CONTENT_WIDTH, spacing } from '../../components/theme/tokens';
import { useRootNavigation } from '../routes';
import { TOOLS } from './tools';

const TILE_WIDTHS = ['100%', '50%', '33.33%'] as const;
/** The width of the longest word on a tile, at font scale 1. */
const MIN_TEXT_WIDTH = 76;
const TILE_PADDING_WIDTH = 32;

function getColumnCount(screenWidth: number, fontScale: number): number {
  const gridWidth = Math.min(screenWidth, MAX_CONTENT_WIDTH) - 2 * spacing.md;
  const fittingCount = Math.floor(gridWidth / (MIN_TEXT_WIDTH * fontScale + TILE_PADDING_WIDTH));
  return Math.max(1, Math.min(TILE_WIDTHS.length, fittingCount));
}

export const ToolGrid = memo(function ToolGrid(): ReactElement {
  const navigation = useRootNavigation();
  const { fontScale } = useTheme();
  const width = TILE_WIDTHS[getColumnCount(useSafeAreaFrame().width, fontScale) - 1];
  return (
    <View style={styles.grid}>
      {TOOLS.map(({ route, label, caption, icon, accent }) => (
        <Touchable
          key={route}
          label={`${label}, ${caption}`}
          onPress={() => navigation.navigate(route)}
          style={[styles.cell, { width }]}
        >
          <Card style={styles.tile}>
            <Badge icon={icon} accent={accent} />
            <View style={styles.texts}>
              <AppText variant="label">{label}</AppText>
              <AppText variant="caption" size={12} color="onSurfaceVariant">
                {caption}
              </AppText>
            </View>
          </Card>
        </Touchable>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
  tile: {
    flexGrow: 1,
    minHeight: 120,
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: spacing.md,
    padding: spacing.md,
    paddingRight: spacing.sm,
  },
  texts: { width: '100%' },
});
