import { isRetired, t, unitName, warrantyText, type Equipment } from '@fmm/core';
import { useState } from 'react';
import { AssetCode } from '../../components/assets/AssetCode';
import { AssetFacts, FullName, nameAsTitle, OwnFieldValues } from '../../components/assets/AssetFacts';
import { MoveSheet } from '../../components/assets/MoveSheet';
import { Attachments } from '../../components/attachments/Attachments';
import { EQUIPMENT_ICON, equipmentBadges } from '../../components/equipment/equipment-look';
import { TagSheet } from '../../components/equipment/TagSheet';
import { DetailFrame } from '../../components/frames/DetailFrame';
import { NotFound } from '../../components/frames/NotFound';
import { useLeave } from '../../components/frames/TopBar';
import { PastOf } from '../../components/history/PastOf';
import { Readings } from '../../components/meters/Readings';
import { TargetPlans } from '../../components/preventive/TargetPlans';
import { Section } from '../../components/ui/Card';
import { Columns } from '../../components/ui/Columns';
import { InfoRow } from '../../components/ui/InfoRow';
import { MaintenanceHistory } from '../../components/work-orders/MaintenanceHistory';
import { TargetOrders } from '../../components/work-orders/TargetOrders';
import { useServiceHistory } from '../../hooks/history/useFigures';
import { useViewpoint } from '../../hooks/agenda/useOutlooks';
import { useAfterPaint } from '../../hooks/useAfterPaint';
import { useDeleteTool } from '../../hooks/useDeleteTool';
import { useDocuments } from '../../hooks/useDocuments';
import { useNav } from '../../hooks/useNav';
import { useRecords, useRoleMay } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import { dotted } from '../../utils/lists';

export const EquipmentScreen = ({ route }: ScreenProps<'Equipment'>) => (
  <EquipmentDetail key={route.params.id} id={route.params.id} />
);

export function EquipmentDetail({ id }: { id: string }) {
  const equipment = useRecords().get('equipment', id);
  return equipment ? (
    <PastOf entity="equipment" id={id}>
      <FoundEquipment equipment={equipment} />
    </PastOf>
  ) : (
    <NotFound entity="equipment" />
  );
}

function FoundEquipment({ equipment }: { equipment: Equipment }) {
  const { id } = equipment;
  const nav = useNav();
  const db = useRecords();
  const may = useRoleMay();
  const viewpoint = useViewpoint();
  const painted = useAfterPaint();
  const { print } = useDocuments();
  const history = useServiceHistory(equipment);
  const [task, setTask] = useState<'move' | 'tag'>();
  const deleteTool = useDeleteTool('equipment', id, useLeave());
  const asset = db.get('asset', equipment.assetId);
  const target = { targetType: 'equipment', targetId: id } as const;
  const unit = unitName(db, equipment.unitId);
  const close = () => setTask(undefined);

  return (
    <DetailFrame
      icon={EQUIPMENT_ICON}
      title={nameAsTitle(equipment.name)}
      subtitle={dotted(asset?.tag, unit)}
      badges={[
        ...equipmentBadges(db, equipment, viewpoint.today),
        !!asset?.transferId && { label: t('In transit'), tone: 'violet' },
      ]}
      pending={db.isPending('equipment', id)}
      tools={[
        may('equipment update') && {
          label: t('Edit'),
          icon: 'create-outline',
          onPress: () => nav.navigate('EquipmentForm', { id }),
        },
        deleteTool,
      ]}
      actions={[
        may('asset move') &&
          !isRetired(db, equipment) &&
          !asset?.transferId && { label: t('Move'), icon: 'swap-horizontal', onPress: () => setTask('move') },
        {
          label: t('Print history'),
          icon: 'print-outline',
          onPress: () => print(history),
        },
      ]}
    >
      <TargetPlans {...target} />
      <Columns
        first={
          <>
            <Section
              title={t('Details')}
              icon="information"
              action={
                !asset &&
                may('equipment tag') && {
                  label: t('Give it a tag'),
                  icon: 'qr-code-outline',
                  onPress: () => setTask('tag'),
                }
              }
            >
              <FullName name={equipment.name} />
              <InfoRow icon="business-outline" label={t('Unit')} value={unit} />
              <InfoRow icon="location-outline" label={t('Room')} value={asset?.location} />
              <InfoRow
                icon="shield-checkmark-outline"
                label={t('Warranty')}
                value={warrantyText(equipment, viewpoint.today)}
              />
              <InfoRow icon="construct-outline" label={t('Manufacturer')} value={equipment.manufacturer} />
              <InfoRow icon="resize-outline" label={t('Capacity')} value={equipment.capacity} />
              <InfoRow icon="barcode-outline" label={t('Serial number')} value={equipment.serial ?? asset?.serial} />
              {asset && <AssetFacts asset={asset} />}
              {asset && (
                <InfoRow
                  icon="cube-outline"
                  label={t('Asset and its moves')}
                  value={asset.tag}
                  onPress={() => nav.navigate('Asset', { id: asset.id })}
                />
              )}
            </Section>
            {asset && <OwnFieldValues asset={asset} />}
            {painted && <TargetOrders {...target} />}
            {painted && <Readings {...target} />}
            {painted && <Attachments parentType="equipment" parentId={id} />}
          </>
        }
        second={
          painted && (
            <>
              <MaintenanceHistory {...target} />
              {asset && <AssetCode asset={asset} />}
            </>
          )
        }
      />
      {task === 'move' && asset && <MoveSheet asset={asset} onClose={close} />}
      {task && !asset && <TagSheet equipment={equipment} thenMove={task === 'move'} onClose={close} />}
    </DetailFrame>
  );
}
