import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { mostGrowth, typeScale, useInks, type Ink, type TextVariant } from '../../theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Ink;
  centred?: boolean;
}

export function Text({ variant = 'body', tone = 'plain', centred, style, ...props }: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={mostGrowth(variant)}
      {...props}
      style={[styles[variant], useInks()[tone], centred && styles.centred, style]}
    />
  );
}

export function Heading({ level = 2, ...props }: TextProps & { level?: 1 | 2 | 3 }) {
  return <Text variant="heading" role="heading" aria-level={level} {...props} />;
}

const styles = StyleSheet.create({ ...typeScale, centred: { textAlign: 'center' } });
