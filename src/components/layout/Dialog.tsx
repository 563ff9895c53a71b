import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../theme/AppText';
import { spacing } from '../theme/tokens';
import { Overlay } from './Overlay';
import { OverlayHeading } from './OverlayHeading';

interface DialogProps extends PropsWithChildren {
  title: string;
  message?: string;
  onDismiss: () => void;
}

/** A centred dialog; it is open while mounted. End `children` with DialogActions. */
export function Dialog({ title, message, onDismiss, children }: DialogProps): ReactElement {
  return (
    <Overlay placement="dialog" label={title} onDismiss={onDismiss}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        <OverlayHeading title={title} />
        {message !== undefined && <AppText color="onSurfaceVariant">{message}</AppText>}
        {children}
      </ScrollView>
    </Overlay>
  );
}

export function DialogActions({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.actions}>{children}</View>;
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: 20 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    paddingTop: spacing.xs,
  },
});
