import { byPlate, t, VEHICLE_STATUS_NAMES } from '@fmm/core';
import type { Option } from '../../types/look';
import { dotted } from '../../utils/lists';
import { useRecords } from '../useRecords';

/** A unit's vehicles to choose from. An inactive one is offered only while it is the `current` choice. */
export function useVehicleOptions(unitId: string | null, current: string | null): Option[] {
  return useRecords()
    .find('vehicle', 'unitId', unitId ?? '')
    .filter(({ id, status }) => status !== 'inactive' || id === current)
    .sort(byPlate)
    .map(({ id, plate, model, status }) => ({
      value: id,
      label: plate,
      detail: dotted(model, status !== 'active' && t(VEHICLE_STATUS_NAMES[status])),
    }));
}
