import {type Builder, createEllipse, createStar, type Landmark, listPoints, mirrorPolygon, type Surface} from '@veduta/painter/models/kit';
import {addFinial, addPodium, addThaiHall, GOLD, MARBLE, THAI_GREEN_TILE, THAI_ORANGE_TILE} from '@veduta/painter/models/parts';

const RED_TEAK: Surface = {color: 0xd8302c, material: 'wood', floodlight: 0xffe0c0};

const HEIGHT = 31;
const FOOT_X = 5.2;
const TOP_X = 2.7;
/** The right half of the carved crossbar, with a central crest and an upturned end. */
const CROSSBAR_OUTLINE = listPoints([0, 0], [4.4, 0], [5.4, 0.7], [5.8, 2.4], [4.8, 1.4], [3.8, 1.3], [3.2, 1.9], [2.4, 1.4], [1.7, 2.2], [1, 1.9], [0, 3.4]);

function addSwing(builder: Builder): void {
  addPodium(builder, MARBLE, {plan: createEllipse(14, 8, 20), height: 1});
  builder.mirrorX(() => {
    builder.addTube(RED_TEAK, {path: listPoints([FOOT_X, 1, 0], [TOP_X, HEIGHT, 0]), radii: [0.75, 0.52]});
    builder.mirrorZ(() => {
      builder.addTube(RED_TEAK, {path: listPoints([FOOT_X, 1, 1.6], [FOOT_X - 0.75, 10, 0.8]), radius: 0.42});
      addFinial(builder, RED_TEAK, {height: 2.2, x: FOOT_X - 0.75, y: 10, z: 0.8});
    });
    for (const y of [4, 8]) builder.addBox(RED_TEAK, {width: 0.6, height: 0.5, depth: 3.4, x: FOOT_X - y * 0.07, y});
    builder.addExtrusion(RED_TEAK, {outline: listPoints([0, -3], [0.8, -1.2], [1.8, 0], [-1.6, 0], [-0.6, -1]), depth: 0.4, x: TOP_X + 0.1, y: HEIGHT - 0.4});
    builder.addLight({radius: 18, x: 3, y: 6, z: 4});
  });
  builder.addBox(RED_TEAK, {width: 8.6, height: 0.7, depth: 0.7, y: HEIGHT - 4});
  builder.addExtrusion(RED_TEAK, {outline: mirrorPolygon(CROSSBAR_OUTLINE), depth: 0.9, y: HEIGHT - 0.5});
  builder.addFeature(() => builder.repeatAlong({length: 8, count: 7, y: HEIGHT + 0.2, z: 0.45}, () => builder.addShape(GOLD, {outline: createStar(0.42, 0.2, 4)})));
}

/** The swing stands before the hall of Wat Suthat. */
export const giantSwing: Landmark = {
  site: 'ground',
  apron: 'plaza',
  maxHiddenFraction: 0.12,
  yaws: [0],
  build(builder) {
    builder.addAtPose({z: 5.5}, () => addSwing(builder));
    addThaiHall(builder, THAI_ORANGE_TILE, {width: 8.4, depth: 16, wallHeight: 4.4, border: THAI_GREEN_TILE, z: -5.5, yaw: 90});
  },
};
