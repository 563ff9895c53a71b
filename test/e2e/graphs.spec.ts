import type { Page } from '@playwright/test';
import { expect, test } from './fixtures';
import { dragTouchPoints, getButton, getField, openTool, pressButton } from './pageActions';
import { getChartElement, openNewPlot } from './scenes/graphs';

const SINE_FIELDS = { 'From x': '0', 'To x': '6.283', 'Expression in x': 'sin(x)' };

/** Opens sin(x), and returns a function that reads the last message that the chart page received. */
async function openSineChart(page: Page) {
  await openNewPlot(page, SINE_FIELDS);
  await pressButton(page, 'Hide keyboard');
  await expect(getChartElement(page, '.curve')).toHaveAttribute('d', /^M/);
  const messages = await getChartElement(page, 'main').evaluateHandle(() => {
    const texts = [];
    window.addEventListener('message', event => texts.push(event.data));
    return texts;
  });
  return () => messages.evaluate(texts => JSON.parse(texts.at(-1) ?? 'null'));
}

test.beforeEach(({ page }) => page.goto('/'));

test('a saved plot is listed, also after a restart', async ({ page }) => {
  await openNewPlot(page, SINE_FIELDS);
  await pressButton(page, 'Save');
  await expect(getButton(page, 'sin(x), x from 0 to 6.283')).toBeVisible();
  await page.reload();
  await openTool(page, 'Graphs');
  await expect(getButton(page, 'sin(x), x from 0 to 6.283')).toBeVisible();
});

test('saving "sin(x" shows a parse error and stores nothing', async ({ page }) => {
  await openNewPlot(page, { 'Expression in x': 'sin(x' });
  await pressButton(page, 'Save');
  await expect(page.getByText('Position 6: A closing bracket is missing')).toBeVisible();
  await page.reload();
  await openTool(page, 'Graphs');
  await expect(page.getByText('No saved plots yet — tap Add')).toBeVisible();
});

test('a two-finger pinch narrows the range and resamples it', async ({ page }) => {
  const readChartData = await openSineChart(page);
  await dragTouchPoints(page.locator('iframe'), [
    [-30, -120],
    [30, 120],
  ]);
  await expect(async () => {
    const { viewport, segments } = await readChartData();
    const [points] = segments;
    expect(viewport.x.max - viewport.x.min).toBeCloseTo(6.283 / 4);
    expect(points).toHaveLength(400);
    expect({ min: points[0].x, max: points.at(-1).x }).toEqual(viewport.x);
  }).toPass({ timeout: 15_000 });
});

test('a drag moves the range without resizing it', async ({ page }) => {
  const readChartData = await openSineChart(page);
  await dragTouchPoints(page.locator('iframe'), [[75, -75]]);
  await expect(async () => {
    const { min, max } = (await readChartData()).viewport.x;
    expect(min).toBeGreaterThan(3);
    expect(max - min).toBeCloseTo(6.283);
  }).toPass({ timeout: 15_000 });
});

test.describe('in a browser that reports no touch support when the chart loads', () => {
  test.use({ hasTouch: false, isMobile: false });

  test('a drag moves the range', async ({ page }) => {
    const readChartData = await openSineChart(page);
    await dragTouchPoints(page.locator('iframe'), [[75, -75]]);
    await expect.poll(async () => (await readChartData())?.viewport.x.min).toBeGreaterThan(3);
  });
});

test('a tap reads a point of the curve', async ({ page }) => {
  await openSineChart(page);
  await page.locator('iframe').tap({ position: { x: 120, y: 100 } });
  const tooltip = getChartElement(page, '.tooltip');
  await expect(tooltip).toBeVisible();
  const [x, y] = (await tooltip.innerText()).match(/[\d.]+/g).map(Number);
  expect(y).toBeCloseTo(Math.sin(x), 5);
});

test('the chart stays in position while an expression is typed', async ({ page }) => {
  await openNewPlot(page);
  const expectedBox = await page.locator('iframe').boundingBox();
  for (const character of 'sin(x)') {
    await getField(page, 'Expression in x').pressSequentially(character);
    expect(await page.locator('iframe').boundingBox()).toEqual(expectedBox);
  }
});

test.describe('the Add button of a list that overflows', () => {
  test.use({ viewport: { width: 390, height: 300 } });
  test.beforeEach(async ({ page }) => {
    await page.goto('/?sample');
    await openTool(page, 'Graphs');
  });

  async function getGapAboveAddButton(page: Page, buttonName: string | RegExp) {
    const { y, height } = await getButton(page, buttonName).boundingBox();
    return (await getButton(page, 'Add').boundingBox()).y - y - height;
  }

  test('is below the last row at the end of the list', async ({ page }) => {
    await getButton(page, /^Damped wave/).hover();
    await page.mouse.wheel(0, 1000);
    await expect.poll(() => getGapAboveAddButton(page, /^Thrown ball/)).toBeGreaterThan(0);
  });

  test('is below a toast', async ({ page }) => {
    await pressButton(page, 'Actions for Damped wave');
    await pressButton(page, 'Delete');
    expect(await getGapAboveAddButton(page, 'Undo')).toBeGreaterThan(0);
  });
});
