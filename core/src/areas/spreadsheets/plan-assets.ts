import type { Intent } from '../../commands/make-op';
import { inLanguage } from '../../language/language';
import { coded, isMessage } from '../../language/message';
import { t } from '../../language/translate';
import { tagKeyOf } from '../assets/codes';
import type { Asset, AssetStatus } from '../assets/model';
import { ownFields, ownValue } from '../assets/own-fields';
import { systemReason } from '../assets/system-reasons';
import { fieldLabel } from '../describing/describe';
import { roomKey } from '../rooms';
import { assetRowReader, notesFor, tagMaker, type AssetRow } from './asset-row';
import { CustodianFinder } from './custodian-finder';
import { differences, NO_NAME, NO_TAG, planRows, type ImportPlan, type Planning } from './import-plan';
import type { ListedRow } from './read-list';
import { oneLine } from './sheet';
import { StateWords } from './status-words';
import { UnitFinder } from './unit-finder';

const statusChange = (id: string, from: AssetStatus, { status: to, disposedOn: date }: AssetRow): Intent[] =>
  to && to !== from ? [['asset status', id, { from, to, ...systemReason('imported'), ...(date && { date }) }]] : [];

/** A payload is checked quicker without the fields that it leaves undefined. */
function given<Payload extends object>(payload: Payload): Payload {
  const filled: Partial<Payload> = {};
  for (const field in payload) if (payload[field] !== undefined) filled[field] = payload[field];
  return filled as Payload;
}

const asExtra = (own: AssetRow['own']) => (own.length > 0 ? Object.fromEntries(own) : undefined);

/** Works out what a register would change. Assets are matched on their tag. */
export async function planAssetImport(planning: Planning): Promise<ImportPlan> {
  const { list, options, language, languages, today, newId, read } = planning;
  const words = new StateWords(languages, options.statuses);
  const units = await UnitFinder.open(planning);
  const custodians = await read((db) => new CustodianFinder(db, newId));
  const readRow = assetRowReader({ list, words, today, fields: await read(ownFields) });
  const makeTag = tagMaker();
  const firstRows = new Map<string, number>();
  let namedAfterModel = 0;

  const handoverOf = (asset: Pick<Asset, 'id' | 'unitId' | 'custodianId'>, { custodian: name, status }: AssetRow) =>
    name && status !== 'disposed' && !custodians.holds(name, asset) ? { assetId: asset.id, name } : undefined;

  function register(tag: string, { cells }: ListedRow, values: AssetRow) {
    const { details, status, warnings } = values;
    const { brand, model, category } = details;
    const name = details.name ?? model ?? (options.makeNames ? (category ?? brand ?? tag) : undefined);
    if (!name) return NO_NAME;
    const unit = units.find(cells.unit);
    if (isMessage(unit)) return unit;
    if (!details.name && model) namedAfterModel++;
    const [id, unitId, disposed] = [newId(), unit.id, status === 'disposed'];
    const [notes, extra] = [notesFor(values), asExtra(values.own)];
    const intents: Intent[] = [
      [
        'asset create',
        id,
        given({ tag, unitId, status: status === 'disposed' ? undefined : status, notes, extra, ...details, name }),
      ],
      ...(disposed ? statusChange(id, 'in_use', values) : []),
    ];
    const place = { unit: cells.unit ?? units.nameOf(unitId) };
    const change = disposed ? t('New and disposed of in {unit}', place) : t('New in {unit}', place);
    const handover = handoverOf({ id, unitId, custodianId: null }, values);
    return { outcome: 'created', label: `${tag} ${name}`, change, intents, unitId, handover, warnings } as const;
  }

  function editsTo(asset: Asset, values: AssetRow, moves: boolean) {
    const { details, wholeName, own } = values;
    // Someone may have given the asset the whole paragraph as its name, and an export then holds it.
    const keepsName = !!wholeName && oneLine(asset.name) === wholeName;
    const keepsRoom = moves || roomKey(details.location ?? null) === roomKey(asset.location);
    const kept = keepsName ? values.kept.slice(1) : values.kept;
    const changes = differences(asset, {
      ...details,
      name: keepsName ? undefined : details.name,
      location: keepsRoom ? undefined : details.location,
      notes: notesFor({ ...values, kept }, asset.notes),
    });
    const ownChanges = own.filter(([name, text]) => oneLine(text) !== oneLine(ownValue(asset, name) ?? ''));
    const labels = Object.keys(changes).map((field) => (field === 'location' ? t('Room') : fieldLabel(field)));
    return {
      changes: { ...changes, extra: asExtra(ownChanges) },
      changed: [...labels, ...ownChanges.map(([name]) => name)],
    };
  }

  function revise(asset: Asset, { cells }: ListedRow, values: AssetRow) {
    const unit = cells.unit ? units.find(cells.unit) : { id: asset.unitId };
    if (isMessage(unit)) return unit;
    const { id } = asset;
    const [unitId, moves] = [unit.id, unit.id !== asset.unitId];
    const { changes, changed } = editsTo(asset, values, moves);
    const newStatus = statusChange(id, asset.status, values);
    const { location } = values.details;
    const intents: Intent[] = [];
    if (changed.length > 0) intents.push(['asset update', id, changes]);
    if (moves)
      intents.push([
        'asset move',
        id,
        { fromUnitId: asset.unitId, toUnitId: unitId, ...systemReason('imported'), location },
      ]);
    intents.push(...newStatus);
    const held = { id, unitId, custodianId: moves ? null : asset.custodianId };
    const handover = asset.status === 'disposed' || asset.transferId ? undefined : handoverOf(held, values);
    const change = [
      ...(moves ? [`${units.nameOf(asset.unitId)} → ${cells.unit}`] : []),
      ...changed,
      ...(handover ? [t('Custodian')] : []),
      ...newStatus.map(() => t('Status: {status}', { status: cells.status ?? cells.disposedOn ?? '' })),
    ].join(', ');
    const outcome = moves ? 'moved' : change ? 'updated' : 'unchanged';
    const { warnings } = values;
    return { outcome, label: `${asset.tag} ${asset.name}`, change, intents, unitId, handover, warnings } as const;
  }

  const plan = await planRows(planning, async (rows) => {
    const tags = new Map(rows.map((row) => [row, row.cells.tag ?? (options.makeTags ? makeTag(row) : undefined)]));
    const keys = [...tags.values()].flatMap((tag) => (tag ? tagKeyOf(tag) : []));
    const assets = await read((db) => new Map(keys.map((key) => [key, db.find('asset', 'tagKey', key)[0]])));
    return (row) => {
      const tag = tags.get(row);
      if (!tag) return NO_TAG;
      const key = tagKeyOf(tag);
      const first = firstRows.get(key);
      if (first) return coded('row.tagRepeated', 'Tag {tag} is already in row {row}', { tag, row: first });
      firstRows.set(key, row.row);
      const asset = assets.get(key);
      return asset ? revise(asset, row, readRow(row)) : register(tag, row, readRow(row));
    };
  });

  const outcome = units.outcome();
  return inLanguage(language, () => {
    const statuses = words.questionsAbout(new Set(list.rows.flatMap(({ cells }) => cells.status ?? [])));
    const named = t(
      '{count, plural, one {# row has no name and is named after its model} other {# rows have no name and are named after their model}}.',
      {
        count: namedAfterModel,
      },
    );
    return {
      ...plan,
      ...outcome,
      questions: [...outcome.questions, ...statuses],
      notes: namedAfterModel > 0 ? [named] : [],
      closingIntents: (stored) => custodians.handovers(stored),
    };
  });
}
