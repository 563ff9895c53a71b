import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHasOverlay } from '../providers/OverlayProvider';
import { createThemedStyles } from '../theme/theme';
import { MAX_CONTENT_WIDTH } from '../theme/tokens';
import { ToastHost } from './ToastHost';
import { useBottomInset } from './useBottomInset';

interface ScreenProps {
  header?: ReactNode;
  /** Pinned below the content and the toasts. It must apply the bottom inset itself. */
  footer?: ReactNode;
  maxWidth?: number;
  children: ReactNode;
}

/** The frame of every screen: safe areas, keyboard avoidance, a readable width and the toasts. */
export function Screen({
  header,
  footer,
  maxWidth = MAX_CONTENT_WIDTH,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const isFocused = useIsFocused();
  const hasOverlay = useHasOverlay();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={!hasOverlay}
      keyboardVerticalOffset={-bottomInset}
      style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      <View style={[styles.column, { maxWidth }]}>
        {header}
        <View style={styles.content}>
          {children}
          {isFocused && !hasOverlay && <ToastHost edge="bottom" inset={footer ? 0 : bottomInset} />}
        </View>
        {footer}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { flex: 1, width: '100%', alignSelf: 'center' },
  content: { flex: 1 },
}));
