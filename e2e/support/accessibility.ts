import axe from 'axe-core';
import type { Person } from './browser';

export const SMALL_PHONE = { width: 360, height: 740 };

/** What axe finds serious on the screen as it stands, and any words that show a slip in the code. */
export async function faultsOn({ page }: Person): Promise<string[]> {
  if (!(await page.evaluate(() => 'axe' in globalThis))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>(`axe.run({ resultTypes: ['violations'] })`);
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  const words = await page.locator('body').innerText();
  return [
    ...serious.map(({ id, nodes }) => `${id}: ${nodes[0]?.html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200)}`),
    ...(words.match(/Something went wrong|undefined|NaN|\[object Object\]/g) ?? []),
  ];
}

/** Doubles the browser's font size setting, which enlarges text and nothing else, as a phone's font scale does. */
export async function doubleTextSize({ page }: Person): Promise<void> {
  const browser = await page.context().newCDPSession(page);
  await browser.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  await page.reload();
  await page.getByRole('main').getByRole('heading').first().waitFor();
}

/** Text that is cut off where no scrolling would show it, and words that are broken for want of room. */
export function clippedText({ page }: Person): Promise<string[]> {
  return page.evaluate(`(() => {
    const SLACK = 3;
    const isCut = (box, element, overflow, start, end) => {
      for (let around = element; around; around = around.parentElement) {
        const handling = getComputedStyle(around)[overflow];
        if (handling === 'auto' || handling === 'scroll') return false;
        const frame = around.getBoundingClientRect();
        if (handling === 'hidden' && (box[start] < frame[start] - SLACK || box[end] > frame[end] + SLACK)) return true;
      }
      return false;
    };
    const found = new Set();
    const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    const range = document.createRange();
    while (texts.nextNode()) {
      const { data, parentElement: element } = texts.currentNode;
      if (!data.trim() || !element.checkVisibility() || element.closest('[aria-hidden=true], [role=img], .leaflet-container')) continue;
      range.selectNodeContents(texts.currentNode);
      const box = range.getBoundingClientRect();
      if (isCut(box, element, 'overflowX', 'left', 'right') || isCut(box, element, 'overflowY', 'top', 'bottom'))
        found.add('cut off: ' + data);
      for (const word of data.matchAll(/(?<!\\S)\\p{L}{2,12}(?![\\p{L}@-])/gu)) {
        range.setStart(texts.currentNode, word.index);
        range.setEnd(texts.currentNode, word.index + word[0].length);
        // A word whose letters come from several fonts has several boxes on one line.
        const [first, ...others] = [...range.getClientRects()].filter(({ width }) => width > 0);
        if (others.some(({ top }) => top > first.top + first.height / 2)) found.add('broken: ' + word[0]);
      }
    }
    return [...found];
  })()`);
}
