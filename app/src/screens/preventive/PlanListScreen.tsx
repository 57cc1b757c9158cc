import { coded, DUE_STATE_NAMES, pauseOn, planList, t, templatesByTitle, type Intent } from '@fmm/core';
import { useState } from 'react';
import { ListFrame } from '../../components/frames/ListFrame';
import { UnitFilter } from '../../components/organisation/UnitFilter';
import { planListing } from '../../components/preventive/plan-listing';
import { PauseSheet } from '../../components/preventive/PlanSheets';
import { FilterPill } from '../../components/ui/OptionSheet';
import { useWorkActions } from '../../hooks/handing-out/useWorkActions';
import { useListAddress } from '../../hooks/lists/useListAddress';
import { useChanges } from '../../hooks/useChanges';
import { useNav } from '../../hooks/useNav';
import { useRecords, useRoleMay } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import type { Action, Optional } from '../../types/look';
import { optionsFrom } from '../../utils/lists';
import { PlanDetail } from './PlanScreen';

export function PlanListScreen() {
  const address = useListAddress('state', 'unit', 'template');
  const { state } = address.filters;
  const nav = useNav();
  const db = useRecords();
  const may = useRoleMay();
  const today = useToday();
  const { perform } = useChanges();
  const { actions, sheet } = useWorkActions(db);
  const [pausing, setPausing] = useState<{ ids: string[]; done: () => void }>();

  const { isEmpty, total, shown, counts } = planList(db, address.query, address.filters, today);
  const states = optionsFrom(DUE_STATE_NAMES).map((each) => ({ ...each, count: counts.get(each.value) ?? 0 }));
  const templates = templatesByTitle(db).map(({ id, title }) => ({ value: id, label: title }));

  const add = may('preventivePlan create') && { label: t('Add plan'), onPress: () => nav.navigate('PlanForm') };
  const selectionActions = (ids: string[], done: () => void): Optional<Action> => {
    const resumptions = ids
      .filter((id) => pauseOn(db.get('preventivePlan', id) ?? { pauses: [] }, today))
      .map((id): Intent => ['preventivePlan resume', id, {}]);
    const resume = async () =>
      (await perform(
        t('Resumed {count, plural, one {# plan} other {# plans}}', { count: resumptions.length }),
        ...resumptions,
      )) && done();
    const pauses = may('preventivePlan pause');
    return [
      ...(actions ? actions(ids, done) : []),
      pauses && {
        label: t(coded('work.pause', 'Pause')),
        icon: 'pause',
        onPress: () => setPausing({ ids, done }),
      },
      pauses && resumptions.length > 0 && { label: t(coded('work.resume', 'Resume')), icon: 'play', onPress: resume },
    ];
  };

  return (
    <>
      <ListFrame
        title={t('Plans')}
        address={address}
        search={t('Search plan or machine')}
        views={{
          options: [
            { value: '', label: t('All'), count: total },
            ...states.filter(({ value, count }) => count > 0 || value === state),
          ],
          ...address.filter('state'),
        }}
        filters={
          <>
            <UnitFilter {...address.filter('unit')} />
            {templates.length > 0 && (
              <FilterPill
                label={t('Template')}
                all={t('Any or none')}
                options={templates}
                {...address.filter('template')}
              />
            )}
          </>
        }
        isEmpty={isEmpty}
        listing={planListing}
        shortcut={
          may('planTemplate apply') && {
            label: t('Apply a template'),
            icon: 'duplicate-outline',
            onPress: () => nav.navigate('ApplyTemplate'),
          }
        }
        tools={[{ label: t('Templates'), icon: 'copy-outline', onPress: () => nav.navigate('Templates') }]}
        pane={{ Detail: PlanDetail, openScreen: (id) => nav.navigate('Plan', { id }) }}
        items={shown}
        empty={{
          icon: 'repeat-outline',
          title: t('No plans yet'),
          message: add
            ? t('Add a plan to one machine, or apply a template to many at once.')
            : t('Plans show here once a manager has set them up.'),
          action: add,
        }}
        add={!isEmpty && add}
        selectionActions={actions && selectionActions}
      />
      {sheet}
      {pausing && <PauseSheet planIds={pausing.ids} onPaused={pausing.done} onClose={() => setPausing(undefined)} />}
    </>
  );
}
