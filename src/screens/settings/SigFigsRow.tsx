import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { formatNumber } from '../../api/numbers';
import { MAX_SIG_FIGS, MIN_SIG_FIGS } from '../../api/storage';
import { IconButton } from '../../components/controls/IconButton';
import { useNumberFormat } from '../../components/providers/useNumberFormat';
import { AppText } from '../../components/theme/AppText';
import { createThemedStyles } from '../../components/theme/theme';
import { radius, spacing } from '../../components/theme/tokens';

export function SigFigsRow({ onChange }: { onChange: (sigFigs: number) => void }): ReactElement {
  const styles = useStyles();
  const format = useNumberFormat();
  const { sigFigs } = format;

  function changeSigFigs(nextSigFigs: number): void {
    onChange(nextSigFigs);
    AccessibilityInfo.announceForAccessibility(`${nextSigFigs} significant figures`);
  }

  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <AppText variant="label">Significant figures</AppText>
        <AppText
          variant="caption"
          color="onSurfaceVariant"
        >{`π shows as ${formatNumber(Math.PI, format)}`}</AppText>
      </View>
      <View style={styles.stepper}>
        <View style={styles.stepButton}>
          <IconButton
            icon="minus"
            color="primary"
            label="Fewer significant figures"
            isDisabled={sigFigs <= MIN_SIG_FIGS}
            onPress={() => changeSigFigs(sigFigs - 1)}
          />
        </View>
        <AppText variant="value" style={styles.value}>
          {sigFigs}
        </AppText>
        <View style={styles.stepButton}>
          <IconButton
            icon="plus"
            color="primary"
            label="More significant figures"
            isDisabled={sigFigs >= MAX_SIG_FIGS}
            onPress={() => changeSigFigs(sigFigs + 1)}
          />
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, fontScale, isLargeText }) => ({
  row: {
    flexDirection: isLargeText ? 'column' : 'row',
    alignItems: isLargeText ? 'stretch' : 'center',
    gap: spacing.sm,
    padding: spacing.md,
    paddingLeft: spacing.lg,
  },
  texts: isLargeText ? {} : { flex: 1 },
  stepper: { flexDirection: 'row', alignItems: 'center' },
  stepButton: { borderRadius: radius.control, backgroundColor: colors.primaryContainer },
  value: { minWidth: 38 * fontScale, textAlign: 'center' },
}));
