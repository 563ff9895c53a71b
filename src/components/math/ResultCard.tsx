import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { Touchable } from '../controls/Touchable';
import { UnitButton, type UnitButtonProps } from '../controls/UnitButton';
import { useIsCompactHeight } from '../layout/useIsCompactHeight';
import { useAnnouncement } from '../providers/useAnnouncement';
import { AppText } from '../theme/AppText';
import { createThemedStyles, useTheme } from '../theme/theme';
import { radius, spacing, TYPOGRAPHY } from '../theme/tokens';
import { FullValueSheet } from './FullValueSheet';
import { ResultLines } from './ResultLines';
import type { ResultValue } from './resultValues';

const REGULAR_METRICS = {
  minHeight: 80,
  paddingVertical: spacing.md,
  fontSize: TYPOGRAPHY.result.fontSize,
};
const COMPACT_METRICS = { minHeight: 62, paddingVertical: spacing.sm, fontSize: 22 };
const MAX_FULL_SIZE_VALUE_COUNT = 3;
const MAX_PINNED_HEIGHT_FRACTION = 0.24;

interface ResultCardProps {
  label: string;
  values: readonly ResultValue[];
  /** Shown while `values` is empty: what to enter, or why there is no result. */
  message?: string;
  /** A remark beneath the values or the message. */
  note?: string;
  unit?: UnitButtonProps;
  /** Limits the height, so that many values scroll instead of covering the form. */
  isPinned?: boolean;
  /** The height limit of the content while `isPinned`. Defaults to a fraction of the screen. */
  maxPinnedHeight?: number;
}

/** Shows and announces a result. Pressing it opens the full values, with Copy. */
export function ResultCard({
  label,
  values,
  message,
  note,
  unit,
  isPinned = false,
  maxPinnedHeight,
}: ResultCardProps): ReactElement {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const frame = useSafeAreaFrame();
  const { fontSize, ...bodySize } = useIsCompactHeight() ? COMPACT_METRICS : REGULAR_METRICS;
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const hasValues = values.length > 0;
  const spokenValues = values.map(({ text, remark }) => (remark ? `${text} (${remark})` : text));
  const speech = [`${label}: ${hasValues ? spokenValues.join('; ') : message}`, note]
    .filter(Boolean)
    .join('. ');
  useAnnouncement(speech);

  const captionColor = hasValues ? 'onResultVariant' : 'onSurfaceVariant';
  const content = (
    <>
      <AppText variant="caption" color={captionColor}>
        {label}
      </AppText>
      {hasValues ? (
        <ResultLines
          values={values}
          maxFontSize={
            values.length > MAX_FULL_SIZE_VALUE_COUNT ? COMPACT_METRICS.fontSize : fontSize
          }
        />
      ) : (
        <AppText variant="value" size={16} color="onSurfaceVariant">
          {message}
        </AppText>
      )}
      {note !== undefined && (
        <AppText variant="caption" color={captionColor}>
          {note}
        </AppText>
      )}
    </>
  );
  const body = hasValues ? (
    <Touchable
      label={speech}
      accessibilityHint="Shows the full value"
      onPress={() => setIsSheetOpen(true)}
      onLongPress={() => setIsSheetOpen(true)}
      style={[styles.body, bodySize]}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={speech} style={[styles.body, bodySize]}>
      {content}
    </View>
  );

  return (
    <View style={[styles.card, hasValues && styles.filledCard]}>
      <View style={styles.bodyColumn}>
        {isPinned && hasValues && !isLargeText ? (
          <ScrollView
            keyboardShouldPersistTaps="always"
            alwaysBounceVertical={false}
            persistentScrollbar
            style={{ maxHeight: maxPinnedHeight ?? frame.height * MAX_PINNED_HEIGHT_FRACTION }}
          >
            {body}
          </ScrollView>
        ) : (
          body
        )}
      </View>
      {unit && (
        <View style={styles.unit}>
          <UnitButton {...unit} isOnResult={hasValues} />
        </View>
      )}
      {isSheetOpen && <FullValueSheet values={values} onDismiss={() => setIsSheetOpen(false)} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isLargeText }) => ({
  card: {
    flexDirection: isLargeText ? 'column' : 'row',
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radius.card,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  filledCard: { borderColor: colors.result, backgroundColor: colors.result },
  bodyColumn: isLargeText ? {} : { flex: 1 },
  body: {
    justifyContent: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  unit: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: 10,
    ...(isLargeText && { padding: spacing.sm }),
  },
}));
