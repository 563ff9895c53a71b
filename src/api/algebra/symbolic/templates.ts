import { type Expression, getEquation, memoize } from '../../expression';

const MAX_CACHED_TEMPLATES = 64;

/** Parses the `template` or `stableTemplate` of a branch. */
export const getTemplate = memoize(
  (template: string): Expression => getEquation(`x = ${template}`).right,
  MAX_CACHED_TEMPLATES,
);
