import type { Page } from '@playwright/test';
import {
  fillFields,
  getButton,
  openCalculator,
  openTab,
  openTool,
  pressButton,
  selectRadio,
} from '../pageActions';
import { waitForStableLayout, type Scene } from '../scene';

async function solveForAcceleration(page: Page, mass = '2') {
  await openTool(page, 'Calculator');
  await selectRadio(page, 'Solve for acceleration');
  await fillFields(page, { 'Net force': '10', Mass: mass });
}

async function openExample(page: Page, formulaName: string, unknown: RegExp) {
  await openCalculator(page, formulaName);
  await selectRadio(page, unknown);
  await pressButton(page, 'Try an example');
}

function createSheetScene(name: string, buttonName: string | RegExp): Scene {
  return {
    name,
    open: async page => {
      await solveForAcceleration(page, '3');
      await pressButton(page, buttonName);
    },
  };
}

function createWorkingScene(name: string, formulaName: string, unknown: RegExp): Scene {
  return {
    name,
    open: async page => {
      await openExample(page, formulaName, unknown);
      await page.frameLocator('iframe >> visible=true').locator('.step').last().waitFor();
      await waitForStableLayout(page);
      await getButton(page, 'Clear values').scrollIntoViewIfNeeded();
    },
  };
}

function createEditedExampleScene(
  name: string,
  formulaName: string,
  unknown: RegExp,
  textsByName: Record<string, string>,
): Scene {
  return {
    name,
    open: async page => {
      await openExample(page, formulaName, unknown);
      await fillFields(page, textsByName);
    },
  };
}

export const calculatorScenes: Scene[] = [
  { name: 'calculator-empty', open: page => openTool(page, 'Calculator') },
  { name: 'calculator-typing', open: page => solveForAcceleration(page) },
  { name: 'calculator-bound-error', open: page => solveForAcceleration(page, '−2') },
  { name: 'calculator-ambiguous', open: page => solveForAcceleration(page, '1,500') },
  { name: 'calculator-ambiguous-exponent', open: page => solveForAcceleration(page, '2×10−6') },
  { name: 'calculator-arithmetic', open: page => solveForAcceleration(page, '6.6e25÷7') },
  { name: 'calculator-undefined', open: page => solveForAcceleration(page, '0') },
  { name: 'calculator-out-of-range', open: page => solveForAcceleration(page, '3e-308') },
  createEditedExampleScene('calculator-angle-too-large', 'Travelling wave', /for displacement/, {
    'Angular frequency': '3e15',
    Time: '10',
  }),
  createEditedExampleScene('calculator-search-incomplete', 'Single slit intensity', /for angle/, {
    'Intensity at the angle': '44',
    'Slit width': '1e5',
  }),
  createEditedExampleScene('calculator-search-truncated', 'Single slit intensity', /for angle/, {
    'Intensity at the angle': '50',
    'Slit width': '1e5',
  }),
  { name: 'calculator-page-failed', query: 'fail=page', open: page => solveForAcceleration(page) },
  {
    name: 'calculator-two-roots',
    open: async page => {
      await openCalculator(page, 'Displacement with constant acceleration');
      await selectRadio(page, /^Solve for time/);
      await pressButton(page, /^Unit for initial velocity/);
      await selectRadio(page, /^km\/h/);
      await fillFields(page, {
        Displacement: '15',
        'Initial velocity': '72',
        Acceleration: '−9.8',
      });
      await pressButton(page, 'Done');
    },
  },
  { name: 'calculator-many-variables', open: page => openCalculator(page, "Bernoulli's equation") },
  createWorkingScene('calculator-working-long', "Bernoulli's equation", /speed.* 2|second.* speed/),
  createWorkingScene('calculator-working-angle', 'Projectile range', /angle/),
  createWorkingScene('calculator-working-wide', 'Projectile trajectory', /for horizontal/),
  createWorkingScene('calculator-working-numeric', "Planck's radiation law", /for wavelength/),
  createSheetScene('calculator-result-units', /^Result unit/),
  createSheetScene('calculator-input-units', /^Unit for mass/),
  createSheetScene('calculator-insert-value', /^Insert a value/),
  {
    name: 'calculator-insert-result',
    query: 'sample',
    open: async page => {
      await openTool(page, 'Calculator');
      await fillFields(page, { Mass: '3', Acceleration: '9.8' });
      await selectRadio(page, 'Solve for acceleration');
      await fillFields(page, { 'Net force': '' });
      await pressButton(page, /^Insert a value/);
    },
  },
  createSheetScene('calculator-full-value', /^Acceleration: /),
  createSheetScene('calculator-change-formula', 'Change formula'),
  createSheetScene('calculator-save', 'Save'),
  {
    name: 'calculator-save-failed',
    query: 'fail=write',
    open: async page => {
      await solveForAcceleration(page);
      await pressButton(page, 'Save');
      await page.getByRole('dialog').getByRole('button', { name: 'Save' }).click();
    },
  },
  {
    name: 'calculator-update',
    query: 'sample',
    open: async page => {
      await openTab(page, 'History');
      await pressButton(page, /^Problem set 3/);
      await pressButton(page, 'Save');
    },
  },
  { name: 'history-empty', open: page => openTab(page, 'History') },
  {
    name: 'history-actions',
    query: 'sample',
    open: async page => {
      await openTab(page, 'History');
      await pressButton(page, 'Actions for LED resistor');
    },
  },
  {
    name: 'history-undo',
    query: 'sample',
    open: async page => {
      await openTab(page, 'History');
      await pressButton(page, 'Actions for LED resistor');
      await pressButton(page, 'Delete');
    },
  },
];
