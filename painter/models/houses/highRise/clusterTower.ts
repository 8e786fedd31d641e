import {officeTower} from '@veduta/painter/models/houses/highRise/officeTower';
import {addLobby, addMast, LOBBY_HEIGHT} from '@veduta/painter/models/houses/highRise/towerParts';
import {addPottedPlants, createGardenCentrepiece, createMass} from '@veduta/painter/models/houses/parts';
import {createRectangle, insetPolygon, interpolate, listPoints, sampleRange, scalePolygon} from '@veduta/painter/models/kit';
import {addCornice, addGlassTower, LAWN} from '@veduta/painter/models/parts';

const SHAFT_WIDTH = 7;
/** From the front right corner round to the back left, which is farthest from the camera. */
const SHAFT_SITES = scalePolygon(listPoints([1, 1], [-1, 1], [1, -1], [-1, -1]), SHAFT_WIDTH / 2 - 0.3);

/** Four glass shafts of rising height, with a garden on each lower roof. */
export const clusterTower = createGardenCentrepiece(officeTower.palette, (builder, finishes) => {
  const {random} = builder;
  const {wall, trim} = finishes;
  const plan = createRectangle(SHAFT_WIDTH, SHAFT_WIDTH, random.pickItem([0, 1.2]));
  const lowestHeight = random.nextBetween(11, 20);
  const highestHeight = random.nextBetween(38, 48);
  const heights = sampleRange(SHAFT_SITES.length, fraction => interpolate(lowestHeight, highestHeight, fraction));
  addLobby(builder, createMass(finishes, {width: 16, depth: 16, height: LOBBY_HEIGHT}));
  builder.repeatAt(SHAFT_SITES, index => {
    addGlassTower(builder, wall, {plan, height: heights[index], cornerPosts: trim, y: LOBBY_HEIGHT});
    builder.addAtPose({y: LOBBY_HEIGHT + heights[index]}, () => {
      addCornice(builder, trim, {plan, projection: 0.25});
      builder.addPrism(LAWN, {plan: insetPolygon(plan, 0.4), height: 0.6});
      if (index === SHAFT_SITES.length - 1) addMast(builder, {height: 7});
      else builder.addFeature(() => builder.addAtPose({scale: 2.2}, () => addPottedPlants(builder)));
    });
  });
});
