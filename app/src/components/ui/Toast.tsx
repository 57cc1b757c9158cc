import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space, TARGET, themedStyles } from '../../theme';
import type { Action } from '../../types/look';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Tap } from './Tap';
import { Text } from './Text';

export interface ToastContent {
  message: string;
  failure?: boolean;
  action?: Action;
}

// Clear of the add button and of a form's Save.
const LIFT = 108;

export function Toast({ content, onGone }: { content: ToastContent; onGone: () => void }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { message, failure, action } = content;
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(content.message);
    const timer = setTimeout(onGone, content.failure || content.action ? 8000 : 3500);
    return () => clearTimeout(timer);
  }, [content, onGone]);
  const act = () => {
    onGone();
    action?.onPress();
  };
  return (
    <View style={[styles.place, { bottom: bottom + LIFT }]}>
      <Row
        role={failure ? 'alert' : 'status'}
        style={[styles.toast, failure && styles.failure, !action && styles.seeThrough]}
      >
        <Icon name={failure ? 'alert-circle' : 'checkmark-circle'} tone="onSolid" />
        <Text variant="label" tone="onSolid" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Tap onPress={act} style={styles.action}>
            <Text variant="strong" tone="onSolid" style={styles.underlined}>
              {action.label}
            </Text>
          </Tap>
        )}
      </Row>
    </View>
  );
}

const useStyles = themedStyles(({ tones, raisedShadow }) => ({
  place: {
    position: 'absolute',
    left: space.gutter,
    right: space.gutter,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: '100%',
    minHeight: 48,
    paddingHorizontal: space.lg,
    borderRadius: radius.control,
    backgroundColor: tones.grey.solid,
    boxShadow: raisedShadow,
  },
  failure: { backgroundColor: tones.red.solid },
  seeThrough: { pointerEvents: 'none' },
  message: { flexShrink: 1, paddingVertical: space.md },
  action: { minHeight: TARGET, minWidth: TARGET, justifyContent: 'center' },
  underlined: { textDecorationLine: 'underline' },
}));
