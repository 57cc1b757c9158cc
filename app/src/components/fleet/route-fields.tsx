import { t } from '@fmm/core';
import { useVehicleOptions } from '../../hooks/fleet/useVehicleOptions';
import { useRecords } from '../../hooks/useRecords';
import { ChoiceField, useFormField } from '../form/fields';
import { WeekdayPills } from '../form/WeekdayPills';

export function WeekdaysField() {
  return <WeekdayPills name="scheduleDays" label={t('Weekdays')} hint={t('A run appears on each of these days.')} />;
}

/** Offers the vehicles of the form's unit. One chosen for another unit stays in view, so that it can be cleared. */
export function RouteVehicleField() {
  const { value: unitId } = useFormField<string | null>('unitId');
  const { value: vehicleId } = useFormField<string | null>('vehicleId');
  const chosen = useRecords().get('vehicle', vehicleId);
  const options = useVehicleOptions(unitId, vehicleId);
  const stray = chosen && chosen.unitId !== unitId ? [{ value: chosen.id, label: chosen.plate }] : [];
  return (
    <ChoiceField
      name="vehicleId"
      label={t('Vehicle')}
      hint={t("Optional. It must belong to the route's unit.")}
      options={[...stray, ...options]}
      clearable
    />
  );
}
