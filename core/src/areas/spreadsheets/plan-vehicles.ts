import type { Intent } from '../../commands/make-op';
import { inLanguage } from '../../language/language';
import { coded, isMessage } from '../../language/message';
import { t } from '../../language/translate';
import { foldText } from '../../values/text';
import type { AssetStatus } from '../assets/model';
import { ownValue } from '../assets/own-fields';
import { fieldLabel } from '../describing/describe';
import { VEHICLE_STATUS_NAMES, type Vehicle, type VehicleStatus } from '../fleet/model';
import { plateKeyOf } from '../fleet/vehicles';
import { assetRowReader, notesFor, shortened, type AssetRow } from './asset-row';
import type { ImportPlan, Planning } from './import-plan';
import { listedMachines, type ListedMachine } from './listed-machines';
import { planMachines, type MachinePlan, type MachinePlanner } from './plan-machines';
import type { ListedRow } from './read-list';
import { asExtra, newNotes, unitAfter } from './revise-asset';
import type { RowMerge } from './row-merge';
import { inEveryLanguage, StateWords } from './status-words';
import { UnitFinder } from './unit-finder';

const LONGEST_MODEL = 120;

/** What a status word means is said once, in the register's terms, for every kind of file. */
export const AS_VEHICLE_STATUS: Record<AssetStatus, VehicleStatus> = {
  in_use: 'active',
  repair: 'workshop',
  storage: 'inactive',
  disposed: 'inactive',
};

/** Vehicles are matched on their plate. */
export async function vehiclePlanner(
  planning: Planning,
  units: UnitFinder,
  words: StateWords,
): Promise<MachinePlanner> {
  const { list, languages, today, newId, read } = planning;
  const fleet = new Map((await read((db) => db.all('vehicle'))).map((each) => [each.plateKey, each]));
  const ownStatuses = inEveryLanguage(VEHICLE_STATUS_NAMES, languages);
  const readRow = assetRowReader({ list, words, today, fields: [] });
  const vehicleOf = ({ row }: ListedMachine) => fleet.get(plateKeyOf(row.cells.plate ?? ''));

  function detailsOf(
    { cells }: ListedRow,
    { details: { brand = '', model = cells.name ?? '' }, status, kept }: AssetRow,
  ) {
    const whole = foldText(model).includes(foldText(brand)) ? model : `${brand} ${model}`.trim();
    if (whole.length > LONGEST_MODEL) kept.push(whole);
    return {
      model: (whole.length > LONGEST_MODEL ? shortened(whole) : whole) || undefined,
      year: cells.year ? Number(cells.year) : undefined,
      status: ownStatuses.get(foldText(cells.status ?? '')) ?? (status && AS_VEHICLE_STATUS[status]),
    };
  }

  function register(id: string, unitId: string, row: ListedRow, values: AssetRow, merge: RowMerge): MachinePlan {
    const { plate = '', odometer, unit } = row.cells;
    const details = detailsOf(row, values);
    const more = { notes: notesFor(values), odometerKm: odometer ? Number(odometer) : undefined };
    merge.note(id, { ...details, ...more, ...(unit && { unitId, unitName: unit }) });
    for (const [name, text] of values.own) merge.note(id, { [`extra.${name}`]: text });
    return {
      label: `${plate} ${details.model ?? ''}`.trim(),
      intents: [['vehicle create', id, { plate, unitId, ...details, ...more, extra: asExtra(values.own) }]],
      changed: [t('New in {unit}', { unit: unit ?? units.nameOf(unitId) })],
    };
  }

  function revise(vehicle: Vehicle, unitId: string, row: ListedRow, values: AssetRow, merge: RowMerge): MachinePlan {
    const { id } = vehicle;
    const changes = merge.changes(vehicle, detailsOf(row, values), fieldLabel, (field, value) =>
      field === 'status' ? t(VEHICLE_STATUS_NAMES[value as VehicleStatus]) : String(value),
    );
    const notes = newNotes({ id, notes: vehicle.notes ?? null }, values, merge);
    const own = values.own.filter(([name, file]) =>
      merge.takes(id, { field: `extra.${name}`, label: () => name, file, now: ownValue(vehicle, name) }),
    );
    const moves = unitId !== vehicle.unitId;
    const changed = [
      ...(moves ? [`${units.nameOf(vehicle.unitId)} → ${row.cells.unit}`] : []),
      ...[...Object.keys(changes), ...(notes ? ['notes'] : [])].map(fieldLabel),
      ...own.map(([name]) => name),
    ];
    const intents: Intent[] =
      changed.length > 0 ? [['vehicle update', id, { ...changes, unitId, notes, extra: asExtra(own) }]] : [];
    const km = Number(row.cells.odometer ?? 0);
    if (km > 0 && !merge.repeats(id, 'odometerKm', km) && km > vehicle.odometerKm) {
      intents.push(['odometerReading create', newId(), { vehicleId: id, km }]);
      changed.push(t('Odometer'));
    }
    return { label: `${vehicle.plate} ${vehicle.model}`.trim(), intents, changed, moves };
  }

  return {
    idsOf: (machine) => [vehicleOf(machine)?.id ?? []].flat(),
    place(machine, merge) {
      const { row } = machine;
      const { plate, unit: unitName } = row.cells;
      if (!plate) return coded('row.noPlate', 'It has no plate');
      const vehicle = vehicleOf(machine);
      const unit = vehicle ? unitAfter(vehicle, { unitName, merge, units }) : units.find(unitName);
      if (isMessage(unit)) return unit;
      const [targetId, unitId] = [vehicle?.id ?? newId(), 'unitId' in unit ? unit.unitId : unit.id];
      const values = readRow(row);
      return {
        ...{ targetType: 'vehicle', targetId, unitId, name: t('Vehicle'), isNew: !vehicle },
        retired: values.status === 'disposed',
        plan(unplaced) {
          values.kept.push(...unplaced);
          const plan = vehicle
            ? revise(vehicle, unitId, row, values, merge)
            : register(targetId, unitId, row, values, merge);
          return { ...plan, warnings: values.warnings };
        },
      };
    },
  };
}

/** Works out what a list of vehicles, with or without their tasks, would change. */
export async function planVehicleImport(planning: Planning): Promise<ImportPlan> {
  const { list, options, language, languages } = planning;
  const [units, words] = [await UnitFinder.open(planning), new StateWords(languages, options.statuses)];
  const vehicles = await vehiclePlanner(planning, units, words);
  const plan = await planMachines(planning, listedMachines(planning), () => vehicles);
  const ownStatuses = inEveryLanguage(VEHICLE_STATUS_NAMES, languages);
  const written = [...new Set(list.rows.flatMap(({ cells }) => cells.status ?? []))];
  const statuses = inLanguage(language, () =>
    words.questionsAbout(written.filter((word) => !ownStatuses.has(foldText(word)))),
  );
  const outcome = units.outcome();
  return { ...plan, ...outcome, questions: [...outcome.questions, ...statuses, ...plan.questions] };
}
