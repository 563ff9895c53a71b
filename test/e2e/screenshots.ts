// `npm run screenshots` writes screenshots/<variant>/<scene>.png. Filter with `-- --grep <pattern>`.
import { test } from '@playwright/test';
import { openScene } from './scene';
import { scenes } from './scenes';

const VARIANTS = [
  { name: 'light', options: {} },
  { name: 'dark', options: { colorScheme: 'dark' } },
  { name: 'small-phone', options: { viewport: { width: 320, height: 568 } } },
  { name: 'large-text', options: {}, fontScale: 3.1 },
  { name: 'landscape', options: { viewport: { width: 844, height: 390 } } },
];

for (const variant of VARIANTS) {
  test.describe(variant.name, () => {
    test.use({ deviceScaleFactor: 2, ...variant.options });

    for (const scene of scenes) {
      test(scene.name, async ({ page }) => {
        await openScene(page, scene, variant.fontScale);
        await page.screenshot({ path: `screenshots/${variant.name}/${scene.name}.png` });
      });
    }
  });
}
