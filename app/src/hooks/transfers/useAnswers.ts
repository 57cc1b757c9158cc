import { assetCount, t, type Intent, type Payload } from '@fmm/core';
import { useFeedback, type TextQuestion } from '../../context/FeedbackContext';
import type { Action } from '../../types/look';
import { useChanges } from '../useChanges';

export type Verb = 'receive' | 'refuse' | 'recall';

type Wording = Pick<Action, 'label' | 'kind'> & { done: string; question?: TextQuestion };

const WORDINGS: Record<Verb, (count: number) => Wording> = {
  receive: (count) => ({
    label: t('Receive {count, number}', { count }),
    kind: 'primary',
    done: t('{count, plural, one {# asset} other {# assets}} received', { count }),
  }),
  refuse: (count) => ({
    label: t('Refuse {count, number}', { count }),
    kind: 'danger',
    done: t('{count, plural, one {# asset} other {# assets}} refused', { count }),
    question: {
      title: t('Refuse {assets}?', { assets: assetCount(count) }),
      label: t('Note'),
      suggestions: [t('Damaged'), t('Did not arrive'), t('Not asked for')],
      confirm: t('Refuse'),
      danger: true,
    },
  }),
  recall: (count) => ({
    label: t('Recall {count, number}', { count }),
    kind: 'primary',
    done: t('{count, plural, one {# asset} other {# assets}} recalled', { count }),
    question: {
      title: t('Recall {assets}?', { assets: assetCount(count) }),
      label: t('Note (optional)'),
      optional: true,
      confirm: t('Recall'),
    },
  }),
};

const OPS = { receive: 'transfer receive', refuse: 'transfer refuse', recall: 'transfer recall' } as const;

export const answerIntent = (
  verb: Verb,
  transferId: string,
  assetIds: string[],
  more?: Pick<Payload<'transfer receive'>, 'note' | 'custodianId'>,
): Intent => [OPS[verb], transferId, { assetIds, ...more }];

/** Gives the button that receives, refuses or recalls these assets of a transfer. */
export function useAnswers(
  transferId: string,
  assetIds: string[],
  onAnswered: () => void,
  custodianId?: string | null,
): (verb: Verb) => Action {
  const { perform } = useChanges();
  const { ask } = useFeedback();
  return (verb) => {
    const { label, kind, done, question } = WORDINGS[verb](assetIds.length);
    const onPress = async () => {
      const note = question ? await ask(question) : undefined;
      if (note === null) return;
      if (
        await perform(done, answerIntent(verb, transferId, assetIds, verb === 'receive' ? { custodianId } : { note }))
      )
        onAnswered();
    };
    return { label, kind, onPress };
  };
}
