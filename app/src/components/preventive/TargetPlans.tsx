import { isRetired, plansOn, planStandings, t, type OnMachine } from '@fmm/core';
import { useNav } from '../../hooks/useNav';
import { useRecords, useRoleMay } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import { handOff } from '../../utils/hand-off';
import { Button } from '../ui/Button';
import { Section } from '../ui/Card';
import { Text } from '../ui/Text';
import { PLAN_ICON } from './plan-look';
import { PlanLine } from './PlanLine';

export function TargetPlans({ targetType, targetId }: OnMachine) {
  const nav = useNav();
  const db = useRecords();
  const standings = planStandings(db, plansOn(db, targetId), useToday());
  const equipment = db.get('equipment', targetId);
  const mayAdd = useRoleMay()('preventivePlan create') && !(equipment && isRetired(db, equipment));
  return (
    <Section
      title={t('Plans')}
      icon={PLAN_ICON}
      tone="green"
      action={
        mayAdd && {
          label: t('Add plan'),
          icon: 'add',
          onPress: () => nav.navigate('PlanForm', { targetType, targetId }),
        }
      }
    >
      {standings.map((standing) => (
        <PlanLine key={standing.id} standing={standing} />
      ))}
      {standings.length === 0 && (
        <Text tone="secondary">
          {mayAdd
            ? t('No plans yet. Add one, and its orders will open by themselves.')
            : t('It has no preventive plans.')}
        </Text>
      )}
      {mayAdd && (
        <Button
          label={t('Apply a template')}
          icon="copy-outline"
          onPress={() => nav.navigate('ApplyTemplate', { selection: handOff([targetId]) })}
        />
      )}
    </Section>
  );
}
