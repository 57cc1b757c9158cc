import { existsSync } from 'node:fs';
import { chromium } from 'playwright-core';
import which from 'which';

/** The path of a Chromium: the CHROMIUM_PATH setting, one on PATH, or Playwright's own. */
export function findBrowser(...preferred) {
  const names = [...preferred, 'chromium', 'chromium-browser', 'google-chrome'];
  const onPath = names.map((name) => which.sync(name, { nothrow: true }));
  return (
    [process.env.CHROMIUM_PATH, ...onPath, chromium.executablePath()].find((path) => path && existsSync(path)) ??
    undefined
  );
}
