import {
  commands,
  METER_UNITS,
  meterUnit,
  meterValue,
  READING_OPS,
  t,
  type Command,
  type Intent,
  type Meter,
} from '@fmm/core';
import { useFeedback } from '../../context/FeedbackContext';
import { useChanges } from '../../hooks/useChanges';
import { useRecords } from '../../hooks/useRecords';
import { NumberField } from '../form/fields';
import { FormSheet } from '../form/FormSheet';
import { Text } from '../ui/Text';

const FINAL_FIELDS = { equipment: 'finalHours', vehicle: 'finalKm' } as const;

export function ReplaceMeterSheet({ onClose, ...meter }: Meter & { onClose: () => void }) {
  const { save } = useChanges();
  const { toast } = useFeedback();
  const last = meterValue(useRecords(), meter);
  const { targetType, targetId } = meter;
  const [final, start] = [FINAL_FIELDS[targetType], METER_UNITS[targetType]];
  const op = READING_OPS[targetType].replace;
  const { payload: schema }: Command = commands[op];
  const [unit, kind] = [meterUnit(targetType), targetType === 'vehicle' ? 'whole' : 'decimal'] as const;
  const replace = async (figures: object) => {
    const result = await save([op, targetId, figures] as Intent);
    if (result.saved) toast(t('Meter replaced'));
    return result;
  };
  return (
    <FormSheet
      title={t('Replace the meter')}
      saveLabel={t('Save replacement')}
      initial={{ [final]: last, [start]: 0 }}
      schema={schema}
      onSave={replace}
      onClose={onClose}
    >
      <Text tone="secondary">
        {t('From now on, type what the new meter shows. Plans count on from where they are.')}
      </Text>
      <NumberField name={final} label={t('The old meter stopped at ({unit})', { unit })} kind={kind} autoFocus />
      <NumberField name={start} label={t('The new meter shows ({unit})', { unit })} kind={kind} />
    </FormSheet>
  );
}
