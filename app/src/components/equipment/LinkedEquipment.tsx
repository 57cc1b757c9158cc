import { equipmentOfAsset, meterText, t, type Asset } from '@fmm/core';
import { useNav } from '../../hooks/useNav';
import { useRecords } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { DueWork } from '../preventive/DueWork';
import { RecordRow } from '../ui/RecordRow';
import { EQUIPMENT_ICON, equipmentBadges } from './equipment-look';

/** On an asset that is a machine: the way to its equipment record, and the work that is due on it. */
export function LinkedEquipment({ asset }: { asset: Asset }) {
  const nav = useNav();
  const db = useRecords();
  const today = useToday();
  const equipment = equipmentOfAsset(db, asset.id);
  if (!equipment) return null;
  const { id, name, hours } = equipment;
  return (
    <>
      <DueWork targetType="equipment" targetId={id} />
      <RecordRow
        icon={EQUIPMENT_ICON}
        tone="violet"
        title={t('Equipment record')}
        subtitle={name}
        facts={[hours !== null && meterText('equipment', hours)]}
        badges={equipmentBadges(db, equipment, today)}
        onPress={() => nav.navigate('Equipment', { id })}
      />
    </>
  );
}
