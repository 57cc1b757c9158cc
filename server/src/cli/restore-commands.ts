import { counted } from './counted';
import { isCalendarDate, toInstant, type Instant } from '@fmm/core';
import { InvalidArgumentError, type Command } from 'commander';
import { resolve } from 'node:path';
import type { Choice } from '../operations/choose-backup';
import { restore, verifyBackup, type BackupReport } from '../operations/restore';
import { readSettings } from '../settings';

export const contents = ({ rows, files }: Pick<BackupReport, 'rows' | 'files'>): string =>
  `${counted(rows, 'row')} and ${counted(files, 'file')}`;

function typedTime(typed: string): Instant {
  const time = Date.parse(typed);
  // A date alone might mean either end of its day.
  if (isCalendarDate(typed.slice(0, 10)) && /^[T ]\d\d:\d\d/.test(typed.slice(10)) && time) return toInstant(time);
  throw new InvalidArgumentError('It must look like 2027-01-06T14:30, in local time, or end in Z or an offset.');
}

function reportMissingFiles({ missingFiles }: BackupReport): void {
  if (missingFiles.length === 0) return;
  console.error(`These are missing from the "files" folder beside the backup:\n${missingFiles.join('\n')}`);
  process.exitCode = 2;
}

function withChoice(command: Command, act: (choice: Choice) => Promise<void>): void {
  command
    .argument('[backup]', 'a .backup file, for its own moment; without it, everything in BACKUP_DIR')
    .option('--until <time>', 'the changes up to this time, such as 2027-01-06T14:30', typedTime)
    .action((path: string | undefined, { until }: Choice) =>
      // npm runs scripts from the project's folder, but a path is meant from where the command was typed.
      act({ backup: path && resolve(process.env.INIT_CWD ?? '', path), until }),
    );
}

export function addRestoreCommands(program: Command): void {
  const verifying = program.command('verify').description('check that backups and changes are whole, and the key');
  withChoice(verifying, async (choice) => {
    const report = await verifyBackup(readSettings(process.env), choice);
    console.log(`The key opens ${report.path}. It was made at ${report.madeAt} and lists ${contents(report)}.`);
    if (report.reachesAt > report.madeAt) console.log(`The changes after it are whole up to ${report.reachesAt}.`);
    reportMissingFiles(report);
  });

  const restoring = program.command('restore').description('rebuild an empty installation from its backups');
  withChoice(restoring, async (choice) => {
    const report = await restore(readSettings(process.env), choice);
    console.log(`Restored the records as they stood at ${report.reachesAt}, with ${contents(report)}.`);
    console.log(report.keepSessions ? 'People stay signed in.' : 'Everyone must sign in again.');
    reportMissingFiles(report);
  });
}
