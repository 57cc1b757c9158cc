import {
  decimalMark,
  documentAsHtml,
  ENGLISH,
  inLanguage,
  tablesAsCsv,
  type PrintedDocument,
  type Table,
} from '@fmm/core';
import { printPage, shareFile, sharePdf } from '../services/documents';
import { deviceLocale, loadLanguage } from '../services/languages/load-language';
import { useOrganisation } from './useRecords';

// A spreadsheet program reads numbers as its device writes them, whatever language this app shows.
const spreadsheetMark = () => inLanguage({ ...ENGLISH, locale: deviceLocale() }, decimalMark);

/**
 * Prints and exports what `core` has laid out. Names have no file ending.
 * A paper is made in the organisation's language, so `make` must work out all of its words itself.
 */
export function useDocuments() {
  const organisation = useOrganisation();
  const page = async (make: () => PrintedDocument) =>
    inLanguage(await loadLanguage(organisation.language), () => documentAsHtml(make(), organisation));
  return {
    print: async (make: () => PrintedDocument) => printPage(await page(make)),
    exportPdf: async (name: string, make: () => PrintedDocument) => sharePdf(`${name}.pdf`, await page(make)),
    exportCsv: (name: string, tables: readonly Table[]) =>
      shareFile(`${name}.csv`, tablesAsCsv(tables, spreadsheetMark()), 'text/csv'),
  };
}
