import type { LabelRun } from '@fmm/core';
import { shareFile } from '../documents';
import { labelsAsPdf } from './label-pdf';

// WebKit shrinks a web page as it prints it, so that labels miss their stickers. A PDF keeps its size.

const PDF = 'application/pdf';

export const saveLabels = async (name: string, run: LabelRun): Promise<void> =>
  shareFile(name, await labelsAsPdf(run), PDF);

/** Opens the PDF in a tab, to be printed from there. A browser that has no viewer, or refuses the tab, saves it. */
export async function printLabels(name: string, run: LabelRun): Promise<void> {
  const pdf = await labelsAsPdf(run);
  // The address is never revoked, since the viewer reads it again to print or save.
  const tab = navigator.pdfViewerEnabled && open(URL.createObjectURL(new Blob([pdf as BlobPart], { type: PDF })));
  if (!tab) await shareFile(name, pdf, PDF);
}
