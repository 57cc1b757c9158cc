import {
  DAY_MS,
  ENGLISH,
  inLanguage,
  t,
  type Instant,
  type Language,
  type Message,
  type ServerHealthReport,
} from '@fmm/core';
import { existsSync } from 'node:fs';
import { stat, statfs } from 'node:fs/promises';
import { dirname } from 'node:path';
import { organisationOf } from '../accounts/membership';
import type { Services } from '../services';
import { backupsIn } from './backup-folder';
import { notedProblem, whyItFailed } from './jobs';

const STALE_AFTER_MS = 2 * DAY_MS;
const LITTLE_SPACE_BYTES = 1e9;

/** A folder that is not made yet will lie on the disk of the nearest one above it. */
const nearestFolder = (path: string): string =>
  existsSync(path) || dirname(path) === path ? path : nearestFolder(dirname(path));

const diskOf = async (path: string): Promise<number> => (await stat(nearestFolder(path))).dev;

async function hasLittleSpace(path: string): Promise<boolean> {
  const { bavail, bsize } = await statfs(nearestFolder(path));
  return bavail * bsize < LITTLE_SPACE_BYTES;
}

async function backupState(
  services: Services,
  folder: string,
  since: Instant,
  language: Language,
): Promise<ServerHealthReport['backups']> {
  const now = services.now();
  const lastGoodAt = backupsIn(folder).find(({ madeAt }) => madeAt <= now)?.madeAt ?? null;
  const installation = await services.db.selectFrom('installation').select('backupProblem').executeTakeFirst();
  const told = (problem: Message) => inLanguage(language, () => t(problem));
  return {
    lastGoodAt,
    secondsBehind: (await services.copy?.secondsBehind()) ?? null,
    copyProblem: services.copy?.failure ? told(whyItFailed(services.copy.failure)) : null,
    stale: Date.parse(now) - Date.parse(lastGoodAt ?? since) > STALE_AFTER_MS,
    problem: installation?.backupProblem ? told(notedProblem(installation.backupProblem)) : null,
    onSameDisk: (await diskOf(folder)) === (await diskOf(services.settings.dataDir)),
  };
}

/** It names no paths, since any organisation on the server has an administrator. */
export async function serverHealth(services: Services, orgId: string, language = ENGLISH): Promise<ServerHealthReport> {
  const { backupDir, dataDir } = services.settings;
  const keyCopy = await services.db.selectFrom('keyCopy').selectAll().where('orgId', '=', orgId).executeTakeFirst();
  const { createdAt } = await organisationOf(services, orgId);
  return {
    database: services.engine.name,
    keyCopyConfirmedAt: keyCopy?.confirmedAt ?? null,
    clockIsWrong: services.clock?.isDoubted ?? false,
    lowOnSpace: backupDir !== undefined && ((await hasLittleSpace(dataDir)) || (await hasLittleSpace(backupDir))),
    backups: backupDir ? await backupState(services, backupDir, createdAt, language) : null,
  };
}
