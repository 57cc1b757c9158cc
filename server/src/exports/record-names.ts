import { ENTITIES, nameIn, rulesOf, SYSTEM_USER_ID, type AnyRecord, type NameOf } from '@fmm/core';
import { LRUCache } from 'lru-cache';
import type { Exporting } from './exporting';

const isNaming = (field: string): boolean => /^title(Code|Params)$/.test(field) || !!nameIn({ [field]: field });

/** Finds the names of an organisation's records, whatever their kind, and keeps the latest. */
export class RecordNames {
  /** An empty name says that there is none. */
  private readonly known = new LRUCache<string, string>({ max: 100_000 });
  /** The kinds that have names. The one that last had any of those wanted is asked first. */
  private kinds;

  constructor(
    private readonly from: Exporting,
    private readonly systemName: string,
  ) {
    this.kinds = ENTITIES.filter((entity) => !rulesOf(entity).historyOnly)
      .map((entity) => ({ entity, fields: from.tables.fieldsOf(entity).filter(isNaming) }))
      .filter(({ fields }) => fields.length > 0);
  }

  hasNames(entity: string): boolean {
    return this.kinds.some((kind) => kind.entity === entity);
  }

  async of(ids: ReadonlySet<string>): Promise<NameOf> {
    const { db, engine, tables, orgId, worded } = this.from;
    const names = new Map([[SYSTEM_USER_ID, this.systemName]]);
    const wanted = new Set<string>();
    for (const id of ids) {
      const name = names.get(id) ?? this.known.get(id);
      if (name === undefined) wanted.add(id);
      else names.set(id, name);
    }
    const asked = [...wanted];
    for (const kind of this.kinds) {
      if (wanted.size === 0) break;
      const among = engine.isAnyOf('id', [...wanted]);
      const found = await tables.partsOf(db, orgId, kind.entity, ['id', ...kind.fields], among, wanted.size);
      if (found.length > 0) this.kinds = [kind, ...this.kinds.filter((other) => other !== kind)];
      for (const record of found as AnyRecord[]) {
        names.set(record.id, worded(() => nameIn(record)) ?? '');
        wanted.delete(record.id);
      }
    }
    for (const id of asked) this.known.set(id, names.get(id) ?? '');
    return (id) => names.get(id);
  }
}
