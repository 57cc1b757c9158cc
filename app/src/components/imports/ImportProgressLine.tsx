import { describeImportProgress, t } from '@fmm/core';
import { ActivityIndicator } from 'react-native';
import type { ImportStep } from '../../hooks/imports/useImport';
import { usePalette } from '../../theme';
import { ProgressBar } from '../ui/ProgressBar';
import { Row, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';

function wordsAndFraction(step: ImportStep): [string, number] {
  if (step.stage !== 'sending') return [describeImportProgress(step), step.total > 0 ? step.done / step.total : 0];
  return [step.sent < 1 ? t('Sending the file…') : t('The server has the file…'), step.sent];
}

/** What the server is doing with the file, and how far it has got. */
export function ImportProgressLine({ step }: { step: ImportStep }) {
  const { tones } = usePalette();
  const [words, fraction] = wordsAndFraction(step);
  return (
    <Stack gap="sm">
      <Row gap="sm">
        <ActivityIndicator aria-label={t('Working')} color={tones.blue.text} />
        <Text variant="label" style={{ flex: 1 }}>
          {words}
        </Text>
      </Row>
      <ProgressBar label={words} fraction={fraction} />
    </Stack>
  );
}
