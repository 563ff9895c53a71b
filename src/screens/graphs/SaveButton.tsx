import type { ReactElement } from 'react';
import { useForm } from '../../components/inputs/formContext';
import { HeaderButton } from '../../components/layout/ScreenHeader';
import { listInvalidFields, type PlotFormErrors } from './plotForm';

interface SaveButtonProps {
  errors: PlotFormErrors;
  onSubmit: () => void;
}

/** Submits the form, and moves to its first invalid field if it has one. */
export function SaveButton({ errors, onSubmit }: SaveButtonProps): ReactElement {
  const { actions } = useForm();

  function submitForm(): void {
    const [invalidFieldId] = listInvalidFields(errors);
    if (invalidFieldId) actions.activateField(invalidFieldId);
    onSubmit();
  }

  return <HeaderButton label="Save" onPress={submitForm} />;
}
