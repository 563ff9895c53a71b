import { readFileSync } from 'node:fs';
import path from 'node:path';

export function resolveProjectPath(relativePath: string) {
  return path.join(__dirname, '../..', relativePath);
}

export function readProjectFile(relativePath: string) {
  return readFileSync(resolveProjectPath(relativePath), 'utf8');
}

/** Removes comments and formatting, so that an assertion matches only active markup. */
export function readXmlFile(relativePath: string) {
  return readProjectFile(relativePath)
    .replace(/<!--.*?-->/gs, '')
    .replace(/\s+/g, ' ')
    .replaceAll('> <', '><');
}

/** Returns the first capture group of each match. */
export function listMatches(text: string, pattern: RegExp) {
  return [...text.matchAll(pattern)].map(match => match[1]);
}
