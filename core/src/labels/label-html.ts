import QRCode from 'qrcode';
import { html, Html, printablePage } from '../documents/html';
import { labelCorner, labelFace, labelSheets, type Labelled, type LabelSetup } from './layout';

const QUIET_MODULES = 4;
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

/** The sheets as a page to print at full size. It holds no script and fetches nothing. */
export async function labelsAsHtml(assets: readonly Labelled[], owner: string, setup: LabelSetup): Promise<string> {
  const sheets = labelSheets(assets, setup).map(async (sheet) => {
    const labels = await Promise.all(sheet.map(async (asset, at) => asset && labelHtml(asset, at, owner, setup)));
    return html`<div class="sheet">${labels}</div>`;
  });
  return printablePage('Asset labels', sheetCss(setup), html`${await Promise.all(sheets)}`);
}
