import { counted } from '../values/text';

/** Asked for in `Accept`, it makes an import answer with a line of JSON for each step, and then its report. */
export const IMPORT_PROGRESS_TYPE = 'application/x-ndjson';

export interface ImportProgress {
  /** A preview ends with `checking`, and an import with `storing`. */
  stage: 'reading' | 'waiting' | 'matching' | 'checking' | 'storing';
  /** Rows. Both are 0 while reading and waiting. */
  done: number;
  total: number;
}

const STAGE_WORDS: Record<ImportProgress['stage'], string> = {
  reading: 'Reading the file…',
  waiting: 'Waiting for another import to finish…',
  matching: 'Comparing with your records',
  checking: 'Checking',
  storing: 'Storing',
};

export const describeImportProgress = ({ stage, done, total }: ImportProgress): string =>
  total > 0 ? `${STAGE_WORDS[stage]}: ${done.toLocaleString('en-GB')} of ${counted(total, 'row')}` : STAGE_WORDS[stage];
