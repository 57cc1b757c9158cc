import { expect, test } from 'vitest';
import es from '../../../languages/es.json';
import ptBR from '../../../languages/pt-BR.json';
import { inLanguage, t } from '../language';
import { ENTITIES } from './entities';
import { recordNotFound } from './entity-names';

const FEMININE_NOUN = /^(\S+(as?|ção|dade|gem|ión|ud)|Sede|Orde[mn]) /;

test.each([
  { tag: 'pt-BR', locale: 'pt-BR', catalogue: ptBR },
  { tag: 'es', locale: 'es-MX', catalogue: es },
])('"not found" agrees in gender with every kind of record: $tag', (language) => {
  const sentences = inLanguage(language, () => ENTITIES.map((entity) => t(recordNotFound(entity))));
  expect(sentences.filter((each) => FEMININE_NOUN.test(each) !== /encontradas?$/.test(each))).toEqual([]);
});
