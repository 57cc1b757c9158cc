import { phrase, t, type Intent, type Message, type Payload, type Run, type RunStatus, type Saved } from '@fmm/core';
import { useFeedback } from '../../context/FeedbackContext';
import { currentPosition } from '../../services/position';
import { useJumpQuestion } from '../meters/useJumpQuestion';
import { useChanges } from '../useChanges';
import { useRecords } from '../useRecords';

export type RunStep = Omit<Payload<'routeRun status'>, 'from'>;

const TOLD: Record<RunStatus, Message> = {
  running: phrase('Run started'),
  done: phrase('Run finished'),
  skipped: phrase('Run skipped'),
  planned: phrase('Run planned again'),
};

/** Saves a step of a run. A run that the server has not planned yet is made first. */
export function useRunSteps(run: Run): (step: RunStep, withPosition?: boolean) => Promise<Saved> {
  const db = useRecords();
  const askAboutJump = useJumpQuestion();
  const { save } = useChanges();
  const { toast } = useFeedback();
  return async (step, withPosition = false) => {
    const { id, routeId, date, status } = run;
    const targetId = step.vehicleId ?? run.vehicleId;
    const { km = null } = step;
    const read = targetId !== null && km !== null;
    const { confirmJump, refusal } = read
      ? await askAboutJump({ targetType: 'vehicle', targetId }, km)
      : { confirmJump: false };
    if (refusal) return { saved: false, reason: refusal };
    const position = read && withPosition ? await currentPosition() : undefined;

    const plan: Intent[] = db.get('routeRun', id) ? [] : [['routeRun create', id, { routeId, date }]];
    const result = await save(...plan, ['routeRun status', id, { ...step, from: status, confirmJump, ...position }]);
    if (result.saved)
      toast(position === null ? t('{outcome}, without a location', { outcome: TOLD[step.to] }) : t(TOLD[step.to]));
    return result;
  };
}
