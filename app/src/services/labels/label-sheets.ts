import { labelsAsHtml, paperInPoints, type LabelRun } from '@fmm/core';
import { printPage, sharePdf } from '../documents';

export const printLabels = async (_name: string, run: LabelRun): Promise<void> =>
  printPage(await labelsAsHtml(run), paperInPoints(run.setup.stock));

export const saveLabels = async (name: string, run: LabelRun): Promise<void> =>
  sharePdf(name, await labelsAsHtml(run), paperInPoints(run.setup.stock));
