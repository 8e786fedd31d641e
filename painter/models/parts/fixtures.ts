import {type Builder, type Color, type FlagPattern, liftPlan, listPoints, type Point3, type Pose, sampleRange, shadeSurface, type Surface} from '@veduta/painter/models/kit';
import {addShrub} from '@veduta/painter/models/nature/planting';
import {FLAG_ASPECT_RATIO} from '@veduta/painter/models/parts/flagCharges';
import {addNearShopfront} from '@veduta/painter/models/parts/shopfronts/nearShopfront';
import {DARK_IRON, GOLD, LIT_GLASS, WHITE_PAINT} from '@veduta/painter/models/parts/surfaces';

const CHIMNEY_POT: Surface = {color: 0xd8693e, material: 'plaster'};
const CANVAS_WHITE: Color = 0xfff8ec;
const SHOP_LIGHT: Color = 0xffb060;

export function addFlagpole(builder: Builder, options: Pose & {height: number; pattern: FlagPattern; flagWidth?: number}): void {
  const {height, pattern, flagWidth = 1.4 + height * 0.2} = options;
  builder.addFeature(() =>
    builder.addAtPose(options, () => {
      builder.addCylinder(WHITE_PAINT, {radius: 0.06 + height * 0.005, height});
      builder.addSphere(GOLD, {radius: 0.17, y: height});
      builder.addFlag({width: flagWidth, height: flagWidth * FLAG_ASPECT_RATIO, pattern, y: height - 0.2});
    }),
  );
}

/** A stack with a row of pots along z, and a smoke anchor. */
export function addChimney(builder: Builder, surface: Surface, options: Pose & {height: number; width?: number; potCount?: number}): void {
  const {height, width = 0.65, potCount = 1} = options;
  const depth = Math.max(width, potCount * 0.48);
  builder.addAtPose(options, () => {
    builder.addBox(surface, {width, height, depth});
    builder.addSmoke({y: height + 0.5});
    builder.addTrim(() => builder.addBox(shadeSurface(surface, 1.1), {width: width + 0.16, height: 0.12, depth: depth + 0.16, y: height}));
    if (potCount === 0) return;
    const addPot = (): void => builder.addCylinder(CHIMNEY_POT, {radius: 0.16, topRadius: 0.13, height: 0.6});
    builder.addFeature(() => builder.repeatAlong({length: depth, spacing: depth / potCount, y: height, yaw: 90}, addPot));
  });
}

/** A striped canopy that hangs from a wall at its pose, and the light beneath it. */
export function addAwning(builder: Builder, options: Pose & {width: number; color: Color}): void {
  const {width, color} = options;
  builder.addFeature(() =>
    builder.addAtPose(options, () => {
      const stripeCount = 2 * builder.countBays(width, 0.95) + 1;
      const sections = listPoints([0, 0.1], [-0.55, 1.2], [-0.78, 1.2]).map(([y, z]) => sampleRange(stripeCount + 1, (fraction): Point3 => [(fraction - 0.5) * width, y, z]));
      builder.addSkin((_row, stripe) => ({color: stripe % 2 === 0 ? color : CANVAS_WHITE, material: 'neon', emission: 0.06}), {sections, isOpen: true});
      builder.addLight({radius: 5, color: SHOP_LIGHT, intensity: 1.8, y: -0.95, z: 1.7});
    }),
  );
}

/** A painted ground-floor front, 2.1 high, with lit display windows. Near the camera, the scene's neighborhood styles it instead. */
export function addShopfront(builder: Builder, options: Pose & {width: number; color: Color; hasAwning?: boolean}): void {
  const {width, color, hasAwning = true} = options;
  function addSimpleFront(): void {
    builder.addBox({color, material: 'plaster'}, {width, height: 2.05, depth: 0.2});
    builder.repeatAlong({length: width, spacing: 1.6}, bay => builder.addPanel(LIT_GLASS, {width: bay.width - 0.4, height: 1.3, y: 0.35, z: 0.1}));
    if (hasAwning) addAwning(builder, {width, color, y: 2.15});
  }
  builder.addFeature(() => builder.addAtPose(options, () => builder.addByDetail('fine', {detailed: () => addNearShopfront(builder, width), simple: addSimpleFront})));
}

/** A slab of `surface` with a railing, projecting from a wall at its pose. */
export function addBalcony(builder: Builder, surface: Surface, options: Pose & {width: number; depth?: number; railing?: Surface}): void {
  const {width, depth = 0.45, railing = DARK_IRON} = options;
  const railHeight = 0.58;
  const handrail = listPoints([-width / 2, 0], [-width / 2, depth], [width / 2, depth], [width / 2, 0]);
  builder.addAtPose(options, () => {
    builder.addFeature(() => {
      builder.addBox(surface, {width, height: 0.13, depth, y: -0.1, z: depth / 2});
      // A flat rail is not thickened, so it stays a fine line in coarse styles.
      builder.addPanel(railing, {width, height: 0.08, y: railHeight - 0.04, z: depth - 0.03});
    });
    builder.addTrim(() => {
      builder.addWire(railing, {path: liftPlan(handrail, railHeight), thickness: 0.07});
      builder.repeatAlong({length: width, spacing: 0.26, includesEnds: true, z: depth - 0.03}, () => builder.addPanel(railing, {width: 0.055, height: railHeight}));
    });
  });
}

const WINDOW_BOX_FLOWERS: readonly Color[] = [0xe8485a, 0xf27ba0, 0xe8485a, 0xf6c23e];
const WINDOW_BOX_LEAVES: Surface = {color: 0x5fa63e, material: 'foliage'};

/** Flowers on a window sill. */
export function addWindowBox(builder: Builder, pose: Pose): void {
  builder.addTrim(() => {
    const flowers: Surface = {color: builder.random.pickItem(WINDOW_BOX_FLOWERS), material: 'foliage'};
    builder.addAtPose(pose, () =>
      builder.addByDetail('fine', {
        detailed() {
          builder.addBox(CHIMNEY_POT, {width: 0.84, height: 0.16, depth: 0.2, y: -0.2, z: 0.18});
          builder.mirrorX(() => addShrub(builder, {radius: 0.19, flowerColor: flowers.color, x: 0.21, z: 0.2, scale: [1.3, 0.9, 1]}));
        },
        simple: () => builder.repeatAlong({length: 0.84, count: 3}, ({index}) => builder.addSphere(index === 1 ? WINDOW_BOX_LEAVES : flowers, {radius: 0.2, z: 0.18})),
      }),
    );
  });
}
