import {
  asWritten,
  coded,
  dateIn,
  inLanguage,
  recordNotFound,
  rememberIntents,
  retold,
  roleMay,
  SourceReader,
  t,
  type Actor,
  type Answers,
  type AssetKeys,
  type ImportKind,
  type ImportPlan,
  type ImportProgress,
  type ImportReport,
  type Intent,
  type Planning,
  type RowPlan,
} from '@fmm/core';
import { sql } from 'kysely';
import { setImmediate as letOthersIn } from 'node:timers/promises';
import pLimit from 'p-limit';
import { v7 as newId } from 'uuid';
import { badRequest, forbidden, HttpError, refusalFor } from '../http/errors';
import { readRecords } from '../read-records';
import type { Services } from '../services';
import { applyAll, opsFor, systemActor } from '../sync/apply-ops';
import { writeTo } from '../sync/writer';
import { checkRows, rehearseWhole, storeRows, unitsInUse, type Refusals } from './apply-rows';
import { Journal } from './journal';
import { planOnce } from './previewed-plans';
import { recall } from './recall';

const EXAMPLES_OF_EACH = 100;
const MOST_WARNINGS = 500;
const MOST_DIFFERENCES = 500;
const MOST_NEW_UNITS = 1000;
/** An op that lists many records is as much work as that many ops. */
const ID_BYTES = 40;
const OPS_IN_A_PIECE = 1000;

const oneAtATime = pLimit(1);

/** Two imports of one file would each plan to make the same records, so they take turns, also across processes. */
export const inImportTurn = <T>({ engine, db }: Services, work: () => Promise<T>): Promise<T> =>
  oneAtATime(() => engine.inTurn(db, work));

export interface ImportJob extends Pick<Planning, 'list' | 'options' | 'language' | 'languages'> {
  actor: Actor;
  kind: ImportKind;
  fileName?: string;
  fileHash?: string;
  remembered?: Answers;
  planner: (planning: Planning) => Promise<ImportPlan>;
  tell(progress: ImportProgress): void;
}

async function assetKeys({ tables, db }: Services, orgId: string): Promise<AssetKeys[]> {
  const [fields, live] = [['id', 'tagKey', 'serial'], sql<boolean>`"deletedAt" is null`];
  return (await tables.partsOf(db, orgId, 'asset', fields, live, Number.MAX_SAFE_INTEGER)) as unknown as AssetKeys[];
}

async function planImport(services: Services, job: ImportJob): Promise<ImportPlan> {
  const { actor, list, options, language, languages, planner, tell } = job;
  const read: Planning['read'] = (work) =>
    readRecords(services, actor.orgId, (source) => work(new SourceReader(source)));
  const { defaultUnitId } = options;
  if (defaultUnitId && !(await read((db) => db.get('unit', defaultUnitId)))) throw badRequest(recordNotFound('unit'));
  const planned = (done: number) => {
    tell({ stage: 'matching', done, total: list.rows.length });
    return letOthersIn();
  };
  const timeZone = await read((db) => db.get('organisation', actor.orgId)?.timeZone ?? 'UTC');
  const today = dateIn(services.now(), timeZone);
  const planning: Planning = {
    list,
    options,
    language,
    languages,
    today,
    newId,
    read,
    planned,
    recall: (ids) => recall(services, actor.orgId, ids),
    assetKeys: () => assetKeys(services, actor.orgId),
  };
  const { commit = false, ...answers } = options;
  const grounds = [job.kind, job.fileHash ?? list, answers, language.locale, today];
  const plan = await planOnce(services, { orgId: actor.orgId, commit, grounds }, () => planner(planning));
  if (plan.unitIntents.length > 0 && !roleMay(actor.role, 'unit create')) {
    throw forbidden(
      coded(
        'import.mayNotAddUnits',
        'Only an administrator can add units. Ask one to add them, or import the other rows.',
      ),
    );
  }
  if (plan.unitIntents.length > MOST_NEW_UNITS) {
    throw badRequest(
      coded('import.tooManyUnits', 'The file names more than {most} new units. Check which column holds the unit.', {
        most: MOST_NEW_UNITS,
      }),
    );
  }
  return plan;
}

/** Other requests are served between pieces, so one with more work to a row has fewer rows. */
function* piecesOf<Row extends object>(rows: readonly Row[], weightOf: (row: Row) => number): Generator<Row[]> {
  let [from, ops] = [0, 0];
  for (const [at, row] of rows.entries()) {
    ops += Math.max(1, weightOf(row));
    const next = rows[at + 1];
    if (next && (ops < OPS_IN_A_PIECE || ('follows' in next && next.follows))) continue;
    yield rows.slice(from, at + 1);
    [from, ops] = [at + 1, 0];
  }
}

