import {type BuildingSpec, createBuilding} from '@veduta/painter/models/archetypes/building';
import {type ColorReference, getSurface} from '@veduta/painter/models/archetypes/palette';
import {expandSize} from '@veduta/painter/models/archetypes/volumes/sections';
import type {CustomStage, Volumes, WallStage} from '@veduta/painter/models/archetypes/volumes/stageSpec';
import {type Builder, clamp, createCircle, type Landmark, type Surface} from '@veduta/painter/models/kit';
import {addBalustrade, addDome, LAMP_GLASS} from '@veduta/painter/models/parts';

export interface LighthouseSpec<Name extends string> extends Omit<BuildingSpec<Name>, 'volumes' | 'features'> {
  /** By default it is round, tapers and ends in a gallery. */
  shaft: WallStage & {size: number};
  /** Stands under the shaft. */
  base?: WallStage;
  /** Of the lantern's frame and cap. The default is `roof`. */
  lanternColor?: ColorReference;
  /** Such as the keeper's house. */
  volumes?: Volumes<Name>;
}

const DEFAULT_TAPER = 0.62;
const LANTERN_HEIGHT = 2.8;
/** Of the shaft's height, for the windows of its stair. */
const WINDOW_FRACTIONS = [0.28, 0.52, 0.76];

function addLantern(builder: Builder, frame: Surface, radius: number): void {
  addBalustrade(builder, frame, {plan: createCircle(radius + 1.2, 12), height: 1.3, thickness: 0.1});
  builder.addCylinder(frame, {radius, height: 1});
  builder.addAtPose({y: 1}, () => {
    builder.addCylinder(LAMP_GLASS, {radius: radius * 0.9, height: LANTERN_HEIGHT});
    builder.addFeature(() => builder.repeatAround({count: 8, radius: radius * 0.92}, () => builder.addBox(frame, {width: 0.18, height: LANTERN_HEIGHT, depth: 0.18})));
    builder.addBeacon({color: LAMP_GLASS.color, hasBeam: true, y: LANTERN_HEIGHT / 2});
    addDome(builder, frame, {radius: radius * 1.12, height: radius, finial: 'spike', y: LANTERN_HEIGHT});
  });
}

export function createLighthouse<Name extends string>({shaft, base, lanternColor, volumes, ...building}: LighthouseSpec<Name>): Landmark {
  const walls: WallStage = {plan: shaft.sides ? undefined : 'round', taper: DEFAULT_TAPER, parapet: 'gallery', ...shaft};
  const radius = clamp(shaft.size * expandSize(shaft.taper ?? DEFAULT_TAPER)[0] * 0.38, 1.3, 2.2);
  const lantern: CustomStage = {build: (builder, palette) => addLantern(builder, getSurface(palette, lanternColor, 'roof'), radius)};
  const windowLevels = WINDOW_FRACTIONS.map(fraction => (base?.height ?? 0) + fraction * shaft.height);
  return createBuilding<string>({
    site: 'waterfront',
    ...building,
    volumes: {tower: base ? [base, walls, lantern] : [walls, lantern], ...volumes},
    features: [
      {type: 'portal', on: 'tower', size: [1.8, 2.8]},
      {type: 'archedWindow', on: 'tower', size: [0.7, 1.3], y: shaft.facade ? [] : windowLevels, z: -0.12},
    ],
  });
}
