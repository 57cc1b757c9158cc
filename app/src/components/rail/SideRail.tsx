import { t } from '@fmm/core';
import { CommonActions, type NavigationState } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { ScrollView, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHome } from '../../hooks/home/useHome';
import { useOrganisation } from '../../hooks/useRecords';
import { space, themedStyles, usePalette, useRailWidth } from '../../theme';
import type { AreaScreen } from '../../types/home';
import { RailSearch } from '../search/SearchButtons';
import { Text } from '../ui/Text';
import { RailLink } from './RailLink';

interface SideRailProps {
  /** The stack, whose first screen is Home. */
  state: NavigationState;
  pathOf: (screen: string) => string;
}

/** The area of the topmost screen that has one: by its own screen, or else by the first word of its path. */
function currentArea(areas: readonly AreaScreen[], { state, pathOf }: SideRailProps): AreaScreen | undefined {
  const firstWord = (screen: string) => pathOf(screen).split('/')[0];
  return state.routes
    .map(({ name }) => areas.find((area) => area === name) ?? areas.find((area) => firstWord(area) === firstWord(name)))
    .findLast(Boolean);
}

/** Leaves only Home under the area, so that screens don't pile up. An area that is open already keeps its filters. */
function goingTo(area: AreaScreen | null, state: NavigationState) {
  const kept = state.routes.slice(0, state.routes[1]?.name === area ? 2 : 1);
  const routes = area && kept.length === 1 ? [...kept, { name: area }] : kept;
  // Without the rest of its state it would count as a new stack, and the browser's history would gain no step.
  return CommonActions.reset({ ...state, index: routes.length - 1, routes } as NavigationState);
}

/** Home's tiles as a column beside every screen of a wide window. */
export function SideRail(props: SideRailProps) {
  const { state, pathOf } = props;
  const styles = useStyles();
  const { groups } = useHome();
  const { name } = useOrganisation();
  const { top, bottom, left } = useSafeAreaInsets();
  const [, middle, deep] = usePalette().gradient;
  const current = currentArea(
    groups.flatMap(({ tiles }) => tiles.map(({ opens }) => opens)),
    props,
  );
  return (
    <LinearGradient colors={[middle, deep]} style={{ width: useRailWidth() }}>
      <View
        role="navigation"
        aria-label={t('Areas')}
        style={[styles.rail, { paddingTop: top, paddingBottom: bottom, paddingLeft: left }]}
      >
        <View style={styles.head}>
          <Text variant="strong" tone="onSolid" numberOfLines={2} style={styles.inset}>
            {name}
          </Text>
          <RailSearch />
        </View>
        <ScrollView style={styles.scrolled} contentContainerStyle={styles.areas}>
          <RailLink label={t('Home')} icon="home" href="/" current={state.index === 0} action={goingTo(null, state)} />
          {groups.map((group) => (
            <View key={group.name} role="group" aria-label={group.name}>
              <Text variant="caption" tone="onSolid" aria-hidden style={[styles.inset, styles.groupName]}>
                {group.name}
              </Text>
              {group.tiles.map(({ label, icon, waiting, opens }) => (
                <RailLink
                  key={opens}
                  label={label}
                  icon={icon}
                  waiting={waiting}
                  current={opens === current}
                  href={`/${pathOf(opens)}`}
                  action={goingTo(opens, state)}
                />
              ))}
            </View>
          ))}
        </ScrollView>
      </View>
    </LinearGradient>
  );
}

const useStyles = themedStyles(({ smoke, glass }) => ({
  rail: { flex: 1, backgroundColor: smoke, borderRightWidth: 1, borderColor: glass },
  head: { paddingHorizontal: space.sm, paddingTop: space.lg, paddingBottom: space.sm, gap: space.sm },
  inset: { paddingHorizontal: space.md },
  scrolled: { scrollbarWidth: 'thin', scrollbarColor: `${glass} ${smoke}` } as ViewStyle,
  areas: { paddingHorizontal: space.sm, paddingVertical: space.xs },
  groupName: { paddingTop: 10, paddingBottom: 2, opacity: 0.75, textTransform: 'uppercase', letterSpacing: 0.6 },
}));
