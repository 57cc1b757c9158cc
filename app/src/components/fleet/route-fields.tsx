import { t, weekdayName, WEEKDAYS } from '@fmm/core';
import { useVehicleOptions } from '../../hooks/fleet/useVehicleOptions';
import { useRecords } from '../../hooks/useRecords';
import { ChoiceField, useFormField } from '../form/fields';
import { Labelled } from '../ui/Input';
import { Pill } from '../ui/Pills';
import { Row } from '../ui/Stack';

export function WeekdaysField() {
  const { value: days, onChange, error } = useFormField<number[]>('scheduleDays');
  return (
    <Labelled label={t('Weekdays')} hint={t('A run appears on each of these days.')} error={error}>
      <Row wrap gap="sm">
        {WEEKDAYS.map((day) => (
          <Pill
            key={day}
            label={weekdayName(day)}
            selected={days.includes(day)}
            onPress={() => onChange(days.includes(day) ? days.filter((each) => each !== day) : [...days, day])}
          />
        ))}
      </Row>
    </Labelled>
  );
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
