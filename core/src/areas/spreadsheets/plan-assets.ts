import type { Intent } from '../../commands/make-op';
import { inLanguage } from '../../language/language';
import { coded, isMessage } from '../../language/message';
import { t } from '../../language/translate';
import { tagKeyOf } from '../assets/codes';
import type { Asset } from '../assets/model';
import { ownFields } from '../assets/own-fields';
import { AssetMatcher } from './asset-matcher';
import { assetRowReader, notesFor, tagMaker } from './asset-row';
import { CustodianFinder } from './custodian-finder';
import { NO_NAME, NO_TAG, planRows, type ImportPlan, type Planning } from './import-plan';
import type { ReadList } from './read-list';
import { asExtra, noteNewAsset, reviseAsset, statusChange, type AssetReading } from './revise-asset';
import { RowMerge } from './row-merge';
import { quoted, type SheetQuestion } from './sheet';
import { StateWords } from './status-words';
import { UnitFinder } from './unit-finder';

/** A payload is checked quicker without the fields that it leaves undefined. */
function given<Payload extends object>(payload: Payload): Payload {
  const filled: Partial<Payload> = {};
  for (const field in payload) if (payload[field] !== undefined) filled[field] = payload[field];
  return filled as Payload;
}

/** A column that was only guessed to hold names, and would rename most of the assets, is more likely an update of something else. */
function doubtNames(
  { guessed, layout }: ReadList,
  { known, differing }: Record<'known' | 'differing', number>,
): SheetQuestion[] {
  if (!guessed?.includes('name') || differing <= known / 2) return [];
  const message = t(
    'These assets have other names than those under {heading}. Choose that column only to rename them.',
    {
      heading: quoted(layout.columns.name ?? ''),
    },
  );
  return [{ option: 'columns', message, fields: ['name'], proposed: { name: null } }];
}

/** Works out what a register would change. */
export async function planAssetImport(planning: Planning): Promise<ImportPlan> {
  const { list, options, language, languages, today, newId, read } = planning;
  const words = new StateWords(languages, options.statuses);
  const units = await UnitFinder.open(planning);
  const custodians = await read((db) => new CustodianFinder(db, newId));
  const readRow = assetRowReader({ list, words, today, fields: await read(ownFields) });
  const matcher = await AssetMatcher.open(planning);
  const makeTag = tagMaker();
  const firstRows = new Map<string, number>();
  const names = { known: 0, differing: 0 };
  let namedAfterModel = 0;

  function register(tag: string, reading: AssetReading) {
    const { values, unitName } = reading;
    const { details, status, warnings } = values;
    const { brand, model, category } = details;
    const name = details.name ?? model ?? (options.makeNames ? (category ?? brand ?? tag) : undefined);
    if (!name) return NO_NAME;
    const unit = units.find(unitName);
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
    const place = { unit: unitName ?? units.nameOf(unitId) };
    const change = disposed ? t('New and disposed of in {unit}', place) : t('New in {unit}', place);
    const handover = noteNewAsset(id, unitId, reading);
    return { outcome: 'created', label: `${tag} ${name}`, change, intents, unitId, handover, warnings } as const;
  }

  function revise(asset: Asset, reading: AssetReading, newTag: string | undefined) {
    const revision = reviseAsset(asset, reading);
    if (isMessage(revision)) return revision;
    const { moves, changed, intents, unitId, handover } = revision;
    if (newTag) {
      intents.unshift(['asset update', asset.id, { tag: newTag }]);
      changed.unshift(t('New tag: {tag}', { tag: newTag }));
    }
    const change = changed.join(', ');
    const outcome = moves ? 'moved' : change ? 'updated' : 'unchanged';
    const { warnings } = reading.values;
    return { outcome, label: `${asset.tag} ${asset.name}`, change, intents, unitId, handover, warnings } as const;
  }

  const plan = await planRows(planning, async (rows) => {
    const tags = new Map(rows.map((row) => [row, row.cells.tag ?? (options.makeTags ? makeTag(row) : undefined)]));
    const assets = await matcher.assetsOf(tags);
    const past = await planning.recall([...assets.values()].map(({ id }) => id));
    return (row) => {
      const tag = tags.get(row);
      if (!tag) return NO_TAG;
      const [key, asset] = [tagKeyOf(tag), assets.get(row)];
      const first = firstRows.get(key) ?? (asset && firstRows.get(asset.id));
      if (first) return coded('row.tagRepeated', 'Tag {tag} is already in row {row}', { tag, row: first });
      firstRows.set(key, row.row);
      if (asset) {
        firstRows.set(asset.id, row.row);
        names.known++;
        if (row.cells.name !== asset.name) names.differing++;
      }
      const merge = new RowMerge(past, options, row.row);
      const reading = { values: readRow(row), unitName: row.cells.unit, merge, units, custodians };
      const planned = asset
        ? revise(asset, reading, asset.by === 'serial' ? row.cells.tag : undefined)
        : register(tag, reading);
      return isMessage(planned) ? planned : Object.assign(planned, merge.outcome());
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
      questions: [...outcome.questions, ...statuses, ...matcher.questions(), ...doubtNames(list, names)],
      lookalikes: matcher.lookalikes,
      notes: namedAfterModel > 0 ? [named] : [],
      closingIntents: (stored) => custodians.handovers(stored),
    };
  });
}
