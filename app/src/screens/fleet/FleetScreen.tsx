import { searchVehicles, t, VEHICLE_STATUS_NAMES, vehiclesByPlate } from '@fmm/core';
import { vehicleListing } from '../../components/fleet/fleet-listing';
import { ListFrame } from '../../components/frames/ListFrame';
import { UnitFilter } from '../../components/organisation/UnitFilter';
import { useListAddress } from '../../hooks/lists/useListAddress';
import { useNav } from '../../hooks/useNav';
import { useRecords, useRoleMay } from '../../hooks/useRecords';
import { useUnitOptions } from '../../hooks/useUnitOptions';
import { countedOptions } from '../../utils/counted-options';
import { VehicleDetail } from './VehicleScreen';

export function FleetScreen() {
  const address = useListAddress('status', 'unit');
  const { status, unit } = address.filters;
  const nav = useNav();
  const db = useRecords();
  const units = useUnitOptions('own');
  const vehicles = vehiclesByPlate(db);
  const found = searchVehicles(vehicles, address.query).filter((vehicle) => !unit || vehicle.unitId === unit);
  const shown = found.filter((vehicle) => !status || vehicle.status === status);
  const add = useRoleMay()('vehicle create') && { label: t('Add vehicle'), onPress: () => nav.navigate('VehicleForm') };

  return (
    <ListFrame
      title={t('Fleet')}
      address={address}
      search={t('Search plate or model')}
      views={{
        options: countedOptions(VEHICLE_STATUS_NAMES, found, (each) => each.status),
        ...address.filter('status'),
      }}
      filters={(units.length > 1 || !!unit) && <UnitFilter {...address.filter('unit')} />}
      isEmpty={vehicles.length === 0}
      listing={vehicleListing}
      pane={{ Detail: VehicleDetail, openScreen: (id) => nav.navigate('Vehicle', { id }) }}
      items={shown}
      empty={{
        icon: 'car-outline',
        title: t('No vehicles yet'),
        message: add
          ? t('Add a vehicle to log its mileage and repairs.')
          : t('Vehicles show here once a manager adds them.'),
        action: add,
      }}
      tools={[
        vehicles.length > 0 && { label: t('Map'), icon: 'map-outline', onPress: () => nav.navigate('FleetMap') },
        add && {
          label: t('Import'),
          icon: 'cloud-upload-outline',
          onPress: () => nav.navigate('Import', { kind: 'vehicles' }),
        },
      ]}
      add={vehicles.length > 0 && add}
    />
  );
}