function addToReport(report: ImportReport, rows: readonly RowPlan[], refusals: Refusals): void {
  rows.forEach((plan, at) => {
    const { row, outcome, label, change, warnings = [] } = plan;
    const { reason, code = '', params } = refusals[at] ?? {};
    if (reason) return report.problems.push({ row, reason: retold(reason, code, params), code, ...asWritten(plan) });
    if (++report[outcome] <= EXAMPLES_OF_EACH && change) report.examples.push({ row, outcome, label, change });
    for (const { list, ...difference } of plan.differences ?? []) {
      if (report[list].count++ < MOST_DIFFERENCES) report[list].listed.push({ row, label, ...difference });
      if (difference.overwritten) report[list].overwritten++;
    }
    for (const why of warnings.slice(0, MOST_WARNINGS - report.warnings.length))
      report.warnings.push({ row, reason: t(why), code: why.code });
  });
}

function closingNotes({ remembered = {} }: ImportJob, accepted: readonly RowPlan[]): string[] {
  const count = accepted.filter(({ warnings }) => warnings?.length).length;
  return [
    ...(count > 0
      ? [
          t(
            '{count, plural, one {# row is imported with a cell} other {# rows are imported with cells}} that could not be read.',
            { count },
          ),
        ]
      : []),
    ...(Object.keys(remembered).length > 0 ? [t('Answers from an earlier import are used for this file.')] : []),
  ];
}

/** Writes what follows from the stored rows as a whole, and remembers the answers. */
async function finish(services: Services, job: ImportJob, journal: Journal, closing: Intent[][]): Promise<void> {
  const { actor, kind, list, options } = job;
  for (const piece of piecesOf(closing, (group) => JSON.stringify(group).length / ID_BYTES)) {
    await letOthersIn();
    await writeTo(services, actor.orgId, async (writer) => {
      const { batch } = await rehearseWhole(writer, actor, opsFor(piece.flat(), services.now()));
      await journal.store(writer, batch);
    });
  }
  await writeTo(services, actor.orgId, async (writer) => {
    await applyAll(writer, systemActor(actor.orgId), rememberIntents(kind, list.layout, options), services.now());
    await journal.close(writer);
  });
}

function stoppedPartWay(error: unknown, { created, updated, moved }: ImportReport, services: Services): unknown {
  const stored = created + updated + moved;
  if (stored === 0) return error;
  const { statusCode, code, words } = refusalFor(error, services.log, '/imports');
  const advice = coded(
    'import.stoppedPartWay',
    '{cause} {stored, plural, one {# row} other {# rows}} had been stored by then. Import the same file again for the rest: nothing is added twice.',
    { cause: words, stored },
  );
  return new HttpError(statusCode, code, advice);
}

async function carryOut(services: Services, job: ImportJob): Promise<ImportReport> {
  const { actor, list, options, remembered = {}, tell } = job;
  const { rows, unitIntents, closingIntents, ...plan } = await planImport(services, job);
  const committed = !!options.commit && plan.questions.length === 0;
  const counts = { created: 0, updated: 0, moved: 0, unchanged: 0 };
  const report: ImportReport = {
    ...list.layout,
    ...plan,
    ...counts,
    ownFields: list.ownFields,
    remembered,
    committed,
    problems: [...plan.problems],
    examples: [],
    warnings: [],
    conflicts: { count: 0, overwritten: 0, listed: [] },
    outdated: { count: 0, overwritten: 0, listed: [] },
  };
  const journal = new Journal(services, job);
  const accepted: RowPlan[] = [];
  let unitsToMake = unitIntents;
  let done = 0;
  try {
    for (const piece of piecesOf(rows, ({ intents }) => intents.length)) {
      tell({ stage: committed ? 'storing' : 'checking', done, total: rows.length });
      await letOthersIn();
      if (committed) await services.copy?.keepPace();
      const refusals = committed
        ? await storeRows(services, journal, actor, unitsToMake, piece)
        : await checkRows(services, actor, unitIntents, piece);
      inLanguage(job.language, () => addToReport(report, piece, refusals));
      const made = unitsInUse(unitsToMake, piece, refusals);
      unitsToMake = unitsToMake.filter((unit) => !made.includes(unit));
      accepted.push(...piece.filter((_, at) => !refusals[at]));
      done += piece.length;
    }
    if (committed) await finish(services, job, journal, closingIntents?.(accepted) ?? []);
  } catch (error) {
    throw committed ? stoppedPartWay(error, report, services) : error;
  }
  const unmade = new Set(unitsToMake.map(([, , unit]) => (unit as { name: string }).name));
  report.newUnits = report.newUnits.filter((name) => !unmade.has(name));
  report.notes = [...list.notes, ...plan.notes, ...inLanguage(job.language, () => closingNotes(job, accepted))];
  report.number = journal.number;
  report.problems.sort((a, b) => a.row - b.row);
  return report;
}

/**
 * A preview runs the real commands in memory and takes no lock. An import stores each piece in a
 * transaction of its own, so that nobody waits for the whole; importing the file again finishes one that broke off.
 */
export function runImport(services: Services, job: ImportJob): Promise<ImportReport> {
  if (!job.options.commit || job.list.questions.length > 0) return carryOut(services, job);
  if (oneAtATime.activeCount + oneAtATime.pendingCount > 0) job.tell({ stage: 'waiting', done: 0, total: 0 });
  return inImportTurn(services, () => carryOut(services, job));
}
