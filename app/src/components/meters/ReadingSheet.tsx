import { commands, METER_UNITS, meterText, meterValue, READING_ENTITIES, type Command, type Meter } from '@fmm/core';
import { useAddReading } from '../../hooks/meters/useAddReading';
import { useRecords } from '../../hooks/useRecords';
import { CheckField, NumberField, TextField } from '../form/fields';
import { FormSheet } from '../form/FormSheet';

const BLANK = {
  hours: null as number | null,
  km: null as number | null,
  note: null as string | null,
  withPosition: false,
};

export function ReadingSheet({ onClose, ...meter }: Meter & { onClose: () => void }) {
  const add = useAddReading(meter);
  const last = meterValue(useRecords(), meter);
  const { targetType, targetId } = meter;
  const onVehicle = targetType === 'vehicle';
  const unit = METER_UNITS[targetType];
  const { payload: schema }: Command = commands[`${READING_ENTITIES[targetType]} create`];
  return (
    <FormSheet
      title={onVehicle ? 'Odometer reading' : 'Hour meter reading'}
      saveLabel="Save reading"
      initial={BLANK}
      schema={schema}
      toPayload={({ hours, km, note }) =>
        onVehicle ? { vehicleId: targetId, km, note } : { equipmentId: targetId, hours }
      }
      onSave={({ note, withPosition, ...typed }) => add({ value: typed[unit] as number, note, withPosition })}
      onClose={onClose}
    >
      <NumberField
        name={unit}
        label={`Reading (${unit})`}
        kind={onVehicle ? 'whole' : 'decimal'}
        hint={last === null ? 'This is its first reading.' : `The last was ${meterText(targetType, last)}.`}
        autoFocus
      />
      {onVehicle && <TextField name="note" label="Trip note (optional)" />}
      {onVehicle && <CheckField name="withPosition" label="Record where I am" />}
    </FormSheet>
  );
}
