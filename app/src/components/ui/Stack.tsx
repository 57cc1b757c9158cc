import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { space } from '../../theme';

type Gap = keyof typeof space;

interface StackProps extends ViewProps {
  gap?: Gap;
  /** Takes the room that is left, and lets long text inside it wrap. */
  grow?: boolean;
}

export function Stack({ gap = 'md', grow, style, ...props }: StackProps) {
  return <View {...props} style={[gaps[gap], grow && styles.grow, style]} />;
}

export function Row({ gap = 'md', grow, wrap, style, ...props }: StackProps & { wrap?: boolean }) {
  return <View {...props} style={[gaps[gap], styles.row, wrap && styles.wrap, grow && styles.grow, style]} />;
}

// On the web a style sheet is compiled to classes once, and an inline style at every render.
const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries(space).map(([name, gap]) => [name, { gap }])) as Record<Gap, ViewStyle>,
);

const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});
