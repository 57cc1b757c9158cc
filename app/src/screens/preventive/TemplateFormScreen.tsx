import {
  BLANK_ROUTINE,
  commands,
  intervalProblem,
  intervalText,
  plansFromTemplate,
  ROUTINE_FIELDS,
  scheduleSentence,
  starterNamed,
  t,
  templatesByTitle,
  withIntervalCheck,
  type Routine,
} from '@fmm/core';
import { CheckField, ChoiceField, TextField } from '../../components/form/fields';
import { FormFrame } from '../../components/frames/FormFrame';
import { NotFound } from '../../components/frames/NotFound';
import { ChecklistEditor } from '../../components/preventive/ChecklistEditor';
import { IntervalSection, WorkSection } from '../../components/preventive/RoutineFields';
import { Callout } from '../../components/ui/Callout';
import { Section } from '../../components/ui/Card';
import { useChanges } from '../../hooks/useChanges';
import { useNav } from '../../hooks/useNav';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useRecords } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import { changedFields, formValues } from '../../utils/form-values';

const FIELDS = [...ROUTINE_FIELDS, 'coversTemplateIds', 'updatePlans'] as const;

type Values = Routine & { coversTemplateIds: string[]; updatePlans: boolean };

const SCHEMA = withIntervalCheck(commands['planTemplate create'].payload);
const toPayload = ({ updatePlans, ...template }: Values) => template;

export function TemplateFormScreen({ route }: ScreenProps<'TemplateForm'>) {
  const { id: editedId, starter: starterName } = route.params ?? {};
  const nav = useNav();
  const db = useRecords();
  const { save } = useChanges();
  const starter = starterNamed(starterName);
  const {
    id,
    record: template,
    initial,
    missing,
  } = useRecordForm(
    'planTemplate',
    editedId,
    (stored) =>
      formValues(FIELDS, {
        coversTemplateIds: [],
        updatePlans: true,
        ...(stored ?? starter ?? BLANK_ROUTINE),
      }) as Values,
  );
  if (missing) return <NotFound entity="planTemplate" />;
  const plans = plansFromTemplate(db, id).length;
  const others = templatesByTitle(db).filter((other) => other.id !== id);

  return (
    <FormFrame
      title={template ? t('Edit template') : t('New template')}
      subtitle={starter && t("A starting point: check it against the maker's manual and local law.")}
      initial={initial}
      schema={SCHEMA}
      toPayload={toPayload}
      onSave={(values) =>
        template
          ? save(['planTemplate update', id, { ...changedFields(initial, values), updatePlans: values.updatePlans }])
          : save([
              'planTemplate create',
              id,
              { ...toPayload(values), starterName: values.title === starter?.title ? starterName : null },
            ])
      }
      onSaved={template ? undefined : () => nav.replace('Template', { id })}
    >
      {(values) => (
        <>
          <Section title={t('What it is')} icon="create">
            <TextField name="title" label={t('Title')} />
            {plans > 0 && (
              <CheckField
                name="updatePlans"
                label={t('Also update its {count, plural, one {# plan} other {# plans}}', { count: plans })}
                hint={t('They take only what you change here. Orders that are open keep their checklist.')}
              />
            )}
          </Section>
          <IntervalSection>
            {!intervalProblem(values) && Number.isInteger(values.leadDays) && (
              <Callout>{scheduleSentence(values)}</Callout>
            )}
          </IntervalSection>
          <WorkSection>
            {others.length > 0 && (
              <ChoiceField
                name="coversTemplateIds"
                label={t('Covers these smaller templates')}
                hint={t('On a machine that has both, this service also settles the smaller one.')}
                options={others.map((other) => ({ value: other.id, label: other.title, detail: intervalText(other) }))}
                many
                clearable
              />
            )}
          </WorkSection>
          <ChecklistEditor />
        </>
      )}
    </FormFrame>
  );
}
