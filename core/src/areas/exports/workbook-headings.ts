import { phrase, type Message } from '../../language/message';
import { t } from '../../language/translate';
import { FIELD_NAMES } from '../describing/field-names';

/** Fields that screens leave unsaid, but that someone who takes the records elsewhere needs. */
const MORE_NAMES: Readonly<Partial<Record<string, Message>>> = {
  anchorDate: phrase('Dates count from'),
  awaitsReading: phrase('Awaits a first reading'),
  becameId: phrase('Merged into'),
  countsFrom: phrase('Compliance counts from'),
  createdAt: phrase('Created on'),
  createdBy: phrase('Created by'),
  departures: phrase('Earlier units'),
  disposal: phrase('Disposal'),
  drawing: phrase('File'),
  dueMeter: phrase('Due at reading'),
  dueOn: phrase('Due date'),
  fileKey: phrase('File'),
  handoverId: phrase('Handover'),
  id: phrase('Id'),
  imported: phrase('From an import'),
  meterNumber: phrase('Meters replaced before'),
  meterReadAt: phrase('Date read'),
  meterReplacements: phrase('Meters replaced'),
  movedAt: phrase('When'),
  newUnits: phrase('Units last given'),
  onTime: phrase('On time'),
  onTimeMeter: phrase('On time up to reading'),
  onTimeUntil: phrase('On time until'),
  openedAt: phrase('Opened on'),
  orderId: phrase('Work order'),
  pastStatuses: phrase('Earlier statuses'),
  pastUnits: phrase('Earlier units'),
  position: phrase('Place in order'),
  qrValue: phrase('QR code'),
  recordId: phrase('Maintenance record'),
  renamed: phrase('Room renamed'),
  renamedAt: phrase('Renamed on'),
  replacedKm: phrase('Km added for a replaced odometer'),
  restoredAt: phrase('Restored on'),
  reversesId: phrase('Reverses'),
  roundId: phrase('Round'),
  rule: phrase('Rule'),
  scheduledFor: phrase('Scheduled for'),
  settledAt: phrase('Settled on'),
  settledBy: phrase('Settled by'),
  settledWithId: phrase('Settled with'),
  since: phrase('Since'),
  sourceId: phrase('Record'),
  step: phrase('Place in order'),
  to: phrase('Changed to'),
  toCustodianId: phrase('Custodian'),
  until: phrase('Until'),
  updatedAt: phrase('Last changed'),
  visitId: phrase("Contractor's visit"),
};

/** What the engine keeps for itself: marks, keys to search by, and what an undo would put back. */
const BOOKKEEPING =
  /^(orgId|version|statusMark|deactivations|unpaddedTag|assetVersion|lastMovementId|briefChangedAt|positionBefore|starterName|stepId|prior\w+|(?!file)\w+Keys?)$/;

/** `besides` are the fields around it. The code and parameters of stored words are shown as those words. */
export function isExported(field: string, besides: readonly string[]): boolean {
  const worded = field.replace(/(Code|Params)$/, '');
  return !BOOKKEEPING.test(field) && (worded === field || !besides.includes(worded));
}

/** A field that nobody has named goes under its own name, so nothing is lost. */
export function exportHeading(field: string): string {
  const name = [FIELD_NAMES, MORE_NAMES].find((names) => Object.hasOwn(names, field))?.[field];
  return name ? t(name) : field;
}

/** Gives each name as it is, or with a number if it has been given before in any letter case. */
export function distinctNames(): (name: string) => string {
  const taken = new Set<string>();
  return (name) => {
    let distinct = name;
    for (let count = 2; taken.has(distinct.toLowerCase()); count++) distinct = `${name} ${count}`;
    taken.add(distinct.toLowerCase());
    return distinct;
  };
}
