import { useDraftText } from '../../hooks/lists/useDraftText';
import { SearchField, type SearchFieldProps } from '../ui/Input';

/**
 * Shows a letter before the search runs. React's deferred values would draw the list in a render that can be abandoned,
 * and FlashList changes its layouts as it renders.
 */
export function ListSearch({ placeholder, value, onChange }: SearchFieldProps) {
  const [typed, setTyped] = useDraftText(value, onChange, 0);
  return <SearchField placeholder={placeholder} value={typed} onChange={setTyped} />;
}
