import type {CivicMass, Porch} from '@veduta/painter/models/houses/parts/civicDesign';
import {addCivicDoor, addHall, addLoggia} from '@veduta/painter/models/houses/parts/halls';
import {createMass} from '@veduta/painter/models/houses/parts/mass';
import {type Builder, createStar, shadeSurface} from '@veduta/painter/models/kit';
import {addArcade, addBalustrade, addPortico, addStairs, addWindow, LIT_GLASS} from '@veduta/painter/models/parts';

const PORCH_WIDTH = 8;

function addColumnedPorch(builder: Builder, hall: CivicMass): void {
  const {trim, roof, height} = hall;
  builder.addBox(trim, {width: PORCH_WIDTH + 0.4, height: 0.8, depth: 2.6, z: 1.3});
  addStairs(builder, trim, {width: PORCH_WIDTH - 1.5, height: 0.8, depth: 1.2, z: 2.6});
  addPortico(builder, trim, {width: PORCH_WIDTH, depth: 2.4, height: (height - 0.8) / 1.16, count: 4, roof, y: 0.8});
  addCivicDoor(builder, hall, {y: 0.8});
}

function addArcadedPorch(builder: Builder, hall: CivicMass): void {
  const loggia = createMass({...hall, wall: hall.trim}, {width: Math.max(PORCH_WIDTH, hall.width * 0.5), depth: 2.8, height: 3.9});
  builder.addAtPose({z: 1.1}, () => {
    addLoggia(builder, loggia);
    addBalustrade(builder, hall.trim, {plan: loggia.plan, y: loggia.height});
  });
}

/** A gabled bay that stands forward of the middle of the front. */
function addFrontispiece(builder: Builder, hall: CivicMass): void {
  builder.addAtPose({z: -1.9}, () => addHall(builder, createMass(hall, {width: 6.4, depth: 6.6, height: hall.height + 1}), 'frontGable'));
  addCivicDoor(builder, hall, {z: 1.4});
}

/** A tall, tiled frame around a vaulted recess. */
function addIwanPorch(builder: Builder, {wall, trim, accent, height}: CivicMass): void {
  const frameHeight = height + 2.8;
  builder.addBox(wall, {width: PORCH_WIDTH, height: frameHeight, depth: 1.2, z: -0.3});
  builder.addPanel(shadeSurface(accent, 0.6), {width: PORCH_WIDTH - 1, height: frameHeight - 1, z: 0.3});
  addArcade(builder, wall, {length: PORCH_WIDTH, height: frameHeight, depth: 1.4, count: 1, shape: 'ogee', fill: [0.58, 0.76], z: 1});
  addWindow(builder, {width: 2, height: 3.6, shape: 'ogee', glass: LIT_GLASS, frame: trim, z: 0.3});
  builder.addFeature(() => {
    builder.addPanel(accent, {width: PORCH_WIDTH - 0.7, height: 1.1, y: frameHeight - 1.5, z: 1.7});
    builder.mirrorX(() => builder.addPanel(accent, {width: 0.8, height: frameHeight - 2.4, x: PORCH_WIDTH / 2 - 0.75, y: 0.6, z: 1.7}));
  });
  builder.addTrim(() =>
    builder.repeatAlong({length: PORCH_WIDTH - 1, count: 7, y: frameHeight - 0.95, z: 1.7}, () => builder.addShape(trim, {outline: createStar(0.38, 0.2, 4), layer: 2})),
  );
}

const PORCHES: Record<Porch, (builder: Builder, hall: CivicMass) => void> = {portico: addColumnedPorch, arcade: addArcadedPorch, frontispiece: addFrontispiece, iwan: addIwanPorch};

/** The design's entrance, in the middle of the front of `hall`. */
export function addPorch(builder: Builder, hall: CivicMass): void {
  builder.addAtPose({z: hall.depth / 2}, () => PORCHES[hall.porch](builder, hall));
}
