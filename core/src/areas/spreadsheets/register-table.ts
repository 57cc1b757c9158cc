import type { Table } from '../../documents/table';
import { t } from '../../language/translate';
import type { Reader } from '../../records/types';
import { ASSET_STATUS_NAMES, CONDITION_NAMES, type Asset } from '../assets/model';
import { ownFields, ownValue } from '../assets/own-fields';
import { holderOf } from '../custody/holdings';
import { custodianName } from '../custody/names';
import { unitName } from '../organisation/names';
import { ASSET_COLUMNS } from './headings';

/** The register as a table whose CSV file imports back unchanged, whichever language it is in. */
export function registerTable(db: Reader, assets: readonly Asset[]): Table {
  const { tag, name, category, unit, location, status, serial, acquiredAt, value } = ASSET_COLUMNS;
  const ownNames = ownFields(db).map((field) => field.name);
  const hasCustodians = db.all('custodian').length > 0;
  const holderName = (asset: Asset) => {
    const id = holderOf(db, asset);
    return id && custodianName(db, id);
  };
  return {
    columns: [
      ...[tag, name, category, unit, location, status, serial].map(({ label }) => ({ title: t(label) })),
      { title: t(acquiredAt.label), kind: 'date' },
      { title: t(value.label), kind: 'money' },
      ...[t('Condition'), t('Brand'), t('Model'), t('Supplier'), t('Notes')].map((title) => ({ title })),
      { title: t('Date of disposal'), kind: 'date' },
      ...(hasCustodians ? [{ title: t('Custodian') }] : []),
      ...ownNames.map((title) => ({ title })),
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
      asset.condition && t(CONDITION_NAMES[asset.condition]),
      asset.brand,
      asset.model,
      asset.supplier,
      asset.notes,
      asset.disposedOn,
      ...(hasCustodians ? [holderName(asset)] : []),
      ...ownNames.map((ownName) => ownValue(asset, ownName)),
    ]),
  };
}
