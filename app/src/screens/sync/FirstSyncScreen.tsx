import { t } from '@fmm/core';
import { WelcomeFrame } from '../../components/frames/WelcomeFrame';
import { Button } from '../../components/ui/Button';
import { Callout } from '../../components/ui/Callout';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Text } from '../../components/ui/Text';
import { useSignOut } from '../../hooks/accounts/useSignOut';
import { useAppUpdate } from '../../hooks/sync/useAppUpdate';
import { useDeviceState } from '../../hooks/sync/useDeviceState';
import { useSyncStatus } from '../../hooks/sync/useSyncStatus';

export function FirstSyncScreen() {
  const { offline, problem, syncNow } = useSyncStatus();
  const progress = useDeviceState((state) => state.progress);
  const reload = useAppUpdate();
  const signOut = useSignOut();
  return (
    <WelcomeFrame
      title={t('Getting ready')}
      subtitle={t('Your records are copied to this device, so that it works offline.')}
    >
      {offline || problem ? (
        <>
          <Callout tone="amber">{problem ?? t('This first copy needs a connection.')}</Callout>
          <Button
            kind="primary"
            label={reload ? t('Reload') : t('Try again')}
            icon="refresh"
            onPress={reload ?? syncNow}
          />
          <Button kind="quiet" label={t('Sign out')} onPress={signOut} />
        </>
      ) : (
        <>
          <ProgressBar label={t('Fetching your records')} fraction={progress} />
          <Text tone="secondary" centred>
            {t('Fetching your records…')}
          </Text>
        </>
      )}
    </WelcomeFrame>
  );
}
