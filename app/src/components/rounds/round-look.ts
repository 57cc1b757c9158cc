import {
  coded,
  isWaiting,
  likeMachines,
  t,
  unitName,
  type Message,
  type Reader,
  type Station,
  type StopState,
} from '@fmm/core';
import type { Tone } from '../../theme';
import type { IconName } from '../../types/look';
import { dotted } from '../../utils/lists';

export const STOP_LOOKS: Record<StopState, { name: Message; icon: IconName; tone: Tone }> = {
  waiting: { name: coded('stop.waiting', 'To check'), icon: 'ellipse-outline', tone: 'grey' },
  passed: { name: coded('stop.passed', 'Passed'), icon: 'checkmark-circle', tone: 'green' },
  failed: { name: coded('stop.failed', 'Failed'), icon: 'close-circle', tone: 'red' },
  notFound: { name: coded('stop.notFound', 'Not found'), icon: 'help-circle', tone: 'amber' },
};

export const roundName = (db: Reader, unitId: string, jobs: readonly Pick<Station, 'outlook'>[]): string => {
  const plans = jobs.map(({ outlook }) => outlook.plan);
  return `${unitName(db, unitId)}: ${likeMachines(db, plans)}`;
};

export function tallyOf(stations: readonly Station[]) {
  const count = (state: StopState) => stations.filter((station) => station.state === state).length;
  const [passed, failed, notFound] = [count('passed'), count('failed'), count('notFound')];
  return { checked: passed + failed, failed, notFound, waiting: stations.filter(isWaiting).length };
}

export const checkedText = (checked: number, count: number): string =>
  t('{checked, number} of {count, number} checked', { checked, count });

export function tallyText(stations: readonly Station[]): string {
  const { checked, failed, notFound } = tallyOf(stations);
  return dotted(
    checkedText(checked, stations.length),
    failed > 0 && t('{count, plural, one {# with a failure} other {# with failures}}', { count: failed }),
    notFound > 0 && t(coded('round.notFoundCount', '{count, plural, other {# not found}}', { count: notFound })),
  );
}
