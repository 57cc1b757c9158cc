import { coded } from '../../language/message';
import { t } from '../../language/translate';
import type { Reader } from '../../records/types';
import { compareText } from '../../values/text';
import { roomKey } from '../rooms/spelling';
import type { Target } from '../work-orders/model';

/** What tells a person which machine is meant, and where to find it. Texts that it lacks are empty. */
export interface MachineFacts {
  id: string;
  name: string;
  /** Its asset's tag, or its plate. */
  tag: string;
  /** The tag and the name, unless the name has the tag in it. */
  label: string;
  room: string;
  /** The same for every spelling of the room. */
  roomKey: string;
  serial: string;
  make: string;
  capacity: string;
  assetId: string | null;
}

export function machineFacts(db: Reader, { targetType, targetId: id }: { targetType: Target; targetId: string }) {
  const vehicle = targetType === 'vehicle' ? db.get('vehicle', id) : undefined;
  const equipment = targetType === 'equipment' ? db.get('equipment', id) : undefined;
  const asset = db.get('asset', targetType === 'asset' ? id : equipment?.assetId);
  const name = vehicle?.model ?? (equipment ?? asset)?.name ?? t(coded('machine.deleted', 'Deleted'));
  const tag = vehicle?.plate ?? asset?.tag ?? '';
  return {
    id,
    name: name || tag,
    tag,
    label: name.split(' ').includes(tag) ? name : `${tag} ${name}`.trim(),
    room: asset?.location?.trim() ?? '',
    roomKey: roomKey(asset?.location),
    serial: equipment?.serial ?? asset?.serial ?? '',
    make: [equipment?.manufacturer ?? asset?.brand, asset?.model].filter(Boolean).join(' '),
    capacity: equipment?.capacity ?? '',
    assetId: asset?.id ?? null,
  } satisfies MachineFacts;
}

export const isSameRoom = (a: MachineFacts, b: MachineFacts): boolean => a.roomKey === b.roomKey;

/** The order in which to walk a building. Machines without a room come last. */
export const byRoom = (a: MachineFacts, b: MachineFacts): number =>
  Number(!a.room) - Number(!b.room) || compareText(a.roomKey, b.roomKey) || compareText(a.label, b.label);

export const roomText = ({ room }: Pick<MachineFacts, 'room'>): string => room || t('No room given');

export const machineCount = (count: number): string =>
  t('{count, plural, one {# machine} other {# machines}}', { count });
