import type { LucideIcon, LucideProps } from 'lucide-react-native';
import Heart from 'lucide-react-native/icons/heart';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Square from 'lucide-react-native/icons/square';
import { memo } from 'react';

/** From across a room a solid shape can be told apart, where its outline cannot. */
function solid(Outline: LucideIcon): LucideIcon {
  return memo(function Solid(props: LucideProps) {
    return <Outline {...props} fill={props.color} />;
  });
}

export const SolidHeart = solid(Heart);
export const SolidPlay = solid(Play);
export const SolidPause = solid(Pause);
export const SolidStop = solid(Square);
export const SolidPrevious = solid(SkipBack);
export const SolidNext = solid(SkipForward);
