import which from 'which';

/** The path of the first of these programs that is on PATH. Tests install nothing. */
export function systemTool(...names: string[]) {
  for (const name of names) {
    const found = which.sync(name, { nothrow: true });
    if (found) return found;
  }
  throw new Error(`This needs ${names.join(' or ')} on PATH.`);
}

const chromiumPath = () =>
  process.env.CHROMIUM_PATH ?? systemTool('chromium', 'chromium-browser', 'google-chrome');

export const chromiumLaunchOptions = () => ({
  executablePath: chromiumPath(),
  args: ['--disable-gpu', '--disable-quic'],
});
