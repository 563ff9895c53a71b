import { useState, type ReactElement, type ReactNode } from 'react';
import { Animated, StyleSheet, useAnimatedValue, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { AppText } from '../theme/AppText';
import { Icon } from '../theme/Icon';
import { createThemedStyles, useTheme } from '../theme/theme';
import { spacing } from '../theme/tokens';

const DELETE_DISTANCE = 96;
const ACTIVATION_DISTANCE = 12;
const RETURN_DURATION_MS = 160;

interface SwipeToDeleteProps {
  testID: string;
  onDelete: () => void;
  /** While `isSwiping`, the row must ignore presses: releasing a swipe can also end a press. */
  children: (isSwiping: boolean) => ReactNode;
}

export function SwipeToDelete({ testID, onDelete, children }: SwipeToDeleteProps): ReactElement {
  const styles = useStyles();
  const { isReducedMotion } = useTheme();
  const translateX = useAnimatedValue(0);
  const [isSwiping, setIsSwiping] = useState(false);

  const gesture = usePanGesture({
    testID,
    activeOffsetX: -ACTIVATION_DISTANCE,
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onActivate: () => setIsSwiping(true),
    onUpdate: event => translateX.setValue(Math.min(0, event.translationX)),
    onDeactivate: event => {
      if (!event.canceled && event.translationX <= -DELETE_DISTANCE) onDelete();
      Animated.timing(translateX, {
        toValue: 0,
        duration: isReducedMotion ? 0 : RETURN_DURATION_MS,
        useNativeDriver: false,
      }).start(() => {
        // With a duration of 0, this callback runs synchronously. The timeout keeps `isSwiping` true
        // for a press event from the same release.
        setTimeout(() => setIsSwiping(false), 0);
      });
    },
  });

  return (
    <View>
      {isSwiping && (
        <View aria-hidden style={styles.underlay}>
          <View style={styles.action}>
            <Icon name="trash-can-outline" color="error" />
            <AppText variant="label" color="error">
              Delete
            </AppText>
          </View>
        </View>
      )}
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Animated.View style={[isSwiping && styles.row, { transform: [{ translateX }] }]}>
          {children(isSwiping)}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  underlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'flex-end',
    justifyContent: 'center',
    backgroundColor: colors.errorContainer,
  },
  action: { alignItems: 'center', paddingHorizontal: spacing.xl },
  row: { backgroundColor: colors.surface },
}));
