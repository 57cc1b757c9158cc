import type { PrintedDocument } from '../../documents/printed-document';
import type { Table } from '../../documents/table';
import { dateAndTime, longDate } from '../../language/formats';
import { t } from '../../language/translate';
import { seesEveryUnit } from '../../records/roles';
import type { Actor, Reader } from '../../records/types';
import { groupBy } from '../../values/collections';
import type { CalendarDate } from '../../values/dates';
import { sumOf } from '../../values/money';
import { byTitle, compareText } from '../../values/text';
import { leftOutTable } from '../assets/left-out-table';
import { assetCount, CONDITION_NAMES } from '../assets/model';
import { unitName, unitsOfUser, userName } from '../organisation/names';
import { handoverLine } from './hand-over';
import { assetsHeldBy, unitsHeadedBy } from './holdings';
import type { Custodian, Handover, HandoverLine } from './model';
import { handoverTitle, partyLabel } from './names';

type Fact = readonly [label: string, value: string];

const factIf = (label: string, value: string | null): Fact[] => (value ? [[label, value]] : []);

/** A table for each unit, in the order in which someone would walk its rooms. */
function unitTables(db: Reader, lines: readonly HandoverLine[]): Table[] {
  return [...groupBy(lines, ({ unitId }) => unitId)]
    .map(([unitId, own]) => ({
      title: unitName(db, unitId),
      columns: [
        ...[t('Tag'), t('Asset'), t('Serial number'), t('Room'), t('Condition')].map((title) => ({ title })),
        { title: t('Value'), kind: 'money' as const },
      ],
      rows: own
        .sort((a, b) => compareText(a.location ?? '', b.location ?? '') || compareText(a.tag, b.tag))
        .map(({ tag, name, serial, location, condition, valueCents }) => [
          tag,
          name,
          serial,
          location,
          condition && t(CONDITION_NAMES[condition]),
          valueCents,
        ]),
      totals: [t('Total'), assetCount(own.length), null, null, null, sumOf(own, ({ valueCents }) => valueCents)],
    }))
    .sort(byTitle);
}

/** The paper by which someone comes to answer for assets. */
export function custodyDocument(db: Reader, handover: Handover, timeZone: string): PrintedDocument {
  const { receiver, giver, headOfUnitIds, lines, leftOut } = handover;
  const notHandedOver = leftOutTable(t('Not handed over'), leftOut);
  return {
    title: handoverTitle(handover),
    subtitle: assetCount(lines.length),
    facts: [
      [t('Custodian'), partyLabel(receiver)],
      ...factIf(t('Previous custodian'), giver && partyLabel(giver)),
      [t('Date'), dateAndTime(handover.createdAt, timeZone)],
      [t('Done by'), userName(db, handover.createdBy)],
      ...factIf(t('Head of'), headOfUnitIds.map((id) => unitName(db, id)).join(', ')),
      ...factIf(t('Note'), handover.note),
    ],
    tables: [...unitTables(db, lines), ...(leftOut.length > 0 ? [notHandedOver] : [])],
    // The receiver comes first, so that their place is the same whether or not the server finds a giver.
    signatures: [
      t('Received by {name}', { name: receiver.name }),
      ...(giver ? [t('Handed over by {name}', { name: giver.name })] : []),
    ],
  };
}

/** What someone answers for today. It says so if its `reader` sees only some units. */
export function holdingsDocument(
  db: Reader,
  custodian: Custodian,
  today: CalendarDate,
  reader: Actor,
): PrintedDocument {
  const lines = assetsHeldBy(db, custodian.id).map(handoverLine);
  const headed = unitsHeadedBy(db, custodian.id).map(({ name }) => name);
  return {
    title: t('Assets held by {name}', { name: custodian.name }),
    subtitle: assetCount(lines.length),
    facts: [
      [t('Custodian'), partyLabel(custodian)],
      [t('Date'), longDate(today)],
      ...factIf(t('Head of'), headed.join(', ')),
      ...factIf(t('Only in'), seesEveryUnit(reader.role) ? null : unitsOfUser(db, reader)),
    ],
    tables: unitTables(db, lines),
    signatures: [t('Confirmed by {name}: date and signature', { name: custodian.name })],
  };
}
