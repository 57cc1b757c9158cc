import { t, unfinishedRounds, unitName } from '@fmm/core';
import type { HomeRow } from '../../types/home';
import { useNav } from '../useNav';
import { useRecords } from '../useRecords';

/** Checks close no order until their round is finished, so Home keeps that in view. */
export function useRoundRows(): HomeRow[] {
  const nav = useNav();
  const db = useRecords();
  return unfinishedRounds(db, db.actor.id).map(({ unit, work, checked }) => ({
    label: t('Continue the round at {unit}', { unit: unitName(db, unit) }),
    detail: t('{work}: {checked, number} checked, not yet finished', { work, checked }),
    icon: 'walk',
    tone: 'violet',
    onPress: () => nav.navigate('Round', { unit, work }),
  }));
}
