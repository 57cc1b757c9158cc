import { ASSET_STATUS_NAMES, assetsByTag, countBy, searchAssets, unitName } from '@fmm/core';
import { useMemo, useState } from 'react';
import { assetBadge } from '../../components/assets/asset-look';
import { ListFrame } from '../../components/frames/ListFrame';
import { FilterPill } from '../../components/ui/OptionSheet';
import { PillBar, Pills } from '../../components/ui/Pills';
import { useNav } from '../../hooks/useNav';
import { useRecordPane } from '../../hooks/useRecordPane';
import { useRecords, useRoleMay } from '../../hooks/useRecords';
import { useUnitOptions } from '../../hooks/useUnitOptions';
import type { ScreenProps } from '../../navigation/routes';
import { optionsFrom } from '../../utils/lists';
import { AssetDetail } from './AssetScreen';

export function AssetListScreen({ route }: ScreenProps<'Assets'>) {
  const { status, unit } = route.params ?? {};
  const nav = useNav();
  const db = useRecords();
  const may = useRoleMay();
  const units = useUnitOptions('own');
  const [query, setQuery] = useState('');
  const { openId, open } = useRecordPane((id) => nav.navigate('Asset', { id }));

  const assets = assetsByTag(db.all('asset'));
  const found = useMemo(
    () => searchAssets(assets, query).filter((asset) => !unit || asset.unitId === unit),
    [assets, query, unit],
  );
  const shown = useMemo(() => found.filter((asset) => !status || asset.status === status), [found, status]);
  const counts = countBy(found, (asset) => asset.status);
  const statuses = optionsFrom(ASSET_STATUS_NAMES).map((option) => ({
    ...option,
    count: counts.get(option.value) ?? 0,
  }));
  const add = may('asset create') && { label: 'Add asset', onPress: () => nav.navigate('AssetForm') };
  const clear = () => {
    setQuery('');
    nav.setParams({ status: undefined, unit: undefined });
  };

  return (
    <ListFrame
      title="Assets"
      subtitle="What you hold, and where"
      count={{ count: shown.length, label: 'Shown', icon: 'cube' }}
      search={{ placeholder: 'Search tag, name, serial or room', value: query, onChange: setQuery }}
      filters={
        <PillBar>
          <FilterPill
            label="Unit"
            all="All units"
            options={units}
            value={unit}
            onChange={(next) => nav.setParams({ unit: next })}
          />
          <Pills
            options={[{ value: '', label: 'All', count: found.length }, ...statuses]}
            value={status ?? ''}
            onChange={(next) => nav.setParams({ status: next || undefined })}
          />
        </PillBar>
      }
      onClearFilters={assets.length > 0 && clear}
      items={shown}
      row={(asset) => ({
        icon: 'cube',
        title: asset.name,
        subtitle: asset.tag,
        facts: [unitName(db, asset.unitId), asset.location],
        badges: [assetBadge(asset.status)],
        pending: db.isPending('asset', asset.id),
        current: asset.id === openId,
        onPress: () => open(asset.id),
      })}
      empty={{ icon: 'cube-outline', title: 'No assets yet', message: 'Register what your units hold.', action: add }}
      tools={[{ label: 'Scan', icon: 'scan', onPress: () => nav.navigate('Scan') }]}
      add={assets.length > 0 && add}
      pane={openId && <AssetDetail key={openId} id={openId} />}
    />
  );
}
