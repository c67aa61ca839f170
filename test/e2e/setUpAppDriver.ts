import { AppDriver } from '../../tools/harness/AppDriver';
import { launchBrowser } from '../../tools/harness/browser';
import { startPreviewServer } from '../../tools/harness/server';

/** Registers the hooks that give each test a fresh profile, and fail it on an uncaught exception. */
export function setUpAppDriver(): () => AppDriver {
  let server;
  let browser;
  let app: AppDriver;

  beforeAll(async () => {
    server = await startPreviewServer();
    browser = await launchBrowser();
  });
  beforeEach(async () => {
    app = await AppDriver.create(browser, server.url);
  });
  afterEach(async () => {
    await app.close();
    expect(app.errors).toEqual([]);
  });
  afterAll(async () => {
    await browser.close();
    server.close();
  });
  return () => app;
}
