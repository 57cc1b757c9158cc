import type { Intent } from '../../commands/make-op';
import { inLanguage } from '../../language/language';
import { coded, isMessage, type Message } from '../../language/message';
import { t } from '../../language/translate';
import { tagKeyOf } from '../assets/codes';
import type { Asset } from '../assets/model';
import { ownFields } from '../assets/own-fields';
import { systemReason } from '../assets/system-reasons';
import { fieldLabel } from '../describing/describe';
import { AssetMatcher } from './asset-matcher';
import { assetRowReader, notesFor, type AssetRow } from './asset-row';
import { CustodianFinder } from './custodian-finder';
import { NO_NAME, type ImportPlan, type Planning } from './import-plan';
import { listedMachines, type ListedMachine } from './listed-machines';
import { matchEquipment, noteListing, tagForEquipment, type EquipmentMatch } from './match-equipment';
import { planMachines, type MachinePlan, type MachinePlanner } from './plan-machines';
import { vehiclePlanner } from './plan-vehicles';
import type { ListedRow } from './read-list';
import {
  asExtra,
  noteNewAsset,
  reviseAssetIn,
  statusChange,
  unitAfter,
  type AssetReading,
  type Place,
} from './revise-asset';
import { StateWords } from './status-words';
import { UnitFinder } from './unit-finder';

/** One piece of equipment, with all that is known of it. */
interface Subject extends EquipmentMatch {
  id: string;
  name: string;
  /** Where it ends up. */
  unitId: string;
  cells: ListedRow['cells'];
  /** The tag of its asset, if it is to get one whatever else its rows say. */
  tag: string | undefined;
  reading: AssetReading;
  place: Place;
}

type AssetSide = Pick<MachinePlan, 'intents' | 'changed' | 'handover'> & { assetId?: string };

/** Only an asset has a room, a model, notes or own fields. */
function needsAsset({ details, notes, kept, own, status = 'in_use' }: AssetRow): boolean {
  const { location, model, category, supplier, condition } = details;
  return [location, model, category, supplier, condition, notes, kept[0], own[0]].some(Boolean) || status !== 'in_use';
}

function newAsset({ id, name, unitId, tag, equipment, reading }: Subject, assetId: string): AssetSide {
  const { values, unitName, units } = reading;
  const { details, status } = values;
  // Only assets move, so one that is made for a move starts where its equipment is.
  const from = equipment?.unitId ?? unitId;
  if (!tag && from === unitId && !needsAsset(values)) return { intents: [], changed: [] };
  const asset = {
    ...details,
    ...{ tag: tag ?? tagForEquipment(id), name, unitId: from, notes: notesFor(values), extra: asExtra(values.own) },
    serial: details.serial ?? equipment?.serial,
    brand: values.ofEquipment.manufacturer,
    category: details.category ?? t('Equipment'),
    location: from === unitId ? details.location : undefined,
    status: status === 'disposed' ? undefined : status,
  };
  const move = { fromUnitId: from, toUnitId: unitId, location: details.location, ...systemReason('imported') };
  const intents: Intent[] = [['asset create', assetId, asset]];
  const changed = [t('New tag: {tag}', { tag: asset.tag })];
  if (from !== unitId) {
    intents.push(['asset move', assetId, move]);
    changed.unshift(`${units.nameOf(from)} → ${unitName}`);
  }
  if (status === 'disposed') intents.push(...statusChange(assetId, 'in_use', values));
  return { assetId, intents, changed: equipment ? changed : [], handover: noteNewAsset(assetId, unitId, reading) };
}

function knownAsset(asset: Asset, { equipment, retags, cells: { tag }, reading, place }: Subject): AssetSide {
  const { values } = reading;
  // The register has its own names and categories. A serial that the equipment has already is no news.
  const details = {
    ...values.details,
    name: undefined,
    serial: equipment?.assetId && equipment.serial === values.details.serial ? undefined : values.details.serial,
    category: asset.category ? undefined : values.details.category,
  };
  const { intents, changed, handover } = reviseAssetIn(place, asset, { ...reading, values: { ...values, details } });
  if (tag && retags) {
    intents.unshift(['asset update', asset.id, { tag }]);
    changed.unshift(t('New tag: {tag}', { tag }));
  } else if (tag && equipment && !tagKeyOf(asset.tag).endsWith(tagKeyOf(tag)))
    values.warnings.push(coded('row.keepsTag', 'Its equipment keeps the tag {tag}', { tag: asset.tag }));
  if (!equipment?.assetId) changed.push(t('Linked to {tag} {name}', { tag: asset.tag, name: asset.name }));
  return { assetId: asset.id, intents, changed, handover };
}

