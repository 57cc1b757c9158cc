import { longDate, t, warrantyState } from '@fmm/core';
import { useRecords } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { Callout } from '../ui/Callout';

/** Says so when the equipment, or the equipment linked to the asset, is still under warranty. */
export function WarrantyNote({ targetId }: { targetId: string | null }) {
  const db = useRecords();
  const today = useToday();
  const equipment = targetId
    ? (db.get('equipment', targetId) ?? db.find('equipment', 'assetId', targetId)[0])
    : undefined;
  if (!equipment?.warrantyEnd || warrantyState(equipment, today) === 'expired') return null;
  return (
    <Callout tone="amber">
      {t('{name} is under warranty until {date}. Ask the supplier before repairing it.', {
        name: equipment.name,
        date: longDate(equipment.warrantyEnd),
      })}
    </Callout>
  );
}
