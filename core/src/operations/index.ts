import type { Instant } from '../values/dates';

/** What an administrator is told about the server. */
export interface ServerHealthReport {
  database: 'embedded' | 'postgresql';
  keyCopyConfirmedAt: Instant | null;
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
