import {
  asSeenBy,
  auditedChange,
  canSee,
  netWrites,
  Overlay,
  runOp,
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
} from '@fmm/core';
import type { FastifyBaseLogger } from 'fastify';
import type { LoadingSource } from '../storage/loading-source';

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

export interface Batch {
  world: Overlay;
  results: OpResult[];
  newAnswers: Map<string, Answer>;
  audit: { change: AuditedChange; at: Instant }[];
  scopeChanges: ScopeChange[];
  numbers: Record<string, number>;
}

export interface BatchInput {
  source: LoadingSource;
  author: Actor;
  ops: readonly DatedOp[];
  earlierAnswers: ReadonlyMap<string, Answer>;
  numbers: Record<string, number>;
  log: FastifyBaseLogger;
}

export const COULD_NOT_APPLY = 'The server could not apply this change';
const NO_LONGER_A_MEMBER = 'You are no longer an active member of this organisation';

/** The author as they stand under the write lock, since an earlier op may have changed their role. */
function currentActor(world: Overlay, author: Actor): Actor | undefined {
  if (author.id === SYSTEM_USER_ID) return author;
  const user = new SourceReader(world).get('user', author.id);
  return user?.active ? user : undefined;
}

function answerTo({ op, at }: DatedOp, batch: Batch, { author, source, log }: BatchInput): Answer {
  const actor = currentActor(batch.world, author);
  if (!actor) return { result: 'rejected', reason: NO_LONGER_A_MEMBER };
  const version = op.baseVersion === undefined ? undefined : batch.world.get(op.entity, op.entityId)?.version;
  let outcome: Outcome;
  try {
    outcome = runOp(batch.world, op, { actor, now: at, numbers: batch.numbers });
  } catch (error) {
    if (!source.incomplete) log.error({ err: error, op: `${op.entity} ${op.op}` }, 'A command failed');
    return { result: 'rejected', reason: COULD_NOT_APPLY };
  }
  if (outcome.result !== 'applied') {
    const answer = { result: outcome.result, reason: outcome.reason.slice(0, 1000) };
    return outcome.result === 'conflict' ? { ...answer, showsRecord: true } : answer;
  }
  for (const write of source.incomplete ? [] : netWrites(outcome.writes)) {
    const change = auditedChange(write);
    if (change) batch.audit.push({ change, at });
    const units = write.before && unitsAffected(write.entity, write.before, write.after);
    if (units) batch.scopeChanges.push({ entity: write.entity, entityId: write.after.id, units });
  }
  if (outcome.overruled) return { result: 'conflict', reason: outcome.overruled, showsRecord: true };
  return { result: 'applied', notice: outcome.notice, showsRecord: version !== op.baseVersion || undefined };
}

/** Runs ops in memory, in order. Nothing is stored yet. */
export function runBatch(input: BatchInput): Batch {
  const world = new Overlay(input.source);
  const batch: Batch = {
    world,
    results: [],
    newAnswers: new Map(),
    audit: [],
    scopeChanges: [],
    numbers: { ...input.numbers },
  };
  for (const dated of input.ops) {
    const { opId, entity, entityId } = dated.op;
    let answer = input.earlierAnswers.get(opId) ?? batch.newAnswers.get(opId);
    if (!answer) batch.newAnswers.set(opId, (answer = answerTo(dated, batch, input)));
    const { result, reason, notice, showsRecord } = answer;
    const record = showsRecord && world.get(entity, entityId);
    const actor = record && !record.deletedAt && currentActor(world, input.author);
    const server = actor && canSee(world, actor, entity, record) ? asSeenBy(actor, entity, record) : undefined;
    batch.results.push({ opId, result, reason, notice, server });
  }
  return batch;
}
