import { commands, METER_UNITS, meterText, meterValue, READING_ENTITIES, type Command, type Meter } from '@fmm/core';
import { useAddReading } from '../../hooks/meters/useAddReading';
import { useRecords } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { CheckField, DateField, NumberField, TextField } from '../form/fields';
import { FormSheet } from '../form/FormSheet';

const BLANK = {
  hours: null as number | null,
  km: null as number | null,
  note: null as string | null,
  withPosition: false,
};

export function ReadingSheet({ onClose, ...meter }: Meter & { onClose: () => void }) {
  const add = useAddReading(meter);
  const today = useToday();
  const last = meterValue(useRecords(), meter);
  const { targetType, targetId } = meter;
  const onVehicle = targetType === 'vehicle';
  const unit = METER_UNITS[targetType];
  const { payload: schema }: Command = commands[`${READING_ENTITIES[targetType]} create`];
  return (
    <FormSheet
      title={onVehicle ? 'Odometer reading' : 'Hour meter reading'}
      saveLabel="Save reading"
      initial={{ ...BLANK, readAt: today as string | null }}
      schema={schema}
      toPayload={({ hours, km, note, readAt }) =>
        onVehicle ? { vehicleId: targetId, km, note, readAt } : { equipmentId: targetId, hours, readAt }
      }
      onSave={({ note, withPosition, readAt, ...typed }) =>
        add({ value: typed[unit] as number, readAt: readAt === today ? null : readAt, note, withPosition })
      }
      onClose={onClose}
    >
      <NumberField
        name={unit}
        label={`Reading (${unit})`}
        kind={onVehicle ? 'whole' : 'decimal'}
        hint={last === null ? 'This is its first reading.' : `The last was ${meterText(targetType, last)}.`}
        autoFocus
      />
      <DateField name="readAt" label="Date read" />
      {onVehicle && <TextField name="note" label="Trip note (optional)" />}
      {onVehicle && <CheckField name="withPosition" label="Record where I am" />}
    </FormSheet>
  );
}
