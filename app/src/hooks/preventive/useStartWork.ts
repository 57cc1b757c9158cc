import { coded, currentOrderId, openOrderOf, opsToStart, t, type PreventivePlan } from '@fmm/core';
import type { Action } from '../../types/look';
import { useChanges } from '../useChanges';
import { useNav } from '../useNav';
import { useRecords } from '../useRecords';

/** The way to a plan's work: one tap that opens, takes and starts it, or else its order if that is open. */
export function useStartWork(): (plan: PreventivePlan) => Action | undefined {
  const nav = useNav();
  const db = useRecords();
  const { perform } = useChanges();
  return (plan) => {
    const ops = opsToStart(db, db.actor, plan);
    const order = openOrderOf(db, plan);
    const showOrder = () => nav.navigate('WorkOrder', { id: currentOrderId(plan) });
    if (ops) {
      const onPress = async () => (await perform(t(coded('work.started', 'Started')), ...ops)) && showOrder();
      return { label: t(coded('work.start', 'Start')), icon: 'play', kind: 'primary', onPress };
    }
    if (order?.assigneeId === db.actor.id) {
      return { label: t('Continue'), icon: 'arrow-forward', kind: 'primary', onPress: showOrder };
    }
    return order && { label: t('View order'), icon: 'clipboard-outline', onPress: showOrder };
  };
}
