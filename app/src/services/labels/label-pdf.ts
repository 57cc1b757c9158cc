import type { PDFPage } from '@cantoo/pdf-lib';
import { drawLabels, labelCode, labelFace, LINE_HEIGHT, POINTS_PER_MM, t, TAG_GAP, wrapText } from '@fmm/core';
import type { Labelled, LabelRun, PlacedLabel } from '@fmm/core';
import { loadPdfLibrary, type PdfLibrary } from './pdf-library';
import { typesetterFor, type Typesetter } from './typesetter';

// Everything is drawn in millimetres. A PDF measures upwards from the foot of the page.

const lettersOf = (text: string): string[] => Array.from(new Intl.Segmenter().segment(text), ({ segment }) => segment);

function drawCode(lib: PdfLibrary, page: PDFPage, qrValue: string, x: number, top: number, size: number): void {
  const { modules, bars } = labelCode(qrValue);
  page.pushOperators(
    lib.pushGraphicsState(),
    lib.concatTransformationMatrix(size / modules, 0, 0, -size / modules, x, top),
    ...bars.map(({ row, column, length }) => lib.rectangle(column, row, length, 1)),
    lib.fill(),
    lib.popGraphicsState(),
  );
}

/** The lines beside a code, from the top, each with the room that it takes. */
function linesOf(type: Typesetter, { tag, name }: Labelled, { owner, setup }: LabelRun) {
  const { textWidth, small, tagSize } = labelFace(setup.stock, tag);
  const paragraph = (text: string, size: number, bold: boolean, mostLines: number, gap: number) => {
    const face = type.faceFor(text, bold);
    const lines = wrapText(lettersOf(text), (line) => face.widthOf(line) * size <= textWidth, mostLines);
    return lines.map((line, at) => ({ line, face, size, height: size * LINE_HEIGHT + (at === 0 ? gap : 0) }));
  };
  return [
    ...paragraph(owner, small, false, 2, 0),
    ...paragraph(tag, tagSize, true, Infinity, TAG_GAP),
    ...paragraph(name, small, false, 2, TAG_GAP),
  ];
}

const DESCENT = 0.25;

/** The sheets as a PDF whose pages are exactly as large as the paper. */
export async function labelsAsPdf(run: LabelRun): Promise<Uint8Array> {
  const { stock } = run.setup;
  const lib = await loadPdfLibrary();
  const pdf = await lib.PDFDocument.create();
  pdf.setTitle(t('Asset labels'));
  const printing = pdf.catalog.getOrCreateViewerPreferences();
  printing.setPrintScaling(lib.PrintScaling.None);
  printing.setPickTrayByPDFSize(true);
  const type = typesetterFor(lib, pdf);

  const addPage = () => {
    const page = pdf.addPage([stock.paper.width * POINTS_PER_MM, stock.paper.height * POINTS_PER_MM]);
    page.pushOperators(lib.scale(POINTS_PER_MM, POINTS_PER_MM));
    return page;
  };
  const drawLabel = ({ asset, sheet, left, top }: PlacedLabel) => {
    const page = sheet < pdf.getPageCount() ? pdf.getPage(sheet) : addPage();
    const { margin, code } = labelFace(stock, asset.tag);
    const middle = stock.paper.height - top - stock.label.height / 2;
    drawCode(lib, page, asset.qrValue, left + margin, middle + code / 2, code);
    const lines = linesOf(type, asset, run);
    let foot = middle + lines.reduce((sum, { height }) => sum + height, 0) / 2;
    for (const { line, face, size, height } of lines) {
      foot -= height;
      face.draw(page, line, { x: left + margin + code, y: foot + size * DESCENT, size });
    }
  };
  await drawLabels(run, drawLabel);
  return pdf.save();
}
