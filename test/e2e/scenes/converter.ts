import type { Page } from '@playwright/test';
import { getField, openTool, pressButton, selectRadio, typeQuery } from '../pageActions';
import type { Scene } from '../scene';

export async function convertValue(page: Page, category: string, text: string) {
  await openTool(page, 'Converter');
  await selectRadio(page, category);
  await getField(page, /^From /).fill(text);
}

export const converterScenes: Scene[] = [
  { name: 'converter-empty', open: page => openTool(page, 'Converter') },
  { name: 'converter-typing', open: page => convertValue(page, 'Energy', '1') },
  { name: 'converter-error', open: page => convertValue(page, 'Temperature', '−300') },
  {
    name: 'converter-unit-sheet',
    open: async page => {
      await convertValue(page, 'Length', '6');
      await pressButton(page, /^Convert to/);
    },
  },
  {
    name: 'converter-categories',
    open: async page => {
      await openTool(page, 'Converter');
      await pressButton(page, 'All categories');
    },
  },
  {
    name: 'converter-from-search',
    open: async page => {
      await typeQuery(page, 'kilometre per second per megaparsec');
      await pressButton(page, /^kilometre per second per megaparsec/i);
    },
  },
];
