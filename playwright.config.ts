import { execSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

const port = Number(process.env.E2E_PORT ?? 4173);
const chromium = process.env.CHROMIUM ?? execSync('command -v chromium').toString().trim();

export default defineConfig({
  projects: [{ name: 'e2e', testDir: 'e2e' }],
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: true,
  fullyParallel: true,
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 1,
    hasTouch: true,
    actionTimeout: 15_000,
    launchOptions: { executablePath: chromium },
  },
  webServer: { command: `sirv dist/web --host 127.0.0.1 --port ${port} --quiet`, port },
});
