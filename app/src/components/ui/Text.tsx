import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { themedStyles, typeScale, usePalette, type Tone } from '../../theme';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typeScale;
  tone?: Tone | 'secondary' | 'onSolid';
  centred?: boolean;
}

export function Text({ variant = 'body', tone, centred, style, ...props }: TextProps) {
  const palette = usePalette();
  const styles = useStyles();
  const color = !tone
    ? palette.text
    : tone === 'secondary' || tone === 'onSolid'
      ? palette[tone]
      : palette.tones[tone].text;
  return <NativeText {...props} style={[styles[variant], { color }, centred && styles.centred, style]} />;
}

export function Heading({ level = 2, ...props }: TextProps & { level?: 1 | 2 | 3 }) {
  return <Text variant="heading" role="heading" aria-level={level} {...props} />;
}

const useStyles = themedStyles(() => ({ ...typeScale, centred: { textAlign: 'center' } }));
