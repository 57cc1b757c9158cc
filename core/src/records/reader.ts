import { oncePerList } from '../values/collections';
import type { AnyRecord, Entity, FieldName, Key, Reader, Records, Source } from './types';

const isLive = (record: AnyRecord): boolean => record.deletedAt === null;
const liveIn = oncePerList((records: readonly AnyRecord[]) => records.filter(isLive));

/** The typed view of a source, without its deleted records. */
export class SourceReader<S extends Source = Source> implements Reader {
  constructor(readonly source: S) {}

  get<E extends Entity>(entity: E, id: string | null | undefined): Records[E] | undefined {
    const record = id ? this.source.get(entity, id) : undefined;
    return record && isLive(record) ? (record as unknown as Records[E]) : undefined;
  }

  find<E extends Entity>(entity: E, field: FieldName<E>, value: Key): readonly Records[E][] {
    return this.source.find(entity, field, value).filter(isLive) as unknown as Records[E][];
  }

  all<E extends Entity>(entity: E): readonly Records[E][] {
    return liveIn(this.source.all(entity)) as unknown as Records[E][];
  }
}
