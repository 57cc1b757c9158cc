import { t } from '@fmm/core';
import {
  DarkTheme,
  DefaultTheme,
  getStateFromPath,
  type LinkingOptions,
  type NavigationState,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { createURL } from 'expo-linking';
import type { ComponentType, ReactNode } from 'react';
import { View } from 'react-native';
import { SheetKeeper } from '../components/form/SheetKeeper';
import { WholeCopy } from '../components/frames/WholeCopy';
import { SideRail } from '../components/rail/SideRail';
import { useLanguage } from '../context/LanguageContext';
import { useCopyReady } from '../hooks/sync/useCopyReady';
import { useDeviceState } from '../hooks/sync/useDeviceState';
import { FirstSyncScreen } from '../screens/sync/FirstSyncScreen';
import { UnknownScreen } from '../screens/home/UnknownScreen';
import { usePalette, useWidthClass } from '../theme';
import { dotted } from '../utils/lists';
import { mayOpen, type RouteEntry } from './route';
import { routes } from './routes';
import { SearchHost } from './SearchHost';
import { SpokenNavigation } from './SpokenNavigation';

type AnyRoutes = Record<string, object | undefined>;

// eslint-disable-next-line no-restricted-syntax -- a route's name
const HOME = 'Home';

const Stack = createNativeStackNavigator<AnyRoutes>();
const entries = Object.entries(routes) as [string, RouteEntry<unknown>][];
const paths = new Map(entries.map(([name, { path }]) => [name, path]));

const linking: LinkingOptions<AnyRoutes> = {
  prefixes: [createURL('/')],
  // A screen opened by its URL has Home under it, so that Back leads somewhere.
  config: { initialRouteName: HOME, screens: Object.fromEntries(paths) },
  // Under one key, Home is kept when the browser jumps to an address, instead of being built again.
  getStateFromPath(path, config) {
    const state = getStateFromPath(path, config);
    return (
      state && {
        ...state,
        routes: state.routes.map((route) => (route.name === HOME ? { ...route, key: 'home' } : route)),
      }
    );
  },
  filter: (url) => !url.includes('signed-in'),
};

function screenLayout({ route, children }: { route: { name: string }; children: ReactNode }) {
  const screen = <SheetKeeper>{children}</SheetKeeper>;
  return route.name === HOME ? screen : <WholeCopy>{screen}</WholeCopy>;
}

const pathOf = (screen: string): string => paths.get(screen) ?? '';

interface DeskProps {
  state: NavigationState;
  children: ReactNode;
}

/** The stack keeps its place in the tree as the rail comes and goes, so that a resized window loses nothing typed. */
function Desk({ state, children }: DeskProps) {
  return (
    <View style={{ flex: 1, flexDirection: 'row' }}>
      {useWidthClass().rail && <SideRail state={state} pathOf={pathOf} />}
      <View style={{ flex: 1, minWidth: 0 }}>{children}</View>
    </View>
  );
}

const stackLayout = ({ state, children }: DeskProps) => (
  <SearchHost>
    <Desk state={state}>{children}</Desk>
  </SearchHost>
);

/** One stack, rooted at Home, whose screens follow the person's role. */
export function MemberNavigator() {
  const { dark, page } = usePalette();
  const role = useDeviceState(
    ({ view }) => view.get('organisation', view.actor.orgId) && view.get('user', view.actor.id)?.role,
  );
  const { tag } = useLanguage();
  const ready = useCopyReady();
  if (!ready || !role) return <FirstSyncScreen />;
  const base = dark ? DarkTheme : DefaultTheme;
  return (
    <SpokenNavigation
      language={tag}
      linking={linking}
      theme={{ ...base, colors: { ...base.colors, background: page } }}
      documentTitle={{ formatter: (options) => dotted(options?.title ?? t('Home'), t('Facility Maintenance')) }}
    >
      <Stack.Navigator
        initialRouteName={HOME}
        screenOptions={{ headerShown: false }}
        layout={stackLayout}
        screenLayout={screenLayout}
      >
        {entries.map(([name, entry]) => (
          <Stack.Screen
            key={name}
            name={name}
            getComponent={() => (mayOpen(role, entry) ? entry.screen() : UnknownScreen) as ComponentType}
            options={{ title: t(entry.title) }}
          />
        ))}
      </Stack.Navigator>
    </SpokenNavigation>
  );
}
