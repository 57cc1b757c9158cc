import { labelsAsHtml, paperInPoints, type Labelled, type LabelSetup } from '@fmm/core';
import { printPage, shareFile, sharePdf } from '../../services/documents';
import { useOrganisation } from '../useRecords';

export function useLabelPrinting() {
  const { name: owner } = useOrganisation();
  return {
    print: async (assets: readonly Labelled[], setup: LabelSetup) =>
      printPage(await labelsAsHtml(assets, owner, setup), paperInPoints(setup.stock)),
    exportPdf: async (assets: readonly Labelled[], setup: LabelSetup) =>
      sharePdf('Labels.pdf', await labelsAsHtml(assets, owner, setup), paperInPoints(setup.stock)),
    shareCode: ({ tag }: Labelled, pngBase64: string) =>
      shareFile(
        `QR code ${tag}.png`,
        Uint8Array.from(atob(pngBase64), (byte) => byte.charCodeAt(0)),
        'image/png',
      ),
  };
}
