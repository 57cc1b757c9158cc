import { t } from '../../language/translate';
import { fingerprint, packSaid, unpackSaid, type Said } from '../imports/said';
import { oneLine, type SheetOptions } from './sheet';

type Plain = string | number | boolean | null | undefined;

/** A change that a person made to a field, from the audit log. An own field is `extra.<name>`. */
export interface HandEdit {
  field: string;
  from: unknown;
  to: unknown;
  /** Milliseconds since 1970. */
  at: number;
}

/** What the server knows of a record's past. */
export interface Recalled {
  /** Packed. Undefined if no file has spoken of it. */
  said?: string;
  /** When a file first did, or 0 for a record from before that was kept. */
  since?: number;
  /** Oldest first. */
  edits: HandEdit[];
}

export type Recollection = Map<string, Recalled>;

/** A value on which a row and a person differ. */
export interface Difference {
  /** Names it in the `overwrite` option. */
  key: string;
  /** Under `conflicts` both have changed it. Under `outdated` the file says what it said before. */
  list: 'conflicts' | 'outdated';
  field: string;
  inApp: string;
  inFile: string;
  overwritten: boolean;
}

export interface Cell<Value extends Plain = Plain> {
  /** As the record and its audit entries name it. */
  field: string;
  label(): string;
  /** Undefined for a blank, which says nothing. */
  file: Value | undefined;
  now: Value | null;
  /** Words a value for the preview. */
  show?(value: NonNullable<Value>): string;
  /** Makes spellings of one value alike. */
  fold?(text: string): string;
  /** Taking it would end somebody's work, such as a loan. */
  contested?: boolean;
  /** It is stored after the rows, so an import that broke off may have noted it and not stored it. */
  storedLast?: boolean;
}

/** A step in what files have said of a record. */
export interface Saying {
  id: string;
  before: string | undefined;
  after: string;
}

const textOf = (value: unknown): string => oneLine(String(value ?? ''));
const owed = (field: string): string => `${field}.owed`;

/** The fingerprint of what files last said of a record's field. */
export const saidUnder = (past: Recollection, id: string, field: string): string | undefined =>
  unpackSaid(past.get(id)?.said ?? '').get(fingerprint(field));

/** Decides what one row may change: only what the file has changed since it was last imported, and nobody else has. */
export class RowMerge {
  readonly differences: Difference[] = [];
  private readonly said = new Map<string, Said>();

  constructor(
    private readonly past: Recollection,
    private readonly options: Pick<SheetOptions, 'overwrite'>,
    /** Where a record takes several rows, the one that is being read. */
    public row: number,
  ) {}

  /** Remembers what the row says of a record, with no question of taking it: a new record's values, say. */
  note(id: string, values: Record<string, Plain>): void {
    for (const field in values) if (values[field] !== undefined) this.swap(id, field, textOf(values[field]));
  }

  /** Like `note`, for a value that is stored after the rows. */
  noteOwed(id: string, field: string, value: string): void {
    this.note(id, { [field]: value, [owed(field)]: value });
  }

  /** Whether this is what a file last said. */
  lastSaid(id: string, field: string, value: Plain): boolean {
    return this.saidOf(id).get(fingerprint(field)) === fingerprint(textOf(value));
  }

  /** Remembers a value, and tells whether the file said the same last time. */
  repeats(id: string, field: string, value: Plain): boolean {
    return this.swap(id, field, textOf(value)) === fingerprint(textOf(value));
  }

  /** Remembers a cell, and tells whether its value is to be written. */
  takes<Value extends Plain>(id: string, cell: Cell<Value>): boolean {
    const { field, fold = String, storedLast } = cell;
    if (cell.file === undefined) return false;
    const [file, now] = [fold(textOf(cell.file)), fold(textOf(cell.now))];
    const last = this.swap(id, field, file);
    if (file === now) return false;

    const { since = Infinity, edits: all = [] } = this.past.get(id) ?? {};
    const edits = all.filter((edit) => edit.field === field);
    const standing = fold(textOf(edits.at(-1)?.to)) === now ? edits : [];
    const editedSince = last ? last !== fingerprint(now) : standing.some(({ at }) => at >= since);
    // A value that a person has replaced comes from an older file, whatever newer ones have said in between.
    const replaced = standing.some(({ from }) => fold(textOf(from)) === file);
    const unstored =
      storedLast && !!last && edits.length === 0 && this.saidOf(id).get(fingerprint(owed(field))) === last;
    const taken =
      unstored ||
      (last === fingerprint(file)
        ? this.overrules('outdated', cell)
        : !(editedSince || replaced || cell.contested) || this.overrules('conflicts', cell));
    if (taken && storedLast) this.swap(id, owed(field), file);
    return taken;
  }

  /** Whether to make what the row lists. If a file listed it before and it is not there, somebody has deleted it. */
  makes(id: string, field: string, isThere: boolean, label: () => string): boolean {
    const show = (there: boolean) => (there ? t('yes') : t('no'));
    return this.takes(id, { field, label, file: true, now: isThere, show });
  }

  /** Of these plain values, those that are to be written to the record. */
  changes<Values extends Record<string, Plain>>(
    record: { id: string } & Record<keyof Values, Plain>,
    values: Values,
    labelOf: (field: string) => string,
    show?: (field: string, value: NonNullable<Plain>) => string,
  ): Partial<Values> {
    const taken: Partial<Values> = {};
    for (const field in values) {
      const cell: Cell = {
        field,
        file: values[field],
        now: record[field],
        label: () => labelOf(field),
        show: show && ((value) => show(field, value)),
      };
      if (this.takes(record.id, cell)) taken[field] = values[field];
    }
    return taken;
  }

  /** What the row's plan carries: the differences to list, and what is to be remembered once it is stored. */
  outcome(): { differences: Difference[]; sayings: Saying[] } {
    const sayings: Saying[] = [];
    for (const [id, said] of this.said) {
      const recalled = this.past.get(id) ?? { edits: [] };
      const [before, after] = [recalled.said, packSaid(said)];
      if (after !== before) sayings.push({ id, before, after });
      // A later row may speak of the same record.
      recalled.said = after;
      this.past.set(id, recalled);
    }
    return { differences: this.differences, sayings };
  }

  private overrules<Value extends Plain>(list: Difference['list'], cell: Cell<Value>): boolean {
    const { overwrite = {} } = this.options;
    const key = `${this.row}:${cell.field}`;
    const overwritten = overwrite[key] ?? overwrite[list] ?? false;
    const shown = (value: Value | null | undefined) => (value == null ? '' : (cell.show?.(value) ?? String(value)));
    this.differences.push({
      key,
      list,
      field: cell.label(),
      inApp: shown(cell.now),
      inFile: shown(cell.file),
      overwritten,
    });
    return overwritten;
  }

  private saidOf(id: string): Said {
    let said = this.said.get(id);
    if (!said) this.said.set(id, (said = unpackSaid(this.past.get(id)?.said ?? '')));
    return said;
  }

  private swap(id: string, field: string, text: string): string | undefined {
    const [said, key] = [this.saidOf(id), fingerprint(field)];
    const last = said.get(key);
    said.set(key, fingerprint(text));
    return last;
  }
}
