import {
  assetCount,
  coded,
  countOf,
  isTransferLate,
  phrase,
  routeLabel,
  t,
  transferList,
  transferTitle,
  type TransferView,
} from '@fmm/core';
import { useState } from 'react';
import { ListFrame } from '../../components/frames/ListFrame';
import { transferBadges } from '../../components/transfers/transfer-look';
import { PillBar, Pills } from '../../components/ui/Pills';
import { RecordRow } from '../../components/ui/RecordRow';
import { useOnlooker } from '../../hooks/transfers/useOnlooker';
import { useUnsentTransfer } from '../../hooks/transfers/useUnsentTransfer';
import { useFormat } from '../../hooks/useFormat';
import { useNav } from '../../hooks/useNav';
import { useRecordPane } from '../../hooks/useRecordPane';
import { useRecords, useRoleMay } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import { optionsFrom } from '../../utils/lists';
import { TransferDetail } from './TransferScreen';

const viewOptions = () =>
  optionsFrom<TransferView>({
    waiting: phrase('To receive'),
    transit: phrase('In transit'),
    late: coded('transferView.late', 'Late'),
    closed: coded('transferView.closed', 'Closed'),
  });

export function TransferListScreen({ route }: ScreenProps<'Transfers'>) {
  const nav = useNav();
  const db = useRecords();
  const format = useFormat();
  const sends = useRoleMay()('transfer create');
  const onlooker = useOnlooker();
  const unsent = useUnsentTransfer();
  const [query, setQuery] = useState('');
  const { openId, open } = useRecordPane((id) => nav.navigate('Transfer', { id }));

  const view = viewOptions().find(({ value }) => value === route.params?.view)?.value;
  const { isEmpty, total, counts, shown } = transferList(db, query, view, onlooker);
  const views = viewOptions()
    .filter(({ value }) => sends || value !== 'waiting')
    .map((option) => ({ ...option, count: counts[option.value] }));
  const add = sends && { label: t('Move assets'), onPress: () => nav.navigate('TransferForm') };
  const clear = () => {
    setQuery('');
    nav.setParams({ view: undefined });
  };

  return (
    <ListFrame
      title={t('Transfers')}
      subtitle={t('Loads sent between units')}
      count={{ count: shown.total, label: t('Shown'), icon: 'paper-plane' }}
      search={!isEmpty ? { placeholder: t('Search number, unit or tag'), value: query, onChange: setQuery } : undefined}
      filters={
        <>
          {!isEmpty && (
            <PillBar>
              <Pills
                options={[{ value: '', label: t('All'), count: total }, ...views]}
                value={view ?? ''}
                onChange={(next) => nav.setParams({ view: next || undefined })}
              />
            </PillBar>
          )}
          {unsent && (
            <RecordRow
              icon={unsent.icon}
              tone={unsent.tone}
              title={unsent.label}
              subtitle={unsent.detail}
              onPress={unsent.onPress}
            />
          )}
        </>
      }
      onClearFilters={!isEmpty && clear}
      items={shown}
      row={(transfer) => ({
        icon: 'paper-plane',
        tone: transfer.status === 'in_transit' ? 'violet' : 'blue',
        title: routeLabel(db, transfer),
        subtitle: transferTitle(transfer),
        facts: [assetCount(transfer.lines.length), format.date(transfer.createdAt)],
        badges: transferBadges(transfer, isTransferLate(transfer, onlooker.today, onlooker.timeZone)),
        pending: db.isPending('transfer', transfer.id),
        current: transfer.id === openId,
        onPress: () => open(transfer.id),
      })}
      empty={
        sends && isEmpty && countOf(db, 'asset') === 0
          ? {
              icon: 'paper-plane-outline',
              title: t('Nothing to send yet'),
              message: t('A transfer moves many assets at once. Register some first.'),
              action: { label: t('Go to assets'), onPress: () => nav.navigate('Assets') },
            }
          : {
              icon: 'paper-plane-outline',
              title: t('No transfers yet'),
              message: sends
                ? t('A transfer moves many assets at once, with a number and a handover document.')
                : t('They show here once a unit sends assets to another.'),
              action: add,
            }
      }
      add={!isEmpty && add}
      pane={openId && <TransferDetail id={openId} />}
    />
  );
}
