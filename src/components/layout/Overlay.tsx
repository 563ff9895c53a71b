import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import {
  Animated,
  Easing,
  Keyboard,
  KeyboardAvoidingView,
  useAnimatedValue,
  View,
} from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOverlayRegistration } from '../providers/OverlayProvider';
import { createThemedStyles, useTheme } from '../theme/theme';
import { radius, spacing } from '../theme/tokens';
import { ToastHost } from './ToastHost';

const ENTER_DURATION_MS = 200;
const PLACEMENTS = {
  sheet: { justifyContent: 'flex-end', maxWidth: 560, margin: 0, enterOffset: 80 },
  dialog: { justifyContent: 'center', maxWidth: 420, margin: spacing.lg, enterOffset: 16 },
} as const;

interface OverlayProps {
  placement: keyof typeof PLACEMENTS;
  label: string;
  onDismiss: () => void;
  children: ReactNode;
}

function useEnterProgress(): Animated.Value {
  const { isReducedMotion } = useTheme();
  const progress = useAnimatedValue(isReducedMotion ? 1 : 0);
  useEffect(() => {
    if (isReducedMotion) return;
    Animated.timing(progress, {
      toValue: 1,
      duration: ENTER_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    }).start();
  }, [isReducedMotion, progress]);
  return progress;
}

/**
 * The modal layer under Sheet and Dialog; it is open while mounted. `children` render in a portal,
 * outside the navigation context, so a controlled text input must keep its state inside them.
 */
export function Overlay({ placement, label, onDismiss, children }: OverlayProps): ReactElement {
  const styles = useStyles();
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const [availableHeight, setAvailableHeight] = useState(frame.height);
  const progress = useEnterProgress();
  useOverlayRegistration();
  useEffect(() => {
    if (placement === 'sheet') Keyboard.dismiss();
  }, [placement]);

  const { justifyContent, maxWidth, margin, enterOffset } = PLACEMENTS[placement];
  const width = Math.min(maxWidth, frame.width - 2 * margin);
  const maxHeight = availableHeight - insets.top - spacing.xl;
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [enterOffset, 0] });

  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={styles.fill}>
          <Animated.View
            onLayout={event => setAvailableHeight(event.nativeEvent.layout.height)}
            style={[styles.fill, { opacity: progress }]}
          >
            <Modal
              visible
              onDismiss={onDismiss}
              overlayAccessibilityLabel="Dismiss"
              style={[styles.wrapper, { justifyContent }]}
              contentContainerStyle={[styles[placement], { transform: [{ translateY }] }]}
            >
              <View
                role="dialog"
                aria-modal
                aria-label={label}
                style={[styles.panel, styles[placement], { width, maxHeight }]}
              >
                {children}
              </View>
            </Modal>
          </Animated.View>
          {/* VoiceOver ignores the siblings of a Modal, so the toasts are one level above it. */}
          <ToastHost edge="top" inset={insets.top} />
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  fill: { flex: 1, overflow: 'hidden' },
  wrapper: { alignItems: 'center', marginBottom: 0 },
  panel: { overflow: 'hidden', borderWidth: isDark ? 1 : 0, borderColor: colors.outlineVariant },
  sheet: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
  },
  dialog: { borderRadius: radius.sheet, backgroundColor: colors.surface },
}));
