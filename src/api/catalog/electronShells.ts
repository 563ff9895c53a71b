import { getElement, type ChemicalElement } from './elements';

interface Subshell {
  /** The principal quantum number, n. */
  shellNumber: number;
  /** s, p, d or f. */
  letter: string;
  electronCount: number;
}

/** Parses `electronConfig`, with its noble-gas core expanded. */
export function listSubshells({ electronConfig }: ChemicalElement): Subshell[] {
  return electronConfig.split(' ').flatMap(term => {
    if (term.startsWith('[')) return listSubshells(getElement(term.slice(1, -1)));
    return { shellNumber: Number(term[0]), letter: term[1], electronCount: Number(term.slice(2)) };
  });
}

/** The electron count of each occupied shell, innermost first: `[2, 8, 14, 2]` for iron. */
export function getShellOccupancy(element: ChemicalElement): number[] {
  const electronCounts: number[] = [];
  for (const { shellNumber, electronCount } of listSubshells(element)) {
    electronCounts[shellNumber - 1] = (electronCounts[shellNumber - 1] ?? 0) + electronCount;
  }
  return electronCounts;
}
