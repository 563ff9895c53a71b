import { createContext, type RefObject } from 'react';
import type { TextInput, View } from 'react-native';
import { useRequiredContext } from '../providers/useRequiredContext';
import type { TextEdit } from './textEdits';

/** Selects the keys: the in-app keypad, the system keyboard with a key row, or the keyboard alone. */
export type FieldKind = 'number' | 'expression' | 'text';

export interface FieldHandle {
  kind: FieldKind;
  inputRef: RefObject<TextInput | null>;
  containerRef: RefObject<View | null>;
  applyEdit: (edit: TextEdit) => void;
}

/** The identity of this object and of its functions is stable. */
export interface FormActions {
  /** Returns the function that unregisters the field. */
  registerField: (fieldId: string, handle: FieldHandle) => () => void;
  getField: (fieldId: string) => FieldHandle | undefined;
  activateField: (fieldId: string) => void;
  deactivateField: () => void;
}

export const FormContext = createContext<{ actions: FormActions; activeFieldId?: string } | null>(
  null,
);

export function useForm(): { actions: FormActions; activeFieldId?: string } {
  return useRequiredContext(FormContext, 'FormContext');
}
