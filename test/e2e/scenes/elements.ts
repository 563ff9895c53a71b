import type { Page } from '@playwright/test';
import { getButton, openTool, pressButton, selectRadio, typeQuery } from '../pageActions';
import type { Scene } from '../scene';

/** The default layout depends on the font scale, so this switches only where it must. */
async function openPeriodicTable(page: Page, layout: 'table' | 'list') {
  await openTool(page, 'Periodic Table');
  await getButton(page, /^Show as a /).waitFor();
  const layoutButton = getButton(page, `Show as a ${layout}`);
  if (await layoutButton.isVisible()) await layoutButton.click();
}

async function searchElements(page: Page, query: string) {
  await openTool(page, 'Periodic Table');
  await pressButton(page, 'Search');
  await typeQuery(page, query);
}

async function openSearchResult(page: Page, name: string) {
  await typeQuery(page, name);
  await getButton(page, new RegExp(`^${name}, `))
    .first()
    .click();
}

export const elementsScenes: Scene[] = [
  { name: 'elements-table', open: page => openPeriodicTable(page, 'table') },
  {
    name: 'elements-highlighted',
    open: async page => {
      await openPeriodicTable(page, 'table');
      await selectRadio(page, 'Metalloid');
    },
  },
  { name: 'elements-list', open: page => openPeriodicTable(page, 'list') },
  { name: 'elements-search', open: page => searchElements(page, 'lanthanide') },
  { name: 'elements-no-matches', open: page => searchElements(page, '119') },
  { name: 'element-iron', open: page => openSearchResult(page, 'Iron') },
  { name: 'element-helium', open: page => openSearchResult(page, 'Helium') },
  { name: 'element-predicted', open: page => openSearchResult(page, 'Darmstadtium') },
  {
    name: 'greek-copied',
    open: async page => {
      await openTool(page, 'Greek Alphabet');
      await pressButton(page, /^Copy α/);
    },
  },
  { name: 'greek-highlighted', open: page => openSearchResult(page, 'Lambda') },
];
