import { memo, type ReactElement } from 'react';
import type { ParseError } from '../../api/expression';
import type { EquationError } from '../../api/solver';
import { IconButton } from '../../components/controls/IconButton';
import { ExpressionField } from '../../components/inputs/ExpressionField';
import { useForm } from '../../components/inputs/formContext';
import { isUnfinished } from './isUnfinished';
import { describeEquationError } from './messages';
import { changeRowText, removeRow, type EquationRow } from './solverForm';
import type { UpdateForm } from './useSolverForm';

interface EquationFieldProps {
  row: EquationRow;
  label: string;
  error?: EquationError;
  /** The field that the keyboard's enter key moves to. Without one, that key ends editing. */
  nextFieldId?: string;
  isRemovable: boolean;
  updateFormAndMarkDirty: UpdateForm;
}

function isParseError(error: EquationError): error is ParseError {
  return 'text' in error;
}

export const EquationField = memo(function EquationField({
  row: { fieldId, text },
  label,
  error,
  nextFieldId,
  isRemovable,
  updateFormAndMarkDirty,
}: EquationFieldProps): ReactElement {
  const { actions, activeFieldId } = useForm();
  const isErrorShown = error && !(activeFieldId === fieldId && isUnfinished(error, text));
  const errorProps =
    isErrorShown &&
    (isParseError(error) ? { parseError: error } : { error: describeEquationError(error, label) });
  const removeButton = (
    <IconButton
      icon="minus-circle-outline"
      color="onSurfaceVariant"
      label={`Remove ${label.toLowerCase()}`}
      onPress={() => updateFormAndMarkDirty(form => removeRow(form, fieldId))}
    />
  );
  return (
    <ExpressionField
      {...errorProps}
      fieldId={fieldId}
      label={label}
      text={text}
      onChangeText={typedText =>
        updateFormAndMarkDirty(form => changeRowText(form, fieldId, typedText))
      }
      enterKeyHint={nextFieldId ? 'next' : 'done'}
      submitBehavior="submit"
      onSubmitEditing={() =>
        nextFieldId ? actions.activateField(nextFieldId) : actions.deactivateField()
      }
      accessory={isRemovable ? removeButton : undefined}
    />
  );
});
