import { t, type Station } from '@fmm/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space, TARGET, widths } from '../../theme';
import type { Action } from '../../types/look';
import { dotted } from '../../utils/lists';
import { Footer } from '../frames/PageFrame';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Row, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { STOP_LOOKS } from './round-look';

/** What was last done, and the way to take it back. */
export function LastCheck({ station, onTakeBack }: { station: Station; onTakeBack: () => unknown }) {
  const { name, icon, tone } = STOP_LOOKS[station.state];
  const { tag, name: machineName } = station.machine;
  return (
    <Row gap="sm" style={styles.last}>
      <Icon name={icon} tone={tone} />
      <Text variant="label" numberOfLines={1} style={styles.grow}>
        {dotted(tag || machineName, t(name))}
      </Text>
      <Button kind="quiet" label={t('Undo')} icon="arrow-undo" onPress={onTakeBack} />
    </Row>
  );
}

interface RoundFooterProps {
  main: Action;
  other?: Action | false;
  children?: ReactNode;
}

/** The main button lies under the thumb, and keeps its place from one machine to the next. */
export function RoundFooter({ main, other, children }: RoundFooterProps) {
  return (
    <Footer width={widths.detail}>
      <Stack gap="xs">
        {children}
        <Row wrap gap="sm" style={styles.buttons}>
          {other && <Button {...other} style={styles.other} />}
          <Button kind="primary" {...main} style={styles.main} />
        </Row>
      </Stack>
    </Footer>
  );
}

const styles = StyleSheet.create({
  last: { minHeight: TARGET, marginTop: -space.sm },
  grow: { flex: 1, minWidth: 0 },
  buttons: { alignItems: 'stretch' },
  other: { flexGrow: 1, maxWidth: '100%' },
  main: { flexGrow: 6, flexBasis: 170, minHeight: 64, maxWidth: '100%' },
});
