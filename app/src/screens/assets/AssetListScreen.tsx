import { isManager, REGISTER_FILTER_NAMES, registerList, t, unitName } from '@fmm/core';
import { assetListing } from '../../components/assets/asset-listing';
import { RegisterFilters, stateOptions } from '../../components/assets/RegisterFilters';
import { ListFrame } from '../../components/frames/ListFrame';
import { useSelectionActions } from '../../hooks/assets/useSelectionActions';
import { useListAddress, useParams } from '../../hooks/lists/useListAddress';
import { useNav } from '../../hooks/useNav';
import { useRecords, useRoleMay } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { AssetDetail } from './AssetScreen';

export function AssetListScreen() {
  const address = useListAddress(...REGISTER_FILTER_NAMES, 'status');
  const { filters } = address;
  const [{ sort }] = useParams('sort');
  const nav = useNav();
  const db = useRecords();
  const may = useRoleMay();
  const today = useToday();
  const selection = useSelectionActions();
  const register = registerList(db, address.query, { ...filters, sort }, today);

  const add = may('asset create') && {
    label: t('Add asset'),
    onPress: () => nav.navigate('AssetForm', { unit: filters.unit }),
  };
  const importTool =
    isManager(db.actor) &&
    ({
      label: t('Import'),
      icon: 'cloud-upload-outline',
      onPress: () => nav.navigate('Import', { kind: 'assets' }),
    } as const);

  return (
    <>
      <ListFrame
        title={t('Assets')}
        address={address}
        search={t('Search tag, name or room')}
        views={{ options: stateOptions(register, filters.status), ...address.filter('status') }}
        filters={<RegisterFilters register={register} address={address} />}
        isEmpty={register.isEmpty}
        listing={assetListing}
        presorted="tag"
        exports={{ covers: [filters.unit && unitName(db, filters.unit), filters.category] }}
        shortcut={
          !!filters.unit &&
          may('transfer create') && {
            label: t('Move everything'),
            icon: 'swap-horizontal',
            onPress: () => nav.navigate('TransferForm', { from: filters.unit, start: 'everything' }),
          }
        }
        tools={[{ label: t('Scan'), icon: 'scan', onPress: () => nav.navigate('Scan') }, importTool]}
        pane={{ Detail: AssetDetail, openScreen: (id) => nav.navigate('Asset', { id }) }}
        items={register.shown}
        empty={{
          icon: 'cube-outline',
          title: t('No assets yet'),
          message: importTool
            ? t('Import the register that you keep in a spreadsheet, or add assets one by one.')
            : add
              ? t('Add the first asset of your units, or ask a manager to import the register.')
              : t('Assets show here once a manager or a technician has registered them.'),
          action: importTool ? { ...importTool, label: t('Import a spreadsheet') } : add,
        }}
        add={(!register.isEmpty || !!importTool) && add}
        selectionActions={selection.actions}
      />
      {selection.sheet}
    </>
  );
}
