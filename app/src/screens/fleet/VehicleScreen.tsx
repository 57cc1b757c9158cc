import { t, unitName } from '@fmm/core';
import { useState } from 'react';
import { OwnValuesSection } from '../../components/assets/AssetFacts';
import { Attachments } from '../../components/attachments/Attachments';
import { kmText, vehicleBadge } from '../../components/fleet/fleet-look';
import { Trips } from '../../components/fleet/Trips';
import { DetailFrame } from '../../components/frames/DetailFrame';
import { NotFound } from '../../components/frames/NotFound';
import { PastOf } from '../../components/history/PastOf';
import { Readings } from '../../components/meters/Readings';
import { ReadingSheet } from '../../components/meters/ReadingSheet';
import { TargetPlans } from '../../components/preventive/TargetPlans';
import { Section } from '../../components/ui/Card';
import { Columns } from '../../components/ui/Columns';
import { InfoRow } from '../../components/ui/InfoRow';
import { MaintenanceHistory } from '../../components/work-orders/MaintenanceHistory';
import { TargetOrders } from '../../components/work-orders/TargetOrders';
import { useDeleteTool } from '../../hooks/useDeleteTool';
import { useNav } from '../../hooks/useNav';
import { useRecords, useRoleMay } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import { dotted } from '../../utils/lists';

export const VehicleScreen = ({ route }: ScreenProps<'Vehicle'>) => (
  <VehicleDetail key={route.params.id} id={route.params.id} />
);

export const VehicleDetail = ({ id }: { id: string }) => (
  <PastOf entity="vehicle" id={id}>
    <VehiclePage id={id} />
  </PastOf>
);

function VehiclePage({ id }: { id: string }) {
  const nav = useNav();
  const db = useRecords();
  const may = useRoleMay();
  const [logging, setLogging] = useState(false);
  const deleteTool = useDeleteTool('vehicle', id, () => nav.popTo('Fleet'));
  const vehicle = db.get('vehicle', id);
  if (!vehicle) return <NotFound entity="vehicle" />;
  const target = { targetType: 'vehicle', targetId: id } as const;
  const edit = () => nav.navigate('VehicleForm', { id });

  return (
    <DetailFrame
      icon="car"
      title={vehicle.plate}
      subtitle={dotted(vehicle.model, vehicle.year?.toString())}
      badges={[vehicleBadge(vehicle.status)]}
      pending={db.isPending('vehicle', id)}
      tools={[may('vehicle update') && { label: t('Edit'), icon: 'create-outline', onPress: edit }, deleteTool]}
      actions={[
        may('odometerReading create') && {
          label: t('Log a trip'),
          icon: 'speedometer',
          kind: 'primary',
          onPress: () => setLogging(true),
        },
        may('workOrder create') && {
          label: t('Report a defect'),
          icon: 'warning-outline',
          onPress: () => nav.navigate('WorkOrderForm', target),
        },
      ]}
    >
      <Columns
        first={
          <>
            <Section title={t('Details')} icon="information">
              <InfoRow icon="speedometer-outline" label={t('Odometer')} value={kmText(vehicle.odometerKm)} />
              <InfoRow icon="business-outline" label={t('Unit')} value={unitName(db, vehicle.unitId)} />
              {db.find('route', 'vehicleId', id).map((route) => (
                <InfoRow
                  key={route.id}
                  icon="navigate-outline"
                  label={t('Route')}
                  value={route.name}
                  onPress={() => nav.navigate('Route', { id: route.id })}
                />
              ))}
              <InfoRow icon="document-text-outline" label={t('Notes')} value={vehicle.notes} />
            </Section>
            <OwnValuesSection record={vehicle} names={Object.keys(vehicle.extra ?? {})} />
            <TargetOrders {...target} />
            <TargetPlans {...target} />
            <Readings {...target} />
            <Attachments parentType="vehicle" parentId={id} />
          </>
        }
        second={
          <>
            <MaintenanceHistory {...target} />
            <Trips vehicle={vehicle} />
          </>
        }
      />
      {logging && <ReadingSheet {...target} onClose={() => setLogging(false)} />}
    </DetailFrame>
  );
}
