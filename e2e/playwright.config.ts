import { defineConfig } from '@playwright/test';
import { chromiumOptions, PHONE_SCREEN } from './chromium';

const PORT = 5199;
const baseURL = `http://127.0.0.1:${PORT}`;

export default defineConfig({
  outputDir: '../test-results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 60_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL,
    viewport: PHONE_SCREEN,
    timezoneId: 'Europe/Lisbon',
    launchOptions: chromiumOptions(),
    screenshot: 'only-on-failure',
  },
  webServer: {
    // e2e holds no packages, so only the samples are offered.
    command: `npm run dev -- --optimised --port ${PORT} --packages e2e`,
    cwd: '..',
    url: baseURL,
    timeout: 180_000,
  },
});
