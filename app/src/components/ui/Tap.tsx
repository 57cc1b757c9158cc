import { useId } from 'react';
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
import { isSecondTap } from './double-tap';

interface TapProps extends Omit<PressableProps, 'style'> {
  ref?: (view: View | null) => void;
  style?: StyleProp<ViewStyle>;
  /** Quick taps in a row all count, as on "Next month". */
  repeats?: boolean;
}

/** Anything that can be pressed, and shows it. A double tap presses it once. */
export function Tap({ style, disabled, repeats, onPress, ...props }: TapProps) {
  const id = useId();
  const press = (event: GestureResponderEvent) => {
    if (!isSecondTap(event, repeats ? id : undefined)) onPress?.(event);
  };
  // On the web, Pressable answers Space only for buttons, but people tick boxes with it too.
  const onKeyDown = (event: GestureResponderEvent & { key: string }) => {
    if (event.key !== ' ' || disabled) return;
    event.preventDefault();
    onPress?.(event);
  };
  const ticked = (props.role === 'checkbox' || props.role === 'radio') && Platform.OS === 'web';
  return (
    <Pressable
      role="button"
      disabled={disabled}
      {...(ticked && { onKeyDown })}
      {...props}
      onPress={press}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.7 }, disabled: { opacity: 0.55 } });
