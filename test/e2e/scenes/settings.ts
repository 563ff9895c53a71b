import { openTab, pressButton } from '../pageActions';
import type { Scene } from '../scene';

function createSettingsScene(name: string, ...buttonNames: (string | RegExp)[]): Scene {
  return {
    name,
    open: async page => {
      await openTab(page, 'Settings');
      for (const buttonName of buttonNames) await pressButton(page, buttonName);
    },
  };
}

export const settingsScenes: Scene[] = [
  {
    name: 'settings-offline',
    query: 'offline',
    open: async page => {
      await openTab(page, 'Settings');
      await page.getByRole('link', { name: 'View source' }).click();
    },
  },
  createSettingsScene('settings-clear-data', /^Clear all my data/),
  createSettingsScene('settings-about', 'Licence and data sources'),
  createSettingsScene('settings-licence', 'Licence and data sources', /^Joulekit/),
];
