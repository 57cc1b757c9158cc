import { dateIn, exportName, inLanguage, type Instant, type Organisation } from '@fmm/core';
import type { Readable } from 'node:stream';
import { languageFor } from '../language/languages';
import type { Services } from '../services';
import type { Db } from '../storage/schema';
import { attachedFiles, filesInRecords } from './organisation-files';
import { organisationWorkbook } from './organisation-workbook';
import { workbookFile } from './workbook';
import { zipped, type ZipEntry } from './zip';

export interface ArchiveOrder {
  organisation: Organisation;
  locale: string;
  at: Instant;
}

/** Of the archive and of its workbook, without an ending. */
export const archiveName = ({ organisation, at }: ArchiveOrder): string =>
  exportName(organisation.name, dateIn(at, organisation.timeZone));

/** Gives what `read` gives from one snapshot, which lasts until the last has been taken. */
async function* inSnapshot<T>({ db, engine }: Services, read: (frozen: Db) => AsyncIterable<T>): AsyncGenerator<T> {
  let release = () => {};
  let ended: Promise<void> | undefined;
  const frozen = await new Promise<Db>((began, failed) => {
    const hold = (snapshot: Db) => new Promise<void>((released) => ((release = released), began(snapshot)));
    ended = engine.snapshot(db, hold).catch(failed);
  });
  try {
    yield* read(frozen);
  } finally {
    release();
    await ended;
  }
}

async function* entriesOf(services: Services, order: ArchiveOrder): AsyncGenerator<ZipEntry> {
  const { organisation, locale, at } = order;
  const language = languageFor(locale);
  const live = { ...services, orgId: organisation.id, worded: <T>(write: () => T) => inLanguage(language, write) };
  const attached = new Map<string, string>();
  yield* inSnapshot(services, async function* (db): AsyncGenerator<ZipEntry> {
    const from = { ...live, db };
    const workbook = await organisationWorkbook(from, organisation, at);
    yield { name: `${archiveName(order)}.xlsx`, content: workbookFile(workbook) };
    yield* filesInRecords(from, attached);
  });
  // These may take hours, and never change, so the database need not keep its snapshot for them.
  yield* attachedFiles(live, attached);
}

/** The whole organisation as it stood at one moment, as a ZIP file that is made as it is read. */
export const organisationArchive = (services: Services, order: ArchiveOrder): Readable =>
  zipped(entriesOf(services, order));
