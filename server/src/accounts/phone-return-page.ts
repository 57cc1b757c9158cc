import { Html, html, spokenLanguage, t } from '@fmm/core';
import { createHash } from 'node:crypto';

// Google only redirects to a web address, so this page passes its answer on to the phone app.
const SCRIPT = `const app = 'facilitymaintenance://signed-in' + location.hash; document.links[0].href = app; location.replace(app);`;

export const PHONE_RETURN_POLICY = `default-src 'none'; script-src 'sha256-${createHash('sha256').update(SCRIPT).digest('base64')}'`;

export const phoneReturnPage = (): string =>
  html`<!doctype html><html lang="${spokenLanguage().tag}"><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1"><title>${t('Signing in')}</title>
<h1><a href="/">${t('Return to the app')}</a></h1>${new Html(`<script>${SCRIPT}</script>`)}</html>`.markup;
