import { isEmail, isIdentityNumber, isPhone } from './cell-kinds';
import { headingKey } from './field-rule';
import type { FoundTable, SheetColumn } from './find-table';
import type { SheetOptions } from './sheet';

/** A column with no field of ours, which can become one of the organisation's own. */
export interface OwnColumn {
  heading: string;
  kept: boolean;
  /** Whether it seems to hold e-mail addresses, phone numbers, identity numbers or passwords. */
  personal: boolean;
}

const PERSONAL_HEADING =
  /\b(e ?mail|correo|(tele|cell ?)?phone|tel|telefon[eo]|fone|celular|mobile|movil|whats ?app|cpf|rg|dni|ssn|curp|rut|cedula|nif|nie|cuil|siape|passport|pasaporte|passaporte|identi(ty|dade?)|social security|national (id|insurance)|password|senha|contrasena)\b/;
const ROW_NUMBER_HEADING = /^(n|item|row|line|linha|fila|seq|ord|ordem|orden|)$/;
const LEAST_PERSONAL_SHARE = 0.1;

/** Row numbers, and the two columns that a download of rows left out begins with, say nothing about an asset. */
function isFrame(table: FoundTable, column: SheetColumn): boolean {
  const keyAt = (place: number) => headingKey(table.columns[place]?.names[0] ?? '');
  if (column.place < 2 && /^problema?$/.test(keyAt(1)) && ROW_NUMBER_HEADING.test(keyAt(0))) return true;
  return ROW_NUMBER_HEADING.test(keyAt(column.place)) && table.profileOf(column).countsUp;
}

export function ownColumnsOf(table: FoundTable, taken: readonly SheetColumn[], { ownFields }: SheetOptions) {
  const answers = new Map(Object.entries(ownFields ?? {}));
  return table.columns
    .filter((column) => !taken.includes(column) && table.profileOf(column).filled > 0)
    .map((column): OwnColumn & { place: number } => {
      const { heading, place } = column;
      const personal =
        PERSONAL_HEADING.test(headingKey(heading)) ||
        [isEmail, isPhone, isIdentityNumber].some((is) => table.profileOf(column).share(is) >= LEAST_PERSONAL_SHARE);
      return { heading, place, personal, kept: answers.get(heading) ?? !(personal || isFrame(table, column)) };
    });
}
