import type { Intent } from '../../commands/make-op';
import { inLanguage } from '../../language/language';
import { coded, isMessage } from '../../language/message';
import { t } from '../../language/translate';
import { groupBy } from '../../values/collections';
import { dateIn } from '../../values/zones';
import { systemReason } from '../assets/system-reasons';
import { fieldLabel } from '../describing/describe';
import type { Equipment } from '../equipment/model';
import { unitNameKey } from '../organisation/units';
import type { PreventivePlan } from '../preventive/model';
import { differences, NO_NAME, planRows, type ImportPlan, type Planning } from './import-plan';
import { readInterval, type ServiceInterval } from './intervals';
import type { ListedRow } from './read-list';
import { UnitFinder } from './unit-finder';

const serialKey = (serial: string | null | undefined): string => serial?.trim().toLowerCase() ?? '';
const placeKey = (name: string, unitId: string): string => `${unitId} ${unitNameKey(name)}`;

interface Servicing {
  plansOf: Map<string, PreventivePlan[]>;
  timeZone: string;
  newId(): string;
}

/** Makes the row's plan, or brings it up to date. An older date never moves a plan backwards. */
function serviceIntents({ plansOf, timeZone, newId }: Servicing, targetId: string, { cells }: ListedRow): Intent[] {
  const interval = readInterval(cells.interval ?? '');
  const plans = plansOf.get(targetId) ?? [];
  const every = (unit: string) => (interval?.unit === unit ? interval.count : null);
  const intervals = { intervalDays: every('days'), intervalMonths: every('months'), intervalHours: every('hours') };
  const field = (['intervalDays', 'intervalMonths', 'intervalHours'] as const).find((name) => intervals[name]);
  const alike = field && plans.find((each) => each[field] === intervals[field]);
  const plan = alike ?? plans.find(({ imported }) => imported);
  if (!plan) {
    const details = {
      targetType: 'equipment',
      targetId,
      title: t('Scheduled service'),
      imported: true,
      lastDoneAt: cells.lastDone,
    } as const;
    return interval ? [['preventivePlan create', newId(), { ...details, ...intervals }]] : [];
  }
  const newer = (cells.lastDone ?? '') > (plan.lastDoneAt ? dateIn(plan.lastDoneAt, timeZone) : '');
  const changes = { ...(interval && !alike && intervals), ...(newer && { lastDoneAt: cells.lastDone }) };
  return Object.keys(changes).length > 0 ? [['preventivePlan update', plan.id, changes]] : [];
}

/** Only assets move, so unlinked equipment first gets an asset record. */
function moveIntents({ id, assetId: linked, unitId }: Equipment, toUnitId: string, newId: () => string): Intent[] {
  const assetId = linked ?? newId();
  const move: Intent = ['asset move', assetId, { fromUnitId: unitId, toUnitId, ...systemReason('imported') }];
  return linked ? [move] : [['equipment tag', id, { assetId, tag: `EQ-${id.slice(-8).toUpperCase()}` }], move];
}

function newIn(unit: string, interval: ServiceInterval | undefined): string {
  if (!interval) return t('New in {unit}', { unit });
  return t(
    'New in {unit}, serviced every {measure, select, days {{count, plural, one {day} other {# days}}} months {{count, plural, one {month} other {# months}}} other {{count, plural, one {hour} other {# hours}}}}',
    { unit, measure: interval.unit, count: interval.count },
  );
}

