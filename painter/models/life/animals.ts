import {type Builder, listPoints, type Surface} from '@veduta/painter/models/kit';
import {CREAM, createFabric} from '@veduta/painter/models/life/palette';
import {addAnimal} from '@veduta/painter/models/parts';

const DARK_HIDE = createFabric(0x38302e);

export function addCow(builder: Builder): void {
  const patch = builder.random.pickItem([DARK_HIDE, createFabric(0x9a5a34)]);
  function addPatches(): void {
    builder.addSphere(patch, {radius: 2.5, x: 0.8, y: -1.9, z: 1.6});
    builder.addSphere(patch, {radius: 2.5, x: -0.9, y: -2, z: -2.8});
  }
  addAnimal(builder, createFabric(CREAM), {species: 'cattle', height: 1.45, extremities: patch, addToBack: addPatches, yaw: 90});
}

export function addSheep(builder: Builder): void {
  addAnimal(builder, createFabric(0xf4eee0), {species: 'sheep', height: 1, extremities: DARK_HIDE, yaw: 90});
}

export function addHorse(builder: Builder): void {
  const {random} = builder;
  const coat = createFabric(random.pickItem([0x9a5a34, 0x6a4028, 0xe4dcd0]));
  addAnimal(builder, coat, {species: 'horse', height: 1.7, stance: random.pickItem(['standing', 'walking']), hair: DARK_HIDE, yaw: 90});
}

/** A gull in flight, centred on the origin. */
export function addBird(builder: Builder): void {
  const plumage: Surface = {color: 0xffffff, material: 'paper'};
  const wristHeight = builder.random.nextBetween(0.25, 0.55);
  const wrist = listPoints([0.32, wristHeight, 0.7], [-0.14, wristHeight, 0.7]);
  builder.addTube(plumage, {path: listPoints([-0.65, 0, 0], [0, 0, 0], [0.4, 0.05, 0], [0.65, 0.02, 0]), radii: [0.04, 0.17, 0.12, 0.02]});
  builder.mirrorZ(() => {
    builder.addFace(plumage, listPoints([-0.2, 0, 0], [0.25, 0, 0], ...wrist));
    builder.addFace({...plumage, color: 0xb8c0cc}, [...wrist, [-0.25, wristHeight - 0.15, 1.5]]);
  });
}
