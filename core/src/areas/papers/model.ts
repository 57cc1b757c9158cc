import type { PrintedDocument } from '../../documents/printed-document';
import type { Signature } from '../../documents/signature';
import type { Cell, Table } from '../../documents/table';
import { coded } from '../../language/message';
import { NOT_ON_HOME } from '../../records/entities';
import type { EntityTable, Stamped } from '../../records/types';
import type { Instant } from '../../values/dates';

export const PAPER_KINDS = ['handover', 'transfer', 'stocktake', 'writeOff'] as const;
export type PaperKind = (typeof PAPER_KINDS)[number];

/** A document in finished words, which no longer depends on any record. */
export interface FrozenDocument extends Pick<PrintedDocument, 'title' | 'subtitle' | 'facts' | 'wording'> {
  tables: (Omit<Table, 'rows'> & { rows: (readonly Cell[])[] })[];
  /** The caption of each line to sign on. */
  parties: string[];
  issuer: { name: string; currency: string; timeZone: string };
  /** The language, with the country whose figures and dates it was written in. */
  locale: string;
}

export interface PaperSignature extends Signature {
  /** Which of the document's `parties` signed. */
  party: number;
  at: Instant;
  /** The member who took it, on their device. */
  userId: string;
}

/** A record's document as it stood at its first signature or scan. It has that record's id, and only gains signatures. */
export interface Paper extends Stamped {
  kind: PaperKind;
  sourceId: string;
  fixedAt: Instant;
  document: FrozenDocument;
  crestId: string | null;
  signatures: PaperSignature[];
}

/** One version of the crest, or of the wording for a kind of paper. Versions are never edited, so papers can cite them. */
export interface Letterhead extends Stamped {
  part: 'crest' | PaperKind;
  /** A `data:` address, so that it reaches every device with the records. */
  image: string | null;
  text: string | null;
}

export interface PaperRecords {
  letterhead: Letterhead;
  paper: Paper;
}

export const paperEntities: EntityTable<PaperRecords> = {
  letterhead: { name: coded('entity.letterhead', 'Letterhead'), onHome: NOT_ON_HOME, personal: ['image'] },
  paper: {
    name: coded('entity.paper', 'Signed paper'),
    onHome: NOT_ON_HOME,
    parents: [{ field: 'sourceId', typeField: 'kind', entities: PAPER_KINDS }],
    personal: ['document', 'signatures'],
    window: { follows: 'details' },
  },
};
