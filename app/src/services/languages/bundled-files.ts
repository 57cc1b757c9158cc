import type { Catalogue } from '@fmm/core';

declare const require: {
  context(folder: string, deep: boolean, names: RegExp): { (file: string): Catalogue; keys(): string[] };
};

/** A phone app carries every language. Metro lists the folder, and a file is evaluated when it is first read. */
export const bundledFiles = require.context('../../../../languages', false, /\.json$/);
