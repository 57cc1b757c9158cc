import type { PrintedDocument } from '../../documents/printed-document';
import { coded, phrase, type Message } from '../../language/message';
import { MAINTAINERS, MANAGERS, type Role } from '../../records/roles';
import type { Reader, Records } from '../../records/types';
import type { Instant } from '../../values/dates';
import { transferDocument } from '../assets/transfer-document';
import { custodyDocument } from '../custody/handover-document';
import type { Organisation } from '../organisation/model';
import { userName } from '../organisation/names';
import { countDocument } from '../stocktakes/count-document';
import { writeOffDocument } from '../write-offs/write-off-document';
import { countEvents, handoverEvents, transferEvents, writeOffEvents, type PaperEvent } from './events';
import type { PaperKind } from './model';

interface KindOfPaper<Source> {
  name: Message;
  /** Who may take a signature or attach a scan. */
  roles: readonly Role[];
  /** Why it can't be signed yet. */
  obstacle?(source: Source): Message | null;
  /** A signature made offline may arrive after later changes. `at` is when it was made. */
  document(db: Reader, source: Source, organisation: Organisation, at: Instant | null): PrintedDocument;
  /** Who is expected to sign on each line, where that is known. */
  signers(db: Reader, source: Source, me: string): (string | null)[];
  events(db: Reader, source: Source): PaperEvent[];
}

const upTo = <Step extends { at: Instant }>(time: Instant | null, steps: Step[]): Step[] =>
  steps.filter(({ at }) => !time || at <= time);

/** Whoever entered a step may not be who signs for it, and a wrong name could never be taken off. */
const nameIfMine = (db: Reader, userId: string | null | undefined, me: string) =>
  userId === me ? userName(db, me) : null;

const KINDS: { [Kind in PaperKind]: KindOfPaper<Records[Kind]> } = {
  handover: {
    name: coded('entity.handover', 'Handover'),
    roles: MAINTAINERS,
    document: (db, handover, { timeZone }) => custodyDocument(db, handover, timeZone),
    signers: (_db, { giver, receiver }) => [receiver.name, giver?.name ?? null],
    events: handoverEvents,
  },
  transfer: {
    name: phrase('Transfer'),
    roles: MAINTAINERS,
    document: (db, transfer, { timeZone }, at) =>
      transferDocument(
        db,
        { ...transfer, answers: upTo(at, transfer.answers), undone: upTo(at, transfer.undone) },
        timeZone,
      ),
    signers: (db, { createdBy, answers }, me) => [
      nameIfMine(db, createdBy, me),
      nameIfMine(db, answers[0]?.userId, me),
    ],
    events: transferEvents,
  },
  stocktake: {
    name: phrase('Asset count'),
    roles: MAINTAINERS,
    obstacle: ({ status }) => (status === 'open' ? coded('stocktake.stillOpen', 'Close the count first') : null),
    document: countDocument,
    signers: (db, { startedBy, closedBy }, me) => [nameIfMine(db, startedBy, me), nameIfMine(db, closedBy, me)],
    events: countEvents,
  },
  writeOff: {
    name: coded('entity.writeOff', 'Write-off'),
    roles: MANAGERS,
    document: (db, writeOff, { timeZone }, at) =>
      writeOffDocument(db, { ...writeOff, reversals: upTo(at, writeOff.reversals) }, timeZone),
    signers: (db, { createdBy }, me) => [nameIfMine(db, createdBy, me)],
    events: writeOffEvents,
  },
};

export const kindOfPaper = <Kind extends PaperKind>(kind: Kind): KindOfPaper<Records[Kind]> => KINDS[kind];
