import type { ReactNode } from 'react';
import { space, useWidthClass } from '../../theme';
import { Stack } from './Stack';

const SIDE_BY_SIDE = { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: space.lg } as const;
const COLUMN = { flexGrow: 1, flexShrink: 1, flexBasis: 380, minWidth: 0 };

/** Two runs of cards: side by side on a desktop, unless a pane is too narrow for both, and otherwise one after the other. */
export function Columns({ first, second }: { first: ReactNode; second: ReactNode }) {
  const { desktop } = useWidthClass();
  return (
    <Stack gap="lg" style={desktop && SIDE_BY_SIDE}>
      <Stack gap="lg" style={desktop && COLUMN}>
        {first}
      </Stack>
      <Stack gap="lg" style={desktop && COLUMN}>
        {second}
      </Stack>
    </Stack>
  );
}
