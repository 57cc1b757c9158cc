import type { Message, Params } from '../language/message';
import { fillAddedFields, hasStatusMark } from '../records/added-fields';
import { entityName, recordNotFound } from '../records/entity-names';
import type { Holdings } from '../records/holdings';
import { Overlay } from '../records/overlay';
import { SourceReader } from '../records/reader';
import { seesEveryUnit } from '../records/roles';
import { canSee } from '../records/scope';
import type { Actor, AnyRecord, Entity, FieldName, Fields, Key, Records, Source } from '../records/types';
import type { Op } from '../sync/protocol';
import { isCalendarDate, toInstant, type CalendarDate, type Instant } from '../values/dates';
import { timedId } from '../values/ids';
import { dateIn, endOfDay } from '../values/zones';
import { LeftToServer, resultsAbout, seeksDroppedDetails } from './left-to-server';
import { reject } from './refusal';
import { markAfterChange } from './status-marks';

export type AuditAction = 'create' | 'update' | 'delete' | 'status' | 'move' | 'login' | 'export';

export interface AuditNote {
  action?: AuditAction;
  /** Facts for the audit entry that are not fields of the record, such as a transfer's number. */
  cite?: Record<string, string | number | Params | null>;
}

export interface Write extends AuditNote {
  entity: Entity;
  before: AnyRecord | undefined;
  after: AnyRecord;
}

export interface Circumstances {
  actor: Actor;
  /** When the person made the change, by the server's clock. */
  now: Instant;
  /** The last number given to each numbered entity. Only the server has these. */
  numbers?: Record<string, number>;
  /** How much of the past is at hand. Only a device has this. */
  holdings?: Holdings;
}

// An op is run many times, and hashing is the slow part of a big transfer.
const idsOfOps = new WeakMap<Op, Map<string, string>>();

function idWithin(op: Op, name: string): string {
  const ids = idsOfOps.get(op) ?? new Map<string, string>();
  const id = ids.get(name) ?? timedId(Date.parse(op.createdAt), name);
  idsOfOps.set(op, ids.set(name, id));
  return id;
}

const same = (a: unknown, b: unknown): boolean =>
  a === b || (typeof a === 'object' && JSON.stringify(a) === JSON.stringify(b));

/** What a command may know and do. Reads see its own writes, and are not limited to the actor's units. */
export class Context extends SourceReader<Overlay> {
  readonly actor: Actor;
  readonly now: Instant;
  /** A device knows only its user's records, so a rule may leave a check to the server. */
  readonly onServer: boolean;
  /** Every write, in order. */
  readonly writes: Write[] = [];
  /** Set this to tell the author that their op was applied, but not quite as they saw it. */
  notice: Message | undefined;
  /** Set this to answer `conflict` and still keep the writes: the server's status stands, and so does the work. */
  overruled: Message | undefined;
  readonly numbersTaken: Record<string, number> = {};
  private readonly numbers: Circumstances['numbers'];
  private readonly holdings: Holdings | undefined;

  constructor(
    private readonly base: Source,
    private readonly op: Op,
    { actor, now, numbers, holdings }: Circumstances,
  ) {
    super(new Overlay(base));
    this.actor = actor;
    this.now = now;
    this.numbers = numbers;
    this.holdings = holdings;
    this.onServer = numbers !== undefined;
  }

  get organisation(): Records['organisation'] {
    return this.need('organisation', this.actor.orgId);
  }

  /** The version of its record that the op's author had last heard of, if they said. */
  get baseVersion(): number | undefined {
    return this.op.baseVersion;
  }

  get today(): CalendarDate {
    return dateIn(this.now, this.organisation.timeZone);
  }

  /** The instant for a date or time that a person typed. It can't lie ahead. */
  pastInstant(typed: string | null | undefined, label: Message): Instant {
    if (!typed) return this.now;
    const { timeZone } = this.organisation;
    const instant = isCalendarDate(typed) ? endOfDay(typed, timeZone) : toInstant(typed);
    if (dateIn(instant, timeZone) > this.today) reject('date.inFuture', "{label} can't be in the future", { label });
    return instant < this.now ? instant : this.now;
  }

  sees<E extends Entity>(entity: E, record: Records[E], actor: Actor = this.actor): boolean {
    return canSee(this.source, actor, entity, record);
  }

  override find<E extends Entity>(entity: E, field: FieldName<E>, value: Key): readonly Records[E][] {
    if (this.holdings && seeksDroppedDetails(this.holdings, entity, field, value)) throw new LeftToServer();
    return super.find(entity, field, value);
  }

  /** Whether this is a device that may have dropped some of these records: any, or any dated at `since` or later. */
  mayLack(entity: Entity, since?: string): boolean {
    return this.holdings?.mayLack(entity, since) ?? false;
  }

