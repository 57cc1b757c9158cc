import {
  countOf,
  REQUEST_STATUS_NAMES,
  requestList,
  requestSummary,
  requestTitle,
  t,
  userName,
  type RequestStatus,
} from '@fmm/core';
import { useState } from 'react';
import { ListFrame } from '../../components/frames/ListFrame';
import { AskSheet } from '../../components/requests/AskSheet';
import { requestBadge } from '../../components/requests/request-look';
import { ButtonRow } from '../../components/ui/Button';
import { PillBar, Pills } from '../../components/ui/Pills';
import { useFormat } from '../../hooks/useFormat';
import { useNav } from '../../hooks/useNav';
import { useRecordPane } from '../../hooks/useRecordPane';
import { useRecords, useRoleMay } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import { useWidthClass } from '../../theme';
import { optionsFrom } from '../../utils/lists';
import { RequestDetail } from './RequestScreen';

export function RequestListScreen({ route }: ScreenProps<'Requests'>) {
  const nav = useNav();
  const db = useRecords();
  const format = useFormat();
  const { tablet } = useWidthClass();
  const may = useRoleMay();
  const [query, setQuery] = useState('');
  const [asking, setAsking] = useState(false);
  const { openId, open } = useRecordPane((id) => nav.navigate('Request', { id }));
  const statuses = optionsFrom<RequestStatus>(REQUEST_STATUS_NAMES);
  const status = statuses.find(({ value }) => value === route.params?.status)?.value;
  const { total, counts, shown } = requestList(db, query, status);
  const isEmpty = countOf(db, 'moveRequest') === 0;
  const asks = may('moveRequest create') && !may('moveRequest approve');
  const clear = () => {
    setQuery('');
    nav.setParams({ status: undefined });
  };

  return (
    <>
      <ListFrame
        title={t('Requests')}
        subtitle={t('What units ask for')}
        search={
          isEmpty ? undefined : { placeholder: t('Search number, unit or tag'), value: query, onChange: setQuery }
        }
        filters={
          <>
            <ButtonRow
              snug={tablet}
              actions={[
                asks && { label: t('Ask for things'), kind: 'primary', onPress: () => setAsking(true) },
                asks && { label: t('Send things away'), onPress: () => nav.navigate('TransferForm', { ask: 'yes' }) },
              ]}
            />
            {!isEmpty && (
              <PillBar>
                <Pills
                  options={[
                    { value: '', label: t('All'), count: total },
                    ...statuses.map((option) => ({ ...option, count: counts.get(option.value) ?? 0 })),
                  ]}
                  value={status ?? ''}
                  onChange={(next) => nav.setParams({ status: next || undefined })}
                />
              </PillBar>
            )}
          </>
        }
        onClearFilters={!isEmpty && clear}
        items={shown}
        row={(request) => ({
          icon: 'hand-right',
          tone: requestBadge(request.status).tone,
          title: requestSummary(db, request),
          subtitle: requestTitle(request),
          facts: [userName(db, request.createdBy), format.date(request.createdAt)],
          badges: [requestBadge(request.status)],
          pending: db.isPending('moveRequest', request.id),
          current: request.id === openId,
          onPress: () => open(request.id),
        })}
        empty={{
          icon: 'hand-right-outline',
          title: t('No requests yet'),
          message: t('Technicians ask here for what their unit needs, or to send things away. A manager answers.'),
        }}
        pane={openId && <RequestDetail key={openId} id={openId} />}
      />
      {asking && <AskSheet onClose={() => setAsking(false)} />}
    </>
  );
}
