import { t } from '../../language/translate';
import { tagKeyOf, withoutLeadingZeros } from '../assets/codes';
import type { Asset } from '../assets/model';
import { unitNameKey } from '../organisation/units';
import type { Planning } from './import-plan';
import type { ListedRow } from './read-list';
import type { SheetQuestion } from './sheet';

export type AssetKeys = Pick<Asset, 'id' | 'tagKey' | 'serial'>;

/** A row under a tag of its own that may be an asset which is there already. */
export interface Lookalike {
  row: number;
  tag: string;
  name: string;
  /** The asset's tag and name. */
  asset: string;
  /** Given where that is what they share. */
  serial?: string;
}

interface Match {
  id: string;
  by: 'tag' | 'mangledTag' | 'serial';
}

/** What is left of a number once a spreadsheet has dropped its zeros or grouped its thousands. */
function bareNumber(tagKey: string): string {
  if (/^\d+$/.test(tagKey)) return withoutLeadingZeros(tagKey);
  return /^\d{1,3}([.,\s]\d{3})+$/.test(tagKey) ? withoutLeadingZeros(tagKey.replace(/\D/g, '')) : '';
}

const serialKey = (serial: string | null | undefined): string => serial?.trim().toLowerCase() ?? '';

/** Each item under its key. A key that several have means none of them. */
function soleBy<Item>(items: readonly Item[], keyOf: (item: Item) => string): Map<string, Item | null> {
  const sole = new Map<string, Item | null>();
  for (const item of items) {
    const key = keyOf(item);
    if (key) sole.set(key, sole.has(key) ? null : item);
  }
  return sole;
}

/** Finds the asset that a row means: by its tag, a tag that it had, a mangled one, or its serial number. */
export class AssetMatcher {
  readonly lookalikes: Lookalike[] = [];
  private readonly byTag: Map<string, string>;
  private readonly byNumber: Map<string, AssetKeys | null>;
  private readonly bySerial: Map<string, AssetKeys | null>;
  private readonly rowsBySerial: Map<string, ListedRow | null>;
  /** Those that some row means, and so no other row can. */
  private readonly spokenFor = new Set<string | undefined>();
  private readonly answers: Map<string, boolean>;

  static async open(planning: Planning): Promise<AssetMatcher> {
    const former = await planning.read((db) => db.all('formerTag').filter(({ assetId }) => db.get('asset', assetId)));
    return new AssetMatcher(planning, await planning.assetKeys(), former);
  }

  private constructor(
    private readonly planning: Planning,
    assets: readonly AssetKeys[],
    former: readonly { tagKey: string; assetId: string }[],
  ) {
    const { list, options } = planning;
    this.answers = new Map(Object.entries(options.sameAssets ?? {}));
    this.byTag = new Map(former.map(({ tagKey, assetId }) => [tagKey, assetId]));
    for (const { tagKey, id } of assets) this.byTag.set(tagKey, id);
    this.byNumber = soleBy(assets, ({ tagKey }) => bareNumber(tagKey));
    this.bySerial = soleBy(assets, ({ serial }) => serialKey(serial));
    this.rowsBySerial = soleBy(this.bySerial.size > 0 ? list.rows : [], ({ cells }) => serialKey(cells.serial));
    for (const { cells } of list.rows) this.spokenFor.add(this.byTag.get(tagKeyOf(cells.tag ?? '')));
  }

  /** The asset behind each of these rows that has one. Each row comes with its tag, which may be a made one. */
  async assetsOf(tags: ReadonlyMap<ListedRow, string | undefined>): Promise<Map<ListedRow, Asset & Pick<Match, 'by'>>> {
    const matches = [...tags].flatMap(([row, tag]) => {
      const match = tag && this.match(row, tagKeyOf(tag));
      return match ? { row, tag, ...match } : [];
    });
    const assets = await this.planning.read((db) => matches.map(({ id }) => db.get('asset', id)));
    const found = new Map<ListedRow, Asset & Pick<Match, 'by'>>();
    matches.forEach(({ row, tag, by }, at) => {
      const asset = assets[at];
      if (asset && (by === 'tag' || this.isMeant(asset, row, tag, by))) found.set(row, { by, ...asset });
    });
    return found;
  }

  questions(): SheetQuestion[] {
    const open = this.lookalikes.filter(({ tag }) => this.answerFor(tag) === undefined);
    if (open.length === 0) return [];
    const message = t(
      '{count, plural, one {# row has a new tag, but looks like an asset that you have. Is it that asset?} other {# rows have new tags, but look like assets that you have. Are they those assets?}}',
      { count: open.length },
    );
    return [{ option: 'sameAssets', message, proposed: { ...this.planning.options.sameAssets, '*': true } }];
  }

  private answerFor(tag: string): boolean | undefined {
    return this.answers.get(tag) ?? this.answers.get('*');
  }

  private match(row: ListedRow, tagKey: string): Match | undefined {
    const id = this.byTag.get(tagKey);
    if (id) return { id, by: 'tag' };
    const numbered = this.byNumber.get(bareNumber(tagKey));
    if (numbered && !this.spokenFor.has(numbered.id)) return { id: numbered.id, by: 'mangledTag' };
    const serial = serialKey(row.cells.serial);
    const twin = this.rowsBySerial.get(serial) && this.bySerial.get(serial);
    return twin ? { id: twin.id, by: 'serial' } : undefined;
  }

  /** A mangled tag is enough, unless the rest of the row speaks of something else. Anything less is asked. */
  private isMeant(asset: Asset, { row, cells }: ListedRow, tag: string, by: Match['by']): boolean {
    if (this.spokenFor.has(asset.id)) return false;
    const { name = '', serial } = cells;
    const fits =
      serial && asset.serial
        ? serialKey(serial) === serialKey(asset.serial)
        : !name || unitNameKey(name) === unitNameKey(asset.name);
    if (by === 'serial' || !fits) {
      this.lookalikes.push({ row, tag, name, asset: `${asset.tag} ${asset.name}`, ...(by === 'serial' && { serial }) });
      if (this.answerFor(tag) === false) return false;
    }
    this.spokenFor.add(asset.id);
    return true;
  }
}
