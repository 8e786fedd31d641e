import {
  type Builder,
  createCircle,
  getCosine,
  getSine,
  interpolate,
  interpolateTable,
  type Landmark,
  listPoints,
  type Point3,
  sampleRange,
  type Surface,
} from '@veduta/painter/models/kit';
import {addTree} from '@veduta/painter/models/nature/trees';
import {addBalustrade, addDrum, addGlassTower, addPodium, LIT_GLASS, STEEL} from '@veduta/painter/models/parts';

const LATTICE_CONCRETE: Surface = {color: 0xf0dcc0, material: 'concrete'};
const CORE: Surface = {color: 0x9c7c68, material: 'concrete', floodlight: 0x6040c0};
const ASWAN_GRANITE: Surface = {color: 0xc88c78, material: 'stone'};

/** `[y, radius]` of the lattice, which opens at the top like a lotus. */
const LATTICE_RADII = listPoints([0, 3.2], [41, 3], [45, 3.4], [49, 4.7]);
const LATTICE = {bottom: 5, top: 49, strandCount: 12, rowCount: 22};

function addLotusLattice(builder: Builder): void {
  const strand = sampleRange(LATTICE.rowCount + 1, (fraction, row): Point3 => {
    const y = interpolate(LATTICE.bottom, LATTICE.top, fraction);
    const radius = interpolateTable(LATTICE_RADII, y);
    const angle = (row * 180) / LATTICE.strandCount;
    return [radius * getSine(angle), y, radius * getCosine(angle)];
  });
  builder.addCylinder(CORE, {radius: 2.8, height: LATTICE.top});
  builder.mirrorX(() => builder.repeatAround({count: LATTICE.strandCount}, () => builder.addWire(LATTICE_CONCRETE, {path: strand, thickness: 0.3})));
}

function addObservationDecks(builder: Builder): void {
  builder.addCylinder(LATTICE_CONCRETE, {radius: 2.8, topRadius: 4.1, height: 1, y: -0.6});
  addGlassTower(builder, LIT_GLASS, {plan: createCircle(4, 16), height: 4, spandrels: LATTICE_CONCRETE, spandrelFraction: 0.4, mullions: LATTICE_CONCRETE, litFraction: 1, y: 0.4});
  addBalustrade(builder, LATTICE_CONCRETE, {plan: createCircle(3.9, 16), thickness: 0.1, y: 4.4});
  addDrum(builder, LATTICE_CONCRETE, {radius: 2.2, height: 2, y: 4.4});
  builder.addLathe(STEEL, {profile: listPoints([1, 0], [0.35, 1.4], [0.1, 8]), y: 6.4});
  builder.addBeacon({y: 14.4});
}

export const cairoTower: Landmark = {
  site: 'waterfront',
  apron: 'garden',
  floodlight: 0xf090f0,
  build(builder) {
    addPodium(builder, ASWAN_GRANITE, {plan: createCircle(5), height: 1.4});
    addDrum(builder, ASWAN_GRANITE, {radius: 3.6, height: 4, glass: LIT_GLASS, y: 1.4});
    addLotusLattice(builder);
    builder.addAtPose({y: LATTICE.top}, () => addObservationDecks(builder));
    builder.mirrorX(() => addTree(builder, {species: 'datePalm', radius: 2, x: 5.6, z: 2}));
  },
};
