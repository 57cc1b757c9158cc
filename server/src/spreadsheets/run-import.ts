import {
  coded,
  inLanguage,
  recordNotFound,
  retold,
  roleMay,
  SourceReader,
  type Actor,
  type ImportPlan,
  type ImportProgress,
  type ImportReport,
  type Planning,
  type RowPlan,
} from '@fmm/core';
import { setImmediate as letOthersIn } from 'node:timers/promises';
import pLimit from 'p-limit';
import { v7 as newId } from 'uuid';
import { badRequest, forbidden, HttpError, refusalFor } from '../http/errors';
import { readRecords } from '../read-records';
import type { Services } from '../services';
import { checkRows, storeRows, type Refusals } from './apply-rows';

const EXAMPLES_OF_EACH = 100;
const MOST_NEW_UNITS = 1000;
const OPS_IN_A_PIECE = 1000;

const oneAtATime = pLimit(1);

export interface ImportJob extends Pick<Planning, 'list' | 'options' | 'language' | 'languages'> {
  actor: Actor;
  planner: (planning: Planning) => Promise<ImportPlan>;
  tell(progress: ImportProgress): void;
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
  const plan = await planner({ list, options, language, languages, newId, read, planned });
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
function* piecesOf(rows: readonly RowPlan[]): Generator<RowPlan[]> {
  let [from, ops] = [0, 0];
  for (const [at, { intents }] of rows.entries()) {
    ops += Math.max(1, intents.length);
    if (ops < OPS_IN_A_PIECE && at < rows.length - 1) continue;
    yield rows.slice(from, at + 1);
    [from, ops] = [at + 1, 0];
  }
}

function addToReport(report: ImportReport, rows: readonly RowPlan[], refusals: Refusals): void {
  rows.forEach(({ row, cells, outcome, label, change }, at) => {
    const { reason, code = '', params } = refusals[at] ?? {};
    if (reason) report.problems.push({ row, reason: retold(reason, code, params), code, cells });
    else if (++report[outcome] <= EXAMPLES_OF_EACH && change) report.examples.push({ row, outcome, label, change });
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
  const { actor, list, options, tell } = job;
  const { rows, unitIntents, ...plan } = await planImport(services, job);
  const committed = !!options.commit && plan.questions.length === 0;
  const counts = { created: 0, updated: 0, moved: 0, unchanged: 0 };
  const report: ImportReport = { ...list.layout, ...plan, ...counts, committed, examples: [] };
  let done = 0;
  try {
    for (const piece of piecesOf(rows)) {
      tell({ stage: committed ? 'storing' : 'checking', done, total: rows.length });
      await letOthersIn();
      if (committed) await services.copy?.keepPace();
      const refusals = committed
        ? await storeRows(services, actor, done === 0 ? unitIntents : [], piece)
        : await checkRows(services, actor, unitIntents, piece);
      inLanguage(job.language, () => addToReport(report, piece, refusals));
      done += piece.length;
    }
  } catch (error) {
    throw committed ? stoppedPartWay(error, report, services) : error;
  }
  report.problems.sort((a, b) => a.row - b.row);
  return report;
}

/**
 * A preview runs the real commands in memory and takes no lock. An import stores each piece in a
 * transaction of its own, so that nobody waits for the whole; importing the file again finishes one that broke off.
 */
export function runImport(services: Services, job: ImportJob): Promise<ImportReport> {
  if (!job.options.commit || job.list.questions.length > 0) return carryOut(services, job);
  // Two imports of one file would each plan to make the same records, so they take turns, also across processes.
  if (oneAtATime.activeCount + oneAtATime.pendingCount > 0) job.tell({ stage: 'waiting', done: 0, total: 0 });
  return oneAtATime(() => services.engine.inTurn(services.db, () => carryOut(services, job)));
}
