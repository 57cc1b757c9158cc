import type { Records } from '../records/types';
import { html, printablePage, type Html } from './html';
import { signatureHtml, type Signature } from './signature';
import { cellText, isNumeric, type Cell, type Table } from './table';

/** A line that has been signed on. `caption` says in what capacity, and when. */
export interface SignedLine {
  caption: string;
  signature: Signature;
}

export interface PrintedDocument {
  title: string;
  subtitle?: string;
  facts?: readonly (readonly [label: string, value: string])[];
  /** Shown between the facts and the tables: a chart, for instance. */
  figure?: Html;
  tables: readonly Table[];
  /** The organisation's own words, above the signatures. */
  wording?: string | null;
  /** A picture's `data:` address. */
  crest?: string | null;
  /** Comes after the signatures, and so is not signed for. */
  annex?: Table;
  /** A text is the caption of an empty line to sign on. */
  signatures?: readonly (string | SignedLine)[];
}

export const DOCUMENT_MARGIN_MM = 16;

const CSS = String.raw`
@page { margin: ${DOCUMENT_MARGIN_MM}mm; }
body { font: 10pt/1.4 system-ui, sans-serif; color: #1f2937; margin: 0; }
header { display: flow-root; border-bottom: 2pt solid #0077b6; padding-bottom: 3mm; margin-bottom: 5mm; }
header img { float: left; max-height: 20mm; max-width: 45mm; margin-right: 5mm; }
header p { margin: 0; color: #4b5563; }
h1 { font-size: 18pt; margin: 1mm 0; }
h2 { font-size: 12pt; margin: 7mm 0 2mm; break-after: avoid; }
dl { display: grid; grid-template-columns: auto 1fr auto 1fr; gap: 1mm 4mm; margin: 0 0 5mm; }
dt { color: #4b5563; }
dd { margin: 0; font-weight: 600; overflow-wrap: anywhere; }
table { width: 100%; border-collapse: collapse; }
th, td { text-align: left; vertical-align: top; padding: 1.2mm 2mm; border-bottom: 0.5pt solid #d1d5db; overflow-wrap: break-word; }
th, .totals td { font-weight: 700; background: #f1f5f9; }
tr, table.short { break-inside: avoid; }
.number { text-align: right; }
td.number, td.date { white-space: nowrap; }
.wide th, .wide td { padding: 1mm; }
.wording { white-space: pre-wrap; overflow-wrap: anywhere; margin: 7mm 0 0; }
.signatures { display: flex; gap: 12mm; margin-top: 6mm; break-inside: avoid; }
.signatures div { flex: 1; min-width: 0; overflow-wrap: anywhere; }
.signatures p { margin: 0; border-top: 0.75pt solid; padding-top: 1mm; }
.mark { display: flex; align-items: flex-end; height: 24mm; max-width: 100%; }
.typed { font: italic 16pt serif; }`;

const MOST_ROWS_KEPT_TOGETHER = 12;
const MOST_COLUMNS_IN_FULL_TYPE = 6;
const styleOf = ({ columns, small }: Table) => (small || columns.length > MOST_COLUMNS_IN_FULL_TYPE ? 'wide' : 'usual');

/** In points. */
const PAGE_WIDTH = 504;
const LEAST_TYPE = 5;
const SIZES = { usual: { type: 10, padding: 12 }, wide: { type: 8, padding: 6 } };
/** Of the type's size, for a bold letter of a broad font. */
const LETTER_WIDTH = 0.68;

/** The largest type in which no figure or word is broken. Languages and currencies differ much in length. */
function typeToFit(table: Table, lines: readonly (readonly string[])[]): number {
  const { columns } = table;
  const longest = (texts: string[]) => texts.reduce((most, { length }) => Math.max(most, length), 0);
  const letters = columns.reduce((sum, column, at) => {
    const texts = lines.map((line) => line[at] ?? '');
    const pieces = isNumeric(column) || column.kind === 'date' ? texts : texts.flatMap((text) => text.split(' '));
    return sum + longest(pieces.concat(column.title.split(' ')));
  }, 0);
  const { type, padding } = SIZES[styleOf(table)];
  const fitting = (PAGE_WIDTH - columns.length * padding) / (letters * LETTER_WIDTH);
  return Math.max(LEAST_TYPE, Math.min(type, Math.floor(fitting * 10) / 10));
}

function columnWidths(shares: readonly number[]): Html {
  const whole = shares.reduce((sum, share) => sum + share, 0);
  return html`<colgroup>${shares.map((share) => html`<col style="width: ${Math.round((100 * share) / whole)}%" />`)}</colgroup>`;
}

function tableHtml(table: Table, currency: string): Html {
  const { title, columns, shares, rows, totals } = table;
  const aligned = columns.map((column) => (isNumeric(column) ? 'number' : (column.kind ?? '')));
  const asText = (row: readonly Cell[]) => row.map((cell, at) => cellText(cell, columns[at]?.kind, currency));
  const [lines, last] = [rows.slice().map(asText), totals && asText(totals)];
  const cells = (line: string[]) => line.map((text, at) => html`<td class="${aligned[at]}">${text}</td>`);
  const type = typeToFit(table, last ? [...lines, last] : lines);
  return html`${title && html`<h2>${title}</h2>`}<table class="${styleOf(table)}${lines.length <= MOST_ROWS_KEPT_TOGETHER && ' short'}" style="font-size: ${type}pt">${shares && columnWidths(shares)}<thead><tr>${columns.map((column, at) => html`<th class="${aligned[at]}">${column.title}</th>`)}</tr></thead><tbody>${lines.map((line) => html`<tr>${cells(line)}</tr>`)}${last && html`<tr class="totals">${cells(last)}</tr>`}</tbody></table>`;
}

const lineHtml = (line: string | SignedLine): Html =>
  typeof line === 'string'
    ? html`<div><span class="mark"></span><p>${line}</p></div>`
    : html`<div>${signatureHtml(line.signature)}<p><b>${line.signature.name}</b><br />${line.caption}</p></div>`;

export function documentAsHtml(
  { title, subtitle, facts, figure, tables, wording, crest, signatures, annex }: PrintedDocument,
  { name, currency }: Pick<Records['organisation'], 'name' | 'currency'>,
): string {
  const parts = [
    html`<header>${crest && html`<img src="${crest}" alt="" />`}<p>${name}</p><h1>${title}</h1><p>${subtitle}</p></header>`,
    facts && html`<dl>${facts.map(([label, value]) => html`<dt>${label}</dt><dd>${value}</dd>`)}</dl>`,
    figure,
    tables.map((table) => tableHtml(table, table.currency ?? currency)),
    wording && html`<p class="wording">${wording}</p>`,
    signatures && html`<div class="signatures">${signatures.map(lineHtml)}</div>`,
    annex && tableHtml(annex, currency),
  ];
  return printablePage(title, CSS, html`${parts}`);
}
