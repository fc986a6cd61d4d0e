import { chromium } from '@playwright/test';
import { execSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

/** The headless shell comes first: the whole browser also builds a window's toolbar for each page. */
const COMMANDS = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
];
const USUAL_PLACES = [
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
];

/** Chromium's own camera and microphone, and calls between two of its pages over loopback. */
export const FAKE_MEDIA = [
  '--use-fake-device-for-media-stream',
  '--use-fake-ui-for-media-stream',
  '--allow-loopback-in-peer-connection',
];

function findBrowser() {
  const folders = (process.env.PATH ?? '').split(delimiter);
  const onPath = COMMANDS.flatMap((command) => folders.map((folder) => join(folder, command)));
  return [process.env.CHROME_PATH, ...onPath, ...USUAL_PLACES, chromium.executablePath()].find(
    (path) => path && existsSync(path),
  );
}

/** A Chrome or Chromium on this machine; one is installed if there is none. */
export function browserPath() {
  if (!findBrowser()) {
    console.log('No Chrome or Chromium was found, so one is being installed.');
    // In a Debian container, Playwright's own download would lack the libraries it needs.
    const isDebianRoot = process.getuid?.() === 0 && existsSync('/etc/debian_version');
    const viaApt = isDebianRoot ? '(apt-get update && apt-get install -y chromium) || ' : '';
    execSync(`${viaApt}npx playwright install chromium`, { stdio: 'inherit' });
  }
  return findBrowser();
}
