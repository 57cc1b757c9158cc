import { entityTitle, recordNotFound, t, type Entity } from '@fmm/core';
import { View } from 'react-native';
import { useLacks } from '../../hooks/history/usePast';
import { useSyncStatus } from '../../hooks/sync/useSyncStatus';
import { centred, space, widths } from '../../theme';
import { PastNotice } from '../history/PastNotice';
import { EmptyState } from '../ui/EmptyState';
import { Loading } from '../ui/Loading';
import { Stack } from '../ui/Stack';
import { Heading } from '../ui/Text';
import { Screen } from './Screen';
import { TopBar, useLeave } from './TopBar';

/** In place of a record that is not on this device or, without an entity, of a page that doesn't exist. */
export function NotFound({ entity }: { entity?: Entity }) {
  const leave = useLeave();
  const { complete } = useSyncStatus();
  const mayBeOlder = useLacks('orders');
  return (
    <Screen>
      <View style={[centred(widths.detail), { paddingHorizontal: space.gutter }]}>
        <TopBar />
        {mayBeOlder && (
          <Stack>
            <Heading level={1} variant="title">
              {entityTitle('workOrder')}
            </Heading>
            <PastNotice gap="orders" />
          </Stack>
        )}
      </View>
      {mayBeOlder ? null : complete ? (
        <EmptyState
          icon="help-circle-outline"
          title={entity ? t(recordNotFound(entity)) : t('Page not found')}
          message={t('It may have been deleted, or lie outside what you can see.')}
          action={{ label: t('Go back'), onPress: leave }}
        />
      ) : (
        <Loading message={t('Fetching your records…')} />
      )}
    </Screen>
  );
}
