import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useIsCompactHeight } from '../../components/layout/useIsCompactHeight';
import { ResultCard } from '../../components/math/ResultCard';
import { useAnnouncement } from '../../components/providers/useAnnouncement';
import { AppText } from '../../components/theme/AppText';
import { Icon } from '../../components/theme/Icon';
import { createThemedStyles } from '../../components/theme/theme';
import { radius, spacing } from '../../components/theme/tokens';
import type { Outcome } from './evaluateSolverForm';
import type { NoticeText } from './messages';

/** Leaves room for the active field above the keyboard of a small phone. */
const MAX_COMPACT_HEIGHT = 88;

function Notice({ title, body, isCompact }: NoticeText & { isCompact: boolean }): ReactElement {
  const styles = useStyles();
  const speech = `${title}. ${body}`;
  useAnnouncement(speech);
  return (
    <View
      accessible
      role="group"
      aria-label={speech}
      style={[styles.notice, isCompact && styles.compactNotice]}
    >
      {!isCompact && <Icon name="information-outline" accent="amber" />}
      <View style={styles.texts}>
        <AppText variant={isCompact ? 'captionStrong' : 'label'} accent="amber">
          {title}
        </AppText>
        <AppText variant={isCompact ? 'caption' : 'body'} accent="amber">
          {body}
        </AppText>
      </View>
    </View>
  );
}

export function SolverResult({
  outcome,
  isPinned,
}: {
  outcome: Outcome;
  isPinned: boolean;
}): ReactElement {
  const isCompact = useIsCompactHeight() && isPinned;
  if (outcome.kind === 'prompt')
    return <ResultCard label="Solution" values={[]} message={outcome.message} />;
  if (outcome.kind === 'notice')
    return <Notice isCompact={isCompact} title={outcome.title} body={outcome.body} />;

  return (
    <ResultCard
      label={outcome.label}
      values={outcome.values}
      note={outcome.note}
      isPinned={isPinned}
      maxPinnedHeight={isCompact ? MAX_COMPACT_HEIGHT : undefined}
    />
  );
}

const useStyles = createThemedStyles(({ accents, isLargeText }) => ({
  notice: {
    flexDirection: isLargeText ? 'column' : 'row',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: accents.amber.tint,
  },
  compactNotice: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  texts: { flexShrink: 1, gap: 2, paddingTop: 2 },
}));
