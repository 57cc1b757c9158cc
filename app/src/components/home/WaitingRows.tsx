import { t } from '@fmm/core';
import { useState } from 'react';
import { radius, space, TARGET, themedStyles, useWidthClass } from '../../theme';
import type { HomeRow } from '../../types/home';
import { Grid } from '../ui/Grid';
import { Icon } from '../ui/Icon';
import { Stack } from '../ui/Stack';
import { Tap } from '../ui/Tap';
import { Heading, Text } from '../ui/Text';
import { ActionRow } from './HomeLinks';

/** What waits for this person. A long list is folded, so that the tiles stay within reach. */
export function WaitingRows({ title, rows }: { title?: string; rows: readonly HomeRow[] }) {
  const styles = useStyles();
  const { tablet, desktop } = useWidthClass();
  const [unfolded, setUnfolded] = useState(false);
  if (rows.length === 0) return null;
  const [columns, room] = desktop && !rows.some(({ action }) => action) ? [3, 6] : tablet ? [2, 6] : [1, 3];
  const folded = !unfolded && rows.length > room + 1;
  return (
    <Stack gap="sm">
      {!!title && (
        <Heading variant="strong" tone="onSolid">
          {title}
        </Heading>
      )}
      <Grid columns={columns} filled>
        {(folded ? rows.slice(0, room) : rows).map((row, at) => (
          <ActionRow key={`${at} ${row.label}`} {...row} />
        ))}
      </Grid>
      {folded && (
        <Tap onPress={() => setUnfolded(true)} style={styles.more}>
          <Text variant="label" tone="onSolid" centred style={styles.words}>
            {t('{count, number} more waiting for you', { count: rows.length - room })}
          </Text>
          <Icon name="chevron-down" size={16} tone="onSolid" />
        </Tap>
      )}
    </Stack>
  );
}

const useStyles = themedStyles(({ smoke }) => ({
  words: { flexShrink: 1 },
  more: {
    padding: space.sm,
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: radius.control,
    backgroundColor: smoke,
  },
}));
