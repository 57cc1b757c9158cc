import {
  ATTACHMENT_GONE,
  attachmentPath,
  canSee,
  coded,
  FILE_EMPTY,
  FILE_TOO_BIG,
  fileNameFor,
  hasEnding,
  recordNotFound,
  type Actor,
  type Attachment,
  type AttachmentParent,
  type FileMime,
  type Source,
  type UploadReply,
} from '@fmm/core';
import { badRequest, forbidden, HttpError, notFound } from '../http/errors';
import { readRecords } from '../read-records';
import type { Services } from '../services';
import { applyAll, applyOps, opsFor, systemActor } from '../sync/apply-ops';
import { writeTo } from '../sync/writer';
import { checkContent } from './check-content';
import type { FileVault } from './file-vault';

export const NO_PARENT = coded('upload.noParent', 'parentType and parentId are required');

export interface ReceivedFile {
  fileKey: string;
  name: string;
  declaredMime: string;
  sizeBytes: number;
  tooBig: boolean;
}

export interface UploadDetails {
  id: string;
  parentType?: AttachmentParent;
  parentId?: string;
  caption?: string;
}

const attachmentIn = (source: Source, id: string) => source.get('attachment', id) as Attachment | undefined;

export const visibleAttachment = (services: Services, actor: Actor, id: string): Promise<Attachment> =>
  readRecords(services, actor.orgId, (source) => {
    const attachment = attachmentIn(source, id);
    if (attachment && !attachment.deletedAt && canSee(source, actor, 'attachment', attachment)) return attachment;
    throw notFound(recordNotFound('attachment'));
  });

/** The attachment that the bytes are for, if there is one. Its author may finish it even when it has left their sight. */
function awaitedAttachment(source: Source, actor: Actor, { id, parentId }: UploadDetails): Attachment | undefined {
  const attachment = attachmentIn(source, id);
  if (!attachment && parentId) return undefined;
  const isOwn = attachment?.createdBy === actor.id;
  if (!attachment || attachment.deletedAt || !(isOwn || canSee(source, actor, 'attachment', attachment))) {
    throw new HttpError(404, ATTACHMENT_GONE, recordNotFound('attachment'));
  }
  if (!isOwn)
    throw forbidden(coded('attachment.uploadNotYours', 'Only the person who added an attachment can upload its file'));
  if (parentId && parentId !== attachment.parentId)
    throw badRequest(coded('attachment.otherParent', 'This attachment belongs to another record'));
  return attachment;
}

async function acceptedMime(vault: FileVault, file: ReceivedFile, announced?: Attachment): Promise<FileMime> {
  if (file.tooBig) throw new HttpError(413, 'too_big', FILE_TOO_BIG);
  if (file.sizeBytes === 0) throw new HttpError(422, 'empty_file', FILE_EMPTY);
  return checkContent(() => vault.readIncoming(file.fileKey), file.name, announced?.mime ?? file.declaredMime);
}

const replyFor = (id: string, fileKey: string): UploadReply => ({ id, fileKey, url: attachmentPath(id) });

/** Makes a received file the content of its attachment, which is created if no op has announced it. */
export async function storeAttachment(
  services: Services,
  vault: FileVault,
  actor: Actor,
  details: UploadDetails,
  file: ReceivedFile,
): Promise<UploadReply> {
  const { id, parentType, parentId, caption } = details;
  const { fileKey, sizeBytes } = file;
  const system = systemActor(actor.orgId);
  const announced = await readRecords(services, actor.orgId, (source) => awaitedAttachment(source, actor, details));
  if (announced?.fileKey) return replyFor(id, announced.fileKey);

  const mime = await acceptedMime(vault, file, announced).catch(async (error: unknown) => {
    if (announced && error instanceof HttpError) {
      await applyOps(services, system, opsFor([['attachment fail', id, {}]], services.now()));
    }
    throw error;
  });
  return writeTo(services, actor.orgId, async (writer) => {
    // Asked again under the lock, since the same file may be arriving twice at once.
    const current = await writer.read((source) => awaitedAttachment(source, actor, details));
    if (current?.fileKey) return replyFor(id, current.fileKey);
    const fileName = fileNameFor(current?.fileName ?? (hasEnding(file.name) ? file.name : null), mime);
    const described = { mime, sizeBytes, fileName };
    const at = services.now();
    if (!current) {
      if (!parentType || !parentId) throw badRequest(NO_PARENT);
      await applyAll(writer, actor, [['attachment create', id, { parentType, parentId, caption, ...described }]], at);
    }
    await writer.takeRoom(sizeBytes);
    await applyAll(writer, system, [['attachment store', id, { fileKey, ...described }]], at);
    // The file is on disk before the commit, so no record ever names one that isn't.
    await vault.keep(fileKey);
    return replyFor(id, fileKey);
  });
}
