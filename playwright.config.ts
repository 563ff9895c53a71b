import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './scripts/chromium';

const port = 4173;

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'dot',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    launchOptions: getLaunchOptions(),
    actionTimeout: 15_000,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    permissions: ['clipboard-read', 'clipboard-write'],
  },
  projects: [
    { name: 'browser', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.ts' },
  ],
  webServer: {
    command: `vite build --logLevel error && vite preview --host 127.0.0.1 --port ${port} --strictPort`,
    port,
  },
});
