import { labelsAsHtml, paperInPoints, type Labelled, type LabelSetup } from '@fmm/core';
import { useState } from 'react';
import { printPage, sharePdf } from '../../services/documents';
import { useOrganisation } from '../useRecords';

export function useLabelPrinting(assets: readonly Labelled[], setup: LabelSetup) {
  const { name: owner } = useOrganisation();
  const [drawn, setDrawn] = useState<number>();
  const show = (done: number) =>
    new Promise<void>((shown) => {
      setDrawn(done);
      setTimeout(shown);
    });
  const page = () => labelsAsHtml(assets, owner, setup, show).finally(() => setDrawn(undefined));
  return {
    /** How many labels of a long run are ready, while it is being drawn. */
    drawn,
    print: async () => printPage(await page(), paperInPoints(setup.stock)),
    exportPdf: async () => sharePdf('Labels.pdf', await page(), paperInPoints(setup.stock)),
  };
}
