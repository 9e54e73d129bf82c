import { test as base, expect } from '@playwright/test';

import { imposeExpoGl } from './expo-gl';
import { Pen, Touch } from './input';

/** Chromium reports GL errors as warnings. */
const GL_WARNING = /GL_INVALID|GL_OUT_OF_MEMORY|GL ERROR|WebGL: INVALID/;

interface Fixtures {
  /** What has gone wrong so far. A test that provokes a fault on purpose takes it out of this list. */
  faults: string[];
  touch: Touch;
  pen: Pen;
}

/** `page` starts on the app, freshly installed. A GL, console or page error, or an outside request, fails the test. */
export const test = base.extend<Fixtures>({
  faults: async ({ context, baseURL }, use) => {
    const faults: string[] = [];
    const { host } = new URL(baseURL!);
    const leavesApp = (url: URL) => /^(http|ws)s?:$/.test(url.protocol) && url.host !== host;
    await context.addInitScript(imposeExpoGl);
    await context.route(leavesApp, (route) => {
      faults.push(`A request left the app: ${route.request().url()}`);
      return route.abort();
    });
    await context.routeWebSocket(
      leavesApp,
      (socket) => void faults.push(`A socket left the app: ${socket.url()}`),
    );
    context.on('weberror', (thrown) => faults.push(thrown.error().stack ?? thrown.error().message));
    context.on('console', (message) => {
      if (message.type() === 'error' || GL_WARNING.test(message.text())) faults.push(message.text());
    });
    await use(faults);
    expect([...new Set(faults)], 'faults in the page').toEqual([]);
  },
  page: async ({ page, faults }, use) => {
    await page.goto('./');
    expect(faults, 'faults while loading').toEqual([]);
    await use(page);
  },
  touch: async ({ page, context }, use) => use(new Touch(await context.newCDPSession(page))),
  pen: async ({ page, context }, use) => use(new Pen(await context.newCDPSession(page))),
});

export { expect };
