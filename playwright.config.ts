import { defineConfig } from '@playwright/test';
import { CHROMIUM_LAUNCH_OPTIONS, VIEWPORTS } from './e2e/support/chromium';

const port = Number(process.env.PREVIEW_PORT ?? 4173);

export default defineConfig({
    testDir: 'e2e',
    fullyParallel: true,
    forbidOnly: Boolean(process.env.CI),
    retries: process.env.CI ? 1 : 0,
    timeout: 120_000,
    expect: { timeout: 15_000 },
    reporter: 'list',
    use: {
        baseURL: `http://127.0.0.1:${port}`,
        viewport: VIEWPORTS.phone,
        hasTouch: true,
        actionTimeout: 30_000,
        launchOptions: CHROMIUM_LAUNCH_OPTIONS,
    },
    webServer: { command: `npx sirv dev/dist --single --dev --quiet --host 127.0.0.1 --port ${port}`, port },
});
