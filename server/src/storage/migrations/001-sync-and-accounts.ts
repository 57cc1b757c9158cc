import type { ColumnDefinitionBuilder } from 'kysely';
import type { Migration } from './record-table';

const required = (column: ColumnDefinitionBuilder) => column.notNull();
const key = (column: ColumnDefinitionBuilder) => column.primaryKey();

export const syncAndAccounts: Migration = async (db, engine) => {
  await db.schema
    .createTable('counter')
    .addColumn('orgId', 'text', key)
    .addColumn('epoch', 'text', required)
    .addColumn('position', 'bigint', required)
    .addColumn('numbers', 'text', required)
    .execute();

  await db.schema
    .createTable('scopeChange')
    .addColumn('orgId', 'text', required)
    .addColumn('seq', 'bigint', required)
    .addColumn('entity', 'text', required)
    .addColumn('entityId', 'text', required)
    .addColumn('units', 'text', required)
    .addPrimaryKeyConstraint('scopeChange_key', ['orgId', 'seq'])
    .execute();

  await db.schema
    .createTable('answeredOp')
    .addColumn('orgId', 'text', required)
    .addColumn('userId', 'text', required)
    .addColumn('opId', 'text', required)
    .addColumn('answer', 'text')
    .addPrimaryKeyConstraint('answeredOp_key', ['orgId', 'userId', 'opId'])
    .execute();

  await engine
    .withRisingId(db.schema.createTable('auditEntry'))
    .addColumn('orgId', 'text', required)
    .addColumn('userId', 'text', required)
    .addColumn('entity', 'text', required)
    .addColumn('entityId', 'text', required)
    .addColumn('action', 'text', required)
    .addColumn('diff', 'text', required)
    .addColumn('at', 'text', required)
    .execute();
  await engine.makeAppendOnly(db, 'auditEntry');

  await db.schema
    .createTable('account')
    .addColumn('id', 'text', key)
    .addColumn('subject', 'text', (column) => column.unique())
    .addColumn('email', 'text')
    .addColumn('displayName', 'text', required)
    .addColumn('orgId', 'text')
    .addColumn('userId', 'text')
    .addUniqueConstraint('account_membership', ['orgId', 'userId'])
    .execute();

  for (const secrets of ['session', 'signInLink']) {
    await db.schema
      .createTable(secrets)
      .addColumn('hash', 'text', key)
      .addColumn('accountId', 'text', (column) => column.notNull().references('account.id').onDelete('cascade'))
      .addColumn('expiresAt', 'text', required)
      .execute();
  }
};
