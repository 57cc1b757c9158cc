import { createRecordTable, type Migration } from './record-table';

export const organisation: Migration = async (db) => {
  await createRecordTable(db, 'organisation', { columns: { name: 'text', timeZone: 'text', currency: 'text' } });
  await createRecordTable(db, 'unit', { columns: { name: 'text', address: 'text?', archivedAt: 'text?' } });
  await createRecordTable(db, 'user', {
    columns: {
      email: 'text?',
      displayName: 'text',
      role: 'text',
      unitIds: 'json',
      active: 'boolean',
      invitedAt: 'text?',
      joinedAt: 'text?',
      leftAt: 'text?',
    },
    indexes: ['role'],
  });
  // Sign-in looks for invitations in every organisation.
  await db.schema.createIndex('user_by_email').on('user').columns(['email', 'orgId']).execute();
};
