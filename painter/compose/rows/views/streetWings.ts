import {getBulk, toModelReference} from '@veduta/painter/compose/life/props';
import {FOOTING_DEPTH, getLowRiseKit, getMaxStoreys, HOUSE_STAGGER} from '@veduta/painter/compose/rows/fillRow';
import {chooseHedgeColor} from '@veduta/painter/compose/rows/framing';
import type {RowsBuilder} from '@veduta/painter/compose/rows/rowsBuilder';
import {listBuiltSides, type Street, type Wing} from '@veduta/painter/compose/rows/views/street';
import {addStreetStretch} from '@veduta/painter/compose/rows/views/streetFloor';
import {getHouseKit} from '@veduta/painter/models/houses/registry';
import {VIEW} from '@veduta/painter/models/scene/camera';
import type {ModelReference} from '@veduta/painter/models/scene/modelReference';

/** In scene units. */
const USUAL_HOUSE_HEIGHT = 17;
const TOWER_HEIGHT = 27;
const CORD_HEIGHT = 8;
const SIGN_COLORS = [0xff4c8c, 0x30d8e8, 0xffc030, 0xa878ff, 0xff6840];
const INN_COLORS = [0xb83838, 0x2c6858, 0x2c4c8c];

/** In view units. Houses are lower on the side that the landmark stands nearer to. */
const ROOF_LIMITS = {near: 44, far: 76};

function getRoofLimit({instance}: Street, side: number): number {
  return side * instance.x > 0 ? ROOF_LIMITS.near : ROOF_LIMITS.far;
}

/** Returns roughly how high the street's houses reach at `x`. */
export function getStreetOutline(street: Street, x: number): number {
  const {wings, dressing, openSide} = street;
  const covering = wings.slice(0, -1).filter(wing => Math.abs(x - wing.x) > wing.halfWidth && Math.sign(x - wing.x) !== openSide);
  const top = Math.max(VIEW.bottom, ...covering.map(({y, scale}) => y + scale * (dressing.hasTowers ? TOWER_HEIGHT : USUAL_HOUSE_HEIGHT)));
  return Math.min(top, getRoofLimit(street, Math.sign(x)));
}

/** Adds houses from the street's edge outwards. Returns the height of the lower eaves beside the street, in scene units. */
function addHouses(builder: RowsBuilder, street: Street, index: number): number {
  const {town, random} = builder;
  const {x, y, scale, halfWidth} = street.wings[index];
  const kitId = street.dressing.hasTowers ? 'highRise' : getLowRiseKit(town);
  const kit = getHouseKit(kitId);
  const z = builder.claimDepth(kit.depth[0] * scale);
  let eavesHeight = Infinity;

  for (const side of listBuiltSides(street)) {
    for (let distance = halfWidth, count = 0; side * x + distance < VIEW.width / 2; count++) {
      const width = random.nextBetween(...kit.width);
      const maxStoreys = Math.floor(((getRoofLimit(street, side) - y) / scale - kit.roofHeight) / kit.storeyHeight);
      const tallest = Math.max(1, Math.min(getMaxStoreys(town, kit), maxStoreys));
      const storeys = random.nextInteger(Math.max(1, Math.ceil(tallest * 0.7)), tallest);
      const hasShop = street.dressing.pavement !== undefined && random.nextBoolean(town.size === 'village' ? 0.5 : 0.9);
      const house: ModelReference = {type: 'house', kit: kitId, width, depth: kit.depth[0], storeys, townSize: town.size, isCorner: count === 0, hasShop};
      builder.addObject(house, {x: x + side * (distance + (width * scale) / 2), y: y - FOOTING_DEPTH, z: z - (count % 2) * HOUSE_STAGGER, scale});
      distance += (width + kit.gap / 2) * scale;
      if (count === 0) eavesHeight = Math.min(eavesHeight, storeys * kit.storeyHeight);
    }
  }
  return eavesHeight;
}

