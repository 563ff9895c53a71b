import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { ConfirmDialog } from '../../components/layout/ConfirmDialog';
import { useRootNavigation } from '../routes';

/** Asks before the screen is left, by the Back button, Android's back button or the iOS gesture. */
export function UnsavedChangesGuard({ isEnabled }: { isEnabled: boolean }): ReactElement | null {
  const navigation = useRootNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(isEnabled, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  function closeDialog(): void {
    setBlockedAction(undefined);
  }

  if (!blockedAction) return null;
  return (
    <ConfirmDialog
      title="Discard changes?"
      message="This plot has unsaved changes."
      onDismiss={closeDialog}
      dismissLabel="Keep editing"
      confirmLabel="Discard"
      onConfirm={() => {
        closeDialog();
        navigation.dispatch(blockedAction);
      }}
    />
  );
}
