import type { ReactElement } from 'react';
import { Button } from '../controls/Button';
import { Dialog, DialogActions } from './Dialog';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  dismissLabel: string;
  onConfirm: () => void;
  onDismiss: () => void;
}

/** Asks before an action that cannot be undone. */
export function ConfirmDialog({
  confirmLabel,
  dismissLabel,
  onConfirm,
  ...dialogProps
}: ConfirmDialogProps): ReactElement {
  return (
    <Dialog {...dialogProps}>
      <DialogActions>
        <Button variant="text" label={dismissLabel} onPress={dialogProps.onDismiss} />
        <Button variant="danger" label={confirmLabel} onPress={onConfirm} />
      </DialogActions>
    </Dialog>
  );
}
