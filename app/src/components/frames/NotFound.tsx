import { View } from 'react-native';
import { useSyncStatus } from '../../hooks/sync/useSyncStatus';
import { centred, space, widths } from '../../theme';
import { EmptyState } from '../ui/EmptyState';
import { Loading } from '../ui/Loading';
import { Screen } from './Screen';
import { TopBar, useLeave } from './TopBar';

/** In place of a record that is not on this device. `what` is "Asset", "Work order" and so on. */
export function NotFound({ what }: { what: string }) {
  const leave = useLeave();
  const { complete } = useSyncStatus();
  return (
    <Screen>
      <View style={[centred(widths.detail), { paddingHorizontal: space.gutter }]}>
        <TopBar />
      </View>
      {complete ? (
        <EmptyState
          icon="help-circle-outline"
          title={`${what} not found`}
          message="It may have been deleted, or lie outside what you can see."
          action={{ label: 'Go back', onPress: leave }}
        />
      ) : (
        <Loading message="Fetching your records…" />
      )}
    </Screen>
  );
}
