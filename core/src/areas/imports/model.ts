import { coded } from '../../language/message';
import { NOT_ON_HOME } from '../../records/entities';
import { MANAGERS } from '../../records/roles';
import type { EntityTable, Stamped } from '../../records/types';
import type { Instant } from '../../values/dates';
import type { Undoable } from './traces';

/** An import that changed something. Only the server keeps these. */
export interface PastImport {
  number: number;
  /** The last part of the route that it was sent to. */
  kind: string;
  fileName: string;
  userId: string;
  at: Instant;
  created: number;
  updated: number;
  moved: number;
  /** Null while it runs, and if it broke off. */
  finishedAt: Instant | null;
  undoneAt: Instant | null;
  undoneBy: string | null;
}

export interface PastImports {
  imports: PastImport[];
  /** Asks for the next page. Null on the last. */
  before: number | null;
}

/** What undoing an import would do, or has done. */
export interface UndoReport {
  import: PastImport;
  committed: boolean;
  /** By entity. A unit or custodian that a remaining asset's history names is archived or retired instead. */
  removed: Partial<Record<Undoable, number>>;
  /** By entity, the records whose changes go back. */
  restored: Partial<Record<Undoable, number>>;
  /** How many records stay, wholly or in part, and the first few of them. */
  staying: number;
  stays: { entity: Undoable; id: string; label: string; reason: string; code: string }[];
}

/** What was answered for files with certain headings, or about status words in any file. */
interface ImportMemory extends Stamped {
  /** Import options, as JSON: their keys are a file's own headings and words. */
  answers: string;
}

export interface ImportRecords {
  importMemory: ImportMemory;
}

export const importEntities: EntityTable<ImportRecords> = {
  importMemory: {
    name: coded('entity.importMemory', 'Answers to an import'),
    onHome: NOT_ON_HOME,
    audience: ({ role }) => MANAGERS.includes(role),
  },
};
