import type {Centrepiece} from '@veduta/painter/models/houses/houseKit';
import {createGardenCentrepiece, type Finishes, type Palette} from '@veduta/painter/models/houses/parts';
import {type Builder, createRectangle, listPoints, type Pose, sampleRange, scalePolygon} from '@veduta/painter/models/kit';
import {addDome, addPodium, addStairs, addUplights, type DomeShape} from '@veduta/painter/models/parts';

const TERRACE_HEIGHT = 3;

/** A stupa on stepped terraces, with a small one at each corner. In `palette`, the roof is the dome and the accent the spire. */
export function createStupa(palette: Palette, shape: DomeShape): Centrepiece {
  return createGardenCentrepiece(palette, (builder, finishes) => buildStupa(builder, finishes, shape), 'buddhist');
}

/** The dome, relic box and ringed spire of a stupa, about 3.4 times as high as its `radius`. */
export function addStupaBody(builder: Builder, {roof, trim, accent}: Finishes, options: Pose & {radius: number; shape: DomeShape}): void {
  const {radius, shape} = options;
  const domeTop = radius * (shape === 'bell' ? 1.45 : 1.15);
  const rings = sampleRange(7, fraction => listPoints([0.25 - fraction * 0.19, fraction * 1.1], [0.17 - fraction * 0.13, fraction * 1.1 + 0.17])).flat();
  builder.addAtPose(options, () => {
    builder.addCylinder(trim, {radius: radius * 1.1, topRadius: radius * 1.04, height: radius * 0.2});
    addDome(builder, roof, {radius, shape, y: radius * 0.2});
    builder.addBox(accent, {width: radius * 0.5, height: radius * 0.4, depth: radius * 0.5, y: domeTop - radius * 0.1});
    builder.addLathe(accent, {profile: scalePolygon([...rings, [0, 1.75]], radius), y: domeTop + radius * 0.3});
  });
}

function buildStupa(builder: Builder, finishes: Finishes, shape: DomeShape): void {
  const {random} = builder;
  const radius = random.nextBetween(5.4, 7.2);
  const width = radius * 2 + 5;
  const plan = createRectangle(width, width, random.pickItem([0, 2]));
  addPodium(builder, finishes.wall, {plan, height: TERRACE_HEIGHT, stepCount: random.nextInteger(2, 3), treadDepth: 1.1});
  builder.repeatAround({count: 4, radius: width / 2}, () => addStairs(builder, finishes.trim, {width: 3, height: TERRACE_HEIGHT, depth: 3.8}));
  addStupaBody(builder, finishes, {radius, shape, y: TERRACE_HEIGHT});
  const cornerRadius = random.nextBetween(1.2, 1.8);
  builder.repeatAt(createRectangle(width - 4.4, width - 4.4), () => addStupaBody(builder, finishes, {radius: cornerRadius, shape, y: TERRACE_HEIGHT}));
  addUplights(builder, {plan});
}
