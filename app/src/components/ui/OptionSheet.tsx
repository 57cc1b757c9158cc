import { coded, t, textSearch } from '@fmm/core';
import { useState, type ReactNode } from 'react';
import type { Option } from '../../types/look';
import { ButtonRow } from './Button';
import { CheckRow } from './CheckRow';
import { SearchField } from './Input';
import { LongList } from './LongList';
import { Pill } from './Pills';
import { Sheet } from './Sheet';
import { Text } from './Text';

const SEARCH_FROM = 8;
const search = textSearch<Option>((option) => [option.label, option.detail]);

/** For options of which a search may bring more, with a word on how that stands. */
export interface FurtherOptions {
  onSearch: (text: string) => void;
  notice: ReactNode;
}

interface OptionSheetProps {
  title: string;
  options: readonly Option[];
  chosen: readonly string[];
  onChange: (values: string[]) => void;
  onClose: () => void;
  many?: boolean;
  further?: FurtherOptions;
}

/** A searchable list from which to choose one option, or several. */
export function OptionSheet({ title, options, chosen, onChange, onClose, many, further }: OptionSheetProps) {
  const [query, setQuery] = useState('');
  const shown = search(options, query);
  const choose = (value: string, checked: boolean) => {
    if (many) return onChange(checked ? [...chosen, value] : chosen.filter((each) => each !== value));
    onClose();
    onChange([value]);
  };
  const row = ({ value, label, detail }: Option) => (
    <CheckRow
      key={value}
      label={label}
      detail={detail}
      radio={!many}
      checked={chosen.includes(value)}
      onChange={(checked) => choose(value, checked)}
    />
  );
  const long = options.length > SEARCH_FROM || !!further;
  const onSearch = (text: string) => {
    setQuery(text);
    further?.onSearch(text);
  };
  const footer = many && (
    <ButtonRow
      actions={[
        {
          label: t('Select all'),
          onPress: () => onChange([...new Set([...chosen, ...shown.map(({ value }) => value)])]),
        },
        { label: t('Clear'), onPress: () => onChange([]) },
        { label: t(coded('optionSheet.done', 'Done')), kind: 'primary', onPress: onClose },
      ]}
    />
  );
  return (
    <Sheet title={title} onClose={onClose} tall={long} footer={footer}>
      {long && <SearchField placeholder={t('Search')} value={query} onChange={onSearch} />}
      {further?.notice}
      {shown.length === 0 && (
        <Text tone="secondary">{query ? t('Nothing matches your search.') : t('There is nothing to choose yet.')}</Text>
      )}
      {long ? (
        <LongList
          data={shown}
          extraData={chosen}
          keyExtractor={({ value }) => value}
          renderItem={({ item }) => row(item)}
        />
      ) : (
        shown.map(row)
      )}
    </Sheet>
  );
}

interface FilterPillProps<Value extends string> {
  label: string;
  /** The name of the choice that filters nothing, if there is one: "All units". */
  all?: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

/** A pill that opens a sheet: for a filter with many values, or a sort order. */
export function FilterPill<Value extends string>({ label, all, options, value, onChange }: FilterPillProps<Value>) {
  const [open, setOpen] = useState(false);
  const current = options.find((option) => option.value === value);
  return (
    <>
      <Pill
        label={current?.label ?? label}
        icon="chevron-down"
        selected={!!all && !!current}
        onPress={() => setOpen(true)}
      />
      {open && (
        <OptionSheet
          title={label}
          options={all ? [{ value: '', label: all }, ...options] : options}
          chosen={[value ?? '']}
          onChange={([next]) => onChange((next || undefined) as Value | undefined)}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
