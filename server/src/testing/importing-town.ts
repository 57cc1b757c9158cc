import { ENGLISH, type ImportKind, type ReadList, type SheetOptions } from '@fmm/core';
import { readFile } from '../spreadsheets/open-file';
import { IMPORTS } from '../spreadsheets/routes';
import { runImport } from '../spreadsheets/run-import';
import { undoImport } from '../spreadsheets/undo-import';
import type { RunningServer } from '../start-server';
import { foundTestTown } from './test-client';

/** A town whose files are read in this process, for tests that import many. */
export async function importingTown(server: RunningServer) {
  const town = await foundTestTown(server);
  const { admin } = town;
  const asAdmin = { actor: admin.user, language: ENGLISH };
  return {
    ...town,
    async send(file: string, answers?: SheetOptions, kind: ImportKind = 'assets') {
      const options = { commit: true, createUnits: true, defaultUnitId: town.unitA, ...answers };
      const list = await readFile({ bytes: Buffer.from(file), kind, options });
      const [, planner] = IMPORTS.find(([each]) => each === kind) as (typeof IMPORTS)[number];
      const job = { ...asAdmin, kind, list: list as ReadList, options, planner, languages: [ENGLISH] };
      return runImport(server.services, { ...job, tell: () => undefined });
    },
    undo: (number: number, commit = true) => undoImport(server.services, { ...asAdmin, number, commit }),
    asset: async (tag: string) => (await admin.records()).all('asset').find((asset) => asset.tag === tag),
  };
}
