import { t, type Load } from '@fmm/core';
import { useMemo } from 'react';
import { View } from 'react-native';
import { space } from '../../theme';
import { CodeScanner, type CodeScannerProps } from '../scan/CodeScanner';
import { Callout } from '../ui/Callout';
import { ShortList } from '../ui/ShortList';
import { Text } from '../ui/Text';
import { LineRow } from './LineRow';

// Few, so that the load itself stays in view.
const MISSED_AT_FIRST = 3;

const TONES = { added: 'green', repeat: 'amber', refused: 'red' } as const;

/** Scans code after code, says what became of the last, and keeps a list of those that were turned away. */
export function LoadScanner({ load, ...scanner }: CodeScannerProps & { load: Load }) {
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
      <View>
        <CodeScanner {...scanner} />
        <View aria-live="polite" style={last && { marginTop: space.md }}>
          {last && (
            <Callout tone={TONES[last.verdict]}>{last.reason ? `${last.label}: ${last.reason}` : last.label}</Callout>
          )}
        </View>
      </View>
      {missed.length > 0 && (
        <>
          <Text variant="label">{t('Earlier scans that added nothing')}</Text>
          <View>
            <ShortList items={missed} first={MISSED_AT_FIRST}>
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
