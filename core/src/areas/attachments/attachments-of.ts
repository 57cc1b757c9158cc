import { t } from '../../language/translate';
import { MAINTAINERS, MANAGERS } from '../../records/roles';
import type { Actor, Reader, Records } from '../../records/types';
import { compareKeys } from '../../values/text';
import { kindOfPaper } from '../papers/kinds';
import { mayAddNotes } from '../work-orders/access';
import { fileNameFor, namelessFile, type FileMime } from './file-types';
import type { Attachment, AttachmentParent } from './model';

/** Oldest first. */
export const attachmentsOf = (db: Reader, parentId: string): Attachment[] =>
  [...db.find('attachment', 'parentId', parentId)].sort((a, b) => compareKeys(a.createdAt, b.createdAt));

export const attachmentName = ({ fileName, mime }: Attachment): string =>
  fileName ?? fileNameFor(t(namelessFile(mime)), mime as FileMime);

export function mayAttachTo(actor: Actor, parentType: AttachmentParent, parent: Records[AttachmentParent]): boolean {
  if (parentType === 'workOrder') return mayAddNotes(actor, parent as Records['workOrder']);
  if (parentType === 'paper') return kindOfPaper((parent as Records['paper']).kind).roles.includes(actor.role);
  return (parentType === 'contract' || parentType === 'budget' ? MANAGERS : MAINTAINERS).includes(actor.role);
}
