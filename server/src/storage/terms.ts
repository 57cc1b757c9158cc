import type { Database } from './database';
import type { Db } from './schema';

/**
 * A term is a text that very many of an organisation's rows would repeat, such as a person's id. Those rows hold
 * its number, which tells their organisation too. A term never changes.
 */
export type Terms = ReadonlyMap<string, number>;

type Access = Pick<Database, 'db' | 'engine' | 'statements'>;

/** The numbers of those of these texts that have one. */
export async function findTerms(
  { db, engine, statements }: Access,
  orgId: string,
  texts: readonly string[],
): Promise<Terms> {
  const rows = await statements.run(db, 'terms', [orgId, engine.asList(texts)], () =>
    db.selectFrom('term').select(['id', 'text']).where('orgId', '=', orgId).where(engine.isAnyOf('text', texts)),
  );
  return new Map(rows.map(({ text, id }) => [text, id]));
}

/** Gives each text a number if it has none. */
export async function numberTerms(access: Access, orgId: string, texts: Iterable<string>) {
  // In one order, so that two transactions that add the same terms can't wait for each other.
  const wanted = [...new Set(texts)].sort();
  let terms = await findTerms(access, orgId, wanted);
  if (terms.size < wanted.length) {
    for (const text of wanted.filter((each) => !terms.has(each))) {
      await access.db
        .insertInto('term')
        .values({ orgId, text })
        .onConflict((clash) => clash.doNothing())
        .execute();
    }
    terms = await findTerms(access, orgId, wanted);
  }
  return (text: string): number => terms.get(text) as number;
}

/** A query for the numbers of all of an organisation's terms. */
export const termsOf = (db: Db, orgId: string) => db.selectFrom('term').select('id').where('orgId', '=', orgId);

/** A query for the number of one of them. */
export const termOf = (db: Db, orgId: string, text: string) => termsOf(db, orgId).where('text', '=', text);
