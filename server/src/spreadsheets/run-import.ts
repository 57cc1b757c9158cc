import {
  inChunks,
  Overlay,
  roleMay,
  runOp,
  SourceReader,
  type Actor,
  type ImportPlan,
  type ImportReport,
  type Planning,
  type ReadList,
  type SheetOptions,
  type Source,
} from '@fmm/core';
import { setImmediate as letOthersIn } from 'node:timers/promises';
import { v7 as newId } from 'uuid';
import { badRequest, forbidden, HttpError } from '../http/errors';
import type { Services } from '../services';
import { LoadingSource } from '../storage/loading-source';
import { opsFor } from '../sync/apply-ops';
import type { DatedOp } from '../sync/run-batch';
import { writeTo, type Writer } from '../sync/writer';

const ROWS_AT_A_TIME = 2000;
const EXAMPLES_OF_EACH = 100;
const MOST_NEW_UNITS = 1000;

export interface ImportJob {
  actor: Actor;
  list: ReadList;
  options: SheetOptions;
  planner: (planning: Planning) => ImportPlan;
}

/** Runs each group of ops in memory, all of a group or none, and gives the reason for each that is refused. */
function rehearse(source: Source, actor: Actor, groups: readonly DatedOp[][]): (string | undefined)[] {
  const world = new Overlay(source);
  const numbers = {};
  return groups.map((ops) => {
    const trial = ops.length > 1 ? new Overlay(world) : world;
    const writes = [];
    for (const { op, at } of ops) {
      const outcome = runOp(trial, op, { actor, now: at, numbers });
      if (outcome.result !== 'applied') return outcome.reason;
      if (trial !== world) writes.push(...outcome.writes);
    }
    for (const { entity, after } of writes) world.written.put(entity, after);
    return undefined;
  });
}

/** Gives the reason for each op that is refused. */
async function apply(writer: Writer, actor: Actor, ops: DatedOp[]): Promise<(string | undefined)[]> {
  ops.forEach(({ op }, place) => (op.opId = String(place)));
  return (await writer.apply(actor, ops)).map(({ reason }) => reason);
}

async function store(writer: Writer, actor: Actor, ops: DatedOp[]): Promise<void> {
  const reason = (await apply(writer, actor, ops)).find(Boolean);
  if (reason) throw new HttpError(422, 'refused', `Nothing was imported: ${reason}`);
}

async function carryOut(services: Services, job: ImportJob, writer?: Writer): Promise<ImportReport> {
  const { actor, list, options, planner } = job;
  const now = services.now();
  const read = <T>(work: (source: Source) => T): Promise<T> => {
    const source = new LoadingSource(services.tables, writer?.trx ?? services.db, actor.orgId);
    return source.settle(() => work(source));
  };
  const { rows, unitIntents, ...plan } = await read((source) => {
    const db = new SourceReader(source);
    if (options.defaultUnitId && !db.get('unit', options.defaultUnitId)) throw badRequest('Unit not found');
    return planner({ db, list, options, newId });
  });
  if (unitIntents.length > 0 && !roleMay(actor.role, 'unit create')) {
    throw forbidden('Only an administrator can add units. Ask one to add them, or import the other rows.');
  }
  if (unitIntents.length > MOST_NEW_UNITS) {
    throw badRequest(`The file names more than ${MOST_NEW_UNITS} new units. Check which column holds the unit.`);
  }
  const storing = plan.questions.length === 0 ? writer : undefined;
  const counts = { created: 0, updated: 0, moved: 0, unchanged: 0 };
  const report: ImportReport = { ...list.layout, ...plan, ...counts, committed: !!storing, examples: [] };

  const unitOps = opsFor(unitIntents, now);
  if (storing) await store(storing, actor, unitOps);
  for (const chunk of inChunks(rows, ROWS_AT_A_TIME)) {
    const groups = chunk.map(({ intents }) => opsFor(intents, now));
    // A row of one op is all or nothing by itself, so only rows of several need a rehearsal before they are stored.
    const direct = storing && groups.every((ops) => ops.length === 1);
    const refusals = direct
      ? await apply(storing, actor, groups.flat())
      : (await read((source) => rehearse(source, actor, [storing ? [] : unitOps, ...groups]))).slice(1);
    chunk.forEach(({ row, cells, outcome, label, change }, at) => {
      const reason = refusals[at];
      if (reason) report.problems.push({ row, reason, cells });
      else if (++report[outcome] <= EXAMPLES_OF_EACH && change) report.examples.push({ row, outcome, label, change });
    });
    if (storing && !direct) await store(storing, actor, groups.filter((_, at) => !refusals[at]).flat());
    await letOthersIn();
  }
  report.problems.sort((a, b) => a.row - b.row);
  return report;
}

/** A preview runs the real commands in memory and takes no lock. A commit is one transaction. */
export function runImport(services: Services, job: ImportJob): Promise<ImportReport> {
  return job.options.commit && job.list.questions.length === 0
    ? writeTo(services, job.actor.orgId, (writer) => carryOut(services, job, writer))
    : carryOut(services, job);
}
