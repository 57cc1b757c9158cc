import type { PDFDocument, PDFFont, PDFPage, PDFRef } from '@cantoo/pdf-lib';
import type { PdfLibrary } from './pdf-library';

interface Face {
  /** In ems. */
  widthOf(line: string): number;
  /** `y` is the baseline. */
  draw(page: PDFPage, line: string, at: { x: number; y: number; size: number }): void;
}

export interface Typesetter {
  faceFor(text: string, bold: boolean): Face;
}

const builtInFace = (font: PDFFont): Face => ({
  // Letter by letter, since the library measures with kerning but draws without.
  widthOf: (line) => [...line].reduce((width, letter) => width + font.widthOfTextAtSize(letter, 1), 0),
  draw: (page, line, at) => page.drawText(line, { ...at, font }),
});

// Over 400 dots to the inch at a tag's largest size, with room for the marks that some scripts stack.
const EM = 96;
const [ABOVE, BELOW] = [EM * 1.25, EM * 0.5];

/** One bit for each pixel, set where the canvas is inked. Its width is a whole number of bytes. */
function inkOf({ data, width, height }: ImageData): Uint8Array {
  const bits = new Uint8Array((width * height) / 8);
  for (let byte = 0; byte < bits.length; byte++) {
    let eight = 0;
    for (let pixel = byte * 8; pixel < byte * 8 + 8; pixel++) eight = (eight << 1) | ((data[pixel * 4 + 3] ?? 0) >> 7);
    bits[byte] = eight;
  }
  return bits;
}

/** Has the browser shape each line with the device's own fonts, and puts the outcome into the PDF as a stencil. */
function browserFace(lib: PdfLibrary, { context }: PDFDocument, weight: string): Face {
  const canvas = document.createElement('canvas');
  const pen = canvas.getContext('2d', { willReadFrequently: true }) as CanvasRenderingContext2D;
  // eslint-disable-next-line no-restricted-syntax -- CSS
  const font = `${weight} ${EM}px Arial, Helvetica, sans-serif`;
  const stencils = new Map<string, { image: PDFRef; width: number }>();
  const pixelsOf = (line: string) => Object.assign(pen, { font }).measureText(line).width;
  const cut = (line: string) => {
    const [width, height] = [8 * Math.ceil((pixelsOf(line) + 1) / 8), ABOVE + BELOW];
    Object.assign(canvas, { width, height });
    // Between these two marks, a line runs in the direction of its own script.
    Object.assign(pen, { font }).fillText(`\u2068${line}\u2069`, 0, ABOVE);
    // eslint-disable-next-line no-restricted-syntax -- a name in the PDF format
    const shape = { Subtype: 'Image', Width: width, Height: height, ImageMask: true, Decode: [1, 0] };
    const stream = context.flateStream(inkOf(pen.getImageData(0, 0, width, height)), { Type: 'XObject', ...shape });
    return { image: context.register(stream), width };
  };
  return {
    widthOf: (line) => pixelsOf(line) / EM,
    draw(page, line, { x, y, size }) {
      const stencil = stencils.get(line) ?? cut(line);
      stencils.set(line, stencil);
      const pixel = size / EM;
      page.pushOperators(
        lib.pushGraphicsState(),
        lib.concatTransformationMatrix(stencil.width * pixel, 0, 0, (ABOVE + BELOW) * pixel, x, y - BELOW * pixel),
        // eslint-disable-next-line no-restricted-syntax -- a name in the PDF format
        lib.drawObject(page.node.newXObject('Line', stencil.image)),
        lib.popGraphicsState(),
      );
    },
  };
}

/** A PDF's built-in font has only Western European letters, and fonts for every script would be a huge download. */
export function typesetterFor(lib: PdfLibrary, pdf: PDFDocument): Typesetter {
  const plain = pdf.embedStandardFont(lib.StandardFonts.Helvetica);
  const known = new Set(plain.getCharacterSet().map((code) => String.fromCodePoint(code)));
  const builtIn = {
    plain: builtInFace(plain),
    bold: builtInFace(pdf.embedStandardFont(lib.StandardFonts.HelveticaBold)),
  };
  const browser = { plain: browserFace(lib, pdf, 'normal'), bold: browserFace(lib, pdf, 'bold') };
  return {
    faceFor: (text, bold) =>
      ([...text].every((letter) => known.has(letter)) ? builtIn : browser)[bold ? 'bold' : 'plain'],
  };
}