  /** For a rule that goes by all such records. A device that may lack some leaves the op to the server. */
  needPast(entity: Entity, since?: string): void {
    if (this.mayLack(entity, since)) throw new LeftToServer();
  }

  needDetails(entity: Entity, id: string): void {
    if (this.holdings?.hasDetails(entity, id) === false) throw new LeftToServer();
  }

  /** A record that the actor may see. Any other is treated as one that doesn't exist. */
  need<E extends Entity>(entity: E, id: string): Records[E] {
    const record = this.get(entity, id);
    if (!record) this.needPast(entity);
    return record && this.sees(entity, record) ? record : reject(recordNotFound(entity));
  }

  /** Like `need`, but lets the server load all of them in one query. */
  needAll<E extends Entity>(entity: E, ids: readonly string[]): Records[E][] {
    for (const id of ids) this.source.get(entity, id);
    return ids.map((id) => this.need(entity, id));
  }

  worksIn(unitId: string): boolean {
    return seesEveryUnit(this.actor.role) || this.actor.unitIds.includes(unitId);
  }

  /** A unit that records can be put in. */
  needOpenUnit(unitId: string): Records['unit'] {
    const unit = this.need('unit', unitId);
    return unit.archivedAt ? reject('unit.archived', '{unit} is archived', { unit: unit.name }) : unit;
  }

  needOwnUnit(unitId: string): Records['unit'] {
    const unit = this.needOpenUnit(unitId);
    return this.worksIn(unitId) ? unit : reject('unit.notYours', "You don't work in {unit}", { unit: unit.name });
  }

  /** An id for a record that this op brings about, the same on the device and on the server. */
  newId(entity: Entity, ...parts: (string | number)[]): string {
    const { entityId, op } = this.op;
    for (let attempt = 0; ; attempt++) {
      const id = idWithin(this.op, [this.actor.id, entityId, op, entity, attempt, ...parts].join('\n'));
      // A script may date two ops alike. On a device, a taken id means that the op's result has arrived.
      if (!this.onServer || !this.source.get(entity, id)) return id;
    }
  }

  /** Null on a device, where the number shows as pending. */
  nextNumber(entity: Entity): number | null {
    if (!this.numbers) return null;
    return (this.numbersTaken[entity] = (this.numbersTaken[entity] ?? this.numbers[entity] ?? 0) + 1);
  }

  create<E extends Entity>(entity: E, id: string, fields: Fields<E>, note?: AuditNote): Records[E] {
    if (this.source.get(entity, id)) reject('record.exists', '{name} already exists', { name: entityName(entity) });
    const { actor, now } = this;
    // The spread comes last: V8 is ten times slower at adding fields to a spread object.
    const record = {
      id,
      orgId: actor.orgId,
      version: 1,
      createdAt: now,
      createdBy: actor.id,
      updatedAt: now,
      deletedAt: null,
      ...fields,
    };
    fillAddedFields(entity, [record]);
    return this.write(entity, undefined, record, note);
  }

  /** Undefined fields are left alone. An update that changes nothing writes nothing. */
  update<E extends Entity>(entity: E, id: string, changes: Partial<Fields<E>>, note?: AuditNote): Records[E] {
    return this.change(entity, id, changes, note);
  }

  remove(entity: Entity, id: string): void {
    // Only what has no history can be deleted.
    for (const kind of this.holdings ? resultsAbout(entity) : []) this.needPast(kind, this.get(entity, id)?.createdAt);
    this.change(entity, id, { deletedAt: this.now }, { action: 'delete' });
  }

  /** Brings back a deleted record, or gives undefined if there never was one. */
  revive<E extends Entity>(entity: E, id: string, changes: Partial<Fields<E>>): Records[E] | undefined {
    return this.source.get(entity, id) && this.change(entity, id, { ...changes, deletedAt: null });
  }

  private change<E extends Entity>(
    entity: E,
    id: string,
    changes: Record<string, unknown>,
    note?: AuditNote,
  ): Records[E] {
    const before = this.source.get(entity, id) ?? reject(recordNotFound(entity));
    let after: AnyRecord | undefined;
    for (const field in changes) {
      const value = changes[field];
      if (value !== undefined && !same(value, before[field])) (after ??= { ...before })[field] = value;
    }
    if (!after) return before as unknown as Records[E];
    after.version = (this.base.get(entity, id)?.version ?? 0) + 1;
    if (after.status !== before.status && hasStatusMark(entity))
      after.statusMark = markAfterChange(after, this.actor.id);
    if (this.now > before.updatedAt) after.updatedAt = this.now;
    return this.write(entity, before, after, note);
  }

  private write<E extends Entity>(entity: E, before: AnyRecord | undefined, after: AnyRecord, note?: AuditNote) {
    this.source.written.put(entity, after);
    this.writes.push({ entity, before, after, action: note?.action, cite: note?.cite });
    return after as unknown as Records[E];
  }
}
