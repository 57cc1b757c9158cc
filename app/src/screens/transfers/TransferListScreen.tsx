import { coded, countOf, phrase, t, transferList, type TransferView } from '@fmm/core';
import { ListFrame } from '../../components/frames/ListFrame';
import { transferListing } from '../../components/transfers/transfer-listing';
import { RecordRow } from '../../components/ui/RecordRow';
import { useListAddress } from '../../hooks/lists/useListAddress';
import { useOnlooker } from '../../hooks/transfers/useOnlooker';
import { useUnsentTransfer } from '../../hooks/transfers/useUnsentTransfer';
import { useNav } from '../../hooks/useNav';
import { useRecords, useRoleMay } from '../../hooks/useRecords';
import { optionsFrom } from '../../utils/lists';
import { TransferDetail } from './TransferScreen';

const viewOptions = () =>
  optionsFrom<TransferView>({
    waiting: phrase('To receive'),
    transit: phrase('In transit'),
    late: coded('transferView.late', 'Late'),
    closed: coded('transferView.closed', 'Closed'),
  });

export function TransferListScreen() {
  const address = useListAddress('view');
  const nav = useNav();
  const db = useRecords();
  const sends = useRoleMay()('transfer create');
  const onlooker = useOnlooker();
  const unsent = useUnsentTransfer();

  const view = viewOptions().find(({ value }) => value === address.filters.view)?.value;
  const { isEmpty, total, counts, shown } = transferList(db, address.query, view, onlooker);
  const views = viewOptions()
    .filter(({ value }) => sends || value !== 'waiting')
    .map((option) => ({ ...option, count: counts[option.value] }));
  const add = sends && { label: t('Move assets'), onPress: () => nav.navigate('TransferForm') };

  return (
    <ListFrame
      title={t('Transfers')}
      address={address}
      search={t('Search number, unit or tag')}
      views={{
        options: [{ value: '', label: t('All'), count: total }, ...views],
        ...address.filter('view'),
        value: view,
      }}
      isEmpty={isEmpty}
      listing={transferListing}
      pane={{ Detail: TransferDetail, openScreen: (id) => nav.navigate('Transfer', { id }) }}
      items={shown}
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
    >
      {unsent && (
        <RecordRow
          icon={unsent.icon}
          tone={unsent.tone}
          title={unsent.label}
          subtitle={unsent.detail}
          onPress={unsent.onPress}
        />
      )}
    </ListFrame>
  );
}
