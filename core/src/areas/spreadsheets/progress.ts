import { coded, phrase, type Message } from '../../language/message';
import { t } from '../../language/translate';

/** Asked for in `Accept`, it makes an import answer with a line of JSON for each step, and then its report. */
export const IMPORT_PROGRESS_TYPE = 'application/x-ndjson';

export interface ImportProgress {
  /** A preview ends with `checking`, and an import with `storing`. */
  stage: 'reading' | 'waiting' | 'matching' | 'checking' | 'storing';
  /** Rows. Both are 0 while reading and waiting. */
  done: number;
  total: number;
}

const STAGE_WORDS: Record<ImportProgress['stage'], Message> = {
  reading: phrase('Reading the file…'),
  waiting: phrase('Waiting for another import to finish…'),
  matching: phrase('Comparing with your records'),
  checking: coded('import.checking', 'Checking'),
  storing: coded('import.storing', 'Storing'),
};

export const describeImportProgress = ({ stage, done, total }: ImportProgress): string =>
  total > 0
    ? t('{stage}: {done, number} of {total, plural, one {# row} other {# rows}}', {
        stage: STAGE_WORDS[stage],
        done,
        total,
      })
    : t(STAGE_WORDS[stage]);
