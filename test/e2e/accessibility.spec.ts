import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { findLayoutFaults } from './findLayoutFaults';
import { expect, test } from './fixtures';
import { openScene, waitForStableLayout } from './scene';
import { scenes } from './scenes';

const LAYOUTS = [
  { name: '320 × 568', viewport: { width: 320, height: 568 }, fontScale: 1 },
  { name: 'font scale 2', viewport: { width: 390, height: 844 }, fontScale: 2 },
  { name: 'font scale 3.1', viewport: { width: 390, height: 844 }, fontScale: 3.1 },
];

async function listAxeViolations(page: Page) {
  // The bundled pages are hidden from screen readers; their parents carry the spoken form.
  const { violations } = await new AxeBuilder({ page })
    .options({ iframes: false })
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.html.slice(0, 200)}`),
  );
}

async function setFontScale(page: Page, fontScale: number) {
  await page.evaluate(scale => {
    history.replaceState(null, '', `?fontScale=${scale}`);
    window.dispatchEvent(new PopStateEvent('popstate'));
  }, fontScale);
}

for (const scene of scenes) {
  test(`${scene.name}: axe finds nothing in either theme`, async ({ page }) => {
    await openScene(page, scene);
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await waitForStableLayout(page);
      expect(await listAxeViolations(page), colorScheme).toEqual([]);
    }
  });

  test(`${scene.name}: no text is clipped or overlaps on a small phone or with large text`, async ({
    page,
  }) => {
    await openScene(page, scene);
    for (const { name, viewport, fontScale } of LAYOUTS) {
      await page.setViewportSize(viewport);
      await setFontScale(page, fontScale);
      await waitForStableLayout(page);
      expect.soft(await page.evaluate(findLayoutFaults), name).toEqual([]);
    }
  });
}
