import {
  decimalMark,
  documentAsHtml,
  ENGLISH,
  inLanguage,
  spokenLanguage,
  tablesAsCsv,
  type Language,
  type PrintedDocument,
  type Table,
} from '@fmm/core';
import { printPage, shareFile, sharePdf } from '../services/documents';
import { deviceLocale, loadLanguage } from '../services/languages/load-language';
import { useOrganisation } from './useRecords';

// A spreadsheet program reads numbers as its device writes them, whatever language this app shows.
const spreadsheetMark = () => inLanguage({ ...ENGLISH, locale: deviceLocale() }, decimalMark);

type Make = () => PrintedDocument;

/** A document, or the way to one that first needs something from the server. */
export type Paper = Make | { fetchIn(language: Language): Promise<Make> };

export const readyToMake = async (paper: Paper, language = spokenLanguage()): Promise<Make> =>
  'fetchIn' in paper ? paper.fetchIn(language) : paper;

/**
 * Prints and exports what `core` has laid out. Names have no file ending.
 * A paper is made in the organisation's language, so it must work out all of its words itself.
 */
export function useDocuments() {
  const organisation = useOrganisation();
  const page = async (paper: Paper) => {
    const language = await loadLanguage(organisation.language);
    const make = await readyToMake(paper, language);
    return inLanguage(language, () => documentAsHtml(make(), organisation));
  };
  return {
    print: async (paper: Paper) => printPage(await page(paper)),
    exportPdf: async (name: string, paper: Paper) => sharePdf(`${name}.pdf`, await page(paper)),
    exportCsv: (name: string, tables: readonly Table[]) =>
      shareFile(`${name}.csv`, tablesAsCsv(tables, spreadsheetMark()), 'text/csv'),
  };
}
