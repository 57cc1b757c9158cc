import { Command, InvalidArgumentError } from 'commander';
import { version } from '../../../package.json';
import { LINK_MINUTES, makeSignInCode, signInLink } from '../accounts/sign-in-links';
import { purgeFiles } from '../attachments/purge-files';
import { onSystemClock } from '../clock';
import { openLog } from '../log';
import { openServices } from '../open-services';
import { hasOrganisations } from '../operations/installation';
import { backUpAndNote } from '../operations/jobs';
import { moveToPostgres } from '../operations/move-to-postgres';
import type { Services } from '../services';
import { readDatabaseUrl, readSettings, SetupError } from '../settings';
import { localUrl } from '../start-server';
import { isDiskFull } from '../storage/outages';
import { counted } from './counted';
import { addOrganisationCommands } from './organisation-commands';
import { addRestoreCommands, contents } from './restore-commands';
import { serve, serveDemo } from './serve';

const settings = () => readSettings(process.env);

async function withServices(work: (services: Services) => Promise<void>): Promise<void> {
  const services = await openServices(settings(), { log: openLog(process.stderr) });
  try {
    await work(services);
    // The server may be stopped, and what a command changed belongs in the copy too.
    await services.copy?.catchUp({ mayBegin: false }).catch((error: unknown) => {
      console.error(`This is not in BACKUP_DIR yet. The server will copy it. ${String(explained(error))}`);
    });
  } finally {
    await services.db.destroy();
  }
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
      console.log(signInLink(origin, await makeSignInCode(onSystemClock(services), email)));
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

addRestoreCommands(program);
addOrganisationCommands(program, withServices);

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
