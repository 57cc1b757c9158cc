import { createRecordTable, type Migration } from './record-table';

export const attachments: Migration = async (db) => {
  await createRecordTable(db, 'attachment', {
    columns: {
      parentType: 'text',
      parentId: 'text',
      fileKey: 'text?',
      fileName: 'text?',
      mime: 'text',
      sizeBytes: 'integer',
      caption: 'text',
      uploadState: 'text',
    },
    indexes: ['parentId'],
  });
};
