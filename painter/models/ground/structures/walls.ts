import type {StructureOptions} from '@veduta/painter/models/ground/structures/structure';
import {type Builder, createArch, createRectangle, listPoints, shadeSurface, type Surface} from '@veduta/painter/models/kit';

const STEP_RISE = 0.5;

/** A flight that descends towards +z between two low walls. */
export function buildStairs(builder: Builder, {width, height, depth, color}: StructureOptions): void {
  const stone: Surface = {color, material: 'stone'};
  const stepCount = Math.round(height / STEP_RISE);
  const tread = depth / stepCount;
  for (let step = 0; step < stepCount; step++) {
    builder.addBox(stone, {z: (step + 0.5) * tread - depth / 2, width, height: height * (1 - step / stepCount) + 0.03, depth: tread});
  }
  const outline = listPoints([-depth / 2, 0], [depth / 2, 0], [depth / 2, height + 0.6], [-depth / 2, 0.9]);
  builder.mirrorX(() => builder.addExtrusion(shadeSurface(stone, 0.93), {outline, depth: 0.4, x: width / 2, yaw: 90}));
}

/** The mouth of a road tunnel, facing +z. Its body hides the vehicles that enter it. */
export function buildTunnel(builder: Builder, {width, height, depth, color}: StructureOptions): void {
  const masonry: Surface = {color, material: 'masonry'};
  const dressing = shadeSurface({color, material: 'stone'}, 1.15);
  builder.addBox(masonry, {width, height, depth});
  builder.addBox(dressing, {y: height, z: depth / 2 - 0.3, width: width + 0.4, height: 0.5, depth: 1});
  builder.addShape(dressing, {outline: createArch({width: width - 0.8, height: height - 0.2}), z: depth / 2});
  builder.addShape({color: 0x242430, material: 'plaster'}, {outline: createArch({width: width - 1.6, height: height - 0.6}), z: depth / 2, layer: 2});
}

/** A crenellated town wall along x. */
export function buildTownWall(builder: Builder, {width, height, depth, color}: StructureOptions): void {
  const masonry: Surface = {color, material: 'masonry'};
  builder.addBox(masonry, {width, height, depth});
  builder.repeatAlong({length: width, spacing: 1.4, y: height, z: depth / 2 - 0.25}, bay => builder.addBox(masonry, {width: bay.width * 0.55, height: 0.75, depth: 0.5}));
}

export function buildWallTower(builder: Builder, {width, height, depth, color}: StructureOptions): void {
  const masonry: Surface = {color, material: 'masonry'};
  const batter = 0.3;
  const top = createRectangle(width - 2 * batter, depth - 2 * batter);
  builder.addLoft(masonry, {plan: createRectangle(width, depth), rings: listPoints([0, 0], [height - 0.8, batter], [height - 0.6, 0.1], [height, 0.1])});
  builder.repeatAt(createRectangle(width - 1, depth - 1), () => builder.addBox(masonry, {y: height, width: 0.8, height: 0.85, depth: 0.8}));
  builder.addFeature(() =>
    builder.forEachFacade(top, () => builder.addPanel({color: 0x3a3038, material: 'window', emission: 0.7}, {y: height - 2.5, z: 0.12, width: 0.45, height: 1.1})),
  );
  builder.addLight({y: 1.5, x: width * 0.7, z: depth * 0.9, radius: 6, intensity: 1.6});
}

/** A post-and-rail fence around a rectangle. */
export function buildFence(builder: Builder, {width, height, depth, color}: StructureOptions): void {
  const timber: Surface = {color, material: 'wood'};
  function addSide(length: number, distance: number): void {
    builder.repeatAlong({length, spacing: 2.2, includesEnds: true, z: distance}, () => builder.addBox(timber, {width: 0.22, height, depth: 0.22}));
    for (const fraction of [0.42, 0.8]) builder.addBeam(timber, {from: [-length / 2, height * fraction, distance], to: [length / 2, height * fraction, distance], thickness: 0.14});
  }
  builder.mirrorZ(() => addSide(width, depth / 2));
  builder.addAtPose({yaw: 90}, () => builder.mirrorZ(() => addSide(depth, width / 2)));
}
