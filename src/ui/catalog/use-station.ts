import { useStore } from 'zustand';
import { playableVersions } from '../../library/browse/playable';
import type { Station } from '../../library/browse/station';
import { useApp, useLibrary, useOffline } from '../app-context';
import { useLayout } from '../layout';
import { usePlayer } from '../player/use-player';
import { useRootStack } from '../routes';

/** The state of a button that starts a station, and the props that any such button has. */
export function useStation(station: Station) {
  const { name, title } = station;
  const { stations } = useApp();
  const root = useRootStack();
  const offline = useOffline();
  const playerIsHidden = useLayout() !== 'tablet-landscape';
  const on = useStore(stations.state, (now) => now.name === name);
  const playing = usePlayer((now) => on && now.playWhenReady);
  const hasMusic = useLibrary((library) => station.some(playableVersions(library, offline)));
  const lack = offline ? 'None downloaded' : 'All on Never Play';
  const whyNot = hasMusic || playing ? undefined : lack;
  const state = playing ? 'playing' : whyNot;
  return {
    playing,
    whyNot,
    button: {
      'aria-label': state ? `${title} station, ${state}` : `Play Station: ${title}`,
      disabled: whyNot !== undefined,
      onPress() {
        if (playing && playerIsHidden) root.navigate('NowPlaying');
        else stations.play(name);
      },
    },
  };
}
