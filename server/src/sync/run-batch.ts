import {
  asSeenBy,
  auditedChange,
  canSee,
  coded,
  netWrites,
  offerLanguages,
  ENTITIES,
  SourceReader,
  SYSTEM_USER_ID,
  unitsAffected,
  type Actor,
  type AuditedChange,
  type Entity,
  type Instant,
  type Op,
  type OpResult,
  type Outcome,
  type Overlay,
  type Source,
  type Write,
} from '@fmm/core';
import { languageFor } from '../language/languages';
import { EditTimes, loadEditTimes, type StoredEditTimes } from '../operations/edit-times';
import type { Services } from '../services';
import { LoadingSource } from '../storage/loading-source';
import type { CounterRow } from '../storage/schema';
import { CountedOverlay, Effort, STEPS, TooMuchWork } from '../workload/effort';
import { letOthersIn } from '../workload/pace';
import { bulkOf, valuesIn } from '../workload/sizes';
import { acceptance, earlierAnswers, refusal } from './answers';

offerLanguages(languageFor);

export interface DatedOp {
  op: Op;
  /** When it was made, by the server's clock. */
  at: Instant;
}

/** What an op was told. The record itself isn't kept with it, as it may have to be erased. */
export interface Answer extends Omit<OpResult, 'opId' | 'server'> {
  showsRecord?: true;
}

export interface ScopeChange {
  entity: Entity;
  entityId: string;
  units: string[] | 'every';
}

export interface BatchRequest {
  author: Actor;
  ops: readonly DatedOp[];
  /** Ops that may be sent again must be remembered, so that a repeat gets its first answer. */
  remembered?: boolean;
  effort?: Effort;
  /** Reads what the ops are known to need, so that it is loaded before they first run. */
  foresee?(source: Source, ops: readonly DatedOp[]): void;
}

/** What some ops come to, before any of it is stored. */
export interface Batch extends BatchRequest {
  /** The organisation's position when they were run. */
  after: number;
  stored: Source;
  world: Overlay;
  results: OpResult[];
  newAnswers: Map<string, Answer>;
  audit: { change: AuditedChange; at: Instant }[];
  scopeChanges: ScopeChange[];
  editTimes: EditTimes;
  numbers: Record<string, number>;
}

/** One run through the ops. Only the last counts, so what follows from a run is worked out afterwards. */
interface Run extends Omit<Batch, 'audit' | 'scopeChanges'> {
  applied: { writes: Write[]; at: Instant }[];
  failures: { err: unknown; op: string }[];
}

interface BatchInput extends BatchRequest {
  source: LoadingSource;
  effort: Effort;
  earlier: ReadonlyMap<string, Answer>;
  edited: StoredEditTimes;
  counter: CounterRow;
}

export const COULD_NOT_APPLY = coded('op.couldNotApply', 'The server could not apply this change');
const NO_LONGER_A_MEMBER = coded('member.inactive', 'You are no longer an active member of this organisation');

/** The author as they stand under the write lock, since an earlier op may have changed their role. */
function currentActor(world: Overlay, author: Actor): Actor | undefined {
  if (author.id === SYSTEM_USER_ID) return author;
  const user = new SourceReader(world).get('user', author.id);
  return user?.active ? user : undefined;
}

function answerTo({ op, at }: DatedOp, batch: Run): Answer {
  const actor = currentActor(batch.world, batch.author);
  if (!actor) return refusal('rejected', NO_LONGER_A_MEMBER);
  const version = op.baseVersion === undefined ? undefined : batch.world.get(op.entity, op.entityId)?.version;
  let outcome: Outcome;
  try {
    outcome = batch.editTimes.run(batch.world, op, { actor, now: at, numbers: batch.numbers });
  } catch (error) {
    if (error instanceof TooMuchWork) throw error;
    batch.failures.push({ err: error, op: `${op.entity} ${op.op}` });
    return refusal('rejected', COULD_NOT_APPLY);
  }
  if (outcome.result !== 'applied') {
    const answer = refusal(outcome.result, outcome.reason);
    return outcome.result === 'conflict' ? { ...answer, showsRecord: true } : answer;
  }
  batch.applied.push({ writes: outcome.writes, at });
  if (outcome.overruled) return { ...refusal('conflict', outcome.overruled), showsRecord: true };
  return { ...acceptance(outcome.notice), showsRecord: version !== op.baseVersion || undefined };
}

async function runBatch(input: BatchInput): Promise<Run> {
  const { author, ops, remembered, source, effort, counter } = input;
  const world = new CountedOverlay(source, effort);
  const batch: Run = {
    author,
    ops,
    remembered,
    after: counter.position,
    stored: source,
    world,
    results: [],
    newAnswers: new Map(),
    applied: [],
    failures: [],
    editTimes: new EditTimes(counter, input.edited),
    numbers: JSON.parse(counter.numbers) as Record<string, number>,
  };
  for (const dated of ops) {
    await letOthersIn();
    effort.resume();
    const { opId, entity, entityId } = dated.op;
    let answer = input.earlier.get(opId) ?? batch.newAnswers.get(opId);
    if (!answer) batch.newAnswers.set(opId, (answer = answerTo(dated, batch)));
    const { showsRecord, ...told } = answer;
    const record = showsRecord && world.get(entity, entityId);
    const actor = record && !record.deletedAt && currentActor(world, author);
    const server = actor && canSee(world, actor, entity, record) ? asSeenBy(actor, entity, record) : undefined;
    batch.results.push({ opId, ...told, server });
  }
  return batch;
}

async function tracesOf(applied: Run['applied']): Promise<Pick<Batch, 'audit' | 'scopeChanges'>> {
  const audit: Batch['audit'] = [];
  const scopeChanges: ScopeChange[] = [];
  for (const { writes, at } of applied) {
    await letOthersIn();
    for (const write of netWrites(writes)) {
      const change = auditedChange(write);
      if (change) audit.push({ change, at });
      const units = write.before && unitsAffected(write.entity, write.before, write.after);
      if (units) scopeChanges.push({ entity: write.entity, entityId: write.after.id, units });
    }
  }
  return { audit, scopeChanges };
}

/** Runs ops in memory, in order, on the organisation as it stands at this counter. Nothing is stored. */
export async function rehearse(services: Services, counter: CounterRow, request: BatchRequest): Promise<Batch> {
  const { author, ops, remembered, effort = new Effort() } = request;
  const source = new LoadingSource(services.tables, services.db, counter.orgId, effort);
  const earlier = remembered ? await earlierAnswers(services, author, ops) : new Map<string, Answer>();
  const fresh = ops.filter(({ op }) => !earlier.has(op.opId));
  for (const { op } of fresh) {
    effort.resume();
    effort.spend(valuesIn(op.payload) * STEPS.check);
  }
  // Nearly every op reads these, and loading them first saves running the whole batch once more.
  await source.untilLoaded(() => {
    source.get('organisation', author.orgId);
    source.get('user', author.id);
    for (const { op } of fresh) source.get(op.entity, op.entityId);
    request.foresee?.(source, fresh);
  });
  const edited = await loadEditTimes(services, counter, fresh);
  const input = { ...request, source, effort, earlier, edited, counter };
  const { applied, failures, ...batch } = await source.untilLoaded(() => runBatch(input));
  for (const failure of failures) services.log.error(failure, 'A command failed');
  for (const entity of ENTITIES) {
    for (const record of batch.world.written.all(entity)) effort.spendGradually(bulkOf(record) * STEPS.store);
  }
  return { ...batch, ...(await tracesOf(applied)) };
}
