import { Keyboard, View } from 'react-native';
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

interface ToastProps {
  content: ToastContent;
  overSheet: boolean;
  onGone: () => void;
}

export function Toast({ content: { message, failure, action }, overSheet, onGone }: ToastProps) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  // Lower down it would cover a sheet's fields, or lie under the keyboard.
  const edge = overSheet || Keyboard.isVisible() ? { top: top + space.sm } : { bottom: bottom + LIFT };
  const act = () => {
    onGone();
    action?.onPress();
  };
  return (
    <View style={[styles.place, edge]}>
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
