import { phrase, type Message } from '../../language/message';
/** Every measure is in millimetres. */
export interface LabelStock {
  name: Message;
  paper: { width: number; height: number };
  columns: number;
  rows: number;
  label: { width: number; height: number };
  /** The top left corner of the first label. */
  first: { left: number; top: number };
  pitch: { across: number; down: number };
}

const A4 = { width: 210, height: 297 };

export const LABEL_STOCKS = {
  l7160: {
    name: phrase('Avery L7160 (A4, 21 labels)'),
    paper: A4,
    columns: 3,
    rows: 7,
    label: { width: 63.5, height: 38.1 },
    first: { left: 7.2, top: 15.15 },
    pitch: { across: 66, down: 38.1 },
  },
  l7651: {
    name: phrase('Avery L7651 (A4, 65 labels)'),
    paper: A4,
    columns: 5,
    rows: 13,
    label: { width: 38.1, height: 21.2 },
    first: { left: 4.7, top: 10.9 },
    pitch: { across: 40.6, down: 21.2 },
  },
  letter5160: {
    name: phrase('Avery 5160 (Letter, 30 labels)'),
    paper: { width: 215.9, height: 279.4 },
    columns: 3,
    rows: 10,
    label: { width: 66.675, height: 25.4 },
    first: { left: 4.76, top: 12.7 },
    pitch: { across: 69.85, down: 25.4 },
  },
  // A roll printer can't reach the edges, so its label is the part that it can print on.
  roll: {
    name: phrase('Roll (62 × 29 mm)'),
    paper: { width: 62, height: 29 },
    columns: 1,
    rows: 1,
    label: { width: 59, height: 23 },
    first: { left: 1.5, top: 3 },
    pitch: { across: 0, down: 0 },
  },
} satisfies Record<string, LabelStock>;

export type StockName = keyof typeof LABEL_STOCKS;

export const labelsPerSheet = ({ columns, rows }: LabelStock): number => columns * rows;

export const POINTS_PER_MM = 72 / 25.4;

export const paperInPoints = ({ paper }: LabelStock): { width: number; height: number } => ({
  width: Math.round(paper.width * POINTS_PER_MM),
  height: Math.round(paper.height * POINTS_PER_MM),
});
