import { t, writeOffList } from '@fmm/core';
import { ListFrame } from '../../components/frames/ListFrame';
import { writeOffListing } from '../../components/write-offs/write-off-listing';
import { useListAddress } from '../../hooks/lists/useListAddress';
import { useNav } from '../../hooks/useNav';
import { useRecords } from '../../hooks/useRecords';
import { WriteOffDetail } from './WriteOffScreen';

export function WriteOffListScreen() {
  const address = useListAddress();
  const nav = useNav();
  const db = useRecords();
  const { isEmpty, shown } = writeOffList(db, address.query);
  return (
    <ListFrame
      title={t('Write-offs')}
      address={address}
      search={t('Search number, reason or tag')}
      isEmpty={isEmpty}
      listing={writeOffListing}
      pane={{ Detail: WriteOffDetail, openScreen: (id) => nav.navigate('WriteOff', { id }) }}
      items={shown}
      empty={{
        icon: 'archive-outline',
        title: t('No write-offs yet'),
        message: t('A manager makes one by selecting assets in the register.'),
        action: { label: t('Go to assets'), onPress: () => nav.navigate('Assets') },
      }}
    />
  );
}
