import which from 'which';

const CHROMIUM_CANDIDATES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/usr/bin/chromium',
  '/opt/google/chrome/chrome',
];

export class ChromiumNotFoundError extends Error {
  override name = 'ChromiumNotFoundError';
}

/** Returns the path of the executable. `chromiumPath` is the CHROMIUM_PATH setting, which replaces the search. */
export function findChromium(chromiumPath?: string): string {
  for (const candidate of chromiumPath ? [chromiumPath] : CHROMIUM_CANDIDATES) {
    const executablePath = which.sync(candidate, {nothrow: true});
    if (executablePath) return executablePath;
  }
  throw new ChromiumNotFoundError(
    chromiumPath
      ? `CHROMIUM_PATH is "${chromiumPath}", which is not an executable: correct it, or unset it to search PATH.`
      : 'Chromium was not found: install Chromium or Google Chrome, or set CHROMIUM_PATH to its executable.',
  );
}
