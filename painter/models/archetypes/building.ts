import {createPalette, type PaletteSpec} from '@veduta/painter/models/archetypes/palette';
import type {Volumes} from '@veduta/painter/models/archetypes/volumes/stageSpec';
import {addVolumes} from '@veduta/painter/models/archetypes/volumes/volumes';
import {addWallFeature, type WallFeature} from '@veduta/painter/models/archetypes/walls/wallFeatures';
import {
  Builder,
  type Color,
  DETAIL_LEVELS,
  type Hill,
  type Landmark,
  listPoints,
  measureMesh,
  type Mesh,
  type Model,
  type ModelMeasurements,
  type Point2,
  type Pose,
} from '@veduta/painter/models/kit';
import {addUplights} from '@veduta/painter/models/parts';

export interface HillSpec extends Pick<Hill, 'height' | 'cover'> {
  /** Of the level top. A building that is larger is scaled down to fit it. */
  summitRadius?: number;
}

export interface BuildingSpec<Name extends string> extends Pick<Landmark, 'apron' | 'floodlight' | 'yaws' | 'isSacred' | 'maxHiddenFraction'> {
  /** The default is `ground`, or a hilltop if there is a `hill`. */
  site?: 'ground' | 'waterfront' | 'island' | 'offshore';
  hill?: HillSpec;
  palette: PaletteSpec;
  volumes: Volumes<Name>;
  features?: readonly WallFeature<NoInfer<Name>>[];
}

/** The largest building that layouts have room for, less a margin for its ornaments. */
const MAX_SIZE = {longSide: 44, shortSide: 34, height: 84};
const DEFAULT_SUMMIT_RADIUS = 14;
const MAX_HILL_RADIUS = 24;
const MIN_HILL_RUN = 5;
/** Whatever is lower than this must stand on the summit of its hill. */
const FOOT_HEIGHT = 0.5;
/** Uplights on the ground reach this high. A taller building gets another light for each such height. */
const LIGHT_REACH = 20;

function createHill({height, cover, summitRadius = DEFAULT_SUMMIT_RADIUS}: HillSpec): Hill {
  const radius = Math.min(MAX_HILL_RADIUS, summitRadius + Math.max(MIN_HILL_RUN, height * (cover === 'rock' ? 0.6 : 1)));
  return {height, cover, radius, summitRadius: Math.min(summitRadius, radius - MIN_HILL_RUN)};
}

function getFootRadius({positions}: Mesh, [centerX, centerZ]: Point2): number {
  let radius = 0;
  for (let offset = 0; offset < positions.length; offset += 3) {
    if (Math.abs(positions[offset + 1]) < FOOT_HEIGHT) radius = Math.max(radius, Math.hypot(positions[offset] - centerX, positions[offset + 2] - centerZ));
  }
  return radius;
}

/** Measures a building, and finds the pose that centers it and fits it to its site. */
function fitToSite(build: Model['build'], hill?: Hill): {size: ModelMeasurements; pose: Pose} {
  const builder = new Builder({detail: DETAIL_LEVELS.silhouette});
  builder.addModel({build}, {kind: 'landmark', seed: 0});
  const mesh = builder.toMesh();
  const size = measureMesh(mesh);
  const {width, depth, height} = size;
  const center: Point2 = [(size.minX + size.maxX) / 2, (size.minZ + size.maxZ) / 2];
  const footprintScale = Math.min(MAX_SIZE.longSide / Math.max(width, depth), MAX_SIZE.shortSide / Math.min(width, depth));
  const heightScale = (MAX_SIZE.height - (hill?.height ?? 0)) / height;
  const summitScale = hill ? hill.summitRadius / getFootRadius(mesh, center) : 1;
  const scale = Math.min(1, footprintScale, heightScale, summitScale);
  return {size, pose: {x: -center[0] * scale, z: -center[1] * scale, scale}};
}

function addNightLights(builder: Builder, {profile, height}: ModelMeasurements, color?: Color): void {
  const [{minX, maxX, minZ, maxZ}] = profile;
  addUplights(builder, {plan: listPoints([minX, minZ], [maxX, minZ], [maxX, maxZ], [minX, maxZ]), color});
  for (let y = LIGHT_REACH; y < height - LIGHT_REACH / 4; y += LIGHT_REACH) {
    const slice = profile[Math.floor((y / height) * profile.length)];
    for (const x of [slice.minX - 2, slice.maxX + 2]) builder.addLight({radius: 16, color, intensity: 1.1, x, y, z: slice.maxZ + 3});
  }
}

/** Returns a landmark that is centered on its footprint, scaled down if its site is too small for it, and lit at night. */
export function createBuilding<Name extends string>({site = 'ground', hill: hillSpec, palette: colors, volumes, features = [], ...traits}: BuildingSpec<Name>): Landmark {
  const hill = hillSpec && createHill(hillSpec);

  function addParts(builder: Builder): void {
    const palette = createPalette(colors);
    addVolumes(builder, palette, volumes);
    for (const feature of features) addWallFeature(builder, palette, volumes, feature);
  }

  function build(builder: Builder): void {
    const {size, pose} = fitToSite(addParts, hill);
    builder.addAtPose(pose, () => {
      addParts(builder);
      if (traits.floodlight !== 0) addNightLights(builder, size, traits.floodlight);
    });
  }

  if (site === 'offshore') return {...traits, site: 'island', isOffshore: true, hill, build};
  if (site === 'island') return {...traits, site, hill, build};
  return hill ? {...traits, site: 'hilltop', hill, build} : {apron: 'plaza', ...traits, site, build};
}
