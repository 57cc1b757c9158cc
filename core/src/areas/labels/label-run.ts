import { labelCorner, labelSheets, type Labelled, type LabelSetup } from './layout';

export interface LabelRun {
  assets: readonly Labelled[];
  /** The organisation's name. */
  owner: string;
  setup: LabelSetup;
  /** A thousand codes take seconds to draw, so now and then this hears how many are done, and is waited for. */
  onProgress?: (done: number) => Promise<void>;
}

export interface PlacedLabel {
  asset: Labelled;
  /** From 0. */
  sheet: number;
  /** Its corner on the paper, with the print offset. */
  left: number;
  top: number;
}

const LABELS_AT_A_TIME = 50;

/** Has each label of a run drawn in turn, sheet by sheet. */
export async function drawLabels({ assets, setup, onProgress }: LabelRun, draw: (label: PlacedLabel) => void) {
  let done = 0;
  for (const [sheet, positions] of labelSheets(assets, setup).entries()) {
    for (const [position, asset] of positions.entries()) {
      if (!asset) continue;
      const { left, top } = labelCorner(setup.stock, position);
      draw({ asset, sheet, left: left + setup.right, top: top + setup.down });
      if (++done % LABELS_AT_A_TIME === 0) await onProgress?.(done);
    }
  }
}
