import { sumOf, t, wordsForList } from '@fmm/core';
import { useEffect, useRef } from 'react';
import { Platform, ScrollView, View, type Role, type TextInput, type TextInputKeyPressEvent } from 'react-native';
import { useOneSearch } from '../../hooks/search/useOneSearch';
import type { SearchWays } from '../../types/search';
import { ButtonRow } from '../ui/Button';
import { SearchField } from '../ui/Input';
import { Pill } from '../ui/Pills';
import { Sheet } from '../ui/Sheet';
import { Row, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { HitRow } from './HitRow';

const HITS_ID = 'search-hits';
const HITS_ROLE = (Platform.OS === 'web' ? 'listbox' : 'list') as Role;
const STEPS: Record<string, 1 | -1 | undefined> = { ArrowDown: 1, ArrowUp: -1 };

const hitId = (at: number): string => `${HITS_ID}-${at}`;

function statusOf({ typed, ready, hits, totals, current }: ReturnType<typeof useOneSearch>): string {
  if (!typed.trim()) return t('Find an asset, machine, vehicle, plan, order, paper, unit or person.');
  if (!ready) return t('Opening your records…');
  if (hits.length === 0) return t('Nothing matches your search.');
  if (current === undefined) return t('No single record has exactly this code. These come close.');
  const count = Math.max(
    hits.length,
    sumOf(totals, ([, total]) => total),
  );
  return t('{count, plural, one {# match} other {# matches}}', { count });
}

/** The cursor stays in the field, from which the arrows choose among the hits. */
export function SearchSheet({ ways, onClose }: { ways: SearchWays; onClose: () => void }) {
  const search = useOneSearch(ways);
  const { typed, hits, totals, current, olderOrders } = search;
  const words = typed.trim();
  const field = useRef<TextInput>(null);
  // Later than `autoFocus` would, so that the sheet has noted where to give the focus back.
  useEffect(() => field.current?.focus(), []);
  const keyPress = (event: TextInputKeyPressEvent) => {
    const step = STEPS[event.nativeEvent.key];
    if (!step) return;
    event.preventDefault();
    search.move(step);
  };
  const change = (text: string) => {
    search.type(text);
    // The button that clears the field has taken the focus.
    if (!text) field.current?.focus();
  };
  const submit = () => {
    search.enter();
    // The next scan replaces one that opened nothing.
    if (Platform.OS === 'web') (field.current as unknown as HTMLInputElement).select();
    else field.current?.setSelection(0, typed.length);
  };
  const lists = totals.flatMap(([kind, total]) => {
    const list = ways.listOf(kind);
    return list ? (
      <Pill key={kind} label={list.title} count={total} icon="arrow-forward" onPress={() => list.open(words)} />
    ) : (
      []
    );
  });
  return (
    <Sheet title={t('Find anything')} onClose={onClose} tall>
      <SearchField
        ref={field}
        placeholder={t('Name, number, tag or scanned code')}
        value={typed}
        onChange={change}
        onKeyPress={keyPress}
        onSubmitEditing={submit}
        blurOnSubmit={false}
        returnKeyType="go"
        role="combobox"
        aria-expanded={hits.length > 0}
        aria-controls={HITS_ID}
        aria-activedescendant={current === undefined ? undefined : hitId(current)}
      />
      <Text variant="small" tone="secondary" aria-live="polite">
        {statusOf(search)}
      </Text>
      <ScrollView keyboardShouldPersistTaps="handled">
        <Stack>
          {hits.length > 0 && (
            <View id={HITS_ID} role={HITS_ROLE} aria-label={t('Best matches')}>
              {hits.map((hit, at) => (
                <HitRow key={at} {...hit} elementId={hitId(at)} current={at === current} onOpen={ways.open} />
              ))}
            </View>
          )}
          {lists.length > 0 && (
            <Row wrap gap="sm" role="group" aria-label={t('Every match, by list')}>
              {lists}
            </Row>
          )}
          {olderOrders && !!words && (
            <Row wrap gap="xs">
              <Text variant="small" tone="secondary" style={{ flexShrink: 1 }}>
                {t(olderOrders)}
              </Text>
              <ButtonRow
                snug
                actions={[
                  {
                    label: t('Search older orders'),
                    kind: 'quiet',
                    onPress: () => ways.listOf('workOrder')?.open(wordsForList('workOrder', words)),
                  },
                ]}
              />
            </Row>
          )}
        </Stack>
      </ScrollView>
    </Sheet>
  );
}
