import {createPalette, type PaletteSpec} from '@veduta/painter/models/archetypes/palette';
import type {Volumes} from '@veduta/painter/models/archetypes/volumes/stageSpec';
import {addVolumes} from '@veduta/painter/models/archetypes/volumes/volumes';
import {
  addMountain,
  addPeak,
  addTerrain,
  type Builder,
  type Color,
  GROUND_COVERS,
  type GroundCover,
  interpolateTable,
  type Landmark,
  type MountainOptions,
  type PeakOptions,
  type Point3,
  type Pose,
  sampleFractalNoise,
} from '@veduta/painter/models/kit';
import {addCableway, WHITE_PAINT} from '@veduta/painter/models/parts';

type MassPosition = Pick<Pose, 'x' | 'z'>;

interface SkylineMass extends MassPosition, Pick<MountainOptions, 'skyline' | 'roughness'> {
  /** A `horn` has flat faces between sharp ridges. The default is `ridge`. */
  shape?: MountainOptions['crossSection'] | 'horn';
  depth?: number;
}

type ProfileMass = MassPosition & Pick<PeakOptions, 'profile' | 'depth' | 'lean' | 'roughness'>;

export interface MountainSpec<Name extends string> extends Pick<Landmark, 'isSacred'>, Partial<Pick<GroundCover, 'rock' | 'treeLine' | 'snowLine' | 'isStratified'>> {
  masses: readonly (SkylineMass | ProfileMass)[];
  cover: keyof typeof GROUND_COVERS;
  /** Buildings on the mountain, such as a cross or a mast. */
  volumes?: Volumes<Name>;
  palette?: PaletteSpec;
  cableway?: {from: Point3; to: Point3};
}

const MOONLIGHT: Color = 0x7080b0;
const DEFAULT_DEPTH = 36;
const MAX_DEPTH = 44;
/** As a fraction of a face's distance from the crest. */
const GULLY_DEPTH = 0.6;

function addHorn(builder: Builder, {skyline, depth = DEFAULT_DEPTH, roughness = 1, x, z}: SkylineMass, cover: GroundCover): void {
  const width = skyline[skyline.length - 1][0] - skyline[0][0];
  function getHeight(pointX: number, pointZ: number): number {
    const gully = (sampleFractalNoise(pointX * 0.3, pointZ * 0.12) - 0.5) * roughness;
    const setback = ((Math.abs(pointZ) * width) / depth) * (1 + gully * GULLY_DEPTH);
    return Math.min(interpolateTable(skyline, pointX - setback), interpolateTable(skyline, pointX + setback));
  }
  addTerrain(builder, {width, depth, getHeight, cover, x, z});
}

function addMass(builder: Builder, mass: SkylineMass | ProfileMass, cover: GroundCover): void {
  if ('profile' in mass) addPeak(builder, {depth: Math.min(MAX_DEPTH, 2 * mass.profile[mass.profile.length - 1][0]), ...mass, cover});
  else if (mass.shape === 'horn') addHorn(builder, mass, cover);
  else addMountain(builder, {depth: DEFAULT_DEPTH, ...mass, crossSection: mass.shape, cover});
}

/** A backdrop behind the town. */
export function createMountain<Name extends string>({masses, cover: coverType, volumes, palette, cableway, isSacred, ...geology}: MountainSpec<Name>): Landmark {
  function build(builder: Builder): void {
    const cover = {...GROUND_COVERS[coverType], floodlight: MOONLIGHT, ...geology};
    for (const mass of masses) addMass(builder, mass, cover);
    if (volumes) addVolumes(builder, createPalette(palette ?? {wall: WHITE_PAINT.color}), volumes);
    if (cableway) addCableway(builder, cableway);
  }
  return {site: 'backdrop', maxHiddenFraction: 0.4, isSacred, build};
}
