function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/(met|lit)er/g, '$1re');
}

/** For filtering a short list in a sheet: true if `text` contains every word of `query`. */
export function matchesFilter(text: string, query: string): boolean {
  const normalizedText = normalizeText(text);
  return normalizeText(query)
    .split(/\s+/)
    .every(word => normalizedText.includes(word.replace(/(...)s$/, '$1')));
}
