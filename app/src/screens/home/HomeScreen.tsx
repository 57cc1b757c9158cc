import { isManager, ROLE_NAMES, t } from '@fmm/core';
import { LinearGradient } from 'expo-linear-gradient';
import { ScrollView, View } from 'react-native';
import { ROLE_LOOKS } from '../../components/accounts/role-look';
import { Screen } from '../../components/frames/Screen';
import { FirstSteps } from '../../components/home/FirstSteps';
import { Overview } from '../../components/home/Overview';
import { TilePanel } from '../../components/home/TilePanel';
import { WaitingRows } from '../../components/home/WaitingRows';
import { SearchIcon } from '../../components/search/SearchButtons';
import { IconButton } from '../../components/ui/Button';
import { CountCard } from '../../components/ui/CountCard';
import { Grid } from '../../components/ui/Grid';
import { Icon } from '../../components/ui/Icon';
import { Row, Stack } from '../../components/ui/Stack';
import { Heading, Text } from '../../components/ui/Text';
import { useKeepReminders } from '../../hooks/agenda/useReminders';
import { useHome } from '../../hooks/home/useHome';
import { useNav } from '../../hooks/useNav';
import { useMe, useOrganisation } from '../../hooks/useRecords';
import { centred, radius, space, themedStyles, usePalette, useWidthClass, widths } from '../../theme';

function greeting(hour = new Date().getHours()): string {
  return hour < 12 ? t('Good morning') : hour < 18 ? t('Good afternoon') : t('Good evening');
}

export function HomeScreen() {
  const styles = useStyles();
  const nav = useNav();
  const me = useMe();
  const { displayName, role } = me;
  const organisation = useOrganisation();
  const { counts, decisions, rows, groups } = useHome();
  // Home lies under every other screen, so this runs for as long as someone is signed in.
  useKeepReminders();
  const { cramped, tablet, rail, desktop } = useWidthClass();
  const [top, middle, bottom] = usePalette().gradient;
  const overview = isManager(me) && <Overview />;
  return (
    <Screen top={top} bottom={bottom}>
      <ScrollView contentContainerStyle={styles.grow}>
        {/* The gradient's light top holds only icons, since white text wouldn't read on it. */}
        <LinearGradient colors={[top, middle]}>
          <Row style={[styles.column, styles.icons]}>
            <Row grow gap="sm">
              <IconButton label={t('Scan a code')} icon="scan" onGradient onPress={() => nav.navigate('Scan')} />
              <SearchIcon onGradient />
            </Row>
            <View style={styles.emblem}>
              <Icon name={ROLE_LOOKS[role].icon} size={32} tone="onSolid" />
            </View>
            <Row grow style={styles.end}>
              <IconButton
                label={t('Open settings')}
                icon="settings-outline"
                onGradient
                onPress={() => nav.navigate('Settings')}
              />
            </Row>
          </Row>
        </LinearGradient>
        <LinearGradient colors={[middle, bottom]} style={styles.grow}>
          <Stack gap="lg" style={[styles.column, styles.content]}>
            <View>
              <Text tone="onSolid" centred>
                {greeting()}
              </Text>
              <Heading level={1} variant="hero" tone="onSolid" centred>
                {displayName}
              </Heading>
              <Text tone="onSolid" centred>
                {t(ROLE_NAMES[role])} · {organisation.name}
              </Text>
            </View>
            <FirstSteps />
            {counts.length > 0 && (
              <Grid columns={desktop ? 6 : 3} filled>
                {counts.map((count) => (
                  <CountCard key={count.label} {...count} compact={!tablet && !cramped} />
                ))}
              </Grid>
            )}
            <WaitingRows title={t('Needs a decision')} rows={decisions} />
            <WaitingRows title={decisions.length > 0 ? t('Also waiting') : undefined} rows={rows} />
            {/* Without a rail the tiles are the only way on, so they come first. */}
            {rail && overview}
            <TilePanel groups={groups} />
            {!rail && overview}
          </Stack>
        </LinearGradient>
      </ScrollView>
    </Screen>
  );
}

const useStyles = themedStyles(({ smoke }) => ({
  grow: { flexGrow: 1 },
  column: { ...centred(widths.page), paddingHorizontal: space.gutter },
  icons: { paddingTop: space.lg, paddingBottom: space.sm },
  end: { justifyContent: 'flex-end' },
  emblem: {
    width: 64,
    height: 64,
    borderRadius: radius.round,
    backgroundColor: smoke,
    alignItems: 'center',
    justifyContent: 'center',
  },
  content: { paddingBottom: space.xl },
}));
