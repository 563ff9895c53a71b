import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { Touchable } from '../controls/Touchable';
import { useToastActions, useToastList, type Toast } from '../providers/ToastProvider';
import { AppText } from '../theme/AppText';
import { useTheme } from '../theme/theme';
import { MAX_CONTENT_WIDTH, MIN_TOUCH_TARGET, radius, spacing } from '../theme/tokens';

function ToastBar({ toast: { id, message, action } }: { toast: Toast }): ReactElement {
  const { dismissToast } = useToastActions();
  const { isLargeText } = useTheme();

  function runAction(): void {
    dismissToast(id);
    action?.onPress();
  }

  // ToastProvider owns the timeout, so that it continues when the toast moves to another screen.
  return (
    <Snackbar
      visible
      duration={Infinity}
      elevation={0}
      accessibilityLiveRegion="none"
      onDismiss={() => dismissToast(id)}
      wrapperStyle={styles.wrapper}
      style={styles.bar}
      contentStyle={styles.content}
    >
      <View style={isLargeText ? styles.column : styles.row}>
        <AppText color="background" style={styles.message}>
          {message}
        </AppText>
        {action && (
          <Touchable label={action.label} onPress={runAction} style={styles.action}>
            <AppText variant="label" color="inversePrimary">
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </Snackbar>
  );
}

/** Draws the current toasts at one edge of its parent: the focused screen or an open overlay. */
export function ToastHost({
  edge,
  inset,
}: {
  edge: 'top' | 'bottom';
  inset: number;
}): ReactElement {
  const toasts = useToastList();
  return (
    <View style={[styles.host, { [edge]: inset + spacing.md }]}>
      {toasts.map(toast => (
        <ToastBar key={toast.id} toast={toast} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  wrapper: { position: 'relative', paddingBottom: 0, paddingHorizontal: spacing.lg },
  bar: { margin: 0, borderRadius: radius.control },
  content: { marginHorizontal: 0, marginVertical: 0 },
  row: { minHeight: 52, flexDirection: 'row', alignItems: 'center' },
  column: { alignItems: 'flex-start' },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  action: {
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: 'center',
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
  },
});
