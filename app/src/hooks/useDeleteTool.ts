import { entityTitle, t, type Entity, type Intent, type OpName } from '@fmm/core';
import { useFeedback } from '../context/FeedbackContext';
import type { Action, IconName } from '../types/look';
import { useChanges } from './useChanges';
import { useRoleMay } from './useRecords';

/** The Delete button of a record, for roles that have it. If the rules refuse, it says why before asking. */
export function useDeleteTool(
  entity: Entity,
  id: string,
  onDeleted?: () => void,
): (Action & { icon: IconName }) | false {
  const { objection, perform } = useChanges();
  const { confirm, toast } = useFeedback();
  const name = `${entity} delete` as OpName;
  const intent = [name, id, {}] as Intent;
  const onPress = async () => {
    const reason = objection(intent);
    if (reason) return toast(reason, { failure: true });
    const question = {
      title: t('Delete this {noun}?', { noun: entityTitle(entity).toLowerCase() }),
      message: t('The audit log keeps a note of it.'),
      confirm: t('Delete'),
      danger: true,
    };
    if ((await confirm(question)) && (await perform(t('Deleted'), intent))) onDeleted?.();
  };
  return useRoleMay()(name) && { label: t('Delete'), icon: 'trash-outline', onPress };
}
