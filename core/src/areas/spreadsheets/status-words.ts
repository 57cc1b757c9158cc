import { inLanguage, type Language } from '../../language/language';
import { t } from '../../language/translate';
import { foldText } from '../../values/text';
import { ASSET_STATUS_NAMES, ASSET_STATUSES, type AssetStatus } from '../assets/model';
import type { ListedRow } from './read-list';
import { quoted } from './sheet';

const STATUS_WORDS: [RegExp, AssetStatus][] = [
  [/^(in[ _-]?use|e[mn] uso)$/, 'in_use'],
  [/^((in )?storage|em (estoque|deposito)|armazenado|en (almacen|deposito|bodega)|almacenado)$/, 'storage'],
  [/^((in |under )?repair|em (reparo|conserto|manutencao)|en (reparacion|mantenimiento))$/, 'repair'],
  [/^(disposed( of)?|written off|baixado|descartado|(dado )?de baja)$/, 'disposed'],
];

const MOST_WORDS_LISTED = 6;

type StatusReader = (word: string | undefined) => AssetStatus | undefined;

/** Knows what the export writes in each of these languages, and the words that other registers use. */
export function statusReader(languages: readonly Language[]): StatusReader {
  const named = (status: AssetStatus) => [foldText(t(ASSET_STATUS_NAMES[status])), status] as const;
  const ours = new Map(languages.flatMap((each) => inLanguage(each, () => ASSET_STATUSES.map(named))));
  return (word) => {
    if (!word) return undefined;
    const folded = foldText(word);
    return ours.get(folded) ?? STATUS_WORDS.find(([words]) => words.test(folded))?.[1];
  };
}

export function statusNotes(rows: readonly ListedRow[], statusCalled: StatusReader): string[] {
  const written = new Set(rows.map(({ cells }) => cells.status ?? ''));
  const strange = [...written].filter((word) => word && !statusCalled(word));
  if (strange.length === 0) return [];
  return [
    t(
      'The status is left alone where the file says {more, plural, =0 {{words}} other {{words} and others}}. The statuses are: {statuses}.',
      {
        words: strange.slice(0, MOST_WORDS_LISTED).map(quoted).join(', '),
        more: strange.slice(MOST_WORDS_LISTED).length,
        statuses: ASSET_STATUSES.map((status) => t(ASSET_STATUS_NAMES[status])).join(', '),
      },
    ),
  ];
}
