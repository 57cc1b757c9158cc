import {
  commands,
  METER_UNITS,
  meterText,
  meterUnit,
  READING_OPS,
  t,
  type Command,
  type Intent,
  type Meter,
  type Reading,
  type Saved,
} from '@fmm/core';
import { useFeedback } from '../../context/FeedbackContext';
import { useJumpQuestion } from '../../hooks/meters/useJumpQuestion';
import { useChanges } from '../../hooks/useChanges';
import { useFormat } from '../../hooks/useFormat';
import { NumberField } from '../form/fields';
import { FormSheet } from '../form/FormSheet';
import { Text } from '../ui/Text';

interface CorrectReadingProps {
  meter: Meter;
  reading: Reading;
  onClose: () => void;
}

export function CorrectReadingSheet({ meter, reading, onClose }: CorrectReadingProps) {
  const format = useFormat();
  const askAboutJump = useJumpQuestion();
  const { save } = useChanges();
  const { toast } = useFeedback();
  const { targetType } = meter;
  const unit = METER_UNITS[targetType];
  const { payload: schema }: Command = commands[READING_OPS[targetType].correct];
  const correct = async (value: number): Promise<Saved> => {
    const { confirmJump, refusal } = await askAboutJump(meter, value, reading);
    if (refusal) return { saved: false, reason: refusal };
    const intent: Intent =
      targetType === 'vehicle'
        ? ['odometerReading correct', reading.id, { km: value, confirmJump }]
        : ['meterReading correct', reading.id, { hours: value, confirmJump }];
    const result = await save(intent);
    if (result.saved) toast(t('Reading corrected'));
    return result;
  };
  return (
    <FormSheet
      title={t('Correct {meter}', { meter: meterText(targetType, reading.shown) })}
      saveLabel={t('Save correction')}
      initial={{ [unit]: reading.shown }}
      schema={schema}
      onSave={(typed) => correct(typed[unit] as number)}
      onClose={onClose}
    >
      <Text tone="secondary">
        {t(
          'The reading of {time} keeps its date. Histories, plans and compliance become what they would have been with the right figure.',
          { time: format.time(reading.readAt) ?? '' },
        )}
      </Text>
      <NumberField
        name={unit}
        label={t('Right reading ({unit})', { unit: meterUnit(targetType) })}
        kind={targetType === 'vehicle' ? 'whole' : 'decimal'}
        autoFocus
      />
    </FormSheet>
  );
}
