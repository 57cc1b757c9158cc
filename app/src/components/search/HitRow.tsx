import { entityTitle, type SearchHit } from '@fmm/core';
import { memo } from 'react';
import { Platform, type View } from 'react-native';
import { radius, space, themedStyles, useWidthClass } from '../../theme';
import type { SearchWays } from '../../types/search';
import { dotted } from '../../utils/lists';
import { IconCircle } from '../ui/Icon';
import { Stack } from '../ui/Stack';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { KIND_LOOKS } from './kind-look';

interface HitRowProps extends SearchHit {
  elementId: string;
  current: boolean;
  onOpen: SearchWays['open'];
}

function bringIntoView(row: View | null): void {
  if (Platform.OS === 'web' && row)
    requestAnimationFrame(() => (row as unknown as HTMLElement).scrollIntoView({ block: 'nearest' }));
}

export const HitRow = memo(function HitRow({ kind, id, title, detail, elementId, current, onOpen }: HitRowProps) {
  const styles = useStyles();
  const { cramped } = useWidthClass();
  const kindName = entityTitle(kind);
  return (
    <Tap
      ref={current ? bringIntoView : undefined}
      id={elementId}
      role="option"
      aria-selected={current}
      tabIndex={-1}
      onPress={() => onOpen({ kind, id })}
      style={[styles.row, current && styles.current]}
    >
      {!cramped && <IconCircle {...KIND_LOOKS[kind]} size={32} />}
      <Stack grow style={styles.words}>
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="small" tone="secondary" numberOfLines={2}>
          {dotted(!title.startsWith(`${kindName} `) && kindName, detail)}
        </Text>
      </Stack>
    </Tap>
  );
});

const useStyles = themedStyles(({ tones }) => ({
  row: {
    minHeight: 52,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  current: { backgroundColor: tones.blue.tint, borderColor: tones.blue.accent },
  words: { gap: 0 },
}));
