import { formatNumber, inLanguage, t } from '@fmm/core';
import { getLocales } from 'expo-localization';
import { offeredLanguages } from './files';
import { loadLanguage } from './load-language';

test('a phone carries every language, and takes the first of its own that is among them', async () => {
  expect(offeredLanguages().map(({ name }) => name)).toEqual(expect.arrayContaining(['English', 'Español']));
  getLocales.mockReturnValue([{ languageTag: 'qu-PE' }, { languageTag: 'es-ES' }]);
  const shown = inLanguage(await loadLanguage(null), () => [t('Settings'), formatNumber(71_000.5)]);
  expect(shown).toEqual(['Configuración', '71,000.5']);
});

test('plurals work on an engine that has no rules for them', async () => {
  const { PluralRules } = Intl;
  delete Intl.PluralRules;
  try {
    jest.requireActual('../start');
    const days = inLanguage(await loadLanguage('pt-BR'), () =>
      t('{count, plural, one {dia} other {dias}}', { count: 1 }),
    );
    expect(days).toBe('dia');
  } finally {
    Intl.PluralRules = PluralRules;
  }
});
