import {
  answerText,
  coded,
  limitsText,
  meterText,
  meterValue,
  passOf,
  t,
  type ChecklistLine,
  type Meter,
} from '@fmm/core';
import { useEffect, useRef } from 'react';
import type { TextInput } from 'react-native';
import { METER, type StationWork } from '../../hooks/rounds/useStation';
import { useRecords } from '../../hooks/useRecords';
import { radius, space, themedStyles, usePalette, type Tone } from '../../theme';
import type { IconName } from '../../types/look';
import { dotted } from '../../utils/lists';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Input } from '../ui/Input';
import { NumberInput } from '../ui/NumberInput';
import { Row, Stack } from '../ui/Stack';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { METER_LABELS } from '../work-orders/order-look';

interface StepProps {
  line: ChecklistLine;
  work: StationWork;
}

function Toggle(props: { label: string; icon: IconName; tone: Tone; on: boolean; onPress: () => unknown }) {
  const { label, icon, tone, on, onPress } = props;
  const { solid } = usePalette().tones[tone];
  return (
    <Tap
      role="checkbox"
      aria-label={label}
      aria-checked={on}
      onPress={onPress}
      style={[useStyles().toggle, on && { backgroundColor: solid, borderColor: solid }]}
    >
      <Icon name={icon} size={24} tone={on ? 'onSolid' : tone} />
    </Tap>
  );
}

/** The first field that was asked for takes the cursor, which also scrolls to it. */
function useAskedField({ wanted, asks }: StationWork, stepId: string) {
  const ref = useRef<TextInput>(null);
  const turn = wanted[0] === stepId ? asks : 0;
  const answeredTurn = useRef(0);
  useEffect(() => {
    if (turn > answeredTurn.current) ref.current?.focus();
    answeredTurn.current = asks;
  }, [turn, asks]);
  return { ref, error: wanted.includes(stepId) ? t('This still needs an answer.') : undefined };
}

function TypedStep({ line, work }: StepProps) {
  const { id, text, kind, unit } = line.step;
  const field = { ...useAskedField(work, id), onBlur: () => work.keepTyped(line) };
  const typed = work.typedOf(id);
  if (kind === 'text')
    return <Input {...field} label={text} value={String(typed ?? '')} onChangeText={(next) => work.type(id, next)} />;
  const outside = work.fails(line) && t('This is outside the limits, so saving it opens a corrective order.');
  return (
    <NumberInput
      {...field}
      label={unit ? `${text} (${unit})` : text}
      hint={limitsText(line.step) ?? undefined}
      error={outside ? dotted(limitsText(line.step), outside) : field.error}
      signed={(line.step.min ?? -1) < 0}
      value={typeof typed === 'number' ? typed : null}
      onChange={(next) => work.type(id, next)}
    />
  );
}

function Controls({ line: { step, answer }, work }: StepProps) {
  if (step.kind === 'photo') {
    const label = answer ? t('Take another photo') : t('Take photo');
    return <Button label={label} icon="camera-outline" onPress={() => work.photograph(step)} />;
  }
  const passed = !!answer && !answer.failed;
  const takeBack = () => work.answer({ step, value: null });
  return (
    <Row gap="sm">
      {step.kind === 'passFail' && (
        <Toggle
          label={t(coded('answer.fail', 'Fail'))}
          icon="close"
          tone="red"
          on={!!answer?.failed}
          onPress={answer?.failed ? takeBack : () => work.fail(step)}
        />
      )}
      <Toggle
        label={step.kind === 'tick' ? t(coded('answer.done', 'Done')) : t(coded('answer.pass', 'Pass'))}
        icon="checkmark"
        tone="green"
        on={passed}
        onPress={passed ? takeBack : () => work.answer(passOf(step))}
      />
    </Row>
  );
}

/** One step of the machine in hand. Once that is checked, it only shows its answer. */
export function StationStep({ line, work, editable }: StepProps & { editable: boolean }) {
  const styles = useStyles();
  const { step, answer } = line;
  if (editable && (step.kind === 'number' || step.kind === 'text')) {
    return (
      <Stack style={styles.step}>
        <TypedStep line={line} work={work} />
      </Stack>
    );
  }
  const spelt = !editable || (answer && step.kind === 'photo');
  return (
    <Row wrap gap="sm" role="group" aria-label={step.text} style={styles.step}>
      <Stack gap="xs" style={styles.words}>
        <Text>{step.text}</Text>
        {spelt && (
          <Text variant="label" tone={!answer ? 'secondary' : answer.failed ? 'red' : 'green'}>
            {answer ? answerText(answer) : t('Not answered')}
          </Text>
        )}
        {!!answer?.note && <Text variant="small">{answer.note}</Text>}
        {work.wanted.includes(step.id) && (
          <Text variant="small" tone="red" role="alert">
            {t('This still needs an answer.')}
          </Text>
        )}
      </Stack>
      {editable && <Controls line={line} work={work} />}
    </Row>
  );
}

export function StationMeter({ meter, work }: { meter: Meter; work: StationWork }) {
  const { targetType } = meter;
  const last = meterValue(useRecords(), meter);
  return (
    <Stack style={useStyles().step}>
      <NumberInput
        {...useAskedField(work, METER)}
        label={t(METER_LABELS[targetType])}
        kind={targetType === 'vehicle' ? 'whole' : 'decimal'}
        hint={last === null ? undefined : t('The last was {meter}.', { meter: meterText(targetType, last) })}
        value={work.typedOf(METER) as number | null}
        onChange={(next) => work.type(METER, next)}
      />
    </Stack>
  );
}

const useStyles = themedStyles(({ border, inputBorder }) => ({
  step: { borderTopWidth: 1, borderColor: border, paddingTop: space.sm },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
  toggle: {
    width: 52,
    height: 44,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: inputBorder,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
