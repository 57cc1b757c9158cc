import { PLAN_READERS, selectedWork, t, type Reader, type SelectedWork, type WorkChange } from '@fmm/core';
import { useState, type ReactNode } from 'react';
import { AssignWorkSheet } from '../../components/handing-out/AssignWorkSheet';
import { EditWorkSheet, PostponeWorkSheet, StopWorkSheet } from '../../components/handing-out/WorkSheets';
import type { Action, Optional } from '../../types/look';
import { useMe, useRoleMay } from '../useRecords';
import { useContractorActions } from '../visits/useContractorActions';
import { useChangeTogether } from './useChangeTogether';

const SHEETS = { assign: AssignWorkSheet, postpone: PostponeWorkSheet, stop: StopWorkSheet, edit: EditWorkSheet };

interface WorkActions {
  /** For `ListFrame`'s selection of orders, jobs or plans. False for those who can do nothing with one. */
  actions: ((ids: string[], done: () => void) => Optional<Action>) | false;
  /** Render it beside the list. */
  sheet: ReactNode;
}

export function useWorkActions(db: Reader): WorkActions {
  const manages = useRoleMay()('preventivePlan update');
  const selects = PLAN_READERS.includes(useMe().role);
  const forContractors = useContractorActions();
  const changeTogether = useChangeTogether();
  const [opened, setOpened] = useState<{ kind: keyof typeof SHEETS; work: SelectedWork[]; done: () => void }>();

  const actions = (ids: string[], done: () => void): Optional<Action> => {
    const work = ids.map((id) => selectedWork(db, id));
    const open = (kind: keyof typeof SHEETS) => () => setOpened({ kind, work, done });
    const planIds = [...new Set(work.flatMap(({ plan }) => plan?.id ?? []))];
    const orderIds = work.flatMap(({ plan, order }) => (plan || !order ? [] : order.id));
    return [
      manages && { label: t('Assign'), icon: 'person-add', kind: 'primary', onPress: open('assign') },
      manages && { label: t('Postpone'), icon: 'time-outline', onPress: open('postpone') },
      manages && { label: t('Stop'), icon: 'stop-circle-outline', onPress: open('stop') },
      manages && { label: t('Edit'), icon: 'create-outline', onPress: open('edit') },
      ...forContractors({ planIds, orderIds }, done),
    ];
  };
  if (!opened) return { actions: selects && actions, sheet: null };

  const Sheet = SHEETS[opened.kind];
  const apply = async (change: WorkChange) => {
    const result = await changeTogether(opened.work, change);
    if (result.saved) opened.done();
    return result;
  };
  return {
    actions: selects && actions,
    sheet: <Sheet work={opened.work} apply={apply} onClose={() => setOpened(undefined)} />,
  };
}
