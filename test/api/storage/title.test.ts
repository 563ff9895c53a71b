import { MAX_TITLE_LENGTH, validateTitle } from '../../../src/api/storage';

test.each([
  ['one character', 'a', 'a'],
  ['surrounding whitespace', '  Problem 4 ', 'Problem 4'],
  ['a pasted line break', 'Problem\r\n4', 'Problem 4'],
  ['60 characters', 'a'.repeat(60), 'a'.repeat(60)],
  ['60 surrogate pairs', '🚀'.repeat(60), '🚀'.repeat(60)],
])('accepts %s', (_name, text, title) => {
  expect(validateTitle(text)).toEqual({ status: 'ok', title });
});

test.each([
  ['no text', '', 'empty'],
  ['only whitespace', ' \n\u00a0', 'empty'],
  ['one character too many', 'a'.repeat(MAX_TITLE_LENGTH + 1), 'too-long'],
  ['a pasted megabyte', 'a'.repeat(1_000_000), 'too-long'],
])('rejects %s', (_name, text, status) => {
  expect(validateTitle(text)).toEqual({ status });
});
