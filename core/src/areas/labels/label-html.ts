import { html, type Html, printablePage } from '../../documents/html';
import { t } from '../../language/translate';
import { labelCode } from './label-code';
import { drawLabels, type LabelRun, type PlacedLabel } from './label-run';
import { labelFace, LINE_HEIGHT, TAG_GAP, type LabelSetup } from './layout';

// A sheet exactly as tall as its paper can round up and spill onto a blank page.
const ROUNDING_MM = 0.5;

const mm = (length: number): string => `${Number(length.toFixed(3))}mm`;

function sheetCss({ stock }: LabelSetup): string {
  const { paper, label } = stock;
  const { margin, code, textWidth, small } = labelFace(stock, '');
  return String.raw`
@page { size: ${mm(paper.width)} ${mm(paper.height)}; margin: 0; }
body { margin: 0; font: ${mm(small)}/${LINE_HEIGHT} Arial, Helvetica, sans-serif; color: #000; }
.sheet { position: relative; width: ${mm(paper.width)}; height: ${mm(paper.height - ROUNDING_MM)}; overflow: hidden; }
.sheet + .sheet { break-before: page; }
.label { position: absolute; display: flex; align-items: center; overflow: hidden; width: ${mm(label.width)}; height: ${mm(label.height)}; }
svg { flex: none; width: ${mm(code)}; height: ${mm(code)}; margin-left: ${mm(margin)}; }
.words { width: ${mm(textWidth)}; overflow-wrap: anywhere; }
b { display: block; margin: ${mm(TAG_GAP)} 0; }
p { margin: 0; display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 2; overflow: hidden; }`;
}

function labelHtml({ asset: { tag, name, qrValue }, left, top }: PlacedLabel, { owner, setup }: LabelRun): Html {
  const { modules, bars } = labelCode(qrValue);
  const path = bars.map(({ row, column, length }) => `M${column} ${row}h${length}v1h-${length}z`).join('');
  const code = html`<svg viewBox="0 0 ${modules} ${modules}" shape-rendering="crispEdges"><path d="${path}"/></svg>`;
  const words = html`<p>${owner}</p><b style="font-size:${mm(labelFace(setup.stock, tag).tagSize)}">${tag}</b><p>${name}</p>`;
  return html`<div class="label" style="left:${mm(left)};top:${mm(top)}">${code}<div class="words">${words}</div></div>`;
}

/** The sheets as a page for a phone to print at full size. It holds no script and fetches nothing. */
export async function labelsAsHtml(run: LabelRun): Promise<string> {
  const sheets: Html[][] = [];
  await drawLabels(run, (label) => (sheets[label.sheet] ??= []).push(labelHtml(label, run)));
  const body = html`${sheets.map((labels) => html`<div class="sheet">${labels}</div>`)}`;
  return printablePage(t('Asset labels'), sheetCss(run.setup), body);
}
