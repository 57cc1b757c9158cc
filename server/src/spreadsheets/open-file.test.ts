import { t } from '@fmm/core';
import iconv from 'iconv-lite';
import { describe, expect, test } from 'vitest';
import { workbookOf } from '../testing';
import { readFile } from './open-file';

const read =
  (kind) =>
  (content, options = {}) =>
    readFile({ bytes: Buffer.from(content), kind, options });
const [register, budget, services] = ['assets', 'budget', 'equipment'].map(read);
const column = ({ rows }, field) => rows.map(({ cells }) => cells[field]);
const totals = ({ lines }) => lines.map((line) => line.totalCents);
const oneColumn = (heading, ...cells) =>
  [`Tag;Name;${heading}`, ...cells.map((cell, at) => `T${at};Desk;${cell}`)].join('\n');

describe('a register', () => {
  test.each([
    ['commas', 'Tag,Name,Unit,Value\n0451,Cadeira,Escola São João,"1,234.56"', 'utf8'],
    [
      'a title and empty rows',
      'Bens, 2027\r\n\r\nPatrimônio;Descrição;Unidade;Valor (R$)\r\n;;;\r\n0451;Cadeira;Escola São João;R$ 1.234,56',
      'win1252',
    ],
    [
      'tabs',
      '\ufeffCÓDIGO PATRIMONIAL\tdenominación\tSEDE\tvalor\r0451\tCadeira\tEscola São João\t1 234,56',
      'utf16le',
    ],
    ['bars', 'sep=|\nasset_tag|assetName|Site|Purchase cost\n 0451 |Cadeira|Escola São João|$1234.56', 'utf8'],
  ])('reads the same with %s', async (_, text, encoding) => {
    const { rows } = await register(iconv.encode(text, encoding));
    expect(rows.map(({ cells }) => cells)).toEqual([
      { tag: '0451', name: 'Cadeira', unit: 'Escola São João', value: '1234.56' },
    ]);
  });

  test.each(['xlsx', 'xls'])(
    'is found among the sheets of an %s file, with its padded tags and dates',
    async (type) => {
      const catalogue = [['Name', 'Group'], ...Array.from({ length: 50 }, () => ['Desk', 'Furniture'])];
      const assets = [
        ['Tag', 'Name', 'Acquired'],
        [{ t: 'n', v: 123, z: '00000' }, 'Desk', { t: 'n', v: 45323, z: 'dd/mm/yyyy' }],
      ];
      const { layout, rows } = await register(workbookOf({ Catalogue: catalogue, Register: assets }, type));
      expect(layout).toMatchObject({ sheet: 'Register', sheets: ['Catalogue', 'Register'], headerRow: 1 });
      expect(rows).toEqual([{ row: 2, cells: { tag: '00123', name: 'Desk', acquiredAt: '2024-02-01' } }]);
    },
  );

  test('takes a filled column before an empty rival, and says what it ignored', async () => {
    const { layout } = await register('Asset ID,Barcode,Name,Colour\n,B-1,Desk,Red');
    expect(layout).toMatchObject({ columns: { tag: 'Barcode', name: 'Name' }, ignored: ['Asset ID'] });
  });

  test('with strange headings asks for the columns, and takes the answer', async () => {
    const file = 'Inventar\nKennung;Bezeichnung;Ort\nK1;Tisch;Keller';
    expect(await register(file)).toMatchObject({
      layout: { headings: ['Kennung', 'Bezeichnung', 'Ort'] },
      questions: [{ option: 'columns' }],
    });
    const answered = await register(file, { columns: { tag: 'Kennung', name: 'Bezeichnung' } });
    expect(answered.rows).toEqual([{ row: 3, cells: { tag: 'K1', name: 'Tisch' }, own: ['Keller'] }]);
    await expect(register(file, { columns: { tag: 'Nummer' } })).rejects.toThrow('No column is called “Nummer”');
  });

  test('lets one date settle the order for its column, and asks when none does', async () => {
    expect(column(await register(oneColumn('Acquired', '3/1/23', '1/23/23')), 'acquiredAt')).toEqual([
      '2023-03-01',
      '2023-01-23',
    ]);
    const open = oneColumn('Acquired', '01/02/2024');
    expect((await register(open)).questions).toEqual([
      { option: 'dateOrder', message: expect.stringContaining('“01/02/2024” in row 2') },
    ]);
    expect(column(await register(open, { dateOrder: 'mdy' }), 'acquiredAt')).toEqual(['2024-01-02']);
  });

  test('reads dates in words, with times and as serial numbers', async () => {
    const spellings = [
      '1 Feb 2024',
      'February 1st, 2024',
      '1 de fevereiro de 2024',
      '01-feb-24',
      '2024/2/1 10:30',
      '20240201',
      '45323',
    ];
    expect(column(await register(oneColumn('Acquired', ...spellings)), 'acquiredAt')).toEqual(
      spellings.map(() => '2024-02-01'),
    );
  });

  test('asks whether 1.234 is one or a thousand, unless its column shows which', async () => {
    expect((await register(oneColumn('Value', '1.234', '50'))).questions).toMatchObject([{ option: 'decimalMark' }]);
    expect(column(await register(oneColumn('Value', '1.234'), { decimalMark: ',' }), 'value')).toEqual(['1234.00']);
    expect(column(await register(oneColumn('Value', '1.234', '27,83', '-')), 'value')).toEqual([
      '1234.00',
      '27.83',
      undefined,
    ]);
  });

  test('lists each cell and row that it cannot read', async () => {
    const { rows, problems } = await register(
      'Tag;Name;Value;Acquired\nA;Desk;ten;\nB;Desk;;31/02/2024\n7,4E+11;Desk;;\nTag;Name;Value;Acquired',
    );
    expect(rows.map(({ unread }) => unread.map(({ why }) => t(why)))).toEqual([
      ['“ten” under “Value” is not an amount'],
      ['“31/02/2024” under “Acquired” is not a date'],
    ]);
    expect(problems.map(({ row, reason }) => `${row} ${reason}`)).toEqual([
      expect.stringMatching(/^4 .* has lost digits/),
      '5 It repeats the header',
    ]);
  });
});

