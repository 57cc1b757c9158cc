import type { Intent } from '../../commands/make-op';
import { inLanguage } from '../../language/language';
import { coded, isMessage } from '../../language/message';
import { t } from '../../language/translate';
import { toCents } from '../../values/money';
import { tagKeyOf } from '../assets/codes';
import type { Asset, AssetStatus } from '../assets/model';
import { systemReason } from '../assets/system-reasons';
import { fieldLabel } from '../describing/describe';
import { differences, NO_NAME, planRows, type ImportPlan, type Planning } from './import-plan';
import type { ListedRow } from './read-list';
import { statusNotes, statusReader } from './status-words';
import { UnitFinder } from './unit-finder';

const detailsIn = ({ name, category, location, serial, acquiredAt, value }: ListedRow['cells']) => ({
  name,
  category,
  location,
  serial,
  acquiredAt,
  valueCents: value === undefined ? undefined : toCents(value),
});

const statusChange = (id: string, from: AssetStatus, to: AssetStatus | undefined): Intent[] =>
  to && to !== from ? [['asset status', id, { from, to, ...systemReason('imported') }]] : [];

/** Works out what a register would change. Assets are matched on their tag. */
export async function planAssetImport(planning: Planning): Promise<ImportPlan> {
  const { list, language, languages, newId, read } = planning;
  const statusCalled = statusReader(languages);
  const units = await UnitFinder.open(planning);
  const firstRows = new Map<string, number>();

  function register(tag: string, { cells }: ListedRow) {
    const { name } = cells;
    if (!name) return NO_NAME;
    const unit = units.find(cells.unit);
    if (isMessage(unit)) return unit;
    const id = newId();
    const status = statusCalled(cells.status);
    const disposed = status === 'disposed';
    const intents: Intent[] = [
      ['asset create', id, { tag, unitId: unit.id, status: disposed ? undefined : status, ...detailsIn(cells), name }],
      ...(disposed ? statusChange(id, 'in_use', status) : []),
    ];
    const place = { unit: cells.unit ?? units.nameOf(unit.id) };
    const change = disposed ? t('New and disposed of in {unit}', place) : t('New in {unit}', place);
    return { outcome: 'created', label: `${tag} ${name}`, change, intents } as const;
  }

  function revise(asset: Asset, { cells }: ListedRow) {
    const unit = cells.unit ? units.find(cells.unit) : { id: asset.unitId };
    if (isMessage(unit)) return unit;
    const moves = unit.id !== asset.unitId;
    const changes = differences(asset, detailsIn(moves ? { ...cells, location: undefined } : cells));
    const changed = Object.keys(changes).map((field) => (field === 'location' ? t('Room') : fieldLabel(field)));
    const newStatus = statusChange(asset.id, asset.status, statusCalled(cells.status));
    const move = { fromUnitId: asset.unitId, toUnitId: unit.id, ...systemReason('imported'), location: cells.location };
    const intents: Intent[] = [];
    if (changed.length > 0) intents.push(['asset update', asset.id, changes]);
    if (moves) intents.push(['asset move', asset.id, move]);
    intents.push(...newStatus);
    const change = [
      ...(moves ? [`${units.nameOf(asset.unitId)} → ${cells.unit}`] : []),
      ...changed,
      ...newStatus.map(() => t('Status: {status}', { status: cells.status ?? '' })),
    ].join(', ');
    const outcome = moves ? 'moved' : intents.length > 0 ? 'updated' : 'unchanged';
    return { outcome, label: `${asset.tag} ${asset.name}`, change, intents } as const;
  }

  const plan = await planRows(planning, async (rows) => {
    const keys = rows.flatMap(({ cells }) => (cells.tag ? tagKeyOf(cells.tag) : []));
    const assets = await read((db) => new Map(keys.map((key) => [key, db.find('asset', 'tagKey', key)[0]])));
    return (row) => {
      const { tag } = row.cells;
      if (!tag) return coded('row.noTag', 'It has no tag');
      const key = tagKeyOf(tag);
      const first = firstRows.get(key);
      if (first) return coded('row.tagRepeated', 'Tag {tag} is already in row {row}', { tag, row: first });
      firstRows.set(key, row.row);
      const asset = assets.get(key);
      return asset ? revise(asset, row) : register(tag, row);
    };
  });
  return { ...plan, ...units.outcome(), notes: inLanguage(language, () => statusNotes(list.rows, statusCalled)) };
}
