import { coded, phrase } from '../language/message';
import { t } from '../language/translate';
import * as field from '../values/fields';
import { html, type Html } from './html';

/** Someone's name, with what they drew. Without a drawing, they signed by typing the name. */
export interface Signature {
  name: string;
  drawing: string | null;
}

export interface Point {
  x: number;
  y: number;
}

/** A drawing is an SVG path on this grid: for each stroke, where it starts and then its steps. */
export const SIGNATURE_GRID = { width: 600, height: 260, pen: 4 } as const;

const MAX_DRAWING_LENGTH = 12_000;
const DRAWING = /^(?:M\d{1,3} \d{1,3}l0 0(?: -?\d{1,3} -?\d{1,3})*)+$/;
/** Shorter steps add bytes and nothing that can be seen. */
const LEAST_STEP = 3;

export const signatureField = field
  .shape({
    name: field.filledText("Signer's name").required(),
    drawing: field
      .text('Signature', MAX_DRAWING_LENGTH)
      .matches(DRAWING, { message: coded('signature.notDrawing', 'The signature must be a drawing') })
      .nullable()
      .defined(),
  })
  .label(phrase('Signature').text);

/** A drawing while it is made, with where its pen is. */
export interface Sketch {
  drawing: string;
  pen: Point | null;
}

const within = (share: number, size: number): number => Math.round(Math.min(1, Math.max(0, share)) * size);

/** Takes the pen to a point, given as shares of the pad's width and height. A pen that was up begins a stroke. */
export function drawTo(sketch: Sketch, share: Point): Sketch {
  const { pen } = sketch;
  const to = { x: within(share.x, SIGNATURE_GRID.width), y: within(share.y, SIGNATURE_GRID.height) };
  if (pen && Math.hypot(to.x - pen.x, to.y - pen.y) < LEAST_STEP) return sketch;
  const drawing = sketch.drawing + (pen ? ` ${to.x - pen.x} ${to.y - pen.y}` : `M${to.x} ${to.y}l0 0`);
  return drawing.length > MAX_DRAWING_LENGTH ? sketch : { drawing, pen: to };
}

export function signatureHtml({ name, drawing }: Signature): Html {
  const { width, height, pen } = SIGNATURE_GRID;
  return drawing
    ? html`<svg xmlns="http://www.w3.org/2000/svg" class="mark" role="img" aria-label="${t('Signature of {name}', { name })}" viewBox="0 0 ${width} ${height}"><path d="${drawing}" fill="none" stroke="black" stroke-width="${pen}" stroke-linecap="round" stroke-linejoin="round" /></svg>`
    : html`<span class="mark typed">${name}</span>`;
}
