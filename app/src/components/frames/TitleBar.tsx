import { sumOf } from '@fmm/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import type { Optional } from '../../types/look';
import { present } from '../../utils/lists';
import { Dense } from '../ui/dense';
import { Row } from '../ui/Stack';
import { Heading, Text } from '../ui/Text';
import { TopBar, type Tool } from './TopBar';

interface TitleLineProps {
  title: string;
  subtitle?: string;
  /** Follows a title that has no subtitle. */
  badge?: ReactNode;
}

export function TitleLine({ title, subtitle, badge }: TitleLineProps) {
  return (
    <Row wrap style={[styles.line, !!subtitle && styles.words]}>
      <Heading level={1} variant="figure" style={styles.shrinking}>
        {title}
      </Heading>
      {subtitle ? (
        <Text tone="secondary" style={styles.shrinking}>
          {subtitle}
        </Text>
      ) : (
        badge
      )}
    </Row>
  );
}

/** About what a title and tools with their names need to stay on one line. */
const neededWidth = (title: string, tools: readonly Tool[]): number =>
  150 + 18 * title.length + sumOf(tools, ({ label }) => 45 + 9 * label.length);

interface TitleBarProps extends TitleLineProps {
  tools?: Optional<Tool>;
  width: number;
  /** Its tools go without their names, whatever the width. */
  narrow?: boolean;
}

/** The top of a list or a page beside the rail: the way back, the title and the tools, on one line. */
export function TitleBar({ tools, width, narrow, ...line }: TitleBarProps) {
  return (
    <Dense value>
      <TopBar narrow={narrow || neededWidth(line.title, present(tools)) > width} tools={tools}>
        <Row grow>
          <TitleLine {...line} />
        </Row>
      </TopBar>
    </Dense>
  );
}

const styles = StyleSheet.create({
  line: { flexGrow: 1, flexShrink: 1, columnGap: space.sm, rowGap: 0 },
  words: { alignItems: 'baseline', columnGap: space.md },
  shrinking: { flexShrink: 1 },
});
