import { requestSummary, requestTitle, t, userName, type MoveRequest } from '@fmm/core';
import type { Listing } from '../../types/listing';
import { dateColumn, numberColumn, statusColumn } from '../lists/columns';
import { requestBadge } from './request-look';

export const requestListing: Listing<MoveRequest> = ({ db, dayOf }) => ({
  name: 'requests',
  entity: 'moveRequest',
  columns: [
    numberColumn<MoveRequest>(requestTitle),
    { id: 'request', title: t('Request'), main: true, width: 240, value: (request) => requestSummary(db, request) },
    { id: 'by', title: t('Asked by'), onCard: true, value: ({ createdBy }) => userName(db, createdBy) },
    dateColumn(({ createdAt }) => dayOf(createdAt)),
    statusColumn(({ status }) => [requestBadge(status)], 110),
  ],
  card: ({ status }) => ({ icon: 'hand-right', tone: requestBadge(status).tone }),
});
