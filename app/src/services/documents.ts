import { DOCUMENT_MARGIN_MM } from '@fmm/core';
import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Linking } from 'react-native';
import { namedCopy, release } from './files/local-file';

// Android reports back once an app is chosen, which may be well before that app has read the file.
const READING_TIME_MS = 5 * 60_000;

/** Hands a file to the share sheet; on the web, to the browser's downloads. */
export async function shareFile(name: string, content: string | Uint8Array, mimeType: string): Promise<void> {
  const copy = namedCopy(content, name);
  await shareAsync(copy.uri, { mimeType }).finally(() => setTimeout(() => release(copy), READING_TIME_MS));
}

/** In points, 72 to the inch. */
export interface PaperSize {
  width: number;
  height: number;
  /** Only iOS needs it, as it ignores the page's own `@page` rule. */
  margin?: number;
}

const A4: PaperSize = { width: 595, height: 842, margin: (DOCUMENT_MARGIN_MM * 72) / 25.4 };

const printOptions = (html: string, { width, height, margin = 0 }: PaperSize) => ({
  html,
  width,
  height,
  margins: { top: margin, right: margin, bottom: margin, left: margin },
});

/** How iOS reports that the person closed the print dialog. */
const CANCELLED = 'ERR_PRINT_INCOMPLETE';

export const printPage = (html: string, paper: PaperSize = A4): Promise<void> =>
  printAsync(printOptions(html, paper)).catch((error: { code?: string }) => {
    if (error.code !== CANCELLED) throw error;
  });

export async function sharePdf(name: string, html: string, paper: PaperSize = A4): Promise<void> {
  const printed = await printToFileAsync(printOptions(html, paper));
  const bytes = await new File(printed.uri).bytes().finally(() => release(printed));
  await shareFile(name, bytes, 'application/pdf');
}

/** For a file of any size: the browser writes it straight to storage, and goes on when the app is left. */
export const downloadInBrowser = (address: string): Promise<void> => Linking.openURL(address);
