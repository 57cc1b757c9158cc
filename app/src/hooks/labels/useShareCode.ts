import { t, type Labelled } from '@fmm/core';
import { shareFile } from '../../services/documents';

/** Hands a drawing of an asset's QR code to another app, or saves it in a browser. */
export const useShareCode =
  ({ tag }: Labelled) =>
  (pngBase64: string): Promise<void> =>
    shareFile(
      `${t('QR code {tag}', { tag })}.png`,
      Uint8Array.from(atob(pngBase64), (byte) => byte.charCodeAt(0)),
      'image/png',
    );
