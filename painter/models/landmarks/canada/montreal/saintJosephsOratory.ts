import {type Builder, createCircle, createRectangle, type Hill, insetPolygon, type Landmark, type Pose, shadeSurface, type Surface} from '@veduta/painter/models/kit';
import {addTree} from '@veduta/painter/models/nature/trees';
import {
  addBlock,
  addCupola,
  addDome,
  addDrum,
  addFinial,
  addGableRoof,
  addPortico,
  addSpire,
  addStairs,
  addUplights,
  GRANITE,
  GREEN_COPPER,
  LAMP_GLASS,
  LIT_GLASS,
  MARBLE,
  type WindowGridStyle,
} from '@veduta/painter/models/parts';

const PALE_GRANITE: Surface = {color: 0xe0dacc, material: 'stone'};
const WINDOWS: WindowGridStyle = {shape: 'round', spacing: 2.2, storeyHeight: 8, fill: [0.36, 0.56], glass: LIT_GLASS};

const HILL: Hill = {height: 7, radius: 18, summitRadius: 10.6, cover: 'grass'};
const NAVE = {width: 10, depth: 15, height: 10};
const TRANSEPT = {width: 8, depth: 17, height: 9.8};
const CROSSING_Z = -1.4;
const DRUM = {radius: 5.6, height: 5, y: 13.4};
const DOME_HEIGHT = 8;
const TREE_RINGS = [
  {count: 12, radius: 13, y: -3.4},
  {count: 17, radius: 16, y: -6.6},
];

function addGabledHall(builder: Builder, options: Pose & typeof NAVE): void {
  const {width, depth, height} = options;
  builder.addAtPose(options, () => {
    addBlock(builder, PALE_GRANITE, {plan: createRectangle(width, depth), height, cornice: MARBLE, windows: WINDOWS});
    addGableRoof(builder, GREEN_COPPER, {width, depth, height: 3, overhang: 0.1, wall: PALE_GRANITE, bargeboard: MARBLE, y: height});
  });
}

function addCopperDome(builder: Builder): void {
  const crossing = createRectangle(10.6, 10.6);
  addBlock(builder, PALE_GRANITE, {plan: crossing, height: DRUM.y, cornice: MARBLE});
  builder.repeatAt(insetPolygon(crossing, 0.5), () => addCupola(builder, PALE_GRANITE, {radius: 0.95, height: 3, roof: GREEN_COPPER, shape: 'pointed', y: DRUM.y}));
  addBlock(builder, PALE_GRANITE, {...DRUM, plan: createCircle(DRUM.radius, 8), cornice: MARBLE, windows: {...WINDOWS, spacing: 1.2, fill: [0.5, 0.66]}});
  builder.addAtPose({y: DRUM.y + DRUM.height}, () => {
    addDome(builder, GREEN_COPPER, {radius: DRUM.radius - 0.2, height: DOME_HEIGHT, shape: 'pointed', sides: 8, ribs: shadeSurface(GREEN_COPPER, 1.15)});
    addDrum(builder, GREEN_COPPER, {radius: 1.1, height: 3, sides: 8, glass: LIT_GLASS, y: DOME_HEIGHT - 0.8});
    addSpire(builder, GREEN_COPPER, {radius: 1.3, height: 1.8, y: DOME_HEIGHT + 2.2});
    addFinial(builder, LAMP_GLASS, {height: 2.8, shape: 'cross', y: DOME_HEIGHT + 3.5});
  });
}

/** The pilgrims' stairs climb the slope of Mount Royal in three parallel flights. */
function addPilgrimStairs(builder: Builder): void {
  const depth = HILL.radius - HILL.summitRadius + 1;
  addBlock(builder, PALE_GRANITE, {plan: createRectangle(13, 3), height: HILL.height + 0.1, cornice: MARBLE, windows: {...WINDOWS, storeyHeight: 3}});
  addStairs(builder, MARBLE, {width: 6, height: HILL.height, depth, z: 1.5});
  builder.repeatAlong({length: 6, count: 3, includesEnds: true, z: 1.5}, () => builder.addBeam(GRANITE, {from: [0, HILL.height + 0.3, 0], to: [0, 0.4, depth], thickness: 0.3}));
}

/** Trees on every slope but the front, which a forest cover would not keep clear for the stairs. */
function addWoods(builder: Builder): void {
  for (const ring of TREE_RINGS) builder.repeatAround({...ring, sweep: 270, yaw: 180}, () => addTree(builder, {species: 'conifer', radius: builder.random.nextBetween(1.3, 1.9)}));
}

export const saintJosephsOratory: Landmark = {
  site: 'hilltop',
  isSacred: true,
  hill: HILL,
  floodlight: 0xffe4c0,
  build(builder) {
    addGabledHall(builder, NAVE);
    addGabledHall(builder, {...TRANSEPT, z: CROSSING_Z, yaw: 90});
    addPortico(builder, MARBLE, {width: 8.4, depth: 1.8, count: 4, height: 8.2, roof: GREEN_COPPER, z: NAVE.depth / 2});
    builder.addAtPose({z: CROSSING_Z}, () => addCopperDome(builder));
    builder.addAtPose({y: -HILL.height, z: HILL.summitRadius - 0.4}, () => addPilgrimStairs(builder));
    builder.addFeature(() => addWoods(builder));
    addUplights(builder, {plan: createRectangle(TRANSEPT.depth, NAVE.depth)});
  },
};
