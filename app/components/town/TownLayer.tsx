import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Svg} from 'react-native-svg';

import {TOWN_VIEW_BOX} from '@veduta/app/components/town/townGeometry';

interface TownLayerProps {
  viewBox?: string;
  children: ReactNode;
}

/** Fills its parent with shapes in the town's coordinates. */
export function TownLayer({viewBox = TOWN_VIEW_BOX, children}: TownLayerProps): ReactElement {
  return (
    <Svg width="100%" height="100%" viewBox={viewBox} style={StyleSheet.absoluteFill}>
      {children}
    </Svg>
  );
}
