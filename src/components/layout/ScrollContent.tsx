import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { spacing } from '../theme/tokens';
import { useBottomInset } from './useBottomInset';

/** The scrolling body of a screen, with the standard margins. */
export function ScrollContent({ children }: PropsWithChildren): ReactElement {
  const paddingBottom = useBottomInset() + spacing.lg;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom }}
    >
      {children}
    </ScrollView>
  );
}
