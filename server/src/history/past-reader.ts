import {
  dateIn,
  inLanguage,
  rulesOf,
  SourceReader,
  type Actor,
  type AnyRecord,
  type Entity,
  type FieldName,
  type Language,
  type Organisation,
  type Reader,
  type Source,
} from '@fmm/core';
import type { Services } from '../services';
import { LoadingSource } from '../storage/loading-source';
import { allOf, isLimitedToUnits, isLive, type Condition } from '../sync/first-sync/conditions';
import { STEPS, type Effort } from '../workload/effort';
import { SeenSource } from './seen-source';

/** Reads an organisation's records for one person, in their language and within an allowance of work. */
export class PastReader {
  private readonly loading: LoadingSource;
  private readonly lists = new Map<Entity, AnyRecord[]>();
  private readonly reader: Reader;

  constructor(
    private readonly services: Services,
    private readonly actor: Actor,
    private readonly language: Language,
    private readonly effort: Effort,
  ) {
    const loading = (this.loading = new LoadingSource(services.tables, services.db, actor.orgId, effort));
    const source: Source = {
      get: (entity, id) => loading.get(entity, id),
      find: (entity, field, value) => loading.find(entity, field, value),
      all: (entity) => this.lists.get(entity) ?? loading.all(entity),
    };
    this.reader = new SourceReader(new SeenSource(source, actor));
  }

  /** `compute` may be run several times, until all that it reads has been loaded. */
  read<T>(compute: (db: Reader) => T): Promise<T> {
    return this.loading.untilLoaded(() => inLanguage(this.language, () => compute(this.reader)));
  }

  async setting() {
    const { timeZone, currency } = (await this.read((db) => db.get('organisation', this.actor.orgId))) as Organisation;
    return { timeZone, currency, today: dateIn(this.services.now(), timeZone) };
  }

  /**
   * From here on, `all` lists only the records that meet the condition, with only these fields. Years of whole records
   * would take several times as long, and as much memory. Their units and parents come too, unless they are to be
   * `bare` and this person's scope doesn't need them. With `alsoById`, `get` gives those same records.
   */
  async narrow<E extends Entity>(
    entity: E,
    fields: readonly FieldName<E>[],
    where: Condition,
    { alsoById = false, bare = false } = {},
  ) {
    const { services, actor, effort } = this;
    const { units = [], parents = [] } = bare && !isLimitedToUnits(actor, entity) ? {} : rulesOf(entity);
    const forScope = [...units, ...parents.flatMap(({ field, typeField }) => [field, typeField ?? field])];
    const wanted = [...new Set(['id', 'deletedAt', ...forScope, ...fields])];
    effort.resume();
    const most = Math.floor(effort.left / STEPS.load) + 1;
    const records = await services.tables.partsOf(services.db, actor.orgId, entity, wanted, allOf(isLive, where), most);
    // A list that was cut short always costs more than is left, so it is never taken for the whole.
    effort.spend(records.length * STEPS.load);
    this.lists.set(entity, records);
    if (alsoById) this.loading.supply(entity, records);
  }
}
