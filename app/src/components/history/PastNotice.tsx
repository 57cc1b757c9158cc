import { gapText, leftOutText, t, type Gap } from '@fmm/core';
import { useContext } from 'react';
import { ActivityIndicator } from 'react-native';
import { PastContext, type PastInView } from '../../context/PastContext';
import { useRecords } from '../../hooks/useRecords';
import { usePalette } from '../../theme';
import type { Action } from '../../types/look';
import { ButtonRow } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { Row, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';

interface PastNoticeProps {
  gap: Gap;
  /** For a screen that fetches for itself, and so is not inside a `PastOf`. */
  past?: PastInView;
  /** What can be done with what the device has. */
  instead?: Action | false;
}

/** Says what this part of a screen lacks of the past, and why. It is nothing at all once that has come. */
export function PastNotice({ gap, past, instead = false }: PastNoticeProps) {
  const inherited = useContext(PastContext);
  const lack = gapText(useRecords(), gap);
  const { tones } = usePalette();
  const { gaps, state, problem, retry, leftOut } = past ?? inherited;
  if (!lack || !gaps.includes(gap)) return null;
  if (state === 'whole') return leftOut > 0 && <Callout>{leftOutText(leftOut)}</Callout>;
  if (state === 'fetching') {
    const fetching = t('Fetching older records from the server…');
    return (
      <Row gap="sm">
        <ActivityIndicator aria-label={fetching} color={tones.blue.accent} />
        <Text variant="small" tone="secondary" style={{ flex: 1 }}>
          {fetching}
        </Text>
      </Row>
    );
  }
  if (state === 'unasked') {
    return (
      <Row wrap gap="sm">
        <Text variant="small" tone="secondary" style={{ flexShrink: 1 }}>
          {t(lack)}
        </Text>
        <ButtonRow snug actions={[{ label: t('Show older ones'), kind: 'quiet', onPress: retry }]} />
      </Row>
    );
  }
  return (
    <Stack gap="sm">
      <Callout tone="amber">{`${t(lack)} ${problem ?? t("Older records come from the server, which can't be reached just now.")}`}</Callout>
      <ButtonRow snug actions={[instead, { label: t('Try again'), icon: 'refresh', onPress: retry }]} />
    </Stack>
  );
}
