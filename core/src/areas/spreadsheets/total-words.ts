import { coded } from '../../language/message';
import { foldText } from '../../values/text';

export const A_SUM = coded('row.isTotal', 'It is a total of other rows');

const SAYS_TOTAL =
  /^(sub[ -]?|grand |gran |valor |importe |custo |preco )?(totals?|totais|soma|suma)\b(?! station)|\b(sub[ -]?)?total\W*$|\b(carried|brought) forward|^(amount |balance |net |valor )?(payable|due|a pagar)\W*$/;
const SAYS_PART = /\bsub[ -]?total|\b(section|page|secao|seccion|capitulo|parcial)\b|forward/;
const ONLY_TOTAL = /^((sub|grand|gran)[ -]?)?(totals?|totais|soma|suma)( geral| general)?\W*$/;

export const namesTotal = (text: string): boolean => SAYS_TOTAL.test(foldText(text));

/** Whether a total is that of a section or a page, and not of the whole. */
export const namesPart = (text: string): boolean => SAYS_PART.test(foldText(text));

/** Whether the text says "total" and nothing else. */
export const isTotalLabel = (text: string): boolean => ONLY_TOTAL.test(foldText(text));
