import { coded, STEP_KINDS, t, withStepDefaults, type ChecklistStep } from '@fmm/core';
import { radius, space, themedStyles } from '../../theme';
import { newId } from '../../utils/new-id';
import { CheckField, NumberField, TextField, useFormField } from '../form/fields';
import { Button, IconButton } from '../ui/Button';
import { Section } from '../ui/Card';
import { Grid } from '../ui/Grid';
import { Select } from '../ui/Select';
import { Row, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { STEP_LOOKS } from './plan-look';

const NO_LIMITS = { min: null, max: null, unit: null };

interface StepEditorProps {
  at: number;
  onMoveUp: () => void;
  onRemove: () => void;
}

function StepEditor({ at, onMoveUp, onRemove }: StepEditorProps) {
  const styles = useStyles();
  const name = `checklist[${at}]`;
  const { value: step, onChange, error } = useFormField<ChecklistStep>(name);
  const label = t('Step {number}', { number: at + 1 });
  return (
    <Stack gap="sm" style={styles.step}>
      <TextField name={`${name}.text`} label={label} multiline numberOfLines={2} />
      <Select
        label={t('Answer to step {number}', { number: at + 1 })}
        options={STEP_KINDS.map((value) => ({ value, label: t(STEP_LOOKS[value].label) }))}
        value={step.kind}
        onChange={(kind) => onChange({ ...step, ...NO_LIMITS, kind })}
      />
      {step.kind === 'number' && (
        <>
          <Grid columns={2}>
            <NumberField name={`${name}.min`} label={t(coded('step.lowest', 'Lowest'))} signed />
            <NumberField name={`${name}.max`} label={t(coded('step.highest', 'Highest'))} signed />
          </Grid>
          <Text variant="small" tone={error ? 'red' : 'secondary'}>
            {error ?? t('A value outside these limits fails the step.')}
          </Text>
          <TextField
            name={`${name}.unit`}
            label={t('Measured in')}
            hint={t('Such as bar or °C.')}
            autoCapitalize="none"
          />
        </>
      )}
      <Row gap="xs">
        <Stack grow>
          <CheckField name={`${name}.required`} label={t(coded('step.required', 'Required'))} />
        </Stack>
        {at > 0 && (
          <IconButton label={t('Move step {number} up', { number: at + 1 })} icon="arrow-up" onPress={onMoveUp} />
        )}
        <IconButton label={t('Remove step {number}', { number: at + 1 })} icon="trash-outline" onPress={onRemove} />
      </Row>
    </Stack>
  );
}

/** Edits the form's `checklist`. */
export function ChecklistEditor() {
  const { value: steps, onChange } = useFormField<ChecklistStep[]>('checklist');
  const moveUp = (at: number) =>
    onChange([...steps.slice(0, at - 1), ...steps.slice(at - 1, at + 1).reverse(), ...steps.slice(at + 1)]);
  return (
    <Section title={t('Checklist')} icon="list">
      {steps.length === 0 && (
        <Text tone="secondary">
          {t('Steps for the technician to answer. One that fails opens a corrective order.')}
        </Text>
      )}
      {steps.map((step, at) => (
        <StepEditor
          key={step.id}
          at={at}
          onMoveUp={() => moveUp(at)}
          onRemove={() => onChange(steps.filter((each) => each !== step))}
        />
      ))}
      <Button
        label={t('Add a step')}
        icon="add"
        onPress={() => onChange([...steps, ...withStepDefaults([{ id: newId(), text: '' }])])}
      />
    </Section>
  );
}

const useStyles = themedStyles(({ border }) => ({
  step: {
    borderWidth: 1,
    borderColor: border,
    borderRadius: radius.control,
    padding: space.md,
    paddingBottom: space.xs,
  },
}));
