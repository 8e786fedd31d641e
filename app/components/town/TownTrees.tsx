import type {ReactElement} from 'react';
import {Circle, Ellipse, G, Rect} from 'react-native-svg';

import type {TownPalette} from '@veduta/app/theme/townPalettes';

const TREE_TRANSFORMS = [
  'translate(80 48) scale(0.85)',
  'translate(0 63) scale(1.15)',
  'translate(26 75) scale(0.9)',
  'translate(-28 76) scale(0.9)',
  'translate(0 92) scale(0.75)',
];

export function TownTrees({palette}: {palette: TownPalette}): ReactElement {
  return (
    <G>
      {TREE_TRANSFORMS.map(transform => (
        <G key={transform} transform={transform}>
          <Ellipse cx={4} rx={9} ry={4} fill={palette.plinth} opacity={0.13} />
          <Rect x={-1.2} y={-9} width={2.4} height={9} fill={palette.window.right} />
          <Circle cy={-15} r={9} fill={palette.foliage.right} />
          <Circle cx={-1.8} cy={-16.8} r={6.5} fill={palette.foliage.left} />
        </G>
      ))}
    </G>
  );
}
