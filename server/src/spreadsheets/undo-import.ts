import {
  ENTITIES,
  familiesOf,
  groupBy,
  inChunks,
  inLanguage,
  Overlay,
  recordLabel,
  roleMay,
  runOp,
  SourceReader,
  t,
  unsay,
  type Actor,
  type Intent,
  type Language,
  type Message,
  type PastImport,
  type Trace,
  type UndoReport,
  type UndoStep,
} from '@fmm/core';
import type { Services } from '../services';
import { LoadingSource } from '../storage/loading-source';
import { opsFor, systemActor } from '../sync/apply-ops';
import { reasonIn } from '../sync/result-words';
import type { DatedOp } from '../sync/run-batch';
import { writeTo } from '../sync/writer';
import { cite, SAID_COLUMN, type JournalPiece } from './journal';
import { journalOf, needPastImport, undoneNumbers } from './past-imports';
import { changesTo, editsIn, rowsSaid } from './recall';
import { inImportTurn } from './run-import';

const FAMILIES_IN_A_PIECE = 500;
const ROWS_AT_A_TIME = 1000;
const MOST_LISTED = 500;
/** A plan changes these by itself, in the name of whoever reads its meter. */
const NOBODYS_WORK = ['opensOn', 'meterReachedOn'];

export interface UndoJob {
  actor: Actor;
  number: number;
  commit: boolean;
  language: Language;
}

/** What came of a piece: the records as they then are, and for each family why all or some of it stays. */
interface Tried {
  world: Overlay;
  reasons: (Message | undefined)[];
}

type OpsOf = (services: Services) => Promise<DatedOp[]>;

/** One op for each family, told what has been changed since. */
async function opsToUndo(services: Services, actor: Actor, entry: PastImport, families: readonly Trace[][]) {
  const [{ orgId, role }, { number, at }] = [actor, entry];
  const mayRemoveUnits = roleMay(role, 'unit archive');
  const ids = families.flat().map(({ id }) => id);
  const changes = groupBy(await changesTo(services, orgId, ids), ({ entityId }) => entityId);
  const undone = new Set<number | undefined>([number, ...(await undoneNumbers(services.db, orgId))]);
  const stepOf = (trace: Trace): UndoStep => {
    const all = changes.get(trace.id) ?? [];
    const since = trace.changes ? all.slice(all.findIndex(({ importNumber }) => importNumber === number) + 1) : all;
    const standing = since.filter(({ importNumber }) => !undone.has(importNumber));
    const edited = standing.flatMap(editsIn).flatMap(({ field }) => (NOBODYS_WORK.includes(field) ? [] : field));
    const laterImport = standing.every(({ importNumber }) => importNumber) ? standing.at(-1)?.importNumber : undefined;
    return { edited, laterImport, ...trace };
  };
  const intents = families.map((family): Intent => {
    const undoing = { number, at, mayRemoveUnits, steps: family.map(stepOf) };
    return ['importMemory undo', headOf(family).id, { undoing }];
  });
  return opsFor(intents, services.now());
}

const headOf = (family: readonly Trace[]): Trace => family.at(-1) as Trace;

/** Tries piece after piece in memory, each on top of the last, as a unit can only go after its assets. */
function previewer(services: Services, orgId: string): (opsOf: OpsOf) => Promise<Tried> {
  const source = new LoadingSource(services.tables, services.db, orgId);
  const sofar = new Overlay(source);
  return async (opsOf) => {
    const ops = await opsOf(services);
    const tried = await source.untilLoaded(() => {
      const world = new Overlay(sofar);
      const outcomes = ops.map(({ op, at }) => runOp(world, op, { actor: systemActor(orgId), now: at, numbers: {} }));
      return { world, reasons: outcomes.map((each) => (each.result === 'applied' ? each.notice : each.reason)) };
    });
    for (const entity of ENTITIES)
      for (const record of tried.world.written.all(entity)) sofar.written.put(entity, record);
    return tried;
  };
}

function storer(services: Services, { actor, number }: UndoJob): (opsOf: OpsOf) => Promise<Tried> {
  const { orgId } = actor;
  return (opsOf) =>
    writeTo(services, orgId, async (writer) => {
      const { trx } = writer;
      const batch = await writer.rehearse({ author: systemActor(orgId), ops: await opsOf({ ...services, db: trx }) });
      cite(batch, 'undoneImport', number);
      writer.onBehalfOf = actor.id;
      await writer.store(batch);
      const gone = batch.audit.flatMap(({ change }) => (change.action === 'delete' ? change.entityId : []));
      await forget({ ...services, db: trx }, orgId, gone);
      return {
        world: batch.world,
        reasons: batch.results.map(({ notice, ...result }) =>
          result.code ? reasonIn({ reason: notice, ...result }) : undefined,
        ),
      };
    });
}

