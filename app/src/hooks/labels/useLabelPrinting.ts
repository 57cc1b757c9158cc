import { t, type Labelled, type LabelSetup } from '@fmm/core';
import { useState } from 'react';
import { printLabels, saveLabels } from '../../services/labels/label-sheets';
import { useOrganisation } from '../useRecords';

export function useLabelPrinting(assets: readonly Labelled[], setup: LabelSetup) {
  const { name: owner } = useOrganisation();
  const [drawn, setDrawn] = useState<number>();
  const onProgress = (done: number) =>
    new Promise<void>((shown) => {
      setDrawn(done);
      setTimeout(shown);
    });
  const send = (deliver: typeof printLabels) =>
    deliver(`${t('Labels')}.pdf`, { assets, owner, setup, onProgress }).finally(() => setDrawn(undefined));
  return {
    /** How many labels of a long run are ready, while it is being drawn. */
    drawn,
    print: () => send(printLabels),
    exportPdf: () => send(saveLabels),
  };
}
