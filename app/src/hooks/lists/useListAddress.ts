import { useNavigation, useRoute } from '@react-navigation/native';
import { useDraftText } from './useDraftText';

// Each change of address draws the whole navigator again, and Safari refuses more than ten a second.
const TYPING_PAUSE_MS = 300;

type Params<Name extends string> = Partial<Record<Name, string>>;

/** Some of the screen's parameters. Changing them replaces the address, so the browser's history doesn't grow. */
export function useParams<Name extends string>(...names: Name[]): [Params<Name>, (changes: Params<Name>) => void] {
  const navigation = useNavigation<{ setParams(changes: Params<Name>): void }>();
  const given = (useRoute().params ?? {}) as Record<string, unknown>;
  const texts = names.filter((name) => given[name] && typeof given[name] === 'string');
  return [
    Object.fromEntries(texts.map((name) => [name, given[name]])) as Params<Name>,
    (changes) => navigation.setParams(changes),
  ];
}

/** A list's search, and its filters of these names. They live in the address. */
export function useListAddress<Name extends string = never>(...names: Name[]) {
  const [filters, setFilters] = useParams(...names);
  const [{ q = '' }, setSearch] = useParams('q');
  const [query, setQuery] = useDraftText(q, (text) => setSearch({ q: text || undefined }), TYPING_PAUSE_MS);
  return {
    query,
    setQuery,
    filters,
    setFilters,
    /** For the control that shows and changes one filter. */
    filter: (name: Name) => ({
      name,
      value: filters[name] as string | undefined,
      onChange: (value: string | undefined) => setFilters({ [name]: value || undefined } as Params<Name>),
    }),
    clear() {
      setQuery('');
      setFilters(Object.fromEntries(names.map((name) => [name, undefined])) as Params<Name>);
    },
  };
}

export type ListAddress<Name extends string = string> = ReturnType<typeof useListAddress<Name>>;
