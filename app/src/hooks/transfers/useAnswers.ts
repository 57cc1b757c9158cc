import { counted, type Intent } from '@fmm/core';
import { useFeedback, type TextQuestion } from '../../context/FeedbackContext';
import type { Action } from '../../types/look';
import { useChanges } from '../useChanges';

export type Verb = 'receive' | 'refuse' | 'recall';

const ANSWERS: Record<Verb, { label: string; done: string; kind: Action['kind']; note?: Omit<TextQuestion, 'title'> }> =
  {
    receive: { label: 'Receive', done: 'received', kind: 'primary' },
    refuse: {
      label: 'Refuse',
      done: 'refused',
      kind: 'danger',
      note: {
        label: 'Note',
        suggestions: ['Damaged', 'Did not arrive', 'Not asked for'],
        confirm: 'Refuse',
        danger: true,
      },
    },
    recall: {
      label: 'Recall',
      done: 'recalled',
      kind: 'primary',
      note: { label: 'Note (optional)', optional: true, confirm: 'Recall' },
    },
  };

export const answerIntent = (verb: Verb, transferId: string, assetIds: string[], note?: string): Intent => [
  `transfer ${verb}`,
  transferId,
  { assetIds, note },
];

/** Gives the button that receives, refuses or recalls these assets of a transfer. */
export function useAnswers(transferId: string, assetIds: string[], onAnswered: () => void): (verb: Verb) => Action {
  const { perform } = useChanges();
  const { ask } = useFeedback();
  return (verb) => {
    const { label, done, kind, note: question } = ANSWERS[verb];
    const assets = counted(assetIds.length, 'asset');
    const onPress = async () => {
      const note = question ? await ask({ title: `${label} ${assets}?`, ...question }) : undefined;
      if (note === null) return;
      if (await perform(`${assets} ${done}`, answerIntent(verb, transferId, assetIds, note))) onAnswered();
    };
    return { label: `${label} ${assetIds.length.toLocaleString()}`, kind, onPress };
  };
}
