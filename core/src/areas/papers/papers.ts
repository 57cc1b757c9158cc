import type { PrintedDocument } from '../../documents/printed-document';
import { dateAndTime } from '../../language/formats';
import { spokenLanguage } from '../../language/language';
import { t } from '../../language/translate';
import type { Reader, Records } from '../../records/types';
import type { Instant } from '../../values/dates';
import { compareKeys } from '../../values/text';
import { attachmentName, attachmentsOf } from '../attachments/attachments-of';
import type { Organisation } from '../organisation/model';
import { userName } from '../organisation/names';
import type { PaperEvent } from './events';
import { kindOfPaper } from './kinds';
import { letterheadOf } from './letterhead';
import type { FrozenDocument, Paper, PaperKind } from './model';

export const partiesOf = ({ signatures = [] }: PrintedDocument): string[] =>
  signatures.map((line) => (typeof line === 'string' ? line : line.caption));

export function frozenDocument(document: PrintedDocument, { name, currency, timeZone }: Organisation): FrozenDocument {
  const { title, subtitle, facts, wording, tables } = document;
  return {
    title,
    subtitle,
    facts,
    wording,
    tables: tables.map((table) => ({ ...table, rows: table.rows.slice() })),
    parties: partiesOf(document),
    issuer: { name, currency, timeZone },
    locale: spokenLanguage().locale,
  };
}

const lineByHand = (party: string): string => t('{party}: name, date and signature', { party });

/** What a record's paper says until it is signed. */
export function draftOf<Kind extends PaperKind>(
  db: Reader,
  kind: Kind,
  source: Records[Kind],
  organisation: Organisation,
): PrintedDocument {
  const document = kindOfPaper(kind).document(db, source, organisation, null);
  return { ...document, wording: letterheadOf(db, kind)?.text, signatures: partiesOf(document).map(lineByHand) };
}

/** The part of a payload that tells the server which crest, wording and language the signer had before them. */
export const paperAsSeen = (db: Reader, kind: PaperKind, locale: string | undefined) => ({
  kind,
  locale,
  crestId: letterheadOf(db, 'crest')?.id ?? null,
  wordingId: letterheadOf(db, kind)?.id ?? null,
});

/** What has happened since the paper was fixed, oldest first. */
export function eventsSince(db: Reader, { kind, sourceId, fixedAt }: Paper): PaperEvent[] {
  const source = db.get(kind, sourceId);
  const events = source ? kindOfPaper(kind).events(db, source) : [];
  return events.filter(({ at }) => at > fixedAt).sort((a, b) => compareKeys(a.at, b.at));
}

/** A signed paper for printing. The language being spoken must be the paper's own. */
export function signedDocument(db: Reader, paper: Paper): PrintedDocument {
  const { parties, issuer, locale: _, ...words } = paper.document;
  const time = (at: Instant) => dateAndTime(at, issuer.timeZone);
  const scans = attachmentsOf(db, paper.id).map((scan): PaperEvent => ({
    at: scan.createdAt,
    userId: scan.createdBy,
    what: t('Signed copy attached'),
    detail: attachmentName(scan),
  }));
  const later = [...scans, ...eventsSince(db, paper)].sort((a, b) => compareKeys(a.at, b.at));
  return {
    ...words,
    crest: db.get('letterhead', paper.crestId)?.image ?? null,
    signatures: parties.flatMap((caption, party): NonNullable<PrintedDocument['signatures']> => {
      const signed = paper.signatures.filter((each) => each.party === party);
      return signed.length > 0
        ? signed.map((signature) => ({ caption: `${caption} · ${time(signature.at)}`, signature }))
        : [lineByHand(caption)];
    }),
    annex:
      later.length > 0
        ? {
            title: t('Since then (not part of the signed paper)'),
            columns: [{ title: t('When') }, { title: t('Who') }, { title: t('What') }, { title: t('Note') }],
            rows: later.map(({ at, userId, what, detail }) => [time(at), userId && userName(db, userId), what, detail]),
          }
        : undefined,
  };
}
