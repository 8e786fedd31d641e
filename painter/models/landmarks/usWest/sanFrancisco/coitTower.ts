import {type Builder, createCircle, createRectangle, createStar, type Landmark, liftPlan, scalePolygon, type Surface} from '@veduta/painter/models/kit';
import {addArcade, addBlock, addPortal, addUplights, addWindow, DARK_OPENING, LIT_GLASS} from '@veduta/painter/models/parts';

const CREAM_CONCRETE: Surface = {color: 0xf2e8d4, material: 'concrete'};

const SHAFT = {radius: 2.7, top: 17};
const LOGGIA_HEIGHT = 4.2;
const FLUTE_COUNT = 16;

function addBase(builder: Builder): void {
  addBlock(builder, CREAM_CONCRETE, {plan: createRectangle(8, 8, 1), height: 2.4, windows: {spacing: 2}});
  builder.addPrism(CREAM_CONCRETE, {plan: createRectangle(6.6, 6.6, 1.2), height: 3.6});
  addPortal(builder, CREAM_CONCRETE, {width: 2, height: 2.3, shape: 'flat', z: 4});
}

function addFlutedShaft(builder: Builder): void {
  const plan = createStar(SHAFT.radius, SHAFT.radius - 0.24, FLUTE_COUNT);
  builder.addSkin(CREAM_CONCRETE, {sections: [liftPlan(scalePolygon(plan, 1.06), 3), liftPlan(plan, SHAFT.top)], creaseAngle: 0});
}

/** A ring of tall arches, under a narrower crown that is open to the sky. */
function addLoggia(builder: Builder): void {
  const plan = createCircle(SHAFT.radius + 0.15, 8);
  builder.addPrism(CREAM_CONCRETE, {plan, height: LOGGIA_HEIGHT});
  builder.forEachFacade(plan, () => {
    addWindow(builder, {width: 1.15, height: 2.4, shape: 'round', glass: LIT_GLASS, frame: CREAM_CONCRETE, y: 0.4});
    builder.repeatAlong({length: 1.4, count: 3}, () => addWindow(builder, {width: 0.24, height: 0.55, glass: DARK_OPENING, y: 3.25}));
  });
  builder.forEachEdge(createCircle(SHAFT.radius - 0.5, 8), ({width}) =>
    addArcade(builder, CREAM_CONCRETE, {length: width + 0.15, height: 2, depth: 0.4, count: 1, fill: [0.5, 0.75], y: LOGGIA_HEIGHT}),
  );
}

export const coitTower: Landmark = {
  site: 'hilltop',
  hill: {height: 7, radius: 13, summitRadius: 5.4, cover: 'forest'},
  floodlight: 0xffe4b8,
  build(builder) {
    addBase(builder);
    addFlutedShaft(builder);
    builder.addAtPose({y: SHAFT.top}, () => addLoggia(builder));
    addUplights(builder, {plan: createRectangle(6, 6), y: 3});
  },
};
