import {
  decimalMark,
  documentAsHtml,
  ENGLISH,
  inLanguage,
  letterheadOf,
  spokenLanguage,
  tablesAsCsv,
  type FrozenDocument,
  type Language,
  type PrintedDocument,
  type Table,
} from '@fmm/core';
import { printPage, shareFile, sharePdf } from '../services/documents';
import { deviceLocale, loadLanguage } from '../services/languages/load-language';
import { useOrganisation, useRecords } from './useRecords';

// A spreadsheet program reads numbers as its device writes them, whatever language this app shows.
const spreadsheetMark = () => inLanguage({ ...ENGLISH, locale: deviceLocale() }, decimalMark);

type Make = () => PrintedDocument;

/** A document, a signed one, or the way to one that first needs something from the server. */
export type Paper = Make | { make: Make; fixed: FrozenDocument } | { fetchIn(language: Language): Promise<Make> };

export const readyToMake = async (paper: Paper, language = spokenLanguage()): Promise<Make> =>
  'fetchIn' in paper ? paper.fetchIn(language) : 'make' in paper ? paper.make : paper;

/**
 * Prints and exports what `core` has laid out. Names have no file ending.
 * A paper is made in the organisation's language, so it must work out all of its words itself.
 */
export function useDocuments() {
  const organisation = useOrganisation();
  const db = useRecords();
  const page = async (paper: Paper) => {
    if ('fixed' in paper) {
      const { locale, issuer } = paper.fixed;
      // Its own words are finished, so it prints even where its language's file is not at hand.
      const words = await loadLanguage(locale).catch(spokenLanguage);
      return inLanguage({ ...words, locale }, () => documentAsHtml(paper.make(), issuer));
    }
    const crest = letterheadOf(db, 'crest')?.image;
    const language = await loadLanguage(organisation.language);
    const make = await readyToMake(paper, language);
    return inLanguage(language, () => documentAsHtml({ ...make(), crest }, organisation));
  };
  return {
    print: async (paper: Paper) => printPage(await page(paper)),
    exportPdf: async (name: string, paper: Paper) => sharePdf(`${name}.pdf`, await page(paper)),
    exportCsv: (name: string, tables: readonly Table[]) =>
      shareFile(`${name}.csv`, tablesAsCsv(tables, spreadsheetMark()), 'text/csv'),
  };
}
