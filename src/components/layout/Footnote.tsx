import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../theme/AppText';
import { spacing } from '../theme/tokens';

export function Footnote({ text }: { text: string }): ReactElement {
  return (
    <AppText variant="caption" color="onSurfaceVariant" style={styles.footnote}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: spacing.xs, paddingTop: spacing.md },
});
