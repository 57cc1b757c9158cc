import { NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { useCallback, useContext, useMemo, useState, type ReactNode } from 'react';
import { SearchSheet } from '../components/search/SearchSheet';
import { OpenSearch } from '../context/SearchContext';
import { useSearchShortcut } from '../hooks/search/useSearchShortcut';
import { useMe } from '../hooks/useRecords';
import { searchWays } from './search-ways';

/** The one search, over whatever screen is shown. What it opens is laid on top, so a half-filled form stays beneath. */
export function SearchHost({ children }: { children: ReactNode }) {
  const navigation = useContext(NavigationContainerRefContext);
  const { role } = useMe();
  const [shown, setShown] = useState(false);
  const show = useCallback(() => setShown(true), []);
  useSearchShortcut(show);
  const ways = useMemo(
    () =>
      searchWays(role, (screen, params) => {
        setShown(false);
        const here = navigation?.getCurrentRoute();
        if (here?.name !== screen || JSON.stringify(here.params) !== JSON.stringify(params))
          navigation?.dispatch(StackActions.push(screen, params));
      }),
    [role, navigation],
  );
  return (
    <OpenSearch value={show}>
      {children}
      {shown && <SearchSheet ways={ways} onClose={() => setShown(false)} />}
    </OpenSearch>
  );
}
