import { expect, type Page } from '@playwright/test';
import { fillFields, openTool, pressButton } from '../pageActions';
import type { Scene } from '../scene';

export function getChartElement(page: Page, selector: string) {
  return page.frameLocator('iframe').locator(selector);
}

export async function openNewPlot(page: Page, textsByName: Record<string, string> = {}) {
  await openTool(page, 'Graphs');
  await pressButton(page, 'Add');
  await expect(getChartElement(page, '.x-label').first()).toBeAttached();
  await fillFields(page, textsByName);
}

async function openSamplePlot(page: Page) {
  await openTool(page, 'Graphs');
  await pressButton(page, /^Damped wave/);
}

async function traceSamplePlot(page: Page) {
  await openSamplePlot(page);
  await expect(getChartElement(page, '.x-label').first()).toBeAttached();
  await page.locator('iframe').tap();
  await expect(getChartElement(page, '.tooltip')).toBeVisible();
}

export const graphsScenes: Scene[] = [
  { name: 'graphs-empty', open: page => openTool(page, 'Graphs') },
  {
    name: 'graphs-undo',
    query: 'sample',
    open: async page => {
      await openNewPlot(page, { 'Expression in x': 'tan(x)', 'From x': '-4', 'To x': '4' });
      await pressButton(page, 'Save');
      await pressButton(page, 'Actions for One cycle');
      await pressButton(page, 'Delete');
    },
  },
  { name: 'graphs-new', open: page => openNewPlot(page) },
  { name: 'graphs-trace', query: 'sample', open: traceSamplePlot },
  {
    name: 'graphs-poles',
    query: 'separator=comma',
    open: page =>
      openNewPlot(page, { 'Expression in x': '6,6e-34 tan(x)', 'From x': '0', 'To x': '2π' }),
  },
  {
    name: 'graphs-long-labels',
    open: async page => {
      await openNewPlot(page, {
        'From x': '1',
        'To x': '1+1e-8',
        'Expression in x': '−1.6e-19 x^2',
      });
      await pressButton(page, 'Hide keyboard');
      await page.locator('iframe').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'graphs-invalid',
    open: async page => {
      await openNewPlot(page, { 'Expression in x': 'sin(x)' });
      await fillFields(page, { 'Expression in x': 'sin(x', 'From x': '20', Samples: '5' });
      await pressButton(page, 'Save');
    },
  },
  {
    name: 'graphs-no-real-point',
    open: page => openNewPlot(page, { 'To x': '-1', 'Expression in x': 'sqrt(x)' }),
  },
  { name: 'graphs-page-failed', query: 'sample&fail=page', open: openSamplePlot },
  {
    name: 'graphs-discard',
    open: async page => {
      await openNewPlot(page, { 'Expression in x': 'x^2' });
      await pressButton(page, 'Hide keyboard');
      await pressButton(page, 'Back');
    },
  },
];
