import { commandFor } from '../../commands/registry';
import { t } from '../../language/translate';
import type { Entity, Reader } from '../../records/types';
import type { DeviceView } from '../../sync/device/device-view';
import type { QueuedOp } from '../../sync/device/queued-op';
import { subjectOf } from '../../sync/device/subject';
import type { LastChange } from '../../sync/protocol';
import type { Instant } from '../../values/dates';
import { entityTitle, recordLabel } from '../describing/describe';
import { openUnits, userName } from '../organisation/names';
import { typedValues, type TypedValue } from './typed-values';

const aboutOf = (view: DeviceView, { about, op }: QueuedOp) => about ?? subjectOf(view.source, op);

/** The name of the record that a change is about, even if the record has left the device. */
export function changeTitle(view: DeviceView, entry: QueuedOp): string {
  const { entity, id, name } = aboutOf(view, entry);
  return recordLabel(view, entity, id) ?? name ?? entityTitle(entity);
}

/** Says who changed the record behind this person's back, given a way to write a time. */
export function whoChangedIt(db: Reader, entry: QueuedOp, time: (at: Instant) => string | null): string | undefined {
  const { lastChange, about, state } = entry;
  if (!lastChange) return undefined;
  const wasKnown = !about?.seenAt || lastChange.at <= about.seenAt;
  if (wasKnown && state !== 'conflict' && lastChange.action !== 'delete') return undefined;
  const [who, when] = [userName(db, lastChange.userId), time(lastChange.at) ?? ''];
  const sentences: Partial<Record<LastChange['action'], string>> = {
    delete: t('Deleted by {who}, {when}', { who, when }),
    move: t('Moved by {who}, {when}', { who, when }),
    status: t('Status changed by {who}, {when}', { who, when }),
  };
  return sentences[lastChange.action] ?? t('Last changed by {who}, {when}', { who, when });
}

/** What can be edited in a refused change. Nothing, where no other values could help. */
export function amendableValues(view: DeviceView, entry: QueuedOp): TypedValue[] {
  const { entity, id } = aboutOf(view, entry);
  const hasItsRecord = entry.creates.includes(id) || view.get(entity, id) !== undefined;
  if (entry.state !== 'rejected' || !hasItsRecord || !commandFor(entry.op)?.roles.includes(view.actor.role)) return [];
  return typedValues(entry.op).filter(({ kind }) => kind !== 'fixed');
}

/** The records that an id in a refused change can be changed to, the present one included. */
export function recordsToChoose(db: Reader, entity: Entity, present: unknown): { value: string; label: string }[] {
  const records =
    entity === 'unit'
      ? openUnits(db)
      : entity === 'user'
        ? db.all('user').filter(({ active }) => active)
        : db.all(entity);
  const ids = new Set([...(typeof present === 'string' ? [present] : []), ...records.map(({ id }) => id)]);
  return [...ids].map((id) => ({ value: id, label: recordLabel(db, entity, id) ?? t('No longer available') }));
}
