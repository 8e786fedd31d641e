import type {ReactElement} from 'react';
import {Circle, Ellipse, G, Rect} from 'react-native-svg';

import {TownBuilding} from '@veduta/app/components/town/TownBuilding';
import {TOWN_BUILDINGS} from '@veduta/app/components/town/townGeometry';
import {TownGround} from '@veduta/app/components/town/TownGround';
import {TownTrees} from '@veduta/app/components/town/TownTrees';
import type {TownPalette} from '@veduta/app/theme/townPalettes';

const STREET_LAMP_TRANSFORMS = ['translate(-28 14)', 'translate(26 15)'];

interface TownProps {
  palette: TownPalette;
}

function StreetLamps({palette}: TownProps): ReactElement {
  return (
    <G fill={palette.lampLight}>
      {STREET_LAMP_TRANSFORMS.map(transform => (
        <G key={transform} transform={transform}>
          <Ellipse rx={13} ry={7.5} opacity={0.16} />
          <Ellipse rx={7} ry={4} opacity={0.22} />
          <Rect x={-0.7} y={-15} width={1.4} height={15} fill={palette.plinth} opacity={0.7} />
          <Circle cy={-16} r={6} opacity={0.25} />
          <Circle cy={-16} r={2.6} />
        </G>
      ))}
    </G>
  );
}

/** The vector town. Render it inside an `Svg` with `TOWN_VIEW_BOX`. */
export function Town({palette}: TownProps): ReactElement {
  return (
    <G>
      <TownGround palette={palette} />
      {TOWN_BUILDINGS.map(building => (
        <TownBuilding key={building.id} building={building} palette={palette} />
      ))}
      {palette.lampLight !== undefined && <StreetLamps palette={palette} />}
      <TownTrees palette={palette} />
    </G>
  );
}
