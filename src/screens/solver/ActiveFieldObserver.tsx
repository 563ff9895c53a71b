import { useEffect, useEffectEvent, useLayoutEffect } from 'react';
import { useForm } from '../../components/inputs/formContext';

interface ActiveFieldObserverProps {
  /** Its identity must be stable. */
  onEditingChange: (isEditing: boolean) => void;
  /** Called when any field stops being active, also because the form unmounts. */
  onDeactivateField: () => void;
}

/** Reports the enclosing FormScreen's active field to the screen that renders it. */
export function ActiveFieldObserver({
  onEditingChange,
  onDeactivateField,
}: ActiveFieldObserverProps): null {
  const { activeFieldId } = useForm();
  const isEditing = activeFieldId !== undefined;
  useLayoutEffect(() => onEditingChange(isEditing), [isEditing, onEditingChange]);

  const notifyDeactivation = useEffectEvent(onDeactivateField);
  useEffect(() => {
    if (activeFieldId === undefined) return undefined;
    return () => {
      notifyDeactivation();
    };
  }, [activeFieldId]);
  return null;
}
