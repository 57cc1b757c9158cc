import { View } from 'react-native';
import { centred, radius, space, themedStyles } from '../../theme';
import type { Action, IconName } from '../../types/look';
import { Button } from './Button';
import { Icon } from './Icon';
import { Stack } from './Stack';
import { Heading, Text } from './Text';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: Action | false;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <Stack style={styles.empty}>
      <View style={styles.circle}>
        <Icon name={icon} size={64} tone="blue" />
      </View>
      <Heading variant="figure" centred>
        {title}
      </Heading>
      <Text tone="secondary" centred>
        {message}
      </Text>
      {action && <Button kind="primary" {...action} style={styles.action} />}
    </Stack>
  );
}

const useStyles = themedStyles(({ tones }) => ({
  empty: { ...centred(420), alignItems: 'center', paddingVertical: space.xl, paddingHorizontal: space.gutter },
  action: { marginTop: space.sm, maxWidth: '100%' },
  circle: {
    width: 120,
    height: 120,
    borderRadius: radius.round,
    backgroundColor: tones.blue.tint,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
