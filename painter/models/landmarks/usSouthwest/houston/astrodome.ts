import {
  type Builder,
  createCircle,
  createRectangle,
  type Facade,
  FULL_TURN_DEGREES,
  getCosine,
  getSine,
  type Landmark,
  type Point3,
  sampleRange,
  shadeSurface,
  type Surface,
  type SurfacePattern,
} from '@veduta/painter/models/kit';
import {addBand, addBlock, addParametricSurface, addUplights, addWindow, addWindowGrid, LIT_GLASS} from '@veduta/painter/models/parts';

const WALL_CONCRETE: Surface = {color: 0xe8dcc4, material: 'concrete'};
const ROOF_DECK: Surface = {color: 0xf6f2e8, material: 'plaster'};
const SKYLIGHT: Surface = {color: 0x8ca8b8, material: 'window', emission: 0.6};

const WALL = {radius: 14.5, height: 7, bayCount: 36};
const DOME = {radius: 13.6, rise: 6, sectorCount: 12, ringCount: 6};
const SECTOR_DEGREES = FULL_TURN_DEGREES / DOME.sectorCount;

/** `ring` counts outwards from the crown, and `fraction` runs across one sector. */
function getDomePoint(ring: number, fraction: number): Point3 {
  const spread = ring / DOME.ringCount;
  const angle = fraction * SECTOR_DEGREES;
  return [DOME.radius * spread * getSine(angle), DOME.rise * (1 - spread ** 2), DOME.radius * spread * getCosine(angle)];
}

/** One wedge of the lamella roof: rows of skylights between ribs that cross in diamonds. */
function addRoofSector(builder: Builder): void {
  const glazedRingCount = DOME.ringCount - 1;
  const getSurface: SurfacePattern = row => (row > 1 && row < glazedRingCount * 3 ? SKYLIGHT : ROOF_DECK);
  addParametricSurface(builder, getSurface, {getPoint: (spread, fraction) => getDomePoint(spread * DOME.ringCount, fraction), rowCount: DOME.ringCount * 3, columnCount: 3});
  builder.addWire(ROOF_DECK, {path: sampleRange(DOME.ringCount + 1, (_fraction, ring) => getDomePoint(ring, 0)), thickness: 0.42});
  builder.addFeature(() => {
    for (let ring = 1; ring < glazedRingCount; ring++) {
      const zigzag = sampleRange(ring * 2 + 3, (_fraction, step) => (step % 2 === 0 ? getDomePoint(ring + 1, step / 2 / (ring + 1)) : getDomePoint(ring, (step - 1) / 2 / ring)));
      builder.addWire(ROOF_DECK, {path: zigzag, thickness: 0.22});
      builder.addWire(ROOF_DECK, {path: sampleRange(4, fraction => getDomePoint(ring + 1, fraction)), thickness: 0.26});
    }
  });
}

/** A pierced concrete screen between slender columns, over the glazed concourse. */
function decorateBay(builder: Builder, {width}: Facade): void {
  addWindow(builder, {width: width - 0.6, height: 1.7, glass: LIT_GLASS, y: 0.4});
  addWindowGrid(builder, {width: width - 0.5, height: 3.6, spacing: 0.65, storeyHeight: 0.9, glass: shadeSurface(WALL_CONCRETE, 0.6), y: 2.8});
  builder.addFeature(() => builder.addBox(ROOF_DECK, {width: 0.35, height: WALL.height, depth: 0.9, x: width / 2}));
}

export const astrodome: Landmark = {
  site: 'ground',
  apron: 'plaza',
  floodlight: 0x8890b8,
  build(builder) {
    const plan = createCircle(WALL.radius, WALL.bayCount);
    addBlock(builder, WALL_CONCRETE, {plan, height: WALL.height, cornice: WALL_CONCRETE, decorateFacade: facade => decorateBay(builder, facade)});
    addBand(builder, ROOF_DECK, {plan, projection: 0.7, y: 2.3});
    builder.repeatAround({count: DOME.sectorCount, y: WALL.height}, () => addRoofSector(builder));
    builder.addCylinder(ROOF_DECK, {radius: 1.5, topRadius: 1.2, height: 0.7, y: WALL.height + DOME.rise - 0.1});
    builder.repeatAround({count: 4, radius: WALL.radius, yaw: 45}, () =>
      addBlock(builder, WALL_CONCRETE, {plan: createRectangle(6, 3.4), height: 4, cornice: ROOF_DECK, windows: {storeyHeight: 3.4, fill: [0.75, 0.8], glass: LIT_GLASS}}),
    );
    addUplights(builder, {plan: createCircle(WALL.radius, 8)});
  },
};