/** Works out what a service list would change. Equipment is matched on its serial, or else on name and unit. */
export async function planEquipmentImport(planning: Planning): Promise<ImportPlan> {
  const { list, language, newId, read } = planning;
  const units = await UnitFinder.open(planning);
  const equipment = await read((db) => db.all('equipment'));
  const servicing = await read((db) => ({
    plansOf: groupBy(db.all('preventivePlan'), ({ targetId }) => targetId),
    timeZone: db.all('organisation')[0]?.timeZone ?? 'UTC',
    newId,
  }));
  const bySerial = groupBy(equipment, ({ serial }) => serialKey(serial));
  const byPlace = groupBy(equipment, ({ name, unitId }) => placeKey(name, unitId));
  const serialsListed = new Set(list.rows.map(({ cells }) => serialKey(cells.serial)).filter(Boolean));
  const firstRows = new Map<string, number>();
  let datesWithoutPlan = 0;

  function candidates(name: string | undefined, serial: string | undefined, unitId: string | undefined) {
    const sameSerial = serial ? bySerial.get(serialKey(serial)) : undefined;
    const samePlace = (name && unitId && byPlace.get(placeKey(name, unitId))) || [];
    if (sameSerial) return sameSerial.length > 1 ? samePlace.filter((each) => sameSerial.includes(each)) : sameSerial;
    // A namesake with another serial, or with a row of its own, is another machine.
    return samePlace.filter((each) => (serial ? !each.serial : !serialsListed.has(serialKey(each.serial))));
  }
  const placesWithoutSerial = new Set(
    list.rows.filter(({ cells }) => !cells.serial).map(({ cells }) => unitNameKey(`${cells.unit} ${cells.name}`)),
  );

  const plan = await planRows(planning, () => (row) => {
    const { name, serial, manufacturer, warrantyEnd, unit: unitCalled, interval, lastDone } = row.cells;
    const known = !!serial && bySerial.has(serialKey(serial));
    if (!name && !known) return NO_NAME;
    const unit = unitCalled || !known ? units.find(unitCalled) : undefined;
    if (isMessage(unit)) return unit;
    const leftToAnotherRow = serial && !known && placesWithoutSerial.has(unitNameKey(`${unitCalled} ${name}`));
    const matches = leftToAnotherRow ? [] : candidates(name, serial, unit?.id);
    if (matches.length > 1 || (known && matches.length === 0))
      return coded('row.manyMatches', 'More than one piece of equipment matches it');
    const key = serial ? serialKey(serial) : placeKey(name ?? '', unit?.id ?? '');
    const first = firstRows.get(key);
    if (first)
      return serial
        ? coded('row.serialRepeated', 'The same serial number as row {row}', { row: first })
        : coded('row.nameRepeated', 'The same name and unit as row {row}', { row: first });
    firstRows.set(key, row.row);

    const match = matches.find(({ id }) => !firstRows.has(id));
    const id = match?.id ?? newId();
    firstRows.set(id, row.row);
    const service = serviceIntents(servicing, id, row);
    if (lastDone && !interval && !match) datesWithoutPlan++;
    const more = { unitId: unit?.id, warnings: row.unread?.map(({ why }) => why) };
    const details = { name, serial, manufacturer, warrantyEnd };
    if (!match) {
      if (!name || !unit) return NO_NAME;
      const change = newIn(unitCalled ?? units.nameOf(unit.id), readInterval(interval ?? ''));
      const intents: Intent[] = [['equipment create', id, { ...details, name, unitId: unit.id }], ...service];
      return { outcome: 'created', label: name, change, intents, ...more };
    }
    const changes = differences(match, details);
    const changed = Object.keys(changes).map(fieldLabel);
    const move = unit && unit.id !== match.unitId ? moveIntents(match, unit.id, newId) : [];
    const update: Intent[] = changed.length > 0 ? [['equipment update', id, changes]] : [];
    const intents = [...update, ...move, ...service];
    const route = move.length > 0 ? [`${units.nameOf(match.unitId)} → ${unitCalled}`] : [];
    const outcome = move.length > 0 ? 'moved' : intents.length > 0 ? 'updated' : 'unchanged';
    return {
      outcome,
      label: match.name,
      change: [...route, ...changed, ...service.map(() => t('Plan'))].join(', '),
      intents,
      ...more,
    };
  });
  const unused = inLanguage(language, () =>
    t('The last service is not kept for {count, plural, one {# row} other {# rows}} without an interval.', {
      count: datesWithoutPlan,
    }),
  );
  return { ...plan, ...units.outcome(), notes: datesWithoutPlan > 0 ? [unused] : [] };
}
