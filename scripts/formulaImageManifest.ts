import { readFileSync } from 'node:fs';

export const IMAGE_DIRECTORY = 'assets/formulas';
export const MANIFEST_PATH = `${IMAGE_DIRECTORY}/manifest.json`;

export interface FormulaImageEntry {
  /** The LaTeX that the image was rendered from. */
  latex: string;
  widthEm: number;
  heightEm: number;
}

/** The entries by formula id. */
export type FormulaImageManifest = Record<string, FormulaImageEntry>;

export function readManifest(): FormulaImageManifest {
  return JSON.parse(readFileSync(MANIFEST_PATH, 'utf8')) as FormulaImageManifest;
}

export function getImagePath(formulaId: string): string {
  return `${IMAGE_DIRECTORY}/${formulaId}.png`;
}