/** Stands one of a park's or an airport's props on each side. Returns 0, since nothing hangs from them. */
function addOutdoorProps(builder: RowsBuilder, street: Street, index: number): number {
  const {x, y, scale, halfWidth} = street.wings[index];
  for (const side of listBuiltSides(street)) {
    const id = builder.random.pickItem(builder.town.outdoorProps);
    const radius = getBulk(id).radius * scale;
    builder.addObject(toModelReference(id), {x: x + side * (halfWidth + radius), y: y - FOOTING_DEPTH, z: builder.claimDepth(radius), scale});
  }
  return 0;
}

function addSigns(builder: RowsBuilder, street: Street, {x, y, scale, halfWidth}: Wing, z: number): void {
  const {random} = builder;
  const {sign} = street.dressing;
  if (!sign) return;
  for (const side of listBuiltSides(street)) {
    const isBlade = sign === 'bladeSign';
    const size = {width: scale * 1.55, height: scale * random.nextBetween(3.6, 6), color: random.pickItem(isBlade ? SIGN_COLORS : INN_COLORS)};
    const pose = {x: x + side * (halfWidth + (isBlade ? scale * 1.5 : 0)), y: y + scale * (isBlade ? 3 : 4), z};
    builder.addObject({type: 'cutout', id: sign, ...size, isMirrored: side > 0}, pose);
  }
}

function addCord(builder: RowsBuilder, {dressing, openSide}: Street, {x, y, scale, halfWidth}: Wing, eavesHeight: number, z: number): void {
  const {garland} = builder.town.decorations;
  const height = Math.min(CORD_HEIGHT, eavesHeight);
  if (openSide !== 0) return;
  if (garland) builder.addObject({type: 'structure', ...garland, width: 2 * (halfWidth / scale + 1), height, depth: 0}, {x, y, z, scale});
  if (garland || !dressing.cord) return;
  const cord: ModelReference = {type: 'cutout', id: dressing.cord, width: 2 * (halfWidth + scale), height: scale, color: 0x483c54};
  builder.addRockingMover(cord, {x, y: y + height * scale, z}, {swing: 0.3, drift: [0, 0.12 * scale]});
}

function addTreesOrLamps(builder: RowsBuilder, street: Street, {x, y, scale, halfWidth}: Wing, z: number): void {
  const {random, town} = builder;
  const {probability, radius} = street.dressing.trees;
  for (const side of listBuiltSides(street)) {
    if (random.nextBoolean(probability)) {
      const species = random.nextBoolean(0.6) ? town.vegetation.streetTree : random.pickItem(town.vegetation.trees);
      const crownRadius = radius * scale * random.nextBetween(0.9, 1.1);
      builder.addTree(species, crownRadius, {x: x + side * (halfWidth + crownRadius * 0.3), y: y - FOOTING_DEPTH, z});
    }
    if (!street.dressing.sign) builder.addObject({type: 'prop', id: 'streetLamp'}, {x: x + side * (halfWidth - scale), y, z: z + 4, scale});
  }
}

function addFlowerBeds(builder: RowsBuilder, street: Street, {x, y, scale, halfWidth}: Wing, z: number): void {
  for (const side of listBuiltSides(street)) {
    const bed: ModelReference = {type: 'cutout', id: 'flowerHedge', width: 2.6 * scale, height: 0.9 * scale, color: chooseHedgeColor(builder)};
    builder.addObject(bed, {x: x + side * (halfWidth + 0.8 * scale), y: y - FOOTING_DEPTH, z});
  }
}

/** Adds each wing's houses and dressing, and the stretch of street in front of it. */
export function addStreetWings(builder: RowsBuilder, street: Street): void {
  street.wings.slice(0, -1).forEach((wing, index) => {
    const eavesHeight = builder.town.isSettled ? addHouses(builder, street, index) : addOutdoorProps(builder, street, index);
    const z = builder.claimDepth(4 + wing.scale);
    addSigns(builder, street, wing, z);
    if (index > 0 && index % 2 === 0) addCord(builder, street, wing, eavesHeight, z - 4);
    addTreesOrLamps(builder, street, wing, z);
    if (builder.town.profile.hasExtraDecorations) addFlowerBeds(builder, street, wing, builder.claimDepth());
    builder.addMirror(wing.y);
    if (index === 2) builder.endTown();
    addStreetStretch(builder, street, index);
  });
}
