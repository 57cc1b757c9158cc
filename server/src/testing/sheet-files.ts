import { utils, write, type BookType } from '@e965/xlsx';

/** A workbook of these sheets. A cell may be a SheetJS cell object, to give it a format. */
export function workbookOf(sheets: Record<string, unknown[][]>, bookType: BookType = 'xlsx'): Buffer {
  const book = utils.book_new();
  for (const [name, rows] of Object.entries(sheets)) utils.book_append_sheet(book, utils.aoa_to_sheet(rows), name);
  return write(book, { type: 'buffer', bookType, compression: true }) as Buffer;
}

/** The body of an import or an extraction. */
export function sheetUpload(content: string | Uint8Array, options: object = {}): FormData {
  const form = new FormData();
  form.set('options', JSON.stringify(options));
  form.set('file', new Blob([Buffer.from(content)]), 'sheet');
  return form;
}
