import { foldText } from '../../values/text';
import type { CellTest } from './column-profile';
import { readInterval } from './intervals';
import { narrowed } from './sheet';
import { DATES, NUMBERS } from './spellings';

const matching =
  (pattern: RegExp): CellTest =>
  (text) =>
    pattern.test(foldText(narrowed(text)));

export const isNumber: CellTest = (text) => NUMBERS.read(text).some(Boolean);

export const isWhole = matching(/^\d+([.,]0+)?$/);

export const isSmallCount = matching(/^[1-9]\d{0,2}$/);

export const hasCurrency: CellTest = (text) => /\p{Sc}|S\/|[A-Z]{3}/u.test(text) && isNumber(text);

/** With a currency, or with cents. A workbook drops the last zero of 12.50. */
export const isMoney: CellTest = (text) =>
  hasCurrency(text) || (/[.,](\d\d|[1-9])$/.test(narrowed(text)) && isNumber(text));

/** Also a bare number that a spreadsheet would show as a date. */
export const mayBeDate: CellTest = (text) => DATES.read(text).some(Boolean);

export const isDate: CellTest = (text) => text.length > 5 && mayBeDate(text) && !isNumber(text);

export const isYear = matching(/^(19|20)\d\d$/);

export const isEmail = matching(/[^\s@]@[^\s@]+\.[a-z]{2,}/);

export const isLink = matching(/^(https?:\/\/|www\.)/);

/** Has a digit and reads as one token, like "IT-0042" or "742 11". */
export const isCode: CellTest = (text) =>
  /^(?=.*\d)[\p{L}\d][\p{L}\d._/#-]{0,39}( [\d./-]+)?$/u.test(text) &&
  !/^\p{L}{4,} /u.test(text) &&
  !isMoney(text) &&
  !isDate(text);

export const isYesOrNo = matching(/^(y|yes|no?|s|si|sim|nao|true|false|verdadeiro|verdadero|falso|x)$/);

/** A unit of measure, which Portuguese and Spanish files also head "Unidade" or "Unidad". */
export const isMeasure = matching(
  /^(u|un|und|unid|unidade?s?|units?|ea|each|pcs?|pca|pza?|pecas?|piezas?|cj|conj|conjunto|cx|caixa|caja|box|jg|jogo|juego|par|pair|kit|set|lote?|kg|lt|m|m[23²³l]|vb|glb|hr?)\.?$/,
);

export const isWords: CellTest = (text) =>
  /\p{L}{2}/u.test(text) && ![isCode, isNumber, isDate, isEmail, isLink, isYesOrNo, isMeasure].some((is) => is(text));

export const isInterval: CellTest = (text) => text.length > 1 && readInterval(text) !== undefined;

/** As a heading. "Days" and "Hours" head figures instead. */
export const namesInterval: CellTest = (text) =>
  /\d|(ly|al|mente|ri[ao])$/.test(foldText(narrowed(text))) && isInterval(text);

/** "3 m" and "40,000 km" can be intervals, but are more often lengths and readings. */
export const isDistance = matching(/^[\d., ]+k?ms?$/);

/** "Weekly" or "months", with no count. */
export const isPeriod: CellTest = (text) => !/\d/.test(text) && isInterval(text);

export const withoutMeterUnit = (text: string): string =>
  narrowed(text)
    .trim()
    .replace(/ ?(kms?|h|hrs?|hours|horas)\.?$/i, '');

export const isReading: CellTest = (text) => isNumber(withoutMeterUnit(text));

export const isCapacity = matching(/^\d[\d., ]*(btus?(\/h)?|kva|kw|hp|cv|tr)$/);

/** As most countries' plates are: five to eight letters and digits, with some of each. */
export const isPlate: CellTest = (text) =>
  /^(?=.*\d.*\d)(?=.*[a-z].*[a-z])(?!.*[a-z]{5})[a-z\d]{5,8}$/i.test(text.replace(/[ .-]/g, ''));

export const namesWork = matching(
  /\b(inspe[ck]\w+|check|clean(ing)?|replace(ment)?|change|test(ing|e|ar)?|lubri[cf]\w+|grease|calibra(te|tion|r|cao|cion)|overhaul|servic(e|ing)|maintenance|adjust|tighten|drain|flush|rotate|verif\w+|limp(eza|ar|ieza|iar)|higieniza\w+|troca|trocar|cambi(o|ar)|revis(ao|ion|ar)|recarga|ajust(e|ar)|prueba|manutencao|mantenimiento|preventiv\w+|substitui\w+|lava(r|gem|do))\b/,
);

export const namesSite = matching(
  /\b(school|escol[ae]|escuela|colegio|creche|campus|hospital|clinica?|posto|ubs|sede|building|predio|edificio|depot|branch|filial|sucursal|secretaria|library|biblioteca|plant|planta)\b/,
);

export const namesRoom = matching(
  /\b(room|sala|aula|salon|office|oficina|lab|laboratorio|corredor|hall|cozinha|cocina|kitchen|recepcao|recepcion|almoxarifado)\b/,
);

export const isPhone = matching(
  /^(\+\d[\d ().-]{8,18}|\(\d{2,3}\) ?\d[\d .-]{6,11}|(\d{3}[ .-]){2}\d{4}|\d\d 9?\d{4}-\d{4})$/,
);

/** The printed forms of Brazil's, the United States', Chile's, Spain's, Mexico's and Britain's numbers. */
export const isIdentityNumber = matching(
  /^((\d{3}\.){2}\d{3}-\d\d|\d{3}-\d\d-\d{4}|\d\d?(\.\d{3}){2}-[\dkx]|[\dxyz]\d{7}-?[a-z]|[a-z]{4}\d{6}[hm][a-z]{5}\w\d|[a-z]{2}( \d\d){3} [a-d])$/,
);
