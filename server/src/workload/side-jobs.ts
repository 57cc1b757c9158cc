import { calendarFile } from '../calendar/calendar-file';
import { historyText } from '../history/answer';
import { writePartAside } from '../operations/write-part';
import { applyPiece } from '../sync/apply-piece';
import { sharedPageBytes } from '../sync/serve-page';

/** What a side process can be asked. Inputs and results are copied between processes, so they are plain data. */
export const sideJobs = { applyPiece, sharedPageBytes, calendarFile, historyText, writePartAside };

export type SideJobs = typeof sideJobs;
