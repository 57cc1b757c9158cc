import { t } from '../../language/translate';
import { ROLES, seesEveryUnit, type Role } from '../../records/roles';
import type { Reader } from '../../records/types';
import { problemWith } from '../../values/check';
import { foldText } from '../../values/text';
import { hasAddress, type PeopleList } from '../spreadsheets/read-people';
import { oneLine, quoted, type SheetLayout, type SheetOptions } from '../spreadsheets/sheet';
import type { Unit } from './model';
import { unitNameKey } from './units';
import { emailKey, inviteUser } from './users';

export interface ListedPerson {
  row: number;
  email: string;
  displayName: string | null;
  role: Role;
  unitIds: string[];
}

/** What a list of people comes to. Every row is in one of the three lists. */
export interface InvitationPlan {
  layout: SheetLayout | null;
  people: ListedPerson[];
  /** Members and invitations that are here already. A list changes nothing about them. */
  known: { row: number; email: string }[];
  problems: { row: number; reason: string }[];
  /** Whether some row names no role, or no unit for a role that needs one. `defaultRole` and `defaultUnitId` fill in. */
  lacks: { role: boolean; unit: boolean };
}

export interface InvitationReport extends InvitationPlan {
  committed: boolean;
}

// Whole words only: an "administrative assistant" must not become an administrator.
const ROLE_WORDS: Record<Role, RegExp> = {
  admin: /^(admin|administrator|administradora?)s?$/,
  manager: /^(manager|gestora?|gerente)s?$/,
  technician: /^(technician|tech|tecnic[oa])s?$/,
  driver: /^(driver|operator|driver ?\/ ?operator|motorista|conductora?|condutora?|chofer|operadora?)s?$/,
  viewer: /^(viewer|read[ -]?only|reader|leitora?|lectora?|visualizadora?|consulta)s?$/,
};
const EVERY_UNIT = /^(all|all units|todas|todas (as|las) (unidades|sedes))$/;
const BETWEEN_UNITS = /([,;|/+&\n]| and | e | y )/i;
const NAMED_ADDRESS = /^([^<>]*)<([^<>]*)>$/;

const roleCalled = (text: string): Role | undefined => {
  const word = foldText(text).replace(/ ?\(a\)$/, '');
  return ROLES.find((role) => ROLE_WORDS[role].test(word));
};

type UnitReader = (text: string) => { units: Unit[]; unknown?: string };

/** A name can itself hold a comma or an "and", so the longest run of parts that names a unit is taken. */
function unitReader(all: readonly Unit[]): UnitReader {
  const keyOf = (name: string) => unitNameKey(name).replace(/ ?([,;|/+&]) ?/g, '$1');
  const byKey = new Map(all.map((unit) => [keyOf(unit.name), unit]));
  const mostParts = Math.max(1, ...all.map(({ name }) => name.split(BETWEEN_UNITS).length));
  return (text) => {
    if (!byKey.has(keyOf(text)) && EVERY_UNIT.test(keyOf(text)))
      return { units: all.filter((unit) => !unit.archivedAt) };
    const parts = text.split(BETWEEN_UNITS);
    const units: Unit[] = [];
    for (let start = 0; start < parts.length;) {
      const unitUpTo = (end: number) => byKey.get(keyOf(parts.slice(start, end).join('')));
      let end = Math.min(parts.length, start + mostParts);
      while (end > start + 1 && !unitUpTo(end)) end -= 2;
      const [unit, name] = [unitUpTo(end), parts[start]?.trim()];
      if (unit) units.push(unit);
      else if (name) return { units, unknown: name };
      start = end + 1;
    }
    return { units };
  };
}

interface RowTexts {
  address: string;
  name: string;
  role: string;
  units: string;
}

const joined = (texts: (string | undefined)[], by: string): string => texts.filter(Boolean).join(by);

function byHeader({ places, width }: PeopleList): (cells: string[]) => RowTexts {
  return (cells) => {
    const at = (field: string) => cells[places[field] ?? -1] ?? '';
    // Units that were typed with commas between them run past the last heading.
    const overflow = places.units === width - 1 ? cells.slice(width) : [];
    const name = joined([at('name'), at('surname')], ' ');
    return { address: at('email'), name, role: at('role'), units: joined([at('units'), ...overflow], ', ') };
  };
}

