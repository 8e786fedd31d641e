import {type House, type Mass, STOREY_HEIGHT} from '@veduta/painter/models/houses/parts/mass';
import {addBeamEnds} from '@veduta/painter/models/houses/parts/wallFittings';
import {type Builder, createRectangle, listPoints, mirrorPolygon, movePolygon, type Pose, shadeSurface, type Surface} from '@veduta/painter/models/kit';
import {addBalcony, addWindow, DARK_IRON} from '@veduta/painter/models/parts';

const BAY_PROJECTION = 0.75;
const POST_BRACKET = mirrorPolygon(listPoints([0.08, -0.6], [0.24, -0.24], [0.62, -0.08], [0.62, 0]));

/** A ribbed roof that slopes down from a wall at its pose. */
export function addLeanToRoof(builder: Builder, surface: Surface, options: Pose & {width: number; depth: number}): void {
  const {width, depth} = options;
  const drop = depth * 0.3;
  builder.addAtPose(options, () => {
    builder.addExtrusion(surface, {outline: listPoints([0, 0], [depth, -drop], [depth, -drop - 0.14], [0, -0.14]), depth: width, yaw: -90});
    const addRib = (): void => builder.addBeam(shadeSurface(surface, 1.1), {from: [0, 0, 0], to: [0, -drop, depth], thickness: 0.12});
    builder.addTrim(() => builder.repeatAlong({length: width, spacing: 0.65}, addRib));
  });
}

/** A roofed gallery of posts and railings across the front of a house, on its lowest `levelCount` storeys. */
export function addVeranda(builder: Builder, house: House, {depth, levelCount = 1, posts = house.trim}: {depth: number; levelCount?: number; posts?: Surface}): void {
  const length = house.width - 0.3;
  const height = levelCount * STOREY_HEIGHT + 0.05;
  builder.addAtPose({z: house.depth / 2}, () => {
    addLeanToRoof(builder, house.roof, {width: house.width + 0.2, depth: depth + 0.1, y: height + depth * 0.3 + 0.1});
    for (let level = house.hasShop ? 1 : 0; level < levelCount; level++) {
      addBalcony(builder, posts, {width: length, depth: depth - 0.1, railing: posts, y: level * STOREY_HEIGHT + 0.15});
    }
    builder.repeatAlong({length, spacing: 1.8, includesEnds: true, z: depth - 0.15}, ({index, count}) => {
      builder.addBeam(posts, {from: [0, 0, 0], to: [0, height, 0], thickness: 0.17});
      if (index === 0 || index === count - 1) return;
      builder.addTrim(() => {
        for (let level = 1; level <= levelCount; level++) builder.addShape(posts, {outline: POST_BRACKET, y: level * STOREY_HEIGHT});
      });
    });
  });
}

/** A canted bay up the front of a house, on its lowest `storeyCount` storeys. Over a shop it starts on the first floor. */
export function addBayWindow(builder: Builder, house: House, {x, width, storeyCount}: {x: number; width: number; storeyCount: number}): void {
  const {wall, trim, roof, hasShop} = house;
  const firstStorey = hasShop ? 1 : 0;
  if (storeyCount <= firstStorey) return;
  const plan = mirrorPolygon(listPoints([width / 2 - 0.55, BAY_PROJECTION], [width / 2, 0]));
  const top = storeyCount * STOREY_HEIGHT;
  builder.addAtPose({x, z: house.depth / 2}, () => {
    for (let storey = firstStorey; storey < storeyCount; storey++) {
      builder.addAtPose({y: storey * STOREY_HEIGHT}, () => {
        builder.addPrism(wall, {plan, height: 0.65});
        builder.addPrism(trim, {plan, height: STOREY_HEIGHT - 0.65, y: 0.65});
        builder.forEachFacade(plan, facade => addWindow(builder, {width: facade.width - 0.3, height: 1.05, y: 0.8}));
      });
    }
    builder.addLoft(roof, {plan, rings: listPoints([top, -0.14], [top + 0.1, -0.14], [top + 0.4, 0.25])});
  });
}

/** An enclosed timber balcony with latticed lights, on a wall at its pose: a mashrabiya, a cumba or an Alpine oriel. */
export function addOriel(builder: Builder, surface: Surface, options: Pose & {width: number; roof?: Surface}): void {
  const {width, roof = surface} = options;
  const plan = movePolygon(createRectangle(width, 0.9), 0, 0.2);
  builder.addFeature(() =>
    builder.addAtPose(options, () => {
      builder.addLoft(surface, {plan, rings: listPoints([0, 0.35], [0.35, 0], [2, 0])});
      builder.addLoft(roof, {plan, rings: listPoints([2, -0.18], [2.08, -0.18], [2.45, 0.35])});
      builder.forEachFacade(plan, facade => {
        addWindow(builder, {width: facade.width - 0.3, height: 0.85, y: 0.95});
        builder.addTrim(() => builder.repeatAlong({length: facade.width - 0.3, spacing: 0.36}, () => builder.addPanel(surface, {width: 0.1, height: 0.85, layer: 3, y: 0.95})));
      });
    }),
  );
}

/** Iron landings and ladders up the front of a house. */
export function addFireEscape(builder: Builder, {storeys, depth}: House): void {
  for (let storey = 1; storey < storeys; storey++) {
    builder.addAtPose({y: storey * STOREY_HEIGHT + 0.5, z: depth / 2}, () => {
      addBalcony(builder, DARK_IRON, {width: 2.8, depth: 0.65});
      if (storey < storeys - 1) builder.addTrim(() => builder.addBeam(DARK_IRON, {from: [-0.9, 0, 0.4], to: [0.9, STOREY_HEIGHT, 0.4], thickness: 0.1, depth: 0.36}));
    });
  }
}

/** A deep cornice on brackets, along the top of a flat-roofed front. */
export function addBracketedCornice(builder: Builder, surface: Surface, {width, depth, height}: Mass): void {
  builder.addAtPose({y: height, z: depth / 2}, () => {
    builder.addExtrusion(surface, {outline: listPoints([-0.35, 0], [0.08, 0], [0.08, 0.5], [0.5, 0.62], [0.5, 0.82], [-0.35, 0.82]), depth: width + 0.12, yaw: -90});
    addBeamEnds(builder, shadeSurface(surface, 0.8), {length: width, projection: 0.4, y: 0.3});
  });
}
