import { useSafeAreaFrame } from 'react-native-safe-area-context';

const MIN_REGULAR_HEIGHT = 700;

/** True on a small phone and in landscape, where pinned content must leave room for the form. */
export function useIsCompactHeight(): boolean {
  return useSafeAreaFrame().height < MIN_REGULAR_HEIGHT;
}
