import type { TFunction } from 'i18next';
import type { Browser, ElementHandle, Page } from 'puppeteer-core';

import { DEVICES } from './devices';
import type { DeviceName } from './devices';
import { createI18n } from '../../src/locales/createI18n';
import type { Language } from '../../src/locales/languages';

export interface DriverOptions {
  device?: DeviceName;
  language?: Language;
  fontScale?: number;
  pixelRatio?: number;
}

/** Operates the browser preview with real touch input, in a fresh profile. */
export class AppDriver {
  /** Uncaught exceptions of the page. */
  readonly errors: unknown[] = [];

  private constructor(
    readonly page: Page,
    /** Translates into the page's language. */
    readonly t: TFunction,
    private readonly url: string,
  ) {
    page.on('pageerror', (error) => this.errors.push(error));
  }

  static async create(browser: Browser, url: string, options: DriverOptions = {}) {
    const { device = 'medium', language = 'en', fontScale = 1, pixelRatio = 1 } = options;
    const { width, height, safeAreaInsets } = DEVICES[device];
    const page = await (await browser.createBrowserContext()).newPage();
    page.setDefaultTimeout(60_000);
    await page.setViewport({
      width,
      height,
      deviceScaleFactor: pixelRatio,
      isMobile: true,
      hasTouch: true,
    });
    const session = await page.createCDPSession();
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });
    await session.send('Emulation.setUserAgentOverride', {
      userAgent: await browser.userAgent(),
      acceptLanguage: language,
    });
    await page.evaluateOnNewDocument((percentage) => {
      const sheet = new CSSStyleSheet();
      sheet.replaceSync(`html, input { text-size-adjust: ${percentage}% !important; }`);
      document.adoptedStyleSheets = [sheet];
    }, fontScale * 100);
    return new AppDriver(page, createI18n(language).t, url);
  }

  /** Loads the app, and keeps stored data. `query` configures the stand-ins in `dev/`. */
  async startApp(query: Record<string, string> = {}): Promise<void> {
    await this.page.goto(`${this.url}/?${new URLSearchParams(query)}`);
    await this.page.waitForSelector('[role="tab"]');
  }

  /** Taps the visible control with this accessible name, once it is enabled. */
  async tapControl(name: string, role = 'button'): Promise<void> {
    await this.tapElement(`[role="${role}"][aria-label=${JSON.stringify(name)}]`);
  }

  async tapControlByPrefix(namePrefix: string, role = 'button'): Promise<void> {
    await this.tapElement(`[role="${role}"][aria-label^=${JSON.stringify(namePrefix)}]`);
  }

  async tapControlBySubstring(nameSubstring: string): Promise<void> {
    await this.tapElement(`[role="button"][aria-label*=${JSON.stringify(nameSubstring)}]`);
  }

  async waitForText(text: string): Promise<void> {
    await this.waitUntil(
      `text "${text}"`,
      (expected) => document.body.innerText.includes(expected),
      text,
    );
  }

  getVisibleText(): Promise<string> {
    return this.page.evaluate(() => document.body.innerText);
  }

  close(): Promise<void> {
    return this.page.browserContext().close();
  }

  /** On a timeout, the error names `description` and includes the page's text. */
  private async waitUntil(
    description: string,
    evaluate: (argument: string) => unknown,
    argument: string,
  ) {
    try {
      return await this.page.waitForFunction(evaluate, {}, argument);
    } catch (cause) {
      throw new Error(`Expected ${description}, received:\n${await this.getVisibleText()}`, {
        cause,
      });
    }
  }

  private async tapElement(selector: string): Promise<void> {
    // Covered screens stay in the document, and a dialog comes last in it.
    const element = await this.waitUntil(
      selector,
      (query) =>
        Array.from(document.querySelectorAll(`${query}:not([aria-disabled="true"])`))
          .filter(
            (candidate) =>
              candidate.checkVisibility() && !candidate.closest('[aria-hidden="true"]'),
          )
          .pop(),
      selector,
    );
    await (element as ElementHandle).tap();
  }
}
