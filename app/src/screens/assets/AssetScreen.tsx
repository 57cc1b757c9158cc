import { moveObstacle, t, unitName } from '@fmm/core';
import { useState } from 'react';
import { assetBadges } from '../../components/assets/asset-look';
import { AssetCode } from '../../components/assets/AssetCode';
import { AssetFacts, FullName, nameAsTitle, OwnFieldValues } from '../../components/assets/AssetFacts';
import { AssetHistory } from '../../components/assets/AssetHistory';
import { AssetWhereabouts } from '../../components/assets/AssetWhereabouts';
import { MissingAsset } from '../../components/assets/MissingAsset';
import { MoveSheet } from '../../components/assets/MoveSheet';
import { StatusSheet } from '../../components/assets/StatusSheet';
import { Attachments } from '../../components/attachments/Attachments';
import { HolderRow } from '../../components/custody/HolderRow';
import { LinkedEquipment } from '../../components/equipment/LinkedEquipment';
import { DetailFrame } from '../../components/frames/DetailFrame';
import { useLeave } from '../../components/frames/TopBar';
import { PastOf } from '../../components/history/PastOf';
import { Section } from '../../components/ui/Card';
import { Columns } from '../../components/ui/Columns';
import { InfoRow } from '../../components/ui/InfoRow';
import { TargetOrders } from '../../components/work-orders/TargetOrders';
import { AssetDisposal } from '../../components/write-offs/AssetDisposal';
import { useHandOver } from '../../hooks/custody/useHandOver';
import { useAfterPaint } from '../../hooks/useAfterPaint';
import { useChanges } from '../../hooks/useChanges';
import { useDeleteTool } from '../../hooks/useDeleteTool';
import { useFormat } from '../../hooks/useFormat';
import { useNav } from '../../hooks/useNav';
import { useRecords } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../navigation/routes';

export const AssetScreen = ({ route }: ScreenProps<'Asset'>) => (
  <AssetDetail key={route.params.id} id={route.params.id} />
);

export function AssetDetail({ id }: { id: string }) {
  const nav = useNav();
  const db = useRecords();
  const format = useFormat();
  const today = useToday();
  const { allows } = useChanges();
  const handOver = useHandOver();
  const deleteTool = useDeleteTool('asset', id, useLeave());
  // The first time, history and orders have to be looked for among all that the device holds.
  const painted = useAfterPaint();
  const [sheet, setSheet] = useState<'move' | 'status' | null>(null);
  const asset = db.get('asset', id);
  const [wasHere] = useState(asset !== undefined);
  if (!asset) return <MissingAsset id={id} wasHere={wasHere} />;

  const held = allows(['asset update', id, {}]);
  const movable = held && !moveObstacle(db, asset);
  return (
    <DetailFrame
      icon="cube"
      title={nameAsTitle(asset.name)}
      subtitle={asset.tag}
      badges={assetBadges(asset, today)}
      pending={db.isPending('asset', id)}
      tools={[
        held && { label: t('Edit'), icon: 'create-outline', onPress: () => nav.navigate('AssetForm', { id }) },
        deleteTool,
      ]}
      actions={[
        movable && { label: t('Move'), icon: 'swap-horizontal', kind: 'primary', onPress: () => setSheet('move') },
        held && !asset.disposedAt && handOver([id]),
        held && !asset.disposedAt && { label: t('Status'), icon: 'flag-outline', onPress: () => setSheet('status') },
      ]}
    >
      <AssetDisposal asset={asset} />
      <AssetWhereabouts asset={asset} />
      <LinkedEquipment asset={asset} />
      <Columns
        first={
          <>
            <Section title={t('Details')} icon="information">
              <FullName name={asset.name} />
              <InfoRow
                icon="business-outline"
                label={t('Unit')}
                value={unitName(db, asset.unitId)}
                onPress={() => nav.push('Unit', { id: asset.unitId })}
              />
              <InfoRow icon="location-outline" label={t('Room')} value={asset.location} />
              <HolderRow asset={asset} />
              <InfoRow icon="pricetag-outline" label={t('Category')} value={asset.category} />
              <InfoRow icon="barcode-outline" label={t('Serial number')} value={asset.serial} />
              <InfoRow icon="calendar-outline" label={t('Acquired')} value={format.date(asset.acquiredAt)} />
              <InfoRow icon="cash-outline" label={t('Value')} value={format.money(asset.valueCents)} />
              <AssetFacts asset={asset} />
            </Section>
            <OwnFieldValues asset={asset} />
            {painted && (
              <PastOf entity="asset" id={id}>
                <AssetHistory asset={asset} />
              </PastOf>
            )}
          </>
        }
        second={
          painted && (
            <>
              <TargetOrders targetType="asset" targetId={id} />
              <Attachments parentType="asset" parentId={id} />
              <AssetCode asset={asset} />
            </>
          )
        }
      />
      {sheet === 'move' && <MoveSheet asset={asset} onClose={() => setSheet(null)} />}
      {sheet === 'status' && <StatusSheet asset={asset} onClose={() => setSheet(null)} />}
    </DetailFrame>
  );
}