/** Without a header each cell is taken for what it says. One that says nothing known goes with the rest of its column. */
function byContent({ rows }: PeopleList, readUnits: UnitReader): (cells: string[]) => RowTexts {
  const kindOf = (text: string): keyof RowTexts | undefined =>
    hasAddress(text) ? 'address' : roleCalled(text) ? 'role' : readUnits(text).units[0] && 'units';
  const columns: (keyof RowTexts | undefined)[] = [];
  for (const { cells } of rows.filter((row) => row.cells.some(hasAddress))) {
    cells.forEach((text, place) => (columns[place] ??= text ? kindOf(text) : undefined));
  }
  return (cells) => {
    const texts: Record<keyof RowTexts, string[]> = { address: [], name: [], role: [], units: [] };
    const own = cells.map((text) => text && kindOf(text));
    cells.forEach((text, place) => {
      const column = columns[place];
      const open = column && (column === 'units' || !own.includes(column)) ? column : undefined;
      const followsAccess = texts.role.length + texts.units.length > 0 && texts.address.length > 0;
      if (text) texts[own[place] || open || (followsAccess ? 'units' : 'name')].push(text);
    });
    const { address, name, role, units } = texts;
    return {
      address: joined(address, ' '),
      name: joined(name, ' '),
      role: joined(role, ', '),
      units: joined(units, ', '),
    };
  };
}

function personIn({ address, name }: RowTexts): Pick<ListedPerson, 'email' | 'displayName'> {
  const bare = address.replace(/^mailto:|[,;.]$/gi, '');
  const [, before = '', email = bare] = NAMED_ADDRESS.exec(bare) ?? [];
  return { email: emailKey(email), displayName: oneLine(name) || before.trim().replace(/^["']|["']$/g, '') || null };
}

/** Decides, row by row, whom a list invites. It guesses no role and makes no unit. */
export function planInvitations(db: Reader, list: PeopleList, options: SheetOptions): InvitationPlan {
  const readUnits = unitReader(db.all('unit'));
  const textsOf = list.layout ? byHeader(list) : byContent(list, readUnits);
  const here = new Set(db.all('user').flatMap((user) => (user.leftAt ? [] : [user.email])));
  const rowOf = new Map<string, number>();
  const lacks = { role: false, unit: false };
  const plan: InvitationPlan = { layout: list.layout, people: [], known: [], problems: [], lacks };

  function place(row: number, texts: RowTexts): string | undefined {
    const { email, displayName } = personIn(texts);
    if (!email) return t('It has no e-mail address');
    if (problemWith(inviteUser.payload, { email, role: 'viewer' }) || /[,;<>]/.test(email))
      return t('{text} is not one e-mail address', { text: quoted(texts.address) });
    if (here.has(email)) return void plan.known.push({ row, email });
    const earlier = rowOf.get(email);
    if (earlier !== undefined) return t('{email} is also in row {row}', { email, row: earlier });
    lacks.role ||= !texts.role;
    const role = texts.role ? roleCalled(texts.role) : options.defaultRole;
    if (!role && !texts.role) return t('{email} has no role', { email });
    if (!role)
      return t('{text} is not a role. Write Administrator, Manager, Technician, Driver or Viewer.', {
        text: quoted(texts.role),
      });
    const { units, unknown } = readUnits(seesEveryUnit(role) ? '' : texts.units);
    if (unknown) return t('There is no unit called {name}', { name: quoted(unknown) });
    const archived = units.find((unit) => unit.archivedAt);
    if (archived) return t('{unit} is archived', { unit: archived.name });
    const unitless = !seesEveryUnit(role) && units.length === 0;
    lacks.unit ||= unitless;
    const unitIds =
      unitless && options.defaultUnitId ? [options.defaultUnitId] : [...new Set(units.map(({ id }) => id))];
    const problem = problemWith(inviteUser.payload, { email, displayName, role, unitIds });
    if (problem) return t(problem);
    rowOf.set(email, row);
    plan.people.push({ row, email, displayName, role, unitIds });
    return undefined;
  }

  for (const { row, cells } of list.rows) {
    const reason = place(row, textsOf(cells));
    if (reason) plan.problems.push({ row, reason });
  }
  return plan;
}
