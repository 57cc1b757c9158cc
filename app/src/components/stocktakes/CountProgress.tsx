import { t, type CountTotals } from '@fmm/core';
import { ProgressBar } from '../ui/ProgressBar';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';

export const progressText = ({ found, expected }: Pick<CountTotals, 'found' | 'expected'>): string =>
  t('{found, number} of {expected, number} found', { found, expected });

export function CountProgress({ totals }: { totals: CountTotals }) {
  return (
    <Stack gap="xs">
      <Text variant="strong" aria-live="polite">
        {progressText(totals)}
      </Text>
      <ProgressBar label={t('Found so far')} tone="green" fraction={totals.found / totals.expected} />
    </Stack>
  );
}
