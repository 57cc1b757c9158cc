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
      deletionRequestedAt: 'text?',
      erasedAt: 'text?',
    },
    indexes: ['role'],
  });
  // Sign-in looks for invitations in every organisation.
  await db.schema.createIndex('user_by_email').on('user').columns(['email', 'orgId']).execute();
  await createRecordTable(db, 'supportMessage', {
    columns: { text: 'text', handledAt: 'text?' },
    indexes: ['createdBy'],
  });

  await db.schema
    .createTable('sentMail')
    .addColumn('orgId', 'text', (column) => column.notNull())
    .addColumn('key', 'text', (column) => column.notNull())
    .addColumn('at', 'text', (column) => column.notNull())
    .addPrimaryKeyConstraint('sentMail_key', ['orgId', 'key'])
    .execute();

  // Each gives one filter's entries in the log's order. The last column lets the user and entity filters combine.
  const auditIndexes = {
    time: ['at', 'id'],
    user: ['userId', 'at', 'id', 'entity'],
    entity: ['entity', 'at', 'id', 'userId'],
    record: ['entityId', 'at', 'id'],
  };
  for (const [name, columns] of Object.entries(auditIndexes)) {
    await db.schema
      .createIndex(`auditEntry_by_${name}`)
      .on('auditEntry')
      .columns(['orgId', ...columns])
      .execute();
  }
};
