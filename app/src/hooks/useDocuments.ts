import { decimalMarkOf, documentAsHtml, tablesAsCsv, type PrintedDocument, type Table } from '@fmm/core';
import { printPage, shareFile, sharePdf } from '../services/documents';
import { useOrganisation } from './useRecords';

/** Prints and exports what `core` has laid out. Names have no file ending. */
export function useDocuments() {
  const organisation = useOrganisation();
  return {
    print: (document: PrintedDocument) => printPage(documentAsHtml(document, organisation)),
    exportPdf: (name: string, document: PrintedDocument) =>
      sharePdf(`${name}.pdf`, documentAsHtml(document, organisation)),
    exportCsv: (name: string, tables: readonly Table[]) =>
      shareFile(`${name}.csv`, tablesAsCsv(tables, decimalMarkOf()), 'text/csv'),
  };
}
