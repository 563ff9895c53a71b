import { listQueryTerms, listTerms, MAX_QUERY_LENGTH } from './terms';

/** For filtering a short list without the index: true if `text` contains every word of `query`. */
export function matchesFilter(text: string, query: string): boolean {
  if (query.length > MAX_QUERY_LENGTH) return false;
  if (text.toLowerCase().includes(query.trim().toLowerCase())) return true;
  const joinedTerms = listTerms(text).join('');
  const queryTerms = listQueryTerms(query);
  return queryTerms.length > 0 && queryTerms.every(term => joinedTerms.includes(term));
}
