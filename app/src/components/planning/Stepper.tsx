import { IconButton } from '../ui/Button';
import { Row } from '../ui/Stack';
import { Heading } from '../ui/Text';

interface StepperProps {
  title: string;
  /** What one step is: "month". */
  step: string;
  onStep: (by: -1 | 1) => void;
}

export function Stepper({ title, step, onStep }: StepperProps) {
  return (
    <Row gap="xs">
      <IconButton label={`Previous ${step}`} icon="chevron-back" repeats onPress={() => onStep(-1)} />
      <Heading centred aria-live="polite" style={{ flex: 1 }}>
        {title}
      </Heading>
      <IconButton label={`Next ${step}`} icon="chevron-forward" repeats onPress={() => onStep(1)} />
    </Row>
  );
}
