import { assetCount, reasonOf, sumOf, t, writeOffList, writeOffTitle } from '@fmm/core';
import { useState } from 'react';
import { ListFrame } from '../../components/frames/ListFrame';
import { writeOffBadges } from '../../components/write-offs/write-off-look';
import { useFormat } from '../../hooks/useFormat';
import { useNav } from '../../hooks/useNav';
import { useRecordPane } from '../../hooks/useRecordPane';
import { useRecords } from '../../hooks/useRecords';
import { dotted } from '../../utils/lists';
import { WriteOffDetail } from './WriteOffScreen';

export function WriteOffListScreen() {
  const nav = useNav();
  const db = useRecords();
  const format = useFormat();
  const [query, setQuery] = useState('');
  const { openId, open } = useRecordPane((id) => nav.navigate('WriteOff', { id }));
  const { isEmpty, shown } = writeOffList(db, query);
  return (
    <ListFrame
      title={t('Write-offs')}
      subtitle={t('What has left the books')}
      count={{ count: shown.total, label: t('Shown'), icon: 'archive' }}
      search={
        isEmpty ? undefined : { placeholder: t('Search number, reason or tag'), value: query, onChange: setQuery }
      }
      onClearFilters={!isEmpty && (() => setQuery(''))}
      items={shown}
      row={(writeOff) => ({
        icon: 'archive',
        tone: 'grey',
        title: writeOffTitle(writeOff),
        subtitle: dotted(reasonOf(writeOff), writeOff.reference),
        facts: [
          format.date(writeOff.date),
          assetCount(writeOff.lines.length),
          format.money(sumOf(writeOff.lines, ({ valueCents }) => valueCents) || null),
        ],
        badges: writeOffBadges(writeOff),
        pending: db.isPending('writeOff', writeOff.id),
        current: writeOff.id === openId,
        onPress: () => open(writeOff.id),
      })}
      empty={{
        icon: 'archive-outline',
        title: t('No write-offs yet'),
        message: t('A manager makes one by selecting assets in the register.'),
        action: { label: t('Go to assets'), onPress: () => nav.navigate('Assets') },
      }}
      pane={openId && <WriteOffDetail id={openId} />}
    />
  );
}
