import { selectedWork, t, type Reader, type SelectedWork, type WorkChange } from '@fmm/core';
import { useState, type ReactNode } from 'react';
import { AssignWorkSheet } from '../../components/handing-out/AssignWorkSheet';
import { EditWorkSheet, PostponeWorkSheet, StopWorkSheet } from '../../components/handing-out/WorkSheets';
import type { Action, Optional } from '../../types/look';
import { useRoleMay } from '../useRecords';
import { useChangeTogether } from './useChangeTogether';

const SHEETS = { assign: AssignWorkSheet, postpone: PostponeWorkSheet, stop: StopWorkSheet, edit: EditWorkSheet };

interface WorkActions {
  /** For `ListFrame`'s selection of orders, jobs or plans. False for those who may not hand out work. */
  actions: ((ids: string[], done: () => void) => Optional<Action>) | false;
  /** Render it beside the list. */
  sheet: ReactNode;
}

export function useWorkActions(db: Reader): WorkActions {
  const manages = useRoleMay()('preventivePlan update');
  const changeTogether = useChangeTogether();
  const [opened, setOpened] = useState<{ kind: keyof typeof SHEETS; work: SelectedWork[]; done: () => void }>();

  const actions = (ids: string[], done: () => void): Optional<Action> => {
    const open = (kind: keyof typeof SHEETS) => () =>
      setOpened({ kind, work: ids.map((id) => selectedWork(db, id)), done });
    return [
      { label: t('Assign'), icon: 'person-add', kind: 'primary', onPress: open('assign') },
      { label: t('Postpone'), icon: 'time-outline', onPress: open('postpone') },
      { label: t('Stop'), icon: 'stop-circle-outline', onPress: open('stop') },
      { label: t('Edit'), icon: 'create-outline', onPress: open('edit') },
    ];
  };
  if (!opened) return { actions: manages && actions, sheet: null };

  const Sheet = SHEETS[opened.kind];
  const apply = async (change: WorkChange) => {
    const result = await changeTogether(opened.work, change);
    if (result.saved) opened.done();
    return result;
  };
  return {
    actions: manages && actions,
    sheet: <Sheet work={opened.work} apply={apply} onClose={() => setOpened(undefined)} />,
  };
}
