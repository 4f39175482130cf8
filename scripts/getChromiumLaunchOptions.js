import which from 'which';

/** Playwright options for the installed Chromium: CHROMIUM_PATH, or `chromium` on PATH. */
export function getChromiumLaunchOptions() {
  const executablePath = process.env.CHROMIUM_PATH ?? which.sync('chromium', { nothrow: true });
  if (!executablePath) {
    throw new Error('chromium was not found on PATH. Install it or set CHROMIUM_PATH.');
  }
  return { executablePath, args: ['--disable-gpu', '--disable-quic'] };
}
