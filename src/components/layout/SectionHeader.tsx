import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../theme/AppText';
import { spacing } from '../theme/tokens';

export function SectionHeader({ title }: { title: string }): ReactElement {
  return (
    <AppText role="heading" variant="captionStrong" color="onSurfaceVariant" style={styles.header}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.xs, paddingTop: spacing.lg, paddingBottom: spacing.sm },
});
