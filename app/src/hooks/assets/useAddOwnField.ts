import { t } from '@fmm/core';
import { useFeedback } from '../../context/FeedbackContext';
import type { Action } from '../../types/look';
import { newId } from '../../utils/new-id';
import { useChanges } from '../useChanges';

export function useAddOwnField(): Action {
  const { ask } = useFeedback();
  const { perform } = useChanges();
  const onPress = async () => {
    const name = await ask({
      title: t('Add a field'),
      message: t('Every asset of the organisation gets it.'),
      label: t('Name of the field'),
      confirm: t('Add the field'),
    });
    if (name) await perform(t('Field added'), ['assetField create', newId(), { name }]);
  };
  return { label: t('Add a field'), icon: 'add', onPress };
}
