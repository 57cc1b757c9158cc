import { draftOf, kindOfPaper, signedDocument, type PaperKind, type Records } from '@fmm/core';
import type { Paper } from '../useDocuments';
import { useOrganisation, useRecords } from '../useRecords';

/** A record's paper: the signed one if there is one, and otherwise the record as it stands. */
export function usePaper<Kind extends PaperKind>(kind: Kind, source: Records[Kind]) {
  const db = useRecords();
  const organisation = useOrganisation();
  const signed = db.get('paper', source.id);
  const { roles, obstacle } = kindOfPaper(kind);
  const printable: Paper = signed
    ? { make: () => signedDocument(db, signed), fixed: signed.document }
    : () => draftOf(db, kind, source, organisation);
  return { signed, printable, maySign: roles.includes(db.actor.role) && !obstacle?.(source) };
}