test('a total under a register or a service list is no record', async () => {
  const total = [{ row: 3, reason: 'It is a total of other rows' }];
  expect(await register('Tag,Name\nT1,Total station\nTOTAL:,1 item')).toMatchObject({
    rows: [{ row: 2 }],
    problems: total,
  });
  expect(await services('Make,Equipment\nTotal,Drill\n,Total geral')).toMatchObject({
    rows: [{ row: 2 }],
    problems: total,
  });
});

test('a service list gives its intervals in days, months or hours', async () => {
  const written = ['2 weeks', 'Quarterly', 'a cada 1 ano', '"1,000 h"', '45', 'now and then'];
  const list = await services(['Equipment,Interval (days)', ...written.map((each) => `Pump,${each}`)].join('\n'));
  expect(column(list, 'interval')).toEqual(['14 days', '3 months', '12 months', '1000 hours', '45 days', undefined]);
  expect(list.rows.at(-1).unread).toMatchObject([{ field: 'interval', text: 'now and then' }]);
});

describe('a budget', () => {
  const HEADER = 'Description,Qty,Unit price,Total\n';

  test('leaves out sections, subtotals and the grand total, even when no word says so', async () => {
    const found = await budget(
      `${HEADER}Walls,,,70\nPlaster,2,10,20\nPaint,5,10,50\nTotal station hire,1,30,30\nTiles,3,4,12\n,,,112\nContingency,,,11.20\n,,,123.20`,
    );
    expect(totals(found)).toEqual([2000, 5000, 3000, 1200]);
    expect(found.skipped.filter(({ reason }) => reason.includes('no quantity'))).toMatchObject([
      { row: 8, line: { description: 'Contingency', qty: 1, unitPriceCents: 1120, totalCents: 1120 } },
    ]);
    expect(found.skipped.map(({ row }) => row)).toEqual([2, 7, 8, 9]);
    expect(found.printedTotalCents).toBe(12320);
  });

  test('leaves out a total row that also adds up quantities and prices', async () => {
    const found = await budget(`${HEADER}Plaster,2,10,20\nPaint,5,10,50\nTotal,7,20,70`);
    expect([totals(found), found.printedTotalCents]).toEqual([[2000, 5000], 7000]);
  });

  test('of 2.5 × 10.05 passes 25.12 and marks 25.15', async () => {
    const { lines } = await budget(`${HEADER}Cable,2.5,10.05,25.12\nCable,2.5,10.05,25.15`);
    expect(lines.map((line) => line.problem)).toEqual([undefined, '2.5 × 10.05 is 25.13, not 25.15']);
  });

  test('without quantities or prices has lines of one each', async () => {
    const found = await budget(
      'Service,Amount\nSurvey,100\nReport,100\nRepairs,"1,350.50"\nTo follow,n/a\nPayable,1550.50',
    );
    expect(found.lines.map(({ qty, unitPriceCents }) => [qty, unitPriceCents])).toEqual([
      [1, 10000],
      [1, 10000],
      [1, 135050],
    ]);
    expect(found.printedTotalCents).toBe(155050);
  });

  // A row in capitals only adds up others.
  test.each([
    ['headings', 'WALLS 70, plaster 20, paint 50, FLOORS 42, tiles 12, grout 30'],
    ['sums below', 'plaster 20, paint 50, WALLS 70, tiles 12, grout 30, FLOORS 42, PAYABLE 112'],
    ['a section of one line', 'WALLS 70, plaster 20, paint 50, ROOF 9, felt 9, FLOORS 42, tiles 12, grout 30, skip 5'],
    ['chapters', 'INSIDE 112, WALLS 70, plaster 20, paint 50, FLOORS 42, tiles 12, grout 30, OUTSIDE 9, a 4, b 5'],
    ['one section that the total bears out', 'survey 5, report 8, WALLS 70, plaster 20, paint 50, TOTAL 83'],
    ['one section with cents', 'WALLS 1234.56, plaster 1000.06, paint 234.50'],
    ['lines that add up within a section', 'WALLS 60, plaster 30, paint 10, trim 20, FLOORS 42, tiles 12, grout 30'],
    ['round amounts that add up by chance', 'survey 300, report 100, visit 200, repairs 450'],
    ['two sections of one size', 'plaster 20, paint 50, WALLS 70, tiles 40, grout 30, FLOORS 70'],
    ['equal amounts', 'north 100, south 100, east 100, west 100'],
    ['a total that counts every row', 'a 70, b 20, c 50, d 42, e 12, f 30, TOTAL 224'],
    ['an unnamed total that counts every row', 'a 70, b 20, c 50, d 42, e 12, f 30, PAYABLE 224'],
  ])('of amounts alone tells lines from sums, with %s', async (_, list) => {
    const rows = list.split(', ').map((row) => row.split(' '));
    const { lines } = await budget(['Service,Amount', ...rows].join('\n'));
    expect(lines.map(({ description }) => description)).toEqual(
      rows.map(([name]) => name).filter((name) => name >= 'a'),
    );
  });

  test('of amounts alone leaves out a bare sum under a single line', async () => {
    expect(totals(await budget('Service,Amount\nSurvey,15\nReport,25\n,40\nRoof,\nFelt,9\n,9'))).toEqual([
      1500, 2500, 900,
    ]);
  });

  test('under a two-row header takes the columns that multiply out', async () => {
    const rows = [
      ['Work', 'Quantity', 'Invoiced', 'Offer', null],
      [null, null, 'Amount', 'Rate', 'Amount'],
      [1, 2, 3, 4, 5],
      ['Posts', 4, 10, 12.5, 50],
      ['Discount', 1, 0, -5, -5],
    ];
    const found = await budget(workbookOf({ Offer: rows }));
    expect(found.columns).toEqual({
      description: 'Work',
      qty: 'Quantity',
      unitPrice: 'Offer Rate',
      total: 'Offer Amount',
    });
    expect(totals(found)).toEqual([5000, -500]);
  });

  test('lets arithmetic settle what 1.500 means, and asks where it cannot', async () => {
    const settled = await budget('Concepto;Cantidad;Precio;Importe\nLadrillo;1.500;0,40;600,00');
    expect(settled).toMatchObject({ lines: [{ qty: 1500 }], questions: [] });
    expect((await budget('Concepto;Cantidad;Precio;Importe\nBomba;2;1.500;3.000')).questions).toMatchObject([
      { option: 'decimalMark' },
    ]);
  });

  test('with no totals has no lines', async () => {
    expect(await budget('Dear customer\nOur offer follows')).toMatchObject({ lines: [], skipped: [{ row: 2 }] });
  });
});

describe('a file that cannot be read', () => {
  const rows = [['Tag', 'Name'], ...Array.from({ length: 2000 }, (_, at) => [`T${at}`, `Desk ${at}`])];
  const cut = (type) => {
    const whole = workbookOf({ Register: rows }, type);
    return whole.subarray(0, whole.length * 0.7);
  };
  test.each([
    ['is empty', '', 'The file is empty'],
    ['holds only separators', ';;;\n;;;\n', 'The file is empty'],
    ['is a PDF', '%PDF-1.7\n1 0 obj', 'not a CSV, XLS or XLSX'],
    ['is a picture', Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex'), 'not a CSV, XLS or XLSX'],
    ['is an XLSX cut short', cut('xlsx'), 'damaged'],
    ['is an XLS cut short', cut('xls'), 'damaged'],
    ['leaves a quotation open', 'Tag,Name\nA,"Desk\nB,Chair', 'Row 2 has a quotation mark'],
    ['has too many rows', `Tag,Name\n${'A,B\n'.repeat(250_001)}`, 'more than 250,000 rows'],
  ])('says so when it %s', async (_, content, message) => {
    await expect(register(content)).rejects.toThrow(message);
  });
});
