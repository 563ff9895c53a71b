import type { ReactElement } from 'react';
import { useSingleSubmit } from '../../components/controls/useSingleSubmit';
import { ConfirmDialog } from '../../components/layout/ConfirmDialog';
import { useCalculatorMemory } from '../../components/providers/CalculatorMemoryProvider';
import { useStore } from '../../components/providers/StoreProvider';
import { useToastActions } from '../../components/providers/ToastProvider';
import { useRootNavigation } from '../routes';

export function ClearDataDialog({ onDismiss }: { onDismiss: () => void }): ReactElement {
  const navigation = useRootNavigation();
  const store = useStore();
  const { recentResults, draftsByFormulaId } = useCalculatorMemory();
  const { showToast, dismissAllToasts } = useToastActions();

  const clearData = useSingleSubmit(async () => {
    const { status } = await store.clearAll();
    if (status !== 'saved') {
      showToast('Your data couldn’t be cleared. Please try again.');
      return false;
    }
    recentResults.clearResults();
    draftsByFormulaId.clear();
    dismissAllToasts();
    showToast('All your data was cleared');
    // Remounting the tabs discards their state too, such as the text in Home's search field.
    navigation.reset({ routes: [{ name: 'Tabs', params: { screen: 'Settings' } }] });
    return true;
  });

  return (
    <ConfirmDialog
      title="Clear all your data?"
      message="This deletes your saved calculations, plots, favourites, solver entries and recent items, and resets your settings. It can’t be undone."
      onDismiss={onDismiss}
      dismissLabel="Cancel"
      confirmLabel="Clear everything"
      onConfirm={clearData}
    />
  );
}
