import { coded, commands, countList, countOf, t } from '@fmm/core';
import { useState } from 'react';
import { ChoiceField } from '../../components/form/fields';
import { FormSheet } from '../../components/form/FormSheet';
import { ListFrame } from '../../components/frames/ListFrame';
import { PastNotice } from '../../components/history/PastNotice';
import { UnitFilter } from '../../components/organisation/UnitFilter';
import { CampaignSheet } from '../../components/stocktakes/CampaignSheet';
import { countListing } from '../../components/stocktakes/count-listing';
import { CountsOverview } from '../../components/stocktakes/CountsOverview';
import { Text } from '../../components/ui/Text';
import { useCountResults } from '../../hooks/history/useFigures';
import { useListAddress } from '../../hooks/lists/useListAddress';
import { useStartCount } from '../../hooks/stocktakes/useStartCount';
import { useNav } from '../../hooks/useNav';
import { useRecords, useRoleMay } from '../../hooks/useRecords';
import { onlyUnit, useUnitOptions } from '../../hooks/useUnitOptions';

function StartSheet({ onClose }: { onClose: () => void }) {
  const startCount = useStartCount();
  const units = useUnitOptions('own');
  return (
    <FormSheet
      title={t('Start a count')}
      saveLabel={t('Start counting')}
      initial={{ unitId: onlyUnit(units) }}
      schema={commands['stocktake create'].payload}
      onSave={({ unitId }) => startCount(unitId ?? '')}
      onClose={onClose}
    >
      <ChoiceField name="unitId" label={t('Unit')} options={units} />
      <Text tone="secondary">
        {t('Others can scan along with you. If the unit is being counted, you join that count.')}
      </Text>
    </FormSheet>
  );
}

export function StocktakeListScreen() {
  const db = useRecords();
  const address = useListAddress('unit');
  const { unit } = address.filters;
  const nav = useNav();
  const [starting, setStarting] = useState<'count' | 'campaign'>();
  const shown = countList(db, unit);
  const { past, resultOf } = useCountResults(shown);
  const hasAny = countOf(db, 'stocktake') > 0;
  const may = useRoleMay();
  const add = may('stocktake create') && { label: t('Start a count'), onPress: () => setStarting('count') };
  return (
    <>
      <ListFrame
        title={t('Counts')}
        address={address}
        filters={<UnitFilter {...address.filter('unit')} />}
        isEmpty={!hasAny}
        listing={countListing(resultOf)}
        opener={({ id }) =>
          () =>
            nav.navigate('Stocktake', { id })
          }
        items={shown}
        groupOf={({ status }) =>
          status === 'open' ? t(coded('counts.open', 'Open')) : t(coded('counts.closed', 'Closed'))
        }
        empty={{
          icon: 'barcode-outline',
          title: t('No counts yet'),
          message: add
            ? t('Scan everything in a unit to learn what is missing, misplaced or unknown.')
            : t('They show here once a manager or a technician counts a unit.'),
          action: add,
        }}
        tools={[
          may('campaign create') && {
            label: t('Start a campaign'),
            icon: 'flag-outline',
            onPress: () => setStarting('campaign'),
          },
          { label: t('Print labels'), icon: 'print-outline', onPress: () => nav.navigate('Labels', { unit }) },
        ]}
        add={hasAny && add}
      >
        <CountsOverview />
        <PastNotice gap="countResults" past={past} />
      </ListFrame>
      {starting === 'count' && <StartSheet onClose={() => setStarting(undefined)} />}
      {starting === 'campaign' && <CampaignSheet onClose={() => setStarting(undefined)} />}
    </>
  );
}
