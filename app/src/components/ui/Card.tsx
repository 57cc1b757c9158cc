import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { radius, space, themedStyles, useWidthClass, type Palette, type Tone } from '../../theme';
import type { Action, IconName } from '../../types/look';
import { Button } from './Button';
import { IconCircle } from './Icon';
import { Row, Stack } from './Stack';
import { Heading } from './Text';

export const cardLook = ({ card, border, shadow }: Palette) => ({
  backgroundColor: card,
  borderColor: border,
  borderWidth: 1,
  borderRadius: radius.card,
  boxShadow: shadow,
});

export function Card({ style, ...props }: ViewProps) {
  return <Stack {...props} style={[useStyles().card, style]} />;
}

interface SectionProps {
  title: string;
  icon: IconName;
  tone?: Tone;
  action?: Action | false;
  /** Grows as tall as its neighbours in a `Grid`. */
  fills?: boolean;
  children?: ReactNode;
}

/** A card with an icon heading: the building block of details and forms. */
export function Section({ title, icon, tone, action, fills, children }: SectionProps) {
  const styles = useStyles();
  const { cramped } = useWidthClass();
  return (
    <Card style={fills && styles.fills}>
      {/* The action goes below where it doesn't fit beside the title, which depends on the language. */}
      <Row wrap gap="sm">
        <Row style={styles.heading}>
          {!cramped && <IconCircle name={icon} tone={tone} size={32} />}
          <Heading style={styles.title}>{title}</Heading>
        </Row>
        {action && <Button kind="quiet" {...action} style={styles.action} />}
      </Row>
      {children}
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { ...cardLook(palette), padding: space.lg },
  fills: { flexGrow: 1 },
  heading: { flexGrow: 1, maxWidth: '100%' },
  title: { flexShrink: 1 },
  action: { marginVertical: -space.xs, marginHorizontal: -space.sm, maxWidth: '100%' },
}));
