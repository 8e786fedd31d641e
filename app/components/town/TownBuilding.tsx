import type {ReactElement} from 'react';
import {G, Path} from 'react-native-svg';

import {type Building, getFlatRoofPath, getRoofSlopePath, getWallPath, listWindowPaths, type Side} from '@veduta/app/components/town/townGeometry';
import type {TownPalette} from '@veduta/app/theme/townPalettes';

/** Repeated along each wall. The lengths are prime, so that the pattern does not line up with the floors. */
const LIT_WINDOW_PATTERNS: Record<Side, boolean[]> = {
  left: [true, false, true, true, true, false, true],
  right: [true, true, false, true, false],
};

interface TownBuildingProps {
  building: Building;
  palette: TownPalette;
}

function BuildingSide({building, palette, side}: TownBuildingProps & {side: Side}): ReactElement {
  const windowPaths = listWindowPaths(building, side);
  const pattern = LIT_WINDOW_PATTERNS[side];
  const litWindowPaths = windowPaths.filter((_path, index) => pattern[index % pattern.length]);

  return (
    <G>
      <Path d={getWallPath(building, side)} fill={palette.wall[side]} />
      <Path d={windowPaths.join('')} fill={palette.window[side]} />
      {palette.lampLight !== undefined && (
        <Path d={litWindowPaths.join('')} fill={palette.lampLight} stroke={palette.lampLight} strokeOpacity={0.2} strokeWidth={2.5} strokeLinejoin="round" />
      )}
      {building.roofHeight > 0 && <Path d={getRoofSlopePath(building, side)} fill={palette.roof[side]} />}
    </G>
  );
}

export function TownBuilding({building, palette}: TownBuildingProps): ReactElement {
  return (
    <G>
      <BuildingSide building={building} palette={palette} side="left" />
      <BuildingSide building={building} palette={palette} side="right" />
      {building.roofHeight === 0 && <Path d={getFlatRoofPath(building)} fill={palette.flatRoof} />}
    </G>
  );
}
