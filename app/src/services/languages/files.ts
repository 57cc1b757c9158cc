import { OWN_NAME, type Catalogue } from '@fmm/core';
import { bundledFiles } from './bundled-files';

export interface OfferedLanguage {
  tag: string;
  /** In the language itself. */
  name: string;
}

export const readCatalogue = async (tag: string): Promise<Catalogue> => bundledFiles(`./${tag}.json`);

export const offeredTags = (): string[] => bundledFiles.keys().map((file) => file.slice('./'.length, -'.json'.length));

export const offeredLanguages = (): OfferedLanguage[] =>
  offeredTags().map((tag) => ({ tag, name: bundledFiles(`./${tag}.json`)[OWN_NAME.code] ?? tag }));
