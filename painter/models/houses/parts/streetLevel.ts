import type {House} from '@veduta/painter/models/houses/parts/mass';
import {type Builder, type Facade, listPoints, shadeSurface, type Surface} from '@veduta/painter/models/kit';
import {addIvy, addPottedShrub, FLOWER_COLORS} from '@veduta/painter/models/nature/planting';
import {addWallLantern, GOLD, GRANITE} from '@veduta/painter/models/parts';

const ZINC: Surface = {color: 0x6c7484, material: 'plaster'};
/** The chance that a wall has ivy. */
const IVY_PROBABILITIES = {leafy: 0.7, elsewhere: 0.1};
const MAX_IVY_HEIGHT = 5.5;

/** The panels, knob, step and porch light of a door that stands on the origin. */
export function addDoorFurniture(builder: Builder, paint: Surface): void {
  builder.mirrorX(() => {
    for (const [y, height] of listPoints([0.2, 0.45], [0.82, 0.55])) builder.addPanel(shadeSurface(paint, 0.75), {width: 0.27, height, x: 0.2, y, layer: 3});
  });
  builder.addSphere(GOLD, {radius: 0.04, x: 0.38, y: 0.75, z: 0.1});
  builder.addBox(GRANITE, {width: 1.3, height: 0.12, depth: 0.45, z: 0.22});
  addWallLantern(builder, {x: 0.78, y: 1.55, scale: 0.5});
  addPottedShrub(builder, {flowerColor: builder.random.pickItem(FLOWER_COLORS), x: -0.9, z: 0.35});
}

function addDrainpipe(builder: Builder, x: number, height: number): void {
  builder.addCylinder(ZINC, {radius: 0.05, height: height - 0.3, sides: 6, x, z: 0.09});
  builder.addCylinder(ZINC, {radius: 0.05, topRadius: 0.13, height: 0.2, sides: 6, x, y: height - 0.45, z: 0.11});
}

/** Ivy on some walls, and near the camera a plinth and a drainpipe. */
export function addStreetWallFittings(builder: Builder, {wall, height, hasShop}: House, {width, index}: Facade): void {
  const {random, environment} = builder;
  const hasIvy = !environment.isArid && random.nextBoolean(IVY_PROBABILITIES[environment.character === 'leafy' ? 'leafy' : 'elsewhere']);
  if (hasIvy) addIvy(builder, {width: 1.4, height: Math.min(MAX_IVY_HEIGHT, height - 0.6), x: random.pickItem([-1, 1]) * (width / 2 - 0.7)});
  builder.addFineDetail(() => {
    if (index === 0) addDrainpipe(builder, 0.12 - width / 2, height);
    if (!hasShop) builder.addBox(shadeSurface(wall, 0.78), {width: width + 0.1, height: 0.14, depth: 0.12});
  });
}
