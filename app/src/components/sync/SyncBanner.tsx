import { phrase, t } from '@fmm/core';
import { useEffect, useState } from 'react';
import { useUnsentFiles } from '../../hooks/attachments/useOutbox';
import { useAppUpdate } from '../../hooks/sync/useAppUpdate';
import { useCauses } from '../../hooks/sync/useAttention';
import { useSyncStatus } from '../../hooks/sync/useSyncStatus';
import { useNav } from '../../hooks/useNav';
import { space, TARGET, usePalette, type Tone } from '../../theme';
import type { IconName } from '../../types/look';
import { dotted } from '../../utils/lists';
import { Icon } from '../ui/Icon';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';

// A change that goes through at once shouldn't make the screen jump.
const PATIENCE_MS = 1500;

function useLasting(condition: boolean): boolean {
  const [lasted, setLasted] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setLasted(condition), condition ? PATIENCE_MS : 0);
    return () => clearTimeout(timer);
  }, [condition]);
  return condition && lasted;
}

interface BarProps {
  tone: Tone;
  icon: IconName;
  words: string;
  onPress: () => unknown;
  testID?: string;
}

function Bar({ tone, icon, words, onPress, testID }: BarProps) {
  const { tones } = usePalette();
  return (
    <Tap
      testID={testID}
      aria-live="polite"
      onPress={onPress}
      style={{
        minHeight: TARGET,
        paddingHorizontal: space.gutter,
        paddingVertical: space.xs,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: space.sm,
        backgroundColor: tones[tone].solid,
      }}
    >
      <Icon name={icon} size={18} tone="onSolid" />
      <Text variant="label" tone="onSolid" style={{ flexShrink: 1 }}>
        {words}
      </Text>
      <Icon name="chevron-forward" size={16} tone="onSolid" />
    </Tap>
  );
}

const NEEDS_UPDATING = {
  app_outdated: phrase('This app needs updating'),
  server_outdated: phrase('The server needs updating'),
};

function SyncBar() {
  const { offline, problem, outdated, pending, complete } = useSyncStatus();
  const causes = useCauses();
  const notes = causes.filter(({ kind }) => kind === 'noticed').length;
  const attention = causes.length - notes + useUnsentFiles().failed.length;
  const slow = useLasting(pending > 0 || !complete);
  const nav = useNav();
  if (!offline && !problem && !attention && !notes && !slow) return null;
  const [tone, icon]: [Tone, IconName] = attention
    ? ['red', 'alert-circle']
    : offline || problem
      ? ['amber', 'cloud-offline']
      : ['blue', slow ? 'sync' : 'information-circle'];
  const cantSync = outdated ? t(NEEDS_UPDATING[outdated]) : t("Can't sync just now");
  const words = dotted(
    offline ? t('Offline') : problem ? cantSync : !complete && t('Fetching your records'),
    pending > 0 && t('{count, plural, one {# change pending} other {# changes pending}}', { count: pending }),
    attention > 0 && t('{count, plural, one {# needs attention} other {# need attention}}', { count: attention }),
    notes > 0 &&
      t('{count, plural, one {Saved, with # note to read} other {Saved, with # notes to read}}', { count: notes }),
    offline && !pending && !attention && !notes && t('You can keep working'),
  );
  return <Bar testID="sync-banner" {...{ tone, icon, words }} onPress={() => nav.navigate('NeedsAttention')} />;
}

/** Says when the device is offline, has changes waiting, needs the person or has a new version. Otherwise it is not there. */
export function SyncBanner() {
  const reload = useAppUpdate();
  return (
    <>
      <SyncBar />
      {reload && <Bar tone="violet" icon="refresh" words={t('A new version is ready · Reload')} onPress={reload} />}
    </>
  );
}
