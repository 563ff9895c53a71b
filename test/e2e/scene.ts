import { expect, type Page } from '@playwright/test';

/** One state of one screen. The screenshots and the accessibility tests visit every scene. */
export interface Scene {
  name: string;
  /** The preview's query parameters, such as `sample` or `fail=write`. */
  query?: string;
  /** Reaches the state from Home. */
  open: (page: Page) => Promise<void>;
}

/** Emulates reduced motion, so that the state is final when `open` returns. */
export async function openScene(page: Page, scene: Scene, fontScale = 1) {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.goto(`/?fontScale=${fontScale}&${scene.query ?? ''}`);
  await expect(page.getByRole('heading', { name: 'Joulekit' })).toBeVisible();
  await scene.open(page);
  await waitForStableLayout(page);
}

export async function waitForStableLayout(page: Page) {
  let previousState = '';
  async function isUnchanged() {
    const frameStates = page.frames().map(frame =>
      frame.evaluate(async () => {
        await document.fonts.ready;
        return `readyState=${document.readyState} ${document.body?.innerHTML}`;
      }),
    );
    const state = (await Promise.all(frameStates)).join();
    const wasSame = state === previousState && !/readyState=(loading|interactive)/.test(state);
    previousState = state;
    return wasSame;
  }
  await expect(async () => expect(await isUnchanged()).toBe(true)).toPass({ intervals: [150] });
}
