import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { GridCard } from '../../components/layout/GridCard';
import { AppText } from '../../components/theme/AppText';
import { Icon } from '../../components/theme/Icon';
import { createThemedStyles } from '../../components/theme/theme';
import { radius, spacing } from '../../components/theme/tokens';

/** A message over the top of the chart, which is the part that an open keyboard leaves visible. */
export function ChartNotice({
  message,
  children,
}: PropsWithChildren<{ message: string }>): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.notice}>
      <View style={styles.noticeMessage}>
        <AppText variant="caption" style={styles.text}>
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}

interface ChartFailureProps {
  /** What the chart would have shown. */
  description: string;
  onRetry: () => void;
}

/** Replaces the chart when its page fails to load. */
export function ChartFailure({ description, onRetry }: ChartFailureProps): ReactElement {
  const styles = useStyles();
  return (
    <GridCard style={styles.failure}>
      <Icon name="chart-bell-curve-cumulative" size={40} color="onSurfaceVariant" />
      <AppText variant="label" style={styles.text}>
        The graph couldn’t be drawn
      </AppText>
      <AppText color="onSurfaceVariant" style={styles.text}>
        {description}
      </AppText>
      <AppText variant="caption" color="onSurfaceVariant" style={styles.text}>
        Angles in radians
      </AppText>
      <Button variant="tonal" icon="refresh" label="Try again" onPress={onRetry} />
    </GridCard>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  notice: {
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    paddingTop: 2 * spacing.lg,
    pointerEvents: 'box-none',
  },
  noticeMessage: {
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceVariant,
  },
  failure: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  text: { maxWidth: '100%', textAlign: 'center' },
}));
