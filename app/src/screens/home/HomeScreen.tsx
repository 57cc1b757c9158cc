import { ROLE_NAMES, t } from '@fmm/core';
import { CommonActions } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { ScrollView, View } from 'react-native';
import { ROLE_LOOKS } from '../../components/accounts/role-look';
import { Screen } from '../../components/frames/Screen';
import { FirstSteps } from '../../components/home/FirstSteps';
import { Tile } from '../../components/home/HomeLinks';
import { WaitingRows } from '../../components/home/WaitingRows';
import { IconButton } from '../../components/ui/Button';
import { CountCard } from '../../components/ui/CountCard';
import { Grid } from '../../components/ui/Grid';
import { Icon } from '../../components/ui/Icon';
import { Row, Stack } from '../../components/ui/Stack';
import { Heading, Text } from '../../components/ui/Text';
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
  const { displayName, role } = useMe();
  const organisation = useOrganisation();
  const { counts, rows, tiles } = useHome();
  const { cramped, tablet, desktop } = useWidthClass();
  const [top, middle, bottom] = usePalette().gradient;
  const columns = desktop ? 6 : tablet ? 3 : 2;
  return (
    <Screen top={top} bottom={bottom}>
      <ScrollView contentContainerStyle={styles.grow}>
        {/* The gradient's light top holds only icons, since white text wouldn't read on it. */}
        <LinearGradient colors={[top, middle]}>
          <Row style={[styles.column, styles.icons]}>
            <IconButton label={t('Scan a code')} icon="scan" onGradient onPress={() => nav.navigate('Scan')} />
            <View style={styles.emblem}>
              <Icon name={ROLE_LOOKS[role].icon} size={32} tone="onSolid" />
            </View>
            <IconButton
              label={t('Open settings')}
              icon="settings-outline"
              onGradient
              onPress={() => nav.navigate('Settings')}
            />
          </Row>
        </LinearGradient>
        <LinearGradient colors={[middle, bottom]} style={styles.grow}>
          <Stack gap="lg" style={[styles.column, styles.grow]}>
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
            <WaitingRows rows={rows} />
            <View style={styles.panel}>
              <Grid columns={columns}>
                {tiles.map((tile) => (
                  <Tile key={tile.label} {...tile} onPress={() => nav.dispatch(CommonActions.navigate(tile.opens))} />
                ))}
              </Grid>
            </View>
          </Stack>
        </LinearGradient>
      </ScrollView>
    </Screen>
  );
}

const useStyles = themedStyles(({ glass, smoke }) => ({
  grow: { flexGrow: 1 },
  column: { ...centred(widths.page), paddingHorizontal: space.gutter },
  icons: { justifyContent: 'space-between', paddingTop: space.lg, paddingBottom: space.sm },
  emblem: {
    width: 64,
    height: 64,
    borderRadius: radius.round,
    backgroundColor: smoke,
    alignItems: 'center',
    justifyContent: 'center',
  },
  panel: {
    flexGrow: 1,
    padding: space.lg,
    paddingBottom: space.xl,
    backgroundColor: glass,
    borderTopLeftRadius: radius.panel,
    borderTopRightRadius: radius.panel,
  },
}));
