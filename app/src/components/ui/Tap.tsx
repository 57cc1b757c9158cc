import {
  Platform,
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

interface TapProps extends Omit<PressableProps, 'style'> {
  ref?: (view: View | null) => void;
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be pressed, and shows it. */
export function Tap({ style, disabled, ...props }: TapProps) {
  // On the web, Pressable answers Space only for buttons, but people tick boxes with it too.
  const onKeyDown = (event: GestureResponderEvent & { key: string }) => {
    if (event.key !== ' ' || disabled) return;
    event.preventDefault();
    props.onPress?.(event);
  };
  const ticked = (props.role === 'checkbox' || props.role === 'radio') && Platform.OS === 'web';
  return (
    <Pressable
      role="button"
      disabled={disabled}
      {...(ticked && { onKeyDown })}
      {...props}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.7 }, disabled: { opacity: 0.55 } });
