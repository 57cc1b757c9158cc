import type { Services } from '../services';
import type { Allowance } from './effort';
import { PagesAhead } from './pages-ahead';
import type { SideJobs } from './side-jobs';
import { SideProcess } from './side-process';
import { Rota, Turns } from './turns';

export interface Bounds {
  /** What the serving process runs itself. A thousand everyday ops fit, and so does a transfer of a thousand assets. */
  inPlace: Allowance;
  /** An op whose payload holds more values is not even tried there. */
  inPlaceValues: number;
  /** The most changed rows that the serving process copies to BACKUP_DIR itself. */
  inPlaceCopy: number;
  /** One transaction of several ops in a side process, for which colleagues' saves wait. */
  piece: number;
  /** One op, which can't be split: about 250,000 records. */
  op: number;
  /** After this much, a request is told to come again for the rest: about 100,000 records. */
  request: number;
  /** The app counts 15 seconds of silence as a failed try, so on a slow server it is told the same after this long. */
  appRequestMs: number;
  /** A reader who is more positions behind than this makes a long read. */
  shortRead: number;
  /** The long reads of one organisation that may be waiting. */
  waitingReads: number;
  /** A question about the past that the serving process answers itself: ten years of a machine with a daily meter. */
  reportInPlace: Allowance;
  /** The largest such question: about 1,200,000 rows, which a side process's heap holds. */
  report: Allowance;
  /** The memory that one organisation's large requests may take together. */
  bodyBytes: number;
}

const BOUNDS: Bounds = {
  inPlace: { inAll: 400_000, atOnce: 30_000 },
  inPlaceValues: 1200,
  inPlaceCopy: 2500,
  piece: 300_000,
  op: 14_000_000,
  request: 5_000_000,
  appRequestMs: 8000,
  shortRead: 2000,
  waitingReads: 200,
  reportInPlace: { inAll: 40_000, atOnce: 30_000 },
  report: { inAll: 6_000_000, atOnce: 6_000_000 },
  bodyBytes: 128e6,
};

export type SideJobInput<Name extends keyof SideJobs> = Parameters<SideJobs[Name]>[1];
export type SideJobResult<Name extends keyof SideJobs> = Awaited<ReturnType<SideJobs[Name]>>;

/** Where big jobs are done, one at a time and the organisations in turn. */
export class Side {
  readonly rota = new Rota();
  private readonly process = new SideProcess();

  constructor(private readonly jobsInPlace: SideJobs | undefined) {}

  /** Call it within a turn of the rota. */
  run<Name extends keyof SideJobs>(
    services: Services,
    name: Name,
    input: SideJobInput<Name>,
  ): Promise<SideJobResult<Name>> {
    const job = this.jobsInPlace?.[name] as ((services: Services, input: unknown) => Promise<unknown>) | undefined;
    return (job ? job(services, input) : this.process.run(services, name, input)) as Promise<SideJobResult<Name>>;
  }

  stop(): Promise<void> {
    return this.process.stop();
  }
}

/** How one server process is shared between requests. */
export class Workload {
  readonly bounds = { ...BOUNDS };
  /** Writers wait here for their organisation, and not on its row, where each would hold a connection. */
  readonly writeTurns = new Turns();
  readonly writing: Side;
  readonly reading: Side;
  readonly reporting: Side;
  /** For each organisation that has any, the long reads that are running or waiting. */
  readonly longReads = new Map<string, number>();

  readonly pagesAhead = new PagesAhead();

  /** No other process can open a database in memory, so its server gives the jobs to run in place. */
  constructor(readonly jobsInPlace?: SideJobs) {
    this.writing = new Side(jobsInPlace);
    this.reading = new Side(jobsInPlace);
    this.reporting = new Side(jobsInPlace);
  }

  async stop(): Promise<void> {
    await Promise.all([this.writing.stop(), this.reading.stop(), this.reporting.stop(), this.pagesAhead.stop()]);
  }
}
