import { coded, type Message } from '../../language/message';
import type { CalendarDate } from '../../values/dates';
import { derivedId } from '../../values/ids';
import { toCents } from '../../values/money';
import { foldText } from '../../values/text';
import type { AssetField, AssetStatus } from '../assets/model';
import { LONGEST_ASSET_TEXT, MAX_OWN_FIELDS, ownFieldKey, ownFieldNamed } from '../assets/own-fields';
import { tooLong, type ListedRow, type ReadList, type UnreadCell } from './read-list';
import { quoted } from './sheet';
import type { StateWords } from './status-words';

/** What the register takes in each field. */
const LONGEST = {
  category: 120,
  location: 200,
  serial: 120,
  brand: 300,
  model: 300,
  supplier: 300,
  custodian: 120,
  manufacturer: 120,
  capacity: 120,
};
const LONGEST_WHOLE_NAME = 500;
const SHORT_NAME = 120;

/** Up to the last clause or word that fits. */
export function shortened(name: string): string {
  const start = name.slice(0, SHORT_NAME);
  const end = [start.search(/[,;.:] [^,;.:]*$/), start.lastIndexOf(' ')].find((at) => at > SHORT_NAME / 4);
  return `${end ? start.slice(0, end) : [...start].slice(0, -1).join('')}…`;
}

/** Gives each row a tag that follows from what it says, so that importing the file again adds nothing. */
export function tagMaker(): (row: ListedRow) => string {
  const seen = new Map<string, number>();
  return ({ cells: { name, model, unit, location, serial } }) => {
    const likeness = foldText([name, model, unit, location, serial].join('\n'));
    const count = (seen.get(likeness) ?? 0) + 1;
    seen.set(likeness, count);
    const digits = parseInt(derivedId('importedTag', likeness, count).slice(-10), 16);
    return `N-${digits.toString(36).toUpperCase().padStart(8, '0')}`;
  };
}

/** The own field for each kept column. A column that can't have one to itself goes into the notes. */
function ownFieldNames(headings: readonly string[], fields: readonly AssetField[]): (string | undefined)[] {
  const used = new Set<string>();
  let room = MAX_OWN_FIELDS - fields.length;
  return headings.map((heading) => {
    const known = ownFieldNamed(fields, heading)?.name;
    const key = ownFieldKey(known ?? heading);
    if (used.has(key) || heading === '__proto__' || (!known && room-- <= 0)) return undefined;
    used.add(key);
    return known ?? heading;
  });
}

interface Register {
  list: ReadList;
  words: StateWords;
  fields: readonly AssetField[];
  today: CalendarDate;
}

export type AssetRow = ReturnType<ReturnType<typeof assetRowReader>>;

/** Turns a row's cells into an asset's values. What has no place among them is `kept` as lines for its notes. */
export function assetRowReader({ list, words, fields, today }: Register) {
  const ownHeadings = list.ownFields.filter(({ kept }) => kept).map(({ heading }) => heading);
  const ownNames = ownFieldNames(ownHeadings, fields);
  const headingOf = (field: string) => list.layout.columns[field] ?? field;

  return (row: ListedRow) => {
    const cells = { ...row.cells };
    const unread: UnreadCell[] = [...(row.unread ?? [])];
    const setAside = (field: string, why: (cell: Record<'text' | 'heading', string>) => Message) => {
      const text = cells[field] ?? '';
      unread.push({ field, text, why: why({ text: quoted(text), heading: quoted(headingOf(field)) }) });
      cells[field] = undefined;
    };
    for (const [field, longest] of Object.entries(LONGEST)) {
      if ((cells[field]?.length ?? 0) > longest) setAside(field, tooLong);
    }

    const condition = words.condition(cells.condition);
    if (cells.condition && !condition)
      setAside('condition', (cell) => coded('row.notCondition', '{text} under {heading} is not a condition', cell));
    const { disposedOn, acquiredAt = '' } = cells;
    let status: AssetStatus | undefined = words.status(cells.status);
    if (disposedOn && (disposedOn > today || disposedOn < acquiredAt || (cells.status && status !== 'disposed')))
      setAside('disposedOn', (cell) =>
        coded('row.notDisposal', "{text} under {heading} does not fit the asset's status or dates", cell),
      );
    else if (disposedOn) status = 'disposed';

    const whole = cells.name && cells.name.length > LONGEST_WHOLE_NAME ? cells.name : undefined;
    const kept = [...(whole ? [whole] : []), ...unread.map(({ field, text }) => `${headingOf(field)}: ${text}`)];
    const own: [string, string][] = [];
    row.own?.forEach((text, at) => {
      const name = ownNames[at];
      if (text && name && text.length <= LONGEST_ASSET_TEXT) own.push([name, text]);
      else if (text) kept.push(`${ownHeadings[at]}: ${text}`);
    });
    const { category, location, serial, brand, model, supplier, value } = cells;
    return {
      details: {
        name: whole ? shortened(whole) : cells.name,
        ...{ category, location, serial, brand, model, supplier },
        acquiredAt: cells.acquiredAt,
        valueCents: value === undefined ? undefined : toCents(value),
        condition: condition ?? words.conditionAsStatus(cells.status),
      },
      ofEquipment: { manufacturer: cells.manufacturer, capacity: cells.capacity },
      wholeName: whole,
      notes: cells.notes,
      kept,
      own,
      status,
      disposedOn: cells.disposedOn,
      custodian: cells.custodian,
      warnings: unread.map(({ why }) => why),
    };
  };
}

/** The file's notes or else the asset's, followed by the kept lines that they lack. */
export function notesFor({ notes, kept, warnings }: AssetRow, before: string | null = null): string | undefined {
  const start = notes ?? before ?? '';
  const text = [start, ...kept.filter((line) => !start.includes(line))].filter(Boolean).join('\n');
  if (text.length <= LONGEST_ASSET_TEXT) return text || undefined;
  warnings.push(
    coded('row.notesCut', 'Its notes are cut off after {limit, number} characters', { limit: LONGEST_ASSET_TEXT }),
  );
  return text.slice(0, LONGEST_ASSET_TEXT).replace(/\p{Surrogate}$/u, '');
}
