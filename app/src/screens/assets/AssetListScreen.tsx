import { CONDITION_NAMES, everyItem, exportName, isManager, registerTable, t, unitName } from '@fmm/core';
import { useState } from 'react';
import { assetBadges } from '../../components/assets/asset-look';
import { RegisterFilterBar } from '../../components/assets/RegisterFilterBar';
import { ListFrame } from '../../components/frames/ListFrame';
import { Button } from '../../components/ui/Button';
import { Row } from '../../components/ui/Stack';
import { NO_FILTERS, useRegister } from '../../hooks/assets/useRegister';
import { useSelectionActions } from '../../hooks/assets/useSelectionActions';
import { useDocuments } from '../../hooks/useDocuments';
import { useFormat } from '../../hooks/useFormat';
import { useNav } from '../../hooks/useNav';
import { useRecordPane } from '../../hooks/useRecordPane';
import { useRecords, useRoleMay } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../navigation/routes';
import { useWidthClass } from '../../theme';
import { dotted } from '../../utils/lists';
import { AssetDetail } from './AssetScreen';

export function AssetListScreen({ route }: ScreenProps<'Assets'>) {
  const filters = route.params ?? {};
  const nav = useNav();
  const db = useRecords();
  const may = useRoleMay();
  const format = useFormat();
  const today = useToday();
  const selection = useSelectionActions();
  const { exportCsv } = useDocuments();
  const [query, setQuery] = useState('');
  const register = useRegister(query, filters);
  const { openId, open } = useRecordPane((id) => nav.navigate('Asset', { id }));

  const asTable = useWidthClass().desktop && !openId;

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
  const clear = () => {
    setQuery('');
    nav.setParams(NO_FILTERS);
  };

  return (
    <>
      <ListFrame
        title={t('Assets')}
        subtitle={t('What you hold, and where')}
        count={{ count: register.shown.total, label: t('Shown'), icon: 'cube' }}
        search={
          register.isEmpty
            ? undefined
            : { placeholder: t('Search tag, name or room'), value: query, onChange: setQuery }
        }
        filters={
          !register.isEmpty && (
            <>
              <RegisterFilterBar register={register} filters={filters} onChange={(changes) => nav.setParams(changes)} />
              {!!filters.unit && (
                <Row wrap gap="sm">
                  {may('transfer create') && (
                    <Button
                      label={t('Move everything')}
                      onPress={() => nav.navigate('TransferForm', { from: filters.unit, start: 'everything' })}
                    />
                  )}
                  <Button label={t('Unit labels')} onPress={() => nav.navigate('Labels', { unit: filters.unit })} />
                </Row>
              )}
            </>
          )
        }
        onClearFilters={!register.isEmpty && clear}
        items={register.shown}
        row={(asset) => ({
          icon: 'cube',
          tone: asset.disposedAt ? 'grey' : 'blue',
          title: asset.name,
          subtitle: asTable ? dotted(asset.tag, asset.brand, asset.model) : asset.tag,
          facts: [
            unitName(db, asset.unitId),
            asset.location,
            ...(asTable
              ? [
                  asset.category,
                  ...(register.hasConditions ? [asset.condition && t(CONDITION_NAMES[asset.condition])] : []),
                  format.money(asset.valueCents),
                ]
              : []),
          ],
          badges: assetBadges(asset, today),
          pending: db.isPending('asset', asset.id),
          current: asset.id === openId,
          onPress: () => open(asset.id),
        })}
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
        tools={[
          { label: t('Scan'), icon: 'scan', onPress: () => nav.navigate('Scan') },
          importTool,
          register.shown.total > 0 && {
            label: t('Export'),
            icon: 'download-outline',
            onPress: () =>
              exportCsv(exportName('assets', filters.unit && unitName(db, filters.unit), filters.category, today), [
                registerTable(db, everyItem(register.shown)),
              ]),
          },
        ]}
        add={(!register.isEmpty || !!importTool) && add}
        selectionActions={selection.actions}
        pane={openId && <AssetDetail key={openId} id={openId} />}
      />
      {selection.sheet}
    </>
  );
}
