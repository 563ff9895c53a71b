import { expect } from '@playwright/test';
import { getButton, openTool, pressButton, typeQuery } from '../pageActions';
import type { Scene } from '../scene';

function createBodyScene(name: string, bodyName: string, runActions?: Scene['open']): Scene {
  return {
    name,
    open: async page => {
      await typeQuery(page, bodyName);
      await pressButton(page, new RegExp(`^${bodyName}, `));
      await runActions?.(page);
    },
  };
}

export const bodiesScenes: Scene[] = [
  { name: 'bodies-list', open: page => openTool(page, 'Solar System') },
  {
    name: 'bodies-list-end',
    open: async page => {
      await openTool(page, 'Solar System');
      // The list renders more rows after each scroll.
      await expect(async () => {
        const footnote = page.getByText(/Pictures are illustrations/);
        await footnote.scrollIntoViewIfNeeded();
        await expect(getButton(page, /^Eris, /)).toBeAttached({ timeout: 500 });
        await expect(footnote).toBeInViewport({ timeout: 500 });
      }).toPass();
    },
  },
  createBodyScene('bodies-planet', 'Mars'),
  createBodyScene('bodies-giant-planet', 'Saturn'),
  createBodyScene('bodies-moon', 'Ganymede'),
  createBodyScene('bodies-sun', 'Sun'),
  createBodyScene('bodies-dwarf-planet', 'Haumea'),
  createBodyScene('bodies-copied', 'Earth', page => pressButton(page, /^Mass, /)),
  createBodyScene('bodies-recent', 'Titan', async page => {
    await pressButton(page, /^Saturn, /);
    await pressButton(page, 'Back');
    await pressButton(page, 'Back');
    await typeQuery(page, '');
  }),
];
