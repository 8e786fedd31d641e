import {type Browser, chromium, type JSHandle} from 'playwright-core';

import {createProfileDirectory, removeProfileDirectory} from '@veduta/painter/host/profileDirectory';
import {rejectOnAbort} from '@veduta/painter/host/rejectOnAbort';
import {PAGE_GLOBAL_NAME, type PageApi} from '@veduta/painter/protocol/pageApi';

/** WebCodecs needs a secure origin. The host answers this address itself, so no request leaves the browser. */
const PAGE_URL = 'https://painter.invalid/';

/** For starting Chromium, and again for loading the page. Every later job waits for both. */
const LAUNCH_TIMEOUT_MS = 30_000;

const DISABLED_FEATURES = [
  // These start renderer processes that the painter never uses.
  'InitialWebUI',
  'PreloadTopChromeWebUI',
  'SpareRendererForSitePerProcess',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxFullPopup',
  'WebUIOmniboxPopup',
  // These make network requests. Playwright disables them too, but this list replaces its own.
  'AimEnabled',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
];

const CHROMIUM_ARGUMENTS = [
  // On Linux this selects Mesa, which is about three times as fast as the SwiftShader fallback.
  ...(process.platform === 'linux' ? ['--use-angle=gl-egl'] : []),
  '--enable-gpu',
  '--ignore-gpu-blocklist',
  '--enable-unsafe-swiftshader',
  // A software renderer on a busy machine can exceed the watchdog's limit. The job's own timeout covers a freeze.
  '--disable-gpu-watchdog',
  // The page calls `gc` after a Pro picture and after a video.
  '--js-flags=--expose-gc',
  '--host-resolver-rules=MAP * ~NOTFOUND',
  `--disable-features=${DISABLED_FEATURES.join(',')}`,
];

/** One Chromium process tree with the painter's page loaded. */
export interface BrowserSession {
  page: JSHandle<PageApi>;
  /** Kills the process tree, also when it is frozen, and removes its profile. Pending page calls reject. */
  kill(): Promise<void>;
}

async function launchBrowser(executablePath: string, directory: string): Promise<Browser> {
  // Chromium exits when its pipe to this process closes, so a killed worker leaves no browser behind.
  const context = await chromium.launchPersistentContext(directory, {
    artifactsDir: directory,
    offline: true,
    viewport: {width: 1, height: 1},
    executablePath,
    timeout: LAUNCH_TIMEOUT_MS,
    args: CHROMIUM_ARGUMENTS,
    // Chromium refuses to start its sandbox as root.
    chromiumSandbox: process.getuid?.() !== 0,
    // The worker finishes its job on these signals, so Playwright must not close the browser.
    handleSIGINT: false,
    handleSIGTERM: false,
    handleSIGHUP: false,
  });
  return context.browser()!;
}

export async function launchBrowserSession(executablePath: string, pageScript: string, loadTimeoutMs = LAUNCH_TIMEOUT_MS): Promise<BrowserSession> {
  const directory = await createProfileDirectory();
  let browser: Browser | undefined;
  try {
    browser = await launchBrowser(executablePath, directory);
    return await rejectOnAbort(openSession(browser, pageScript, directory), AbortSignal.timeout(loadTimeoutMs));
  } catch (error) {
    await browser?.close();
    await removeProfileDirectory(directory);
    throw error;
  }
}

async function openSession(browser: Browser, pageScript: string, directory: string): Promise<BrowserSession> {
  const processId = await getBrowserProcessId(browser);
  return {
    page: await loadPage(browser, pageScript),
    async kill() {
      await killBrowser(browser, processId);
      await removeProfileDirectory(directory);
    },
  };
}

async function getBrowserProcessId(browser: Browser): Promise<number> {
  const devTools = await browser.newBrowserCDPSession();
  const {processInfo} = await devTools.send('SystemInfo.getProcessInfo');
  const browserProcess = processInfo.find(({type}) => type === 'browser');
  if (!browserProcess) throw new Error('SystemInfo.getProcessInfo lists no process of type "browser".');
  return browserProcess.id;
}

async function loadPage(browser: Browser, pageScript: string): Promise<JSHandle<PageApi>> {
  const [page] = browser.contexts()[0].pages();
  await page.route(PAGE_URL, route => route.fulfill({contentType: 'text/html', body: '<!doctype html>'}));
  await page.goto(PAGE_URL);
  return page.evaluateHandle<PageApi>(`${pageScript};${PAGE_GLOBAL_NAME}.createPageApi()`);
}

async function killBrowser(browser: Browser, processId: number): Promise<void> {
  try {
    // Playwright starts the browser as the leader of a process group. A graceful close waits 30 s for a frozen one.
    if (browser.isConnected()) process.kill(-processId, 'SIGKILL');
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'ESRCH') throw error;
  }
  await browser.close();
}
