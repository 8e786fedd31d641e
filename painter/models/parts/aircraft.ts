import {type Builder, listPoints, type Point3, type Pose, type Surface} from '@veduta/painter/models/kit';
import {DARK_IRON, DARK_OPENING, LIT_GLASS} from '@veduta/painter/models/parts/surfaces';

const AIRFRAME: Surface = {color: 0xf4f6f8, material: 'gloss'};
const WING: Surface = {color: 0xc8d0da, material: 'gloss'};
const LIVERY_COLORS = [0xd83c3c, 0x2860b8, 0x18988c, 0xf09020, 0x24305c];
/** `[x, y, radius]` from the tail to the nose. */
const FUSELAGE_SECTIONS = listPoints([-6.5, 2.05, 0.12], [-5, 1.85, 0.5], [-3.2, 1.6, 0.8], [4.2, 1.6, 0.8], [5.3, 1.53, 0.66], [6.1, 1.38, 0.36], [6.5, 1.32, 0.05]);
const WING_PLAN = listPoints([1.9, 0.5], [-1.4, 6], [-2.1, 6], [-0.9, 2], [-0.9, 0.5]);
const TAILPLANE_PLAN = listPoints([-4.8, 0.2], [-6.2, 2.3], [-6.7, 2.3], [-6.2, 0.1]);
const FIN_OUTLINE = listPoints([-6, 2.1], [-3.7, 2.2], [-5.9, 4.7], [-6.7, 4.7]);
const WINGLET_OUTLINE = listPoints([-2.1, 0], [-1.4, 0], [-2.1, 0.8], [-2.4, 0.8]);
const WHEEL_POSITIONS = listPoints([4.6, 0], [-0.5, -1.1], [-0.5, 1.1]);

export const AIRLINER_SIZE = {radius: 6.5, height: 4.7};

/** A twin-engined jet that faces +x, in a livery that its seed picks. */
export function addAirliner(builder: Builder, options: Pose & {isFlying?: boolean} = {}): void {
  const livery: Surface = {color: builder.random.pickItem(LIVERY_COLORS), material: 'gloss'};
  builder.addAtPose(options, () => {
    builder.addTube(AIRFRAME, {path: FUSELAGE_SECTIONS.map(([x, y]): Point3 => [x, y, 0]), radii: FUSELAGE_SECTIONS.map(([, , radius]) => radius)});
    builder.addExtrusion(livery, {outline: FIN_OUTLINE, depth: 0.2});
    builder.addSphere(DARK_OPENING, {radius: 0.5, x: 5.25, y: 1.75});
    builder.mirrorZ(() => {
      builder.addPrism(WING, {plan: WING_PLAN, height: 0.2, y: 1.15});
      builder.addPrism(WING, {plan: TAILPLANE_PLAN, height: 0.14, y: 2});
      builder.addExtrusion(livery, {outline: WINGLET_OUTLINE, depth: 0.1, y: 1.3, z: 5.95});
      builder.addTube(livery, {path: listPoints([0.4, 0.8, 2.2], [1.2, 0.75, 2.2], [2.2, 0.75, 2.2]), radii: [0.22, 0.46, 0.44]});
      builder.addPanel(livery, {width: 7.4, height: 0.2, x: 0.5, y: 1.35, z: 0.8});
      builder.addFeature(() => builder.repeatAlong({length: 7.2, spacing: 0.48, x: 0.5, y: 1.7, z: 0.79}, () => builder.addPanel(LIT_GLASS, {width: 0.22, height: 0.24})));
    });
    if (!options.isFlying) builder.repeatAt(WHEEL_POSITIONS, () => builder.addCylinder(DARK_IRON, {radius: 0.26, topRadius: 0.06, height: 1.2, sides: 6}));
  });
}
