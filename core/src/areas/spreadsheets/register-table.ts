import type { Table } from '../../documents/table';
import { t } from '../../language/translate';
import type { Reader } from '../../records/types';
import { ASSET_STATUS_NAMES, type Asset } from '../assets/model';
import { unitName } from '../organisation/names';
import { ASSET_COLUMNS } from './headings';

/** The register as a table whose CSV file imports back unchanged, whichever language it is in. */
export function registerTable(db: Reader, assets: readonly Asset[]): Table {
  const { tag, name, category, unit, location, status, serial, acquiredAt, value } = ASSET_COLUMNS;
  return {
    columns: [
      ...[tag, name, category, unit, location, status, serial].map(({ label }) => ({ title: t(label) })),
      { title: t(acquiredAt.label), kind: 'date' },
      { title: t(value.label), kind: 'money' },
    ],
    rows: assets.map((asset) => [
      asset.tag,
      asset.name,
      asset.category,
      unitName(db, asset.unitId),
      asset.location,
      t(ASSET_STATUS_NAMES[asset.status]),
      asset.serial,
      asset.acquiredAt,
      asset.valueCents,
    ]),
  };
}
