import { exportName } from '../../documents/export-name';
import { signatureHtml, type Signature } from '../../documents/signature';
import { t } from '../../language/translate';
import type { AnyRecord, Entity } from '../../records/types';
import { derivedId } from '../../values/ids';
import { fileNameFor, type FileMime } from '../attachments/file-types';
import type { Attachment } from '../attachments/model';
import type { Paper } from '../papers/model';

/** A file of the archive, with where its content comes from. */
export type RecordFile = { path: string } & FileSource;
type FileSource = { fileKey: string } | { text: string } | { base64: string } | { paper: Paper };

/** Notes a file, and gives its path. */
type AddFile = (folder: string, name: string, ending: string, source: FileSource) => string;

const signatureApart = (signature: Signature, add: AddFile): Signature => ({
  ...signature,
  drawing: signature.drawing && add(t('Signatures'), signature.name, 'svg', { text: signatureHtml(signature).markup }),
});

/** The fields that hold files, in whichever entity. Each gives its value with paths in their place. */
const FILE_FIELDS: Record<string, (record: AnyRecord, add: AddFile) => unknown> = {
  fileKey(record, add) {
    const { fileKey, fileName, mime, deletedAt } = record as unknown as Attachment;
    const [, name = '', ending = ''] = /^(.*)\.(\w+)$/s.exec(fileNameFor(fileName, mime as FileMime)) ?? [];
    return deletedAt ? null : add(t('Attachments'), name, ending, { fileKey: fileKey as string });
  },
  image({ image }, add) {
    const [type = '', base64 = ''] = (image as string).split(',');
    return add(t('Crest'), t('Crest'), type.includes('png') ? 'png' : 'jpg', { base64 });
  },
  signature: ({ signature }, add) => signatureApart(signature as Signature, add),
  signatures: ({ signatures }, add) => (signatures as Signature[]).map((each) => signatureApart(each, add)),
  document(record, add) {
    const paper = record as unknown as Paper;
    return add(t('Signed papers'), paper.document.title, 'html', { paper });
  },
};

export const holdsFiles = (field: string): boolean => Object.hasOwn(FILE_FIELDS, field);

/** A record's files, and the record with their paths in their place. A path has only letters and digits of a user's. */
export function filesApart(entity: Entity, record: AnyRecord): { record: AnyRecord; files: RecordFile[] } {
  const files: RecordFile[] = [];
  const add: AddFile = (folder, name, ending, source) => {
    // Records of two kinds may share an id.
    const mark = derivedId(entity, record.id, folder, files.filter(({ path }) => path.endsWith(ending)).length);
    const path = `${exportName(folder)}/${exportName(name, mark.replaceAll('-', '').slice(-16))}.${ending}`;
    files.push({ path, ...source });
    return path;
  };
  const paths = Object.entries(FILE_FIELDS).flatMap(([field, apart]) =>
    record[field] ? [[field, apart(record, add)]] : [],
  );
  return { record: { ...record, ...Object.fromEntries(paths) }, files };
}
