import Ionicons from '@expo/vector-icons/Ionicons';
import { createContext, useContext, useEffect, useMemo, useState, type ReactNode } from 'react';
import { Platform, useColorScheme } from 'react-native';
import { readPreference, writePreference } from '../services/preferences';
import { PaletteContext } from '../theme';
import { dark, light } from '../theme/palettes';

export type ThemeChoice = 'system' | 'light' | 'dark';

const ChoiceContext = createContext<{ choice: ThemeChoice; choose: (choice: ThemeChoice) => void }>({
  choice: 'system',
  choose: () => undefined,
});

export const useThemeChoice = () => useContext(ChoiceContext);

export function ThemeProvider({ children }: { children: ReactNode }) {
  const system = useColorScheme();
  const [choice, setChoice] = useState<ThemeChoice>();
  useEffect(() => {
    // Fetched while the records are opened, so that the first screen isn't drawn twice. Each icon tries again if this fails.
    Ionicons.loadFont().catch(() => undefined);
    readPreference<ThemeChoice>('theme').then(
      (saved) => setChoice(saved ?? 'system'),
      () => setChoice('system'),
    );
  }, []);
  const value = useMemo(
    () =>
      choice && {
        choice,
        choose(next: ThemeChoice) {
          setChoice(next);
          void writePreference('theme', next);
        },
      },
    [choice],
  );
  const scheme = (choice === 'system' ? system : choice) === 'dark' ? 'dark' : 'light';
  useEffect(() => {
    // For what the browser draws itself, such as scrollbars and the date picker.
    if (Platform.OS === 'web') document.documentElement.style.colorScheme = scheme;
  }, [scheme]);
  if (!value) return null;
  return (
    <ChoiceContext value={value}>
      <PaletteContext value={scheme === 'dark' ? dark : light}>{children}</PaletteContext>
    </ChoiceContext>
  );
}
