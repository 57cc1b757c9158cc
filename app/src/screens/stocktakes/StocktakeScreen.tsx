import { COUNT_OUTCOMES, countTitle, findingsInOrder, searchFindings, t, unitName, type CountOutcome } from '@fmm/core';
import { useMemo, useState } from 'react';
import { ListFrame } from '../../components/frames/ListFrame';
import { NotFound } from '../../components/frames/NotFound';
import { PageFrame } from '../../components/frames/PageFrame';
import { PastNotice } from '../../components/history/PastNotice';
import { PastOf } from '../../components/history/PastOf';
import { findingListing } from '../../components/stocktakes/count-listing';
import { CountActions, CountExport } from '../../components/stocktakes/CountActions';
import { CountProgress } from '../../components/stocktakes/CountProgress';
import { outcomeName } from '../../components/stocktakes/finding-row';
import { FindingSheet } from '../../components/stocktakes/FindingSheet';
import { Sheet } from '../../components/ui/Sheet';
import { Stack } from '../../components/ui/Stack';
import { useLacks } from '../../hooks/history/usePast';
import { useListAddress } from '../../hooks/lists/useListAddress';
import { useCount } from '../../hooks/stocktakes/useCount';
import { useDeleteTool } from '../../hooks/useDeleteTool';
import { useFormat } from '../../hooks/useFormat';
import { useNav } from '../../hooks/useNav';
import type { ScreenProps } from '../../navigation/routes';
import { space, useWidthClass } from '../../theme';
import { dotted } from '../../utils/lists';

const noneOf = (): Record<CountOutcome, { title: string; message: string }> => ({
  found: { title: t('Nothing found'), message: t('No asset of this unit has been scanned.') },
  missing: {
    title: t('Nothing missing'),
    message: t('Everything on the books of this unit is accounted for.'),
  },
  misplaced: { title: t('Nothing misplaced'), message: t('No asset of another unit has been scanned here.') },
  unknown: { title: t('No unknown codes'), message: t('Every scanned code belongs to an asset.') },
  moved: { title: t('No moves'), message: t('Nothing came or went during the count.') },
  unchecked: { title: t('Nothing to check'), message: t('The server has checked every code.') },
});

const SIDE_BY_SIDE = { flexDirection: 'row', alignItems: 'center', gap: space.xl } as const;

export const StocktakeScreen = (props: ScreenProps<'Stocktake'>) => (
  <PastOf entity="stocktake" id={props.route.params.id}>
    <CountPage {...props} />
  </PastOf>
);

function CountPage({ route }: ScreenProps<'Stocktake'>) {
  const { id } = route.params;
  const show = COUNT_OUTCOMES.find((outcome) => outcome === route.params.show) ?? 'missing';
  const address = useListAddress();
  const { query: typed, setQuery } = address;
  const nav = useNav();
  const format = useFormat();
  const { db, count, findings, totals } = useCount(id);
  const isBare = useLacks('countResults');
  const { tablet } = useWidthClass();
  const [openId, setOpenId] = useState<string>();
  const [exporting, setExporting] = useState(false);
  const deleteTool = useDeleteTool('stocktake', count?.id ?? id, () => nav.popTo('Stocktakes'));
  // A search looks through every result, since it asks what became of one asset.
  const shown = useMemo(
    () => findingsInOrder(typed ? searchFindings(findings, typed) : findings.filter(({ outcome }) => outcome === show)),
    [findings, typed, show],
  );
  if (!count) return <NotFound entity="stocktake" />;

  const heading = {
    title: unitName(db, count.unitId),
    subtitle: dotted(
      countTitle(count),
      count.closedAt
        ? t('Closed {date}', { date: format.date(count.closedAt) })
        : t('Started {date}', { date: format.date(count.startedAt) }),
    ),
  };
  if (isBare)
    return (
      <PageFrame {...heading}>
        <PastNotice gap="countResults" />
      </PageFrame>
    );

  const opened = openId && findings.find((finding) => finding.id === openId);
  const options = COUNT_OUTCOMES.filter(
    (outcome) => totals[outcome] > 0 || outcome === show || (outcome !== 'moved' && outcome !== 'unchecked'),
  ).map((outcome) => ({ value: outcome, label: outcomeName(outcome, count), count: totals[outcome] }));
  const choose = (outcome: string) => {
    setQuery('');
    nav.setParams({ show: outcome });
  };
  return (
    <>
      <ListFrame
        {...heading}
        summary={
          <Stack style={tablet && SIDE_BY_SIDE}>
            <Stack grow={tablet}>
              <CountProgress totals={totals} />
            </Stack>
            <CountActions count={count} findings={findings} totals={totals} />
          </Stack>
        }
        address={address}
        search={t('Search tag, name or room')}
        views={{ options, value: typed ? undefined : show, onChange: choose }}
        exports={false}
        listing={findingListing(count)}
        opener={(finding) => () => setOpenId(finding.id)}
        tools={[{ label: t('Export'), icon: 'download-outline', onPress: () => setExporting(true) }, deleteTool]}
        items={shown}
        empty={{ icon: show === 'found' ? 'scan' : 'checkmark-done', ...noneOf()[show] }}
      />
      {!!opened && <FindingSheet count={count} finding={opened} onClose={() => setOpenId(undefined)} />}
      {exporting && (
        <Sheet title={t('Export the result')} onClose={() => setExporting(false)}>
          <CountExport count={count} />
        </Sheet>
      )}
    </>
  );
}
