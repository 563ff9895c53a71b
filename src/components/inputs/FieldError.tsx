import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../providers/useAnnouncement';
import { AppText } from '../theme/AppText';
import { Icon } from '../theme/Icon';
import { spacing } from '../theme/tokens';

export function FieldError({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <View style={styles.row}>
      <Icon name="alert-circle-outline" size={18} color="error" />
      <AppText variant="caption" color="error" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6, paddingHorizontal: spacing.xs, paddingTop: 6 },
  message: { flex: 1 },
});
