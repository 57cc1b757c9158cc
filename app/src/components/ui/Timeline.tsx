import { useState } from 'react';
import { View } from 'react-native';
import { space, themedStyles, useWidthClass, type Tone } from '../../theme';
import type { Action, IconName } from '../../types/look';
import { PendingBadge } from './Badge';
import { Button } from './Button';
import { IconCircle } from './Icon';
import { ShowMore } from './ShortList';
import { Row } from './Stack';
import { Text } from './Text';

export interface TimelineEntry {
  key: string;
  icon: IconName;
  tone: Tone;
  title: string;
  detail?: string | null;
  /** Who and when. */
  byline: string;
  pending?: boolean;
  action?: Action | false;
}

const SHOWN_AT_FIRST = 20;

export function Timeline({ entries, empty }: { entries: readonly TimelineEntry[]; empty: string }) {
  const styles = useStyles();
  const { cramped } = useWidthClass();
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  if (entries.length === 0) return <Text tone="secondary">{empty}</Text>;
  return (
    <View>
      <View role="list">
        {entries.slice(0, shown).map(({ key, icon, tone, title, detail, byline, pending, action }, at) => (
          <Row key={key} role="listitem" style={styles.entry}>
            {!cramped && (
              <View style={styles.rail}>
                <IconCircle name={icon} tone={tone} size={28} />
                {at < entries.length - 1 && <View style={styles.line} />}
              </View>
            )}
            <View style={[styles.words, at < entries.length - 1 && styles.spaced]}>
              <Text variant="strong" style={styles.bounded}>
                {title}
              </Text>
              {!!detail && <Text style={styles.bounded}>{detail}</Text>}
              <Text variant="small" tone="secondary">
                {byline}
              </Text>
              {pending && <PendingBadge />}
              {action && <Button kind="quiet" {...action} style={styles.action} />}
            </View>
          </Row>
        ))}
      </View>
      <ShowMore left={entries.length - shown} onPress={() => setShown(shown * 3)} />
    </View>
  );
}

const useStyles = themedStyles(({ inputBorder }) => ({
  entry: { alignItems: 'stretch' },
  rail: { alignItems: 'center' },
  line: { flex: 1, marginVertical: space.xs, borderWidth: 1, borderStyle: 'dotted', borderColor: inputBorder },
  words: { flex: 1, minWidth: 0, gap: 2, paddingTop: 2, alignItems: 'flex-start' },
  // Without it, a word that is longer than the line runs off the screen.
  bounded: { maxWidth: '100%' },
  spaced: { paddingBottom: space.lg },
  action: { marginLeft: -space.sm },
}));
