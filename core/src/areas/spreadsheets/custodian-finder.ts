import type { Intent } from '../../commands/make-op';
import type { Reader } from '../../records/types';
import { groupBy, inChunks } from '../../values/collections';
import type { Asset } from '../assets/model';
import { MAX_HANDOVER_ASSETS } from '../custody';
import { unitNameKey } from '../organisation/units';
import type { RowPlan } from './import-plan';

/** Finds the custodians that a register names, and hands each their assets on one paper. */
export class CustodianFinder {
  private readonly ids = new Map<string, string>();
  private readonly keys: Map<string, string>;
  private readonly heads: Map<string, string | null>;

  constructor(
    db: Reader,
    private readonly newId: () => string,
  ) {
    const custodians = db.all('custodian');
    this.keys = new Map(custodians.map(({ id, name }) => [id, unitNameKey(name)]));
    this.heads = new Map(db.all('unit').map(({ id, headId }) => [id, headId ?? null]));
    for (const { id, name, retiredAt } of custodians) if (!retiredAt) this.ids.set(unitNameKey(name), id);
  }

  /** Whether the person of this name answers for the asset already, as its custodian or as its unit's head. */
  holds(name: string, { unitId, custodianId }: Pick<Asset, 'unitId' | 'custodianId'>): boolean {
    return this.keys.get(custodianId ?? this.heads.get(unitId) ?? '') === unitNameKey(name);
  }

  /** For each custodian, the ops that make them if need be and hand them these rows' assets. */
  handovers(rows: readonly RowPlan[]): Intent[][] {
    const handed = rows.flatMap(({ handover }) => handover ?? []);
    return [...groupBy(handed, ({ name }) => unitNameKey(name))].map(([key, theirs]) => {
      const custodianId = this.ids.get(key) ?? this.newId();
      const made: Intent[] = this.ids.has(key)
        ? []
        : [['custodian create', custodianId, { name: theirs[0]?.name ?? key }]];
      const assetIds = theirs.map(({ assetId }) => assetId);
      const papers = [...inChunks(assetIds, MAX_HANDOVER_ASSETS)].map((some): Intent => [
        'handover create',
        this.newId(),
        { custodianId, assetIds: some },
      ]);
      return [...made, ...papers];
    });
  }
}
