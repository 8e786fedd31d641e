import type {HouseKitId} from '@veduta/atlas/listedCity';
import {buildHouse} from '@veduta/painter/models/houses/houseDesign';
import {getHouseKit} from '@veduta/painter/models/houses/registry';
import {type Builder, createRectangle, createTriangle, mixColors, sampleRange, type Surface} from '@veduta/painter/models/kit';
import {buildSilhouette, findDominantFace} from '@veduta/painter/models/world/dominantFace';

const HOUSES_PER_ROW = 4;
const APPEARANCE_COUNT = 3;
const WINDOW_COLOR = 0x506078;
/** The windows that are left out still tint the wall. */
const GLAZED_FRACTION = 0.2;
const STREET_LIGHT: Surface = {color: 0xffd8a8, material: 'lamp', emission: 0.8};
/** Bounds on the y of a face's unit normal. */
const MAX_WALL_NORMAL = 0.15;
const MIN_FLAT_ROOF_NORMAL = 0.98;

interface CityBlockOptions {
  kit: HouseKitId;
  width: number;
  depth: number;
  storeys: number;
}

interface HouseAppearance {
  wall: Surface;
  roof: Surface;
  isRoofFlat: boolean;
}

/** Reads the colors off one of the kit's real houses, so that the far city matches the near one. */
function sampleAppearance({kit: kitId, storeys}: CityBlockOptions, seed: number): HouseAppearance {
  const kit = getHouseKit(kitId);
  const plot = {width: kit.width[0], depth: kit.depth[0], storeys, isCorner: false, hasShop: false, townSize: 'city'} as const;
  const mesh = buildSilhouette(builder => buildHouse(builder, kit, plot), seed);
  const slope = findDominantFace(mesh, normalY => normalY > MAX_WALL_NORMAL && normalY < MIN_FLAT_ROOF_NORMAL);
  const isRoofFlat = !['roof', 'tile'].includes(slope.surface.material);
  const roof = isRoofFlat ? findDominantFace(mesh, normalY => normalY > MAX_WALL_NORMAL) : slope;
  return {wall: findDominantFace(mesh, normalY => Math.abs(normalY) <= MAX_WALL_NORMAL).surface, roof: roof.surface, isRoofFlat};
}

function addFarHouse(builder: Builder, {wall, roof, isRoofFlat}: HouseAppearance, {width, depth, height}: {width: number; depth: number; height: number}): void {
  const {random} = builder;
  builder.addBox({...wall, color: mixColors(wall.color, WINDOW_COLOR, GLAZED_FRACTION)}, {width, depth, height: height + 4, y: -4});
  if (isRoofFlat) builder.addPanel(roof, {width, height: depth, y: height + 0.1, z: depth / 2, pitch: -90});
  else builder.addExtrusion(roof, {outline: createTriangle(depth, depth * 0.36), depth: width, y: height, yaw: 90});
  builder.forEachFacade(createRectangle(width, depth), facade => {
    for (let y = height - 3; y > height * 0.35; y -= 4) {
      const glass: Surface = {color: WINDOW_COLOR, material: 'window', emission: random.nextFloat()};
      builder.addPanel(glass, {x: random.nextBetween(-0.25, 0.25) * facade.width, y, z: 0.2, width: facade.width * 0.32, height: 1.6});
    }
  });
}

/** Two rows of plain houses, which stand for a whole block where one house is a few pixels wide. */
export function buildCityBlock(builder: Builder, options: CityBlockOptions): void {
  const {random} = builder;
  const {width, depth, storeys} = options;
  const kit = getHouseKit(options.kit);
  const appearances = sampleRange(APPEARANCE_COUNT, () => sampleAppearance(options, random.nextSeed()));
  builder.mirrorZ(() =>
    builder.repeatAlong({length: width, count: HOUSES_PER_ROW, z: depth * 0.29}, bay => {
      const height = storeys * kit.storeyHeight * kit.scale * random.nextBetween(0.7, 1.25);
      addFarHouse(builder, random.pickItem(appearances), {width: bay.width - kit.gap, depth: depth * random.nextBetween(0.34, 0.44), height});
    }),
  );
  builder.addPanel(STREET_LIGHT, {x: random.nextBetween(-0.5, 0.5) * width, y: 6, z: depth * 0.56, width: 0.9, height: 0.9});
  builder.addLight({x: width / 2, y: 4, z: depth * 0.62, radius: 18, intensity: 3});
}
