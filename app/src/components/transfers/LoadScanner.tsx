import type { Load } from '@fmm/core';
import { useMemo } from 'react';
import { View } from 'react-native';
import { CodeScanner } from '../scan/CodeScanner';
import { Callout } from '../ui/Callout';
import { ShortList } from '../ui/ShortList';
import { Text } from '../ui/Text';
import { LineRow, LINES_AT_FIRST } from './LineRow';

const TONES = { added: 'green', repeat: 'amber', refused: 'red' } as const;

/** Scans code after code, says what became of the last, and keeps a list of those that were turned away. */
export function LoadScanner({
  load,
  onCodes,
  button,
}: {
  load: Load;
  onCodes: (codes: string[]) => void;
  button: string;
}) {
  const last = load.scans.at(-1);
  const missed = useMemo(
    () =>
      load.scans
        .slice(0, -1)
        .filter(({ verdict }) => verdict !== 'added')
        .reverse(),
    [load.scans],
  );
  return (
    <>
      <CodeScanner onCodes={onCodes} button={button} height={180} />
      <View aria-live="polite">
        {last && (
          <Callout tone={TONES[last.verdict]}>{last.reason ? `${last.label}: ${last.reason}` : last.label}</Callout>
        )}
      </View>
      {missed.length > 0 && (
        <>
          <Text variant="label">Earlier scans that added nothing</Text>
          <View>
            <ShortList items={missed} first={LINES_AT_FIRST}>
              {({ label, verdict, reason }, at) => (
                <LineRow key={at} label={label} detail={reason} problem={verdict === 'refused' ? reason : null} />
              )}
            </ShortList>
          </View>
        </>
      )}
    </>
  );
}
