import { assetCount, countOf, handoverList, handoverTitle, t } from '@fmm/core';
import { useState } from 'react';
import { partiesLabel } from '../../components/custody/handover-look';
import { ListFrame } from '../../components/frames/ListFrame';
import { useFormat } from '../../hooks/useFormat';
import { useNav } from '../../hooks/useNav';
import { useRecordPane } from '../../hooks/useRecordPane';
import { useRecords } from '../../hooks/useRecords';
import { HandoverDetail } from './HandoverScreen';

export function HandoverListScreen() {
  const nav = useNav();
  const db = useRecords();
  const format = useFormat();
  const [query, setQuery] = useState('');
  const { openId, open } = useRecordPane((id) => nav.navigate('Handover', { id }));
  const shown = handoverList(db, query);
  const hasAny = countOf(db, 'handover') > 0;
  return (
    <ListFrame
      title={t('Handovers')}
      subtitle={t('The papers by which people answer for assets')}
      count={{ count: shown.total, label: t('Shown'), icon: 'documents', tone: 'amber' }}
      search={hasAny ? { placeholder: t('Search number, name or tag'), value: query, onChange: setQuery } : undefined}
      onClearFilters={hasAny && (() => setQuery(''))}
      items={shown}
      row={(handover) => ({
        icon: 'id-card',
        tone: 'amber',
        title: partiesLabel(handover),
        subtitle: handoverTitle(handover),
        facts: [assetCount(handover.lines.length), format.date(handover.createdAt)],
        pending: db.isPending('handover', handover.id),
        current: handover.id === openId,
        onPress: () => open(handover.id),
      })}
      empty={{
        icon: 'documents-outline',
        title: t('No handovers yet'),
        message: t('A handover starts from an asset, a selection, a room or a custodian.'),
        action: { label: t('Go to assets'), onPress: () => nav.navigate('Assets') },
      }}
      pane={openId && <HandoverDetail key={openId} id={openId} />}
    />
  );
}
