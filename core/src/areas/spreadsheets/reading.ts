// All that the server's reading process needs, without the rest of core, so that it starts quickly.
export { ENGLISH, inLanguage, type Language } from '../../language/language';
export { coded, type Message } from '../../language/message';
export { HEADER_DEPTH, likeness } from './find-table';
export type { Vocabulary } from './field-rule';
export { VOCABULARIES, type SheetKind } from './vocabularies';
export type { OwnColumn } from './own-columns';
export * from './own-headings';
export * from './read-budget';
export * from './read-list';
export * from './read-people';
export * from './sheet';
