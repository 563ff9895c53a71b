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

const SetOverlayCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);
const HasOverlayContext = createContext(false);

/** Hosts sheets and dialogs, and hides the screen behind them from screen readers. */
export function OverlayProvider({ children }: PropsWithChildren): ReactElement {
  const [overlayCount, setOverlayCount] = useState(0);
  const hasOverlay = overlayCount > 0;
  return (
    <SetOverlayCountContext value={setOverlayCount}>
      <HasOverlayContext value={hasOverlay}>
        <Portal.Host>
          <View aria-hidden={hasOverlay} collapsable={false} style={styles.content}>
            {children}
          </View>
        </Portal.Host>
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
