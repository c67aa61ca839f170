import { launch } from 'puppeteer-core';
import type { Browser } from 'puppeteer-core';
import which from 'which';

const CHROMIUM_ARGUMENTS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-quic',
  '--disable-sync',
  '--no-first-run',
  // WebGL in software, so that results do not depend on a GPU.
  '--use-angle=swiftshader',
  '--enable-unsafe-swiftshader',
];

/** Launches the browser at `CHROMIUM_PATH`, or else `chromium` from `PATH`. */
export function launchBrowser(): Promise<Browser> {
  // Chromium refuses to start as root with its sandbox enabled.
  const rootArguments = process.getuid?.() === 0 ? ['--no-sandbox'] : [];
  return launch({
    executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
    args: [...CHROMIUM_ARGUMENTS, ...rootArguments],
  });
}
