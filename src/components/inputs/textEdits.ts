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

export function createCaret(index: number): TextSelection {
  return { start: index, end: index };
}

export function isSameSelection(first: TextSelection, second: TextSelection): boolean {
  return first.start === second.start && first.end === second.end;
}

export function selectAll(text: string): TextSelection {
  return { start: 0, end: text.length };
}

/** A new number replaces a supplied one, but an operator continues it, as in g × 2. */
export function getPristineNumberSelection(text: string, edit: TextEdit): TextSelection {
  const isContinuation = edit.type === 'insert' && /^[×÷+^e]$/.test(edit.text);
  return isContinuation ? createCaret(text.length) : selectAll(text);
}
