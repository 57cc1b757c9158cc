import {
  countOf,
  isManager,
  requestSummary,
  t,
  unreadAnswers,
  userName,
  waitingRequests,
  type MoveRequest,
} from '@fmm/core';
import type { HomePart, HomeRow } from '../../types/home';
import { dotted } from '../../utils/lists';
import { useChanges } from '../useChanges';
import { useNav } from '../useNav';
import { useRecords, useRoleMay } from '../useRecords';
import { useApproval } from './useApproval';

const NAMED_ON_HOME = 3;

export function useRequestsHome(): HomePart {
  const nav = useNav();
  const db = useRecords();
  const { perform } = useChanges();
  const approval = useApproval();
  const decides = isManager(db.actor);
  const asks = useRoleMay()('moveRequest create') && !decides;
  const waiting = waitingRequests(db).filter(({ createdBy }) => decides || createdBy === db.actor.id);
  const look = { icon: 'hand-right-outline', tone: 'amber' } as const;
  const open = (request: MoveRequest) => () => nav.navigate('Request', { id: request.id });
  const theWaiting = (count: number): HomeRow => ({
    ...look,
    label: t('{count, plural, one {# request waits} other {# requests wait}} for approval', { count }),
    detail: t('See them all'),
    onPress: () => nav.navigate('Requests', { status: 'waiting' }),
  });

  const named = waiting.slice(0, NAMED_ON_HOME).map((request): HomeRow => ({
    ...look,
    label: requestSummary(db, request),
    detail: decides ? t('Asked by {who}', { who: userName(db, request.createdBy) }) : t('Waiting for approval'),
    onPress: open(request),
    action: decides && approval(request),
  }));
  const waitingRows = [...named, waiting.length > NAMED_ON_HOME && theWaiting(waiting.length)];
  const answers = unreadAnswers(db, db.actor.id).map((request): HomeRow => ({
    ...(request.status === 'approved'
      ? { label: t('Your request was approved'), icon: 'checkmark-circle-outline', tone: 'green' }
      : { label: t('Your request was declined'), icon: 'close-circle-outline', tone: 'amber' }),
    detail: dotted(request.note, requestSummary(db, request)),
    onPress: open(request),
    action: { label: t('Got it'), onPress: () => perform(t('Notice cleared'), ['moveRequest read', request.id, {}]) },
  }));
  return {
    decisions: decides ? waitingRows : [],
    rows: decides ? answers : [...answers, ...waitingRows],
    tiles: [
      (asks || (db.actor.role !== 'driver' && countOf(db, 'moveRequest') > 0)) && {
        label: t('Requests'),
        detail: asks ? t('Ask for things') : t('What units ask for'),
        icon: 'hand-right',
        tone: 'amber',
        group: 'assets',
        opens: 'Requests',
        waiting: decides ? waiting.length : answers.length,
      },
    ],
  };
}
