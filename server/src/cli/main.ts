import { counted } from '@fmm/core';
import { Command, InvalidArgumentError } from 'commander';
import { resolve } from 'node:path';
import { version } from '../../../package.json';
import { LINK_MINUTES, makeSignInCode, signInLink } from '../accounts/sign-in-links';
import { purgeFiles } from '../attachments/purge-files';
import { openServices } from '../open-services';
import { hasOrganisations } from '../operations/installation';
import { backUpAndNote } from '../operations/jobs';
import { moveToPostgres } from '../operations/move-to-postgres';
import { restore, verifyBackup, type BackupReport } from '../operations/restore';
import type { Services } from '../services';
import { readDatabaseUrl, readSettings, SetupError } from '../settings';
import { localUrl } from '../start-server';
import { isDiskFull } from '../storage/outages';
import { serve, serveDemo } from './serve';

const settings = () => readSettings(process.env);

async function withServices(work: (services: Services) => Promise<void>): Promise<void> {
  const services = await openServices(settings());
  await work(services).finally(() => services.db.destroy());
}

/** npm runs scripts from the project's folder, but a path is meant from where the command was typed. */
const typedPath = (path: string | undefined) => path && resolve(process.env.INIT_CWD ?? '', path);

const contents = ({ rows, files }: Pick<BackupReport, 'rows' | 'files'>) =>
  `${counted(rows, 'row')} and ${counted(files, 'file')}`;

function reportMissingFiles({ missingFiles }: BackupReport): void {
  if (missingFiles.length === 0) return;
  console.error(`These are missing from the "files" folder beside the backup:\n${missingFiles.join('\n')}`);
  process.exitCode = 2;
}

const program = new Command('facility-maintenance')
  .description('The server of Facility Maintenance Management')
  .version(version)
  .showHelpAfterError()
  .addHelpText(
    'after',
    `
Settings are environment variables. docs/operating.md has them all.
  PORT, HOST         where to listen (3000, 127.0.0.1)
  DATA_DIR           the database and files (your data folder)
  BACKUP_DIR         backups, best on another disk ("backups" in DATA_DIR)
  DATA_KEY_FILE      the encryption key (made in your config folder)
  DATABASE_URL       PostgreSQL, in place of the embedded database
  GOOGLE_CLIENT_IDS  turns on Google sign-in`,
  );

program
  .command('serve')
  .description('serve the API and the web app')
  .action(() => serve(settings()));

program
  .command('demo')
  .description('serve a sample municipality that is forgotten on stopping')
  .action(() => serveDemo(process.env.PORT));

program
  .command('link')
  .description(`print a sign-in link that works once, for ${LINK_MINUTES} minutes`)
  .argument('[email]', 'a member or an invited person; without it, the owner')
  .action((email?: string) =>
    withServices(async (services) => {
      const origin = services.settings.publicUrl ?? localUrl(services.settings);
      console.log(signInLink(origin, await makeSignInCode(services, email)));
    }),
  );

program
  .command('backup')
  .description('back up records and files now; the server may be running')
  .action(() =>
    withServices(async (services) => {
      if (!(await hasOrganisations(services)))
        throw new SetupError('There are no records to back up. Check DATA_DIR and DATABASE_URL.');
      const summary = await backUpAndNote(services);
      console.log(`Backed up and verified ${contents(summary)}: ${summary.path}`);
    }),
  );

const BACKUP_ARGUMENT = ['[backup]', 'a .backup file; without it, the newest in BACKUP_DIR'] as const;

program
  .command('verify')
  .description('check that a backup is whole and that the key opens it')
  .argument(...BACKUP_ARGUMENT)
  .action(async (path?: string) => {
    const report = await verifyBackup(settings(), typedPath(path));
    console.log(`The key opens ${report.path}. It was made at ${report.madeAt} and lists ${contents(report)}.`);
    reportMissingFiles(report);
  });

program
  .command('restore')
  .description('rebuild an empty installation from a backup')
  .argument(...BACKUP_ARGUMENT)
  .action(async (path?: string) => {
    const report = await restore(settings(), typedPath(path));
    console.log(`Restored the backup of ${report.madeAt}, with ${contents(report)}. Everyone must sign in again.`);
    reportMissingFiles(report);
  });

function wholeDays(typed: string): number {
  if (!/^\d{1,5}$/.test(typed)) throw new InvalidArgumentError('It must be a whole number of days.');
  return Number(typed);
}

program
  .command('purge-files')
  .description('remove the files of deleted attachments for good; the server may be running')
  .argument('[days]', 'only those deleted at least this many days ago', wholeDays, 30)
  .action((days: number) =>
    withServices(async (services) => {
      const purged = await purgeFiles(services, days);
      console.log(`Removed ${counted(purged, 'file')}. Earlier backups keep theirs until they are thinned out.`);
    }),
  );

program
  .command('move-to-postgres')
  .description('copy the embedded database into an empty PostgreSQL one; stop the server first')
  .argument('[url]', 'the database; without it, DATABASE_URL')
  .action(async (given?: string) => {
    const url = readDatabaseUrl(given) ?? settings().databaseUrl;
    if (!url) throw new SetupError('Set DATABASE_URL to the PostgreSQL database that the records should move to.');
    const rows = await moveToPostgres(settings(), url);
    console.log(
      `Moved ${counted(rows, 'row')}. Start the server with DATABASE_URL, the same DATA_DIR and the same key.`,
    );
  });

function explained(error: unknown): unknown {
  const { code, syscall, message } = error as NodeJS.ErrnoException;
  if (code === 'EADDRINUSE') return 'Another program is using this port. Stop it, or set PORT to another.';
  if (isDiskFull(error)) return 'The disk is full. Make room and try again.';
  return error instanceof SetupError || syscall ? message : error;
}

await program.parseAsync().catch((error: unknown) => {
  console.error(explained(error));
  process.exit(1);
});
