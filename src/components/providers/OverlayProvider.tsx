import {
  createContext,
  useContext,
  useEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useRequiredContext } from './useRequiredContext';

const DOUBLE_TAP_INTERVAL_MS = 300;

const SetOverlayCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);
const HasOverlayContext = createContext(false);

/** Hosts sheets and dialogs, and hides the screen behind them from screen readers. */
export function OverlayProvider({ children }: PropsWithChildren): ReactElement {
  const [overlayCount, setOverlayCount] = useState(0);
  const hasOverlay = overlayCount > 0;

  // Until the count settles, a view absorbs touches. Otherwise the second tap of a double tap would
  // hit whatever an opening or closing overlay has just placed under the finger.
  const [settledCount, setSettledCount] = useState(0);
  useEffect(() => {
    const timeout = setTimeout(() => setSettledCount(overlayCount), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeout);
  }, [overlayCount]);

  return (
    <SetOverlayCountContext value={setOverlayCount}>
      <HasOverlayContext value={hasOverlay}>
        <Portal.Host>
          <View aria-hidden={hasOverlay} collapsable={false} style={styles.content}>
            {children}
          </View>
        </Portal.Host>
        {overlayCount !== settledCount && (
          <View collapsable={false} style={StyleSheet.absoluteFill} />
        )}
      </HasOverlayContext>
    </SetOverlayCountContext>
  );
}

export function useHasOverlay(): boolean {
  return useContext(HasOverlayContext);
}

/** Counts the calling component as an open overlay while it is mounted. */
export function useOverlayRegistration(): void {
  const setOverlayCount = useRequiredContext(SetOverlayCountContext, 'SetOverlayCountContext');
  useEffect(() => {
    setOverlayCount(count => count + 1);
    return () => setOverlayCount(count => count - 1);
  }, [setOverlayCount]);
}

const styles = StyleSheet.create({ content: { flex: 1 } });
