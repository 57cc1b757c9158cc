import { coded } from '../../language/message';
import type { EntityTable, Stamped } from '../../records/types';

export const ATTACHMENT_PARENTS = [
  'asset',
  'equipment',
  'vehicle',
  'workOrder',
  'contract',
  'budget',
  'visit',
  'paper',
] as const;
export type AttachmentParent = (typeof ATTACHMENT_PARENTS)[number];

export interface Attachment extends Stamped {
  parentType: AttachmentParent;
  parentId: string;
  fileKey: string | null;
  fileName: string | null;
  mime: string;
  sizeBytes: number;
  caption: string;
  uploadState: 'pending' | 'uploaded' | 'failed';
}

export interface AttachmentRecords {
  attachment: Attachment;
}

export const attachmentEntities: EntityTable<AttachmentRecords> = {
  attachment: {
    name: coded('entity.attachment', 'Attachment'),
    // The outbox looks for files that the server has lost.
    onHome: (db) => db.all('attachment').filter(({ uploadState }) => uploadState === 'pending'),
    parents: [{ field: 'parentId', typeField: 'parentType', entities: ATTACHMENT_PARENTS }],
    window: { follows: 'details' },
  },
};
