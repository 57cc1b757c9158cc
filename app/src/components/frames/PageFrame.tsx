import type { ReactNode } from 'react';
import { View } from 'react-native';
import { centred, space, themedStyles, widths } from '../../theme';
import type { Optional } from '../../types/look';
import { FieldScroll } from '../ui/FieldScroll';
import { Heading, Text } from '../ui/Text';
import { Screen } from './Screen';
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

export function PageTitle({ title, subtitle }: Pick<PageFrameProps, 'title' | 'subtitle'>) {
  return (
    <View style={{ flexShrink: 1, flexGrow: 1 }}>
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

/** A scrolling page under a big title: for whatever is not a list, a detail or a form. */
export function PageFrame({ title, subtitle, tools, width = 'form', footer, children }: PageFrameProps) {
  const styles = useStyles();
  const column = [styles.gutters, centred(widths[width])];
  return (
    <Screen>
      <View style={column}>
        <TopBar tools={tools} />
      </View>
      <FieldScroll contentContainerStyle={[column, styles.content]}>
        <View>
          <PageTitle title={title} subtitle={subtitle} />
        </View>
        {children}
      </FieldScroll>
      {footer && <Footer width={widths[width]}>{footer}</Footer>}
    </Screen>
  );
}

const useStyles = themedStyles(({ card, border }) => ({
  gutters: { paddingHorizontal: space.gutter },
  content: { gap: space.lg, paddingBottom: space.xl },
  footer: { paddingVertical: space.md, backgroundColor: card, borderTopWidth: 1, borderColor: border },
}));
