import type { Migration } from './record-table';

/** A person and a kind of record are looked up together. The two indexes replace two, so writes cost no more. */
export const auditFilters: Migration = async (db) => {
  const indexes = { user: ['userId', 'entity', 'at', 'id'], entity: ['entity', 'at', 'id'] };
  for (const [name, columns] of Object.entries(indexes)) {
    await db.schema.dropIndex(`auditEntry_by_${name}`).execute();
    await db.schema
      .createIndex(`auditEntry_by_${name}`)
      .on('auditEntry')
      .columns(['orgId', ...columns])
      .execute();
  }
};
