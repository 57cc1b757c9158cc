import { CommonActions } from '@react-navigation/native';
import type { TileGroup } from '../../hooks/home/area-groups';
import { useNav } from '../../hooks/useNav';
import { radius, space, themedStyles, useWidthClass } from '../../theme';
import { Grid } from '../ui/Grid';
import { Stack } from '../ui/Stack';
import { Heading } from '../ui/Text';
import { Tile } from './HomeLinks';

/** The first group has the big tiles. Where there is room, the others lie flat. */
export function TilePanel({ groups }: { groups: readonly TileGroup[] }) {
  const styles = useStyles();
  const nav = useNav();
  const { tablet, desktop } = useWidthClass();
  return (
    <Stack gap="lg" style={[styles.panel, !tablet && styles.narrow]}>
      {groups.map(({ name, tiles }, at) => {
        const flat = tablet && at > 0;
        const tabletColumns = !flat && tiles.length === 4 ? 4 : 3;
        return (
          <Stack key={name} gap="sm">
            <Heading variant="strong" tone="onSolid">
              {name}
            </Heading>
            <Grid columns={desktop ? (flat ? 4 : Math.min(6, Math.max(4, tiles.length))) : tablet ? tabletColumns : 2}>
              {tiles.map((tile) => (
                <Tile
                  key={tile.opens}
                  {...tile}
                  flat={flat}
                  onPress={() => nav.dispatch(CommonActions.navigate(tile.opens))}
                />
              ))}
            </Grid>
          </Stack>
        );
      })}
    </Stack>
  );
}

const useStyles = themedStyles(({ smoke }) => ({
  panel: { padding: space.lg, backgroundColor: smoke, borderRadius: radius.panel },
  // Two tiles across must each hold a long word.
  narrow: { paddingHorizontal: space.md },
}));
