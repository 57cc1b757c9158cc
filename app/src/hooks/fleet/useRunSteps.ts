import { readingProblem, type Intent, type Payload, type Run, type RunStatus, type Saved } from '@fmm/core';
import { useFeedback } from '../../context/FeedbackContext';
import { useWorkspace } from '../../context/WorkspaceContext';
import { currentPosition } from '../../services/position';
import { useChanges } from '../useChanges';
import { useRecords } from '../useRecords';

export type RunStep = Omit<Payload<'routeRun status'>, 'from'>;

const TOLD: Record<RunStatus, string> = {
  running: 'Run started',
  done: 'Run finished',
  skipped: 'Run skipped',
  planned: 'Run planned again',
};

/** Saves a step of a run. A run that the server has not planned yet is made first. */
export function useRunSteps(run: Run): (step: RunStep, withPosition?: boolean) => Promise<Saved> {
  const db = useRecords();
  const { clock } = useWorkspace().device;
  const { save } = useChanges();
  const { confirm, toast } = useFeedback();
  return async (step, withPosition = false) => {
    const { id, routeId, date, status } = run;
    const targetId = step.vehicleId ?? run.vehicleId;
    const read = targetId !== null && typeof step.km === 'number' && { targetId, km: step.km };
    const problem = read && readingProblem(db, { targetType: 'vehicle', ...read }, read.km, clock.now());
    const question = problem &&
      problem.kind === 'jump' && { title: 'Is the odometer right?', message: problem.message };
    const confirmJump = !!question && (await confirm({ ...question, confirm: 'Confirm reading' }));
    const position = read && withPosition ? await currentPosition() : undefined;

    const plan: Intent[] = db.get('routeRun', id) ? [] : [['routeRun create', id, { routeId, date }]];
    const result = await save(...plan, ['routeRun status', id, { ...step, from: status, confirmJump, ...position }]);
    if (result.saved) toast(position === null ? `${TOLD[step.to]}, without a location` : TOLD[step.to]);
    return result;
  };
}
