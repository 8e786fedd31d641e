import {
  type Builder,
  type Color,
  createCircle,
  createRoundedRectangle,
  FULL_TURN_DEGREES,
  getCosine,
  getSine,
  interpolate,
  interpolateTable,
  type Landmark,
  liftPlan,
  listPoints,
  type Point3,
  sampleRange,
  type Surface,
} from '@veduta/painter/models/kit';
import {addBand, addBlock, addLattice, addWindowGrid, GOLD, LIT_GLASS} from '@veduta/painter/models/parts';

const SPIRE_LIGHT: Color = 0x6c8cff;
const WHITE_LATTICE: Surface = {color: 0xf8f8f4, material: 'metal', floodlight: SPIRE_LIGHT};
const SKIRT_LATTICE: Surface = {...WHITE_LATTICE, floodlight: 0xffd890};
const THEATRE_WALL: Surface = {color: 0x9c8474, material: 'concrete'};
const THEATRE_ROOF: Surface = {color: 0x5c6470, material: 'roof'};

const THEATRE = {width: 19, depth: 16, height: 6};
const SKIRT = {radius: 11, waistRadius: 3.4, waistHeight: 19, foldCount: 6};
/** `[y, radius]` of the lattice above the skirt. */
const SPIRE_TAPER = listPoints([SKIRT.waistHeight, SKIRT.waistRadius], [27, 2.2], [39, 1.2], [54, 0.4]);
const MAST = {y: 54, height: 12};

/** The skirt flares from the waist to a hem that rises and falls, like a tutu. */
function getSkirtPoint(flare: number, angle: number): Point3 {
  const radius = interpolate(SKIRT.waistRadius, SKIRT.radius, flare ** 1.4);
  const y = SKIRT.waistHeight - 10.6 * getSine(flare * 90) + 2.2 * flare ** 2 * getCosine(angle * SKIRT.foldCount);
  return [radius * getSine(angle), y, radius * getCosine(angle)];
}

function addSkirt(builder: Builder): void {
  const ribCount = SKIRT.foldCount * 4;
  const sections = sampleRange(5, flare => sampleRange(ribCount, (_fraction, rib) => getSkirtPoint(flare, (rib * FULL_TURN_DEGREES) / ribCount)));
  addLattice(builder, row => (row < 2 ? GOLD : SKIRT_LATTICE), {sections, thickness: 0.3});
  builder.addWire(SKIRT_LATTICE, {path: sections[sections.length - 1], thickness: 0.45, isClosed: true});
  builder.addLight({radius: 18, y: 13});
}

function addLatticeSpire(builder: Builder): void {
  const levels = sampleRange(13, fraction => interpolate(SKIRT.waistHeight, MAST.y, fraction));
  addLattice(builder, WHITE_LATTICE, {sections: levels.map(y => liftPlan(createCircle(interpolateTable(SPIRE_TAPER, y), 6), y)), thickness: 0.34});
  builder.addCylinder(WHITE_LATTICE, {...MAST, radius: 0.5, topRadius: 0.12});
  for (const y of [26, 40]) builder.addLight({radius: 14, color: SPIRE_LIGHT, intensity: 2.6, x: 3, y, z: 5});
  builder.addBeacon({y: MAST.y + MAST.height});
}

export const artsCentre: Landmark = {
  site: 'ground',
  apron: 'garden',
  maxHiddenFraction: 0.1,
  build(builder) {
    const plan = createRoundedRectangle(THEATRE.width, THEATRE.depth, 7);
    addBlock(builder, THEATRE_WALL, {plan, height: THEATRE.height, cornice: THEATRE_ROOF});
    builder.forEachFacade(plan, ({width}) => addWindowGrid(builder, {width, height: 3, storeyHeight: 3, fill: [0.85, 0.8], glass: LIT_GLASS}));
    addBand(builder, GOLD, {plan, projection: 0.6, y: 3});
    builder.addCylinder(THEATRE_ROOF, {radius: 4.4, topRadius: 3, height: 5, y: THEATRE.height});
    addSkirt(builder);
    addLatticeSpire(builder);
  },
};
