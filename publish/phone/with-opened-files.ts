import { AndroidConfig, withMainActivity, type ConfigPlugin } from 'expo/config-plugins';

const ON_CREATE = 'super.onCreate(null)';
const SET_INTENT = 'setIntent(launchIntent(savedInstanceState))';

const METHODS = `
  override fun onNewIntent(intent: Intent) {
    super.onNewIntent(asShare(intent))
  }

  private fun asShare(incoming: Intent): Intent {
    val uri = incoming.data
    if (incoming.action != Intent.ACTION_VIEW || uri?.scheme != "content") return incoming
    return Intent(Intent.ACTION_SEND)
      .setType(incoming.type ?: "application/octet-stream")
      .putExtra(Intent.EXTRA_STREAM, uri)
  }

  private fun launchIntent(savedState: Bundle?): Intent {
    val fromRecents = (intent.flags and Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    val isReplayed = fromRecents || savedState != null
    val launch = asShare(intent)
    return if (isReplayed && launch.hasExtra(Intent.EXTRA_STREAM)) Intent(Intent.ACTION_MAIN) else launch
  }
}
`;

/**
 * Makes Android's main activity do two things that JavaScript cannot. It passes "open in" on as a
 * share, since only expo-sharing asks a content URI for its file name. It also drops the file from
 * a launch that Android replays, from Recents or after ending the process, which would otherwise
 * import the file again.
 */
const withOpenedFiles: ConfigPlugin = (config) =>
  withMainActivity(config, (mod) => {
    const { contents, language } = mod.modResults;
    if (contents.includes(SET_INTENT)) return mod;
    if (language !== 'kt' || !contents.includes(ON_CREATE)) {
      throw new Error(`MainActivity.kt no longer calls ${ON_CREATE}`);
    }
    const extended = contents
      .replace(ON_CREATE, `${SET_INTENT}\n    ${ON_CREATE}`)
      .replace(/}\s*$/, METHODS);
    mod.modResults.contents = AndroidConfig.CodeMod.addImports(
      extended,
      ['android.content.Intent'],
      false,
    );
    return mod;
  });

export default withOpenedFiles;
