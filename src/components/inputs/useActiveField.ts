import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';
import type { FieldHandle, FieldKind, FormActions } from './formContext';

interface ActiveField {
  id: string;
  kind: FieldKind;
}

/**
 * Tracks the field that on-screen keys edit. It is separate from input focus, which a key press or
 * a sheet can take away.
 */
export function useActiveField(): { activeField?: ActiveField; actions: FormActions } {
  const [fields] = useState(() => new Map<string, FieldHandle>());
  const [activeField, setActiveField] = useState<ActiveField>();
  const activeKind = activeField?.kind;

  const actions = useMemo<FormActions>(
    () => ({
      registerField: (fieldId, handle) => {
        fields.set(fieldId, handle);
        return () => fields.delete(fieldId);
      },
      getField: fieldId => fields.get(fieldId),
      activateField: fieldId => {
        const field = fields.get(fieldId);
        if (!field) return;
        setActiveField(current =>
          current?.id === fieldId ? current : { id: fieldId, kind: field.kind },
        );
        field.inputRef.current?.focus();
      },
      deactivateField: () => {
        setActiveField(undefined);
        Keyboard.dismiss();
      },
    }),
    [fields],
  );

  useEffect(() => {
    if (activeKind === undefined || activeKind === 'number') return undefined;
    const subscription = Keyboard.addListener('keyboardDidHide', actions.deactivateField);
    return () => subscription.remove();
  }, [activeKind, actions]);

  // Android hides the system keyboard on blur, but not when focus moves to another input.
  useEffect(() => {
    if (Platform.OS !== 'android' || activeField?.kind !== 'number' || !Keyboard.isVisible())
      return;
    Keyboard.dismiss();
    fields.get(activeField.id)?.inputRef.current?.focus();
  }, [activeField, fields]);

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android' || activeKind !== 'number') return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        actions.deactivateField();
        return true;
      });
      return () => subscription.remove();
    }, [activeKind, actions]),
  );

  return { activeField, actions };
}
