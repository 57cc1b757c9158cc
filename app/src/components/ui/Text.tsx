import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { mostGrowth, typeScale, useInks, useWidthClass, type Ink, type TextVariant } from '../../theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Ink;
  centred?: boolean;
}

/** Large text on a phone would lose most of its words to a limit on lines. */
function ShortenedText({ numberOfLines, ...props }: NativeTextProps) {
  return <NativeText {...props} numberOfLines={useWidthClass().cramped ? undefined : numberOfLines} />;
}

export function Text({ variant = 'body', tone = 'plain', centred, style, ...props }: TextProps) {
  const Words = props.numberOfLines ? ShortenedText : NativeText;
  return (
    <Words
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
