import escapeHtml from 'escape-html';
import { spokenLanguage } from '../language/language';

/** Markup that is safe to place in a page. */
export class Html {
  constructor(readonly markup: string) {}
}

type Part = Html | string | number | null | undefined | false | readonly Part[];

function render(part: Part): string {
  if (part instanceof Html) return part.markup;
  if (Array.isArray(part)) return part.map(render).join('');
  return part === null || part === undefined || part === false ? '' : escapeHtml(String(part));
}

/** A template in which every value stays text, unless it is `Html` itself. */
export const html = (strings: TemplateStringsArray, ...parts: Part[]): Html =>
  new Html(strings.reduce((markup, next, at) => markup + render(parts[at - 1]) + next));

/** A whole page for printing. `css` is never a user's text. */
export const printablePage = (title: string, css: string, body: Html): string =>
  html`<!doctype html><html lang="${spokenLanguage().tag}"><head><meta charset="utf-8" /><title>${title}</title>${new Html(`<style>${css}</style>`)}</head><body>${body}</body></html>`
    .markup;
