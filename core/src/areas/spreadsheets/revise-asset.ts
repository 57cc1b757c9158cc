import type { Intent } from '../../commands/make-op';
import { isMessage, type Message } from '../../language/message';
import { t } from '../../language/translate';
import { centsAsDecimal } from '../../values/money';
import { decimalMark } from '../../language/formats';
import { asTypedNumber } from '../../values/typed-numbers';
import { ASSET_STATUS_NAMES, CONDITION_NAMES, type Asset, type AssetStatus, type Condition } from '../assets/model';
import { ownValue } from '../assets/own-fields';
import { systemReason } from '../assets/system-reasons';
import { fieldLabel } from '../describing/describe';
import { unitNameKey } from '../organisation/units';
import { roomKey } from '../rooms';
import { notesFor, type AssetRow } from './asset-row';
import type { CustodianFinder } from './custodian-finder';
import type { RowPlan } from './import-plan';
import type { RowMerge } from './row-merge';
import { oneLine } from './sheet';
import type { UnitFinder } from './unit-finder';

/** One row, as far as it speaks of an asset. */
export interface AssetReading {
  values: AssetRow;
  /** The unit as the row names it. */
  unitName: string | undefined;
  merge: RowMerge;
  units: UnitFinder;
  custodians: CustodianFinder;
}

export interface AssetRevision extends Pick<RowPlan, 'intents' | 'handover'> {
  unitId: string;
  moves: boolean;
  /** What changes, in words. */
  changed: string[];
}

export interface Place {
  unitId: string;
  asNamed: boolean;
}

export const statusChange = (id: string, from: AssetStatus, { status: to, disposedOn: date }: AssetRow): Intent[] =>
  to && to !== from ? [['asset status', id, { from, to, ...systemReason('imported'), ...(date && { date }) }]] : [];

export const asExtra = (own: AssetRow['own']) => (own.length > 0 ? Object.fromEntries(own) : undefined);

/** Remembers the row that makes an asset, and gives the handover that is to follow. */
export function noteNewAsset(id: string, unitId: string, reading: AssetReading): RowPlan['handover'] {
  const { values, unitName, merge, custodians } = reading;
  const { details, status, custodian: name } = values;
  const notes = values.notes || values.kept.length > 0 ? notesFor({ ...values, warnings: [] }) : undefined;
  merge.note(id, details);
  merge.note(id, { location: details.location && roomKey(details.location), status, notes });
  if (unitName) merge.note(id, { unitId, unitName });
  for (const [field, text] of values.own) merge.repeats(id, `extra.${field}`, text);
  if (!name || status === 'disposed') return undefined;
  const custodianId = custodians.idOf(name);
  merge.note(id, { custodianId, custodianName: name });
  if (custodians.holderOf({ unitId, custodianId: null }) === custodianId) return undefined;
  merge.noteOwed(id, 'custodianId', custodianId);
  return { assetId: id, custodianId };
}

function shown(field: string, value: string | number | boolean): string {
  if (field === 'valueCents') return asTypedNumber(centsAsDecimal(Number(value)), decimalMark());
  return field === 'condition' ? t(CONDITION_NAMES[value as Condition]) : String(value);
}

/** Lines that an import keeps are added to a person's notes, so notes that hold them all agree with the file. */
export function newNotes(asset: Pick<Asset, 'id' | 'notes'>, values: AssetRow, merge: RowMerge): string | undefined {
  const [file, merged] = [notesFor({ ...values, warnings: [] }), notesFor(values, asset.notes)];
  const now = oneLine(merged ?? '') === oneLine(asset.notes ?? '') ? file : asset.notes;
  return merge.takes(asset.id, { field: 'notes', label: () => t('Notes'), file, now }) ? merged : undefined;
}

function editsTo(asset: Asset, { values, merge }: AssetReading) {
  const { location: _room, ...details } = values.details;
  // Someone may have given the asset the whole paragraph as its name, and an export then holds it.
  const keepsName = !!values.wholeName && oneLine(asset.name) === values.wholeName;
  if (keepsName) details.name = undefined;
  const changes = merge.changes(asset, details, fieldLabel, shown);
  const notes = newNotes(asset, keepsName ? { ...values, kept: values.kept.slice(1) } : values, merge);
  const own = values.own.filter(([name, file]) =>
    merge.takes(asset.id, { field: `extra.${name}`, label: () => name, file, now: ownValue(asset, name) }),
  );
  return {
    changes: { ...changes, notes, extra: asExtra(own) },
    changed: [...Object.keys(changes).map(fieldLabel), ...(notes ? [t('Notes')] : []), ...own.map(([name]) => name)],
  };
}

