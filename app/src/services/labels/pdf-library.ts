import type * as Library from '@cantoo/pdf-lib';

export type PdfLibrary = typeof Library;

const ADDRESS = '/vendor/pdf-lib.min.mjs';

/** Too large for the app's first download. The service worker stores it afterwards, so it loads offline too. */
export const loadPdfLibrary = (): Promise<PdfLibrary> => import(/* @metro-ignore */ ADDRESS);
