import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { centred, radius, space, themedStyles, usePalette, useWidthClass, widths } from '../../theme';
import type { Action, BadgeLook, IconName, Optional } from '../../types/look';
import { present } from '../../utils/lists';
import { Badge, PendingBadge } from '../ui/Badge';
import { ButtonRow } from '../ui/Button';
import { FieldScroll } from '../ui/FieldScroll';
import { Icon } from '../ui/Icon';
import { Row, Stack } from '../ui/Stack';
import { Heading, Text } from '../ui/Text';
import { Footer } from './PageFrame';
import { Screen } from './Screen';
import { TopBar, type Tool } from './TopBar';

interface DetailFrameProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  badges?: Optional<BadgeLook>;
  pending?: boolean;
  /** Icon buttons in the header, such as Edit and Delete. */
  tools?: Optional<Tool>;
  /** The next steps, as buttons under the header. */
  actions?: Optional<Action>;
  /** Stays in view at the bottom. */
  footer?: ReactNode;
  children: ReactNode;
}

const LONG_TITLE = 40;

export function DetailFrame({
  icon,
  title,
  subtitle,
  badges,
  pending,
  tools,
  actions = [],
  footer,
  children,
}: DetailFrameProps) {
  const styles = useStyles();
  const { cramped, tablet } = useWidthClass();
  const [, top, bottom] = usePalette().gradient;
  return (
    <Screen top={top}>
      <View style={{ backgroundColor: top }}>
        <View style={styles.column}>
          <TopBar tools={tools} onGradient />
        </View>
      </View>
      <FieldScroll>
        <LinearGradient colors={[top, bottom]} style={styles.header}>
          <Row gap="lg" style={styles.column}>
            {!cramped && (
              <View style={styles.emblem}>
                <Icon name={icon} size={28} tone="onSolid" />
              </View>
            )}
            <Stack grow gap="xs">
              <Heading level={1} variant={title.length > LONG_TITLE ? 'heading' : 'figure'} tone="onSolid">
                {title}
              </Heading>
              {!!subtitle && <Text tone="onSolid">{subtitle}</Text>}
              <Row wrap gap="xs">
                {present(badges).map((badge) => (
                  <Badge key={badge.label} {...badge} />
                ))}
                {pending && <PendingBadge />}
              </Row>
            </Stack>
          </Row>
        </LinearGradient>
        <Stack gap="lg" style={[styles.column, styles.body]}>
          <ButtonRow actions={actions} snug={tablet} />
          {children}
        </Stack>
      </FieldScroll>
      {!!footer && <Footer width={widths.detail}>{footer}</Footer>}
    </Screen>
  );
}

const useStyles = themedStyles(({ glass }) => ({
  column: { ...centred(widths.detail), paddingHorizontal: space.gutter },
  header: {
    paddingTop: space.xs,
    paddingBottom: space.gutter,
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
  },
  emblem: {
    width: 56,
    height: 56,
    borderRadius: radius.round,
    backgroundColor: glass,
    alignItems: 'center',
    justifyContent: 'center',
  },
  body: { paddingTop: space.lg, paddingBottom: 48 },
}));