function planEquipment(subject: Subject, newId: () => string): MachinePlan {
  const { id, name, unitId, equipment, asset, cells, reading } = subject;
  const { values, merge, unitName, units } = reading;
  const { assetId, intents, changed, handover } = asset ? knownAsset(asset, subject) : newAsset(subject, newId());
  const details = {
    name: values.details.name,
    serial: values.details.serial,
    ...values.ofEquipment,
    warrantyEnd: cells.warrantyEnd,
  };
  // Equipment can be linked only to an asset that is on the books, and in the same unit.
  const linksFirst = ([op]: Intent) =>
    op === 'asset status' || (op === 'asset move' && !!equipment && equipment.unitId !== unitId);
  const before = intents.some(linksFirst) ? intents.findIndex(linksFirst) : intents.length;
  if (equipment) {
    const changes = merge.changes({ capacity: null, ...equipment }, details, fieldLabel);
    const edits = { ...changes, ...(assetId && !equipment.assetId && { assetId }) };
    if (Object.keys(edits).length > 0) intents.splice(before, 0, ['equipment update', id, edits]);
    changed.push(...Object.keys(changes).map(fieldLabel));
  } else {
    merge.note(id, { ...details, ...(unitName && { unitId, unitName }) });
    intents.splice(before, 0, [
      'equipment create',
      id,
      { ...details, name, unitId, assetId, hours: cells.hours ? Number(cells.hours) : undefined },
    ]);
    const place = { unit: (subject.place.asNamed && unitName) || units.nameOf(unitId) };
    changed.unshift(
      values.status === 'disposed' ? t('New and disposed of in {unit}', place) : t('New in {unit}', place),
    );
  }
  const hours = Number(cells.hours ?? 0);
  if (hours > 0 && !merge.repeats(id, 'hours', hours) && equipment && hours > (equipment.hours ?? 0)) {
    intents.push(['meterReading create', newId(), { equipmentId: id, hours }]);
    changed.push(t('Hour meter'));
  }
  return {
    label: [asset?.tag ?? subject.tag, equipment?.name ?? name].filter(Boolean).join(' '),
    ...{ intents, handover, warnings: values.warnings },
    changed: [...new Set(changed)],
    moves: !!equipment && equipment.unitId !== unitId,
  };
}

function placeOf({ equipment, asset }: EquipmentMatch, reading: AssetReading): Place | Message {
  const { unitName, units } = reading;
  const stored = asset ?? equipment;
  if (stored) return unitAfter(stored, reading, !!asset?.loan);
  const unit = units.find(unitName);
  return isMessage(unit) ? unit : { unitId: unit.id, asNamed: true };
}

/** Works out what a list of equipment, a schedule, or a file that is both would change. */
export async function planEquipmentImport(planning: Planning): Promise<ImportPlan> {
  const { list, options, language, languages, today, newId, read } = planning;
  const [units, words] = [await UnitFinder.open(planning), new StateWords(languages, options.statuses)];
  const custodians = await read((db) => new CustodianFinder(db, newId));
  const readRow = assetRowReader({ list, words, today, fields: await read(ownFields) });
  const listed = listedMachines(planning);
  // The export of plans has the vehicles' too.
  const isVehicle = ({ row }: ListedMachine) => !!row.cells.plate;
  const vehicles = listed.machines.some(isVehicle) && (await vehiclePlanner(planning, units, words));
  const machines = listed.machines.filter((machine) => !isVehicle(machine));
  const tags = await AssetMatcher.open({ ...planning, list: { ...list, rows: machines.map(({ row }) => row) } });
  const matches = await matchEquipment(planning, machines, tags, units);

  const equipmentPlanner: MachinePlanner = {
    idsOf: (machine) =>
      [matches.get(machine)?.equipment, matches.get(machine)?.asset].flatMap((each) => each?.id ?? []),
    place(machine, merge) {
      const match = matches.get(machine) as EquipmentMatch;
      const { equipment, asset, problem } = match;
      if (problem) return problem;
      const [{ cells }, values] = [machine.row, readRow(machine.row)];
      // A column that is only guessed to hold names renames nothing.
      if (equipment && list.guessed?.includes('name')) values.details.name = undefined;
      const { model, category } = values.details;
      const made = options.makeNames ? (category ?? values.ofEquipment.manufacturer ?? cells.tag) : undefined;
      const name = values.details.name ?? equipment?.name ?? asset?.name ?? model ?? made;
      if (!name) return NO_NAME;
      const reading = { values, unitName: cells.unit, merge, units, custodians };
      const place = placeOf(match, reading);
      if (isMessage(place)) return place;
      const [id, { unitId }] = [equipment?.id ?? newId(), place];
      const tag = cells.tag ?? machine.madeTag ?? (options.makeTags ? tagForEquipment(id) : undefined);
      noteListing(id, machine, merge);
      return {
        ...{ targetType: 'equipment', targetId: id, name, unitId, isNew: !equipment },
        retired: values.status === 'disposed' || asset?.status === 'disposed',
        plan(unplaced) {
          values.kept.push(...unplaced);
          return planEquipment({ ...match, id, name, unitId, cells, tag, reading, place }, newId);
        },
      };
    },
  };

  const plan = await planMachines(planning, listed, (machine) => (isVehicle(machine) && vehicles) || equipmentPlanner);
  const written = new Set(list.rows.flatMap(({ cells }) => cells.status ?? []));
  const outcome = units.outcome();
  const more = inLanguage(language, () => [...words.questionsAbout(written), ...tags.questions()]);
  return {
    ...plan,
    ...outcome,
    questions: [...outcome.questions, ...more, ...plan.questions],
    lookalikes: tags.lookalikes,
    closingIntents: (stored) => custodians.handovers(stored),
  };
}
