import { useStore } from 'zustand';
import { useApp } from '../app-context';
import { SwitchRow } from '../components/controls/SwitchRow';

export const ANALYTICS_TITLE = 'Share anonymous analytics';

/** Whoever uses this switch has read what it sends, so the notice is not shown after that. */
export function AnalyticsSwitch() {
  const { state, update } = useApp().settings;
  return (
    <SwitchRow
      title={ANALYTICS_TITLE}
      detail="Sends a random install id and the name of an event when you play, import or connect. Never a title or a file name."
      value={useStore(state, (settings) => settings.analytics)}
      onChange={(analytics) => update({ analytics, analyticsNoticeSeen: true })}
    />
  );
}
