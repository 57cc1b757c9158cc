import QRCode from 'qrcode';
import { html, Html, printablePage } from '../documents/html';
import { labelCorner, labelFace, labelSheets, type Labelled, type LabelSetup } from './layout';

const QUIET_MODULES = 4;
const LABELS_AT_A_TIME = 50;
// A sheet exactly as tall as its paper can round up and spill onto a blank page.
const ROUNDING_MM = 0.5;

const mm = (length: number): string => `${Number(length.toFixed(3))}mm`;

function sheetCss({ stock }: LabelSetup): string {
  const { paper, label } = stock;
  const { margin, code, textWidth, small } = labelFace(stock, '');
  return `
@page { size: ${mm(paper.width)} ${mm(paper.height)}; margin: 0; }
body { margin: 0; font: ${mm(small)}/1.2 Arial, Helvetica, sans-serif; color: #000; }
.sheet { position: relative; width: ${mm(paper.width)}; height: ${mm(paper.height - ROUNDING_MM)}; overflow: hidden; }
.sheet + .sheet { break-before: page; }
.label { position: absolute; display: flex; align-items: center; overflow: hidden; width: ${mm(label.width)}; height: ${mm(label.height)}; }
svg { flex: none; width: ${mm(code)}; height: ${mm(code)}; margin-left: ${mm(margin)}; }
.words { width: ${mm(textWidth)}; overflow-wrap: anywhere; }
b { display: block; margin: 0.5mm 0; }
p { margin: 0; display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 2; overflow: hidden; }`;
}

async function labelHtml({ tag, name, qrValue }: Labelled, position: number, owner: string, setup: LabelSetup) {
  const { left, top } = labelCorner(setup.stock, position);
  const code = new Html(await QRCode.toString(qrValue, { type: 'svg', margin: QUIET_MODULES }));
  const words = html`<p>${owner}</p><b style="font-size:${mm(labelFace(setup.stock, tag).tagSize)}">${tag}</b><p>${name}</p>`;
  return html`<div class="label" style="left:${mm(left + setup.right)};top:${mm(top + setup.down)}">${code}<div class="words">${words}</div></div>`;
}

/**
 * The sheets as a page to print at full size. It holds no script and fetches nothing.
 * A thousand codes take seconds to draw, so now and then it says how many are done, and waits for the answer.
 */
export async function labelsAsHtml(
  assets: readonly Labelled[],
  owner: string,
  setup: LabelSetup,
  onProgress?: (done: number) => Promise<void>,
): Promise<string> {
  const sheets: Html[] = [];
  let done = 0;
  for (const sheet of labelSheets(assets, setup)) {
    const labels: Html[] = [];
    for (const [position, asset] of sheet.entries()) {
      if (!asset) continue;
      labels.push(await labelHtml(asset, position, owner, setup));
      if (++done % LABELS_AT_A_TIME === 0) await onProgress?.(done);
    }
    sheets.push(html`<div class="sheet">${labels}</div>`);
  }
  return printablePage('Asset labels', sheetCss(setup), html`${sheets}`);
}
