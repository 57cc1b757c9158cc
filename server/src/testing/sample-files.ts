import * as XLSX from '@e965/xlsx';

const base64 = (text: string) => Buffer.from(text, 'base64');

function workbook(bookType: 'xls' | 'xlsx'): Buffer {
  const book = XLSX.utils.book_new(XLSX.utils.aoa_to_sheet([['Pump', 2]]));
  return Buffer.from(XLSX.write(book, { type: 'buffer', bookType }) as Buffer);
}

function container(fileType: 'cfb' | 'zip', entries: Record<string, string>): Buffer {
  const { CFB } = XLSX;
  const whole = CFB.utils.cfb_new();
  for (const [name, text] of Object.entries(entries)) CFB.utils.cfb_add(whole, name, Buffer.from(text));
  return Buffer.from(CFB.write(whole, { type: 'buffer', fileType }));
}

const WORD = 'application/vnd.openxmlformats-officedocument.wordprocessingml.document.main+xml';

/** The smallest file of each kind that can be attached, by its ending. */
export const sampleFiles = () => ({
  png: base64('iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg=='),
  jpg: base64(
    '/9j/4AAQSkZJRgABAQEASABIAAD/2wBDAP//////////////////////////////////////////////////////////////////////////////////////wgALCAABAAEBAREA/8QAFBABAAAAAAAAAAAAAAAAAAAAAP/aAAgBAQABPxD/2Q==',
  ),
  pdf: Buffer.from('%PDF-1.4\n1 0 obj\n<< /Type /Catalog /Title (Boiler manual) >>\nendobj\ntrailer\n%%EOF\n'),
  csv: Buffer.from('BMW parts;Preço\nFilter;12,50\n', 'latin1'),
  xls: workbook('xls'),
  xlsx: workbook('xlsx'),
  doc: container('cfb', { WordDocument: 'Report' }),
  docx: container('zip', {
    '[Content_Types].xml': `<Types><Override PartName="/word/document.xml" ContentType="${WORD}"/></Types>`,
    'word/document.xml': '<document/>',
  }),
});

/** The body of `POST /attachments`. */
export function uploadForm(fields: Record<string, string>, name: string, bytes: Uint8Array | string): FormData {
  const form = new FormData();
  for (const [field, value] of Object.entries(fields)) form.append(field, value);
  form.append('file', new Blob([typeof bytes === 'string' ? bytes : new Uint8Array(bytes)]), name);
  return form;
}
