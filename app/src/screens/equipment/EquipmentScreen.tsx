import { unitName, warrantyText } from '@fmm/core';
import { useState } from 'react';
import { AssetCode } from '../../components/assets/AssetCode';
import { EQUIPMENT_ICON, equipmentBadges } from '../../components/equipment/equipment-look';
import { TagSheet } from '../../components/equipment/TagSheet';
import { DetailFrame } from '../../components/frames/DetailFrame';
import { NotFound } from '../../components/frames/NotFound';
import { Readings } from '../../components/meters/Readings';
import { Section } from '../../components/ui/Card';
import { InfoRow } from '../../components/ui/InfoRow';
import { useDeleteTool } from '../../hooks/useDeleteTool';
import { useNav } from '../../hooks/useNav';
import { useRecords, useRoleMay } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../navigation/routes';
import { dotted } from '../../utils/lists';

export const EquipmentScreen = ({ route }: ScreenProps<'Equipment'>) => (
  <EquipmentDetail key={route.params.id} id={route.params.id} />
);

export function EquipmentDetail({ id }: { id: string }) {
  const nav = useNav();
  const db = useRecords();
  const may = useRoleMay();
  const today = useToday();
  const [tagging, setTagging] = useState(false);
  const deleteTool = useDeleteTool('equipment', id, () => nav.popTo('EquipmentList'));
  const equipment = db.get('equipment', id);
  if (!equipment) return <NotFound what="Equipment" />;
  const asset = db.get('asset', equipment.assetId);

  return (
    <DetailFrame
      icon={EQUIPMENT_ICON}
      title={equipment.name}
      subtitle={dotted(asset?.tag, unitName(db, equipment.unitId))}
      badges={equipmentBadges(db, equipment, today)}
      pending={db.isPending('equipment', id)}
      tools={[
        may('equipment update') && {
          label: 'Edit',
          icon: 'create-outline',
          onPress: () => nav.navigate('EquipmentForm', { id }),
        },
        deleteTool,
      ]}
      actions={[
        !asset &&
          may('equipment tag') && { label: 'Give it a tag', icon: 'qr-code-outline', onPress: () => setTagging(true) },
      ]}
    >
      <Section title="Details" icon="information">
        <InfoRow icon="business-outline" label="Unit" value={dotted(unitName(db, equipment.unitId), asset?.location)} />
        <InfoRow icon="shield-checkmark-outline" label="Warranty" value={warrantyText(equipment, today)} />
        <InfoRow icon="construct-outline" label="Manufacturer" value={equipment.manufacturer} />
        <InfoRow icon="barcode-outline" label="Serial number" value={equipment.serial} />
        {asset && (
          <InfoRow
            icon="cube-outline"
            label="Asset and its moves"
            value={asset.tag}
            onPress={() => nav.navigate('Asset', { id: asset.id })}
          />
        )}
      </Section>
      <Readings targetType="equipment" targetId={id} />
      {asset && <AssetCode asset={asset} />}
      {tagging && <TagSheet equipment={equipment} saveLabel="Save tag" onClose={() => setTagging(false)} />}
    </DetailFrame>
  );
}
