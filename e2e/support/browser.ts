import { mkdirSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { chromium, type Browser, type BrowserContextOptions, type Locator, type Page } from 'playwright-core';
import { findBrowser } from './find-browser.js';

export const WEB_ROOT = fileURLToPath(new URL('../../dist/web', import.meta.url));
const SCREENSHOTS = fileURLToPath(new URL('../screenshots', import.meta.url));

const PATIENCE_MS = 30_000;

const PHONE = { width: 390, height: 844 };
export const DESKTOP = { width: 1440, height: 900 };

/** `camera` is a Y4M video that the browser shows in place of a camera. */
export function launchBrowser(camera?: string): Promise<Browser> {
  const cameraFlags = ['--use-fake-ui-for-media-stream', '--use-fake-device-for-media-stream'];
  return chromium.launch({
    executablePath: findBrowser(),
    args: ['--disable-quic', ...(camera ? [...cameraFlags, `--use-file-for-fake-video-capture=${camera}`] : [])],
  });
}

/** One person at one browser. It finds things as they would: by what is written on them. */
export class Person {
  /** Uncaught errors of the page, and what its security policy blocked. The harness fails a test that leaves any. */
  readonly errors: string[] = [];

  constructor(
    readonly page: Page,
    readonly url: string,
  ) {
    page.setDefaultTimeout(PATIENCE_MS);
    page.on('console', (message) => {
      if (message.text().includes('Content Security Policy')) this.errors.push(message.text());
    });
    page.on('pageerror', (error) => this.errors.push(error.stack ?? error.message));
  }

  static async arrive(browser: Browser, url: string, options?: BrowserContextOptions): Promise<Person> {
    const context = await browser.newContext({ viewport: PHONE, locale: 'en-GB', reducedMotion: 'reduce', ...options });
    return new Person(await context.newPage(), url);
  }

  async open(path: string): Promise<void> {
    await this.page.goto(this.url + path);
  }

  /** The topmost sheet or dialog, or else the page. */
  private async front(): Promise<Page | Locator> {
    const sheets = this.page.locator('[aria-modal="true"]');
    return (await sheets.count()) > 0 ? sheets.last() : this.page;
  }

  /** A button, checkbox or radio: the one with exactly this name, or else the first whose name holds it. */
  async tap(name: string | RegExp): Promise<void> {
    const named = (within: Page | Locator, exact: boolean) =>
      within
        .getByRole('button', { name, exact })
        .or(within.getByRole('checkbox', { name, exact }))
        .or(within.getByRole('radio', { name, exact }));
    // Which sheet is in front can change while we wait, so each short try looks afresh.
    for (const deadline = Date.now() + PATIENCE_MS; ;) {
      const front = await this.front();
      const exact = named(front, true);
      const target = ((await exact.count()) > 0 ? exact : named(front, false)).first();
      const ready = await target.click({ trial: true, timeout: 2000 }).then(
        () => true,
        () => false,
      );
      if (ready) return target.click();
      if (Date.now() > deadline) throw await this.missing(`to tap ${name}`);
    }
  }

  private async missing(expectation: string): Promise<Error> {
    return new Error(`Expected ${expectation}, but the screen says:\n${await this.page.locator('body').innerText()}`);
  }

  field(label: string): Locator {
    return this.page
      .getByLabel(label, { exact: true })
      .and(this.page.locator('input, textarea, select'))
      .filter({ visible: true })
      .last();
  }

  async fill(values: Record<string, string>): Promise<void> {
    for (const [label, value] of Object.entries(values)) await this.field(label).fill(value);
  }

  /** Opens a choice's sheet and picks an option. */
  async choose(label: string, option: string): Promise<void> {
    await this.page
      .getByRole('button', { name: new RegExp(`^${label}(:|$)`) })
      .last()
      .click();
    await this.page.getByRole('radio', { name: option }).last().click();
  }

  text(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true });
  }

  /** Waits until the text is on screen, and fails with what is there instead if it never comes. */
  async sees(text: string | RegExp): Promise<void> {
    await this.text(text)
      .first()
      .waitFor()
      .catch(async () => {
        throw await this.missing(`to see ${text}`);
      });
  }

  async stopsSeeing(text: string | RegExp): Promise<void> {
    await this.text(text).first().waitFor({ state: 'detached' });
  }

  /** Waits until the app can start without a network, and then cuts it. */
  async goOffline(): Promise<void> {
    await this.page.waitForFunction(() => navigator.serviceWorker.controller !== null);
    await this.page.context().setOffline(true);
    await this.sees(/^Offline/);
  }

  /** Reconnects, and waits until nothing is pending. */
  async goOnline(): Promise<void> {
    await this.page.context().setOffline(false);
    await this.stopsSeeing(/^Offline/);
    await this.page.waitForFunction(() =>
      Object.entries(localStorage).every(
        ([key, entry]) =>
          !key.startsWith('queue:') || JSON.parse(entry).state !== 'pending' || JSON.parse(entry).needs.length > 0,
      ),
    );
  }

  async screenshot(name: string): Promise<void> {
    mkdirSync(SCREENSHOTS, { recursive: true });
    await this.page.evaluate(() => document.fonts.ready);
    await this.page.screenshot({ path: `${SCREENSHOTS}/${name}.png` });
  }
}
