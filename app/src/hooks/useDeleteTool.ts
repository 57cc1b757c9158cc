import { phrase, t, type Entity, type Intent, type Message, type OpName } from '@fmm/core';
import { useFeedback } from '../context/FeedbackContext';
import type { Action, IconName } from '../types/look';
import { useChanges } from './useChanges';
import { useRoleMay } from './useRecords';

const QUESTIONS = {
  asset: phrase('Delete this asset?'),
  attachment: phrase('Delete this attachment?'),
  budget: phrase('Delete this budget?'),
  campaign: phrase('Delete this campaign? Its counts stay.'),
  contract: phrase('Delete this contract?'),
  contractAdjustment: phrase('Delete this adjustment?'),
  costLine: phrase('Delete this cost line?'),
  equipment: phrase('Delete this equipment?'),
  expense: phrase('Delete this expense?'),
  planTemplate: phrase('Delete this template?'),
  preventivePlan: phrase('Delete this plan?'),
  route: phrase('Delete this route?'),
  stocktake: phrase('Delete this count?'),
  vehicle: phrase('Delete this vehicle?'),
  visit: phrase('Delete this visit, and the records of all its machines?'),
  workOrder: phrase('Delete this work order?'),
} satisfies Partial<Record<Entity, Message>>;

/** The Delete button of a record, for roles that have it. If the rules refuse, it says why before asking. */
export function useDeleteTool(
  entity: keyof typeof QUESTIONS,
  id: string,
  onDeleted?: () => void,
): (Action & { icon: IconName }) | false {
  const { objection, perform } = useChanges();
  const { confirm, toast } = useFeedback();
  // eslint-disable-next-line no-restricted-syntax -- the name of an op
  const name = `${entity} delete` as OpName;
  const intent = [name, id, {}] as Intent;
  const onPress = async () => {
    const reason = objection(intent);
    if (reason) return toast(reason, { failure: true });
    const question = {
      title: t(QUESTIONS[entity]),
      message: t('The audit log keeps a note of it.'),
      confirm: t('Delete'),
      danger: true,
    };
    if ((await confirm(question)) && (await perform(t('Deleted'), intent))) onDeleted?.();
  };
  return useRoleMay()(name) && { label: t('Delete'), icon: 'trash-outline', onPress };
}
