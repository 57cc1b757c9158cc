import {
  documentAsHtml,
  ENTITIES,
  exportName,
  filesApart,
  holdsFiles,
  inLanguage,
  signedDocument,
  SourceReader,
  t,
  type Paper,
  type RecordFile,
} from '@fmm/core';
import { buffer } from 'node:stream/consumers';
import { FileVault } from '../attachments/file-vault';
import { languageFor } from '../language/languages';
import { readRecords } from '../read-records';
import type { Services } from '../services';
import { recordPages, type Exporting } from './exporting';
import type { ZipEntry } from './zip';

async function* recordFiles(from: Exporting): AsyncGenerator<RecordFile> {
  for (const entity of ENTITIES.filter((each) => from.tables.fieldsOf(each).some(holdsFiles))) {
    for await (const page of recordPages(from, entity))
      yield* from.worded(() => page.flatMap((record) => filesApart(entity, record).files));
  }
}

const paperPage = (from: Exporting, paper: Paper): Promise<string> =>
  readRecords(from, from.orgId, (source) =>
    inLanguage(languageFor(paper.document.locale), () =>
      documentAsHtml(signedDocument(new SourceReader(source), paper), paper.document.issuer),
    ),
  );

/** Gives the files that lie within records, and notes the key of each attachment under its path. */
export async function* filesInRecords(from: Exporting, attached: Map<string, string>): AsyncGenerator<ZipEntry> {
  for await (const file of recordFiles(from)) {
    const name = file.path;
    if ('fileKey' in file) attached.set(name, file.fileKey);
    else if ('base64' in file) yield { name, content: Buffer.from(file.base64, 'base64'), store: true };
    else yield { name, content: Buffer.from('text' in file ? file.text : await paperPage(from, file.paper)) };
  }
}

/** A file that the server has lost is listed, and doesn't keep the organisation from the rest. */
export async function* attachedFiles(
  from: Exporting & Services,
  attached: Map<string, string>,
): AsyncGenerator<ZipEntry> {
  const vault = new FileVault(from);
  const lost: string[] = [];
  for (const [name, fileKey] of attached) {
    const content = await vault
      .read(fileKey)
      .then(buffer)
      .catch((error: unknown) => from.log.error({ err: error }, 'A file could not be exported'));
    if (content) yield { name, content, store: true };
    else lost.push(name);
  }
  if (lost.length === 0) return;
  yield from.worded(() => ({
    name: `${exportName(t('Missing files'))}.txt`,
    content: Buffer.from([t('The server could not read these files. Tell whoever runs it.'), ...lost, ''].join('\r\n')),
  }));
}
