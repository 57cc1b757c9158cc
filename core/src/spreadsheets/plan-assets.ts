import { tagKeyOf } from '../assets/codes';
import { ASSET_STATUS_NAMES, type Asset, type AssetStatus } from '../assets/model';
import type { Intent } from '../commands/make-op';
import { t } from '../language/translate';
import { fieldLabel } from '../records/describe';
import { toCents } from '../values/money';
import { foldText } from '../values/text';
import { differences, IMPORT_REASON, planRows, type ImportPlan, type Planning } from './import-plan';
import type { ListedRow } from './read-list';
import { quoted } from './sheet';
import { UnitFinder } from './unit-finder';

const STATUS_WORDS: [RegExp, AssetStatus][] = [
  [/^(in[ _-]?use|e[mn] uso)$/, 'in_use'],
  [/^((in )?storage|em (estoque|deposito)|armazenado|en (almacen|deposito|bodega)|almacenado)$/, 'storage'],
  [/^((in |under )?repair|em (reparo|conserto|manutencao)|en (reparacion|mantenimiento))$/, 'repair'],
  [/^(disposed( of)?|written off|baixado|descartado|(dado )?de baja)$/, 'disposed'],
];

const statusCalled = (word: string | undefined): AssetStatus | undefined => {
  if (!word) return undefined;
  const folded = foldText(word);
  return STATUS_WORDS.find(([words]) => words.test(folded))?.[1];
};

function statusNotes(rows: readonly ListedRow[]): string[] {
  const strange = [...new Set(rows.map(({ cells }) => cells.status ?? ''))].filter(
    (word) => word && !statusCalled(word),
  );
  const listed = strange.slice(0, 6).map(quoted).join(', ') + (strange.length > 6 ? ' and others' : '');
  const ours = Object.values(ASSET_STATUS_NAMES)
    .map((name) => t(name))
    .join(', ');
  return strange.length > 0
    ? [`The status is left alone where the file says ${listed}. The statuses are: ${ours}.`]
    : [];
}

const detailsIn = ({ name, category, location, serial, acquiredAt, value }: ListedRow['cells']) => ({
  name,
  category,
  location,
  serial,
  acquiredAt,
  valueCents: value === undefined ? undefined : toCents(value),
});

const statusChange = (id: string, from: AssetStatus, to: AssetStatus | undefined): Intent[] =>
  to && to !== from ? [['asset status', id, { from, to, reason: IMPORT_REASON }]] : [];

/** Works out what a register would change. Assets are matched on their tag. */
export async function planAssetImport(planning: Planning): Promise<ImportPlan> {
  const { list, newId, read } = planning;
  const units = await UnitFinder.open(planning);
  const firstRows = new Map<string, number>();

  function register(tag: string, { cells }: ListedRow) {
    const { name } = cells;
    if (!name) return 'It has no name';
    const unit = units.find(cells.unit);
    if (typeof unit === 'string') return unit;
    const id = newId();
    const status = statusCalled(cells.status);
    const disposed = status === 'disposed';
    const intents: Intent[] = [
      ['asset create', id, { tag, unitId: unit.id, status: disposed ? undefined : status, ...detailsIn(cells), name }],
      ...(disposed ? statusChange(id, 'in_use', status) : []),
    ];
    const change = `${disposed ? 'New and disposed of' : 'New'} in ${cells.unit ?? units.nameOf(unit.id)}`;
    return { outcome: 'created', label: `${tag} ${name}`, change, intents } as const;
  }

  function revise(asset: Asset, { cells }: ListedRow) {
    const unit = cells.unit ? units.find(cells.unit) : { id: asset.unitId };
    if (typeof unit === 'string') return unit;
    const moves = unit.id !== asset.unitId;
    const changes = differences(asset, detailsIn(moves ? { ...cells, location: undefined } : cells));
    const changed = Object.keys(changes).map((field) => (field === 'location' ? 'Room' : fieldLabel(field)));
    const newStatus = statusChange(asset.id, asset.status, statusCalled(cells.status));
    const move = { fromUnitId: asset.unitId, toUnitId: unit.id, reason: IMPORT_REASON, location: cells.location };
    const intents: Intent[] = [];
    if (changed.length > 0) intents.push(['asset update', asset.id, changes]);
    if (moves) intents.push(['asset move', asset.id, move]);
    intents.push(...newStatus);
    const change = [
      ...(moves ? [`${units.nameOf(asset.unitId)} → ${cells.unit}`] : []),
      ...changed,
      ...newStatus.map(() => `Status: ${cells.status}`),
    ].join(', ');
    const outcome = moves ? 'moved' : intents.length > 0 ? 'updated' : 'unchanged';
    return { outcome, label: `${asset.tag} ${asset.name}`, change, intents } as const;
  }

  const plan = await planRows(planning, async (rows) => {
    const keys = rows.flatMap(({ cells }) => (cells.tag ? tagKeyOf(cells.tag) : []));
    const assets = await read((db) => new Map(keys.map((key) => [key, db.find('asset', 'tagKey', key)[0]])));
    return (row) => {
      const { tag } = row.cells;
      if (!tag) return 'It has no tag';
      const key = tagKeyOf(tag);
      const first = firstRows.get(key);
      if (first) return `Tag ${tag} is already in row ${first}`;
      firstRows.set(key, row.row);
      const asset = assets.get(key);
      return asset ? revise(asset, row) : register(tag, row);
    };
  });
  return { ...plan, ...units.outcome(), notes: statusNotes(list.rows) };
}
