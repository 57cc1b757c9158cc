import type { Intent } from '../../commands/make-op';
import type { Reader } from '../../records/types';
import { groupBy, inChunks } from '../../values/collections';
import type { Asset } from '../assets/model';
import { MAX_HANDOVER_ASSETS } from '../custody';
import { unitNameKey } from '../organisation/units';
import type { RowPlan } from './import-plan';

type Held = Pick<Asset, 'unitId' | 'custodianId'>;

/** Finds the custodians that a register names, and hands each their assets on one paper. */
export class CustodianFinder {
  readonly storedIds: string[];
  private readonly byKey = new Map<string, string>();
  // A file spells a few names many times over, and folding one is slow.
  private readonly bySpelling = new Map<string, string>();
  private readonly names: Map<string, string>;
  private readonly heads: Map<string, string | null>;
  private readonly unknown = new Set<string>();

  constructor(
    db: Reader,
    private readonly newId: () => string,
  ) {
    const custodians = db.all('custodian');
    this.names = new Map(custodians.map(({ id, name }) => [id, name]));
    this.heads = new Map(db.all('unit').map(({ id, headId }) => [id, headId ?? null]));
    this.storedIds = custodians.map(({ id }) => id);
    for (const { id, name, retiredAt } of custodians) if (!retiredAt) this.byKey.set(unitNameKey(name), id);
  }

  /** The serving custodian of this name, or the one who would be made. */
  idOf(name: string): string {
    let id = this.bySpelling.get(name) ?? this.byKey.get(unitNameKey(name));
    if (!id) {
      this.byKey.set(unitNameKey(name), (id = this.newId()));
      this.names.set(id, name);
      this.unknown.add(id);
    }
    this.bySpelling.set(name, id);
    return id;
  }

  isNew(id: string): boolean {
    return this.unknown.has(id);
  }

  nameOf(id: string): string {
    return this.names.get(id) ?? '';
  }

  /** Who answers for the asset, as its custodian or as its unit's head. To a file, namesakes are one person. */
  holderOf({ unitId, custodianId }: Held): string | null {
    const id = custodianId ?? this.heads.get(unitId);
    return id ? this.idOf(this.nameOf(id)) : null;
  }

  /** For each custodian, the ops that make them if need be and hand them these rows' assets. */
  handovers(rows: readonly RowPlan[]): Intent[][] {
    const handed = rows.flatMap(({ handover }) => handover ?? []);
    return [...groupBy(handed, ({ custodianId }) => custodianId)].map(([custodianId, theirs]) => {
      const name = this.nameOf(custodianId);
      const made: Intent[] = this.isNew(custodianId) ? [['custodian create', custodianId, { name }]] : [];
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
