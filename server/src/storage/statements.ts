import { CompiledQuery, type Compilable } from 'kysely';
import { LRUCache } from 'lru-cache';
import { letOthersIn } from '../workload/pace';
import type { Db } from './schema';

/** Keeps the text of frequent queries for one database, since building a query takes longer than running it. */
export class Statements {
  private readonly queries = new LRUCache<string, CompiledQuery>({
    maxSize: 2_000_000,
    sizeCalculation: ({ sql }) => sql.length,
  });

  /** `build` is called once for a key. `parameters` stand for the values in it, in the order of its SQL. */
  async run<Row>(db: Db, key: string, parameters: unknown[], build: () => Compilable<Row>): Promise<Row[]> {
    await letOthersIn();
    let query = this.queries.get(key);
    if (!query) this.queries.set(key, (query = CompiledQuery.raw(build().compile().sql)));
    return (await db.executeQuery<Row>({ ...query, parameters } as CompiledQuery<Row>)).rows;
  }
}
