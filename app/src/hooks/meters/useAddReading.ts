import { readingProblem, type Intent, type Meter, type Saved } from '@fmm/core';
import { useFeedback } from '../../context/FeedbackContext';
import { useWorkspace } from '../../context/WorkspaceContext';
import { currentPosition } from '../../services/position';
import { newId } from '../../utils/new-id';
import { useChanges } from '../useChanges';
import { useRecords } from '../useRecords';

export interface TypedReading {
  value: number;
  note: string | null;
  withPosition: boolean;
}

/** Saves a reading, after asking about a jump and finding the position if that was wanted. */
export function useAddReading(meter: Meter): (reading: TypedReading) => Promise<Saved> {
  const db = useRecords();
  const { clock } = useWorkspace().device;
  const { save } = useChanges();
  const { confirm, toast } = useFeedback();
  return async ({ value, note, withPosition }) => {
    const problem = readingProblem(db, meter, value, clock.now());
    const confirmJump =
      problem?.kind === 'jump' &&
      (await confirm({ title: 'Is this reading right?', message: problem.message, confirm: 'Confirm reading' }));
    if (problem && !confirmJump) return { saved: false, reason: problem.message };

    const position = withPosition ? await currentPosition() : null;
    const intent: Intent =
      meter.targetType === 'vehicle'
        ? ['odometerReading create', newId(), { vehicleId: meter.targetId, km: value, note, confirmJump, ...position }]
        : ['meterReading create', newId(), { equipmentId: meter.targetId, hours: value, confirmJump }];
    const result = await save(intent);
    if (result.saved) toast(withPosition && !position ? 'Reading saved without a location' : 'Reading saved');
    return result;
  };
}
