import { assetsInRoom, coded, seesCounts, seesUnit, t, unitSummary, type Unit } from '@fmm/core';
import { useState } from 'react';
import { UnitHead } from '../../components/custody/UnitHead';
import { DetailFrame } from '../../components/frames/DetailFrame';
import { NotFound } from '../../components/frames/NotFound';
import { UnitCounts } from '../../components/organisation/UnitCounts';
import { UnitSheet } from '../../components/organisation/UnitSheet';
import { UnitTraffic } from '../../components/organisation/UnitTraffic';
import { UnitWork } from '../../components/organisation/UnitWork';
import { UnitRooms } from '../../components/rooms/UnitRooms';
import { Callout } from '../../components/ui/Callout';
import { Columns } from '../../components/ui/Columns';
import { CountCard } from '../../components/ui/CountCard';
import { Grid } from '../../components/ui/Grid';
import { useHandOver } from '../../hooks/custody/useHandOver';
import { useFormat } from '../../hooks/useFormat';
import { useNav } from '../../hooks/useNav';
import { useRecords, useRoleMay } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../navigation/routes';
import { useWidthClass } from '../../theme';

export const UnitScreen = ({ route }: ScreenProps<'Unit'>) => <UnitDetail key={route.params.id} id={route.params.id} />;

function Overview({ unit }: { unit: Unit }) {
  const { id } = unit;
  const nav = useNav();
  const db = useRecords();
  const format = useFormat();
  const handOver = useHandOver();
  const { tablet } = useWidthClass();
  const summary = unitSummary(db, id, useToday());
  const roomActions = (room: string) => [handOver(assetsInRoom(db, id, room).map((asset) => asset.id))];
  return (
    <>
      <Grid columns={tablet ? 2 : 1}>
        <CountCard
          count={summary.assets}
          label={t('Assets held')}
          icon="cube"
          onPress={() => nav.push('Assets', { unit: id, status: 'held' })}
        />
        <CountCard
          count={format.money(summary.cents)}
          label={t('Value held')}
          icon="cash"
          tone="green"
          onPress={() => nav.push('Assets', { unit: id, status: 'held', sort: 'value' })}
        />
      </Grid>
      <Columns
        first={
          <>
            <UnitHead unit={unit} />
            <UnitRooms unitId={id} moreActions={roomActions} />
          </>
        }
        second={
          <>
            <UnitTraffic unitId={id} summary={summary} />
            <UnitWork unitId={id} summary={summary} />
            {seesCounts(db.actor) && <UnitCounts unitId={id} missing={summary.missing} />}
          </>
        }
      />
    </>
  );
}

export function UnitDetail({ id }: { id: string }) {
  const db = useRecords();
  const mayEdit = useRoleMay()('unit update');
  const [editing, setEditing] = useState(false);
  const unit = db.get('unit', id);
  if (!unit) return <NotFound entity="unit" />;
  return (
    <DetailFrame
      icon="business"
      title={unit.name}
      subtitle={unit.address ?? undefined}
      badges={[unit.archivedAt && { label: t(coded('unit.archivedBadge', 'Archived')), tone: 'grey' }]}
      pending={db.isPending('unit', id)}
      tools={[mayEdit && { label: t('Edit'), icon: 'create-outline', onPress: () => setEditing(true) }]}
    >
      {seesUnit(db.actor, id) ? (
        <Overview unit={unit} />
      ) : (
        <>
          <Callout>{t("You don't work in this unit, so its records are not on this device.")}</Callout>
          <UnitHead unit={unit} />
        </>
      )}
      {editing && <UnitSheet unitId={id} onClose={() => setEditing(false)} />}
    </DetailFrame>
  );
}
