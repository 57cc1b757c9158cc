import { t } from '@fmm/core';
import { IconButton } from '../ui/Button';
import { Row } from '../ui/Stack';
import { Heading } from '../ui/Text';

interface StepperProps {
  title: string;
  step: 'month' | 'week';
  onStep: (by: -1 | 1) => void;
}

export function Stepper({ title, step, onStep }: StepperProps) {
  return (
    <Row gap="xs">
      <IconButton
        label={step === 'month' ? t('Previous month') : t('Previous week')}
        icon="chevron-back"
        repeats
        onPress={() => onStep(-1)}
      />
      <Heading centred aria-live="polite" style={{ flex: 1 }}>
        {title}
      </Heading>
      <IconButton
        label={step === 'month' ? t('Next month') : t('Next week')}
        icon="chevron-forward"
        repeats
        onPress={() => onStep(1)}
      />
    </Row>
  );
}