async function forget({ db, engine }: Services, orgId: string, ids: string[]): Promise<void> {
  await db.deleteFrom('importedRow').where('orgId', '=', orgId).where(engine.isAnyOf('id', ids)).execute();
}

/** Forgets what the file said, so that importing it again does all that it did the first time. */
async function unsayPiece(services: Services, orgId: string, piece: JournalPiece, kept: ReadonlySet<string>) {
  const { db, tables } = services;
  for (const resaid of inChunks(piece.resaid.toReversed(), ROWS_AT_A_TIME)) {
    const rows = await rowsSaid(
      services,
      orgId,
      resaid.map(([id]) => id),
    );
    const now = new Map(rows.map(({ id, said }) => [id, said]));
    for (const [id, before, after] of resaid) now.set(id, unsay(now.get(id) ?? '', before, after));
    await tables.rows.update(
      db,
      'importedRow',
      SAID_COLUMN,
      [...now].map((row) => [orgId, ...row]),
    );
  }
  await forget(
    services,
    orgId,
    piece.aliases.flatMap(([key, id]) => (kept.has(id) ? [] : key)),
  );
}

async function close(services: Services, job: UndoJob, pieces: JournalPiece[], kept: ReadonlySet<string>) {
  const { number, actor } = job;
  const { orgId } = actor;
  for (const piece of pieces.toReversed())
    await writeTo(services, orgId, ({ trx }) => unsayPiece({ ...services, db: trx }, orgId, piece, kept));
  await writeTo(services, orgId, async ({ trx }) => {
    await trx
      .updateTable('pastImport')
      .set({ undoneAt: services.now(), undoneBy: actor.id })
      .where('orgId', '=', orgId)
      .where('number', '=', number)
      .where('undoneAt', 'is', null)
      .execute();
    // What stays may be free to go later, such as once a later import is undone.
    if (kept.size === 0)
      await trx.deleteFrom('importPiece').where('orgId', '=', orgId).where('number', '=', number).execute();
  });
}

function addToReport(report: UndoReport, families: readonly Trace[][], { world, reasons }: Tried): void {
  const db = new SourceReader(world);
  families.forEach((family, at) => {
    for (const { entity, id, changes } of family) {
      const counts = changes ? report.restored : report.removed;
      if (world.written.get(entity, id) && (changes || !reasons[at])) counts[entity] = (counts[entity] ?? 0) + 1;
    }
    const [{ entity, id }, why] = [headOf(family), reasons[at]];
    if (why && report.staying++ < MOST_LISTED)
      report.stays.push({ entity, id, label: recordLabel(db, entity, id) ?? '', reason: t(why), code: why.code });
  });
}

async function carryOut(services: Services, job: UndoJob): Promise<UndoReport> {
  const { actor, number, commit, language } = job;
  const { orgId } = actor;
  const entry = await needPastImport(services.db, orgId, number);
  const pieces = await journalOf(services.db, orgId, number);
  const report: UndoReport = { import: entry, committed: commit, removed: {}, restored: {}, staying: 0, stays: [] };
  const attempt = commit ? storer(services, job) : previewer(services, orgId);
  const kept = new Set<string>();
  for (const families of inChunks(familiesOf(pieces.flatMap(({ traces }) => traces)), FAMILIES_IN_A_PIECE)) {
    if (commit) await services.copy?.keepPace();
    const tried = await attempt((within) => opsToUndo(within, actor, entry, families));
    inLanguage(language, () => addToReport(report, families, tried));
    for (const { id } of families.filter((_, at) => tried.reasons[at]).flat()) kept.add(id);
  }
  if (!commit) return report;
  await close(services, job, entry.undoneAt ? [] : pieces, kept);
  return { ...report, import: await needPastImport(services.db, orgId, number) };
}

/**
 * Removes what an import made and puts back what it changed, but for what has been worked on since. Like an import it
 * goes piece by piece, and doing it again finishes one that broke off.
 */
export const undoImport = (services: Services, job: UndoJob): Promise<UndoReport> =>
  job.commit ? inImportTurn(services, () => carryOut(services, job)) : carryOut(services, job);
