import { coded, intervalText, planCount, plansFromTemplate, scheduleSentence, t } from '@fmm/core';
import { DetailFrame } from '../../components/frames/DetailFrame';
import { NotFound } from '../../components/frames/NotFound';
import { useLeave } from '../../components/frames/TopBar';
import { TEMPLATE_ICON } from '../../components/preventive/plan-look';
import { RoutineDetails } from '../../components/preventive/RoutineDetails';
import { Section } from '../../components/ui/Card';
import { InfoRow } from '../../components/ui/InfoRow';
import { Text } from '../../components/ui/Text';
import { useDeleteTool } from '../../hooks/useDeleteTool';
import { useNav } from '../../hooks/useNav';
import { useRecords, useRoleMay } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';

export const TemplateScreen = ({ route }: ScreenProps<'Template'>) => <TemplateDetail id={route.params.id} />;

export function TemplateDetail({ id }: { id: string }) {
  const nav = useNav();
  const db = useRecords();
  const may = useRoleMay();
  const deleteTool = useDeleteTool('planTemplate', id, useLeave());
  const template = db.get('planTemplate', id);
  if (!template) return <NotFound entity="planTemplate" />;
  const plans = plansFromTemplate(db, id).length;
  const covered = template.coversTemplateIds.flatMap((each) => db.get('planTemplate', each)?.title ?? []);
  return (
    <DetailFrame
      icon={TEMPLATE_ICON}
      title={template.title}
      subtitle={intervalText(template)}
      pending={db.isPending('planTemplate', id)}
      tools={[
        may('planTemplate update') && {
          label: t('Edit'),
          icon: 'create-outline',
          onPress: () => nav.navigate('TemplateForm', { id }),
        },
        deleteTool,
      ]}
      actions={[
        may('planTemplate apply') && {
          label: t('Apply to machines'),
          icon: 'duplicate-outline',
          kind: 'primary',
          onPress: () => nav.navigate('ApplyTemplate', { template: id }),
        },
      ]}
    >
      <Section title={t('Schedule')} icon="calendar" tone="green">
        <Text>{scheduleSentence(template)}</Text>
        <InfoRow icon="layers-outline" label={t(coded('plan.covers', 'Covers'))} value={covered.join(', ')} />
        <InfoRow
          icon="repeat-outline"
          label={t('In use by')}
          value={plans > 0 ? planCount(plans) : null}
          onPress={() => nav.navigate('Plans', { template: id })}
        />
      </Section>
      <RoutineDetails routine={template} />
    </DetailFrame>
  );
}
