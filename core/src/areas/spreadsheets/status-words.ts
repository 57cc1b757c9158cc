import { inLanguage, type Language } from '../../language/language';
import type { Message } from '../../language/message';
import { t } from '../../language/translate';
import { foldText } from '../../values/text';
import { ASSET_STATUS_NAMES, CONDITION_NAMES, type AssetStatus, type Condition } from '../assets/model';
import { quoted, type SheetOptions, type SheetQuestion } from './sheet';

type Words<Meaning> = [RegExp, Meaning][];

const STATUS_WORDS: Words<AssetStatus> = [
  [/^(in[ _-]?use|e[mn] uso)$/, 'in_use'],
  [/^((in )?storage|em (estoque|deposito)|armazenado|en (almacen|deposito|bodega)|almacenado)$/, 'storage'],
  [/^((in |under )?repair|em (reparo|conserto|manutencao)|en (reparacion|mantenimiento))$/, 'repair'],
  [/^(disposed( of)?|written off|baixado|descartado|(dado )?de baja)$/, 'disposed'],
];

/** These say that an asset is on the books, and not whether it is in use, in storage or in repair. */
const ON_THE_BOOKS =
  /^(active|ac?tiv[oa]|operational|operacional|operativ[oa]|operando|in service|en servicio|e[mn] operac(ao|ion)|working|funcionando|deployed|assigned|asignad[oa]|alocad[oa]|efetivado|vigente|normal|ok)$/;

/** Only ever proposed. The first that fits counts. */
const LIKELY_STATUSES: Words<AssetStatus> = [
  [
    /\b(to be|pending|awaiting|aguardando|para|processo|proceso|tramite|not|nao|no)\b.*\b(dispos|baix|baja|descart|doa)/,
    'storage',
  ],
  [
    /\b(dispos|writ\w+.off|retired|sold|scrap|donat|stolen|destroy|decommis|recycl|baix|baja|descar|doad|doacao|donad|alienad|leilo|vendid|furtad|roubad|robad|hurtad|desfeit|desincorp|desechad|rematad|exclui|inutilizad)/,
    'disposed',
  ],
  [
    /\b(repair|mainten|broken|faulty|down|damag|repar|consert|manuten|manteni|defeit|quebrad|averiad|danad|danific)/,
    'repair',
  ],
  [
    /\b(stor|stock|spare|idle|availab|ready|standby|unused|surplus|inac?tiv|archiv|estoque|almox|almacen|bodega|deposito|ocios|disponi|reserva|desuso)/,
    'storage',
  ],
];

const CONDITION_WORDS: Words<Condition> = [
  [/^(n|new|brand new|nov[oa]|nuev[oa])$/, 'new'],
  [/^(b|mb|(very |muito |muy )?(good|bom|boa|buen[oa]?)( estado)?|excel+ente?|otim[oa]|like new)$/, 'good'],
  [/^(r|fair|average|regular|razoavel|aceptable|acceptable)$/, 'fair'],
  [/^(m|mm|(very |muito |muy )?(poor|bad|ruim|mau|mal[oa]?)( estado)?|pessim[oa]|precari[oa]|deficiente)$/, 'poor'],
  [
    /^(unserviceable|unusable|inservivel|inservible|irrecupera[bv](el|le)|antieconomico|sucata|chatarra|raee)$/,
    'unserviceable',
  ],
];

function meaningOf<Meaning>(words: Words<Meaning>, word: string): Meaning | undefined {
  const folded = foldText(word);
  return words.find(([pattern]) => pattern.test(folded))?.[1];
}

export const conditionCalled = (word: string): Condition | undefined => meaningOf(CONDITION_WORDS, word);

export const mayMeanDisposed = (word: string): boolean => meaningOf(LIKELY_STATUSES, word) === 'disposed';

/** Whether the word is plainly a status. A name such as "Storage cabinet" is not. */
export const isStatusWord = (word: string): boolean =>
  ON_THE_BOOKS.test(foldText(word)) ||
  !!meaningOf(STATUS_WORDS, word) ||
  (!word.includes(' ') && mayMeanDisposed(word));

export function inEveryLanguage<Key extends string>(names: Record<Key, Message>, languages: readonly Language[]) {
  const named = () => (Object.keys(names) as Key[]).map((key) => [foldText(t(names[key])), key] as const);
  return new Map(languages.flatMap((each) => inLanguage(each, named)));
}

const MOST_WORDS_LISTED = 6;

/** Knows the person's answers, what the export writes in each language, and the words that other registers use. */
export class StateWords {
  private readonly statuses: Map<string, AssetStatus>;
  private readonly conditions: Map<string, Condition>;

  constructor(languages: readonly Language[], answers: SheetOptions['statuses'] = {}) {
    this.statuses = inEveryLanguage(ASSET_STATUS_NAMES, languages);
    this.conditions = inEveryLanguage(CONDITION_NAMES, languages);
    for (const [word, status] of Object.entries(answers)) this.statuses.set(foldText(word.trim()), status);
  }

  status(word: string | undefined): AssetStatus | undefined {
    return word ? (this.statuses.get(foldText(word)) ?? meaningOf(STATUS_WORDS, word)) : undefined;
  }

  condition(word: string | undefined): Condition | undefined {
    return word ? (this.conditions.get(foldText(word)) ?? conditionCalled(word)) : undefined;
  }

  /** Some registers mix the two in one column. A lone letter there is too little to go by. */
  conditionAsStatus(word: string | undefined): Condition | undefined {
    return word && word.length > 2 && !this.status(word) ? this.condition(word) : undefined;
  }

  /** Asks about a status column's words, if any of them is unknown. */
  questionsAbout(written: Iterable<string>): SheetQuestion[] {
    const words = [...new Map([...written].map((word) => [foldText(word), word])).values()];
    const open = words.filter((word) => !this.status(word) && !this.conditionAsStatus(word));
    const unknown = open.filter((word) => !ON_THE_BOOKS.test(foldText(word)));
    if (unknown.length === 0) return [];
    const message = t('Which status is meant by {more, plural, =0 {{words}} other {{words} and others}}?', {
      words: open.slice(0, MOST_WORDS_LISTED).map(quoted).join(', '),
      more: open.slice(MOST_WORDS_LISTED).length,
    });
    const proposed = open.map((word) => [word, meaningOf(LIKELY_STATUSES, word) ?? 'in_use'] as const);
    return [{ option: 'statuses', message, proposed: Object.fromEntries(proposed) }];
  }
}
