import { useEffect, useRef } from 'react';
import { useLanguage } from '../../context/LanguageContext';
import { loadLanguage } from '../../services/languages/load-language';
import { useSyncStatus } from '../sync/useSyncStatus';
import { useMe, useOrganisation } from '../useRecords';

/**
 * Follows the language that this person chose, here or on another device, and fetches the organisation's for its
 * papers. A change draws every screen afresh, so after the first it waits for Home, where nothing is half typed.
 */
export function useMemberLanguages(atHome: boolean): void {
  const { change } = useLanguage();
  const chosen = useMe().language;
  const papers = useOrganisation().language;
  // What can't be fetched now is tried again when the signal is back.
  const { offline } = useSyncStatus();
  const opened = useRef(false);
  useEffect(() => {
    if (atHome || !opened.current) change(chosen).catch(() => undefined);
    opened.current = true;
  }, [change, chosen, atHome, offline]);
  useEffect(() => void loadLanguage(papers).catch(() => undefined), [papers, offline]);
}
