import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

/** Hands a file to the share sheet; on the web, to the browser's downloads. */
export async function shareFile(name: string, content: string | Uint8Array, mimeType: string): Promise<void> {
  const file = new File(Paths.cache, name.replace(/[\\/:]/g, '-'));
  file.create({ overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType });
}

export interface PaperSize {
  /** In points, 72 to the inch. */
  width: number;
  height: number;
}

const A4: PaperSize = { width: 595, height: 842 };

export const printPage = (html: string, paper: PaperSize = A4): Promise<void> => printAsync({ html, ...paper });

export async function sharePdf(name: string, html: string, paper: PaperSize = A4): Promise<void> {
  const { uri } = await printToFileAsync({ html, ...paper });
  await shareFile(name, await new File(uri).bytes(), 'application/pdf');
}
