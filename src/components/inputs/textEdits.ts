export interface TextSelection {
  start: number;
  end: number;
}

export type TextEdit = { type: 'insert'; text: string } | { type: 'backspace' } | { type: 'clear' };

interface EditedText {
  text: string;
  caretIndex: number;
}

/** Applies an on-screen key to `text` as a keyboard would: it replaces the selected range. */
export function applyTextEdit(
  text: string,
  { start, end }: TextSelection,
  edit: TextEdit,
): EditedText {
  if (edit.type === 'clear') return { text: '', caretIndex: 0 };

  let prefix = text.slice(0, start);
  if (edit.type === 'insert') prefix += edit.text;
  // Removing a code point, not a code unit, keeps a surrogate pair intact.
  if (edit.type === 'backspace' && start === end) prefix = [...prefix].slice(0, -1).join('');
  return { text: prefix + text.slice(end), caretIndex: prefix.length };
}
