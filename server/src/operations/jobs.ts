import { coded, DAY_MS, type Message } from '@fmm/core';
import { ago, fromNow } from '../clock';
import type { Job } from '../jobs/job';
import type { Services } from '../services';
import { isDiskFull } from '../storage/outages';
import { backUp, type BackupSummary } from './back-up';
import { backupsIn } from './backup-folder';
import { hasOrganisations } from './installation';

const HOUR_MS = 3_600_000;

const DISK_FULL = coded('backup.diskFull', 'The disk for backups is full.');
const SEE_LOG = coded('backup.seeLog', "The server's log says why.");

/** In words for an administrator. */
export const whyItFailed = (error: unknown): Message => (isDiskFull(error) ? DISK_FULL : SEE_LOG);

export const notedProblem = (code: string): Message => (code === DISK_FULL.code ? DISK_FULL : SEE_LOG);

/** Keeps the outcome for administrators, who see no log. */
export async function backUpAndNote(services: Services): Promise<BackupSummary> {
  const note = (backupProblem: string | null) =>
    services.db.updateTable('installation').set({ backupProblem }).execute();
  const summary = await backUp(services).catch(async (error: unknown) => {
    await note(whyItFailed(error).code);
    throw error;
  });
  await note(null);
  return summary;
}

export async function backUpIfDue(services: Services): Promise<void> {
  const { backupDir } = services.settings;
  if (!backupDir || !(await hasOrganisations(services))) return;
  const now = services.now();
  // What is dated in the future, by a clock that was wrong, must not hold backups up.
  if (backupsIn(backupDir).some(({ madeAt }) => madeAt > ago(services, DAY_MS) && madeAt <= now)) return;
  // Of several processes, only the one that changes this row goes on. It also spaces out failed tries.
  const turn = await services.db
    .updateTable('installation')
    .set({ backupTriedAt: now })
    .where(({ eb, or }) =>
      or([
        eb('backupTriedAt', 'is', null),
        eb('backupTriedAt', '<', ago(services, HOUR_MS)),
        eb('backupTriedAt', '>', fromNow(services, HOUR_MS)),
      ]),
    )
    .executeTakeFirstOrThrow();
  if (turn.numUpdatedRows > 0) await backUpAndNote(services);
}

async function forgetExpiredSecrets({ db, now }: Services): Promise<void> {
  await db.deleteFrom('session').where('expiresAt', '<=', now()).execute();
  await db.deleteFrom('signInLink').where('expiresAt', '<=', now()).execute();
}

export const operationJobs: Job[] = [
  { name: 'daily backup', everyMs: HOUR_MS / 6, run: backUpIfDue },
  { name: 'expired sessions', everyMs: DAY_MS, run: forgetExpiredSecrets },
];
