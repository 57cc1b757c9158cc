import '../areas/register';
import type { Write } from '../commands/context';
import { makeOp, type Intent } from '../commands/make-op';
import { doubtAbout, runOp, type Outcome } from '../commands/run-op';
import { t } from '../language/translate';
import { Overlay } from '../records/overlay';
import { SourceReader } from '../records/reader';
import { RecordStore } from '../records/record-store';
import type { Role } from '../records/roles';
import type { Actor, Entity, Records } from '../records/types';
import { toInstant, type Instant } from '../values/dates';
import { derivedId, SYSTEM_USER_ID } from '../values/ids';

type Told =
  | { result: 'applied'; writes: Write[]; notice?: string; overruled?: string }
  | { result: 'rejected' | 'conflict'; reason: string };

function inWords(outcome: Outcome): Told {
  if (outcome.result !== 'applied') return { result: outcome.result, reason: t(outcome.reason) };
  const { notice, overruled } = outcome;
  return { ...outcome, notice: notice && t(notice), overruled: overruled && t(overruled) };
}

/** An organisation in memory, built and changed through the real commands, as the server runs them. */
export class TestWorld extends SourceReader<Overlay> {
  readonly system: Actor;
  readonly admin: Actor;
  readonly unitA: string;
  readonly unitB: string;
  /** Each op moves this on by a second. Set it to travel in time. */
  now: Instant;
  private readonly numbers = {};
  private idsMade = 0;

  constructor({ timeZone = 'UTC', now = '2027-03-01T09:00:00.000Z' } = {}) {
    super(new Overlay(new RecordStore()));
    this.now = now;
    this.system = { id: SYSTEM_USER_ID, orgId: this.newId(), role: 'admin', unitIds: [] };
    this.admin = { ...this.system, id: this.newId() };
    this.unitA = this.newId();
    const founding = { unitId: this.unitA, founderId: this.admin.id, founderName: 'Admin' };
    this.must(
      ['organisation create', this.system.orgId, { name: 'Test Town', firstUnit: 'Unit A', timeZone, ...founding }],
      this.system,
    );
    this.unitB = this.add('unit', { name: 'Unit B' }).id;
  }

  newId(): string {
    return derivedId('test', this.idsMade++);
  }

  attempt(intent: Intent, actor: Actor = this.admin): Told {
    const { now, numbers } = this;
    this.now = toInstant(Date.parse(now) + 1000);
    return inWords(runOp(this.source, makeOp(intent, this.newId(), now), { actor, now, numbers }));
  }

  /** What a screen would ask before saving this. */
  doubt(intent: Intent, actor: Actor = this.admin): string | null {
    return doubtAbout(this.source, makeOp(intent, this.newId(), this.now), { actor, now: this.now });
  }

  must(intent: Intent, actor?: Actor): void {
    const outcome = this.attempt(intent, actor);
    if (outcome.result !== 'applied') throw new Error(`${intent[0]} was refused: ${outcome.reason}`);
  }

  /** Runs the entity's `create` op and gives the record. */
  add<E extends Entity>(entity: E, payload: object, actor?: Actor): Records[E] {
    const id = this.newId();
    this.must([`${entity} create`, id, payload] as unknown as Intent, actor);
    return this.get(entity, id) as Records[E];
  }

  member(role: Role, unitIds: string[] = []): Actor {
    const user = this.add('user', { email: `${role}${this.idsMade}@example.org`, role, unitIds });
    this.must(['user join', user.id, {}], this.system);
    return user;
  }
}
