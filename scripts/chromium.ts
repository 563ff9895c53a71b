import { chromium, type Browser, type LaunchOptions } from '@playwright/test';
import { existsSync } from 'node:fs';
import path from 'node:path';

function findChromiumPath(): string {
  const chromiumPath =
    process.env.CHROMIUM_PATH ??
    (process.env.PATH ?? '')
      .split(path.delimiter)
      .map(directory => path.join(directory, 'chromium'))
      .find(candidatePath => existsSync(candidatePath));
  if (!chromiumPath) throw new Error('"chromium" is not on PATH, and CHROMIUM_PATH is not set');
  return chromiumPath;
}

export function getLaunchOptions(): LaunchOptions {
  // Phones do not hint fonts, and hinting changes text widths.
  return {
    executablePath: findChromiumPath(),
    args: ['--font-render-hinting=none', '--disable-gpu'],
  };
}

export function launchChromium(): Promise<Browser> {
  return chromium.launch(getLaunchOptions());
}
