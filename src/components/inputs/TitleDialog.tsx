import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Platform, type TextInput } from 'react-native';
import { validateTitle } from '../../api/storage';
import { Button } from '../controls/Button';
import { useSingleSubmit } from '../controls/useSingleSubmit';
import { Dialog, DialogActions } from '../layout/Dialog';
import { Field } from './Field';
import { describeTitleError } from './titles';

interface TitleAction {
  label: string;
  /** Resolves to true if the title was saved. Otherwise the dialog stays open with its text. */
  onSubmit: (title: string) => Promise<boolean>;
}

interface TitleFormProps {
  initialTitle: string;
  primaryAction: TitleAction;
  secondaryAction?: TitleAction;
  onDismiss: () => void;
}

function TitleForm({
  initialTitle,
  primaryAction,
  secondaryAction,
  onDismiss,
}: TitleFormProps): ReactElement {
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useState(initialTitle);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const validation = validateTitle(text);

  // On iOS, `autoFocus` ignores `selectTextOnFocus`, but the focus command honours it.
  useEffect(() => {
    if (Platform.OS === 'ios') inputRef.current?.focus();
  }, []);

  const submitTitle = useSingleSubmit(async (action: TitleAction) => {
    setWasSubmitted(true);
    const isSaved = validation.status === 'ok' && (await action.onSubmit(validation.title));
    if (isSaved) onDismiss();
    return isSaved;
  });

  return (
    <>
      <Field
        label="Title"
        inputRef={inputRef}
        isActive
        autoFocus={Platform.OS !== 'ios'}
        selectTextOnFocus
        enterKeyHint="done"
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => submitTitle(primaryAction)}
        error={
          wasSubmitted || validation.status === 'too-long' ? describeTitleError(text) : undefined
        }
      />
      <DialogActions>
        <Button variant="text" label="Cancel" onPress={onDismiss} />
        {secondaryAction && (
          <Button
            variant="text"
            label={secondaryAction.label}
            onPress={() => submitTitle(secondaryAction)}
          />
        )}
        <Button label={primaryAction.label} onPress={() => submitTitle(primaryAction)} />
      </DialogActions>
    </>
  );
}

/** Asks for the title of a stored record, to save or rename it. */
export function TitleDialog({
  heading,
  ...formProps
}: TitleFormProps & { heading: string }): ReactElement {
  return (
    <Dialog title={heading} onDismiss={formProps.onDismiss}>
      <TitleForm {...formProps} />
    </Dialog>
  );
}
