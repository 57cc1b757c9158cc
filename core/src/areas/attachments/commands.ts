import { command, reaction, type Reaction } from '../../commands/command';
import type { Context } from '../../commands/context';
import { reject } from '../../commands/refusal';
import { phrase } from '../../language/message';
import { recordNotFound } from '../../records/entity-names';
import { EVERYONE_BUT_VIEWERS, MANAGERS, SERVER_ONLY } from '../../records/roles';
import * as field from '../../values/fields';
import { isManager } from '../work-orders/access';
import { needOrderForNote } from '../work-orders/notes';
import { mayAttachTo } from './attachments-of';
import {
  FILE_EMPTY,
  FILE_MIMES,
  FILE_TOO_BIG,
  fileNameFor,
  isFileMime,
  LARGEST_FILE_BYTES,
  LONGEST_FILE_NAME,
  MOST_ATTACHMENTS,
  TOO_MANY_FILES,
  WRONG_FILE_TYPE,
} from './file-types';
import { ATTACHMENT_PARENTS, type Attachment } from './model';

const caption = field.text('Caption', 300);
const sizeBytes = field
  .whole('Size', 1, LARGEST_FILE_BYTES)
  .min(1, FILE_EMPTY)
  .max(LARGEST_FILE_BYTES, FILE_TOO_BIG)
  .required();

/**
 * Makes a pending attachment, whose bytes `POST /attachments` then supplies under the same id. That route can also do
 * both at once. A record takes 20 files. Contracts and budgets are for managers, and drivers attach only to a vehicle's
 * defects.
 */
const createAttachment = command({
  act: phrase('attach a file'),
  roles: EVERYONE_BUT_VIEWERS,
  payload: field.shape({
    parentType: field.choice('Kind of record', ATTACHMENT_PARENTS).required(),
    parentId: field.id('Record').required(),
    mime: field.text('File type').required(),
    sizeBytes,
    fileName: field.text('File name', LONGEST_FILE_NAME).nullable(),
    caption: caption.nullable(),
  }),
  run(ctx, id, { parentType, parentId, mime, ...file }) {
    if (!isFileMime(mime)) reject(WRONG_FILE_TYPE);
    // The upload may have come first, and made the record.
    const made = ctx.get('attachment', id);
    if (made?.createdBy === ctx.actor.id && made.parentId === parentId) return;

    const parent = parentType === 'workOrder' ? needOrderForNote(ctx, parentId) : ctx.need(parentType, parentId);
    if (!mayAttachTo(ctx.actor, parentType, parent))
      reject('attachment.notAllowed', 'Your role may not attach files to this record');
    if (ctx.find('attachment', 'parentId', parentId).length >= MOST_ATTACHMENTS) reject(TOO_MANY_FILES);
    ctx.create('attachment', id, {
      parentType,
      parentId,
      mime,
      sizeBytes: file.sizeBytes,
      fileName: file.fileName ? fileNameFor(file.fileName, mime) : null,
      caption: file.caption?.trim() ?? '',
      fileKey: null,
      uploadState: 'pending',
    });
  },
});

/** Changes a file's caption, for its author or a manager. */
const captionAttachment = command({
  act: phrase('caption a file'),
  roles: EVERYONE_BUT_VIEWERS,
  payload: field.shape({ caption: caption.nullable() }),
  run(ctx, id, payload) {
    const { createdBy } = ctx.need('attachment', id);
    if (createdBy !== ctx.actor.id && !isManager(ctx.actor)) {
      reject('attachment.captionNotYours', 'Only a manager or whoever added a file can change its caption');
    }
    if (payload.caption !== undefined) ctx.update('attachment', id, { caption: payload.caption?.trim() ?? '' });
  },
});

const storeAttachment = command({
  act: phrase('store a file'),
  roles: SERVER_ONLY,
  payload: field.shape({
    fileKey: field.id('File key').required(),
    mime: field.choice('File type', FILE_MIMES).required(),
    fileName: field.text('File name', LONGEST_FILE_NAME).required(),
    sizeBytes,
  }),
  run(ctx, id, stored) {
    if (ctx.need('attachment', id).fileKey) reject('attachment.stored', 'The file is stored already');
    ctx.update('attachment', id, { ...stored, uploadState: 'uploaded' });
  },
});

const failAttachment = command({
  act: phrase('turn down a file'),
  roles: SERVER_ONLY,
  payload: field.nothing(),
  run(ctx, id) {
    if (!ctx.need('attachment', id).fileKey) ctx.update('attachment', id, { uploadState: 'failed' });
  },
});

/** Lets its author take back an attachment that has not been uploaded. */
const withdrawAttachment = command({
  act: phrase('withdraw a file'),
  roles: EVERYONE_BUT_VIEWERS,
  payload: field.nothing(),
  run(ctx, id) {
    // Its author may withdraw it even when its record has left their sight.
    const attachment = ctx.get('attachment', id);
    if (attachment?.createdBy !== ctx.actor.id) reject(recordNotFound('attachment'));
    if (attachment.fileKey)
      reject('attachment.uploaded', 'The file has been uploaded, so only a manager can delete it');
    ctx.remove('attachment', id);
  },
});

function isSourceOfBudget(ctx: Context, { id, parentType, parentId }: Attachment): boolean {
  const budgets = parentType === 'contract' ? ctx.find('budget', 'contractId', parentId) : [];
  return budgets.some((budget) => budget.sourceAttachmentId === id);
}

/** Deletes a file, unless a budget was made from it or it is a paper's signed copy. */
const deleteAttachment = command({
  act: phrase('delete a file'),
  roles: MANAGERS,
  payload: field.nothing(),
  run(ctx, id) {
    if (isSourceOfBudget(ctx, ctx.need('attachment', id)))
      reject('attachment.budgetSource', 'A budget was made from this file');
    ctx.remove('attachment', id);
  },
});

export const attachmentCommands = {
  'attachment create': createAttachment,
  'attachment update': captionAttachment,
  'attachment store': storeAttachment,
  'attachment fail': failAttachment,
  'attachment withdraw': withdrawAttachment,
  'attachment delete': deleteAttachment,
};

export const attachmentReactions: Reaction[] = ATTACHMENT_PARENTS.map((entity) =>
  reaction(entity, (ctx, parent, before) => {
    if (!parent.deletedAt || before?.deletedAt) return;
    for (const { id } of ctx.find('attachment', 'parentId', parent.id)) ctx.remove('attachment', id);
  }),
);
