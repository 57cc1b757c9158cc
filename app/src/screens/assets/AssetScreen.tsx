import { movementsOf, unitName, userName } from '@fmm/core';
import { useState } from 'react';
import { assetBadge } from '../../components/assets/asset-look';
import { AssetCode } from '../../components/assets/AssetCode';
import { MoveSheet } from '../../components/assets/MoveSheet';
import { DetailFrame } from '../../components/frames/DetailFrame';
import { NotFound } from '../../components/frames/NotFound';
import { Section } from '../../components/ui/Card';
import { InfoRow } from '../../components/ui/InfoRow';
import { Timeline, type TimelineEntry } from '../../components/ui/Timeline';
import { useFormat } from '../../hooks/useFormat';
import { useNav } from '../../hooks/useNav';
import { useRecords, useRoleMay } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import { dotted } from '../../utils/lists';

export const AssetScreen = ({ route }: ScreenProps<'Asset'>) => (
  <AssetDetail key={route.params.id} id={route.params.id} />
);

export function AssetDetail({ id }: { id: string }) {
  const nav = useNav();
  const db = useRecords();
  const may = useRoleMay();
  const format = useFormat();
  const [moving, setMoving] = useState(false);
  const asset = db.get('asset', id);
  if (!asset) return <NotFound what="Asset" />;

  const history = movementsOf(db, id)
    .reverse()
    .map((movement): TimelineEntry => ({
      key: movement.id,
      icon: 'swap-horizontal',
      tone: 'blue',
      title: `${unitName(db, movement.fromUnitId)} → ${unitName(db, movement.toUnitId)}`,
      detail: movement.reason,
      byline: dotted(userName(db, movement.userId), format.time(movement.movedAt)),
      pending: db.isPending('assetMovement', movement.id),
    }));

  return (
    <DetailFrame
      icon="cube"
      title={asset.name}
      subtitle={asset.tag}
      badges={[assetBadge(asset.status)]}
      pending={db.isPending('asset', id)}
      tools={[
        may('asset update') && {
          label: 'Edit',
          icon: 'create-outline',
          onPress: () => nav.navigate('AssetForm', { id }),
        },
      ]}
      actions={[
        may('asset move') && {
          label: 'Move',
          icon: 'swap-horizontal',
          kind: 'primary',
          onPress: () => setMoving(true),
        },
      ]}
    >
      <Section title="Details" icon="information">
        <InfoRow icon="business-outline" label="Unit" value={unitName(db, asset.unitId)} />
        <InfoRow icon="location-outline" label="Room" value={asset.location} />
        <InfoRow icon="pricetag-outline" label="Category" value={asset.category} />
        <InfoRow icon="barcode-outline" label="Serial number" value={asset.serial} />
        <InfoRow icon="calendar-outline" label="Acquired" value={format.date(asset.acquiredAt)} />
        <InfoRow icon="cash-outline" label="Value" value={format.money(asset.valueCents)} />
      </Section>
      <Section title="History" icon="time" tone="green">
        <Timeline entries={history} empty="It has not moved since it was registered." />
      </Section>
      <AssetCode asset={asset} />
      {moving && <MoveSheet asset={asset} onClose={() => setMoving(false)} />}
    </DetailFrame>
  );
}
