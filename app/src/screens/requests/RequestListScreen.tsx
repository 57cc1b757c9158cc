import { countOf, REQUEST_STATUS_NAMES, requestList, t, type RequestStatus } from '@fmm/core';
import { useState } from 'react';
import { ListFrame } from '../../components/frames/ListFrame';
import { AskSheet } from '../../components/requests/AskSheet';
import { requestListing } from '../../components/requests/request-listing';
import { useListAddress } from '../../hooks/lists/useListAddress';
import { useNav } from '../../hooks/useNav';
import { useRecords, useRoleMay } from '../../hooks/useRecords';
import { optionsFrom } from '../../utils/lists';
import { RequestDetail } from './RequestScreen';

export function RequestListScreen() {
  const address = useListAddress('status');
  const nav = useNav();
  const db = useRecords();
  const may = useRoleMay();
  const [asking, setAsking] = useState(false);
  const statuses = optionsFrom<RequestStatus>(REQUEST_STATUS_NAMES);
  const status = statuses.find(({ value }) => value === address.filters.status)?.value;
  const { total, counts, shown } = requestList(db, address.query, status);
  const isEmpty = countOf(db, 'moveRequest') === 0;
  const asks = may('moveRequest create') && !may('moveRequest approve');
  const ask = asks && { label: t('Ask for things'), onPress: () => setAsking(true) };

  return (
    <>
      <ListFrame
        title={t('Requests')}
        address={address}
        search={t('Search number, unit or tag')}
        views={{
          options: [
            { value: '', label: t('All'), count: total },
            ...statuses.map((option) => ({ ...option, count: counts.get(option.value) ?? 0 })),
          ],
          ...address.filter('status'),
          value: status,
        }}
        isEmpty={isEmpty}
        listing={requestListing}
        add={!isEmpty && ask}
        shortcut={
          asks && {
            label: t('Send things away'),
            icon: 'paper-plane-outline',
            onPress: () => nav.navigate('TransferForm', { ask: 'yes' }),
          }
        }
        pane={{ Detail: RequestDetail, openScreen: (id) => nav.navigate('Request', { id }) }}
        items={shown}
        empty={{
          icon: 'hand-right-outline',
          title: t('No requests yet'),
          message: t('Technicians ask here for what their unit needs, or to send things away. A manager answers.'),
          action: ask,
        }}
      />
      {asking && <AskSheet onClose={() => setAsking(false)} />}
    </>
  );
}
