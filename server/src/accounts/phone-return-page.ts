import { createHash } from 'node:crypto';

// Google only redirects to a web address, so this page passes its answer on to the phone app.
const SCRIPT = `const app = 'facilitymaintenance://signed-in' + location.hash; document.links[0].href = app; location.replace(app);`;

export const PHONE_RETURN_POLICY = `default-src 'none'; script-src 'sha256-${createHash('sha256').update(SCRIPT).digest('base64')}'`;

export const PHONE_RETURN_PAGE = `<!doctype html><html lang="en"><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1"><title>Signing in</title>
<h1><a href="/">Return to the app</a></h1><script>${SCRIPT}</script></html>`;
