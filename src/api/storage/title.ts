/** In Unicode code points. */
export const MAX_TITLE_LENGTH = 60;

export type TitleResult = { status: 'ok'; title: string } | { status: 'empty' | 'too-long' };

/** Trims `text` and collapses each run of whitespace, such as a pasted line break, to a space. */
export function validateTitle(text: string): TitleResult {
  const title = text.replace(/\s+/g, ' ').trim();
  if (title === '') return { status: 'empty' };
  const isTooLong = title.length > MAX_TITLE_LENGTH && Array.from(title).length > MAX_TITLE_LENGTH;
  return isTooLong ? { status: 'too-long' } : { status: 'ok', title };
}
