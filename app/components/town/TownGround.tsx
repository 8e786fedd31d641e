import type {ReactElement} from 'react';
import {G, Path, Rect} from 'react-native-svg';

import {getGroundTransform, getShadowPath, TOWN_BUILDINGS} from '@veduta/app/components/town/townGeometry';
import type {TownPalette} from '@veduta/app/theme/townPalettes';

const GROUND_RECTANGLE = {x: -100, y: -100, width: 200, height: 200, rx: 18};
/** The on-screen width of the projected ground rectangle. */
const GROUND_SCREEN_WIDTH = 328.2;
const LAYER_DEPTHS = {curb: 5, plinth: 18, shadow: 30};
const SHADOW_PATH = TOWN_BUILDINGS.map(getShadowPath).join('');

function GroundLayer({depth, color}: {depth: number; color: string}): ReactElement {
  return (
    <G fill={color}>
      <G transform={getGroundTransform(depth)}>
        <Rect {...GROUND_RECTANGLE} />
      </G>
      <Rect x={-GROUND_SCREEN_WIDTH / 2} width={GROUND_SCREEN_WIDTH} height={depth} />
    </G>
  );
}

export function TownGround({palette}: {palette: TownPalette}): ReactElement {
  return (
    <G>
      <G transform={getGroundTransform(LAYER_DEPTHS.shadow)}>
        <Rect {...GROUND_RECTANGLE} rx={24} fill={palette.plinth} opacity={0.12} />
      </G>
      <GroundLayer depth={LAYER_DEPTHS.plinth} color={palette.plinth} />
      <GroundLayer depth={LAYER_DEPTHS.curb} color={palette.wall.right} />
      <G transform={getGroundTransform(0)}>
        <Rect {...GROUND_RECTANGLE} fill={palette.ground} />
        <Path d="M-100 22H-4Q22 22 22-4V-100" fill="none" stroke={palette.road} strokeWidth={14} />
        <Path d="M22 100V48Q22 22 48 22H100" fill="none" stroke={palette.water} strokeWidth={15} />
      </G>
      <Path d={SHADOW_PATH} fill={palette.plinth} opacity={0.11} />
    </G>
  );
}
