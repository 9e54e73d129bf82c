import { chromium } from '@playwright/test';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';

import { buildForTests } from '../build/expo';
import { findOnPath } from './paths';
import { runProgram } from './programs';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

async function provideChromium(): Promise<string> {
  const installed = process.env.CHROMIUM_PATH || CHROMIUM_NAMES.map(findOnPath).find(Boolean);
  if (installed) return installed;
  if (!existsSync(chromium.executablePath())) {
    await runProgram('@playwright/test', ['playwright', 'install', '--no-shell', 'chromium']);
  }
  return chromium.executablePath();
}

/** Serves a folder on a free port for as long as this command runs, and returns its address. */
async function serve(folder: string): Promise<string> {
  const server = createServer(sirv(folder)).listen(0, '127.0.0.1').unref();
  await once(server, 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}/`;
}

/** Runs Playwright against E2E_URL if that is set, and otherwise against a build of the current sources. */
export async function runBrowserTests(args: string[]): Promise<void> {
  const env = {
    CHROMIUM_PATH: await provideChromium(),
    E2E_URL: process.env.E2E_URL || (await serve(await buildForTests())),
  };
  await runProgram('@playwright/test', ['playwright', 'test', ...args], { env });
}
