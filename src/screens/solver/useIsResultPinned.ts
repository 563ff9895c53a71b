import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useHasOverlay } from '../../components/providers/OverlayProvider';
import { useTheme } from '../../components/theme/theme';
import { useLatchedValue } from '../../components/inputs/useLatchedValue';

/** In a shorter frame, the keyboard leaves room for the active field only. */
const MIN_FRAME_HEIGHT = 540;

/** The result sits above the keyboard during editing, and beneath the preview otherwise. */
export function useIsResultPinned(isEditing: boolean): boolean {
  const { isLargeText } = useTheme();
  const { height } = useSafeAreaFrame();
  // Opening the full values hides the keyboard. Moving the result then would unmount that sheet.
  const hasOverlay = useHasOverlay();
  return useLatchedValue(isEditing && !isLargeText && height >= MIN_FRAME_HEIGHT, hasOverlay);
}
