import type { StatusMark, Stamped } from '../records/types';
import { conflict } from './refusal';

interface Author {
  actor: { id: string };
  baseVersion: number | undefined;
}

const lastChangeByOthers = (mark: StatusMark | null | undefined, userId: string): number =>
  !mark ? 0 : mark.by === userId ? mark.others : mark.version;

/** The mark of a record whose status this person has just changed. */
export const markAfterChange = ({ statusMark, version }: Stamped, by: string): StatusMark => ({
  by,
  version,
  others: lastChangeByOthers(statusMark, by),
});

/** Whether anyone else has changed the record's status since the op's `baseVersion`, even if it has changed back. */
export const statusChangedByOthers = ({ actor, baseVersion }: Author, record: Stamped | undefined): boolean =>
  baseVersion !== undefined && lastChangeByOthers(record?.statusMark, actor.id) > baseVersion;

export function refuseIfStatusChanged(author: Author, record: Stamped | undefined): void {
  if (statusChangedByOthers(author, record)) {
    conflict('status.changedByOther', 'Someone else changed the status before your change arrived, so theirs was kept');
  }
}
