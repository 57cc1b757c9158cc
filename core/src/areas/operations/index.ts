import type { Instant } from '../../values/dates';

/** Carries a device's own clock, uncorrected, for a server that doubts its own. */
export const DEVICE_TIME_HEADER = 'x-device-time';

/** What an administrator is told about the server. */
export interface ServerHealthReport {
  database: 'embedded' | 'postgresql';
  keyCopyConfirmedAt: Instant | null;
  /** The system's clock is far from the last commit and from devices, so the server keeps its own time. */
  clockIsWrong: boolean;
  lowOnSpace: boolean;
  /** Null on the demo, which keeps nothing. */
  backups: {
    lastGoodAt: Instant | null;
    /** For how long changes have been waiting to be copied. Null until the first backup. */
    secondsBehind: number | null;
    /** Why they can't be copied just now, if they can't. */
    copyProblem: string | null;
    /** None has succeeded for two days. */
    stale: boolean;
    /** Why the last try failed, if it did. */
    problem: string | null;
    onSameDisk: boolean;
  } | null;
}
