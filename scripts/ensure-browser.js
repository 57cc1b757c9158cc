import { findBrowser } from '../e2e/support/find-browser.js';
import { run } from './steps.js';

export function ensureBrowser() {
  if (findBrowser()) return;
  const canUseApt = process.platform === 'linux' && process.getuid() === 0;
  const download = 'npx playwright-core install chromium';
  run(
    canUseApt
      ? `(apt-get update -q && apt-get install -y -q chromium chromium-headless-shell) || ${download} --with-deps`
      : download,
  );
}
