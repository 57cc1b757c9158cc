import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

export interface TapProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** Anything that can be pressed, and shows it. */
export function Tap({ style, disabled, ...props }: TapProps) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      {...props}
      style={({ pressed }) => [style, pressed && { opacity: 0.7 }, disabled && { opacity: 0.55 }]}
    />
  );
}
