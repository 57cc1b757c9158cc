import {
  checkOf,
  currentOrderId,
  isOutsideLimits,
  linesOfJob,
  meterInterval,
  passesFor,
  stepsToAsk,
  t,
  type ChecklistLine,
  type ChecklistStep,
  type Intent,
  type Station,
  type StepAnswer,
} from '@fmm/core';
import { useState } from 'react';
import { useFeedback } from '../../context/FeedbackContext';
import { useAddPhoto } from '../attachments/useAddPhoto';
import { useFailureNote } from '../checklists/useAnswer';
import { useJumpQuestion } from '../meters/useJumpQuestion';
import { useChanges } from '../useChanges';
import { useRecords } from '../useRecords';

/** NaN while what is typed is no number. */
type Typed = string | number | null;

/** Stands for the meter among the steps, whose ids are never empty. */
export const METER = '';

const isBlank = (value: Typed): boolean => value === null || Number.isNaN(value) || String(value).trim() === '';
const isTyped = ({ kind }: ChecklistStep): boolean => kind === 'number' || kind === 'text';

/** Saves a change to a round. It shows in its place, so only a failure needs a word. */
export function useRoundSave() {
  const { save } = useChanges();
  const { toast } = useFeedback();
  const send = async (intent: Intent): Promise<boolean> => {
    const result = await save(intent);
    if (!result.saved) toast(result.reason, { failure: true });
    return result.saved;
  };
  const jobOf = ({ outlook: { plan } }: Station) => [plan.id, { occurrence: plan.occurrence }] as const;
  return {
    send,
    notFound: (station: Station) => send(['preventivePlan notFound', ...jobOf(station)]),
    takeBack: (station: Station) => send(['preventivePlan uncheck', ...jobOf(station)]),
  };
}

export type StationWork = ReturnType<typeof useStation>;

/** The ways to answer the machine in hand. Each answer is saved as it is given. */
export function useStation({ id, outlook: { plan } }: Station) {
  const db = useRecords();
  const { send } = useRoundSave();
  const askAboutJump = useJumpQuestion();
  const askWhatIsWrong = useFailureNote();
  const addPhoto = useAddPhoto('workOrder', currentOrderId(plan));
  // Kept for every machine, since a label that strays into the camera's view brings up another.
  const [drafts, setDrafts] = useState<ReadonlyMap<string, Typed>>(new Map());
  const [asking, setAsking] = useState<{ id: string; times: number }>();
  const asks = asking?.id === id ? asking.times : 0;

  const lines = linesOfJob(db, plan);
  const typedOf = (stepId: string): Typed => {
    const { answer } = lines.find(({ step }) => step.id === stepId) ?? {};
    return drafts.has(id + stepId) ? (drafts.get(id + stepId) as Typed) : (answer?.measured ?? answer?.value ?? null);
  };
  const edited = ({ step, answer }: ChecklistLine): StepAnswer[] => {
    const typed = typedOf(step.id);
    const value = isBlank(typed) ? null : typed;
    return isTyped(step) && value !== (answer?.measured ?? answer?.value ?? null) ? [{ step, value }] : [];
  };
  const fails = ({ step, answer }: ChecklistLine): boolean => {
    const value = typedOf(step.id);
    return step.kind === 'number' ? typeof value === 'number' && isOutsideLimits(step, value) : !!answer?.failed;
  };

  const hasMeter = meterInterval(plan) !== null;
  const unanswered = lines.filter(({ step, answer }) => (isTyped(step) ? isBlank(typedOf(step.id)) : !answer));
  const toAsk = stepsToAsk(unanswered.map(({ step }) => ({ step, answer: undefined })));
  const lacksReading = hasMeter && isBlank(typedOf(METER));
  const mustAnswer = lacksReading || toAsk.some((step) => step.required || Number.isNaN(typedOf(step.id)));
  const passes = passesFor(lines);

  const answer = (...answers: StepAnswer[]) => send(checkOf(plan, answers, { partly: true }));
  const photograph = async (step: ChecklistStep) => {
    // The photo needs the order, which this opens.
    const photoId = (await answer()) && (await addPhoto());
    if (photoId) await answer({ step, value: photoId });
  };
  const complete = async (): Promise<boolean> => {
    if (mustAnswer || (toAsk.length > 0 && asks === 0)) {
      setAsking({ id, times: asks + 1 });
      if (!lacksReading && toAsk[0] && toAsk.every(({ kind }) => kind === 'photo')) await photograph(toAsk[0]);
      return false;
    }
    const reading = hasMeter ? (typedOf(METER) as number) : undefined;
    if (reading !== undefined && (await askAboutJump(plan, reading)).refusal) return false;
    const saved = await send(checkOf(plan, [...lines.flatMap(edited), ...passes], { reading }));
    if (saved && drafts.size > 0) setDrafts((all) => new Map([...all].filter(([key]) => !key.startsWith(id))));
    if (saved) setAsking(undefined);
    return saved;
  };
  const passLabel = lines.some(fails) ? t('The rest pass') : t('All pass');
  const mayLeaveBlank = asks > 0 && toAsk.length > 0 && !mustAnswer;
  return {
    lines,
    hasMeter,
    /** What the person has been asked for, and how often, so that its field can take the cursor each time. */
    wanted: asks === 0 ? [] : [...toAsk.map((step) => step.id), ...(lacksReading ? [METER] : [])],
    asks,
    label: mayLeaveBlank ? t('Leave blank and go on') : passes.length > 0 ? passLabel : t('Save and go on'),
    typedOf,
    fails,
    type: (stepId: string, value: Typed) => setDrafts((all) => new Map(all).set(id + stepId, value)),
    keepTyped: (line: ChecklistLine) => edited(line).forEach((each) => void answer(each)),
    answer,
    async fail(step: ChecklistStep) {
      const note = await askWhatIsWrong(step);
      if (note !== null) await answer({ step, value: 'fail', note });
    },
    photograph,
    complete,
  };
}
