import { coded } from '../../language/message';
import type { ReasonCode } from '../../language/reasons';
import { seesEveryUnit } from '../../records/roles';
import type { EntityTable, Stamped } from '../../records/types';
import type { CalendarDate, Instant } from '../../values/dates';
import type { Condition, LeftOutLine, TransferLine } from '../assets/model';

/** An asset as it was when it was written off. */
export interface WriteOffLine extends TransferLine {
  unitName: string;
  condition: Condition | null;
  acquiredAt: CalendarDate | null;
}

/** Lines that a manager put back on the books. */
export interface WriteOffReversal {
  assetIds: string[];
  reason: string;
  userId: string;
  at: Instant;
}

export interface WriteOff extends Stamped, ReasonCode {
  number: number | null;
  /** The day on which its assets left the books. */
  date: CalendarDate;
  reason: string;
  /** The process, minute or decree that allows it. */
  reference: string | null;
  lines: WriteOffLine[];
  leftOut: LeftOutLine[];
  reversals: WriteOffReversal[];
}

export interface WriteOffRecords {
  writeOff: WriteOff;
}

export const writeOffEntities: EntityTable<WriteOffRecords> = {
  writeOff: {
    name: coded('entity.writeOff', 'Write-off'),
    // Any one tells Home that there are some, and the shortest is the quickest to read.
    onHome: (db) => [...db.all('writeOff')].sort((a, b) => a.lines.length - b.lines.length).slice(0, 1),
    // One paper lists assets of any units.
    audience: ({ role }) => seesEveryUnit(role),
  },
};
