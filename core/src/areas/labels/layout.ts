import type { Reader } from '../../records/types';
import { inChunks } from '../../values/collections';
import * as field from '../../values/fields';
import { compareText } from '../../values/text';
import type { Asset } from '../assets/model';
import { tidyRoom } from '../rooms/spelling';
import { labelsPerSheet, type LabelStock } from './stocks';

export type Labelled = Pick<Asset, 'tag' | 'name' | 'qrValue'>;

export interface LabelSetup {
  stock: LabelStock;
  /** The first free label of the first sheet, from 1, counted along the rows. */
  start: number;
  /** How far to shift the print to the right and down, in millimetres. */
  right: number;
  down: number;
}

/** Past this, a phone's print preview runs short of memory. */
export const MOST_LABELS_AT_ONCE = 1000;
const LARGEST_OFFSET_MM = 10;

export const labelSetupSchema = (stock: LabelStock) =>
  field.shape({
    start: field.whole('Start position', 1, labelsPerSheet(stock)).nullable(),
    right: field.decimal('Shift right', -LARGEST_OFFSET_MM, LARGEST_OFFSET_MM).nullable(),
    down: field.decimal('Shift down', -LARGEST_OFFSET_MM, LARGEST_OFFSET_MM).nullable(),
  });

/** Room by room, which is the order in which someone sticks them on. */
export const assetsToLabel = (db: Reader, unitId: string): Asset[] =>
  db
    .find('asset', 'unitId', unitId)
    .filter(({ status }) => status !== 'disposed')
    .sort((a, b) => compareText(tidyRoom(a.location), tidyRoom(b.location)) || compareText(a.tag, b.tag));

/** What each position of each sheet holds. The positions before the start are null. */
export const labelSheets = <T>(items: readonly T[], { stock, start }: LabelSetup): (T | null)[][] =>
  inChunks([...Array<null>(start - 1).fill(null), ...items], labelsPerSheet(stock));

/** Where the label at a position (from 0) lies on the paper. */
export const labelCorner = ({ first, pitch, columns }: LabelStock, position: number) => ({
  left: first.left + (position % columns) * pitch.across,
  top: first.top + Math.floor(position / columns) * pitch.down,
});

export const LINE_HEIGHT = 1.2;
/** Above and below the tag. */
export const TAG_GAP = 0.5;

// In ems, for a bold sans-serif face.
const CHARACTER_WIDTH = 0.64;
const SMALLEST_TEXT = 1.8;

/** The measures of a label's parts, for print and preview alike. The code includes its quiet zone. */
export function labelFace({ label: { width, height } }: LabelStock, tag: string) {
  const margin = height > 30 ? 3 : 0.6;
  const code = Math.min(height - 2 * margin, width * 0.53);
  const textWidth = width - code - margin - Math.max(margin, 1.5);
  const small = Math.min(2.9, Math.max(SMALLEST_TEXT, textWidth / 10));
  const tagSize = Math.max(SMALLEST_TEXT, Math.min(small * 1.8, textWidth / (tag.length * CHARACTER_WIDTH)));
  return { margin, code, textWidth, small, tagSize };
}
