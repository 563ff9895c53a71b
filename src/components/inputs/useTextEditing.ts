import { useEffect, useMemo, useRef, useState } from 'react';
import { Platform, type TextInputProps } from 'react-native';
import {
  applyTextEdit,
  createCaret,
  getPristineNumberSelection,
  isSameSelection,
  selectAll,
  type TextEdit,
  type TextSelection,
} from './textEdits';

interface TextEditing {
  applyEdit: (edit: TextEdit) => void;
  inputProps: Pick<
    TextInputProps,
    'selection' | 'selectTextOnFocus' | 'onSelectionChange' | 'onChangeText' | 'onPressIn'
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
  /** The parent supplied the text, and the user has neither edited it nor placed the caret. */
  isPristine?: boolean;
}

function createPristineState(text: string): EditorState {
  return { text, selection: createCaret(text.length), isPristine: true };
}

/** Lets on-screen keys edit a TextInput at its caret, alongside paste and hardware keys. */
export function useTextEditing(
  text: string,
  onChangeText: (text: string) => void,
  { isNumber, isActive }: { isNumber: boolean; isActive: boolean },
): TextEditing {
  const editorRef = useRef(createPristineState(text));
  // The selection is controlled only after the app edits the text; otherwise it disturbs the IME.
  const [controlled, setControlled] = useState<{ text: string; selection?: TextSelection }>({
    text,
  });

  const [lastTypedText, setLastTypedText] = useState('');
  // A new object at each render would move the caret again, and undo the selection that focus made.
  const endCaret = useMemo(() => createCaret(text.length), [text]);

  useEffect(() => {
    const wasReplacedByParent = text !== editorRef.current.text;
    if (wasReplacedByParent) editorRef.current = createPristineState(text);
  }, [text]);

  function applyEdit(edit: TextEdit): void {
    const editor = editorRef.current;
    const replacedRange =
      isNumber && editor.isPristine
        ? getPristineNumberSelection(editor.text, edit)
        : editor.selection;
    const edited = applyTextEdit(editor.text, replacedRange, edit);
    const selection = createCaret(edited.caretIndex);
    const isSelectionPending =
      Platform.OS === 'android' && !isSameSelection(selection, editor.selection);
    editorRef.current = { text: edited.text, selection, isSelectionPending };
    setControlled({ text: edited.text, selection });
    setLastTypedText(edited.text);
    onChangeText(edited.text);
  }

  function handleTextChange(typedText: string): void {
    editorRef.current = { text: typedText, selection: editorRef.current.selection };
    setControlled({ text: typedText });
    setLastTypedText(typedText);
    onChangeText(typedText);
  }

  function handleSelectionChange(selection: TextSelection): void {
    const editor = editorRef.current;
    if (editor.isSelectionPending && !isSameSelection(selection, editor.selection)) return;
    // Focus selects all of a pristine text; any move from that selection is the user's.
    const isPristine =
      editor.isPristine &&
      (isSameSelection(selection, editor.selection) ||
        !isSameSelection(editor.selection, selectAll(editor.text)));
    editorRef.current = { text: editor.text, selection, isPristine };
    setControlled({ text: editor.text });
  }

  return {
    applyEdit,
    inputProps: {
      selection: controlled.text === text ? controlled.selection : endCaret,
      selectTextOnFocus: isNumber && !isActive && text !== lastTypedText,
      onChangeText: handleTextChange,
      onSelectionChange: event => handleSelectionChange(event.nativeEvent.selection),
      onPressIn: () => {
        editorRef.current.isSelectionPending = false;
        if (isActive) editorRef.current.isPristine = false;
      },
    },
  };
}
