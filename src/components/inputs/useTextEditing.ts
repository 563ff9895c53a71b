import { useEffect, useRef, useState } from 'react';
import type { TextInputProps } from 'react-native';
import { applyTextEdit, type TextEdit, type TextSelection } from './textEdits';

interface TextEditing {
  applyEdit: (edit: TextEdit) => void;
  inputProps: Pick<TextInputProps, 'selection' | 'onSelectionChange' | 'onChangeText'>;
}

function createCaret(index: number): TextSelection {
  return { start: index, end: index };
}

/** Lets on-screen keys edit a TextInput at its caret, alongside paste and hardware keys. */
export function useTextEditing(text: string, onChangeText: (text: string) => void): TextEditing {
  const selectionRef = useRef(createCaret(text.length));
  const lastEditedTextRef = useRef(text);
  // The selection is controlled only after an on-screen key; otherwise it conflicts with the IME.
  const [keyResult, setKeyResult] = useState<{ text: string; selection: TextSelection }>();

  useEffect(() => {
    const wasReplacedByParent = text !== lastEditedTextRef.current;
    if (wasReplacedByParent) selectionRef.current = createCaret(text.length);
    lastEditedTextRef.current = text;
  }, [text]);

  function changeText(nextText: string): void {
    lastEditedTextRef.current = nextText;
    onChangeText(nextText);
  }

  function applyEdit(edit: TextEdit): void {
    const edited = applyTextEdit(lastEditedTextRef.current, selectionRef.current, edit);
    selectionRef.current = createCaret(edited.caretIndex);
    setKeyResult({ text: edited.text, selection: selectionRef.current });
    changeText(edited.text);
  }

  return {
    applyEdit,
    inputProps: {
      selection: keyResult?.text === text ? keyResult.selection : undefined,
      onChangeText: changeText,
      onSelectionChange: event => {
        selectionRef.current = event.nativeEvent.selection;
        setKeyResult(undefined);
      },
    },
  };
}