/**
 * The unit that a row leaves a record in, and whether that is the one it names. A name that the file gave last time
 * too, and that no unit has now, is of a unit that has been renamed.
 */
export function unitAfter(
  record: { id: string; unitId: string },
  { unitName, merge, units }: Pick<AssetReading, 'unitName' | 'merge' | 'units'>,
  contested = false,
): Place | Message {
  const { id, unitId: now } = record;
  if (!unitName) return { unitId: now, asNamed: true };
  const known = units.known(unitName);
  const file = known ?? unitNameKey(unitName);
  if (merge.repeats(id, 'unitName', unitName) && !known && !merge.lastSaid(id, 'unitId', file))
    return { unitId: now, asNamed: merge.lastSaid(id, 'unitId', now) };
  const show = (unitId: string) => (unitId === file ? unitName : units.nameOf(unitId));
  if (!merge.takes(id, { field: 'unitId', label: () => t('Unit'), file, now, show, contested }))
    return { unitId: now, asNamed: file === now };
  const unit = units.find(unitName);
  if (isMessage(unit)) return unit;
  merge.note(id, { unitId: unit.id });
  return { unitId: unit.id, asNamed: true };
}

function handoverOf(asset: Asset, unitId: string, { values, merge, custodians }: AssetReading): RowPlan['handover'] {
  const [{ id }, name] = [asset, values.custodian];
  if (!name || asset.status === 'disposed' || asset.transferId) return undefined;
  const file = custodians.idOf(name);
  const namesFormer = merge.repeats(id, 'custodianName', name) && custodians.isNew(file);
  // The file meant somebody who has since been renamed or retired.
  if (namesFormer && custodians.storedIds.some((each) => merge.lastSaid(id, 'custodianId', each))) return undefined;
  const moves = unitId !== asset.unitId;
  const now = custodians.holderOf({ unitId, custodianId: moves ? null : asset.custodianId });
  const show = (custodianId: string) => custodians.nameOf(custodianId);
  if (moves && file !== now) merge.noteOwed(id, 'custodianId', file);
  else if (!merge.takes(id, { field: 'custodianId', label: () => t('Custodian'), file, now, show, storedLast: true }))
    return undefined;
  return { assetId: id, custodianId: file };
}

/** What a row changes of an asset that is there already, or why the row is left out. */
export function reviseAsset(asset: Asset, reading: AssetReading): AssetRevision | Message {
  const place = unitAfter(asset, reading, !!asset.loan);
  return isMessage(place) ? place : reviseAssetIn(place, asset, reading);
}

/** For an asset whose unit has been settled. */
export function reviseAssetIn({ unitId, asNamed }: Place, asset: Asset, reading: AssetReading): AssetRevision {
  const { values, merge, units } = reading;
  const { id, unitId: fromUnitId } = asset;
  const moves = unitId !== fromUnitId;
  const { changes, changed } = editsTo(asset, reading);

  // A row's room and custodian are those of the unit that it names.
  const location = asNamed ? values.details.location : undefined;
  const room = { field: 'location', label: () => t('Room'), file: location, now: asset.location, fold: roomKey };
  const changesRoom = !moves && merge.takes(id, room);
  if (changesRoom) changed.push(t('Room'));
  const intents: Intent[] = [];
  if (changed.length > 0) intents.push(['asset update', id, changesRoom ? { ...changes, location } : changes]);
  if (moves) {
    merge.note(id, { location: roomKey(location) });
    intents.push(['asset move', id, { fromUnitId, toUnitId: unitId, ...systemReason('imported'), location }]);
    changed.unshift(`${units.nameOf(fromUnitId)} → ${reading.unitName}`);
  }

  const takesStatus = merge.takes(id, {
    field: 'status',
    label: () => t('Status'),
    file: values.status,
    now: asset.status,
    show: (status) => t(ASSET_STATUS_NAMES[status]),
    contested: values.status === 'disposed' && !!asset.loan,
  });
  const status = takesStatus ? values.status : undefined;
  const handover = asNamed && status !== 'disposed' ? handoverOf(asset, unitId, reading) : undefined;
  if (handover) changed.push(t('Custodian'));
  if (status) {
    intents.push(...statusChange(id, asset.status, values));
    changed.push(t('Status: {status}', { status: ASSET_STATUS_NAMES[status] }));
  }
  return { intents, unitId, moves, changed, handover };
}
