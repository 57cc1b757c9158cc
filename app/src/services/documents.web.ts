import { t } from '@fmm/core';

const save = (href: string, download: string): void =>
  Object.assign(document.createElement('a'), { href, download }).click();

export const downloadInBrowser = async (address: string): Promise<void> => save(address, '');

export async function shareFile(name: string, content: string | Uint8Array, mimeType: string): Promise<void> {
  const url = URL.createObjectURL(new Blob([content as BlobPart], { type: mimeType }));
  save(url, name);
  setTimeout(() => URL.revokeObjectURL(url), 60_000);
}

const FRAME_ID = 'printed-page';

// On the web, expo-print prints the app's own page and ignores the HTML.
export async function printPage(html: string): Promise<void> {
  document.getElementById(FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), {
    id: FRAME_ID,
    title: t('Page to print'),
    srcdoc: html,
  });
  frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0;visibility:hidden';
  await new Promise((loaded) => {
    frame.onload = loaded;
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}

/** A browser saves a PDF from its print dialog. */
export const sharePdf = (_name: string, html: string): Promise<void> => printPage(html);
