import { countOf, DAY_MS, isAdmin, t } from '@fmm/core';
import type { HomeRow } from '../../types/home';
import { useDeviceState } from '../sync/useDeviceState';
import { useAfterPaint } from '../useAfterPaint';
import { useNav } from '../useNav';
import { useOrganisation, useRecords } from '../useRecords';
import { useNow } from '../work-orders/useNow';

/** After this, an organisation that has skipped a first step is taken to do without it. */
const FIRST_STEPS_MS = 30 * DAY_MS;

export type FirstStep = Omit<HomeRow, 'action'> & { done: boolean };

/** What a new organisation's administrator does first. Empty once all of it is done. */
export function useFirstSteps(): FirstStep[] {
  const nav = useNav();
  const db = useRecords();
  const complete = useDeviceState((state) => state.complete);
  // Reading a large register would hold up Home's first drawing.
  const painted = useAfterPaint();
  const age = Date.parse(useNow()) - Date.parse(useOrganisation().createdAt);
  if (!isAdmin(db.actor) || !complete || age > FIRST_STEPS_MS) return [];
  const steps: FirstStep[] = [
    {
      label: t('Import your assets'),
      detail: t('From the spreadsheet that you have'),
      icon: 'cloud-upload',
      tone: 'blue',
      done: painted && countOf(db, 'asset') > 0,
      onPress: () => nav.navigate('Import', { kind: 'assets' }),
    },
    {
      label: t('Invite your team'),
      detail: t('Give each a role and units'),
      icon: 'person-add',
      tone: 'violet',
      done: countOf(db, 'user') > 1,
      onPress: () => nav.navigate('UserForm'),
    },
    {
      label: t('Make your first plan'),
      detail: t('So that services open by themselves'),
      icon: 'calendar',
      tone: 'amber',
      done: countOf(db, 'preventivePlan') > 0,
      onPress: () => nav.navigate('Plans'),
    },
  ];
  const known = painted ? steps : steps.slice(1);
  return known.every(({ done }) => done) ? [] : steps;
}
