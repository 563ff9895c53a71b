import { MAX_TITLE_LENGTH, validateTitle } from '../../api/storage';

const TITLE_ERRORS = {
  ok: undefined,
  empty: 'Enter a title',
  'too-long': `Use ${MAX_TITLE_LENGTH} characters or fewer`,
};

export function describeTitleError(text: string): string | undefined {
  return TITLE_ERRORS[validateTitle(text).status];
}

/** Shortens a suggested title to the maximum length. */
export function truncateTitle(text: string): string {
  const codePoints = [...text];
  if (codePoints.length <= MAX_TITLE_LENGTH) return text;
  return `${codePoints.slice(0, MAX_TITLE_LENGTH - 1).join('')}…`;
}
