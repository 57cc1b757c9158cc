import { searchVehicles, t, unitName, VEHICLE_STATUS_NAMES, vehiclesByPlate } from '@fmm/core';
import { useState } from 'react';
import { kmText, vehicleBadge } from '../../components/fleet/fleet-look';
import { ListFrame } from '../../components/frames/ListFrame';
import { UnitFilter } from '../../components/organisation/UnitFilter';
import { PillBar, Pills } from '../../components/ui/Pills';
import { useNav } from '../../hooks/useNav';
import { useRecordPane } from '../../hooks/useRecordPane';
import { useRecords, useRoleMay } from '../../hooks/useRecords';
import { useUnitOptions } from '../../hooks/useUnitOptions';
import { countedOptions } from '../../utils/counted-options';
import { VehicleDetail } from './VehicleScreen';

const NO_FILTER = { query: '', status: '', unit: undefined as string | undefined };

export function FleetScreen() {
  const nav = useNav();
  const db = useRecords();
  const units = useUnitOptions('own');
  const [filter, setFilter] = useState(NO_FILTER);
  const { query, status, unit } = filter;
  const narrow = (change: Partial<typeof filter>) => setFilter({ ...filter, ...change });
  const { openId, open } = useRecordPane((id) => nav.navigate('Vehicle', { id }));
  const vehicles = vehiclesByPlate(db);
  const found = searchVehicles(vehicles, query).filter((vehicle) => !unit || vehicle.unitId === unit);
  const shown = found.filter((vehicle) => !status || vehicle.status === status);
  const add = useRoleMay()('vehicle create') && { label: t('Add vehicle'), onPress: () => nav.navigate('VehicleForm') };

  return (
    <ListFrame
      title={t('Fleet')}
      subtitle={t('Mileage and repairs')}
      count={{ count: shown.length, label: t('Shown'), icon: 'car', tone: 'violet' }}
      search={{ placeholder: t('Search plate or model'), value: query, onChange: (text) => narrow({ query: text }) }}
      filters={
        vehicles.length > 0 && (
          <PillBar>
            {units.length > 1 && <UnitFilter value={unit} onChange={(id) => narrow({ unit: id })} />}
            <Pills
              options={countedOptions(VEHICLE_STATUS_NAMES, found, (each) => each.status)}
              value={status}
              onChange={(next) => narrow({ status: next })}
            />
          </PillBar>
        )
      }
      onClearFilters={vehicles.length > 0 && (() => setFilter(NO_FILTER))}
      items={shown}
      row={(vehicle) => ({
        icon: 'car',
        tone: 'violet',
        title: vehicle.plate,
        subtitle: vehicle.model,
        facts: [unitName(db, vehicle.unitId), kmText(vehicle.odometerKm)],
        badges: [vehicleBadge(vehicle.status)],
        pending: db.isPending('vehicle', vehicle.id),
        current: vehicle.id === openId,
        onPress: () => open(vehicle.id),
      })}
      empty={{
        icon: 'car-outline',
        title: t('No vehicles yet'),
        message: add
          ? t('Add a vehicle to log its mileage and repairs.')
          : t('Vehicles show here once a manager adds them.'),
        action: add,
      }}
      tools={[vehicles.length > 0 && { label: t('Map'), icon: 'map-outline', onPress: () => nav.navigate('FleetMap') }]}
      add={vehicles.length > 0 && add}
      pane={openId && <VehicleDetail key={openId} id={openId} />}
    />
  );
}
