import { counted } from '@fmm/core';
import { useEffect, useState } from 'react';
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

/** Says when the device is offline, has changes waiting, or needs the person. Otherwise it is not there. */
export function SyncBanner() {
  const { offline, problem, pending, attention, complete } = useSyncStatus();
  const slow = useLasting(pending > 0 || !complete);
  const { tones } = usePalette();
  const nav = useNav();
  if (!offline && !problem && !attention && !slow) return null;
  const [tone, icon]: [Tone, IconName] = attention
    ? ['red', 'alert-circle']
    : offline || problem
      ? ['amber', 'cloud-offline']
      : ['blue', 'sync'];
  const words = dotted(
    offline ? 'Offline' : problem ? "Can't sync just now" : !complete && 'Fetching your records',
    pending > 0 && `${counted(pending, 'change')} pending`,
    attention > 0 && `${attention} ${attention === 1 ? 'needs' : 'need'} attention`,
    offline && !pending && !attention && 'You can keep working',
  );
  return (
    <Tap
      testID="sync-banner"
      aria-live="polite"
      onPress={() => nav.navigate('NeedsAttention')}
      style={{
        minHeight: TARGET,
        paddingHorizontal: space.gutter,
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
