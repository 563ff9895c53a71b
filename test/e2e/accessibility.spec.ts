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

for (const scene of scenes) {
  test(`${scene.name}: axe finds nothing in either theme`, async ({ page }) => {
    await openScene(page, scene);
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await waitForStableLayout(page);
      expect(await listAxeViolations(page), colorScheme).toEqual([]);
    }
  });

  for (const { name, viewport, fontScale } of LAYOUTS) {
    test(`${scene.name}: no text is clipped or overlaps at ${name}`, async ({ page }) => {
      await page.setViewportSize(viewport);
      await openScene(page, scene, fontScale);
      expect(await page.evaluate(findLayoutFaults)).toEqual([]);
    });
  }
}
