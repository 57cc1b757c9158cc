import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { centred, space, themedStyles, useRailWidth, useWidthClass, widths } from '../../theme';
import type { Optional } from '../../types/look';
import { FieldScroll } from '../ui/FieldScroll';
import { Heading, Text } from '../ui/Text';
import { Screen } from './Screen';
import { TitleBar } from './TitleBar';
import { TopBar, type Tool } from './TopBar';

export interface PageFrameProps {
  title: string;
  subtitle?: string;
  tools?: Optional<Tool>;
  width?: keyof typeof widths;
  /** Stays in view at the bottom. */
  footer?: ReactNode;
  children?: ReactNode;
}

function PageTitle({ title, subtitle }: Pick<PageFrameProps, 'title' | 'subtitle'>) {
  return (
    <View>
      <Heading level={1} variant="title">
        {title}
      </Heading>
      {!!subtitle && <Text tone="secondary">{subtitle}</Text>}
    </View>
  );
}

export function Footer({ width, children }: { width: number; children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.footer}>
      <View style={[styles.gutters, centred(width)]}>{children}</View>
    </View>
  );
}

/** A scrolling page under its title: for whatever is not a list, a detail or a form. */
export function PageFrame({ title, subtitle, tools, width = 'form', footer, children }: PageFrameProps) {
  const styles = useStyles();
  const { rail } = useWidthClass();
  const room = Math.min(widths[width], useWindowDimensions().width - useRailWidth());
  const column = [styles.gutters, centred(widths[width])];
  return (
    <Screen>
      <View style={column}>
        {rail ? <TitleBar title={title} subtitle={subtitle} tools={tools} width={room} /> : <TopBar tools={tools} />}
      </View>
      <FieldScroll contentContainerStyle={[column, styles.content]}>
        {!rail && <PageTitle title={title} subtitle={subtitle} />}
        {children}
      </FieldScroll>
      {footer && <Footer width={widths.form}>{footer}</Footer>}
    </Screen>
  );
}

const useStyles = themedStyles(({ card, border }) => ({
  gutters: { paddingHorizontal: space.gutter },
  content: { gap: space.lg, paddingBottom: space.xl },
  footer: { paddingVertical: space.md, backgroundColor: card, borderTopWidth: 1, borderColor: border },
}));
