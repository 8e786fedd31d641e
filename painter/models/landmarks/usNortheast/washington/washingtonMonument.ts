import {type Builder, createRectangle, interpolate, type Landmark, liftPlan, listPoints, sampleRange, shadeSurface, type Surface, toDegrees} from '@veduta/painter/models/kit';
import {addFlagpole, addPortal, addUplights, addWindow, DARK_OPENING, FLAGSTONES, LAWN, UNITED_STATES_FLAG} from '@veduta/painter/models/parts';

/** The marble changes shade a little under a third of the way up. */
const LOWER_MARBLE: Surface = {color: 0xfaf6ec, material: 'stone'};
const UPPER_MARBLE: Surface = {color: 0xf4ecdc, material: 'stone'};

const SHAFT = {baseWidth: 7, topWidth: 4.5, height: 59};
const PYRAMIDION_HEIGHT = 6.6;
const COURSE_COUNT = 30;
const LOWER_COURSE_COUNT = 9;
const PLAZA_RADIUS = 9.6;

function getCourseMarble(course: number): Surface {
  return shadeSurface(course < LOWER_COURSE_COUNT ? LOWER_MARBLE : UPPER_MARBLE, course % 2 === 0 ? 1 : 0.98);
}

function addShaft(builder: Builder): void {
  const sections = sampleRange(COURSE_COUNT + 1, fraction => {
    const width = interpolate(SHAFT.baseWidth, SHAFT.topWidth, fraction);
    return liftPlan(createRectangle(width, width), fraction * SHAFT.height);
  });
  builder.addSkin(getCourseMarble, {sections});
  addPortal(builder, LOWER_MARBLE, {width: 1.8, height: 2.6, shape: 'flat', y: 0.7, z: SHAFT.baseWidth / 2 - 0.05});
}

function addPyramidion(builder: Builder): void {
  const plan = createRectangle(SHAFT.topWidth, SHAFT.topWidth);
  builder.addLoft(UPPER_MARBLE, {plan, rings: listPoints([0, 0], [PYRAMIDION_HEIGHT, SHAFT.topWidth / 2])});
  builder.forEachFacade(plan, () =>
    builder.addAtPose({pitch: -toDegrees(Math.atan2(SHAFT.topWidth / 2, PYRAMIDION_HEIGHT))}, () =>
      builder.mirrorX(() => {
        addWindow(builder, {width: 0.6, height: 0.45, glass: DARK_OPENING, x: 0.65, y: 0.6});
        builder.addBeacon({radius: 0.16, x: 0.55, y: 2});
      }),
    ),
  );
}

function addFlagCircle(builder: Builder): void {
  builder.addCylinder(LAWN, {radius: PLAZA_RADIUS + 2, topRadius: PLAZA_RADIUS, height: 0.6});
  builder.addCylinder(FLAGSTONES, {radius: PLAZA_RADIUS, height: 0.66});
  builder.addCylinder(shadeSurface(FLAGSTONES, 1.08), {radius: PLAZA_RADIUS - 3, height: 0.72});
  builder.repeatAround({count: 14, radius: PLAZA_RADIUS - 0.5, y: 0.6}, () => addFlagpole(builder, {height: 5, flagWidth: 2, pattern: UNITED_STATES_FLAG}));
}

export const washingtonMonument: Landmark = {
  site: 'ground',
  apron: 'garden',
  floodlight: 0xfff0dc,
  maxHiddenFraction: 0.1,
  build(builder) {
    addFlagCircle(builder);
    addShaft(builder);
    builder.addAtPose({y: SHAFT.height}, () => addPyramidion(builder));
    addUplights(builder, {plan: createRectangle(SHAFT.baseWidth, SHAFT.baseWidth)});
  },
};
