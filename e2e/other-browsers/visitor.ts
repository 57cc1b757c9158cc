import { setTimeout as pause } from 'node:timers/promises';
import { expect } from 'vitest';
import { DOUBLE_TAP } from '../../app/src/components/ui/double-tap';
import type { Engine } from './engines';

/** In the page: the middle of the control with this name in the front sheet or screen, once a click would reach it. */
const spotOf = (selector: string, name: string) => `(() => {
  const name = ${JSON.stringify(name)};
  const nameOf = (each) => (each.getAttribute('aria-label') ?? each.innerText).replace(/[\\s\\p{Co}]+/gu, ' ').trim();
  const front = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document;
  const shown = [...front.querySelectorAll('${selector}')].filter((each) => each.checkVisibility());
  const control = shown.find((each) => nameOf(each) === name) ?? shown.find((each) => nameOf(each).includes(name));
  if (!control) return null;
  control.scrollIntoView({ block: 'center' });
  const { left, top, width, height } = control.getBoundingClientRect();
  const [x, y] = [Math.round(left + width / 2), Math.round(top + height / 2)];
  return control.contains(document.elementFromPoint(x, y)) ? [x, y] : null;
})()`;

/** What `Person` is for Chromium: someone who finds things by what is written on them. */
export class Visitor {
  constructor(readonly engine: Engine) {}

  private words = () => this.engine.evaluate<string>('document.body.innerText');

  private async click(selector: string, name: string): Promise<void> {
    await pause(DOUBLE_TAP.ms);
    let spot: [number, number] | null = null;
    const look = async () =>
      (spot = await this.engine.evaluate(spotOf(selector, name))) ? name : [await this.words()];
    await expect.poll(look).toBe(name);
    await this.engine.click(...spot!);
  }

  async tap(...names: string[]): Promise<void> {
    for (const name of names) await this.click('[role=button], [role=checkbox], [role=radio]', name);
  }

  async type(values: Record<string, string>): Promise<void> {
    for (const [label, text] of Object.entries(values)) {
      await this.click('input, textarea', label);
      await this.engine.type(text);
    }
  }

  async sees(text: string): Promise<void> {
    await expect.poll(this.words).toContain(text);
  }

  /** Taps a button that opens the file picker, which is outside the driver's reach, and answers in its place. */
  async upload(button: string, name: string, content: Buffer): Promise<void> {
    await this.engine.evaluate(`addEventListener('click', (event) => {
      if (event.target.type !== 'file') return;
      event.preventDefault();
      const chosen = new DataTransfer();
      chosen.items.add(new File([new Uint8Array([${content.join()}])], ${JSON.stringify(name)}));
      event.target.files = chosen.files;
      event.target.dispatchEvent(new Event('change'));
    }, true)`);
    await this.tap(button);
  }

  /** Taps a button that saves a file, and gives the file. */
  async download(button: string): Promise<Buffer> {
    await this.engine.evaluate(`void (window.saved = new Promise((save) => {
      HTMLAnchorElement.prototype.click = function () { save(this.href); };
    }))`);
    await this.tap(button);
    const read = `saved.then(fetch).then((reply) => reply.arrayBuffer()).then((bytes) => new Uint8Array(bytes).join())`;
    return Buffer.from((await this.engine.evaluate<string>(read)).split(',').map(Number));
  }
}
