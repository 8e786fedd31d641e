import {type Builder, type Color, type Pose, shadeSurface, type Surface} from '@veduta/painter/models/kit';
import {TIMBER} from '@veduta/painter/models/parts/surfaces';

export const PRODUCE_COLORS: readonly Color[] = [0xe5483c, 0xf6a030, 0x7cb444, 0xf6d44e, 0x9858a8];

/** A shallow crate, 0.6 wide, heaped with one kind of fruit. */
export function addProduceCrate(builder: Builder, pose: Pose): void {
  const {random} = builder;
  const fruit: Surface = {color: random.pickItem(PRODUCE_COLORS), material: 'gloss'};
  const addFruit = (): void => builder.addSphere(shadeSurface(fruit, random.nextBetween(0.85, 1.1)), {radius: 0.08, subdivision: 0, y: random.nextBetween(0.14, 0.19)});
  builder.addAtPose(pose, () => {
    builder.addBox(shadeSurface(TIMBER, 1.2), {width: 0.6, height: 0.14, depth: 0.48});
    for (const z of [-0.14, 0, 0.14]) builder.repeatAlong({length: 0.54, count: 4, z}, addFruit);
  });
}
