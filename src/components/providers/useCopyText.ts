import { useCallback } from 'react';
import { useServices } from './services';
import { useToastActions } from './ToastProvider';

/** Returns a function that copies `text` and shows the toast "Copied {description}". */
export function useCopyText(): (text: string, description?: string) => void {
  const { clipboard } = useServices();
  const { showToast } = useToastActions();
  return useCallback(
    (text, description = text) => {
      clipboard.copyText(text);
      showToast(`Copied ${description}`);
    },
    [clipboard, showToast],
  );
}
