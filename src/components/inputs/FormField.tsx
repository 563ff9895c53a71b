import {
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import { View, type StyleProp, type TextInput, type ViewStyle } from 'react-native';
import { Field, type FieldProps } from './Field';
import { useForm, type FieldKind } from './formContext';
import { useTextEditing } from './useTextEditing';

export interface FormFieldProps extends Omit<FieldProps, 'inputRef' | 'isActive' | 'value' | 'id'> {
  /** One of the enclosing FormScreen's `fieldIds`. */
  fieldId: string;
  kind: FieldKind;
  text: string;
  onChangeText: (text: string) => void;
  /** Called when the field stops being active, also because it unmounts. */
  onDeactivate?: () => void;
  /** Content beneath the field and its error, kept in view with them. */
  children?: ReactNode;
  /** An ancestor to keep in view instead of the field alone, such as a row with its messages. */
  groupRef?: RefObject<View | null>;
  style?: StyleProp<ViewStyle>;
}

/** A Field connected to the enclosing FormScreen. */
export function FormField({
  fieldId,
  kind,
  text,
  onChangeText,
  onDeactivate,
  children,
  groupRef,
  autoFocus,
  style,
  ...fieldProps
}: FormFieldProps): ReactElement {
  const { actions, activeFieldId } = useForm();
  const isActive = activeFieldId === fieldId;
  const inputRef = useRef<TextInput>(null);
  const containerRef = useRef<View>(null);
  const { applyEdit, inputProps } = useTextEditing(text, onChangeText, {
    isNumber: kind === 'number',
    isActive,
  });

  // Runs on every render, because `applyEdit` closes over the current `onChangeText`.
  useLayoutEffect(() =>
    actions.registerField(fieldId, {
      kind,
      inputRef,
      containerRef: groupRef ?? containerRef,
      applyEdit,
    }),
  );

  // The input's own `autoFocus` can fire before the field is registered.
  useEffect(() => {
    if (autoFocus) actions.activateField(fieldId);
  }, [autoFocus, actions, fieldId]);

  const notifyDeactivation = useEffectEvent(() => onDeactivate?.());
  useEffect(() => {
    if (!isActive) return undefined;
    return () => notifyDeactivation();
  }, [isActive]);

  return (
    <View ref={containerRef} collapsable={false} style={style}>
      <Field
        {...fieldProps}
        {...inputProps}
        inputRef={inputRef}
        isActive={isActive}
        value={text}
        onFocus={() => actions.activateField(fieldId)}
      />
      {children}
    </View>
  );
}
