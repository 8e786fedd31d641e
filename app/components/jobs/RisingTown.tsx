import type {ReactElement} from 'react';
import {Animated} from 'react-native';
import {Path} from 'react-native-svg';

import {Box} from '@veduta/app/components/core';
import {Clouds, Sun} from '@veduta/app/components/town/SkyShapes';
import {TownBuilding} from '@veduta/app/components/town/TownBuilding';
import {FALLBACK_PHRASE, SKY_THEMES} from '@veduta/app/theme/skyThemes';
import {BLUE_ROOF_PALETTE, RED_ROOF_PALETTE} from '@veduta/app/theme/townPalettes';
import {
  formatViewBox,
  getBuildingBounds,
  getFlatRoofPath,
  getRoofSlopePath,
  getWallPath,
  TOWN_BOUNDS,
  TOWN_BUILDINGS,
  type Building,
} from '@veduta/app/components/town/townGeometry';
import {TownGround} from '@veduta/app/components/town/TownGround';
import {TownLayer} from '@veduta/app/components/town/TownLayer';
import {TownTrees} from '@veduta/app/components/town/TownTrees';
import {useLayoutSize} from '@veduta/app/hooks/useLayoutSize';
import {useLoopProgress} from '@veduta/app/hooks/useLoopProgress';
import {useTheme} from '@veduta/app/theme';

const LOOP_MS = 3600;
const STAGGER_MS = 120;
const RISE_MS = 600;
const FADE_OUT_MS = 350;
/** The point of the loop at which every building stands. */
const COMPLETE_AT_MS = LOOP_MS - FADE_OUT_MS;
const RISE_DISTANCE = 16;
/** Samples of a cubic ease-out, because the native driver interpolates only linearly. */
const RISE_FRACTIONS = [0, 0.2, 0.4, 0.6, 0.8, 1];
const RISE_OFFSETS = RISE_FRACTIONS.map(fraction => RISE_DISTANCE * (1 - fraction) ** 3);

const BLUE_ROOF_BUILDING_IDS = ['school', 'cottage'];

function getOutlinePath(building: Building): string {
  const roofPath = building.roofHeight > 0 ? getRoofSlopePath(building, 'left') + getRoofSlopePath(building, 'right') : getFlatRoofPath(building);
  return getWallPath(building, 'left') + getWallPath(building, 'right') + roofPath;
}

interface RisingBuildingProps {
  building: Building;
  /** Points per unit of the town's coordinates. */
  scale: number;
  startMs: number;
  elapsedMs: Animated.AnimatedMultiplication<number>;
}

/** A dashed outline, which the building rises into. */
function RisingBuilding({building, scale, startMs, elapsedMs}: RisingBuildingProps): ReactElement {
  const {colors} = useTheme();
  const fadeTimesMs = [startMs, startMs + RISE_MS / 2, COMPLETE_AT_MS, LOOP_MS];
  const outlineStyle = {opacity: elapsedMs.interpolate({inputRange: fadeTimesMs, outputRange: [1, 0, 0, 1], extrapolate: 'clamp'})};
  const translateY = elapsedMs.interpolate({inputRange: RISE_FRACTIONS.map(fraction => startMs + fraction * RISE_MS), outputRange: RISE_OFFSETS, extrapolate: 'clamp'});
  const buildingStyle = {opacity: elapsedMs.interpolate({inputRange: fadeTimesMs, outputRange: [0, 1, 1, 0], extrapolate: 'clamp'}), transform: [{translateY}]};

  // Android keeps a bitmap of each SVG view, so a layer is only as large as its building.
  const bounds = getBuildingBounds(building);
  const frameStyle = {
    position: 'absolute',
    left: (bounds.left - TOWN_BOUNDS.left) * scale,
    top: (bounds.top - TOWN_BOUNDS.top) * scale,
    width: bounds.width * scale,
    height: bounds.height * scale,
  } as const;
  return (
    <>
      <Animated.View style={[frameStyle, outlineStyle]}>
        <TownLayer viewBox={formatViewBox(bounds)}>
          <Path d={getOutlinePath(building)} fill={colors.onBrandDivider} stroke={colors.onBrand} strokeDasharray="3 3" strokeLinejoin="round" />
        </TownLayer>
      </Animated.View>
      <Animated.View style={[frameStyle, buildingStyle]}>
        <TownLayer viewBox={formatViewBox(bounds)}>
          <TownBuilding building={building} palette={BLUE_ROOF_BUILDING_IDS.includes(building.id) ? BLUE_ROOF_PALETTE : RED_ROOF_PALETTE} />
        </TownLayer>
      </Animated.View>
    </>
  );
}

/** Takes the height that its siblings leave. */
export function RisingTown(): ReactElement {
  const elapsedMs = Animated.multiply<number>(useLoopProgress(LOOP_MS, COMPLETE_AT_MS / LOOP_MS), LOOP_MS);
  const [size, handleLayout] = useLayoutSize();
  const scale = Math.min(size.width / TOWN_BOUNDS.width, size.height / TOWN_BOUNDS.height);
  return (
    <Box minHeight={96} align="center" justify="center" aria-hidden onLayout={handleLayout} style={{flexGrow: 8}}>
      <Box width={TOWN_BOUNDS.width * scale} height={TOWN_BOUNDS.height * scale} style={{position: 'absolute'}}>
        <TownLayer>
          <Sun phrase={FALLBACK_PHRASE} theme={SKY_THEMES.day} />
          <Clouds phrase={FALLBACK_PHRASE} theme={SKY_THEMES.day} />
          <TownGround palette={RED_ROOF_PALETTE} />
        </TownLayer>
        {TOWN_BUILDINGS.map((building, index) => (
          <RisingBuilding key={building.id} building={building} scale={scale} startMs={index * STAGGER_MS} elapsedMs={elapsedMs} />
        ))}
        <TownLayer>
          <TownTrees palette={RED_ROOF_PALETTE} />
        </TownLayer>
      </Box>
    </Box>
  );
}
