import {
  foldText,
  recalledAnswers,
  SourceReader,
  withAnswers,
  type Answers,
  type ImportKind,
  type ReadList,
  type SheetOptions,
} from '@fmm/core';
import { readRecords } from '../read-records';
import type { Services } from '../services';
import type { ReadingJob } from './open-file';
import { hashOfFile, readApart } from './read-apart';

interface AnsweredList {
  fileHash: string;
  list: ReadList;
  options: SheetOptions;
  /** The earlier answers that bear on this file. */
  remembered: Answers;
}

/** Reads a list with the answers that the organisation gave for the last file with the same headings. */
export async function readAsAnswered(
  services: Services,
  orgId: string,
  job: ReadingJob<ImportKind>,
): Promise<AnsweredList> {
  const first = await readApart(job);
  const recalled = await readRecords(services, orgId, (source) =>
    recalledAnswers(new SourceReader(source), job.kind, first.layout),
  );
  const options = withAnswers(job.options, recalled);
  const { statuses = {}, ...onReading } = recalled;
  // The recalled columns are those of this sheet and header.
  const { sheet, headerRow } = first.layout;
  const list =
    Object.keys(onReading).length > 0 ? await readApart({ ...job, options: { ...options, sheet, headerRow } }) : first;
  const written = new Set([...new Set(list.rows.map(({ cells }) => cells.status ?? ''))].map(foldText));
  const meant = Object.entries(statuses).filter(([word]) => written.has(foldText(word)));
  return {
    fileHash: hashOfFile(job.bytes),
    list,
    options,
    remembered: { ...onReading, ...(meant.length > 0 && { statuses: Object.fromEntries(meant) }) },
  };
}
