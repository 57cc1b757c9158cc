import { t } from '@fmm/core';
import type { LabelChoices } from '../../hooks/labels/useLabelSetup';
import { Section } from '../ui/Card';
import { NumberInput } from '../ui/NumberInput';
import { Row, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';

export function PrintOffset({ input }: Pick<LabelChoices, 'input'>) {
  return (
    <Section title={t('Print offset')} icon="move" tone="amber">
      <Text tone="secondary">
        {t(
          'Print at 100%, not “fit to page”. If the print still misses the labels, shift it. A negative number shifts it left or up.',
        )}
      </Text>
      <Row style={{ alignItems: 'flex-start' }}>
        <Stack grow>
          <NumberInput label={t('Shift right, mm')} signed {...input('right')} />
        </Stack>
        <Stack grow>
          <NumberInput label={t('Shift down, mm')} signed {...input('down')} />
        </Stack>
      </Row>
    </Section>
  );
}
