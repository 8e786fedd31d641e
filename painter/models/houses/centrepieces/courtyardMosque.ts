import type {Centrepiece} from '@veduta/painter/models/houses/houseKit';
import {addHall, addTower, type CivicDesign, type CivicStyle, createCentrepiece, createMass} from '@veduta/painter/models/houses/parts';
import {type Builder, createRectangle, type Surface} from '@veduta/painter/models/kit';
import {addArcade, addCrenellations, addFountain, addHipRoof, addUplights} from '@veduta/painter/models/parts';

const GLAZED_TILES: Surface = {color: 0x30987c, material: 'tile'};
const HALL_DEPTH = 9;
const COURT_DEPTH = 7;

/** A mosque of the Maghreb: parallel green roofs behind an arcaded court, and one square minaret. */
export function createCourtyardMosque(style: CivicStyle): Centrepiece {
  return createCentrepiece({...style, roofPitch: 0, crowns: ['lantern']}, buildCourtyardMosque, 'muslim');
}

function addCourt(builder: Builder, {wall, trim, arch}: CivicDesign, width: number): void {
  const plan = createRectangle(width - 0.1, COURT_DEPTH);
  const height = 3.8;
  builder.forEachEdge(plan, edge => addArcade(builder, wall, {length: edge.width - 0.02, height, depth: 0.6, count: Math.round(edge.width / 2.6), shape: arch, z: -0.3}));
  addCrenellations(builder, wall, {plan, height: 0.55, y: height});
  addFountain(builder, trim, {radius: 1.5});
}

function buildCourtyardMosque(builder: Builder, design: CivicDesign): void {
  const {random} = builder;
  const hall = createMass({...design, roof: design.trim}, {width: random.nextBetween(16, 21), depth: HALL_DEPTH, height: random.nextBetween(5.5, 7)});
  const minaret = {width: random.nextBetween(4.4, 5.4), height: random.nextBetween(20, 26), topStage: 'belfry', finial: 'crescent'} as const;
  builder.addAtPose({z: -COURT_DEPTH / 2}, () => {
    addHall(builder, hall, 'hip');
    builder.repeatAlong({length: hall.width - 1.6, count: random.nextInteger(3, 5), y: hall.height + 0.4}, bay =>
      addHipRoof(builder, GLAZED_TILES, {width: bay.width, depth: HALL_DEPTH - 1.6, height: 2.2, overhang: 0}),
    );
    addUplights(builder, {plan: hall.plan});
  });
  builder.addAtPose({z: HALL_DEPTH / 2}, () => addCourt(builder, design, hall.width));
  addTower(builder, design, {...minaret, x: random.pickItem([-1, 1]) * (hall.width / 2 - 1.6), z: random.pickItem([-6.2, 2])});
}
