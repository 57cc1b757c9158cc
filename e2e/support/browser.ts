import { mkdirSync } from 'node:fs';
import { setTimeout as pause } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { chromium, type Browser, type BrowserContextOptions, type Locator, type Page } from 'playwright-core';
import { DOUBLE_TAP } from '../../app/src/components/ui/double-tap';
import { findBrowser } from './find-browser.js';

export const WEB_ROOT = fileURLToPath(new URL('../../dist/web', import.meta.url));
const SCREENSHOTS = fileURLToPath(new URL('../screenshots', import.meta.url));

const PATIENCE_MS = 30_000;
const SECOND_TAP_MS = 200;
// A control can still shift between being measured and being tapped.
const AIM_SLACK = 40;

const PHONE = { width: 390, height: 844 };
export const DESKTOP = { width: 1440, height: 900 };

interface BrowserNeeds {
  /** A Y4M video that the browser shows in place of a camera. */
  camera?: string;
  /** Chromium's headless shell runs these tests in about half the time, but shows no PDF. */
  whole?: boolean;
}

export function launchBrowser({ camera, whole = !!camera }: BrowserNeeds = {}): Promise<Browser> {
  const cameraFlags = ['--use-fake-ui-for-media-stream', '--use-fake-device-for-media-stream'];
  return chromium.launch({
    executablePath: whole ? findBrowser() : findBrowser('chromium-headless-shell'),
    // A scrollbar takes room from what it scrolls, as it does on most desktops.
    ignoreDefaultArgs: ['--hide-scrollbars'],
    args: ['--disable-quic', ...(camera ? [...cameraFlags, `--use-file-for-fake-video-capture=${camera}`] : [])],
  });
}

/** One person at one browser. It finds things as they would: by what is written on them. */
export class Person {
  /** Uncaught errors of the page, and what its security policy blocked. The harness fails a test that leaves any. */
  readonly errors: string[] = [];
  private lastTap = { x: 0, y: 0, at: 0 };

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

  /** A button, checkbox, radio or table row: the one with exactly this name, or else the first whose name holds it. */
  private async control(name: string | RegExp): Promise<Locator> {
    const named = (within: Page | Locator, exact: boolean) =>
      within
        .getByRole('button', { name, exact })
        .or(within.getByRole('checkbox', { name, exact }))
        .or(within.getByRole('radio', { name, exact }))
        .or(within.getByRole('rowgroup').getByRole('row', { name, exact }));
    // Which sheet is in front can change while we wait, so each short try looks afresh.
    for (const deadline = Date.now() + PATIENCE_MS; ;) {
      const front = await this.front();
      const exact = named(front, true);
      const target = ((await exact.count()) > 0 ? exact : named(front, false)).first();
      const ready = await target.click({ trial: true, timeout: 2000 }).then(
        () => true,
        () => false,
      );
      if (ready) return target;
      if (Date.now() > deadline) throw await this.missing(`to tap ${name}`);
    }
  }

  /** Gives the middle of a control once a tap there would be a new one, and not the second of a double tap. */
  private async aimAt(target: Locator): Promise<{ x: number; y: number }> {
    const box = (await target.boundingBox()) ?? { ...this.lastTap, width: 0, height: 0 };
    const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
    if (Math.hypot(x - this.lastTap.x, y - this.lastTap.y) < DOUBLE_TAP.points + AIM_SLACK)
      await pause(Math.max(0, this.lastTap.at + DOUBLE_TAP.ms - Date.now()));
    return { x, y };
  }

  /** Taps a control by its name, or whatever a locator finds. Use it in place of `click`. */
  async tap(what: string | RegExp | Locator): Promise<void> {
    const target = typeof what === 'string' || what instanceof RegExp ? await this.control(what) : what;
    if (target === what) await target.click({ trial: true });
    const spot = await this.aimAt(target);
    await target.click();
    this.lastTap = { ...spot, at: Date.now() };
  }

  /** Taps twice on one spot, whatever has come to lie there by the second time. */
  async doubleTap(name: string | RegExp): Promise<void> {
    const spot = await this.aimAt(await this.control(name));
    // The touches carry their own times, so that a busy machine can't draw them apart.
    const input = await this.page.context().newCDPSession(this.page);
    const start = Date.now();
    for (const after of [0, SECOND_TAP_MS]) {
      await pause(after);
      const click = { ...spot, button: 'left', clickCount: 1, timestamp: (start + after) / 1000 } as const;
      await input.send('Input.dispatchMouseEvent', { type: 'mousePressed', ...click });
      await input.send('Input.dispatchMouseEvent', { type: 'mouseReleased', ...click });
    }
    this.lastTap = { ...spot, at: Date.now() };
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
    await this.tap(this.page.getByRole('button', { name: new RegExp(`^${label}(:|$)`) }).last());
    await this.tap(this.page.getByRole('radio', { name: option }).last());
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
  async goOffline(banner = 'Offline'): Promise<void> {
    await this.page.waitForFunction(() => navigator.serviceWorker.controller !== null);
    await this.page.context().setOffline(true);
    await this.sees(new RegExp(`^${banner}`));
  }

  /** Reconnects, and waits until nothing is pending. */
  async goOnline(banner = 'Offline'): Promise<void> {
    await this.page.context().setOffline(false);
    await this.stopsSeeing(new RegExp(`^${banner}`));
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
