import type { ReactNode } from 'react';
import { View } from 'react-native';
import { space, TARGET, themedStyles, useWidthClass } from '../../theme';
import { Row } from '../ui/Stack';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';

/** A load may hold thousands, so its lines come a page at a time. */
export const LINES_AT_FIRST = 30;

export interface LineRowProps {
  label: string;
  detail?: string | null;
  /** Why it can't go. */
  problem?: string | null;
  trailing?: ReactNode;
  onPress?: () => void;
}

export function LineRow({ label, detail, problem, trailing, onPress }: LineRowProps) {
  const styles = useStyles();
  const { cramped } = useWidthClass();
  const row = (
    <Row wrap={cramped} style={styles.row}>
      <View style={cramped ? styles.wholeLine : styles.words}>
        <Text numberOfLines={3}>{label}</Text>
        {!!(problem ?? detail) && (
          <Text variant="small" tone={problem ? 'red' : 'secondary'}>
            {problem ?? detail}
          </Text>
        )}
      </View>
      {trailing}
    </Row>
  );
  return onPress ? <Tap onPress={onPress}>{row}</Tap> : row;
}

const useStyles = themedStyles(({ border }) => ({
  row: { minHeight: TARGET + space.sm, paddingVertical: space.xs, borderTopWidth: 1, borderColor: border },
  words: { flex: 1, minWidth: 0 },
  wholeLine: { width: '100%' },
}));
