import { useEffect, useRef, useState } from 'react';
import { Platform, type TextInputProps } from 'react-native';
import { applyTextEdit, type TextEdit, type TextSelection } from './textEdits';

interface TextEditing {
  applyEdit: (edit: TextEdit) => void;
  inputProps: Pick<
    TextInputProps,
    'selection' | 'onSelectionChange' | 'onChangeText' | 'onPressIn'
  >;
}

interface EditorState {
  text: string;
  selection: TextSelection;
  /**
   * Android reports a caret that a key moved back to JavaScript, possibly after the next key. While
   * this is true, a report of any other selection is stale.
   */
  isSelectionPending?: boolean;
}

function createCaret(index: number): TextSelection {
  return { start: index, end: index };
}

function isSameSelection(first: TextSelection, second: TextSelection): boolean {
  return first.start === second.start && first.end === second.end;
}

/** Lets on-screen keys edit a TextInput at its caret, alongside paste and hardware keys. */
export function useTextEditing(text: string, onChangeText: (text: string) => void): TextEditing {
  const editorRef = useRef<EditorState>({ text, selection: createCaret(text.length) });
  // The selection is controlled only after the app edits the text; otherwise it disturbs the IME.
  const [controlled, setControlled] = useState<{ text: string; selection?: TextSelection }>({
    text,
  });

  useEffect(() => {
    const wasReplacedByParent = text !== editorRef.current.text;
    if (wasReplacedByParent) editorRef.current = { text, selection: createCaret(text.length) };
  }, [text]);

  function applyEdit(edit: TextEdit): void {
    const editor = editorRef.current;
    const edited = applyTextEdit(editor.text, editor.selection, edit);
    const selection = createCaret(edited.caretIndex);
    const isSelectionPending =
      Platform.OS === 'android' && !isSameSelection(selection, editor.selection);
    editorRef.current = { text: edited.text, selection, isSelectionPending };
    setControlled({ text: edited.text, selection });
    onChangeText(edited.text);
  }

  function handleTextChange(typedText: string): void {
    editorRef.current = { text: typedText, selection: editorRef.current.selection };
    setControlled({ text: typedText });
    onChangeText(typedText);
  }

  function handleSelectionChange(selection: TextSelection): void {
    const editor = editorRef.current;
    if (editor.isSelectionPending && !isSameSelection(selection, editor.selection)) return;
    editorRef.current = { text: editor.text, selection };
    setControlled({ text: editor.text });
  }

  return {
    applyEdit,
    inputProps: {
      selection: controlled.text === text ? controlled.selection : createCaret(text.length),
      onChangeText: handleTextChange,
      onSelectionChange: event => handleSelectionChange(event.nativeEvent.selection),
      onPressIn: () => {
        editorRef.current.isSelectionPending = false;
      },
    },
  };
}
