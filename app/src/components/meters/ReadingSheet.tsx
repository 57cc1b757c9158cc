import {
  commands,
  METER_UNITS,
  meterText,
  meterUnit,
  meterValue,
  READING_OPS,
  t,
  type Command,
  type Meter,
} from '@fmm/core';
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
  const { payload: schema }: Command = commands[READING_OPS[targetType].create];
  return (
    <FormSheet
      title={onVehicle ? t('Odometer reading') : t('Hour meter reading')}
      saveLabel={t('Save reading')}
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
        label={t('Reading ({unit})', { unit: meterUnit(targetType) })}
        kind={onVehicle ? 'whole' : 'decimal'}
        hint={
          last === null
            ? t('This is its first reading.')
            : t('The last was {meter}.', { meter: meterText(targetType, last) })
        }
        autoFocus
      />
      <DateField name="readAt" label={t('Date read')} />
      {onVehicle && <TextField name="note" label={t('Trip note (optional)')} />}
      {onVehicle && <CheckField name="withPosition" label={t('Record where I am')} />}
    </FormSheet>
  );
}
