import { countOf, handoverList, t } from '@fmm/core';
import { handoverListing } from '../../components/custody/custody-listing';
import { ListFrame } from '../../components/frames/ListFrame';
import { useListAddress } from '../../hooks/lists/useListAddress';
import { useNav } from '../../hooks/useNav';
import { useRecords } from '../../hooks/useRecords';
import { HandoverDetail } from './HandoverScreen';

export function HandoverListScreen() {
  const address = useListAddress();
  const nav = useNav();
  const db = useRecords();
  const shown = handoverList(db, address.query);
  return (
    <ListFrame
      title={t('Handovers')}
      address={address}
      search={t('Search number, name or tag')}
      isEmpty={countOf(db, 'handover') === 0}
      listing={handoverListing}
      pane={{ Detail: HandoverDetail, openScreen: (id) => nav.navigate('Handover', { id }) }}
      items={shown}
      empty={{
        icon: 'documents-outline',
        title: t('No handovers yet'),
        message: t('A handover starts from an asset, a selection, a room or a custodian.'),
        action: { label: t('Go to assets'), onPress: () => nav.navigate('Assets') },
      }}
    />
  );
}
