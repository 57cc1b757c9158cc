import { DAY_MS, toInstant, type Instant } from '@fmm/core';
import type { FastifyBaseLogger } from 'fastify';
import { LRUCache } from 'lru-cache';
import type { Db } from '../storage/schema';

/** Two clocks that differ by more than this disagree wildly. */
const WILD_MS = DAY_MS;
/** A server that starts no later than this after its last commit has simply been off. */
const USUAL_STOP_MS = 7 * DAY_MS;
/** No device's word moves the time further than this past the last commit. */
const LONGEST_STOP_MS = 90 * DAY_MS;

const agree = (a: number, b: number): boolean => Math.abs(a - b) <= WILD_MS;

/** A running server commits at least daily, for its backup. */
export async function lastCommitIn(db: Db): Promise<Instant | undefined> {
  const audited = await db.selectFrom('auditEntry').select('at').orderBy('id', 'desc').limit(1).execute();
  const times = [
    audited.map(({ at }) => ({ at: toInstant(at) })),
    await db.selectFrom('installation').select('backupTriedAt as at').execute(),
    await db.selectFrom('copyHead').select('copiedAt as at').execute(),
  ];
  return times
    .flat()
    .flatMap(({ at }) => at ?? [])
    .sort()
    .at(-1);
}

export interface ClockSources {
  systemTime(): number;
  /** Milliseconds that only ever pass, whatever is done to the system's clock. */
  steadyTime(): number;
  lastCommit: Instant | undefined;
  log: FastifyBaseLogger;
}

/**
 * The system's time, unless that leaps away from what the server knew. It then counts on from the last time that it
 * trusted, until the system's clock comes back or devices bear it out.
 */
export class GuardedClock {
  private doubting = false;
  /** What to add to the steady time. A device's word is kept in the same way. */
  private offset: number;
  /** Set until the time has been known once: nothing in the server says for how long it was off. */
  private stoppedAt: number | undefined;
  private readonly witnesses = new LRUCache<string, number>({ max: 25 });

  constructor(private readonly sources: ClockSources) {
    const { lastCommit, systemTime, steadyTime } = sources;
    this.stoppedAt = lastCommit ? Date.parse(lastCommit) : undefined;
    this.offset = (this.stoppedAt ?? systemTime()) - steadyTime();
  }

  readonly now = (): Instant => toInstant(this.read());

  get isDoubted(): boolean {
    this.read();
    return this.doubting;
  }

  /** It has only the last commit to go by, which is too little for scheduled work. */
  get isGuessing(): boolean {
    return this.isDoubted && this.stoppedAt !== undefined && this.witnesses.size === 0;
  }

  /** Takes a signed-in person's word on the time. Of several, the middle one counts. */
  hear(witness: string, time: number): void {
    if (!this.isDoubted) return;
    const { systemTime, steadyTime } = this.sources;
    const steady = steadyTime();
    const sinceStop = time - (this.stoppedAt ?? time);
    if (!agree(time, systemTime()) && !(sinceStop >= -WILD_MS && sinceStop <= LONGEST_STOP_MS)) return;
    this.witnesses.set(witness, time - steady);
    const offsets = [...this.witnesses.values()].sort((a, b) => a - b);
    const middle = offsets[(offsets.length - 1) >> 1] as number;
    if (agree(middle + steady, systemTime())) this.trust();
    else if (this.stoppedAt !== undefined) this.offset = Math.max(middle, this.stoppedAt - steady);
  }

  /** Takes a time from anyone, or one that may be the server's own echo. It can only bear the system's clock out. */
  overhear(time: number): void {
    if (this.isDoubted && this.witnesses.size === 0 && agree(time, this.sources.systemTime())) this.trust();
  }

  private read(): number {
    const { systemTime, steadyTime, log } = this.sources;
    const [system, reckoned] = [systemTime(), Math.round(steadyTime() + this.offset)];
    const leeway = this.stoppedAt === undefined ? WILD_MS : USUAL_STOP_MS;
    if (system >= reckoned - WILD_MS && system <= reckoned + leeway) return this.trust();
    if (!this.doubting) {
      log.error(
        { systemTime: toInstant(system), expectedTime: toInstant(reckoned) },
        "The system's clock is far from the expected time, and is not used. Set it right or, if it is right, open the app.",
      );
    }
    this.doubting = true;
    return reckoned;
  }

  private trust(): number {
    const { systemTime, steadyTime, log } = this.sources;
    if (this.doubting) {
      log.warn("The system's clock is in use again");
      this.witnesses.clear();
    }
    const system = systemTime();
    this.offset = system - steadyTime();
    this.doubting = false;
    this.stoppedAt = undefined;
    return system;
  }
}
