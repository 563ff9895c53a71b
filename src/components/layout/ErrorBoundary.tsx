import { Component, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { createThemedStyles } from '../theme/theme';
import { EmptyState } from './EmptyState';
import { ScrollContent } from './ScrollContent';

function ErrorFallback({ onReset }: { onReset: () => void }): ReactElement {
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollContent>
        <EmptyState
          picture="flask-empty-remove-outline"
          title="Something went wrong"
          message="Joulekit couldn’t show that screen. Everything you saved is still here."
          action={{ label: 'Back to Home', icon: 'home-outline', onPress: onReset }}
        />
      </ScrollContent>
    </SafeAreaView>
  );
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Catches render errors. Resetting remounts `children`, which returns the navigator to Home. */
export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <ErrorFallback onReset={() => this.setState({ hasError: false })} />;
  }
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
