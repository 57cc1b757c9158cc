import {
  byLabel,
  CAMPAIGN_OUTCOME_NAMES,
  closedUnitsText,
  formatNumber,
  t,
  UNIT_PROGRESS_NAMES,
  unitName,
  type Campaign,
  type CampaignLine,
  type CampaignUnit,
  type Intent,
  type UnitProgress,
} from '@fmm/core';
import { useState } from 'react';
import { ExportButtons } from '../../components/documents/ExportButtons';
import { ListFrame } from '../../components/frames/ListFrame';
import { NotFound } from '../../components/frames/NotFound';
import { type Tool } from '../../components/frames/TopBar';
import { PastNotice } from '../../components/history/PastNotice';
import { foundOf } from '../../components/stocktakes/campaign-rows';
import { CampaignSheet } from '../../components/stocktakes/CampaignSheet';
import { campaignLineListing, campaignUnitListing } from '../../components/stocktakes/count-listing';
import { progressText } from '../../components/stocktakes/CountProgress';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Sheet } from '../../components/ui/Sheet';
import { Stack } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { useFeedback } from '../../context/FeedbackContext';
import { useCampaign } from '../../hooks/stocktakes/useCampaign';
import { useStartCount } from '../../hooks/stocktakes/useStartCount';
import { useChanges } from '../../hooks/useChanges';
import { useDeleteTool } from '../../hooks/useDeleteTool';
import { useFormat } from '../../hooks/useFormat';
import { useNav } from '../../hooks/useNav';
import { useRecords, useRoleMay } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import { type Optional } from '../../types/look';
import { dotted, optionsFrom } from '../../utils/lists';

const PROGRESS_ORDER: UnitProgress[] = ['open', 'notStarted', 'closed'];

export function CampaignScreen({ route }: ScreenProps<'Campaign'>) {
  const campaign = useRecords().get('campaign', route.params.id);
  return campaign ? <CampaignPage campaign={campaign} show={route.params.show} /> : <NotFound entity="campaign" />;
}

function useClosing({ id, closedAt }: Campaign, units: readonly CampaignUnit[]): Tool | false {
  const { objection, perform } = useChanges();
  const { confirm, toast } = useFeedback();
  const closing: Intent = ['campaign close', id, {}];
  const onPress = async () => {
    const reason = objection(closing);
    if (reason) return toast(reason, { failure: true });
    const message = t(
      '{count, plural, =0 {} one {# unit has not been counted. } other {# units have not been counted. }}Later counts will be no part of it.',
      { count: units.filter(({ count }) => !count).length },
    );
    if (await confirm({ title: t('Close this campaign?'), message, confirm: t('Close campaign') }))
      await perform(t('Campaign closed'), closing);
  };
  return (
    useRoleMay()('campaign close') && !closedAt && { label: t('Close campaign'), icon: 'lock-closed-outline', onPress }
  );
}

function CampaignPage({ campaign, show }: { campaign: Campaign; show: string | undefined }) {
  const { id, name, startedAt, closedAt } = campaign;
  const db = useRecords();
  const nav = useNav();
  const may = useRoleMay();
  const format = useFormat();
  const { confirm, toast } = useFeedback();
  const { units, result, past, paper } = useCampaign(campaign);
  const startCount = useStartCount();
  const closing = useClosing(campaign, units);
  const deleteTool = useDeleteTool('campaign', id, () => nav.popTo('Stocktakes'));
  const [sheet, setSheet] = useState<'edit' | 'export'>();

  const outcomes = result
    ? optionsFrom(CAMPAIGN_OUTCOME_NAMES).map((option) => ({ ...option, count: result.totals[option.value] }))
    : [];
  const outcome = outcomes.find(({ value }) => value === show)?.value;
  const unitsInOrder = units
    .map((unit) => ({ ...unit, label: unitName(db, unit.id) }))
    .sort((a, b) => PROGRESS_ORDER.indexOf(a.progress) - PROGRESS_ORDER.indexOf(b.progress) || byLabel(a, b));

  const offerToStart = async (unitId: string) => {
    const title = t('Start counting {unit}?', { unit: unitName(db, unitId) });
    if (
      !(await confirm({
        title,
        message: t('The count becomes part of {name}.', { name }),
        confirm: t('Start counting'),
      }))
    )
      return;
    const started = await startCount(unitId);
    if (!started.saved) toast(started.reason, { failure: true });
  };
  const openUnit = ({ id: unitId, count }: CampaignUnit) => {
    if (count) return () => nav.navigate('Stocktake', { id: count.id });
    return !closedAt && may('stocktake create') ? () => void offerToStart(unitId) : undefined;
  };
  const openLine = ({ outcome: its, assetId, countId }: CampaignLine) =>
    its === 'missing' && assetId
      ? nav.navigate('Asset', { id: assetId })
      : nav.navigate('Stocktake', { id: countId, show: its === 'elsewhere' ? 'misplaced' : its });
  const groupOfUnit = ({ progress }: CampaignUnit) =>
    dotted(t(UNIT_PROGRESS_NAMES[progress]), formatNumber(units.filter((each) => each.progress === progress).length));

  const tools: Optional<Tool> = [
    !!paper && { label: t('Export'), icon: 'download-outline', onPress: () => setSheet('export') },
    !closedAt &&
      may('campaign update') && { label: t('Edit'), icon: 'create-outline', onPress: () => setSheet('edit') },
    deleteTool,
  ];
  const page = {
    title: name,
    subtitle: closedAt
      ? t('Closed {date}', { date: format.date(closedAt) })
      : t('Started {date}', { date: format.date(startedAt) }),
    tools,
    shortcut: closing,
    exports: false,
    summary: (
      <>
        <Stack gap="xs">
          <Text variant="strong">{closedUnitsText(units)}</Text>
          <ProgressBar
            label={t('Units closed')}
            tone="green"
            fraction={units.filter(({ progress }) => progress === 'closed').length / units.length}
          />
          {result && units.some(({ count }) => count) && (
            <Text tone="secondary">{progressText(foundOf(result.totals))}</Text>
          )}
        </Stack>
        <PastNotice gap="countResults" past={past} />
      </>
    ),
    views: result && {
      options: [{ value: '', label: t('Units'), count: units.length }, ...outcomes],
      value: outcome,
      onChange: (next: string) => nav.setParams({ show: next || undefined }),
    },
    empty: {
      icon: 'checkmark-done',
      title: t('Nothing to show'),
      message: outcome
        ? t('No count of this campaign has such a result.')
        : t('None of your units is part of this campaign.'),
    },
  } as const;

  return (
    <>
      {result && outcome ? (
        <ListFrame
          {...page}
          listing={campaignLineListing}
          items={result.lines.filter((line) => line.outcome === outcome)}
          groupOf={({ unitId }) => unitName(db, unitId)}
          opener={(line) => () => openLine(line)}
        />
      ) : (
        <ListFrame
          {...page}
          listing={campaignUnitListing(result?.units)}
          items={unitsInOrder}
          groupOf={groupOfUnit}
          opener={openUnit}
        />
      )}
      {sheet === 'edit' && <CampaignSheet campaign={campaign} onClose={() => setSheet(undefined)} />}
      {sheet === 'export' && paper && (
        <Sheet title={t('Export the result')} onClose={() => setSheet(undefined)}>
          <ExportButtons name={name} document={paper} />
        </Sheet>
      )}
    </>
  );
}
