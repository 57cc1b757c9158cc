import { sql } from 'kysely';
import { addColumns } from './add-columns';
import type { Migration } from './record-table';

/** Sessions and links come to name a membership, and need no account. SQLite can only do that in a new table. */
const EXTRA_COLUMNS = { session: ['device', 'startedAt', 'endedAt'], signInLink: ['madeBy'] };

export const memberships: Migration = async (db) => {
  await addColumns(db, 'organisation', { closedAt: 'text' });
  for (const table of ['user', 'calendarFeed']) {
    await addColumns(db, table, { deactivations: 'bigint' });
    await sql`update ${sql.id(table)} set deactivations = 0`.execute(db);
  }
  // So that what a deactivated person holds today stays dead once they are reactivated.
  await sql`update "user" set deactivations = 1 where not active`.execute(db);
  await addColumns(db, 'sentMail', { problem: 'text' });
  await addColumns(db, 'account', { vouchedEmail: 'text' });
  await sql`update account set "vouchedEmail" = email where subject is not null and email like '%@gmail.com'`.execute(
    db,
  );
  await db.schema.createIndex('account_by_email').on('account').column('email').execute();

  await db.schema
    .createTable('membership')
    .addColumn('orgId', 'text', (column) => column.notNull())
    .addColumn('userId', 'text', (column) => column.notNull())
    .addColumn('accountId', 'text', (column) => column.references('account.id').onDelete('cascade'))
    .addColumn('linkUsedAt', 'text')
    .addPrimaryKeyConstraint('membership_key', ['orgId', 'userId'])
    .execute();
  await db.schema.createIndex('membership_by_account').on('membership').column('accountId').execute();
  await db.schema.createIndex('membership_by_user').on('membership').column('userId').execute();
  await sql`
    insert into membership ("orgId", "userId", "accountId")
    select u."orgId", u.id, coalesce(
      (select a.id from account a where a."orgId" = u."orgId" and a."userId" = u.id),
      (select min(a.id) from account a where a.email = u.email and u."leftAt" is not null))
    from "user" u where u."joinedAt" is not null and u."erasedAt" is null`.execute(db);

  for (const [name, extras] of Object.entries(EXTRA_COLUMNS)) {
    const old = `${name}_old`;
    await db.schema.alterTable(name).renameTo(old).execute();
    await db.schema
      .createTable(name)
      .addColumn('hash', 'text', (column) => column.notNull())
      .addColumn('accountId', 'text', (column) => column.references('account.id').onDelete('cascade'))
      .addColumn('expiresAt', 'text', (column) => column.notNull())
      .addPrimaryKeyConstraint(`${name}_key`, ['hash'])
      .execute();
    const texts = ['way', 'orgId', 'userId', ...extras].map((column) => [column, 'text'] as const);
    await addColumns(db, name, { ...Object.fromEntries(texts), deactivations: 'bigint' });
    await db.schema.createIndex(`${name}_by_member`).on(name).columns(['orgId', 'userId']).execute();
    await db.schema.createIndex(`${name}_by_account`).on(name).column('accountId').execute();
  }
  await sql`
    insert into session (hash, "accountId", "expiresAt", "orgId", "userId", deactivations)
    select s.hash, a.id, s."expiresAt", a."orgId", a."userId", 0
    from session_old s join account a on a.id = s."accountId"`.execute(db);
  await sql`
    insert into "signInLink" (hash, "accountId", "expiresAt", way)
    select hash, "accountId", "expiresAt", 'operator' from "signInLink_old"`.execute(db);
  for (const name of Object.keys(EXTRA_COLUMNS)) await db.schema.dropTable(`${name}_old`).execute();
};
