import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { Services } from './api/device';
import { ErrorBoundary } from './components/layout/ErrorBoundary';
import { OverlayProvider } from './components/providers/OverlayProvider';
import { CalculatorMemoryProvider } from './components/providers/CalculatorMemoryProvider';
import { DecimalSeparatorProvider } from './components/providers/DecimalSeparatorProvider';
import { ServicesContext } from './components/providers/services';
import { StoreProvider } from './components/providers/StoreProvider';
import { ToastProvider } from './components/providers/ToastProvider';
import { ThemeProvider } from './components/theme/ThemeProvider';
import { RootNavigator } from './screens/RootNavigator';

export function App({ services }: { services: Services }): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <DecimalSeparatorProvider>
            <StoreProvider>
              <ThemeProvider>
                <ToastProvider>
                  <CalculatorMemoryProvider>
                    <ErrorBoundary>
                      <OverlayProvider>
                        <RootNavigator />
                      </OverlayProvider>
                    </ErrorBoundary>
                  </CalculatorMemoryProvider>
                </ToastProvider>
              </ThemeProvider>
            </StoreProvider>
          </DecimalSeparatorProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
