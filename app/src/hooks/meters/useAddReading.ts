import { t, type Intent, type Meter, type Saved } from '@fmm/core';
import { useFeedback } from '../../context/FeedbackContext';
import { currentPosition } from '../../services/position';
import { newId } from '../../utils/new-id';
import { useChanges } from '../useChanges';
import { useJumpQuestion } from './useJumpQuestion';

interface TypedReading {
  value: number;
  /** Null for a reading that is taken now. */
  readAt: string | null;
  note: string | null;
  withPosition: boolean;
}

/** Saves a reading, after asking about a jump and finding the position if that was wanted. */
export function useAddReading(meter: Meter): (reading: TypedReading) => Promise<Saved> {
  const askAboutJump = useJumpQuestion();
  const { save } = useChanges();
  const { toast } = useFeedback();
  return async ({ value, readAt, note, withPosition }) => {
    const { confirmJump, refusal } = await askAboutJump(meter, value, readAt);
    if (refusal) return { saved: false, reason: refusal };
    const position = withPosition ? await currentPosition() : null;
    const details = { confirmJump, ...(readAt && { readAt }) };
    const intent: Intent =
      meter.targetType === 'vehicle'
        ? ['odometerReading create', newId(), { vehicleId: meter.targetId, km: value, note, ...details, ...position }]
        : ['meterReading create', newId(), { equipmentId: meter.targetId, hours: value, ...details }];
    const result = await save(intent);
    if (result.saved) toast(withPosition && !position ? t('Reading saved without a location') : t('Reading saved'));
    return result;
  };
}
