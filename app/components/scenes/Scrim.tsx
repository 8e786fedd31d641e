import {LinearGradient} from 'expo-linear-gradient';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {getScrimColor} from '@veduta/app/theme';
import type {TextOverlayStyle} from '@veduta/domain/framing';

interface ScrimProps {
  overlay: TextOverlayStyle;
  /** Fractions of the parent's height. The scrim is at full strength down to `holdEnd` and gone at `fadeEnd`. */
  holdEnd: number;
  fadeEnd: number;
}

/** Keeps text readable over the top of a scene. */
export function Scrim({overlay, holdEnd, fadeEnd}: ScrimProps): ReactElement {
  const getColor = (strength: number) => getScrimColor(overlay, strength);
  const getLocation = (fadeProgress: number) => holdEnd + (fadeEnd - holdEnd) * fadeProgress;
  // The stops sample a smoothstep curve, because a linear fade shows a band at each end.
  return (
    <LinearGradient
      colors={[getColor(1), getColor(1), ...[0.84, 0.5, 0.16, 0].map(getColor)]}
      locations={[0, holdEnd, ...[0.25, 0.5, 0.75, 1].map(getLocation)]}
      style={[StyleSheet.absoluteFill, {pointerEvents: 'none'}]}
    />
  );
}
