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

const DISABLED_FEATURES = [
  // Each window would load the address bar's pop-ups, which nobody sees: a second of work a test.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // This list replaces Playwright's own. Of that one, these keep Chromium off the network,
  'AimEnabled',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
  // and these let Playwright open, drive and close pages reliably.
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'LensOverlay',
  'PaintHolding',
  'TcpPortRandomizationWin',
];

export const chromiumLaunchOptions = () => ({
  executablePath: chromiumPath(),
  args: ['--disable-gpu', '--disable-quic', `--disable-features=${DISABLED_FEATURES.join()}`],
});
