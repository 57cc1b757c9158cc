import { labelCorner, labelsPerSheet, type LabelStock } from '@fmm/core';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

const wasm = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');
prepareZXingModule({ overrides: { wasmBinary: readFileSync(wasm) } });

/** An office printer's. */
export const DOTS_PER_INCH = 300;
const DOTS_PER_MM = DOTS_PER_INCH / 25.4;

export interface SeenCode {
  text: string;
  /** Its middle, in millimetres from the page's top left corner. */
  x: number;
  y: number;
}

export async function codesIn(png: Buffer): Promise<SeenCode[]> {
  const found = await readBarcodes(png, { formats: ['QRCode'], maxNumberOfSymbols: 255 });
  return found.map(({ text, position: { topLeft, bottomRight } }) => ({
    text,
    x: (topLeft.x + bottomRight.x) / 2 / DOTS_PER_MM,
    y: (topLeft.y + bottomRight.y) / 2 / DOTS_PER_MM,
  }));
}

/** How far a picture of a page is from the paper's size, in dots. A PNG's header holds its width and height. */
export const dotsOffPaper = (png: Buffer, { paper }: LabelStock): number =>
  Math.max(
    Math.abs(png.readUInt32BE(16) - paper.width * DOTS_PER_MM),
    Math.abs(png.readUInt32BE(20) - paper.height * DOTS_PER_MM),
  );

/** The code that lies on each label of a sheet. */
export const byPosition = (page: readonly SeenCode[], stock: LabelStock): (string | null)[] =>
  Array.from({ length: labelsPerSheet(stock) }, (_, at) => {
    const { left, top } = labelCorner(stock, at);
    const isOnLabel = ({ x, y }: SeenCode) =>
      x > left && x < left + stock.label.width / 2 && Math.abs(y - top - stock.label.height / 2) < 0.5;
    return page.find(isOnLabel)?.text ?? null;
  });
