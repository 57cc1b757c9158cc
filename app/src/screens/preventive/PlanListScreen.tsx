import {
  coded,
  DUE_STATE_NAMES,
  dueText,
  intervalText,
  machineName,
  pauseOn,
  planList,
  t,
  templatesByTitle,
  unitName,
  type Intent,
} from '@fmm/core';
import { useState } from 'react';
import { ListFrame } from '../../components/frames/ListFrame';
import type { Tool } from '../../components/frames/TopBar';
import { UnitFilter } from '../../components/organisation/UnitFilter';
import { DUE_TONES, dueBadge, PLAN_ICON } from '../../components/preventive/plan-look';
import { PauseSheet } from '../../components/preventive/PlanSheets';
import { ButtonRow } from '../../components/ui/Button';
import { FilterPill } from '../../components/ui/OptionSheet';
import { PillBar, Pills } from '../../components/ui/Pills';
import { useWorkActions } from '../../hooks/handing-out/useWorkActions';
import { useChanges } from '../../hooks/useChanges';
import { useNav } from '../../hooks/useNav';
import { useRecordPane } from '../../hooks/useRecordPane';
import { useRecords, useRoleMay } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../navigation/routes';
import { useWidthClass } from '../../theme';
import type { Action, Optional } from '../../types/look';
import { optionsFrom } from '../../utils/lists';
import { PlanDetail } from './PlanScreen';

export function PlanListScreen({ route }: ScreenProps<'Plans'>) {
  const { state, unit, template } = route.params ?? {};
  const nav = useNav();
  const db = useRecords();
  const may = useRoleMay();
  const today = useToday();
  const { tablet } = useWidthClass();
  const { perform } = useChanges();
  const { actions, sheet } = useWorkActions(db);
  const [query, setQuery] = useState('');
  const [pausing, setPausing] = useState<{ ids: string[]; done: () => void }>();
  const { openId, open } = useRecordPane((id) => nav.navigate('Plan', { id }));

  const { isEmpty, total, shown, counts } = planList(db, query, { state, unit, template }, today);
  const states = optionsFrom(DUE_STATE_NAMES).map((each) => ({ ...each, count: counts.get(each.value) ?? 0 }));
  const templates = templatesByTitle(db).map(({ id, title }) => ({ value: id, label: title }));

  const add = may('preventivePlan create') && { label: t('Add plan'), onPress: () => nav.navigate('PlanForm') };
  const templateTools: Optional<Tool> = [
    { label: t('Templates'), icon: 'copy-outline', onPress: () => nav.navigate('Templates') },
    may('planTemplate apply') && {
      label: t('Apply a template'),
      icon: 'duplicate-outline',
      onPress: () => nav.navigate('ApplyTemplate'),
    },
  ];
  // A narrow top bar shows only icons, and nobody would guess these two.
  const inTopBar = tablet && !openId;
  const clear = () => {
    setQuery('');
    nav.setParams({ state: undefined, unit: undefined, template: undefined });
  };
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
        subtitle={t('Work that comes round again')}
        count={{ count: shown.total, label: t('Shown'), icon: PLAN_ICON, tone: 'green' }}
        search={{ placeholder: t('Search plan or machine'), value: query, onChange: setQuery }}
        filters={
          <>
            {!inTopBar && <ButtonRow actions={templateTools} />}
            <PillBar>
              <UnitFilter value={unit} onChange={(next) => nav.setParams({ unit: next })} />
              {templates.length > 0 && (
                <FilterPill
                  label={t('Template')}
                  all={t('Any or none')}
                  options={templates}
                  value={template}
                  onChange={(next) => nav.setParams({ template: next })}
                />
              )}
              <Pills
                options={[
                  { value: '', label: t('All'), count: total },
                  ...states.filter(({ value, count }) => count > 0 || value === state),
                ]}
                value={state ?? ''}
                onChange={(next) => nav.setParams({ state: next || undefined })}
              />
            </PillBar>
          </>
        }
        onClearFilters={!isEmpty && !!(query || state || unit || template) && clear}
        items={shown}
        row={({ id, plan, machine, due }) => ({
          icon: PLAN_ICON,
          tone: DUE_TONES[due.state],
          title: plan.title,
          subtitle: machineName(machine),
          facts: [unitName(db, machine.unitId), intervalText(plan)],
          badges: [
            due.state === 'stopped' || due.state === 'paused'
              ? dueBadge(due.state)
              : { label: dueText(plan, due, today), tone: DUE_TONES[due.state] },
          ],
          pending: db.isPending('preventivePlan', id),
          current: id === openId,
          onPress: () => open(id),
        })}
        empty={{
          icon: 'repeat-outline',
          title: t('No plans yet'),
          message: add
            ? t('Add a plan to one machine, or apply a template to many at once.')
            : t('Plans show here once a manager has set them up.'),
          action: add,
        }}
        tools={inTopBar ? templateTools : []}
        add={!isEmpty && add}
        selectionActions={actions && selectionActions}
        pane={openId && <PlanDetail key={openId} id={openId} />}
      />
      {sheet}
      {pausing && <PauseSheet planIds={pausing.ids} onPaused={pausing.done} onClose={() => setPausing(undefined)} />}
    </>
  );
}
