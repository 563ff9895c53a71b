import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { IconButton } from '../controls/IconButton';
import { spacing } from '../theme/tokens';
import { Overlay } from './Overlay';
import { OverlayHeading } from './OverlayHeading';

const FIXED_HEIGHT_FRACTION = 0.85;

interface SheetProps {
  title: string;
  onDismiss: () => void;
  /** For a filtered list, whose length changes while the user types. */
  hasFixedHeight?: boolean;
  /** Must scroll: end with a ScrollContent or a GroupedList. */
  children: ReactNode;
}

/** A bottom sheet; it is open while mounted. */
export function Sheet({
  title,
  onDismiss,
  hasFixedHeight = false,
  children,
}: SheetProps): ReactElement {
  const frame = useSafeAreaFrame();
  return (
    <Overlay placement="sheet" label={title} onDismiss={onDismiss}>
      <View
        style={[styles.sheet, hasFixedHeight && { height: frame.height * FIXED_HEIGHT_FRACTION }]}
      >
        <View style={styles.header}>
          <OverlayHeading title={title} style={styles.title} />
          <IconButton icon="close" label="Close" onPress={onDismiss} />
        </View>
        {children}
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: { flexShrink: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingTop: spacing.md,
  },
  title: { flex: 1, paddingLeft: spacing.md },
});
