import { t } from '@fmm/core';
import type { Selection } from '../../hooks/useSelection';
import { space, useWidthClass, widths } from '../../theme';
import type { Action, Optional } from '../../types/look';
import { present } from '../../utils/lists';
import { Button, ButtonRow, IconButton } from '../ui/Button';
import { Row, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Footer } from './PageFrame';

/** On a phone, more buttons than this with their icons would cover half of the list. */
const MOST_WITH_ICONS = 4;

interface SelectionBarProps {
  selection: Selection;
  items: readonly { id: string }[];
  actions: (ids: string[]) => Optional<Action>;
  inOneLine: boolean;
}

export function SelectionBar({ selection, items, actions, inOneLine }: SelectionBarProps) {
  const ids = [...(selection.ids ?? [])];
  const hidden = ids.length - items.filter(({ id }) => selection.ids?.has(id)).length;
  const { tablet, cramped } = useWidthClass();
  const offered = ids.length > 0 ? present(actions(ids)) : [];
  const buttons =
    tablet || offered.length <= MOST_WITH_ICONS ? offered : offered.map((each) => ({ ...each, icon: undefined }));
  return (
    <Footer width={widths.page}>
      <Stack gap="xs">
        <Row wrap={inOneLine || cramped} gap="xs">
          <Text variant="strong" aria-live="polite" style={!inOneLine && { flexGrow: 1, flexShrink: 1 }}>
            {hidden > 0
              ? t('{count, number} selected, {hidden, number} not shown', { count: ids.length, hidden })
              : t('{count, number} selected', { count: ids.length })}
          </Text>
          {inOneLine && (
            <Stack grow style={{ marginLeft: space.md }}>
              <ButtonRow snug actions={buttons} />
            </Stack>
          )}
          <Button kind="quiet" label={t('Select all')} onPress={() => selection.add(items)} />
          <IconButton label={t('Stop selecting')} icon="close" onPress={() => selection.set(null)} />
        </Row>
        {!inOneLine && <ButtonRow actions={buttons} />}
      </Stack>
    </Footer>
  );
}
