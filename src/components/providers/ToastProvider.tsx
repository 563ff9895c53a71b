import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { AccessibilityInfo } from 'react-native';
import { useRequiredContext } from './useRequiredContext';

const TOAST_DURATION_MS = 5000;

interface ToastAction {
  label: string;
  onPress: () => void;
}

export interface Toast {
  id: number;
  message: string;
  action?: ToastAction;
}

interface ToastActions {
  showToast: (message: string, action?: ToastAction) => void;
  dismissToast: (toastId: number) => void;
  dismissAllToasts: () => void;
}

const ToastActionsContext = createContext<ToastActions | null>(null);
const ToastListContext = createContext<Toast[]>([]);

export function useToastActions(): ToastActions {
  return useRequiredContext(ToastActionsContext, 'ToastActionsContext');
}

export function useToastList(): Toast[] {
  return useContext(ToastListContext);
}

function ToastTimeout({ toastId }: { toastId: number }): null {
  const { dismissToast } = useToastActions();
  useEffect(() => {
    const timeout = setTimeout(() => dismissToast(toastId), TOAST_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [dismissToast, toastId]);
  return null;
}

/** A new toast replaces a plain one. A toast with an action stays for its full duration. */
export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [toasts, setToasts] = useState<Toast[]>([]);
  const nextIdRef = useRef(0);
  const actions = useMemo<ToastActions>(
    () => ({
      showToast: (message, action) => {
        const toast = { id: nextIdRef.current++, message, action };
        setToasts(current => [...current.filter(other => other.action), toast]);
        AccessibilityInfo.announceForAccessibility(message);
      },
      dismissToast: toastId => setToasts(current => current.filter(toast => toast.id !== toastId)),
      dismissAllToasts: () => setToasts([]),
    }),
    [],
  );

  return (
    <ToastActionsContext value={actions}>
      <ToastListContext value={toasts}>{children}</ToastListContext>
      {toasts.map(toast => (
        <ToastTimeout key={toast.id} toastId={toast.id} />
      ))}
    </ToastActionsContext>
  );
}
