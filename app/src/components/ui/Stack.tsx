import { View, type ViewProps } from 'react-native';
import { space } from '../../theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the room that is left, and lets long text inside it wrap. */
  grow?: boolean;
}

const GROW = { flex: 1, minWidth: 0 };

export function Stack({ gap = 'md', grow, style, ...props }: StackProps) {
  return <View {...props} style={[{ gap: space[gap] }, grow && GROW, style]} />;
}

export function Row({ wrap, style, ...props }: StackProps & { wrap?: boolean }) {
  return (
    <Stack
      {...props}
      style={[{ flexDirection: 'row', alignItems: 'center', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
    />
  );
}
