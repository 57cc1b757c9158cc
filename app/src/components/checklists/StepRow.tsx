import { answerText, coded, limitsText, orderNumber, t, type ChecklistLine, type WorkOrder } from '@fmm/core';
import { useState } from 'react';
import { useAnswer } from '../../hooks/checklists/useAnswer';
import { useNav } from '../../hooks/useNav';
import { useRecords } from '../../hooks/useRecords';
import { space, themedStyles } from '../../theme';
import { dotted } from '../../utils/lists';
import { AttachmentTile } from '../attachments/AttachmentTile';
import { FileGrid } from '../attachments/FileTile';
import { Button, ButtonRow } from '../ui/Button';
import { CheckRow } from '../ui/CheckRow';
import { Icon } from '../ui/Icon';
import { Row, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { AnswerSheet } from './AnswerSheet';

interface StepRowProps extends ChecklistLine {
  order: WorkOrder;
  editable: boolean;
}

function StepButtons({ order, step, answer }: StepRowProps) {
  const { submit, give, fail, photograph } = useAnswer(order.id, step);
  const [typing, setTyping] = useState(false);
  if (step.kind === 'passFail') {
    return (
      <ButtonRow
        actions={[
          {
            label: t(coded('answer.pass', 'Pass')),
            icon: 'checkmark',
            kind: answer?.value === 'pass' ? 'primary' : 'secondary',
            onPress: () => give('pass'),
          },
          {
            label: t(coded('answer.fail', 'Fail')),
            icon: 'close',
            kind: answer?.failed ? 'danger' : 'secondary',
            onPress: fail,
          },
        ]}
      />
    );
  }
  if (step.kind === 'photo')
    return (
      <Button label={answer ? t('Take another photo') : t('Take photo')} icon="camera-outline" onPress={photograph} />
    );
  const labels =
    step.kind === 'number'
      ? { first: t('Enter value'), again: t('Change value') }
      : { first: t('Enter answer'), again: t('Change answer') };
  return (
    <>
      <Button label={answer ? labels.again : labels.first} icon="create-outline" onPress={() => setTyping(true)} />
      {typing && <AnswerSheet step={step} answer={answer} onSave={submit} onClose={() => setTyping(false)} />}
    </>
  );
}

function TickRow({ order, step, answer }: StepRowProps) {
  const { give } = useAnswer(order.id, step);
  return (
    <CheckRow
      label={step.text}
      detail={step.required ? t(coded('step.required', 'Required')) : undefined}
      checked={!!answer}
      onChange={(ticked) => void give(ticked || null)}
    />
  );
}

function Outcome({ step, answer, editable }: StepRowProps) {
  const tone = !answer ? 'secondary' : answer.failed ? 'red' : 'green';
  const hints = dotted(step.required && !answer && t(coded('step.required', 'Required')), limitsText(step));
  const spelt = answer && !(editable && step.kind === 'passFail');
  return (
    <Row style={{ alignItems: 'flex-start' }}>
      <Icon
        name={!answer ? 'ellipse-outline' : answer.failed ? 'close-circle' : 'checkmark-circle'}
        size={24}
        tone={tone}
      />
      <Stack grow gap="xs">
        <Text>{answer?.stepText ?? step.text}</Text>
        {spelt && (
          <Text variant="label" tone={step.kind === 'text' ? undefined : tone}>
            {answerText(answer)}
          </Text>
        )}
        {!!answer?.note && <Text variant="small">{answer.note}</Text>}
        {!!hints && (
          <Text variant="small" tone="secondary">
            {hints}
          </Text>
        )}
      </Stack>
    </Row>
  );
}

export function StepRow(props: StepRowProps) {
  const { step, answer, editable } = props;
  const styles = useStyles();
  const nav = useNav();
  const db = useRecords();
  const photo = answer?.kind === 'photo' ? db.get('attachment', answer.value) : undefined;
  const corrective = db.get('workOrder', answer?.correctiveOrderId);
  const ticking = editable && step.kind === 'tick';
  return (
    <Stack gap="sm" role="group" aria-label={step.text} style={[styles.step, ticking && styles.tight]}>
      {ticking ? <TickRow {...props} /> : <Outcome {...props} />}
      {photo && (
        <FileGrid>
          <AttachmentTile attachment={photo} />
        </FileGrid>
      )}
      {editable && !ticking && <StepButtons {...props} />}
      {corrective && (
        <Button
          kind="quiet"
          icon="construct-outline"
          label={
            corrective.number === null
              ? t('Corrective order opened')
              : t('Corrective order {number}', { number: orderNumber(corrective) })
          }
          onPress={() => nav.push('WorkOrder', { id: corrective.id })}
        />
      )}
    </Stack>
  );
}

const useStyles = themedStyles(({ border }) => ({
  step: { borderTopWidth: 1, borderColor: border, paddingTop: space.md },
  tight: { paddingTop: space.xs, marginBottom: -space.sm },
}));
