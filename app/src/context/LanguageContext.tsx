import { speak, type Language } from '@fmm/core';
import { createContext, useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { builtInLanguage, loadLanguage } from '../services/languages/load-language';
import { readPreference, writePreference } from '../services/preferences';
import { useRequired } from './required';

interface Speech {
  /** What shows words is keyed by this, so that it is drawn afresh in another language. */
  tag: string;
  /** Changes to a person's choice, or with null to the device's language. This device remembers it for Sign-in. */
  change(choice: string | null): Promise<void>;
}

const LanguageContext = createContext<Speech | null>(null);
export const useLanguage = (): Speech => useRequired(LanguageContext);

export function LanguageProvider({ children }: { children: ReactNode }) {
  const [tag, setTag] = useState<string>();
  const lastChoice = useRef<string | null>(null);
  const show = useCallback((language: Language) => {
    speak(language);
    if (Platform.OS === 'web') document.documentElement.lang = language.tag;
    setTag(language.tag);
  }, []);
  useEffect(() => {
    void readPreference<string | null>('language')
      .then((choice) => loadLanguage(choice ?? null))
      .catch(builtInLanguage)
      .then(show);
  }, [show]);
  const change = useCallback(
    async (choice: string | null) => {
      lastChoice.current = choice;
      const language = await loadLanguage(choice);
      if (lastChoice.current !== choice) return;
      show(language);
      await writePreference('language', choice);
    },
    [show],
  );
  if (!tag) return null;
  return <LanguageContext value={{ tag, change }}>{children}</LanguageContext>;
}
