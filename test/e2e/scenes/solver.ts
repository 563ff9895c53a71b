import type { Page } from '@playwright/test';
import { fillFields, openTool, pressButton, selectRadio } from '../pageActions';
import type { Scene } from '../scene';

export async function enterEquation(page: Page, equation: string) {
  await openTool(page, 'Solver');
  await fillFields(page, { Equation: equation });
}

export async function enterSystem(page: Page, equations: string[]) {
  await openTool(page, 'Solver');
  await selectRadio(page, 'System');
  for (const [index, equation] of equations.entries()) {
    if (index >= 2) await pressButton(page, 'Add equation');
    await fillFields(page, { [`Equation ${index + 1}`]: equation });
  }
}

function createSubmittedScene(name: string, input: string | string[], query?: string): Scene {
  return {
    name,
    query,
    open: async page => {
      await (Array.isArray(input) ? enterSystem(page, input) : enterEquation(page, input));
      await pressButton(page, 'Hide keyboard');
    },
  };
}

export const solverScenes: Scene[] = [
  { name: 'solver-empty', open: page => openTool(page, 'Solver') },
  { name: 'solver-typing', open: page => enterEquation(page, 'x^3 − 2x^2 + x = 2') },
  createSubmittedScene('solver-repeated-roots', '(x − 0.7)^2 (x^4 + 1e-21x + 1e-28) = 0'),
  createSubmittedScene('solver-search-range', 'tan(θ) = θ'),
  createSubmittedScene('solver-search-incomplete', 'x^2/sin(e^x) = 1'),
  createSubmittedScene('solver-angle-too-large', 'x = sin(1e20)'),
  createSubmittedScene('solver-parse-error', '2sinx + 1 = 0'),
  createSubmittedScene('solver-no-solution', 'x/(x − 2) = 2/(x − 2)'),
  createSubmittedScene('solver-system', ['I1 = I2 + I3', '2I1 + 7I2 = 12', 'I2/3 = I3/7']),
  createSubmittedScene('solver-singular', ['x + 2y = 3', '2x + 4y = 6'], 'sample'),
  { name: 'solver-not-linear', open: page => enterSystem(page, ['x + y = 2', 'x × y = 1']) },
  {
    name: 'solver-full-values',
    open: async page => {
      await enterEquation(page, 'x^3 = 2');
      await pressButton(page, /^1 real root/);
    },
  },
];
